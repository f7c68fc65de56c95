import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';

async function openCards() {
  const app = await renderApp({route: ['Cards']});
  await screen.findAllByTestId('usageRow');
  return app;
}

function getRowTitles() {
  return screen
    .getAllByTestId('usageRowTitle')
    .map(title => title.props.children);
}

describe('Cards', () => {
  it('shows the most played card with its usage, win rate and sample size', async () => {
    await openCards();

    const row = within(screen.getAllByTestId('usageRow')[0]);

    for (const text of ['The Log', '32.0% of decks', '52.0%', '64K battles']) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  it('finds P.E.K.K.A by "pekka"', async () => {
    await openCards();

    await fireEventAsync.changeText(
      screen.getByLabelText('Search cards'),
      ' pekka ',
    );

    expect(getRowTitles().sort()).toEqual(['Mini P.E.K.K.A', 'P.E.K.K.A']);
  });

  it('reverses the order on a second press of a sort chip', async () => {
    await openCards();

    await pressButton('Win rate');
    await pressButton('Win rate, highest first');

    expect(
      screen.getByRole('button', {name: 'Win rate, lowest first'}),
    ).toBeSelected();
  });

  it('marks a card with few battles', async () => {
    await openCards();

    await fireEventAsync.changeText(
      screen.getByLabelText('Search cards'),
      'barbarian hut',
    );

    expect(
      within(screen.getByTestId('usageRow')).getByText('Low data'),
    ).toBeOnTheScreen();
  });

  it('offers all cards when nothing matches', async () => {
    await openCards();
    await fireEventAsync.changeText(
      screen.getByLabelText('Search cards'),
      'zzz',
    );

    await pressButton('Show all cards');

    expect(getRowTitles()).toContain('The Log');
  });

  it('opens a card in the selected mode', async () => {
    await openCards();
    await fireEventAsync.press(screen.getByRole('radio', {name: 'Ranked'}));

    await fireEventAsync.press(await screen.findByText('32.0% of decks'));
    await screen.findByRole('slider', {name: 'Daily usage'});

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'CardDetail',
      params: {cardId: 28000011, mode: 'ranked'},
    });
  });
});

describe('Cards without a fresh response', () => {
  it('shows a skeleton while loading', async () => {
    const server = createFakeServer();
    server.withholdReply('get', '/meta/cards');

    await renderApp({server, route: ['Cards']});

    expect(
      await screen.findByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('names the cause of a failure and retries', async () => {
    const server = createFakeServer();
    server.isReachable = false;
    await renderApp({server, route: ['Cards']});
    await screen.findByText('Can’t reach the server. Check your connection.');

    server.isReachable = true;
    await pressButton('Retry');

    expect(await screen.findByText('32.0% of decks')).toBeOnTheScreen();
  });

  it('keeps the list under a banner when a refresh is too slow', async () => {
    const {server} = await openCards();
    server.replyTooSlowly('get', '/meta/cards');

    await pressButton('Refresh');

    expect(
      await screen.findByText('The server is taking too long to answer.'),
    ).toBeOnTheScreen();
    expect(getRowTitles()).toContain('The Log');
  });

  it('shows the saved list offline after a restart, with refresh disabled', async () => {
    const {server, services} = await openCards();
    server.isReachable = false;
    await restartApp(services);
    await setOnline(false);

    await act(async () => navigationRef.navigate('Cards'));

    expect(await screen.findByText('32.0% of decks')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Refresh'})).toBeDisabled();
  });
});
