import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '~/services/servicesContext';
import {
  colors,
  getDisplayTextStyle,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '~/theme';
import {AppText} from './appText';
import {Bevel} from './bevel';
import {ScalePressable} from './scalePressable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedBarProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  accessibilityLabel?: string;
}

export function SegmentedBar<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedBarProps<Value>): ReactElement {
  const {haptics} = useServices();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.bar}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onChange(option.value);
            }}
            style={styles.segment}>
            {isSelected && <Bevel variant="gold" style={styles.selection} />}
            <AppText
              variant="figureSmall"
              color={isSelected ? 'textOnGold' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCentered
              style={styles.label}>
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.button + 2,
    backgroundColor: colors.outline,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE + 2,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: 2,
  },
  selection: {position: 'absolute', top: 2, bottom: 2, left: 0, right: 0},
  label: getDisplayTextStyle(15),
});
