import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {extractPastedTag} from '~/domain/playerTag';
import type {TagFormValues} from '~/hooks/useTagForm';
import {useServices} from '~/services/servicesContext';
import {IconButton} from '../ui/iconButton';
import {TextField} from '../ui/textField';

const MAX_INPUT_LENGTH = 200;

interface TagFieldProps {
  form: UseFormReturn<TagFormValues>;
  label: string;
  hint?: string;
  /** An error from the server, shown while the tag itself is valid. */
  error?: string;
  /** Called by the keyboard's search key and after Paste. Usually `form.handleSubmit(...)`. */
  onSubmit(): void;
}

export function TagField({
  form,
  label,
  hint,
  error,
  onSubmit,
}: TagFieldProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'tag',
  });

  async function pasteTag(): Promise<void> {
    const text = (await clipboard.getText()).slice(0, MAX_INPUT_LENGTH);
    if (text.trim() === '') {
      form.setError('tag', {message: t('onboarding.tag.emptyClipboard')});
      return;
    }
    field.onChange(extractPastedTag(text));
    onSubmit();
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      hint={hint}
      error={fieldState.error?.message ?? error}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={() => onSubmit()}
      placeholder={t('onboarding.tag.placeholder')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_INPUT_LENGTH}
      style={styles.input}
      trailing={
        <IconButton
          variant="plain"
          color="inputPlaceholder"
          icon={ClipboardPaste}
          label={t('onboarding.tag.paste')}
          onPress={pasteTag}
        />
      }
    />
  );
}

const styles = StyleSheet.create({input: {fontSize: 19, letterSpacing: 1}});
