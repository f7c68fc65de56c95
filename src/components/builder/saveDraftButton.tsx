import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {Button} from '~/components/ui/button';
import {Dialog} from '~/components/ui/dialog';
import {showToast} from '~/components/ui/toast';
import type {Deck} from '~/domain/deck';
import {
  getSavedDeckFields,
  getSavedDeckName,
  type SavedDeck,
} from '~/domain/savedDeck';
import {useIsDeckSaved, useSaveDeck} from '~/hooks/useSaveDeck';
import {useBuilderStore} from '~/store/builderStore';
import {useSavedDecksStore} from '~/store/savedDecksStore';

interface SaveDraftButtonProps {
  deck: Deck;
  /** The saved deck that the draft came from. */
  editedDeck: SavedDeck | undefined;
  isDisabled: boolean;
}

export function SaveDraftButton({
  deck,
  editedDeck,
  isDisabled,
}: SaveDraftButtonProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const saveDeck = useSaveDeck();
  const isSaved = useIsDeckSaved(deck);
  const [isConfirming, setIsConfirming] = useState(false);

  function saveNewDeck(): void {
    setIsConfirming(false);
    const {id} = saveDeck(deck, {source: 'user'});
    useBuilderStore.getState().linkSavedDeck(id);
  }

  function updateSavedDeck(savedDeck: SavedDeck): void {
    setIsConfirming(false);
    const changes = getSavedDeckFields(deck, catalog);
    useSavedDecksStore
      .getState()
      .updateDeck(savedDeck.id, {...changes, source: 'user'});
    const name = getSavedDeckName({...savedDeck, ...changes}, catalog);
    showToast({title: t('builder.saveChanges.updated', {name})});
  }

  return (
    <>
      <Button
        size="small"
        variant="blue"
        label={t('common.save')}
        isDisabled={isDisabled}
        onPress={() =>
          editedDeck && !isSaved ? setIsConfirming(true) : saveNewDeck()
        }
      />
      {editedDeck && (
        <Dialog
          isVisible={isConfirming}
          title={t('builder.saveChanges.title')}
          message={t('builder.saveChanges.message', {
            name: getSavedDeckName(editedDeck, catalog),
          })}
          onClose={() => setIsConfirming(false)}
          actions={
            <>
              <Button
                isFlexible
                variant="blue"
                label={t('builder.saveChanges.saveAsNew')}
                onPress={saveNewDeck}
              />
              <Button
                isFlexible
                label={t('builder.saveChanges.update')}
                onPress={() => updateSavedDeck(editedDeck)}
              />
            </>
          }
        />
      )}
    </>
  );
}
