import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, spacing} from '~/theme';
import {ModalFrame} from './modalFrame';
import {Row} from './row';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Pass false when the children include a list: the sheet then takes the full height. */
  isScrollable?: boolean;
  /** Buttons, laid out in one row under the content. */
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A pop-up attached to the bottom edge. Its children are unmounted while it is hidden. */
export function Sheet({
  isVisible,
  isScrollable = true,
  actions,
  children,
  ...frameProps
}: SheetProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <ModalFrame placement="bottom" isFullHeight={!isScrollable} {...frameProps}>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.fixedBody]}>{children}</View>
      )}
      {actions && <Row style={styles.actions}>{actions}</Row>}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  body: {padding: spacing.md, gap: spacing.md},
  fixedBody: {flex: 1, paddingBottom: 0},
  actions: {
    padding: spacing.md,
    borderTopWidth: 2,
    borderTopColor: colors.inset,
  },
});
