import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {isProEntitlement} from '~/domain/entitlement';
import type {BillingService, Plan, PlanId} from '~/services/billingService';
import {useServices} from '~/services/servicesContext';
import {setEntitlement} from '~/store/accountStore';
import {ACCOUNT_QUERY_KEY} from './account';
import {ApiError} from './apiError';
import {callApi} from './client';
import {queryClient} from './queryClient';
import type {PurchaseClaim} from './schema';

export type CheckoutOutcome =
  | 'unlocked'
  | 'cancelled'
  | 'pending'
  | 'expired'
  | 'nothingToRestore'
  | 'storeFailed'
  | 'inUse'
  | 'rejected'
  /** The store has the purchase, but the server did not answer. */
  | 'unconfirmed';

const OUTCOME_BY_ERROR_CODE: Record<string, CheckoutOutcome> = {
  purchase_in_use: 'inUse',
  purchase_invalid: 'rejected',
  purchase_pending: 'pending',
  purchase_sandbox: 'rejected',
};

export function usePlans(): UseQueryResult<Plan[]> {
  const {billing} = useServices();
  return useQuery({queryKey: ['plans'], queryFn: () => billing.getPlans()});
}

export function purchasePlan(
  billing: BillingService,
  planId: PlanId,
  accountId: string,
): Promise<CheckoutOutcome> {
  return billing.purchase(planId, accountId).then(
    result =>
      result.status === 'purchased' ? submitClaim(result.claim) : result.status,
    () => 'storeFailed',
  );
}

export function restorePurchase(
  billing: BillingService,
): Promise<CheckoutOutcome> {
  return billing.restore().then(
    claim => (claim ? submitClaim(claim) : 'nothingToRestore'),
    () => 'storeFailed',
  );
}

/** Has the server verify `claim`, and stores the entitlement that it answers with. */
export async function submitClaim(
  claim: PurchaseClaim,
): Promise<CheckoutOutcome> {
  try {
    const entitlement = await callApi('post', '/billing/purchases', {
      body: claim,
    });
    // A refresh that started before the purchase would restore the old entitlement.
    await queryClient.cancelQueries({queryKey: ACCOUNT_QUERY_KEY});
    setEntitlement(entitlement);
    return isProEntitlement(entitlement) ? 'unlocked' : 'expired';
  } catch (error) {
    if (error instanceof ApiError) {
      return OUTCOME_BY_ERROR_CODE[error.code] ?? 'unconfirmed';
    }
    throw error;
  }
}
