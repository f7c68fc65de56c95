import {pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';
import {openAdvisor, selectSegment} from './support/stats';

test('a subscriber copies an advised deck and reads the upgrades', async ({
  page,
}) => {
  await openAdvisor(page, 'pro', SAMPLE_PLAYERS.winningRun.tag);
  const deck = page.getByTestId('playableDeck').first();

  // A tile names a level only for an owned card.
  await expect(deck.getByRole('img', {name: /Level \d+/})).toHaveCount(8);
  await deck.getByRole('button', {name: /^Copy/}).click();
  await expect
    .poll(() => page.evaluate('window.preview.clipboardText'))
    .toContain('copyDeck');

  await selectSegment(page, 'Upgrades');
  await expect(page.getByTestId('upgradeRow').first()).toContainText(
    /Level \d+ → \d+/,
  );
});

test('the locked advisor leads to the paywall', async ({page}) => {
  await openAdvisor(page, 'free', SAMPLE_PLAYERS.winningRun.tag);

  await pressButton(page, /^Unlock/);

  await expect(page.getByRole('button', {name: /Restore/})).toBeVisible();
});
