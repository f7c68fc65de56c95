import {Skia} from '@shopify/react-native-skia';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {loadScoreImageAssets} from '~/components/trainer/scoreImageAssets';
import {CLOCK_TICK_MS} from '~/hooks/useRoundClock';
import {createBattle} from '../../dev/fakeServer/battleFactories';
import {replyWithBattles} from '../../dev/fakeServer/battlesRoutes';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {renderApp} from '../../dev/testing/renderApp';

// Jest has no asset server, so the fonts are read from disk.
jest.mock('~/components/trainer/scoreImageAssets');

const COUNTDOWN_SECONDS = 3;

function readTypeface(name) {
  const bytes = new Uint8Array(readFileSync(`src/assets/fonts/${name}.ttf`));
  return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
}

async function openTrainer(battle = createBattle()) {
  const server = createFakeServer();
  replyWithBattles(server, [battle]);
  const app = await renderApp({
    server,
    route: [
      'ElixirTrainer',
      {playerTag: battle.playerTag, battleId: battle.id},
    ],
  });
  await screen.findByText('Elixir in this battle');
  return app;
}

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

/** Moves the wall clock forward, then waits for the round's next tick. */
async function advanceSeconds(seconds) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + seconds * 1000);
  await act(
    () => new Promise(resolve => setTimeout(resolve, 2 * CLOCK_TICK_MS)),
  );
}

async function startRound() {
  const app = await openTrainer();
  await advanceSeconds(0);
  pressButton('Replay this matchup');
  await advanceSeconds(COUNTDOWN_SECONDS + 0.1);
  return app;
}

beforeEach(() => {
  // CanvasKit runs outside Jest's sandbox and rejects the sandbox's arrays as colour stops.
  jest.spyOn(Skia.Shader, 'MakeLinearGradient').mockReturnValue(null);
  loadScoreImageAssets.mockResolvedValue({
    displayTypeface: readTypeface('LuckiestGuy-Regular'),
    textTypeface: readTypeface('Nunito-ExtraBold'),
    cardImages: [],
  });
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

describe('Elixir trainer', () => {
  it('acceptance check 11: Share hands an image with the score to the share sheet', async () => {
    const {services} = await openTrainer();

    pressButton('Share');

    await waitFor(() => expect(services.share.shareImage).toHaveBeenCalled());
    const [{pngBase64, message}] = services.share.shareImage.mock.lastCall;
    expect(
      Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(pngBase64)).width(),
    ).toBe(1080);
    expect(message).toContain('64/100');
  });

  it('says when sharing fails', async () => {
    const {services} = await openTrainer();
    services.share.shareImage.mockRejectedValue(new Error('No share target'));

    pressButton('Share');

    expect(await screen.findByText('Couldn’t share the image')).toBeTruthy();
  });

  it('invents no score for a battle without a leak', async () => {
    await openTrainer(createBattle({leakSeconds: null}));

    expect(screen.getByText(/no elixir score for this battle/)).toBeTruthy();
  });

  it('disables practice without two full decks', async () => {
    await openTrainer(createBattle({oppCards: []}));

    expect(
      screen.getByRole('button', {name: 'Replay this matchup'}),
    ).toBeDisabled();
  });
});

describe('practice round', () => {
  it('spends elixir on a played card', async () => {
    await startRound();

    fireEvent.press(screen.getAllByRole('button', {name: /^Play /})[0]);

    expect(
      screen.getByRole('progressbar', {name: 'Elixir', value: {max: 10}}).props[
        'aria-valuenow'
      ],
    ).toBeLessThan(5);
  });

  it('stops the clock while paused', async () => {
    await startRound();

    pressButton('Pause');
    await advanceSeconds(20);

    expect(
      screen.getByText('1:00', {includeHiddenElements: true}),
    ).toBeTruthy();
  });

  it('marks the leak of an idle round on the result', async () => {
    await startRound();

    await advanceSeconds(61);

    expect(screen.getByText('Your bar sat at 10 for 46.0 s.')).toBeTruthy();
  });

  it('shows the personal best afterwards', async () => {
    await startRound();
    await advanceSeconds(61);

    pressButton('Back');

    expect(screen.getByText('Personal best: 8')).toBeTruthy();
  });
});
