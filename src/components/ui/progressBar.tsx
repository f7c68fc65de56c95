import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, type ColorName} from '~/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: show the figure as text beside it. */
export function ProgressBar({
  progress,
  color = 'blue',
  height = 12,
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, {height}, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: radii.pill},
});
