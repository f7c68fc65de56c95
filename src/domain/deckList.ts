/** Filtering and sorting of a meta deck list, on the device. */
import type {MetaDeck} from '~/api/schema';

export const DECK_SORT_KEYS = ['winRate', 'battles', 'avgElixir'] as const;

export type DeckSortKey = (typeof DECK_SORT_KEYS)[number];

export interface DeckSort {
  key: DeckSortKey;
  isDescending: boolean;
}

export interface DeckFilter {
  /** A deck must hold all of these. */
  includedCardIds: number[];
  /** A deck must hold none of these. */
  excludedCardIds: number[];
  /** A deck must be one of these, unless the list is empty. */
  archetypes: string[];
}

export const EMPTY_DECK_FILTER: DeckFilter = {
  includedCardIds: [],
  excludedCardIds: [],
  archetypes: [],
};

export function countFilterTerms(filter: DeckFilter): number {
  return Object.values(filter).flat().length;
}

export function filterDecks(
  decks: MetaDeck[],
  {includedCardIds, excludedCardIds, archetypes}: DeckFilter,
): MetaDeck[] {
  const includedIds = new Set(includedCardIds);
  const excludedIds = new Set(excludedCardIds);
  return decks.filter(
    ({archetype, deck: {cards}}) =>
      (archetypes.length === 0 || archetypes.includes(archetype)) &&
      !cards.some(card => excludedIds.has(card.cardId)) &&
      cards.filter(card => includedIds.has(card.cardId)).length ===
        includedIds.size,
  );
}

/** Of two decks with the same value, the more played one comes first. */
export function sortDecks(
  decks: MetaDeck[],
  {key, isDescending}: DeckSort,
): MetaDeck[] {
  const direction = isDescending ? -1 : 1;
  return [...decks].sort(
    (first, second) =>
      direction * (first[key] - second[key]) || second.battles - first.battles,
  );
}

export const CARD_RULES = ['includedCardIds', 'excludedCardIds'] as const;

/** Adds or removes `cardId` under `rule`. A card is never both included and excluded. */
export function toggleCardRule(
  filter: DeckFilter,
  rule: (typeof CARD_RULES)[number],
  cardId: number,
): DeckFilter {
  return {
    ...filter,
    includedCardIds: filter.includedCardIds.filter(id => id !== cardId),
    excludedCardIds: filter.excludedCardIds.filter(id => id !== cardId),
    [rule]: toggleValue(filter[rule], cardId),
  };
}

export function toggleArchetype(
  filter: DeckFilter,
  archetype: string,
): DeckFilter {
  return {...filter, archetypes: toggleValue(filter.archetypes, archetype)};
}

function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value)
    ? values.filter(each => each !== value)
    : [...values, value];
}

/** The number of decks of each archetype, by family, in the order of first appearance. */
export function groupArchetypes(
  decks: MetaDeck[],
): Map<MetaDeck['family'], Map<string, number>> {
  const countsByFamily = new Map<MetaDeck['family'], Map<string, number>>();
  for (const {family, archetype} of decks) {
    const counts = countsByFamily.get(family) ?? new Map<string, number>();
    counts.set(archetype, (counts.get(archetype) ?? 0) + 1);
    countsByFamily.set(family, counts);
  }
  return countsByFamily;
}
