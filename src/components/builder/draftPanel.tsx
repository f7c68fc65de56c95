import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {PartialDeck} from '~/api/suggestions';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {DECK_SIZE} from '~/domain/deck';
import {getDraftDeck, type DeckDraft} from '~/domain/deckDraft';
import {arrangeDeck, findDeckViolation} from '~/domain/deckSlots';
import {getSavedDeckName} from '~/domain/savedDeck';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {spacing} from '~/theme';
import {DraftSummary} from './draftSummary';
import {DraftToolbar} from './draftToolbar';
import {FillButton} from './fillButton';
import {SaveDraftButton} from './saveDraftButton';
import {SlotGrid} from './slotGrid';

interface DraftPanelProps {
  draft: DeckDraft;
  partialDeck: PartialDeck;
  onPressEmptySlot(slotIndex: number): void;
}

export function DraftPanel({
  draft,
  partialDeck,
  onPressEmptySlot,
}: DraftPanelProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const copyDeck = useCopyDeck();
  const editedDeck = useSavedDecksStore(state =>
    state.decks.find(({id}) => id === draft.savedDeckId),
  );
  const deck = arrangeDeck(getDraftDeck(draft), catalog.getCard);
  const isFull = deck.cards.length === DECK_SIZE;
  const isLegal = findDeckViolation(deck, catalog.getCard) === null;

  return (
    <Panel style={styles.panel}>
      {editedDeck && (
        <AppText variant="label" color="title" numberOfLines={1}>
          {t('builder.editing', {name: getSavedDeckName(editedDeck, catalog)})}
        </AppText>
      )}
      <SlotGrid slots={draft.slots} onPressEmptySlot={onPressEmptySlot} />
      <Row gap="xs">
        <DraftSummary cardIds={partialDeck.cardIds} />
        <SaveDraftButton
          deck={deck}
          editedDeck={editedDeck}
          isDisabled={!isLegal}
        />
        <Button
          size="small"
          label={t('builder.copy')}
          isDisabled={!isLegal}
          onPress={() => copyDeck(deck)}
        />
        {!isFull && <FillButton partialDeck={partialDeck} />}
      </Row>
      <DraftToolbar draft={draft} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
});
