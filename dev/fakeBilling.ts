import type {PurchaseClaim} from '~/api/schema';
import type {
  BillingService,
  Plan,
  PlanId,
  PurchaseResult,
} from '~/services/billingService';

export type BillingOutcome =
  'success' | 'cancelled' | 'pending' | 'error' | 'expired';

const PLANS: Plan[] = [
  {id: 'pro_yearly', displayPrice: '$29.99', price: 29.99},
  {id: 'pro_monthly', displayPrice: '$4.99', price: 4.99},
];

/** The dev server's fake verifier reads its answer from the purchase id. */
export function buildFakeClaim(
  accountId: string,
  status: 'active' | 'grace' | 'expired' = 'active',
  planId: PlanId = 'pro_yearly',
): PurchaseClaim {
  return {
    store: 'app_store',
    purchaseId: `fake.${status}.${planId}.${accountId}`,
    accountToken: accountId,
  };
}

/** A store whose purchases end as `outcome` says. */
export class FakeBilling implements BillingService {
  outcome: BillingOutcome = 'success';
  /** While false, every call rejects. */
  isReachable = true;
  /** The store account's subscription. */
  claim: PurchaseClaim | null = null;

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    return PLANS;
  }

  async purchase(planId: PlanId, accountId: string): Promise<PurchaseResult> {
    this.assertReachable();
    if (this.outcome === 'error') {
      throw new Error('FakeBilling.outcome is "error".');
    }
    if (this.outcome === 'cancelled' || this.outcome === 'pending') {
      return {status: this.outcome};
    }
    const status = this.outcome === 'expired' ? 'expired' : 'active';
    this.claim = buildFakeClaim(accountId, status, planId);
    return {status: 'purchased', claim: this.claim};
  }

  restore(): Promise<PurchaseClaim | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<PurchaseClaim | null> {
    this.assertReachable();
    return this.claim;
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new Error('FakeBilling.isReachable is false.');
    }
  }
}
