import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, getWinRateColor, radii} from '~/theme';

/** The distance from the average at which the bar reaches its end. */
const FULL_SCALE_DIFFERENCE = 0.15;

interface WinRateBarProps {
  winRate: number;
  averageWinRate?: number;
  style?: StyleProp<ViewStyle>;
}

/** Grows left or right from the average. Hidden from screen readers: show the figure beside it. */
export function WinRateBar({
  winRate,
  averageWinRate = 0.5,
  style,
}: WinRateBarProps): ReactElement {
  const difference = winRate - averageWinRate;
  const percent =
    Math.min(Math.abs(difference) / FULL_SCALE_DIFFERENCE, 1) * 50;
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          difference >= 0 ? styles.above : styles.below,
          {
            width: `${percent}%`,
            backgroundColor: colors[getWinRateColor(winRate, averageWinRate)],
          },
        ]}
      />
      <View style={styles.averageMark} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 12, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {position: 'absolute', top: 0, bottom: 0},
  above: {left: '50%', borderTopRightRadius: 6, borderBottomRightRadius: 6},
  below: {right: '50%', borderTopLeftRadius: 6, borderBottomLeftRadius: 6},
  averageMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: '50%',
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
});
