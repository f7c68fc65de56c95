import {joiResolver} from '@hookform/resolvers/joi';
import type {ObjectSchema} from 'joi';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {ApiError, hasErrorCode} from '~/api/apiError';
import type {account} from '~/i18n/en/account';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {i18n} from '~/i18n/i18n';

export interface AccountFormValues {
  email: string;
  password: string;
  code: string;
}

export type AccountFieldName = keyof AccountFormValues;
export type FieldErrorKey = keyof typeof account.fieldErrors;

const FIELD_ERROR_BY_CODE: Record<string, [AccountFieldName, FieldErrorKey]> = {
  email_taken: ['email', 'emailTaken'],
  invalid_credentials: ['password', 'wrongCredentials'],
  invalid_reset_code: ['code', 'codeRejected'],
};

interface AccountFormOptions {
  /** Fields outside the schema are not submitted. */
  schema: ObjectSchema;
  email?: string;
  onSubmit(values: AccountFormValues): Promise<void>;
}

export type AccountForm = UseFormReturn<AccountFormValues> & {submit(): void};

/** Shows a refusal beside the field that caused it, and any other failure as `errors.root`. */
export function useAccountForm({
  schema,
  email = '',
  onSubmit,
}: AccountFormOptions): AccountForm {
  const form = useForm<AccountFormValues>({
    defaultValues: {email, password: '', code: ''},
    resolver: joiResolver(schema, {abortEarly: false, stripUnknown: true}),
  });

  const submitValidValues = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldError =
        error instanceof ApiError && FIELD_ERROR_BY_CODE[error.code];
      if (fieldError) {
        const [name, message] = fieldError;
        form.setError(name, {message}, {shouldFocus: true});
      } else {
        form.setError('root', {message: getAuthErrorMessage(error)});
      }
    }
  });
  const {isSubmitting} = form.formState;

  return {...form, submit: () => !isSubmitting && submitValidValues()};
}

export function getAuthErrorMessage(error: unknown): string {
  // These limits last up to an hour, longer than the general message promises.
  if (hasErrorCode(error, 'rate_limited')) {
    return i18n.t('account.requestErrors.rateLimited');
  }
  if (hasErrorCode(error, 'mail_not_configured')) {
    return i18n.t('account.requestErrors.mailUnavailable');
  }
  return getErrorMessage(error);
}
