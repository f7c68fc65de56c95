import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {getCardIds} from '~/domain/deck';
import {navigationRef} from '~/navigation/navigationRef';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {useWarDecksStore} from '~/store/warDecksStore';
import {createDuel} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {pressButton} from '../../dev/testing/actions';
import {seedDraft} from '../../dev/testing/builderHelpers';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';
import {DECKS_SHARING_THE_LOG} from './sampleWarDecks';

const ROUTE = ['ClanWar', {segment: 'warDecks'}];

async function openFourDecksOffline() {
  useWarDecksStore.setState({
    draft: {slots: DECKS_SHARING_THE_LOG, setId: null},
  });
  await setOnline(false);
  return renderApp({route: ROUTE});
}

async function openSource(name) {
  await pressButton('Add deck 1');
  fireEvent.press(await screen.findByRole('radio', {name}));
}

function listMarkedCards() {
  return screen.getAllByTestId('war-deck').map(deck =>
    within(deck)
      .queryAllByLabelText(/, conflict$/)
      .map(tile => tile.props['aria-label']),
  );
}

describe('War deck check', () => {
  it('acceptance check 9: a card that four war decks share is marked as a conflict', async () => {
    await openFourDecksOffline();

    expect(await screen.findByText('1 repeated card')).toBeTruthy();
    expect(listMarkedCards()).toEqual([
      ['The Log, conflict'],
      ['The Log, conflict'],
      [],
      [],
    ]);
  });

  it('resolves a conflict with one tap, offline', async () => {
    await openFourDecksOffline();

    await pressButton(/^Swap The Log for .* in deck 2/);

    expect(await screen.findByText('Ready for war')).toBeTruthy();
  });

  it('swaps in a card that the player chooses', async () => {
    await openFourDecksOffline();

    await pressButton('Choose a swap for The Log in deck 1');
    const tiles = await screen.findAllByRole('button', {
      name: 'Barbarian Barrel',
    });
    fireEvent.press(tiles[0]);

    const [deck] = useWarDecksStore.getState().draft.slots;
    expect(getCardIds(deck)).toContain(getSampleCardIds('Barbarian Barrel')[0]);
  });

  it('copies one deck', async () => {
    const {services} = await openFourDecksOffline();

    await pressButton('Copy deck 4');

    const {cardId} = DECKS_SHARING_THE_LOG[3].cards[0];
    await waitFor(() =>
      expect(services.linking.openUrl).toHaveBeenCalledWith(
        expect.stringContaining(String(cardId)),
      ),
    );
  });

  it('lists meta decks with the cards that they would repeat', async () => {
    await renderApp({route: ROUTE});
    await pressButton('Add deck 1');
    await pressButton('Choose Hog 2.6');

    await pressButton('Add deck 2');

    const [firstChoice] = await screen.findAllByTestId('deck-choice');
    expect(within(firstChoice).getByText('Golem Night Witch')).toBeTruthy();
    expect(
      within(screen.getByLabelText('Choose Log Bait')).getByText('2 repeats'),
    ).toBeTruthy();
  });

  it('takes the deck of a later duel round', async () => {
    const server = createFakeServer();
    replyWithBattles(server, [createDuel()]);
    await renderApp({server, route: ROUTE, playerTag: FAKE_PLAYER_TAGS.member});

    await openSource('War');
    await pressButton(/Choose Goblin Barrel/);

    expect(screen.getByText('3 more decks to pick')).toBeTruthy();
  });

  it('takes the deck that is open in the Builder', async () => {
    seedDraft('Giant, Witch, Knight, Minions, Guards, Archers, Fireball, Zap');
    await renderApp({route: ROUTE});

    await openSource('Builder');
    await pressButton(/Choose Giant/);

    expect(screen.getAllByTestId('war-deck')).toHaveLength(1);
  });

  it('restores unsaved decks with Undo after New set', async () => {
    await openFourDecksOffline();

    await pressButton('New set');
    await pressButton('Undo');

    expect(screen.getAllByTestId('war-deck')).toHaveLength(4);
  });
});

describe('Saved war deck sets', () => {
  it('keeps a renamed set across a restart and opens it', async () => {
    const {services} = await openFourDecksOffline();
    await pressButton('Save set');
    await pressButton('Rename War set 1');
    fireEvent.changeText(screen.getByDisplayValue('War set 1'), 'Colosseum');
    await pressButton('Save');
    await pressButton('New set');

    await restartApp(services);
    await act(async () => navigationRef.navigate(...ROUTE));
    await pressButton('Open Colosseum');

    expect(screen.getAllByTestId('war-deck')).toHaveLength(4);
  });

  it('updates the open set instead of adding another', async () => {
    await openFourDecksOffline();
    await pressButton('Save set');

    await pressButton(/Swap The Log .* in deck 2/);
    await pressButton('Save changes');

    expect(
      within(screen.getByTestId('war-deck-set')).getByText(
        '32 different cards',
      ),
    ).toBeTruthy();
  });

  it('deletes a set but keeps its decks', async () => {
    await openFourDecksOffline();
    await pressButton('Save set');

    await pressButton('Delete War set 1');

    expect(screen.queryByTestId('war-deck-set')).toBeNull();
    expect(useSavedDecksStore.getState().decks).toHaveLength(4);
  });

  it('says when one of its decks was deleted from My decks', async () => {
    await openFourDecksOffline();
    await pressButton('Save set');

    const {decks, deleteDeck} = useSavedDecksStore.getState();
    await act(async () => deleteDeck(decks[0].id));

    expect(screen.getByText('1 deck was deleted')).toBeTruthy();
  });
});
