import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface ScrubAreaProps {
  label: string;
  /** What a screen reader says for the current position. */
  valueText: string;
  height: number;
  /** `x` is the touch's distance from the left edge. */
  onScrub(x: number): void;
  /** Called by a screen reader's increment and decrement actions. */
  onStep(direction: 1 | -1): void;
  onLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** A plot that fills its row and acts as a slider. */
export function ScrubArea({
  label,
  valueText,
  height,
  onScrub,
  onStep,
  onLayout,
  children,
}: ScrubAreaProps): ReactElement {
  const handleTouch = ({nativeEvent}: GestureResponderEvent): void =>
    onScrub(nativeEvent.locationX);

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={[styles.area, {height}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes this view the touch target, so `locationX` is relative to it.
  area: {flex: 1, pointerEvents: 'box-only'},
});
