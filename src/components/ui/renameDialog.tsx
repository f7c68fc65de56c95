import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findNameProblem,
  MAX_NAME_LENGTH,
  normalizeName,
} from '~/domain/itemName';
import {Button} from './button';
import {Dialog} from './dialog';
import {TextField} from './textField';

interface RenameDialogProps {
  isVisible: boolean;
  title: string;
  initialName: string;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** Receives a trimmed, valid name. The caller hides the dialog. */
  onSubmit(name: string): void;
  onClose(): void;
}

export function RenameDialog(props: RenameDialogProps): ReactElement | null {
  // Mounting the form on each opening resets its text to `initialName`.
  return props.isVisible ? <RenameForm {...props} /> : null;
}

function RenameForm({
  initialName,
  isLoading,
  error,
  onSubmit,
  ...dialogProps
}: RenameDialogProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = normalizeName(text);
  const problem = findNameProblem(name);
  const isProblemShown = problem === 'nameTooLong' || hasSubmitted;

  function submitName(): void {
    setHasSubmitted(true);
    if (problem === null && !isLoading) {
      onSubmit(name);
    }
  }

  return (
    <Dialog
      {...dialogProps}
      closesOnBackdropPress={text === initialName}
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
            label={t('common.save')}
            isLoading={isLoading}
            onPress={submitName}
          />
        </>
      }>
      <TextField
        label={t('common.name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        error={
          problem && isProblemShown
            ? t(`common.${problem}`, {maxLength: MAX_NAME_LENGTH})
            : error
        }
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
    </Dialog>
  );
}
