import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {navigationRef} from '~/navigation/navigationRef';
import {SAMPLE_ARCHETYPE_LIST} from '../../dev/fakeServer/cardsRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, setOnline} from '../../dev/testing/renderApp';

function openMap(options = {}) {
  return renderApp({route: ['ArchetypeMap', {mode: 'ladder'}], ...options});
}

async function findLabelNames() {
  return (await screen.findAllByTestId('mapLabel')).map(
    label => label.props.children,
  );
}

async function tapLabel(name) {
  const map = await screen.findByRole('img', {name: /^Map of archetypes/});
  const [{translateX}, {translateY}] = StyleSheet.flatten(
    within(map).getByText(name).props.style,
  ).transform;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('mapTap'), [
      {state: State.ACTIVE, x: translateX + 8, y: translateY + 8},
    ]),
  );
}

async function filterByCard(name) {
  await pressButton('Filter by card');
  await fireEventAsync.changeText(screen.getByLabelText('Search cards'), name);
  await pressButton(new RegExp(`^${name}`));
}

describe('Archetype map', () => {
  it('labels every archetype', async () => {
    await openMap();

    expect(await findLabelNames()).toEqual([
      'Hog Cycle',
      'Log Bait',
      'Royal Giant',
      'Golem',
      'X-Bow',
    ]);
  });

  it('opens a deck of the tapped archetype', async () => {
    await openMap();
    await tapLabel('Golem');

    await fireEventAsync.press(await screen.findByText('Golem Night Witch'));
    await screen.findByText('Matchups');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DeckDetail',
      params: {mode: 'ladder'},
    });
  });

  it('zooms in on a pinch', async () => {
    await openMap();
    await findLabelNames();

    await act(async () =>
      fireGestureHandler(
        getByGestureTestId('mapPinch'),
        [1, 1, 4, 4].map(scale => ({scale, focalX: 0, focalY: 0})),
      ),
    );

    expect(screen.getByRole('button', {name: 'Zoom out'})).toBeEnabled();
  });

  it('marks the archetype of the player’s deck', async () => {
    await openMap({playerTag: '#2PP'});

    expect(
      await screen.findByRole('button', {name: 'You: Hog Cycle'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('Your deck')).toBeOnTheScreen();
  });

  it('shows the decks built around a card', async () => {
    await openMap();

    await filterByCard('Lightning');

    expect(await screen.findByText('2 decks')).toBeOnTheScreen();
    expect(screen.getByText('Royal Giant Fisherman')).toBeOnTheScreen();
    expect(screen.getByText('Golem Night Witch')).toBeOnTheScreen();
  });

  it('says when no listed deck holds the card', async () => {
    await openMap();

    await filterByCard('Mirror');

    expect(await screen.findByText('No listed decks')).toBeOnTheScreen();
  });

  it('offers the same figures as a list', async () => {
    await openMap();

    await pressButton('List');

    const row = within((await screen.findAllByTestId('usageRow'))[0]);
    for (const text of [
      'Hog Cycle',
      '2.6 elixir · 25% 3-crowns',
      '15.0% of decks',
      '54.8%',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says when the mode has no battles', async () => {
    const server = createFakeServer();
    server.reply('get', '/meta/archetypes', () => ({
      ...SAMPLE_ARCHETYPE_LIST,
      items: [],
    }));

    await openMap({server});

    expect(
      await screen.findByText('No battles in this mode yet'),
    ).toBeOnTheScreen();
  });

  it('says when the server has no statistics yet', async () => {
    const server = createFakeServer();
    server.replyWithError('get', '/meta/archetypes', 503, 'meta_not_ready');

    await openMap({server});

    expect(
      await screen.findByText(/first battles are still being counted/),
    ).toBeOnTheScreen();
  });

  it('disables Retry offline without a saved map', async () => {
    const server = createFakeServer();
    server.isReachable = false;
    await openMap({server});

    await setOnline(false);

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeDisabled();
  });
});
