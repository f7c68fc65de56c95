import LogIn from 'lucide-react-native/icons/log-in';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {signOut} from '~/api/auth';
import {CheckoutDialog} from '~/components/account/checkoutDialog';
import {ManageSubscriptionRow} from '~/components/account/manageSubscriptionRow';
import {SubscriptionRow} from '~/components/account/subscriptionRow';
import {ConfirmDialog} from '~/components/ui/confirmDialog';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {showToast} from '~/components/ui/toast';
import {useCheckout} from '~/hooks/useCheckout';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useAccount} from '~/store/accountStore';
import {colors} from '~/theme';

export function AccountSettings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const store = account?.entitlement?.store;

  async function confirmSignOut(): Promise<void> {
    setIsConfirming(false);
    await signOut();
    showToast({tone: 'info', title: t('more.settings.signedOut')});
  }

  return (
    <Panel isFlush>
      {account ? (
        <ListRow
          icon={UserRound}
          title={account.email}
          subtitle={t('more.settings.signedIn')}
        />
      ) : (
        <ListRow
          icon={LogIn}
          title={t('more.settings.signIn')}
          subtitle={t('more.settings.signInMessage')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <SubscriptionRow
        index={1}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        index={2}
        icon={RotateCcw}
        title={t('account.paywall.restore')}
        subtitle={t('more.settings.restoreMessage')}
        trailing={
          checkout.isPending && <ActivityIndicator color={colors.gold} />
        }
        isDisabled={checkout.isPending || !isOnline}
        onPress={checkout.restore}
      />
      {store && <ManageSubscriptionRow index={3} store={store} />}
      {account && (
        <ListRow
          index={store ? 4 : 3}
          icon={LogOut}
          title={t('more.settings.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <CheckoutDialog checkout={checkout} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('more.settings.signOutTitle')}
        message={t('more.settings.signOutMessage')}
        confirmLabel={t('more.settings.signOut')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </Panel>
  );
}
