import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {MAX_CONTROL_FONT_SCALE, spacing} from '~/theme';
import {AppText} from '../ui/appText';

const COLUMN_WIDTH = 58;

interface FigureColumnProps {
  caption?: string;
  span?: number;
  children?: ReactNode;
}

/** A cell of the standings. Its width is fixed, so that the rows line up. */
export function FigureColumn({
  caption,
  span = 1,
  children,
}: FigureColumnProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const columnWidth =
    COLUMN_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const minWidth = span * columnWidth + (span - 1) * spacing.sm;
  return (
    <View style={[styles.column, {minWidth}]}>
      {children}
      {caption !== undefined && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({column: {alignItems: 'flex-end'}});
