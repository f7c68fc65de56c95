import {screen, waitFor} from '@testing-library/react-native';
import {createSampleDeck} from '../../dev/fakeServer/sampleDecks';
import {pressButton} from '../../dev/testing/actions';
import {renderApp} from '../../dev/testing/renderApp';

const HOG_LINK =
  'https://link.clashroyale.com/en?clashroyale://copyDeck?deck=26000014;26000038;26000010;26000021;27000000;26000030;28000000;28000011&slots=0;0;0;0;0;0;0;0&tt=159000000';

async function copyAndGetUrl(services, buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(services.linking.openUrl).toHaveBeenCalled());
  return services.linking.openUrl.mock.calls[0][0];
}

describe('Copy', () => {
  it('opens the exact link, in slot order, with one tap on a row', async () => {
    const {services} = await renderApp();

    expect(await copyAndGetUrl(services, /^Copy Hog 2.6/)).toBe(HOG_LINK);
  });

  it('detects the game by its own scheme', async () => {
    const {services} = await renderApp();

    await copyAndGetUrl(services, /^Copy Hog 2.6/);

    expect(services.linking.canOpenUrl).toHaveBeenCalledWith(
      HOG_LINK.slice(HOG_LINK.indexOf('clashroyale://')),
    );
  });

  it('gives haptic feedback', async () => {
    const {services} = await renderApp();

    await copyAndGetUrl(services, /^Copy Hog 2.6/);

    expect(services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  it('puts the link on the clipboard when the game is missing', async () => {
    const {services} = await renderApp();
    services.linking.canOpenUrl.mockResolvedValue(false);

    await pressButton(/^Copy Hog 2.6/);

    expect(await screen.findByText(/isn’t on this phone/)).toBeTruthy();
    expect(await services.clipboard.getText()).toBe(HOG_LINK);
    expect(services.linking.openUrl).not.toHaveBeenCalled();
  });

  it('puts the link on the clipboard when opening fails', async () => {
    const {services} = await renderApp();
    services.linking.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton(/^Copy Hog 2.6/);

    expect(await screen.findByText(/didn’t open/)).toBeTruthy();
    expect(await services.clipboard.getText()).toBe(HOG_LINK);
  });

  it.each([
    ['the deck’s, without a tag', null, /^Copy Royal Giant/, 159000001],
    ['the deck’s, if owned', '#2PP', /^Copy Hog 2.6/, 159000000],
    ['the player’s, if not owned', '#2PP', /^Copy Royal Giant/, 159000002],
  ])(
    'sends a tower troop: %s',
    async (_case, playerTag, name, towerTroopId) => {
      const {services} = await renderApp({playerTag});
      await screen.findByText(playerTag ? 'Your deck' : 'Hog 2.6');

      const url = await copyAndGetUrl(services, name);

      expect(url.split('&tt=')[1]).toBe(String(towerTroopId));
    },
  );

  it('moves a champion into the Hero slot', async () => {
    const deck = createSampleDeck(
      'Knight, Archers, Goblins, Giant, Minions, Monk, Zap, Arrows',
    );
    const {services} = await renderApp({route: ['DeckDetail', {deck}]});

    const url = await copyAndGetUrl(services, 'Copy to game');

    expect(url).toContain('deck=26000000;26000077;');
  });
});
