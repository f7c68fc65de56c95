import type {AccountDetails, Entitlement} from '~/api/schema';
import {createPersistedStore} from './createPersistedStore';

interface AccountState {
  /** As last confirmed by the server; null while signed out. */
  account: AccountDetails | null;
  /** Whether this installation wrote the keychain's token. On iOS, the keychain outlives the app. */
  hasToken: boolean;
}

export const useAccountStore = createPersistedStore<AccountState>(
  {name: 'account', version: 1},
  () => ({account: null, hasToken: false}),
);

export function useAccount(): AccountDetails | null {
  return useAccountStore(state => state.account);
}

/** Part of the query key of every response that belongs to the user. Null while signed out. */
export function useAccountId(): string | null {
  return useAccountStore(state => state.account?.id ?? null);
}

export function setEntitlement(entitlement: Entitlement | null): void {
  useAccountStore.setState(({account}) => ({
    account: account && {...account, entitlement},
  }));
}
