import {screen, waitFor} from '@testing-library/react-native';
import {getDeckKey} from '~/domain/deck';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {
  GIANT_WITCH,
  SAMPLE_WAR_DECK_PLAN,
} from '../../dev/fakeServer/warDecksRoutes';
import {pressButton} from '../../dev/testing/actions';
import {setOnline} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';

const PATH = '/players/{tag}/war-decks';

function openBuilder(tier = 'pro', options = {}) {
  return renderAppAs(tier, {
    route: ['WarDeckBuilder'],
    playerTag: FAKE_PLAYER_TAGS.member,
    ...options,
  });
}

function getLastQuery(server) {
  return server.requests.findLast(({url}) => url.endsWith('/war-decks'))?.query;
}

describe('War deck builder', () => {
  it.each(['free', 'expired'])(
    'shows a %s user a preview without a request',
    async tier => {
      const {server} = await openBuilder(tier);

      expect(await screen.findByText('Your best four war decks')).toBeTruthy();
      expect(getLastQuery(server)).toBeUndefined();
    },
  );

  it('asks a Pro user without a tag to link one', async () => {
    await openBuilder('pro', {playerTag: null});

    expect(
      await screen.findByRole('button', {name: 'Link my tag'}),
    ).toBeTruthy();
  });

  it('requests a plan around a locked deck and without a tapped card', async () => {
    const {server} = await openBuilder();

    await pressButton('Lock deck 2');
    await pressButton(/^The Log/);

    await waitFor(() =>
      expect(getLastQuery(server)).toEqual({
        lockedDeckKeys: [SAMPLE_WAR_DECK_PLAN.decks[1].deckKey],
        excludedCardIds: getSampleCardIds('The Log'),
      }),
    );
  });

  it('keeps the other three decks when an alternative is chosen', async () => {
    const {server} = await openBuilder();

    await pressButton('Other options for deck 1');
    await pressButton('Use Giant Witch');

    await waitFor(() =>
      expect(getLastQuery(server).lockedDeckKeys).toEqual([
        getDeckKey(GIANT_WITCH),
        ...SAMPLE_WAR_DECK_PLAN.decks.slice(1).map(deck => deck.deckKey),
      ]),
    );
  });

  it('saves the set and opens it in the war deck check', async () => {
    await openBuilder();

    await pressButton('Save set');
    await pressButton('Open saved set');

    expect(await screen.findByText('Ready for war')).toBeTruthy();
  });

  it('explains a collection that is too small, and offers no Save', async () => {
    const server = createFakeServer();
    const decks = SAMPLE_WAR_DECK_PLAN.decks.slice(0, 3);
    server.reply('get', PATH, () => ({
      ...SAMPLE_WAR_DECK_PLAN,
      decks,
      missingCardCount: 5,
    }));

    await openBuilder('pro', {server});

    expect(await screen.findByText('5 more cards needed')).toBeTruthy();
    expect(screen.queryByRole('button', {name: 'Save set'})).toBeNull();
  });

  it('keeps the plan offline, with only Copy and Save enabled', async () => {
    await openBuilder();
    await screen.findAllByTestId('planned-deck');

    await setOnline(false);

    expect(screen.getByRole('button', {name: 'Lock deck 1'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Copy deck 1'})).toBeEnabled();
    expect(screen.getByRole('button', {name: 'Save set'})).toBeEnabled();
  });
});
