import {screen, within} from '@testing-library/react-native';
import {bundledCatalog} from '~/assets/bundledCatalog';
import {navigationRef} from '~/navigation/navigationRef';
import {SAMPLE_ADVICE} from '../../dev/fakeServer/advisorRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {
  FAKE_PLAYER_TAGS,
  SAMPLE_PROFILE,
} from '../../dev/fakeServer/playersRoutes';
import {pressButton} from '../../dev/testing/actions';
import {renderAppAs} from '../../dev/testing/renderAppAs';
import {selectSegment} from '../decks/deckScreen';

async function renderAdvisor(tier, changes = {}) {
  const server = createFakeServer();
  server.reply('get', '/players/{tag}/upgrades', () => ({
    ...SAMPLE_ADVICE,
    ...changes,
  }));
  return renderAppAs(tier, {
    server,
    playerTag: FAKE_PLAYER_TAGS.member,
    route: ['UpgradeAdvisor'],
  });
}

async function openSegment(name) {
  await screen.findByRole('radio', {name});
  selectSegment(name);
}

describe('Upgrade advisor', () => {
  it('acceptance check 7: with Pro, the decks on opening contain only owned cards', async () => {
    await renderAdvisor('pro');

    const shownNames = (await screen.findAllByTestId('playableDeck'))
      .flatMap(deck => within(deck).getAllByRole('img'))
      .map(tile => tile.props['aria-label'].split(', ')[0]);

    const ownedNames = SAMPLE_PROFILE.cards.map(
      ({cardId}) => bundledCatalog.getCard(cardId).name,
    );
    expect(shownNames).toHaveLength(16);
    expect(ownedNames).toEqual(expect.arrayContaining(shownNames));
    expect(screen.queryByTestId('nearDeck')).toBeNull();
  });

  it('compares a deck with the current one', async () => {
    await renderAdvisor('pro');

    expect(await screen.findByText('+2.1 pts vs your deck')).toBeTruthy();
  });

  it('shows an upgrade’s value, copies, gold and decks', async () => {
    await renderAdvisor('pro');

    await openSegment('Upgrades');

    expect(screen.getAllByTestId('upgradeRow')[0]).toHaveTextContent(
      /Fireball.*12 → 13.*\+2\.5.*120 of 550 cards.*40,000.*Your deck \+1\.4/,
    );
  });

  it('filters the upgrades that have enough copies', async () => {
    await renderAdvisor('pro');
    await openSegment('Upgrades');

    await pressButton('Ready (1)');

    expect(screen.getByTestId('upgradeRow')).toHaveTextContent(/Musketeer/);
  });

  it.each([
    [true, 'Your decks are maxed'],
    [false, 'Not enough battles yet'],
  ])(
    'explains an empty upgrade list (level effect: %s)',
    async (hasLevelEffect, title) => {
      await renderAdvisor('pro', {upgrades: [], hasLevelEffect});

      await openSegment('Upgrades');

      expect(screen.getByText(title)).toBeTruthy();
    },
  );

  it('says what the nearest deck needs', async () => {
    await renderAdvisor('pro');

    await openSegment('Not yet');

    expect(screen.getByTestId('nearDeck')).toHaveTextContent(/Find Princess/);
  });

  it('says when the decks come from all of ladder', async () => {
    await renderAdvisor('pro', {trophyBand: null});

    expect(await screen.findByText(/from all of ladder/)).toBeTruthy();
  });

  it.each(['free', 'expired'])(
    'leads a %s account to the paywall without a request',
    async tier => {
      const {server} = await renderAdvisor(tier);

      await pressButton(/Unlock|Renew/);

      expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
      expect(server.requests.map(({url}) => url)).not.toContain(
        '/players/2PP/upgrades',
      );
    },
  );
});
