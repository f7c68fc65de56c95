import {act, screen, waitFor} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {pressButton} from '../../dev/testing/actions';
import {
  BUILDER_ROUTE as route,
  getDraftNames,
  seedDraft,
} from '../../dev/testing/builderHelpers';
import {renderApp, restartApp, setOnline} from '../../dev/testing/renderApp';

const SEVEN_CARDS =
  'Musketeer, Ice Golem, Skeletons, Hog Rider, Cannon, Ice Spirit, Fireball';

describe('editing a draft', () => {
  it('acceptance check 4: Copy is disabled with 7 cards and opens the game link with 8', async () => {
    seedDraft(SEVEN_CARDS);
    const {services} = await renderApp({route});

    await pressButton('Copy');
    expect(screen.getByRole('button', {name: 'Copy'})).toBeDisabled();
    expect(services.linking.openUrl).not.toHaveBeenCalled();

    await pressButton('Add The Log');
    await pressButton('Copy');

    const cardList = getSampleCardIds(`${SEVEN_CARDS}, The Log`).join(';');
    await waitFor(() =>
      expect(services.linking.openUrl).toHaveBeenCalledWith(
        `https://link.clashroyale.com/en?clashroyale://copyDeck?deck=${cardList}&slots=0;0;0;0;0;0;0;0&tt=159000000`,
      ),
    );
  });

  it('removes a tapped card', async () => {
    seedDraft('Hog Rider, The Log');
    await renderApp({route});

    await pressButton('Slot 1, Hog Rider');

    expect(getDraftNames().slice(0, 2)).toEqual([null, 'The Log']);
  });

  it('undoes Clear', async () => {
    seedDraft('Hog Rider, The Log');
    await renderApp({route});

    await pressButton('Clear deck');
    expect(screen.getByText(/^0 of 8/)).toBeTruthy();
    await pressButton('Undo last change');

    expect(screen.getByText(/^2 of 8/)).toBeTruthy();
  });

  it('swaps a dragged card with the card that it is dropped on', async () => {
    seedDraft('Hog Rider, The Log');
    await renderApp({route});

    await act(async () =>
      fireGestureHandler(getByGestureTestId('slot-0'), [
        {translationX: 0, translationY: 0},
        {translationX: 170, translationY: 0},
      ]),
    );

    await waitFor(() =>
      expect(getDraftNames().slice(0, 2)).toEqual(['The Log', 'Hog Rider']),
    );
  });

  it('reorders with buttons', async () => {
    seedDraft('Hog Rider, The Log');
    await renderApp({route});

    await pressButton('Arrange');
    await pressButton('Move The Log up');

    expect(getDraftNames().slice(0, 2)).toEqual(['The Log', 'Hog Rider']);
  });

  it('switches the form of a card in a special slot', async () => {
    seedDraft('Tesla');
    await renderApp({route});

    await pressButton('Arrange');
    await pressButton('Play Tesla as Evo');
    await pressButton('Done');

    expect(screen.getByLabelText('Slot 1, Tesla · Evo')).toBeTruthy();
  });

  it('puts a picked card into the tapped slot', async () => {
    await renderApp({route});

    await pressButton('Slot 6, empty');
    await pressButton('Heal Spirit');

    expect(getDraftNames()[5]).toBe('Heal Spirit');
  });

  it('copies the chosen tower troop', async () => {
    seedDraft(`${SEVEN_CARDS}, The Log`);
    const {services} = await renderApp({route});

    await pressButton('Tower troop: Tower Princess');
    await pressButton(/Cannoneer/);
    await pressButton('Copy');

    await waitFor(() =>
      expect(services.linking.openUrl).toHaveBeenCalledWith(
        expect.stringMatching(/&tt=159000001$/),
      ),
    );
  });

  it('keeps the draft across a restart', async () => {
    const {services} = await renderApp({route});
    await pressButton('Add Hog Rider');

    await restartApp(services);

    expect(getDraftNames()[0]).toBe('Hog Rider');
  });
});

describe('deck check', () => {
  it('adds the best suggestion that has the missing role', async () => {
    seedDraft('Hog Rider, Knight, Zap, Cannon, Skeletons');
    await renderApp({route});

    await screen.findByText('Add Tesla');
    await pressButton('Fix: No air defence');

    expect(getDraftNames()).toContain('Tesla');
    expect(screen.queryByText('No air defence')).toBeNull();
  });

  it('swaps out a third champion offline, which enables Copy', async () => {
    seedDraft(
      'Zap, Monk, Mighty Miner, Golden Knight, Hog Rider, Archers, Cannon, Fireball',
    );
    await setOnline(false);
    await renderApp({route});
    expect(screen.getByRole('button', {name: 'Copy'})).toBeDisabled();

    await screen.findByText('Swap Golden Knight for Knight');
    await pressButton('Fix: More than two champions');

    expect(screen.getByRole('button', {name: 'Copy'})).toBeEnabled();
  });

  it('moves a champion into a special slot', async () => {
    seedDraft('Hog Rider, The Log, Fireball, Monk');
    await renderApp({route});

    await pressButton('Fix: Champion in the wrong slot');

    expect(getDraftNames()[1]).toBe('Monk');
  });

  it('shows the expected win rate and matchups of a full deck', async () => {
    seedDraft(`${SEVEN_CARDS}, The Log`);
    await renderApp({route});

    expect(await screen.findByText('54.8%')).toBeTruthy();
    expect(screen.getByText('Log Bait')).toBeTruthy();
  });
});
