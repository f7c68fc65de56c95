import type {Card, OwnedCard} from '~/api/schema';
import type {CardCatalog} from './cardCatalog';
import {searchCards} from './cardSearch';

export interface CollectionCard extends Card {
  /** Null for a card that the player has not found. */
  owned: OwnedCard | null;
}

const PREDICATE_BY_STATUS = {
  all: () => true,
  upgradable: ({owned}) => owned !== null && isUpgradable(owned),
  evolution: ({owned}) => owned?.evolutionLevel === 1,
  hero: ({owned}) => owned?.isHero === true,
  maxed: ({owned}) => owned?.nextUpgrade === null,
  missing: ({owned}) => owned === null,
} satisfies Record<string, (card: CollectionCard) => boolean>;

const GET_SORT_VALUE_BY_KEY = {
  level: ({owned}) => owned?.level ?? null,
  progress: ({owned}) =>
    owned?.nextUpgrade ? owned.count / owned.nextUpgrade.copies : null,
  mastery: ({owned}) => owned?.masteryLevel ?? null,
  elixir: ({elixir}) => elixir,
  name: ({name}) => name,
} satisfies Record<string, (card: CollectionCard) => number | string | null>;

export type CollectionStatus = keyof typeof PREDICATE_BY_STATUS;
export type CollectionSortKey = keyof typeof GET_SORT_VALUE_BY_KEY;

export const COLLECTION_STATUSES = Object.keys(
  PREDICATE_BY_STATUS,
) as CollectionStatus[];

export interface CollectionOptions {
  searchText: string;
  status: CollectionStatus;
  rarity: Card['rarity'] | null;
  order: {key: CollectionSortKey; isDescending: boolean};
}

export const DEFAULT_COLLECTION_OPTIONS: CollectionOptions = {
  searchText: '',
  status: 'all',
  rarity: null,
  order: {key: 'level', isDescending: true},
};

/** Every card of the catalogue, and any owned card that is newer than it. */
export function buildCollection(
  ownedCards: OwnedCard[],
  catalog: CardCatalog,
): CollectionCard[] {
  const ownedById = new Map(ownedCards.map(card => [card.cardId, card]));
  const cardIds = new Set([
    ...catalog.cards.map(card => card.id),
    ...ownedById.keys(),
  ]);
  return [...cardIds].map(cardId => ({
    ...catalog.getCard(cardId),
    owned: ownedById.get(cardId) ?? null,
  }));
}

export function countByStatus(
  collection: CollectionCard[],
  status: CollectionStatus,
): number {
  return collection.filter(PREDICATE_BY_STATUS[status]).length;
}

/** A card without a value for the sort key comes last in both directions. */
export function selectCollectionCards(
  collection: CollectionCard[],
  {searchText, status, rarity, order}: CollectionOptions,
): CollectionCard[] {
  const getValue = GET_SORT_VALUE_BY_KEY[order.key];
  const direction = order.isDescending ? -1 : 1;
  const cards = collection
    .filter(PREDICATE_BY_STATUS[status])
    .filter(card => rarity === null || card.rarity === rarity)
    .sort(
      (first, second) =>
        compareValues(getValue(first), getValue(second), direction) ||
        Number(first.owned === null) - Number(second.owned === null) ||
        compareValues(first.name, second.name, 1),
    );
  return searchCards(cards, searchText);
}

export function isUpgradable({count, nextUpgrade}: OwnedCard): boolean {
  return nextUpgrade !== null && count >= nextUpgrade.copies;
}

function compareValues(
  first: number | string | null,
  second: number | string | null,
  direction: number,
): number {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  return direction * (Number(first > second) - Number(first < second));
}
