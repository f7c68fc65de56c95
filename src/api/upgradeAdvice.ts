import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAccountId} from '~/store/accountStore';
import {callApi} from './client';
import {getOfflinePersister} from './queryClient';
import type {UpgradeAdvice} from './schema';

/** Requires Pro. A null `tag` makes no request. */
export function useUpgradeAdvice(
  tag: string | null,
): UseQueryResult<UpgradeAdvice> {
  return useQuery({
    queryKey: ['upgradeAdvice', useAccountId(), tag],
    queryFn:
      tag === null
        ? skipToken
        : ({signal}) =>
            callApi('get', '/players/{tag}/upgrades', {path: {tag}, signal}),
    persister: getOfflinePersister(),
  });
}
