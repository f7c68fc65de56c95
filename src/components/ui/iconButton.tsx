import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, MIN_TOUCH_SIZE, type ColorName} from '~/theme';
import {Bevel} from './bevel';
import type {ButtonVariant} from './button';
import {ScalePressable} from './scalePressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `plain` draws the icon alone, in `color`. */
  variant?: ButtonVariant | 'plain';
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'blue',
  color = 'textSecondary',
  iconSize = 20,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const bevelIconColor =
    variant === 'gold' && !isDisabled ? colors.textOnGold : colors.text;
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.9}
      style={[
        styles.target,
        isDisabled && variant === 'plain' && styles.dimmed,
        style,
      ]}>
      {({pressed}) =>
        variant === 'plain' ? (
          <Icon size={iconSize} color={colors[color]} strokeWidth={2.4} />
        ) : (
          <Bevel
            variant={isDisabled ? 'disabled' : variant}
            isPressed={pressed}
            style={styles.bevel}>
            <Icon size={iconSize} color={bevelIconColor} strokeWidth={2.8} />
          </Bevel>
        )
      }
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bevel: {width: 42, height: 42},
  dimmed: {opacity: 0.4},
});
