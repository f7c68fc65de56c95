import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  purchasePlan,
  restorePurchase,
  type CheckoutOutcome,
} from '~/api/billing';
import {showToast} from '~/components/ui/toast';
import {useAppNavigation} from '~/navigation/navigationHooks';
import type {PlanId} from '~/services/billingService';
import {useServices} from '~/services/servicesContext';
import {useAccountId} from '~/store/accountStore';

export interface Checkout {
  purchase(planId: PlanId): void;
  restore(): void;
  isPending: boolean;
  /** The last outcome, if it needs an explanation in a dialog. */
  problem: CheckoutOutcome | null;
  dismissProblem(): void;
}

/** Purchase and restore. Both lead a signed-out user to sign-in first. */
export function useCheckout(onUnlocked?: () => void): Checkout {
  const {t} = useTranslation();
  const {billing, haptics} = useServices();
  const navigation = useAppNavigation();
  const accountId = useAccountId();

  const {mutate, reset, isPending, data} = useMutation({
    mutationFn: (runCheckout: () => Promise<CheckoutOutcome>) => runCheckout(),
    onSuccess(outcome) {
      if (outcome === 'unlocked') {
        haptics.trigger('success');
      }
      if (isToastOutcome(outcome)) {
        showToast({
          title: t(`account.outcomes.${outcome}.title`),
          message: t(`account.outcomes.${outcome}.message`),
          tone: outcome === 'unlocked' ? 'success' : 'info',
        });
      }
    },
  });

  function startCheckout(runCheckout: () => Promise<CheckoutOutcome>): void {
    // A callback of `mutate` is skipped if the user has left the screen meanwhile.
    mutate(runCheckout, {
      onSuccess: outcome => outcome === 'unlocked' && onUnlocked?.(),
    });
  }

  return {
    purchase: planId =>
      accountId
        ? startCheckout(() => purchasePlan(billing, planId, accountId))
        : navigation.navigate('SignIn', {mode: 'signUp'}),
    restore: () =>
      accountId
        ? startCheckout(() => restorePurchase(billing))
        : navigation.navigate('SignIn'),
    isPending,
    problem: data && !isToastOutcome(data) ? data : null,
    dismissProblem: reset,
  };
}

function isToastOutcome(outcome: CheckoutOutcome): boolean {
  return outcome === 'unlocked' || outcome === 'cancelled';
}
