import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {signIn, signUp} from '~/api/auth';
import {AccountField} from '~/components/account/accountField';
import {AccountHero} from '~/components/account/accountHero';
import {Emblem} from '~/components/account/emblem';
import {FormPanel} from '~/components/account/formPanel';
import {AppText} from '~/components/ui/appText';
import {Banner} from '~/components/ui/banner';
import {Screen} from '~/components/ui/screen';
import {SegmentedBar} from '~/components/ui/segmentedBar';
import {TextButton} from '~/components/ui/textButton';
import {showToast} from '~/components/ui/toast';
import {signInSchema, signUpSchema} from '~/domain/credentials';
import {useAccountForm} from '~/hooks/useAccountForm';
import {useAppNavigation, useRouteParams} from '~/navigation/navigationHooks';

const MODES = ['signIn', 'signUp'] as const;

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'SignIn'>();
  const [mode, setMode] = useState(params?.mode ?? 'signIn');
  const isSignUp = mode === 'signUp';

  const form = useAccountForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    async onSubmit({email, password}) {
      await (isSignUp ? signUp : signIn)({email, password});
      showToast({
        title: t(`account.auth.${isSignUp ? 'accountCreated' : 'signedIn'}`),
      });
      // The user may have gone back during the request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <Screen title={t('account.auth.title')}>
      {params?.hasSessionEnded ? (
        <Banner
          tone="notice"
          title={t('account.auth.sessionEndedTitle')}
          message={t('account.auth.sessionEndedMessage')}
        />
      ) : (
        <AccountHero
          picture={<Emblem icon={ShipWheel} variant="blue" size={60} />}
          title={t(`account.auth.${mode}Heading`)}
          message={t('account.auth.intro')}
        />
      )}
      <SegmentedBar
        options={MODES.map(value => ({
          value,
          label: t(`account.auth.${value}`),
        }))}
        value={mode}
        onChange={value => {
          setMode(value);
          form.clearErrors();
        }}
      />
      <FormPanel
        form={form}
        submitLabel={t(
          `account.auth.${isSignUp ? 'createAccount' : 'signIn'}`,
        )}>
        <AccountField form={form} name="email" nextName="password" />
        <AccountField form={form} name="password" isNewPassword={isSignUp} />
      </FormPanel>
      {isSignUp ? (
        <TextButton
          label={t('more.privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
      ) : (
        <TextButton
          label={t('account.auth.forgotPassword')}
          onPress={() =>
            navigation.navigate('ResetPassword', {
              email: form.getValues('email'),
            })
          }
        />
      )}
      <AppText variant="caption" isCentered>
        {t('account.auth.notGameLogin')}
      </AppText>
    </Screen>
  );
}
