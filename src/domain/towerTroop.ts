import type {PlayerProfile} from '~/api/schema';

/** The deck's tower troop, or the player's own if the deck has none or the player lacks it. */
export function selectTowerTroopId(
  deckTowerTroopId: number | null,
  profile: Pick<PlayerProfile, 'towerTroops' | 'towerTroopId'> | undefined,
): number | null {
  if (!profile) {
    return deckTowerTroopId;
  }
  const isOwned = profile.towerTroops.some(
    ({towerTroopId}) => towerTroopId === deckTowerTroopId,
  );
  return isOwned ? deckTowerTroopId : profile.towerTroopId;
}
