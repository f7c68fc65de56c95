import {useMemo} from 'react';
import {useBattleSync, useStoredBattles, type BattleSync} from '~/api/battles';
import type {Battle} from '~/api/schema';
import type {QueryState} from '~/components/ui/queryView';
import {
  findLatestSession,
  groupIntoSessions,
  isBattleDeleted,
  type Session,
} from '~/domain/sessions';
import {useLinkedTag} from '~/store/profileStore';
import {useSessionEditsStore} from '~/store/sessionEditsStore';

/** The linked player's stored battles, newest first, without those of deleted sessions. */
export function useLinkedBattles(): Battle[] {
  const playerTag = useLinkedTag();
  const {data: storedBattles} = useStoredBattles();
  const deletedSessions = useSessionEditsStore(state => state.deletedSessions);
  return useMemo(
    () =>
      (storedBattles ?? []).filter(
        battle =>
          battle.playerTag === playerTag &&
          !isBattleDeleted(battle, deletedSessions),
      ),
    [storedBattles, playerTag, deletedSessions],
  );
}

/** The linked player's sessions, newest first. */
export function useSessions(): Session[] {
  const battles = useLinkedBattles();
  return useMemo(() => groupIntoSessions(battles), [battles]);
}

export function useLatestSession(): Session | undefined {
  const battles = useLinkedBattles();
  return useMemo(() => findLatestSession(battles), [battles]);
}

/**
 * The state of `useLinkedBattles` for `QueryView` and `ScreenList`. Stored battles count as loaded
 * data, so `data` is null while there are some but no poll has succeeded.
 */
export function useLinkedBattlesQuery({
  isPolling = false,
} = {}): QueryState<BattleSync | null> {
  const {data: sync, error, isFetching, refetch} = useBattleSync({isPolling});
  const storage = useStoredBattles();
  const hasBattles = useLinkedBattles().length > 0;
  const isLoaded = hasBattles || (storage.isSuccess && sync !== undefined);
  return {
    data: isLoaded ? (sync ?? null) : undefined,
    error: error ?? storage.error,
    isFetching,
    refetch,
  };
}
