import type {ReactElement, ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {FieldError} from '~/components/ui/textField';
import type {AccountForm} from '~/hooks/useAccountForm';

interface FormPanelProps {
  form: AccountForm;
  submitLabel: string;
  children: ReactNode;
}

/** Fields, the failure of the last request, and the submit button. */
export function FormPanel({
  form,
  submitLabel,
  children,
}: FormPanelProps): ReactElement {
  const {errors, isSubmitting} = useFormState({control: form.control});
  return (
    <Panel>
      {children}
      {errors.root?.message && <FieldError message={errors.root.message} />}
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        onPress={form.submit}
      />
    </Panel>
  );
}
