import {fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {SAMPLE_META_DECKS} from '../../dev/fakeServer/metaRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';
import {
  createServerWithList,
  getRowNames,
  getRows,
  selectSegment,
  waitForRequests,
} from './deckScreen';

describe('Decks', () => {
  it('acceptance check 3: ranked decks sorted by win rate descend and show battles and elixir', async () => {
    const {server} = await renderApp();
    selectSegment('Ranked');
    await screen.findByText('Hog 2.6');
    await pressButton('Battles');

    fireEvent.press(screen.getByLabelText('Win rate'));

    expect(server.requests.map(({query}) => query.mode)).toContain('ranked');
    expect(
      getRows().map(row =>
        [/%$/, /^\d+,\d+$/, /^\d\.\d$/].map(
          pattern => row.getByText(pattern).props.children,
        ),
      ),
    ).toEqual([
      ['56.1%', '12,000', '3.3'],
      ['54.8%', '30,000', '2.6'],
      ['53.9%', '18,000', '3.3'],
      ['50.2%', '2,000', '3.0'],
      ['47.4%', '8,000', '4.3'],
    ]);
  });

  it('reverses the order when the sort key is pressed again', async () => {
    await renderApp();
    await screen.findByText('Hog 2.6');

    await pressButton('Win rate, highest first');

    expect(getRowNames()[0]).toBe('Golem Night Witch');
  });

  it('sorts by elixir from the cheapest deck', async () => {
    await renderApp();
    await screen.findByText('Hog 2.6');

    await pressButton('Elixir');

    expect(getRowNames().slice(0, 2)).toEqual(['Hog 2.6', 'X-Bow 3.0']);
  });

  it('shows the change since the previous period', async () => {
    await renderApp();

    expect(await screen.findByText('−1.2')).toBeTruthy();
  });

  it('flags a listed deck with few battles', async () => {
    const items = [{...SAMPLE_META_DECKS[0], battles: 199}];

    await renderApp({server: createServerWithList({items})});

    expect(await screen.findByText('Low data')).toBeTruthy();
  });

  it('marks the deck that the linked player plays', async () => {
    await renderApp({playerTag: '#2PP'});

    await screen.findByText('Your deck');

    expect(getRows()[1].getByText('Your deck')).toBeTruthy();
  });

  it('opens the archetype map in the current mode', async () => {
    await renderApp();
    selectSegment('Classic');

    await pressButton('Map');
    await waitForRequests();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ArchetypeMap',
      params: {mode: 'classic'},
    });
  });
});

describe('house banner', () => {
  const items = Array.from({length: 8}, (_, index) => ({
    ...SAMPLE_META_DECKS[0],
    deckKey: `key${index}`,
    name: `Deck ${index}`,
  }));

  it('leads a free player to the paywall', async () => {
    await renderApp({server: createServerWithList({items})});

    await pressButton(/Deckhand Pro/);
    await waitForRequests();

    expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
  });

  it('is hidden from a subscriber', async () => {
    await renderAppAs('pro', {server: createServerWithList({items})});

    await screen.findByText('Deck 7');

    expect(screen.queryByTestId('houseBanner')).toBeNull();
  });
});
