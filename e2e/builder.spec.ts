import {signInAs} from './support/accounts';
import {pressButton} from './support/actions';
import {HOG_LINK, importLink, openBuilder} from './support/builder';
import {expect, openTab, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';

test('builds a deck from a suggestion and Fill, and keeps it across a restart', async ({
  page,
}) => {
  await openBuilder(page);

  await pressButton(page, /^Add /);
  await pressButton(page, 'Fill');
  await expect(page.getByText('Expected win rate')).toBeVisible();
  await pressButton(page, 'Save');
  await page.reload();
  await openTab(page, 'Builder');

  await expect(page.getByText('8 of 8 cards')).toBeVisible();
  await pressButton(page, 'My decks');
  await expect(page.getByTestId('saved-deck')).toHaveCount(1);
});

test('drags a card of an imported deck to another slot', async ({page}) => {
  await openBuilder(page);
  await importLink(page, `My deck: ${HOG_LINK}`);
  const target = await page.getByLabel('Slot 5, Cannon').boundingBox();

  await page.getByLabel('Slot 1, Musketeer').hover();
  await page.mouse.down();
  // A drag starts only after a hold.
  await page.waitForTimeout(600);
  await page.mouse.move(
    target!.x + target!.width / 2,
    target!.y + target!.height / 2,
    {steps: 5},
  );
  await page.mouse.up();

  await expect(page.getByLabel('Slot 1, Cannon · Evo')).toBeVisible();
  await expect(page.getByLabel('Slot 5, Musketeer')).toBeVisible();
});

test('weights suggestions by a subscriber’s collection', async ({page}) => {
  await signInAs(page, 'pro');
  await openBuilder(page, SAMPLE_PLAYERS.beginner.tag);

  await page.getByRole('switch', {name: 'My collection'}).click();

  await expect(page.getByTestId('suggestion').first()).toContainText('Lv ');
});
