import {fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '~/navigation/navigationRef';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {
  FAKE_PLAYER_TAGS,
  SAMPLE_PROFILE,
} from '../../dev/fakeServer/playersRoutes';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {pressButton} from '../../dev/testing/actions';
import {renderApp, setOnline} from '../../dev/testing/renderApp';
import {selectSegment} from '../decks/deckScreen';

function renderStats(options = {}) {
  return renderApp({
    playerTag: FAKE_PLAYER_TAGS.member,
    route: ['Tabs', {screen: 'Stats'}],
    ...options,
  });
}

function createServerWithProfile(changes) {
  const server = createFakeServer();
  server.reply('get', '/players/{tag}', () => ({
    ...SAMPLE_PROFILE,
    ...changes,
  }));
  return server;
}

describe('Stats', () => {
  it('acceptance check 2: a confirmed tag shows the trophies and the card count of its profile', async () => {
    await renderApp({isFreshInstall: true});
    fireEvent.changeText(screen.getByLabelText('Your player tag'), '#2PP');
    await pressButton('Find me');
    await pressButton('That’s me');

    fireEvent.press(await screen.findByRole('tab', {name: 'Stats'}));

    expect(await screen.findByTestId('profileTrophies')).toHaveTextContent(
      '8,412',
    );
    expect(
      screen.getByText(
        `${SAMPLE_PROFILE.cards.length} of ${SAMPLE_PROFILE.cards.length + 4} cards`,
      ),
    ).toBeTruthy();
  });

  it('shows the record of each mode', async () => {
    await renderStats();

    expect(await screen.findByTestId('modeResults')).toHaveTextContent(
      'Ladder5 W – 3 L · Low data63%',
    );
  });

  it('says what the skill score needs', async () => {
    await renderStats({server: createServerWithProfile({skillScore: null})});

    expect(await screen.findByText(/needs 20 one-on-one battles/)).toBeTruthy();
  });

  it('says when the profile is a stale copy', async () => {
    await renderStats({server: createServerWithProfile({isStale: true})});

    expect(await screen.findByText('The game isn’t answering')).toBeTruthy();
  });

  it('keeps the profile when there are no battles', async () => {
    const server = createFakeServer();
    replyWithBattles(server, []);

    await renderStats({server});

    expect(await screen.findByText('No battles yet')).toBeTruthy();
    expect(screen.getByTestId('profileTrophies')).toBeTruthy();
  });

  it('keeps the profile and disables Refresh while offline', async () => {
    await renderStats();
    await screen.findByTestId('profileTrophies');

    await setOnline(false);

    expect(screen.getByText('You’re offline')).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Refresh'})).toBeDisabled();
  });

  it('asks for a tag when none is linked', async () => {
    await renderStats({playerTag: null});

    expect(await screen.findByText('Link your player tag')).toBeTruthy();
  });

  it('opens the collection with the filter of a summary tile', async () => {
    await renderStats();

    await pressButton(/Heroes/);

    const heroCount = SAMPLE_PROFILE.cards.filter(card => card.isHero).length;
    expect(
      await screen.findByText(new RegExp(`^${heroCount} cards`)),
    ).toBeTruthy();
  });

  it('leads from a missing card through its sheet to its detail', async () => {
    await renderStats();
    selectSegment('Collection');
    await pressButton('Missing');

    await pressButton('Sparky, Not found');
    await pressButton('Decks and matchups');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'CardDetail',
      params: {cardId: getSampleCardIds('Sparky')[0]},
    });
  });

  it('shows what the next level of a card costs', async () => {
    await renderStats();
    selectSegment('Collection');
    fireEvent.changeText(screen.getByLabelText('Search cards'), 'fireball');

    await pressButton(/^Fireball, Level/);

    expect(screen.getByText('380 to go')).toBeTruthy();
    expect(screen.getByLabelText('40,000 gold')).toBeTruthy();
  });
});
