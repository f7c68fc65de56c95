import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {Gradient} from '~/theme';

interface GradientFillProps {
  gradient: Gradient;
}

/** Paints a vertical gradient behind its siblings. The parent needs `overflow: 'hidden'`. */
export const GradientFill = memo(function VerticalGradient({
  gradient,
}: GradientFillProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {gradient.map((color, index) => (
              <Stop
                key={index}
                offset={index / (gradient.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none'},
});
