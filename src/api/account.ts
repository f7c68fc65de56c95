import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import {useAccountId, useAccountStore} from '~/store/accountStore';
import {clearLocalData} from '~/store/clearLocalData';
import {deleteAccessToken, getAccessToken} from './accessToken';
import {callApi} from './client';
import type {AccountDetails} from './schema';

export const ACCOUNT_QUERY_KEY = ['account'];

/** Refreshes the account store. Screens read that store, and use this only for the fetch state. */
export function useAccountQuery(): UseQueryResult<AccountDetails> {
  const accountId = useAccountId();
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, accountId],
    queryFn: ({signal}) => refreshAccount(signal),
    enabled: accountId !== null,
    refetchInterval: milliseconds({minutes: 15}),
  });
}

async function refreshAccount(signal: AbortSignal): Promise<AccountDetails> {
  const account = await callApi('get', '/me', {signal});
  // The user may have signed out while the request was in flight.
  if (useAccountStore.getState().account?.id === account.id) {
    useAccountStore.setState({account});
  }
  return account;
}

/** Deletes the server's records first: after a failure, the token still allows a retry. */
export async function deleteUserData(): Promise<void> {
  if (getAccessToken()) {
    await callApi('delete', '/me', {});
  }
  await deleteAccessToken();
  await clearLocalData();
}
