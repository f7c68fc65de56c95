import type {Card, CardStat} from '~/api/schema';
import type {CardCatalog} from './cardCatalog';
import {selectCategory, type CardCategory} from './cardCategories';
import {searchCards} from './cardSearch';

export interface CardListItem extends Card {
  stat: CardStat;
}

const UNPLAYED_STAT = {battles: 0, usage: 0, record: null, isLowData: true};

export type CardSortKey = 'usage' | 'winRate' | 'elixir' | 'name';

export interface CardListOptions {
  searchText: string;
  category: CardCategory;
  order: {key: CardSortKey; isDescending: boolean};
}

/** Search results come best match first; equally good matches keep the sort order. */
export function buildCardList(
  stats: CardStat[],
  catalog: CardCatalog,
  {searchText, category, order}: CardListOptions,
): CardListItem[] {
  const direction = order.isDescending ? -1 : 1;
  const statByCardId = new Map(stats.map(stat => [stat.cardId, stat]));
  const items = selectCategory(catalog.cards, category)
    .map(card => ({
      ...card,
      stat: statByCardId.get(card.id) ?? {...UNPLAYED_STAT, cardId: card.id},
    }))
    .sort(
      (first, second) =>
        getUncertainty(first, order.key) - getUncertainty(second, order.key) ||
        direction * compareCards(first, second, order.key) ||
        second.stat.usage - first.stat.usage,
    );
  return searchCards(items, searchText);
}

/** Puts low-data values, and then missing values, last in both directions. */
function getUncertainty(
  {elixir, stat}: CardListItem,
  key: CardSortKey,
): number {
  if (key === 'winRate') {
    return Number(stat.isLowData) + Number(stat.record === null);
  }
  return Number(key === 'elixir' && elixir === null);
}

function compareCards(
  first: CardListItem,
  second: CardListItem,
  key: CardSortKey,
): number {
  switch (key) {
    case 'usage':
      return first.stat.usage - second.stat.usage;
    case 'winRate':
      return (
        (first.stat.record?.winRate ?? 0) - (second.stat.record?.winRate ?? 0)
      );
    case 'elixir':
      return (first.elixir ?? 0) - (second.elixir ?? 0);
    case 'name':
      // `localeCompare` is slow in Hermes, and card names are ASCII.
      return (
        Number(first.name > second.name) - Number(first.name < second.name)
      );
  }
}
