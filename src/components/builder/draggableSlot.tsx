import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ScalePressable} from '~/components/ui/scalePressable';
import {useServices} from '~/services/servicesContext';

/** A drag starts after a hold, so that a swipe across the deck still scrolls the screen. */
const HOLD_DURATION_MS = 220;
const DRAGGED_SCALE = 1.12;
const SPRING = {stiffness: 420, damping: 32, mass: 0.7};

interface DraggableSlotProps {
  x: number;
  y: number;
  accessibilityLabel: string;
  accessibilityHint: string;
  testID: string;
  onPress(): void;
  onDrop(translationX: number, translationY: number): void;
  children: ReactNode;
}

/** Springs to (`x`, `y`) in its parent, and follows the finger while it is dragged. */
export function DraggableSlot({
  x,
  y,
  accessibilityLabel,
  accessibilityHint,
  testID,
  onPress,
  onDrop,
  children,
}: DraggableSlotProps): ReactElement {
  const {haptics} = useServices();
  const translation = useSharedValue<{x: number; y: number} | null>(null);
  const hasDragged = useSharedValue(false);

  function signalDragStart(): void {
    haptics.trigger('impact');
  }

  function finishDrag(translationX: number, translationY: number): void {
    onDrop(translationX, translationY);
    translation.set(null);
  }

  const pan = usePanGesture({
    testID,
    activateAfterLongPress: HOLD_DURATION_MS,
    onBegin: () => {
      'worklet';
      hasDragged.set(false);
    },
    onActivate: () => {
      'worklet';
      hasDragged.set(true);
      translation.set({x: 0, y: 0});
      scheduleOnRN(signalDragStart);
    },
    onUpdate: ({translationX, translationY}) => {
      'worklet';
      translation.set({x: translationX, y: translationY});
    },
    onDeactivate: ({canceled, translationX, translationY}) => {
      'worklet';
      if (canceled) {
        translation.set(null);
      } else {
        scheduleOnRN(finishDrag, translationX, translationY);
      }
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const drag = translation.get();
    return {
      zIndex: drag ? 1 : 0,
      transform: [
        {translateX: drag ? x + drag.x : withSpring(x, SPRING)},
        {translateY: drag ? y + drag.y : withSpring(y, SPRING)},
        {scale: withSpring(drag ? DRAGGED_SCALE : 1, SPRING)},
      ],
    };
  });

  // The detector is a native view that hit-tests by layout, so it has to move with the card.
  return (
    <Animated.View style={[styles.slot, positionStyle]}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View>
          <ScalePressable
            aria-label={accessibilityLabel}
            accessibilityHint={accessibilityHint}
            onPress={() => hasDragged.get() || onPress()}>
            {children}
          </ScalePressable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: {position: 'absolute', top: 0, left: 0},
});
