import {
  queryOptions,
  skipToken,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import {subDays} from 'date-fns/subDays';
import {limitBattles, mergeBattles} from '~/domain/mergeBattles';
import {loadBattles, saveChangedBattles} from '~/store/battleStorage';
import {useLinkedTag} from '~/store/profileStore';
import {callApi} from './client';
import {getOfflinePersister} from './queryClient';
import type {Battle, PlayerBattles} from './schema';

export const POLL_INTERVAL_MS = milliseconds({minutes: 3});
const LOOKUP_BATTLE_COUNT = 25;
/** The server's maximum. */
const SYNC_BATTLE_COUNT = 1000;
/** Stored battles this recent are fetched again, since their insights can have improved. */
const SYNC_OVERLAP_DAYS = 1;

/** What a poll returns besides the battles, which go to the phone's storage. */
export type BattleSync = Omit<PlayerBattles, 'items'>;

const storedBattlesQuery = queryOptions({
  queryKey: ['storedBattles'],
  queryFn: loadBattles,
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
  // `mergeBattles` already keeps the identity of unchanged battles.
  structuralSharing: false,
});

/** Every battle on this phone, of any tag that has been linked; newest first. */
export function useStoredBattles(): UseQueryResult<Battle[]> {
  return useQuery(storedBattlesQuery);
}

/** Fetches the linked player's new battles into storage, also on each return to the foreground. */
export function useBattleSync({
  isPolling = false,
} = {}): UseQueryResult<BattleSync> {
  const playerTag = useLinkedTag();
  return useQuery({
    queryKey: ['battleSync', playerTag],
    queryFn: playerTag
      ? ({client, signal}) => syncBattles(client, playerTag, signal)
      : skipToken,
    persister: getOfflinePersister(),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
}

/** Any player's last 25 battles. The phone stores nothing, and the server starts no recording. */
export function useRecentBattles(
  playerTag: string | null,
): UseQueryResult<PlayerBattles> {
  return useQuery({
    queryKey: ['recentBattles', playerTag],
    queryFn: playerTag
      ? ({signal}) =>
          callApi('get', '/players/{tag}/battles', {
            path: {tag: playerTag},
            query: {limit: LOOKUP_BATTLE_COUNT},
            signal,
          })
      : skipToken,
  });
}

async function syncBattles(
  client: QueryClient,
  playerTag: string,
  signal: AbortSignal,
): Promise<BattleSync> {
  const newestBattle = (await client.ensureQueryData(storedBattlesQuery)).find(
    battle => battle.playerTag === playerTag,
  );
  const {items, ...sync} = await callApi('get', '/players/{tag}/battles', {
    path: {tag: playerTag},
    query: {
      isLinked: true,
      limit: SYNC_BATTLE_COUNT,
      since:
        newestBattle &&
        subDays(newestBattle.time, SYNC_OVERLAP_DAYS).toISOString(),
    },
    signal,
  });
  // Read again: another tag's poll can have finished during the request.
  const stored = await client.ensureQueryData(storedBattlesQuery);
  const merged = limitBattles(mergeBattles(stored, items), playerTag);
  client.setQueryData(storedBattlesQuery.queryKey, merged);
  await saveChangedBattles(stored, merged);
  return sync;
}
