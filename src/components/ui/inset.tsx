import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '~/theme';

/** A recessed area inside a panel. */
export function Inset({style, ...viewProps}: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.inset, style]} />;
}

const styles = StyleSheet.create({
  inset: {
    padding: spacing.md,
    borderRadius: radii.inset,
    backgroundColor: colors.inset,
  },
});
