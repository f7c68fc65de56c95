import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildDeckLink} from '~/domain/deckLink';
import {createBattle, createDuel} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {LOG_BAIT} from '../../dev/fakeServer/sampleDecks';
import {renderApp} from '../../dev/testing/renderApp';
import {renderSession} from '../../dev/testing/renderSession';

async function openOwnBattle(battle) {
  const app = await renderSession([battle]);
  fireEvent.press(await screen.findByTestId('battle-row'));
  await screen.findByText('Takeaways');
  return app;
}

function openLookedUpBattle(battles, battleId) {
  const server = createFakeServer();
  replyWithBattles(server, battles);
  return renderApp({
    server,
    route: ['BattleDetail', {playerTag: '#9UU', battleId}],
  });
}

describe('Battle explanation', () => {
  it('splits the win chance into levels and matchup', async () => {
    await openOwnBattle(createBattle({result: 'loss'}));

    expect(screen.getByText('41%')).toBeTruthy();
    expect(screen.getByText('−12')).toBeTruthy();
    expect(screen.getByText('+3')).toBeTruthy();
    expect(screen.getByText('The odds were against this one')).toBeTruthy();
  });

  it('shows each card’s level difference and both leaks', async () => {
    await openOwnBattle(createBattle());

    expect(screen.getByLabelText('Hog Rider, 13 (−1.0)')).toBeTruthy();
    expect(screen.getByLabelText('Rocket, 14 (+1.0)')).toBeTruthy();
    expect(screen.getByText('about 4 s')).toBeTruthy();
    expect(screen.getByText('about 11 s')).toBeTruthy();
  });

  it('says which figures are not available', async () => {
    await openOwnBattle(
      createBattle({
        mode: 'event',
        leakSeconds: null,
        insight: {winChance: null},
      }),
    );

    expect(screen.getAllByText(/^Not available/)).toHaveLength(2);
  });

  it('marks counters as low data', async () => {
    await openOwnBattle(
      createBattle({insight: {counters: [], isCounterDataLow: true}}),
    );

    expect(screen.getByText('Low data')).toBeTruthy();
  });

  it('copies the opponent’s deck', async () => {
    const {services} = await openOwnBattle(createBattle());

    fireEvent.press(
      screen.getByRole('button', {name: 'Copy Stone Owl’s deck'}),
    );

    await waitFor(() =>
      expect(services.linking.openUrl).toHaveBeenCalledWith(
        buildDeckLink(LOG_BAIT),
      ),
    );
  });

  it('explains a duel round by round', async () => {
    await openOwnBattle(createDuel());
    expect(screen.getByText('Round lost 0 – 1')).toBeTruthy();

    fireEvent.press(screen.getByRole('radio', {name: 'Round 2'}));

    expect(
      screen.getByText('Held on with 120 HP left on a tower.'),
    ).toBeTruthy();
  });

  it('loads a looked-up player’s battle without having them recorded', async () => {
    const battle = createBattle({playerTag: '#9UU'});
    const {server} = await openLookedUpBattle([battle], battle.id);

    expect(
      await screen.findByRole('button', {name: 'Copy River Fox’s deck'}),
    ).toBeTruthy();
    expect(
      server.requests.find(({url}) => url === '/players/9UU/battles').query,
    ).toEqual({limit: 25});
  });

  it('says when a battle is no longer in the log', async () => {
    await openLookedUpBattle([], 'old-battle');

    expect(await screen.findByText('This battle is gone')).toBeTruthy();
  });
});
