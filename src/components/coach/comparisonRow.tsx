import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Row} from '~/components/ui/row';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {colors, radii, spacing, type ColorName} from '~/theme';

interface ComparisonRowProps {
  picture: ReactNode;
  title: string;
  figure: string;
  details: string;
  color: ColorName;
  /** The bar's length and the mark's position, from 0 to 1. */
  share: number;
  referenceShare: number;
  isSignificant: boolean;
  onPress(): void;
}

/** A figure as a bar, with a mark at the value that it is compared with. */
export function ComparisonRow({
  picture,
  title,
  figure,
  details,
  color,
  share,
  referenceShare,
  isSignificant,
  onPress,
}: ComparisonRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScalePressable
      onPress={() => onPress()}
      pressedScale={WIDE_PRESSED_SCALE}
      style={styles.row}>
      {picture}
      <View style={styles.body}>
        <Row>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="figureSmall" color={color}>
            {figure}
          </AppText>
        </Row>
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.bar,
              {width: `${100 * share}%`, backgroundColor: colors[color]},
            ]}
          />
          <View style={[styles.mark, {left: `${100 * referenceShare}%`}]} />
        </View>
        <Row isWrapping style={styles.footer}>
          <AppText variant="caption">{details}</AppText>
          <AppText
            variant="caption"
            color={isSignificant ? 'gold' : 'textSecondary'}>
            {t(isSignificant ? 'coach.clear' : 'coach.maybeChance')}
          </AppText>
        </Row>
      </View>
      <ChevronRight size={16} color={colors.textSecondary} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  body: {flex: 1, gap: spacing.xs, paddingLeft: 2},
  title: {flex: 1},
  track: {height: 10, borderRadius: radii.pill, backgroundColor: colors.track},
  bar: {minWidth: 4, height: '100%', borderRadius: radii.pill},
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 5,
    marginLeft: -2.5,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  footer: {justifyContent: 'space-between', rowGap: 0},
});
