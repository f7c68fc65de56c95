import type {ArchetypeMatchup, DeckSubstitute} from '~/api/schema';

const MATCHUPS_PER_END = 3;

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
