import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {
  createFilledDeck,
  createSuggestionList,
} from '../../dev/fakeServer/builderRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {pressButton} from '../../dev/testing/actions';
import {
  BUILDER_ROUTE as route,
  getDraftNames,
  seedDraft,
} from '../../dev/testing/builderHelpers';
import {renderApp, setOnline} from '../../dev/testing/renderApp';
import {renderAppAs} from '../../dev/testing/renderAppAs';

describe('suggestions', () => {
  it('shows win rate, battles, cost and the resulting average', async () => {
    seedDraft('The Log');
    await renderApp({route});

    const [row] = await screen.findAllByTestId('suggestion');

    expect(row).toHaveTextContent(
      /Hog Rider.*4 elixir · 3\.0 avg.*55\.2%.*8,412 battles/,
    );
  });

  it('flags a suggestion with few battles', async () => {
    await renderApp({route});

    const rows = await screen.findAllByTestId('suggestion');

    expect(within(rows[3]).getByText('Low data')).toBeTruthy();
    expect(within(rows[0]).queryByText('Low data')).toBeNull();
  });

  it('says when the figures come from pairs', async () => {
    const server = createFakeServer();
    server.reply('get', '/meta/suggestions', () => ({
      ...createSuggestionList([]),
      basis: 'pairs',
    }));
    await renderApp({server, route});

    expect(await screen.findByText(/No recorded deck has/)).toBeTruthy();
  });

  it('never shows the suggestions of an earlier deck', async () => {
    const {server} = await renderApp({route});
    await screen.findAllByTestId('suggestion');
    const pendingReplies = [];
    server.reply(
      'get',
      '/meta/suggestions',
      ({query}) =>
        new Promise(resolve =>
          pendingReplies.push(() =>
            resolve(createSuggestionList(query.cardIds)),
          ),
        ),
    );

    await pressButton('Add Hog Rider');
    expect(screen.queryByTestId('suggestion')).toBeNull();
    await pressButton('All cards');
    await pressButton('Skeletons');
    await pressButton('Done');
    await act(async () => pendingReplies.reverse().forEach(reply => reply()));

    await screen.findByRole('button', {name: 'Add Tesla'});
    expect(screen.queryByRole('button', {name: 'Add Skeletons'})).toBeNull();
  });

  it('recovers from a server error with Retry', async () => {
    const server = createFakeServer();
    server.replyWithError('get', '/meta/suggestions');
    await renderApp({server, route});
    await screen.findByText(/The server had a problem/);

    server.reply('get', '/meta/suggestions', () => createSuggestionList([]));
    await pressButton('Retry');

    expect(await screen.findByLabelText('Add Tesla')).toBeTruthy();
  });

  it('disables suggestions and Fill offline, but not the picker', async () => {
    await renderApp({route});

    await setOnline(false);
    await pressButton('All cards');
    await pressButton('Skeletons');
    await pressButton('Done');

    expect(screen.getByText(/Suggestions and Fill need/)).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Fill'})).toBeDisabled();
    expect(getDraftNames()).toContain('Skeletons');
  });
});

describe('Fill', () => {
  it('completes the deck in one undo step', async () => {
    seedDraft('Miner');
    await renderApp({route});

    await pressButton('Fill');
    await screen.findByText('8 of 8 cards');
    await pressButton('Undo last change');

    expect(getDraftNames().filter(Boolean)).toEqual(['Miner']);
  });

  it('drops its result if the deck changed meanwhile', async () => {
    seedDraft('Miner');
    const {server} = await renderApp({route});
    let sendReply;
    const reply = new Promise(resolve => (sendReply = resolve));
    server.reply('get', '/meta/fill', () => reply);

    await pressButton('Fill');
    await pressButton('Clear deck');
    await act(async () => sendReply(createFilledDeck([])));
    await screen.findByRole('button', {name: 'Fill', busy: false});

    expect(screen.getByText(/^0 of 8/)).toBeTruthy();
  });

  it('names the cause of a failure', async () => {
    const {server} = await renderApp({route});
    server.replyTooSlowly('get', '/meta/fill');

    await pressButton('Fill');

    expect(await screen.findByText(/taking too long/)).toBeTruthy();
  });
});

describe('My collection', () => {
  async function pressToggle() {
    fireEvent.press(await screen.findByRole('switch', {name: 'My collection'}));
  }

  it.each(['free', 'expired'])('is locked for a %s account', async tier => {
    const {server} = await renderAppAs(tier, {route, playerTag: '#2PP'});

    await pressToggle();

    expect(await screen.findByText(/Build with the cards you/)).toBeTruthy();
    expect(server.requests.map(({url}) => url)).not.toContain(
      '/players/2PP/suggestions',
    );
  });

  it('asks a subscriber without a tag to link one', async () => {
    await renderAppAs('pro', {route});

    await pressToggle();

    expect(await screen.findByText(/which cards you own/)).toBeTruthy();
  });

  it('weights suggestions and Fill by the linked player’s cards', async () => {
    const {server} = await renderAppAs('pro', {route, playerTag: '#2PP'});

    await pressToggle();
    await screen.findAllByText(/Lv 14.*\+1\.2/);
    await pressButton('Fill');
    await screen.findByText('8 of 8 cards');

    expect(server.requests.map(({url}) => url)).toContain('/players/2PP/fill');
  });
});
