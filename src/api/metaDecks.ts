import {
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import {META_MODES, type MetaMode} from '~/domain/deck';
import {callApi} from './client';
import {getOfflinePersister, queryClient} from './queryClient';
import type {
  LevelEstimate,
  MetaDeckDetail,
  MetaDeckList,
  TrophyBand,
  TrophyBandRange,
} from './schema';

interface PlayerLevels {
  meanLevel: number;
  trophies: number;
}

export const META_STALE_TIME_MS = milliseconds({minutes: 5});

function getDeckListOptions(
  mode: MetaMode,
  trophyBand: TrophyBand | null,
): UseQueryOptions<MetaDeckList> {
  const query = mode === 'ladder' && trophyBand ? {mode, trophyBand} : {mode};
  return {
    queryKey: ['metaDecks', query],
    queryFn: ({signal}) => callApi('get', '/meta/decks', {query, signal}),
    staleTime: META_STALE_TIME_MS,
    persister: getOfflinePersister(),
  };
}

/** Only ladder has trophy bands; other modes ignore `trophyBand`. */
export function useMetaDecks(
  mode: MetaMode,
  trophyBand: TrophyBand | null = null,
): UseQueryResult<MetaDeckList> {
  return useQuery(getDeckListOptions(mode, trophyBand));
}

/** Caches the list of every mode and band, one at a time, so that each opens at once and offline. */
export async function prefetchDeckLists(
  bands: TrophyBandRange[],
): Promise<void> {
  for (const mode of META_MODES) {
    await queryClient.prefetchQuery(getDeckListOptions(mode, null));
  }
  for (const band of bands) {
    await queryClient.prefetchQuery(getDeckListOptions('ladder', band.id));
  }
}

/** Works for any eight cards. A null `deckKey` makes no request. */
export function useDeckDetail(
  deckKey: string | null,
  mode: MetaMode,
): UseQueryResult<MetaDeckDetail> {
  return useQuery({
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
