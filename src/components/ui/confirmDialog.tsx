import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './button';
import {Dialog} from './dialog';
import {FieldError} from './textField';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** The caller hides the dialog, so that it can stay open during a request. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button
            isFlexible
            variant="blue"
            label={t('common.cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            isFlexible
            variant={isDestructive ? 'red' : 'green'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }>
      {error !== undefined && <FieldError message={error} />}
    </Dialog>
  );
}
