import type {Card, CardList} from '~/api/schema';

export interface CardCatalog {
  /** The cards that can go in a deck. */
  cards: Card[];
  towerTroops: Card[];
  /** Also finds tower troops. An unknown id, such as an event card's, gives a neutral card. */
  getCard(cardId: number): Card;
}

const NEUTRAL_CARD: Omit<Card, 'id' | 'name'> = {
  elixir: null,
  rarity: 'common',
  type: null,
  iconUrl: '',
  hasEvolution: false,
  hasHero: false,
  unlockArena: null,
  roles: [],
};

/** A card in a later list replaces the same card in an earlier one. */
export function createCardCatalog(
  lists: CardList[],
  unknownCardName: string,
): CardCatalog {
  const cardById = indexById(lists.flatMap(list => list.items));
  const towerTroopById = indexById(
    lists
      .flatMap(list => list.towerTroops)
      .map(towerTroop => ({...NEUTRAL_CARD, ...towerTroop})),
  );
  return {
    cards: [...cardById.values()],
    towerTroops: [...towerTroopById.values()],
    getCard: id =>
      cardById.get(id) ??
      towerTroopById.get(id) ?? {...NEUTRAL_CARD, id, name: unknownCardName},
  };
}

function indexById(cards: Card[]): Map<number, Card> {
  return new Map(cards.map(card => [card.id, card]));
}
