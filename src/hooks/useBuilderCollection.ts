import {useMemo} from 'react';
import {useCardCatalog} from '~/api/cards';
import {usePlayerProfile} from '~/api/players';
import type {OwnedCard} from '~/api/schema';
import type {SlotRuleLookup} from '~/domain/deckSlots';
import {useBuilderStore} from '~/store/builderStore';
import {useLinkedTag} from '~/store/profileStore';
import {useIsPro} from './useIsPro';

interface BuilderCollection {
  /** The linked tag while "My collection" is on, else null. */
  collectionTag: string | null;
  /** Null while "My collection" is off or the profile has not loaded. */
  ownedCardById: Map<number, OwnedCard> | null;
  /** With `ownedCardById`, reports only the forms that the player owns. */
  getSlotRuleCard: SlotRuleLookup;
}

export function useBuilderCollection(): BuilderCollection {
  const catalog = useCardCatalog();
  const isPro = useIsPro();
  const playerTag = useLinkedTag();
  const prefersCollection = useBuilderStore(state => state.prefersCollection);
  const collectionTag = isPro && prefersCollection ? playerTag : null;
  const ownedCards = usePlayerProfile(collectionTag).data?.cards;

  return useMemo(() => {
    if (!ownedCards) {
      const getSlotRuleCard = catalog.getCard;
      return {collectionTag, ownedCardById: null, getSlotRuleCard};
    }
    const ownedCardById = new Map(ownedCards.map(card => [card.cardId, card]));
    return {
      collectionTag,
      ownedCardById,
      getSlotRuleCard: cardId => ({
        rarity: catalog.getCard(cardId).rarity,
        hasEvolution: ownedCardById.get(cardId)?.evolutionLevel === 1,
        hasHero: ownedCardById.get(cardId)?.isHero ?? false,
      }),
    };
  }, [catalog, collectionTag, ownedCards]);
}
