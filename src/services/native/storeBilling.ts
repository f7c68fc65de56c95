import type {BillingService} from '../billingService';

export const storeBilling: BillingService = {};
