import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = {stiffness: 520, damping: 22, mass: 0.6};

/** Suits rows and panels, on which the default scale would move the edges too far. */
export const WIDE_PRESSED_SCALE = 0.98;

interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * A button that shrinks while pressed, unless the system reduces motion. A screen reader
 * cannot reach a button inside another, so render a second action as a sibling.
 */
export function ScalePressable({
  pressedScale = 0.94,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={event => {
        scale.set(withSpring(pressedScale, SPRING));
        onPressIn?.(event);
      }}
      onPressOut={event => {
        scale.set(withSpring(1, SPRING));
        onPressOut?.(event);
      }}
      style={[style, scaleStyle]}
    />
  );
}
