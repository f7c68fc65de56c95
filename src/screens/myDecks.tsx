import Bookmark from 'lucide-react-native/icons/bookmark';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {SavedDeckRow} from '~/components/builder/savedDeckRow';
import {EmptyState} from '~/components/ui/emptyState';
import {RenameDialog} from '~/components/ui/renameDialog';
import {Screen} from '~/components/ui/screen';
import {ScreenList} from '~/components/ui/screenList';
import {showUndoToast} from '~/components/ui/toast';
import {getSavedDeckName, type SavedDeck} from '~/domain/savedDeck';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useOpenInBuilder} from '~/hooks/useOpenInBuilder';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useSavedDecksStore} from '~/store/savedDecksStore';

export function MyDecksScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();
  const copyDeck = useCopyDeck();
  const openInBuilder = useOpenInBuilder();
  const {decks, insertDeck, updateDeck, deleteDeck} = useSavedDecksStore();
  const [renamedDeck, setRenamedDeck] = useState<SavedDeck | null>(null);

  function deleteWithUndo(deck: SavedDeck): void {
    deleteDeck(deck.id);
    const name = getSavedDeckName(deck, catalog);
    showUndoToast(t('builder.savedDecks.deleted', {name}), () =>
      insertDeck(deck),
    );
  }

  return (
    <Screen
      title={t('builder.myDecks')}
      subtitle={t('builder.savedDecks.count', {count: decks.length})}
      isScrollable={false}>
      <ScreenList
        data={decks}
        keyExtractor={deck => deck.id}
        renderItem={({item: deck}) => (
          <SavedDeckRow
            deck={deck}
            onOpen={() => navigation.navigate('DeckDetail', {deck})}
            onEdit={() => openInBuilder(deck, deck.id)}
            onCopy={() => copyDeck(deck)}
            onRename={() => setRenamedDeck(deck)}
            onDelete={() => deleteWithUndo(deck)}
          />
        )}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('builder.savedDecks.emptyTitle')}
            message={t('builder.savedDecks.emptyMessage')}
            action={{
              label: t('builder.savedDecks.emptyAction'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Builder'}),
            }}
          />
        }
      />
      {renamedDeck && (
        <RenameDialog
          isVisible
          title={t('builder.savedDecks.renameTitle')}
          initialName={getSavedDeckName(renamedDeck, catalog)}
          onSubmit={name => {
            updateDeck(renamedDeck.id, {name});
            setRenamedDeck(null);
          }}
          onClose={() => setRenamedDeck(null)}
        />
      )}
    </Screen>
  );
}
