import {useDeckDetail} from '~/api/metaDecks';
import {useLinkedProfile} from '~/api/players';
import {DECK_SIZE, getDeckKey, type MetaMode} from '~/domain/deck';

/** The archetype of the linked player's current deck; null while unknown. */
export function usePlayerArchetype(mode: MetaMode): string | null {
  const deck = useLinkedProfile()?.currentDeck;
  const deckKey = deck?.cards.length === DECK_SIZE ? getDeckKey(deck) : null;
  return useDeckDetail(deckKey, mode).data?.archetype ?? null;
}
