import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, spacing, type ColorName} from '~/theme';
import {AppText} from './appText';
import {ScalePressable} from './scalePressable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'gold',
  isDisabled = false,
}: TextButtonProps): ReactElement {
  return (
    <ScalePressable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <AppText
        variant="label"
        color={isDisabled ? 'textSecondary' : color}
        isCentered>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
