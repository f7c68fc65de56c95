import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {BOTTOM_BAR_HEIGHT, colors, gradients, spacing} from '~/theme';
import {GradientFill} from './gradientFill';
import {Row} from './row';

interface BottomBarProps extends ViewProps {
  bottomInset: number;
}

/** The wood surface of the tab bar and of a screen's action bar. */
export function BottomBar({
  bottomInset,
  style,
  ...rowProps
}: BottomBarProps): ReactElement {
  return (
    <View style={[styles.bar, {paddingBottom: bottomInset}]}>
      <GradientFill gradient={gradients.bottomBar} />
      <Row {...rowProps} style={[styles.content, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    overflow: 'hidden',
    borderTopWidth: 3,
    borderTopColor: colors.woodOutline,
  },
  content: {
    minHeight: BOTTOM_BAR_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderTopWidth: 2,
    borderTopColor: colors.woodHighlight,
  },
});
