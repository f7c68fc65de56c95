import {fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {useRecentPlayersStore} from '~/store/recentPlayersStore';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {
  FAKE_PLAYER_TAGS,
  SAMPLE_PROFILE,
} from '../../dev/fakeServer/playersRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, setOnline} from '../../dev/testing/renderApp';

const PROFILE_ROUTE = ['PlayerProfile', {playerTag: FAKE_PLAYER_TAGS.member}];

async function lookUpPlayer(text) {
  fireEvent.changeText(screen.getByLabelText('Player tag'), text);
  await pressButton('Look up');
}

const getRecentTags = () =>
  useRecentPlayersStore.getState().players.map(player => player.tag);

describe('Player lookup', () => {
  it('opens the profile of a loosely typed tag with its last 25 battles', async () => {
    const {server} = await renderApp({route: ['PlayerLookup']});

    await lookUpPlayer(' 2pylqo8g');

    expect(await screen.findByText('Last 8 battles')).toBeTruthy();
    expect(screen.getByTestId('profileTrophies')).toHaveTextContent('9,030');
    expect(server.requests).toContainEqual(
      expect.objectContaining({
        url: '/players/2PYLQ08G/battles',
        query: {limit: 25},
      }),
    );
  });

  it('reports an unknown tag beside the field', async () => {
    await renderApp({route: ['PlayerLookup']});

    await lookUpPlayer('#999');

    expect(
      await screen.findByText('No player found for this tag'),
    ).toBeTruthy();
    expect(getRecentTags()).toEqual([]);
  });

  it('finds the same player a second time', async () => {
    await renderApp({route: ['PlayerLookup']});
    await lookUpPlayer('#2PP');
    await screen.findByTestId('currentDeck');
    await pressButton('Back');

    await lookUpPlayer('#2PP');

    expect(await screen.findByTestId('currentDeck')).toBeTruthy();
    expect(getRecentTags()).toEqual(['#2PP']);
  });

  it('restores a removed search with Undo', async () => {
    await renderApp({route: ['PlayerLookup']});
    await lookUpPlayer('#2PP');
    await screen.findByTestId('currentDeck');
    await pressButton('Back');

    await pressButton('Remove River Fox');
    expect(getRecentTags()).toEqual([]);
    await pressButton('Undo');

    expect(getRecentTags()).toEqual(['#2PP']);
  });

  it('keeps the ten newest searches', () => {
    for (let index = 0; index < 12; index++) {
      useRecentPlayersStore.getState().insertPlayer({tag: `#${index}`});
    }

    expect(getRecentTags()).toHaveLength(10);
    expect(getRecentTags()[0]).toBe('#11');
  });

  it('disables the search while offline', async () => {
    await renderApp({route: ['PlayerLookup']});

    await setOnline(false);

    expect(screen.getByRole('button', {name: 'Look up'})).toBeDisabled();
  });
});

describe('Player profile', () => {
  it('opens the explanation of a battle', async () => {
    await renderApp({route: PROFILE_ROUTE});

    fireEvent.press((await screen.findAllByTestId('battle-row'))[0]);

    expect(navigationRef.getCurrentRoute().name).toBe('BattleDetail');
  });

  it('keeps the profile when its battles fail to load', async () => {
    const server = createFakeServer();
    server.replyWithError('get', '/players/{tag}/battles', 429, 'rate_limited');

    await renderApp({server, route: PROFILE_ROUTE});

    expect(await screen.findByText(/Too many tries/)).toBeTruthy();
    expect(screen.getByTestId('currentDeck')).toBeTruthy();
  });

  it('explains why a seven-card deck has no Copy button', async () => {
    const server = createFakeServer();
    const {currentDeck} = SAMPLE_PROFILE;
    server.reply('get', '/players/{tag}', () => ({
      ...SAMPLE_PROFILE,
      currentDeck: {...currentDeck, cards: currentDeck.cards.slice(1)},
    }));

    await renderApp({server, route: PROFILE_ROUTE});

    expect(await screen.findByText(/champion off the profile/)).toBeTruthy();
    expect(screen.queryByRole('button', {name: 'Copy to game'})).toBeNull();
  });
});
