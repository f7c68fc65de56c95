import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {buttonPalettes, colors, MIN_TOUCH_SIZE} from '~/theme';
import {Bevel, type BevelVariant} from './bevel';
import {OutlinedText} from './outlinedText';
import {ScalePressable} from './scalePressable';

const METRICS_BY_SIZE = {
  small: {minHeight: 40, fontSize: 15, iconSize: 17, paddingHorizontal: 10},
  large: {minHeight: 52, fontSize: 18, iconSize: 20, paddingHorizontal: 12},
};

export type ButtonVariant = Exclude<BevelVariant, 'disabled'>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Green: the screen's main action. Gold: selection and Pro. Blue: secondary. Red: destructive. */
  variant?: ButtonVariant;
  size?: keyof typeof METRICS_BY_SIZE;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Takes the free width of its row. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'green',
  size = 'large',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const {minHeight, fontSize, iconSize, paddingHorizontal} =
    METRICS_BY_SIZE[size];
  const bevelVariant = isDisabled ? 'disabled' : variant;
  const {outline} = buttonPalettes[bevelVariant];
  const iconColor = bevelVariant === 'gold' ? outline : colors.text;

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      pressedScale={0.96}
      style={[styles.target, isFlexible && styles.flexible, style]}>
      {({pressed}) => (
        <Bevel
          variant={bevelVariant}
          isPressed={pressed}
          style={{minHeight}}
          faceStyle={{paddingHorizontal}}>
          {isLoading && <ActivityIndicator color={iconColor} />}
          {Icon && !isLoading && (
            <Icon size={iconSize} color={iconColor} strokeWidth={2.6} />
          )}
          <OutlinedText
            size={fontSize}
            color={colors.text}
            outlineColor={outline}>
            {label}
          </OutlinedText>
        </Bevel>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  flexible: {flexGrow: 1},
});
