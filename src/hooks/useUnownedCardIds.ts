import {useLinkedProfile} from '~/api/players';
import type {Deck} from '~/domain/deck';
import {getDeckOwnership} from '~/domain/deckOwnership';

/** Empty without a linked profile. */
export function useUnownedCardIds(deck: Deck): number[] {
  const ownedCards = useLinkedProfile()?.cards;
  return ownedCards ? getDeckOwnership(deck, ownedCards).missingCardIds : [];
}
