import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '~/theme';
import {AppText} from './appText';
import {ModalFrame} from './modalFrame';
import {Row} from './row';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Buttons, laid out in one row. */
  actions?: ReactNode;
  /** Pass false when closing would discard typed text. */
  closesOnBackdropPress?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** A centred pop-up. Its children are unmounted while it is hidden. */
export function Dialog({
  isVisible,
  message,
  actions,
  children,
  ...frameProps
}: DialogProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <ModalFrame placement="center" {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}>
        {message !== undefined && (
          <AppText style={styles.message}>{message}</AppText>
        )}
        {children}
      </ScrollView>
      {actions && <Row style={styles.actions}>{actions}</Row>}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  body: {padding: spacing.lg, gap: spacing.md},
  message: {fontSize: 15, lineHeight: 22},
  actions: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
