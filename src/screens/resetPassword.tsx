import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {requestResetCode} from '~/api/auth';
import {AccountField} from '~/components/account/accountField';
import {AccountHero} from '~/components/account/accountHero';
import {Emblem} from '~/components/account/emblem';
import {FormPanel} from '~/components/account/formPanel';
import {ResetCodeStep} from '~/components/account/resetCodeStep';
import {Screen} from '~/components/ui/screen';
import {showToast} from '~/components/ui/toast';
import {resetEmailSchema} from '~/domain/credentials';
import {useAccountForm} from '~/hooks/useAccountForm';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

export function ResetPasswordScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAccountForm({
    schema: resetEmailSchema,
    email: useRouteParams<'ResetPassword'>().email,
    async onSubmit({email}) {
      await requestResetCode(email);
      setRecipient(email);
    },
  });

  function finishReset(): void {
    showToast({
      title: t('account.reset.doneTitle'),
      message: t('account.reset.doneMessage'),
    });
    if (navigation.isFocused()) {
      // Also closes the sign-in screen below: the reset has signed the user in.
      navigation.pop(2);
    }
  }

  return (
    <Screen title={t('account.reset.title')}>
      {recipient === null ? (
        <>
          <AccountHero
            picture={<Emblem icon={KeyRound} variant="gold" size={60} />}
            title={t('account.reset.emailHeading')}
            message={t('account.reset.emailIntro')}
          />
          <FormPanel form={form} submitLabel={t('account.reset.sendCode')}>
            <AccountField form={form} name="email" />
          </FormPanel>
        </>
      ) : (
        <ResetCodeStep
          email={recipient}
          onReset={finishReset}
          onChangeEmail={() => setRecipient(null)}
        />
      )}
    </Screen>
  );
}
