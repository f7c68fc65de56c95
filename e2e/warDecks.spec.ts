import {signInAs} from './support/accounts';
import {pressLastButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';
import {
  addMetaDecks,
  openWarDeckBuilder,
  openWarDeckCheck,
  seedConflictingDecks,
} from './support/warDecks';

test('repeated cards are swapped out and the set is saved', async ({page}) => {
  await seedConflictingDecks(page);
  await openWarDeckCheck(page, null);
  await expect(page.getByText('2 repeated cards')).toBeVisible();

  await pressLastButton(page, /^Swap Ice Spirit for .* in deck 2/);
  await pressLastButton(page, /^Swap The Log for .* in deck 1/);
  await expect(page.getByText('No repeated cards so far.')).toBeVisible();
  await addMetaDecks(page, [3, 4]);
  await pressLastButton(page, 'Save set');

  await expect(page.getByTestId('war-deck-set')).toContainText('War set 1');
});

test('a Pro player locks a deck, leaves out a card and saves 32 different cards', async ({
  page,
}) => {
  await signInAs(page, 'pro');
  await openWarDeckBuilder(page, SAMPLE_PLAYERS.ranked.tag);
  const decks = page.getByTestId('planned-deck');
  await expect(decks).toHaveCount(4);
  const label = await decks
    .first()
    .getByRole('button')
    .first()
    .getAttribute('aria-label');
  const card = decks.getByRole('button', {
    name: new RegExp(`^${label?.split(',')[0]},`),
  });

  await pressLastButton(page, 'Lock deck 4');
  await card.click();

  await expect(card).toHaveCount(0);
  await expect(page.getByRole('button', {name: /^Unlock deck/})).toHaveCount(1);
  await pressLastButton(page, 'Save set');
  await pressLastButton(page, 'Open saved set');

  await expect(page.getByText('Ready for war')).toBeVisible();
});

test('a free player gets a preview that leads to the paywall', async ({
  page,
}) => {
  await openWarDeckBuilder(page, SAMPLE_PLAYERS.ranked.tag);

  await pressLastButton(page, /^Unlock/);

  await expect(page.getByRole('heading', {name: /Deckhand Pro/})).toBeVisible();
});
