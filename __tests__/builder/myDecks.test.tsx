import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {pressButton} from '../../dev/testing/actions';
import {BUILDER_ROUTE, seedDraft} from '../../dev/testing/builderHelpers';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';

const DECK_NAME = 'Hog Rider 2.6';

const getSavedDecks = () => useSavedDecksStore.getState().decks;

/** Every test runs offline. */
async function openMyDecksWithOneDeck() {
  seedDraft(
    'Musketeer, Ice Golem, Skeletons, Hog Rider, Cannon, Ice Spirit, Fireball, The Log',
  );
  await setOnline(false);
  const app = await renderApp({route: BUILDER_ROUTE});
  await pressButton('Save');
  await pressButton('My decks');
  await screen.findByTestId('saved-deck');
  return app;
}

async function editSavedDeck() {
  await pressButton(`Edit ${DECK_NAME}`);
  await pressButton('Slot 6, Ice Spirit');
  await pressButton('All cards');
  await pressButton('Heal Spirit');
  await pressButton('Save');
}

describe('My decks', () => {
  it('acceptance check 12: a deleted deck disappears and stays deleted after a restart', async () => {
    const {services} = await openMyDecksWithOneDeck();

    await pressButton(`Delete ${DECK_NAME}`);
    expect(screen.queryByTestId('saved-deck')).toBeNull();

    await restartApp(services);
    await act(async () => navigationRef.navigate('MyDecks'));
    expect(await screen.findByText('No saved decks yet')).toBeTruthy();
  });

  it('keeps a saved deck across a restart', async () => {
    const {services} = await openMyDecksWithOneDeck();

    await restartApp(services);

    expect(getSavedDecks()).toEqual([
      expect.objectContaining({avgElixir: 2.6, source: 'user'}),
    ]);
  });

  it('restores a deleted deck with Undo', async () => {
    await openMyDecksWithOneDeck();
    const decks = getSavedDecks();

    await pressButton(`Delete ${DECK_NAME}`);
    await pressButton('Undo');

    expect(getSavedDecks()).toEqual(decks);
  });

  it('renames a deck', async () => {
    await openMyDecksWithOneDeck();

    await pressButton(`Rename ${DECK_NAME}`);
    fireEvent.changeText(screen.getByLabelText('Name'), ' <<豚>> {{name}} ');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(screen.getByLabelText('Open <<豚>> {{name}}')).toBeTruthy();
  });

  it('copies a deck to the game', async () => {
    const {services} = await openMyDecksWithOneDeck();

    await pressButton(`Copy ${DECK_NAME}`);

    await waitFor(() => expect(services.linking.openUrl).toHaveBeenCalled());
  });

  it('saves the same deck only once', async () => {
    await openMyDecksWithOneDeck();

    await pressButton(`Edit ${DECK_NAME}`);
    await pressButton('Save');

    expect(getSavedDecks()).toHaveLength(1);
  });

  it('updates an edited deck in place', async () => {
    await openMyDecksWithOneDeck();
    const [{id, cardIds}] = getSavedDecks();

    await editSavedDeck();
    await pressButton('Update');

    expect(getSavedDecks().map(deck => deck.id)).toEqual([id]);
    expect(getSavedDecks()[0].cardIds).not.toEqual(cardIds);
  });

  it('keeps the original when an edit is saved as a new deck', async () => {
    await openMyDecksWithOneDeck();
    const [originalDeck] = getSavedDecks();

    await editSavedDeck();
    await pressButton('New deck');

    expect(getSavedDecks()).toEqual([expect.anything(), originalDeck]);
  });
});
