/** Edits of the locks and exclusions that steer the four-deck builder. The latest edit wins. */
import {type Deck, getCardIds, getDeckKey} from '../deck';
import {WAR_DECK_COUNT} from './warDeckSet';

export interface PlanOptions {
  /** The decks share no card with each other or with `excludedCardIds`. */
  lockedDeckKeys: string[];
  excludedCardIds: number[];
}

export const EMPTY_PLAN_OPTIONS: PlanOptions = {
  lockedDeckKeys: [],
  excludedCardIds: [],
};

export function lockDeck(
  options: PlanOptions,
  deck: Pick<Deck, 'cards'>,
): PlanOptions {
  const cardIds = getCardIds(deck);
  const deckKeys = removeLocks(options.lockedDeckKeys, cardIds);
  return {
    lockedDeckKeys: [...deckKeys, getDeckKey(deck)].slice(-WAR_DECK_COUNT),
    excludedCardIds: options.excludedCardIds.filter(
      cardId => !cardIds.includes(cardId),
    ),
  };
}

export function unlockDeck(options: PlanOptions, deckKey: string): PlanOptions {
  const lockedDeckKeys = options.lockedDeckKeys.filter(key => key !== deckKey);
  return {...options, lockedDeckKeys};
}

export function toggleExclusion(
  {lockedDeckKeys, excludedCardIds}: PlanOptions,
  cardId: number,
): PlanOptions {
  return {
    lockedDeckKeys: removeLocks(lockedDeckKeys, [cardId]),
    excludedCardIds: excludedCardIds.includes(cardId)
      ? excludedCardIds.filter(id => id !== cardId)
      : [...excludedCardIds, cardId],
  };
}

export function listLockedCardIds(options: PlanOptions): number[] {
  return options.lockedDeckKeys.flatMap(parseDeckKey);
}

function parseDeckKey(deckKey: string): number[] {
  return deckKey.split('-').map(Number);
}

function removeLocks(deckKeys: string[], cardIds: number[]): string[] {
  return deckKeys.filter(
    deckKey => !parseDeckKey(deckKey).some(id => cardIds.includes(id)),
  );
}
