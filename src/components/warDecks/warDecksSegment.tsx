import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '~/components/ui/button';
import {SectionHeader} from '~/components/ui/sectionHeader';
import {TextButton} from '~/components/ui/textButton';
import {
  createSlots,
  hasSameDecks,
  listUsedCardIds,
  WAR_DECK_COUNT,
  type WarDeck,
} from '~/domain/warDecks/warDeckSet';
import {useWarDeckSets} from '~/hooks/useWarDeckSets';
import {useWarDecksStore} from '~/store/warDecksStore';
import {BuilderLink} from './builderLink';
import {CheckStatus} from './checkStatus';
import {DeckPickerSheet} from './deckPickerSheet';
import {EmptyWarSlot} from './emptyWarSlot';
import {SavedSetsPanel} from './savedSetsPanel';
import {WarSlotPanel} from './warSlotPanel';

/** The "War decks" segment of the Clan War screen, which scrolls it. */
export function WarDecksSegment(): ReactElement {
  const {t} = useTranslation();
  const {draft, setDraft, setSlot} = useWarDecksStore();
  const {sets, saveSet, replaceDraft} = useWarDeckSets();
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const {slots} = draft;
  const decks = slots.filter(deck => deck !== null);
  const openSet = sets.find(({id}) => id === draft.setId);
  const isSaved = openSet !== undefined && hasSameDecks(openSet.slots, slots);
  const saveLabel = t(`warDecks.check.${openSet ? 'saveChanges' : 'save'}`);

  function fillSlot(slotIndex: number, deck: WarDeck | null): void {
    setSlot(slotIndex, deck);
    setPickedIndex(null);
  }

  return (
    <>
      <SectionHeader
        title={openSet?.name ?? t('warDecks.check.title')}
        info={t('warDecks.check.info')}
        action={
          (decks.length > 0 || openSet) && (
            <TextButton
              label={t('warDecks.check.newSet')}
              onPress={() => replaceDraft({slots: createSlots(), setId: null})}
            />
          )
        }
      />
      <CheckStatus slots={slots} />
      {slots.map((deck, slotIndex) =>
        deck ? (
          <WarSlotPanel
            key={slotIndex}
            deck={deck}
            slotIndex={slotIndex}
            slots={slots}
            onChange={() => setPickedIndex(slotIndex)}
          />
        ) : (
          <EmptyWarSlot
            key={slotIndex}
            number={slotIndex + 1}
            onPress={() => setPickedIndex(slotIndex)}
          />
        ),
      )}
      {decks.length === WAR_DECK_COUNT && (
        <Button
          label={isSaved ? t('warDecks.check.saved') : saveLabel}
          isDisabled={isSaved}
          onPress={() => setDraft({slots, setId: saveSet(decks, openSet)})}
        />
      )}
      <BuilderLink />
      <SavedSetsPanel />
      {pickedIndex !== null && (
        <DeckPickerSheet
          title={t('warDecks.picker.title', {number: pickedIndex + 1})}
          usedCardIds={listUsedCardIds(
            slots.filter((_deck, index) => index !== pickedIndex),
          )}
          actions={
            slots[pickedIndex] && (
              <Button
                isFlexible
                variant="red"
                label={t('warDecks.check.removeDeck')}
                onPress={() => fillSlot(pickedIndex, null)}
              />
            )
          }
          onPick={deck => fillSlot(pickedIndex, deck)}
          onClose={() => setPickedIndex(null)}
        />
      )}
    </>
  );
}
