import {useMemo} from 'react';
import {useCardCatalog} from '~/api/cards';
import {useMetaDecks} from '~/api/metaDecks';
import {useLinkedProfile} from '~/api/players';
import type {Card} from '~/api/schema';
import {useSuggestions} from '~/api/suggestions';
import {type Deck, getCardIds} from '~/domain/deck';
import {
  rankCardsByUsage,
  rankReplacements,
} from '~/domain/warDecks/replacements';
import {listUsedCardIds} from '~/domain/warDecks/warDeckSet';
import {useWarDecksStore} from '~/store/warDecksStore';

/**
 * The cards that can replace `cardId` in a war deck, best first. Undefined while the server ranks
 * them; without the server, the cached deck list does.
 */
export function useReplacements(
  deck: Deck,
  cardId: number,
): Card[] | undefined {
  const catalog = useCardCatalog();
  const slots = useWarDecksStore(state => state.draft.slots);
  const ownedCards = useLinkedProfile()?.cards;
  const metaDecks = useMetaDecks('ladder').data?.items;
  // Used cards are filtered here, so that a swap in another deck causes no new request.
  const {data, isLoading, failureCount} = useSuggestions({
    mode: 'ladder',
    cardIds: getCardIds(deck).filter(id => id !== cardId),
    collectionTag: null,
  });

  const replacements = useMemo(
    () =>
      rankReplacements(deck, cardId, {
        catalog,
        ownedCards,
        usedCardIds: listUsedCardIds(slots),
        rankedCardIds: data?.rankedCardIds ?? rankCardsByUsage(metaDecks ?? []),
      }),
    [cardId, catalog, data, deck, metaDecks, ownedCards, slots],
  );
  return isLoading && failureCount === 0 ? undefined : replacements;
}
