import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinDetails, MISSING_FIGURE} from '~/domain/format';
import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {colors, spacing, type ColorName} from '~/theme';
import {AppText} from '../ui/appText';
import {Inset} from '../ui/inset';
import {Row} from '../ui/row';
import {computeLineChartLayout, type ChartPoint} from './lineChartLayout';
import {LinePlot} from './linePlot';
import {ScrubArea} from './scrubArea';

const ESTIMATED_SIDE_MARGINS = 112;
const AXIS_WIDTH = 36;
const TICK_LABEL_HEIGHT = 16;

interface LineChartProps {
  /** Evenly spaced, oldest first. */
  points: readonly ChartPoint[];
  formatValue(value: number): string;
  accessibilityLabel: string;
  color?: ColorName;
  /** Draws a dashed line, such as an average. */
  reference?: {value: number; label: string};
  height?: number;
  /** Replaces the chart when no point has a value. */
  emptyMessage?: string;
}

/** A line with labelled axes. The read-out shows the touched point, at first the latest value. */
export function LineChart({
  points,
  formatValue,
  accessibilityLabel,
  color = 'gold',
  reference,
  height = 132,
  emptyMessage,
}: LineChartProps): ReactElement {
  const {t} = useTranslation();
  const [width, handleLayout] = useMeasuredWidth(ESTIMATED_SIDE_MARGINS);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const latestIndex = points
    .map(point => point.value !== null)
    .lastIndexOf(true);
  const index = Math.max(
    0,
    Math.min(touchedIndex ?? latestIndex, points.length - 1),
  );
  const {label, value = null, detail} = points[index] ?? {};
  if (latestIndex === -1) {
    return (
      <Inset>
        <AppText color="textSecondary" isCentered>
          {emptyMessage ?? t('common.notAvailable')}
        </AppText>
      </Inset>
    );
  }

  const layout = computeLineChartLayout(
    points,
    {width, height},
    reference?.value,
  );
  const figure = value === null ? MISSING_FIGURE : formatValue(value);
  const description = joinDetails(
    label,
    value === null ? t('common.noData') : detail,
  );
  const axisLabels = new Set(
    [points[0], points[Math.floor(points.length / 2)], points.at(-1)].map(
      point => point?.label,
    ),
  );

  return (
    <Inset style={styles.chart}>
      <Row>
        <AppText variant="figure" color={color}>
          {figure}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.fill}>
          {description}
        </AppText>
      </Row>
      <Row gap="xs">
        <View aria-hidden style={[styles.axis, {height}]}>
          {layout.ticks.map(tick => (
            <AppText
              key={tick.value}
              variant="caption"
              allowFontScaling={false}
              style={[styles.tick, {top: tick.y - TICK_LABEL_HEIGHT / 2}]}>
              {formatValue(tick.value).replace(/\.0+(?=\D*$)/, '')}
            </AppText>
          ))}
        </View>
        <ScrubArea
          label={accessibilityLabel}
          valueText={joinDetails(figure, description)}
          height={height}
          onScrub={x => setTouchedIndex(layout.getNearestIndex(x))}
          onStep={direction => setTouchedIndex(index + direction)}
          onLayout={handleLayout}>
          <LinePlot
            layout={layout}
            width={width}
            height={height}
            color={colors[color]}
            referenceY={reference && layout.getY(reference.value)}
            cursorX={layout.getX(index)}
            cursorY={value === null ? undefined : layout.getY(value)}
          />
        </ScrubArea>
      </Row>
      <Row aria-hidden style={styles.horizontalAxis}>
        {[...axisLabels].map(axisLabel => (
          <AppText key={axisLabel} variant="caption" allowFontScaling={false}>
            {axisLabel}
          </AppText>
        ))}
      </Row>
      {reference && (
        <Row style={styles.legend}>
          <View style={styles.dash} />
          <View style={styles.dash} />
          <AppText variant="caption">{`${reference.label} ${formatValue(reference.value)}`}</AppText>
        </Row>
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.xs, padding: 10},
  fill: {flex: 1},
  axis: {width: AXIS_WIDTH},
  tick: {position: 'absolute', right: 0},
  horizontalAxis: {
    justifyContent: 'space-between',
    marginLeft: AXIS_WIDTH + spacing.xs,
  },
  legend: {justifyContent: 'flex-end', columnGap: spacing.xs},
  dash: {width: 6, height: 2, backgroundColor: colors.textSecondary},
});
