/** Edits of the deck being built. As in the game, a card takes the form that its slot allows. */
import {DECK_SIZE, type Deck, type DeckCard} from './deck';
import {
  arrangeSlots,
  canSlotHoldCard,
  createDeckCard,
  getCardForm,
  isChampion,
  SPECIAL_SLOTS,
  type CardForm,
  type SlotRuleLookup,
  type Slots,
} from './deckSlots';

export interface DeckDraft {
  slots: Slots;
  towerTroopId: number | null;
  /** The saved deck that is being edited. */
  savedDeckId: string | null;
}

export function createDraft(
  deck: Deck = {cards: [], towerTroopId: null},
  savedDeckId: string | null = null,
): DeckDraft {
  const slots = Array.from(
    {length: DECK_SIZE},
    (_slot, slotIndex) => deck.cards[slotIndex] ?? null,
  );
  return {slots, towerTroopId: deck.towerTroopId, savedDeckId};
}

export function getDraftDeck({slots, towerTroopId}: DeckDraft): Deck {
  return {cards: slots.filter(card => card !== null), towerTroopId};
}

export function findCardSlot(slots: Slots, cardId: number): number {
  return slots.findIndex(card => card?.cardId === cardId);
}

/** The evolution and hero forms in which the card can be played in that slot. */
export function listSpecialForms(
  cardId: number,
  slotIndex: number,
  getCard: SlotRuleLookup,
): CardForm[] {
  const {hasEvolution, hasHero} = getCard(cardId) ?? {};
  const forms: CardForm[] = [
    ...(hasEvolution ? (['evolution'] as const) : []),
    ...(hasHero ? (['hero'] as const) : []),
  ];
  return forms.filter(form =>
    canSlotHoldCard(slotIndex, createDeckCard(cardId, form), getCard),
  );
}

/**
 * Puts `card` into the empty slot `slotIndex`, by default the first one. A champion or a card with
 * a form then moves to a special slot if one is unused; the form of `card` is tried first.
 */
export function addCard(
  slots: Slots,
  card: DeckCard,
  getCard: SlotRuleLookup,
  slotIndex: number = slots.indexOf(null),
): Slots {
  if (slots[slotIndex] !== null || findCardSlot(slots, card.cardId) >= 0) {
    return slots;
  }
  const filledSlots = setSlot(slots, slotIndex, card);
  const targetIndex = findUnusedSpecialSlot(slots, card, slotIndex, getCard);
  const movedSlots = swapSlots(filledSlots, slotIndex, targetIndex, getCard);
  return isChampion(card.cardId, getCard)
    ? arrangeSlots(movedSlots, getCard)
    : movedSlots;
}

export function removeCard(slots: Slots, cardId: number): Slots {
  return slots.map(card => (card?.cardId === cardId ? null : card));
}

export function setSlot(
  slots: Slots,
  slotIndex: number,
  card: DeckCard,
): Slots {
  return slots.map((current, index) => (index === slotIndex ? card : current));
}

export function swapSlots(
  slots: Slots,
  firstIndex: number,
  secondIndex: number,
  getCard: SlotRuleLookup,
): Slots {
  return slots.map((card, slotIndex) => {
    if (slotIndex !== firstIndex && slotIndex !== secondIndex) {
      return card;
    }
    const movedCard = slots[firstIndex + secondIndex - slotIndex];
    return movedCard ? equipForm(movedCard, slotIndex, getCard) : null;
  });
}

/** Gives a deck from a link, which carries no forms, the forms that its slot order implies. */
export function equipFormsBySlot(deck: Deck, getCard: SlotRuleLookup): Deck {
  const cards = deck.cards.map((card, slotIndex) =>
    equipForm(card, slotIndex, getCard),
  );
  return {...deck, cards};
}

function equipForm(
  card: DeckCard,
  slotIndex: number,
  getCard: SlotRuleLookup,
): DeckCard {
  const forms = listSpecialForms(card.cardId, slotIndex, getCard);
  const form = forms.find(candidate => candidate === getCardForm(card));
  return createDeckCard(card.cardId, form ?? forms[0] ?? 'base');
}

/** Returns `slotIndex` if no special slot is of use to `card`. */
function findUnusedSpecialSlot(
  slots: Slots,
  card: DeckCard,
  slotIndex: number,
  getCard: SlotRuleLookup,
): number {
  const isUnused = (index: number): boolean => {
    const occupant = slots[index];
    return (
      !occupant ||
      (getCardForm(occupant) === 'base' &&
        !isChampion(occupant.cardId, getCard))
    );
  };
  const getForms = (index: number): CardForm[] =>
    listSpecialForms(card.cardId, index, getCard);
  const candidates = [slotIndex, ...SPECIAL_SLOTS.keys()].filter(isUnused);
  return (
    candidates.find(index => getForms(index).includes(getCardForm(card))) ??
    candidates.find(index => getForms(index).length > 0) ??
    slotIndex
  );
}
