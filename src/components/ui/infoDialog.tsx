import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './button';
import {Dialog} from './dialog';

interface InfoDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose(): void;
  children?: ReactNode;
}

/** A dialog whose only button closes it. */
export function InfoDialog(props: InfoDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...props}
      actions={
        <Button
          isFlexible
          variant="blue"
          label={t('common.gotIt')}
          onPress={props.onClose}
        />
      }
    />
  );
}
