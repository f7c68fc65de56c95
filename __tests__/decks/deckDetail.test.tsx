import {screen, waitFor} from '@testing-library/react-native';
import {buildDeckLink} from '~/domain/deckLink';
import {navigationRef} from '~/navigation/navigationRef';
import {useSavedDecksStore} from '~/store/savedDecksStore';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {createDeckDetail} from '../../dev/fakeServer/metaRoutes';
import {
  createSampleDeck,
  HOG_CYCLE,
  LOG_BAIT,
} from '../../dev/fakeServer/sampleDecks';
import {pressButton} from '../../dev/testing/actions';
import {renderApp} from '../../dev/testing/renderApp';
import {selectSegment} from './deckScreen';

const openDeck = (deck, options) =>
  renderApp({route: ['DeckDetail', {deck}], ...options});

async function openLoadedDeck(deck, options) {
  const app = await openDeck(deck, options);
  await screen.findByText('Matchups');
  return app;
}

describe('Deck detail', () => {
  it('opens from a row with the deck’s figures', async () => {
    await renderApp();

    await pressButton(/^Hog 2.6: /);

    await screen.findByText('Matchups');
    for (const text of [
      '54.8%',
      'Win ±0.6',
      '30K',
      '2.6',
      '6',
      '15.0%',
      'Tower Princess',
    ]) {
      expect(screen.getByText(text)).toBeTruthy();
    }
  });

  it('shows each matchup’s sample size and flags low data', async () => {
    await openLoadedDeck(HOG_CYCLE);

    expect(screen.getByText('3,000 battles')).toBeTruthy();
    expect(screen.getByText('80 battles · low data')).toBeTruthy();
  });

  it('shows the hardest opposing cards', async () => {
    await openLoadedDeck(HOG_CYCLE);

    expect(screen.getByLabelText('Mega Knight, −4.1 pts')).toBeTruthy();
  });

  it('names no hardest card from low data', async () => {
    const server = createFakeServer();
    server.reply('get', '/meta/decks/{deckKey}', ({path}) => ({
      ...createDeckDetail(path.deckKey),
      isHardestCardsLowData: true,
    }));

    await openLoadedDeck(HOG_CYCLE, {server});

    expect(screen.queryByText('−4.1 pts')).toBeNull();
    expect(screen.getByText(/real counters from luck/)).toBeTruthy();
  });

  it('copies a substitute’s deck', async () => {
    const {services} = await openLoadedDeck(HOG_CYCLE);

    await pressButton('Copy with Tesla for Cannon');

    await waitFor(() =>
      expect(services.linking.openUrl).toHaveBeenCalledWith(
        expect.stringContaining('26000021;27000006;26000030'),
      ),
    );
  });

  it('loads the figures of another mode', async () => {
    await openLoadedDeck(HOG_CYCLE);

    selectSegment('Ranked');

    expect(await screen.findByText(/^Ranked · /)).toBeTruthy();
  });

  it('repeats the figures of the trophy band it was opened from', async () => {
    await renderApp();
    await pressButton('11K+');

    await pressButton(/^Hog 2.6: /);

    expect(
      await screen.findByText('11K+ trophies: 54.8% win rate'),
    ).toBeTruthy();
  });

  it('says that data is thin for an unplayed deck', async () => {
    await openLoadedDeck(
      createSampleDeck(
        'Knight, Archers, Goblins, Giant, Minions, Witch, Zap, Arrows',
      ),
    );

    expect(screen.getByText('Low data: no Ladder battles')).toBeTruthy();
    expect(screen.getByText(/these cover all Giant decks/)).toBeTruthy();
  });

  it('keeps the listed figures and Copy when the detail fails to load', async () => {
    const server = createFakeServer();
    server.replyWithError('get', '/meta/decks/{deckKey}');

    await openDeck(HOG_CYCLE, {server});

    expect(await screen.findByText(/The server had a problem/)).toBeTruthy();
    expect(await screen.findByText('Win ±0.6')).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Copy to game'})).toBeEnabled();
  });

  it('says why a deck with three champions cannot be copied', async () => {
    await openDeck(
      createSampleDeck(
        'Monk, Archer Queen, Golden Knight, Giant, Minions, Witch, Zap, Arrows',
      ),
    );

    expect(
      screen.getByText('A deck can hold at most 2 champions.'),
    ).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Copy to game'})).toBeDisabled();
  });
});

describe('Deck detail actions', () => {
  it('shares the deck link', async () => {
    const {services} = await openLoadedDeck(HOG_CYCLE);

    await pressButton('Share');

    expect(services.share.shareText).toHaveBeenCalledWith(
      `Hog 2.6 for Clash Royale: ${buildDeckLink(HOG_CYCLE)}`,
    );
  });

  it('saves the deck under its name', async () => {
    await openLoadedDeck(HOG_CYCLE);

    await pressButton('Save');

    expect(await screen.findByRole('button', {name: 'Saved'})).toBeTruthy();
    expect(useSavedDecksStore.getState().decks).toMatchObject([
      {name: 'Hog 2.6', cards: HOG_CYCLE.cards},
    ]);
  });

  it('opens the Builder', async () => {
    await openLoadedDeck(HOG_CYCLE);

    await pressButton('Open in Builder');

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe('Builder'),
    );
  });
});

describe('Deck detail with a linked tag', () => {
  it('shows the player’s level on each card', async () => {
    await openLoadedDeck(HOG_CYCLE, {playerTag: '#2PP'});

    expect(await screen.findByLabelText('Hog Rider, Level 16')).toBeTruthy();
  });

  it('names the cards that the player lacks', async () => {
    await openLoadedDeck(LOG_BAIT, {playerTag: '#2PP'});

    expect(await screen.findByText('You don’t have: Princess')).toBeTruthy();
    expect(screen.getByLabelText('Princess, Missing')).toBeTruthy();
  });

  it('shows the win rate to expect at the player’s levels', async () => {
    await openLoadedDeck(HOG_CYCLE, {playerTag: '#2PP'});

    expect(await screen.findByText('51.2%')).toBeTruthy();
    expect(screen.getByText('−3.6 points from levels')).toBeTruthy();
  });

  it('offers to link a tag when there is none', async () => {
    await openLoadedDeck(HOG_CYCLE);

    await pressButton(/Link your player tag/);

    expect(navigationRef.getCurrentRoute().name).toBe('LinkTag');
  });
});
