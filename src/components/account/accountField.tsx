import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {TextField} from '~/components/ui/textField';
import type {
  AccountFieldName,
  AccountForm,
  FieldErrorKey,
} from '~/hooks/useAccountForm';

const INPUT_PROPS_BY_NAME = {
  // `username` pairs the address with the password in the system's password manager.
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
  },
  password: {secureTextEntry: true, autoComplete: 'current-password'},
  code: {inputMode: 'numeric', autoComplete: 'one-time-code'},
} as const satisfies Record<AccountFieldName, TextInputProps>;

interface AccountFieldProps {
  form: AccountForm;
  name: AccountFieldName;
  /** Defaults to the field's own label. */
  label?: string;
  isNewPassword?: boolean;
  /** Focused by the return key. Without it, the return key submits the form. */
  nextName?: AccountFieldName;
}

export function AccountField({
  form,
  name,
  label,
  isNewPassword = false,
  nextName,
}: AccountFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const errorKey = fieldState.error?.message as FieldErrorKey | undefined;

  return (
    <TextField
      {...INPUT_PROPS_BY_NAME[name]}
      {...(isNewPassword && {
        autoComplete: 'new-password',
        hint: t('account.form.passwordHint'),
      })}
      ref={field.ref}
      label={label ?? t(`account.form.${name}`)}
      placeholder={
        name === 'email' ? t('account.form.emailPlaceholder') : undefined
      }
      error={errorKey && t(`account.fieldErrors.${errorKey}`)}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() =>
        nextName ? form.setFocus(nextName) : form.submit()
      }
    />
  );
}
