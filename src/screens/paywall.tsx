import type {ReactElement} from 'react';
import {ProMembership} from '~/components/account/proMembership';
import {ProOffer} from '~/components/account/proOffer';
import {useCheckout} from '~/hooks/useCheckout';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useAccount} from '~/store/accountStore';

export function PaywallScreen(): ReactElement {
  const navigation = useAppNavigation();
  const checkout = useCheckout(navigation.goBack);
  const entitlement = useAccount()?.entitlement;
  const isPro = useIsPro();

  return isPro && entitlement ? (
    <ProMembership store={entitlement.store} />
  ) : (
    <ProOffer checkout={checkout} />
  );
}
