import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {parseISO} from 'date-fns/parseISO';
import {useAccountId} from '~/store/accountStore';
import {ApiError} from './apiError';
import {callApi} from './client';
import {getOfflinePersister, queryClient} from './queryClient';
import type {ClanEfficiency, WarStatus} from './schema';

export const WAR_PULL_INTERVAL_SECONDS = 30;

const getWarStatusKey = (tag: string | null): unknown[] => ['warStatus', tag];

/** A null `tag` makes no request. */
export function useWarStatus(
  tag: string | null,
  {isPulling}: {isPulling: boolean},
): UseQueryResult<WarStatus> {
  return useQuery({
    queryKey: getWarStatusKey(tag),
    queryFn:
      tag === null
        ? skipToken
        : ({signal}) =>
            callApi('get', '/clans/{tag}/war', {path: {tag}, signal}),
    refetchInterval: isPulling && WAR_PULL_INTERVAL_SECONDS * 1000,
    persister: getOfflinePersister(),
  });
}

/** Replaces the cached status, unless that one is newer. */
export function storeWarStatus(status: WarStatus): void {
  queryClient.setQueryData<WarStatus>(
    getWarStatusKey(status.clanTag),
    cached =>
      cached && parseISO(cached.fetchedAt) > parseISO(status.fetchedAt)
        ? cached
        : status,
  );
}

/** A null `tag` makes no request. */
export function useClanEfficiency(
  tag: string | null,
): UseQueryResult<ClanEfficiency> {
  return useQuery({
    queryKey: ['clanEfficiency', useAccountId(), tag],
    queryFn:
      tag === null
        ? skipToken
        : ({signal}) =>
            callApi('get', '/clans/{tag}/efficiency', {path: {tag}, signal}),
    persister: getOfflinePersister(),
  });
}

/** True for a private or deleted clan. */
export function isClanUnavailable(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === 404 ||
      (error.status === 403 && error.code !== 'pro_required'))
  );
}
