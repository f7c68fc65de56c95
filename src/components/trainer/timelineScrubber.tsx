import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_ELIXIR, ROUND_SECONDS} from '~/domain/trainer/elixirClock';
import {
  formatRoundTime,
  type TrainerResult,
} from '~/domain/trainer/trainerResult';
import {spacing} from '~/theme';
import {ScrubArea} from '../charts/scrubArea';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';
import {PLOT_HEIGHT, TimelinePlot} from './timelinePlot';

const AXIS_WIDTH = 18;
const ADJUST_SECONDS = 5;

interface TimelineScrubberProps {
  result: TrainerResult;
  time: number;
  onSeek(time: number): void;
}

export function TimelineScrubber({
  result,
  time,
  onSeek,
}: TimelineScrubberProps): ReactElement {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const seekWithinRound = (seconds: number): void =>
    onSeek(Math.min(ROUND_SECONDS, Math.max(0, seconds)));

  return (
    <View>
      <Row gap="xs">
        <View aria-hidden style={styles.elixirAxis}>
          {[MAX_ELIXIR, MAX_ELIXIR / 2, 0].map(elixir => (
            <AppText key={elixir} variant="caption" allowFontScaling={false}>
              {elixir}
            </AppText>
          ))}
        </View>
        <ScrubArea
          label={t('trainer.result.timeline')}
          valueText={formatRoundTime(time)}
          height={PLOT_HEIGHT}
          onScrub={x => seekWithinRound((x / width) * ROUND_SECONDS)}
          onStep={direction =>
            seekWithinRound(time + direction * ADJUST_SECONDS)
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <TimelinePlot result={result} time={time} width={width} />
          )}
        </ScrubArea>
      </Row>
      <Row aria-hidden style={styles.timeAxis}>
        {[0, ROUND_SECONDS / 2, ROUND_SECONDS].map(seconds => (
          <AppText key={seconds} variant="caption" allowFontScaling={false}>
            {formatRoundTime(seconds)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  elixirAxis: {
    width: AXIS_WIDTH,
    height: PLOT_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  timeAxis: {
    justifyContent: 'space-between',
    marginLeft: AXIS_WIDTH + spacing.xs,
  },
});
