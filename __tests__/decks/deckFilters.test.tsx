import {fireEvent, screen} from '@testing-library/react-native';
import bundledCardList from '~/assets/cards.json';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {SAMPLE_DECK_LIST} from '../../dev/fakeServer/metaRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';
import {createServerWithList, getRowNames, selectSegment} from './deckScreen';

async function filterByCard(section, name) {
  await pressButton('Filters');
  selectSegment(section);
  fireEvent.changeText(screen.getByLabelText('Search cards'), name);
  await pressButton(name);
  await pressButton('Close');
}

async function renderDecks(options) {
  const app = await renderApp(options);
  await screen.findByText('Hog 2.6');
  return app;
}

describe('deck filters', () => {
  it('keeps the decks with an included card', async () => {
    await renderDecks();

    await filterByCard('With', 'Fireball');

    expect(getRowNames()).toEqual(['Hog 2.6', 'X-Bow 3.0']);
  });

  it('drops the decks with an excluded card, offline too', async () => {
    const {server} = await renderDecks();
    server.isReachable = false;
    await setOnline(false);

    await filterByCard('Without', 'The Log');

    expect(getRowNames()).toEqual(['Golem Night Witch']);
  });

  it('keeps the decks of a chosen archetype', async () => {
    await renderDecks();
    await pressButton('Filters');
    selectSegment('Archetype');

    await pressButton('X-Bow, 1 deck');
    await pressButton('Show 1 deck');

    expect(getRowNames()).toEqual(['X-Bow 3.0']);
  });

  it('removes a filter by its chip', async () => {
    await renderDecks();
    await filterByCard('With', 'Fireball');

    await pressButton('Remove filter: With Fireball');

    expect(getRowNames()).toHaveLength(5);
  });

  it('offers to clear filters that match nothing', async () => {
    await renderDecks();
    await filterByCard('With', 'Mirror');

    await pressButton('Clear filters');

    expect(getRowNames()).toHaveLength(5);
  });

  it('remembers mode, sort and filters across a restart', async () => {
    const {services} = await renderDecks();
    await filterByCard('With', 'Fireball');
    await pressButton('Win rate, highest first');
    selectSegment('Classic');

    await restartApp(services);

    await screen.findByText('Hog 2.6');
    expect(screen.getByRole('radio', {name: 'Classic'})).toBeChecked();
    expect(getRowNames()).toEqual(['X-Bow 3.0', 'Hog 2.6']);
  });

  it('offers a card released after this build', async () => {
    const server = createFakeServer();
    const newCard = {...bundledCardList.items[0], id: 26999999, name: 'Yeti'};
    server.reply('get', '/cards', () => ({items: [newCard], towerTroops: []}));
    await renderDecks({server});

    await filterByCard('With', 'Yeti');

    expect(screen.getByText('With Yeti')).toBeTruthy();
  });
});

describe('trophy bands', () => {
  it('marks the linked player’s band and lists its decks', async () => {
    const server = createFakeServer();
    server.reply('get', '/meta/decks', ({query}) => ({
      ...SAMPLE_DECK_LIST,
      items: SAMPLE_DECK_LIST.items.slice(
        query.trophyBand === 'from8000' ? -1 : 0,
      ),
    }));
    await renderDecks({server, playerTag: '#2PP'});

    await pressButton('You: 8K–11K');

    await screen.findByText(/^1 deck/);
    expect(getRowNames()).toEqual(['X-Bow 3.0']);
  });

  it('has no bands outside ladder', async () => {
    await renderDecks();

    selectSegment('Ranked');

    expect(screen.queryByText('11K+')).toBeNull();
  });

  it('says when a band falls back to all of ladder', async () => {
    await renderDecks({server: createServerWithList({isBandFallback: true})});

    expect(screen.getByText('Showing all of Ladder')).toBeTruthy();
  });
});
