import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {PlanOptions} from '~/domain/warDecks/planOptions';
import {useAccountId} from '~/store/accountStore';
import {callApi} from './client';
import {META_STALE_TIME_MS} from './metaDecks';
import {getOfflinePersister} from './queryClient';
import type {WarDeckPlan} from './schema';

/** Requires Pro. The previous plan is the placeholder while `options` change. */
export function useWarDeckPlan(
  tag: string,
  options: PlanOptions,
): UseQueryResult<WarDeckPlan> {
  return useQuery({
    queryKey: ['warDeckPlan', useAccountId(), tag, options],
    queryFn: ({signal}) =>
      callApi('get', '/players/{tag}/war-decks', {
        path: {tag},
        query: options,
        signal,
      }),
    placeholderData: keepPreviousData,
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}
