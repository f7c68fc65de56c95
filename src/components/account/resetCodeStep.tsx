import {useMutation} from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {requestResetCode, resetPassword} from '~/api/auth';
import {Row} from '~/components/ui/row';
import {TextButton} from '~/components/ui/textButton';
import {showToast} from '~/components/ui/toast';
import {resetPasswordSchema} from '~/domain/credentials';
import {getAuthErrorMessage, useAccountForm} from '~/hooks/useAccountForm';
import {AccountField} from './accountField';
import {AccountHero} from './accountHero';
import {Emblem} from './emblem';
import {FormPanel} from './formPanel';

interface ResetCodeStepProps {
  email: string;
  onReset(): void;
  onChangeEmail(): void;
}

export function ResetCodeStep({
  email,
  onReset,
  onChangeEmail,
}: ResetCodeStepProps): ReactElement {
  const {t} = useTranslation();
  const form = useAccountForm({
    schema: resetPasswordSchema,
    async onSubmit({code, password}) {
      await resetPassword({email, code, password});
      onReset();
    },
  });
  const resend = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess: () => showToast({title: t('account.reset.resent')}),
    onError: error =>
      showToast({tone: 'error', title: getAuthErrorMessage(error)}),
  });

  return (
    <>
      <AccountHero
        picture={<Emblem icon={MailCheck} variant="green" size={60} />}
        title={t('account.reset.codeHeading')}
        message={t('account.reset.codeIntro', {email})}
      />
      <FormPanel form={form} submitLabel={t('account.reset.submit')}>
        <AccountField form={form} name="code" nextName="password" />
        <AccountField
          isNewPassword
          form={form}
          name="password"
          label={t('account.form.newPassword')}
        />
      </FormPanel>
      <Row isWrapping style={styles.links}>
        <TextButton
          label={t('account.reset.resend')}
          isDisabled={resend.isPending}
          onPress={resend.mutate}
        />
        <TextButton
          label={t('account.reset.changeEmail')}
          onPress={onChangeEmail}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}});
