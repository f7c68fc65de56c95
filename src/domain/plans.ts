import type {Plan} from '~/services/billingService';

const MONTHS_PER_YEAR = 12;

/** What a year costs less than twelve months, rounded down to a whole percent; null if nothing. */
export function calculateYearlySaving(plans: Plan[]): number | null {
  const yearly = plans.find(plan => plan.id === 'pro_yearly');
  const monthly = plans.find(plan => plan.id === 'pro_monthly');
  if (!yearly || !monthly) {
    return null;
  }
  const saving = 1 - yearly.price / (monthly.price * MONTHS_PER_YEAR);
  return saving >= 0.01 ? Math.floor(saving * 100) / 100 : null;
}
