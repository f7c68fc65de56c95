import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, type ColorName} from '~/theme';
import {AppText} from './appText';
import {Row} from './row';
import {ScalePressable, WIDE_PRESSED_SCALE} from './scalePressable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Shown after the title. */
  badge?: ReactNode;
  /** Figures at the trailing edge. A pressable row without `trailing` or `action` shows a chevron. */
  trailing?: ReactNode;
  /** A button or toggle, rendered outside the row's own press target. */
  action?: ReactNode;
  /** The position in its list; odd rows are striped. */
  index?: number;
  onPress?(): void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** A row of a `<Panel isFlush>`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  icon: Icon,
  iconColor = 'gold',
  leading,
  badge,
  trailing,
  action,
  index = 0,
  onPress,
  isDisabled = false,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && (
        <View style={styles.icon}>
          <Icon size={20} color={colors[iconColor]} strokeWidth={2.4} />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <Row isWrapping>
          <AppText
            variant="label"
            color={titleColor}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          {badge}
        </Row>
        {subtitle !== undefined && (
          <AppText variant="caption">{subtitle}</AppText>
        )}
      </View>
      {trailing}
      {onPress && !trailing && !action && (
        <ChevronRight size={20} color={colors.textSecondary} />
      )}
    </>
  );

  return (
    <Row
      testID={testID}
      style={[styles.row, index % 2 === 1 && styles.striped]}>
      {onPress ? (
        <ScalePressable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          pressedScale={WIDE_PRESSED_SCALE}
          style={[styles.content, isDisabled && styles.dimmed]}>
          {content}
        </ScalePressable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md},
  striped: {backgroundColor: colors.panelStripe},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  dimmed: {opacity: 0.5},
  icon: {
    padding: spacing.sm,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
  texts: {flex: 1},
  title: {flexShrink: 1, fontSize: 15},
});
