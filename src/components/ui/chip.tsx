import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  colors,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '~/theme';
import {AppText} from './appText';
import {Row} from './row';
import {ScalePressable} from './scalePressable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'inputText' : 'textSecondary';
  const iconProps = {size: 15, color: colors[color], strokeWidth: 2.6};
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.dimmed]}>
      <Row gap="xs" style={[styles.pill, isSelected && styles.selectedPill]}>
        {Icon && <Icon {...iconProps} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon {...iconProps} />}
      </Row>
    </ScalePressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
}

/** One line of chips that scrolls sideways, through the padding of its screen or panel. */
export function ChipRow({children}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  dimmed: {opacity: 0.5},
  pill: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.panelHighlight,
    backgroundColor: colors.panel,
  },
  selectedPill: {borderColor: colors.input, backgroundColor: colors.input},
  label: {flexShrink: 1, fontSize: 13},
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
  chips: {flexGrow: 1, gap: 6, paddingHorizontal: spacing.md},
});
