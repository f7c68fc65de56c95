import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '~/theme';
import {ScalePressable, WIDE_PRESSED_SCALE} from './scalePressable';
import {SectionHeader, type SectionHeaderProps} from './sectionHeader';
import {surfaceStyles} from './surfaceStyles';

interface PanelProps extends Partial<SectionHeaderProps> {
  /** Removes the padding and gap, for `ListRow` children. */
  isFlush?: boolean;
  /** Makes the whole panel one button; it must then contain no other. */
  onPress?(): void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Panel({
  title,
  isFlush = false,
  onPress,
  accessibilityLabel,
  testID,
  style,
  children,
  ...headerProps
}: PanelProps): ReactElement {
  const viewProps = {
    'aria-label': accessibilityLabel,
    testID,
    style: [
      surfaceStyles.raised,
      surfaceStyles.highlight,
      isFlush ? styles.flush : styles.padded,
      style,
    ],
  };
  const content = (
    <>
      {title !== undefined && (
        <View style={isFlush && styles.padded}>
          <SectionHeader title={title} {...headerProps} />
        </View>
      )}
      {children}
    </>
  );

  return onPress ? (
    <ScalePressable
      {...viewProps}
      onPress={() => onPress()}
      pressedScale={WIDE_PRESSED_SCALE}>
      {content}
    </ScalePressable>
  ) : (
    <View {...viewProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  padded: {padding: spacing.md, gap: spacing.md},
  flush: {overflow: 'hidden'},
});
