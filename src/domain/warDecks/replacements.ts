/** Chooses cards that can take over from a repeated card. */
import type {Card, MetaDeck, OwnedCard} from '~/api/schema';
import type {CardCatalog} from '../cardCatalog';
import {type Deck, getCardIds} from '../deck';
import {
  arrangeDeck,
  createDeckCard,
  isChampion,
  MAX_CHAMPION_COUNT,
  type SlotRuleLookup,
} from '../deckSlots';

/** A card's main role is the first of these that it has. The server uses the same order. */
const ROLE_PRIORITY: Card['roles'] = [
  'winCondition',
  'smallSpell',
  'bigSpell',
  'building',
  'tank',
  'airDefense',
  'tankKiller',
  'miniTank',
  'swarm',
  'cycle',
  'splash',
];
/** These work only in decks that are designed around them. The server has the same list. */
const SPECIALIST_CARD_NAMES = [
  'Clone',
  'Elixir Collector',
  'Freeze',
  'Goblin Curse',
  'Mirror',
  'Rage',
  'Sparky',
];
const MAX_ELIXIR_DIFFERENCE = 1;
const MAX_LEVEL_DEFICIT = 2;

interface ReplacementContext {
  catalog: CardCatalog;
  /** The cards of all war decks. */
  usedCardIds: number[];
  /** Breaks ties, best first. It need not hold every card. */
  rankedCardIds: number[];
  /** Without it, every card counts as owned. */
  ownedCards?: Pick<OwnedCard, 'cardId' | 'level'>[];
}

/** Every unused, owned card that can legally replace `cardId` in `deck`, best first. */
export function rankReplacements(
  deck: Deck,
  cardId: number,
  {catalog, usedCardIds, rankedCardIds, ownedCards}: ReplacementContext,
): Card[] {
  const card = catalog.getCard(cardId);
  const mainRole = ROLE_PRIORITY.find(role => card.roles.includes(role));
  const levelById = new Map(ownedCards?.map(each => [each.cardId, each.level]));
  const minLevel = (levelById.get(cardId) ?? 0) - MAX_LEVEL_DEFICIT;
  const championCount = getCardIds(deck).filter(
    id => id !== cardId && isChampion(id, catalog.getCard),
  ).length;

  const isEligible = ({id}: Card): boolean =>
    !usedCardIds.includes(id) &&
    (!ownedCards || levelById.has(id)) &&
    (championCount < MAX_CHAMPION_COUNT || !isChampion(id, catalog.getCard));

  // In order of importance; lower is better.
  const getSortKeys = (other: Card): number[] => [
    Number(SPECIALIST_CARD_NAMES.includes(other.name)),
    Number(mainRole !== undefined && !other.roles.includes(mainRole)),
    Number(isWinCondition(other) !== isWinCondition(card)),
    Number((levelById.get(other.id) ?? minLevel) < minLevel),
    Number(other.type !== card.type),
    Math.max(getElixirDifference(card, other), MAX_ELIXIR_DIFFERENCE),
    rankedCardIds.includes(other.id)
      ? rankedCardIds.indexOf(other.id)
      : rankedCardIds.length,
    -other.roles.filter(role => card.roles.includes(role)).length,
    getElixirDifference(card, other),
    other.unlockArena ?? Number.MAX_SAFE_INTEGER,
  ];

  return catalog.cards
    .filter(isEligible)
    .map(other => ({other, keys: getSortKeys(other)}))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({other}) => other);
}

/** The ids of the cards in `decks`, most played first. */
export function rankCardsByUsage(
  decks: Pick<MetaDeck, 'deck' | 'battles'>[],
): number[] {
  const battlesById = new Map<number, number>();
  for (const {deck, battles} of decks) {
    for (const cardId of getCardIds(deck)) {
      battlesById.set(cardId, (battlesById.get(cardId) ?? 0) + battles);
    }
  }
  return [...battlesById]
    .sort((first, second) => second[1] - first[1])
    .map(([cardId]) => cardId);
}

/** The new card takes the old one's slot, unless it is a champion that needs a special slot. */
export function replaceCard(
  deck: Deck,
  cardId: number,
  replacementId: number,
  getCard: SlotRuleLookup,
): Deck {
  const cards = deck.cards.map(card =>
    card.cardId === cardId ? createDeckCard(replacementId, 'base') : card,
  );
  return arrangeDeck({...deck, cards}, getCard);
}

function isWinCondition(card: Card): boolean {
  return card.roles.includes('winCondition');
}

function getElixirDifference(first: Card, second: Card): number {
  return Math.abs((first.elixir ?? 0) - (second.elixir ?? 0));
}

function compareKeys(first: number[], second: number[]): number {
  const differences = first.map((key, index) => key - (second[index] ?? 0));
  return differences.find(difference => difference !== 0) ?? 0;
}
