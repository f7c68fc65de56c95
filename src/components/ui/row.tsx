import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '~/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({
  gap = 'sm',
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        {columnGap: spacing[gap]},
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', rowGap: spacing.xs},
});
