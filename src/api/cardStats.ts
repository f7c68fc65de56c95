import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {MetaMode} from '~/domain/deck';
import {callApi} from './client';
import {META_STALE_TIME_MS} from './metaDecks';
import {getOfflinePersister} from './queryClient';
import type {CardDailyList, CardDetail, CardStatList} from './schema';

export function useCardStats(mode: MetaMode): UseQueryResult<CardStatList> {
  return useQuery({
    queryKey: ['cardStats', mode],
    queryFn: ({signal}) =>
      callApi('get', '/meta/cards', {query: {mode}, signal}),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}

export function useCardDetail(
  cardId: number,
  mode: MetaMode,
): UseQueryResult<CardDetail> {
  return useQuery({
    queryKey: ['cardDetail', cardId, mode],
    queryFn: ({signal}) =>
      callApi('get', '/cards/{id}', {
        path: {id: cardId},
        query: {mode},
        signal,
      }),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}

export function useCardDaily(
  cardId: number,
  mode: MetaMode,
): UseQueryResult<CardDailyList> {
  return useQuery({
    queryKey: ['cardDaily', cardId, mode],
    queryFn: ({signal}) =>
      callApi('get', '/cards/{id}/daily', {
        path: {id: cardId},
        query: {mode},
        signal,
      }),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}
