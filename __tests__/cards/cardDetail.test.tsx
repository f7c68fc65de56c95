import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {queryClient} from '~/api/queryClient';
import {navigationRef} from '~/navigation/navigationRef';
import {useBuilderStore} from '~/store/builderStore';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {renderApp} from '../../dev/testing/renderApp';

function openCard(name, options = {}) {
  const [cardId] = getSampleCardIds(name);
  return renderApp({route: ['CardDetail', {cardId}], ...options});
}

function findWinRateChart() {
  return screen.findByRole('slider', {name: 'Daily win rate'});
}

describe('Card detail', () => {
  it('shows win rate, margin, usage and figures by form', async () => {
    await openCard('Musketeer');

    for (const text of [
      '54.0%',
      'Win ±0.5',
      '20.0%',
      '75% of plays · 30,000 battles',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the linked player’s level', async () => {
    await openCard('Musketeer', {playerTag: '#2PP'});

    expect(await screen.findByText(/^Your card: level \d+$/)).toBeOnTheScreen();
  });

  it('reads out the latest day at first', async () => {
    await openCard('Musketeer');

    expect(await findWinRateChart()).toHaveAccessibilityValue({
      text: '55.6% · Jan 9 · 6,000 battles',
    });
  });

  it('reads out the touched day', async () => {
    await openCard('Musketeer');

    await fireEventAsync(await findWinRateChart(), 'responderGrant', {
      nativeEvent: {locationX: 0},
    });

    expect(await findWinRateChart()).toHaveAccessibilityValue({
      text: '51.3% · Jan 7 · 5,000 battles',
    });
  });

  it('reads out a day without data as a gap', async () => {
    await openCard('Musketeer');

    await fireEventAsync(await findWinRateChart(), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(await findWinRateChart()).toHaveAccessibilityValue({
      text: '– · Jan 8 · No data',
    });
  });

  it('opens an opposing card', async () => {
    await openCard('Musketeer');

    await fireEventAsync.press(await screen.findByText('Lightning'));

    await screen.findByText('No battles with this card');

    expect(screen.getByRole('heading', {name: 'Lightning'})).toBeOnTheScreen();
  });

  it('opens a top deck', async () => {
    await openCard('Musketeer');

    await fireEventAsync.press(await screen.findByText('Hog 2.6'));
    await screen.findByText('Matchups');

    expect(navigationRef.getCurrentRoute().name).toBe('DeckDetail');
  });

  it('starts a deck with the card', async () => {
    await openCard('Hog Rider');

    await fireEventAsync.press(
      screen.getByRole('button', {name: 'Build a deck'}),
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(
      useBuilderStore.getState().draft.slots.filter(Boolean),
    ).toMatchObject([{cardId: getSampleCardIds('Hog Rider')[0]}]);
  });

  it('warns about low data', async () => {
    await openCard('Barbarian Hut');

    expect(
      await screen.findByText(/Few battles had this card/),
    ).toBeOnTheScreen();
  });

  it('says when the card has no battles', async () => {
    await openCard('Mirror');

    expect(
      await screen.findByText('No battles with this card'),
    ).toBeOnTheScreen();
  });

  it('keeps the other figures when only the charts fail', async () => {
    const server = createFakeServer();
    server.replyWithError('get', '/cards/{id}/daily');

    await openCard('Musketeer', {server});

    expect(
      await screen.findByRole('button', {name: 'Retry'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('Best partners')).toBeOnTheScreen();
  });
});
