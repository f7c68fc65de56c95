import {screen} from '@testing-library/react-native';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {FAKE_PLAYER_TAGS} from '../../dev/fakeServer/playersRoutes';
import {
  createParticipant,
  createWarStatus,
} from '../../dev/fakeServer/warFactories';
import {addWarRoutes} from '../../dev/fakeServer/warRoutes';
import {pressButton} from '../../dev/testing/actions';
import {setOnline} from '../../dev/testing/renderApp';
import {openWar} from './warScreen';

const NO_RACE = {day: null, standings: [], participants: []};

describe('Clan War states', () => {
  it('asks for a tag when none is linked', async () => {
    await openWar({playerTag: null});

    expect(await screen.findByText('Link your player tag')).toBeOnTheScreen();
  });

  it.each(['noClan', 'privateClan'])(
    'shows "Not in a clan" for the %s player',
    async player => {
      await openWar({playerTag: FAKE_PLAYER_TAGS[player]});

      expect(await screen.findByText('Not in a clan')).toBeOnTheScreen();
    },
  );

  it.each([
    ['noRace', 'No war right now'],
    ['matchmaking', 'Finding rivals'],
  ])('explains the %s phase and offers no Share', async (phase, title) => {
    await openWar({status: createWarStatus({phase, ...NO_RACE})});

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Share status'})).toBeNull();
  });

  it('says that nobody has to attack on a training day', async () => {
    const participants = [createParticipant('Marlow', 0, {decksOwed: 0})];
    await openWar({status: createWarStatus({phase: 'training', participants})});

    expect(
      await screen.findByText('Nobody has to attack today'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/not attacked/)).toBeNull();
  });

  it('warns when the game’s data is stale', async () => {
    await openWar({status: createWarStatus({isStale: true})});

    expect(
      await screen.findByText('The game isn’t answering'),
    ).toBeOnTheScreen();
  });

  it('recovers from a server error with Retry', async () => {
    const server = createFakeServer();
    server.replyWithError('get', '/clans/{tag}/war');
    await openWar({server});
    await screen.findByText('Couldn’t load this');

    addWarRoutes(server);
    await pressButton('Retry');

    expect(await screen.findByText('Marlow')).toBeOnTheScreen();
  });

  it('keeps the last status on screen offline', async () => {
    await openWar();
    await screen.findByText('Live');

    await setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Marlow')).toBeOnTheScreen();
  });
});
