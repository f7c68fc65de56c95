import {isProEntitlement} from '~/domain/entitlement';
import {useAccountStore} from '~/store/accountStore';

export function useIsPro(): boolean {
  return useAccountStore(state => isProEntitlement(state.account?.entitlement));
}
