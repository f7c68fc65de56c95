import {useQuery} from '@tanstack/react-query';
import {useAccountQuery} from '~/api/account';
import {submitClaim} from '~/api/billing';
import {useServices} from '~/services/servicesContext';
import {useAccountId} from '~/store/accountStore';
import {useIsPro} from './useIsPro';

/** Keeps the entitlement current, at each start and return to the foreground. */
export function useAccountSync(): void {
  const {billing} = useServices();
  const accountId = useAccountId();
  const isPro = useIsPro();
  useAccountQuery();

  // Finds a purchase that the server has not seen: approved later, or made while it was down.
  useQuery({
    queryKey: ['unclaimedPurchase', accountId],
    queryFn: async () => {
      const claim = await billing.getEntitlement();
      return claim && submitClaim(claim);
    },
    enabled: accountId !== null && !isPro,
    staleTime: 0,
  });
}
