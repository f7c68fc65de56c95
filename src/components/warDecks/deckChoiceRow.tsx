import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {DeckStrip} from '~/components/decks/deckStrip';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {getCardIds} from '~/domain/deck';
import {getWarDeckName} from '~/domain/warDecks/warDeckSet';
import type {DeckChoice} from '~/hooks/useDeckChoices';
import {useUnownedCardIds} from '~/hooks/useUnownedCardIds';
import {colors, spacing} from '~/theme';
import {DeckHeading} from './deckHeading';

interface DeckChoiceRowProps {
  choice: DeckChoice;
  usedCardIds: number[];
  isOwnedOnly: boolean;
  onPress(): void;
}

export function DeckChoiceRow({
  choice: {deck, details},
  usedCardIds,
  isOwnedOnly,
  onPress,
}: DeckChoiceRowProps): ReactElement {
  const {t} = useTranslation();
  const name = getWarDeckName(deck, useCardCatalog());
  const unownedIds = useUnownedCardIds(deck);
  const repeatedIds = getCardIds(deck).filter(id => usedCardIds.includes(id));
  const isDisabled = isOwnedOnly && unownedIds.length > 0;

  function renderBadge(): ReactElement | null {
    if (repeatedIds.length > 0 && !isDisabled) {
      const count = repeatedIds.length;
      return (
        <Badge tone="loss" label={t('warDecks.picker.repeats', {count})} />
      );
    }
    if (unownedIds.length > 0) {
      const count = unownedIds.length;
      return (
        <Badge tone="warning" label={t('warDecks.picker.missing', {count})} />
      );
    }
    return usedCardIds.length > 0 ? (
      <Badge tone="win" label={t('warDecks.picker.fits')} />
    ) : null;
  }

  return (
    <Panel
      testID="deck-choice"
      accessibilityLabel={t('warDecks.picker.choose', {name})}
      onPress={isDisabled ? undefined : onPress}
      style={styles.panel}>
      <DeckHeading name={name} details={details}>
        {renderBadge()}
      </DeckHeading>
      <DeckStrip
        cards={deck.cards}
        getTileProps={({cardId}) => ({
          hasConflict: repeatedIds.includes(cardId),
          isDimmed: unownedIds.includes(cardId),
        })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm, backgroundColor: colors.panelStripe},
});
