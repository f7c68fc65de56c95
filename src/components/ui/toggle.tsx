import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useServices} from '~/services/servicesContext';
import {buttonPalettes, colors, MIN_TOUCH_SIZE, radii} from '~/theme';
import {ScalePressable} from './scalePressable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled = false,
}: ToggleProps): ReactElement {
  const {haptics} = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 120})},
    ],
  }));

  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        haptics.trigger('selection');
        onChange(!isOn);
      }}
      style={[styles.target, isDisabled && styles.dimmed]}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isOn && (
            <Check
              size={14}
              color={buttonPalettes.green.edge}
              strokeWidth={4}
            />
          )}
        </Animated.View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 8,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: buttonPalettes.disabled.edge,
  },
  activeTrack: {backgroundColor: buttonPalettes.green.face[1]},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
});
