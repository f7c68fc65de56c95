import type {
  ArchetypeMatchup,
  DeckSubstitute,
  MetaDeckDetail,
} from '~/api/schema';

const MATCHUPS_PER_END = 3;
const LOW_DATA_BATTLES = 200;

/** True for a listed deck only on a server whose `META_MIN_BATTLES` is under the threshold. */
export function hasFewBattles(record: {battles: number} | null): boolean {
  return (record?.battles ?? 0) < LOW_DATA_BATTLES;
}

export function isLowDataDeck(
  detail: Pick<MetaDeckDetail, 'isThinData' | 'record'>,
): boolean {
  return detail.isThinData || hasFewBattles(detail.record);
}

/** The three best and three worst of `matchups`, which is best first. Low data only fills gaps. */
export function selectKeyMatchups(
  matchups: ArchetypeMatchup[],
): ArchetypeMatchup[] {
  const mostPlayed = [...matchups]
    .sort((first, second) => second.battles - first.battles)
    .slice(0, 2 * MATCHUPS_PER_END);
  const candidates = matchups.filter(
    matchup => !matchup.isLowData || mostPlayed.includes(matchup),
  );
  return candidates.filter(
    (_matchup, index) =>
      index < MATCHUPS_PER_END || index >= candidates.length - MATCHUPS_PER_END,
  );
}

/** Moves the substitutes for cards that the player lacks to the front, keeping the order otherwise. */
export function prioritizeSubstitutes(
  substitutes: DeckSubstitute[],
  missingCardIds: number[],
): DeckSubstitute[] {
  const replacesMissingCard = (substitute: DeckSubstitute): boolean =>
    missingCardIds.includes(substitute.removedCardId);
  return [
    ...substitutes.filter(replacesMissingCard),
    ...substitutes.filter(substitute => !replacesMissingCard(substitute)),
  ];
}
