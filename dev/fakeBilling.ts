import type {BillingService} from '~/services/billingService';

export class FakeBilling implements BillingService {}
