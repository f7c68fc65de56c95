import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import type {MetaMode} from '~/domain/deck';
import {callApi} from './client';
import {getOfflinePersister} from './queryClient';
import type {
  LevelEstimate,
  MetaDeckDetail,
  MetaDeckList,
  TrophyBand,
} from './schema';

interface PlayerLevels {
  meanLevel: number;
  trophies: number;
}

const META_STALE_TIME_MS = milliseconds({minutes: 5});

/** Only ladder has trophy bands; other modes ignore `trophyBand`. */
export function useMetaDecks(
  mode: MetaMode,
  trophyBand: TrophyBand | null = null,
): UseQueryResult<MetaDeckList> {
  const query = mode === 'ladder' && trophyBand ? {mode, trophyBand} : {mode};
  return useQuery<MetaDeckList>({
    queryKey: ['metaDecks', query],
    queryFn: ({signal}) => callApi('get', '/meta/decks', {query, signal}),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}

/** Works for any eight cards. A null `deckKey` makes no request. */
export function useDeckDetail(
  deckKey: string | null,
  mode: MetaMode,
): UseQueryResult<MetaDeckDetail> {
  return useQuery<MetaDeckDetail>({
    queryKey: ['deckDetail', deckKey, mode],
    queryFn:
      deckKey === null
        ? skipToken
        : ({signal}) =>
            callApi('get', '/meta/decks/{deckKey}', {
              path: {deckKey},
              query: {mode},
              signal,
            }),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  });
}

export function useLevelEstimate(
  deckKey: string,
  mode: MetaMode,
  levels: PlayerLevels | null,
): UseQueryResult<LevelEstimate> {
  return useQuery({
    queryKey: ['levelEstimate', deckKey, mode, levels],
    queryFn:
      levels === null
        ? skipToken
        : ({signal}) =>
            callApi('get', '/meta/decks/{deckKey}/at-levels', {
              path: {deckKey},
              query: {mode, ...levels},
              signal,
            }),
    staleTime: META_STALE_TIME_MS,
  });
}
