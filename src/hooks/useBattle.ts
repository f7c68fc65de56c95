import {useRecentBattles, useStoredBattles} from '~/api/battles';
import type {Battle} from '~/api/schema';
import type {QueryState} from '~/components/ui/queryView';

/**
 * A battle from the phone's storage, or else from the player's recent battles on the server.
 * `data` is null when neither has it.
 */
export function useBattle(
  playerTag: string,
  battleId: string,
): QueryState<Battle | null> {
  const hasBattleId = (battle: Battle): boolean => battle.id === battleId;
  const storage = useStoredBattles();
  const storedBattle = storage.data?.find(hasBattleId);
  const recent = useRecentBattles(
    storage.isPending || storedBattle ? null : playerTag,
  );
  const recentBattle =
    recent.data && (recent.data.items.find(hasBattleId) ?? null);
  return {
    data: storedBattle ?? recentBattle,
    error: recent.error,
    isFetching: storage.isPending || recent.isFetching,
    refetch: recent.refetch,
  };
}
