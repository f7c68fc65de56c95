import type {PlayerProfile} from '../src/api/schema';
import {pressButton} from './support/actions';
import {submitTag} from './support/decks';
import {expect, openTab, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';
import {lookUpPlayer, openLookup, selectSegment} from './support/stats';

test('a linked tag leads to its stats, its collection and a card', async ({
  page,
}) => {
  const {tag} = SAMPLE_PLAYERS.winningRun;
  const response = await page.request.get(`/players/${tag.slice(1)}`);
  const profile: PlayerProfile = await response.json();
  await page.goto('/');
  await submitTag(page, tag);
  await pressButton(page, 'That’s me');

  await openTab(page, 'Stats');

  await expect(page.getByTestId('profileTrophies')).toHaveText(
    profile.trophies.toLocaleString('en-US'),
  );
  await expect(
    page.getByText(new RegExp(`^${profile.cards.length} of \\d+ cards$`)),
  ).toBeVisible();

  await selectSegment(page, 'Collection');
  await page.getByLabel('Search cards').fill('hog rider');
  await pressButton(page, /^Hog Rider, Level/);
  await pressButton(page, 'Decks and matchups');

  await expect(page.getByRole('heading', {name: 'Top decks'})).toBeVisible();
});

test('a looked-up player has a deck to copy and battles to open', async ({
  page,
}) => {
  const {tag, name} = SAMPLE_PLAYERS.tilt;
  await openLookup(page);
  await lookUpPlayer(page, tag.slice(1).toLowerCase());

  await pressButton(page, 'Copy to game');
  await expect
    .poll(() => page.evaluate('window.preview.clipboardText'))
    .toContain('copyDeck');

  await page.getByRole('heading', {name: 'Last 25 battles'}).hover();
  await page.getByTestId('battle-row').first().click();
  await expect(
    page.getByRole('button', {name: 'Elixir trainer'}),
  ).toBeVisible();

  await openLookup(page);
  await expect(page.getByTestId('recentPlayer')).toContainText(name);
});
