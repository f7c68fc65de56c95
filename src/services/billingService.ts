import type {Entitlement, PurchaseClaim} from '~/api/schema';

/** The product id in both stores. */
export type PlanId = Entitlement['plan'];

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number;
}

export type PurchaseResult =
  | {status: 'purchased'; claim: PurchaseClaim}
  | {status: 'pending' | 'cancelled'};

/** Methods reject when the store fails. Only the server turns a claim into Pro. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** The store keeps `accountId` with the purchase. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, after a sync with the store that may ask the user to authenticate. */
  restore(): Promise<PurchaseClaim | null>;
  /** The store account's current subscription. Never prompts. */
  getEntitlement(): Promise<PurchaseClaim | null>;
}
