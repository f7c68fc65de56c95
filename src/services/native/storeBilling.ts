import {Platform} from 'react-native';
import type {PurchaseClaim} from '~/api/schema';
import NativeStoreBilling, {
  type NativePurchase,
} from '../../../modules/store-billing/src/NativeStoreBilling';
import type {BillingService, PlanId} from '../billingService';

const PLAN_IDS: PlanId[] = ['pro_yearly', 'pro_monthly'];

export const storeBilling: BillingService = {
  async getPlans() {
    const products = await NativeStoreBilling.getProducts(PLAN_IDS);
    return PLAN_IDS.flatMap(id => {
      const product = products.find(candidate => candidate.id === id);
      return product ? [{...product, id}] : [];
    });
  },

  async purchase(planId, accountId) {
    const {status, purchase} = await NativeStoreBilling.purchase(
      planId,
      accountId,
    );
    if (purchase) {
      const {purchaseId, accountToken = accountId} = purchase;
      return {status: 'purchased', claim: buildClaim(purchaseId, accountToken)};
    }
    return {status: status === 'pending' ? 'pending' : 'cancelled'};
  },

  async restore() {
    await NativeStoreBilling.syncPurchases();
    return findClaim(await NativeStoreBilling.getPurchases());
  },

  async getEntitlement() {
    return findClaim(await NativeStoreBilling.getPurchases());
  },
};

/** A purchase made outside the app has no account token, and the server would reject it. */
function findClaim(purchases: NativePurchase[]): PurchaseClaim | null {
  const purchase = purchases.find(candidate => candidate.accountToken);
  return purchase?.accountToken
    ? buildClaim(purchase.purchaseId, purchase.accountToken)
    : null;
}

function buildClaim(purchaseId: string, accountToken: string): PurchaseClaim {
  const store = Platform.OS === 'ios' ? 'app_store' : 'play_store';
  return {store, purchaseId, accountToken};
}
