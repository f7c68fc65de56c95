import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  colors,
  MAX_CONTROL_FONT_SCALE,
  typography,
  type ColorName,
} from '~/theme';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  /** The `figure` variants use the display font, which must not show user-supplied names. */
  variant?: keyof typeof typography;
  /** Defaults to `textSecondary` for a caption and `text` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'textSecondary' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={
        variant.startsWith('figure') ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // An explicit alignment keeps a right-to-left name on the same side as its row.
  text: {includeFontPadding: false, textAlign: 'left'},
  centered: {textAlign: 'center'},
});
