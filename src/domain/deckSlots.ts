/** The game's rules for the Evolution, Hero and Wild slots. */
import {DECK_SIZE, type Deck, type DeckCard} from './deck';

export const SPECIAL_SLOTS = ['evolution', 'hero', 'wild'] as const;
export const MAX_CHAMPION_COUNT = 2;

export type CardForm = 'base' | 'evolution' | 'hero';

/** The catalogue fields that the slot rules read. */
export interface SlotRuleCard {
  rarity: string;
  hasEvolution: boolean;
  hasHero: boolean;
}

export type SlotRuleLookup = (cardId: number) => SlotRuleCard | undefined;

/** One entry per slot; null is an empty slot. */
export type Slots = (DeckCard | null)[];

export type DeckViolation = 'incomplete' | 'duplicateCard' | 'tooManyChampions';

// Each score outweighs any sum of the scores below it.
const CHAMPION_SCORE = 1000;
const FORM_SCORE = 100;
const UNMOVED_SCORE = 10;
const WILD_SLOT_PENALTY = 1;

export function getCardForm(card: DeckCard): CardForm {
  if (card.evolutionLevel === 1) {
    return 'evolution';
  }
  return card.isHero ? 'hero' : 'base';
}

export function createDeckCard(cardId: number, form: CardForm): DeckCard {
  return {
    cardId,
    evolutionLevel: form === 'evolution' ? 1 : 0,
    isHero: form === 'hero',
  };
}

export function isChampion(cardId: number, getCard: SlotRuleLookup): boolean {
  return getCard(cardId)?.rarity === 'champion';
}

export function canSlotHoldCard(
  slotIndex: number,
  card: DeckCard,
  getCard: SlotRuleLookup,
): boolean {
  const slot = SPECIAL_SLOTS[slotIndex];
  const needsEvolutionSlot = card.evolutionLevel === 1;
  const needsHeroSlot = card.isHero || isChampion(card.cardId, getCard);
  return (
    slot === 'wild' ||
    ((!needsEvolutionSlot || slot === 'evolution') &&
      (!needsHeroSlot || slot === 'hero'))
  );
}

/** Why the game would reject `deck` in any slot order; null if it is legal once arranged. */
export function findDeckViolation(
  deck: Pick<Deck, 'cards'>,
  getCard: SlotRuleLookup,
): DeckViolation | null {
  const cardIds = deck.cards.map(card => card.cardId);
  if (
    cardIds.filter(cardId => isChampion(cardId, getCard)).length >
    MAX_CHAMPION_COUNT
  ) {
    return 'tooManyChampions';
  }
  if (cardIds.length !== DECK_SIZE) {
    return 'incomplete';
  }
  return new Set(cardIds).size < DECK_SIZE ? 'duplicateCard' : null;
}

/** `arrangeSlots` for a deck without empty slots. An order that was played stays unchanged. */
export function arrangeDeck(deck: Deck, getCard: SlotRuleLookup): Deck {
  const cards = arrangeSlots(deck.cards, getCard).filter(card => card !== null);
  return {cards, towerTroopId: deck.towerTroopId};
}

/**
 * Moves champions, then heroes and evolutions, into the special slots with the fewest swaps.
 * A form without a slot becomes its base card.
 */
export function arrangeSlots(slots: Slots, getCard: SlotRuleLookup): Slots {
  if (isPlayableOrder(slots, getCard)) {
    return slots;
  }
  const sourceIndexes = slots.map((_card, index) => index);
  selectSpecialCardIndexes(slots, getCard).forEach((sourceIndex, slotIndex) => {
    sourceIndexes[sourceIndexes.indexOf(sourceIndex)] =
      sourceIndexes[slotIndex]!;
    sourceIndexes[slotIndex] = sourceIndex;
  });
  return sourceIndexes.map((sourceIndex, slotIndex) => {
    const card = slots[sourceIndex] ?? null;
    return card && !canSlotHoldCard(slotIndex, card, getCard)
      ? createDeckCard(card.cardId, 'base')
      : card;
  });
}

function isPlayableOrder(slots: Slots, getCard: SlotRuleLookup): boolean {
  const [first, , wild] = slots;
  // An evolved champion counts as both kinds, and the game then also accepts the deck's other
  // evolution in the Hero slot.
  const acceptsEvolutionAsHero =
    wild?.evolutionLevel === 1 &&
    isChampion(wild.cardId, getCard) &&
    first?.evolutionLevel !== 1;
  return slots.every(
    (card, slotIndex) =>
      card === null ||
      canSlotHoldCard(slotIndex, card, getCard) ||
      (acceptsEvolutionAsHero && SPECIAL_SLOTS[slotIndex] === 'hero'),
  );
}

/** Searches all (at most 336) assignments of three cards to the special slots. */
function selectSpecialCardIndexes(
  slots: Slots,
  getCard: SlotRuleLookup,
): number[] {
  let assignments: {indexes: number[]; score: number}[] = [
    {indexes: [], score: 0},
  ];
  slots.slice(0, SPECIAL_SLOTS.length).forEach((_slot, slotIndex) => {
    const scores = slots.map(
      (card, index) =>
        scoreCardInSlot(card, slotIndex, getCard) +
        (index === slotIndex ? UNMOVED_SCORE : 0),
    );
    assignments = assignments.flatMap(({indexes, score}) =>
      scores.flatMap((cardScore, index) =>
        indexes.includes(index)
          ? []
          : {indexes: [...indexes, index], score: score + cardScore},
      ),
    );
  });
  return assignments.reduce((best, assignment) =>
    assignment.score > best.score ? assignment : best,
  ).indexes;
}

function scoreCardInSlot(
  card: DeckCard | null,
  slotIndex: number,
  getCard: SlotRuleLookup,
): number {
  if (card === null) {
    return 0;
  }
  const keepsChampion =
    isChampion(card.cardId, getCard) &&
    canSlotHoldCard(slotIndex, createDeckCard(card.cardId, 'base'), getCard);
  const keepsForm =
    getCardForm(card) !== 'base' && canSlotHoldCard(slotIndex, card, getCard);
  const score =
    (keepsChampion ? CHAMPION_SCORE : 0) + (keepsForm ? FORM_SCORE : 0);
  return score > 0 && SPECIAL_SLOTS[slotIndex] === 'wild'
    ? score - WILD_SLOT_PENALTY
    : score;
}
