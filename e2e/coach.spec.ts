import {pressLastButton} from './support/actions';
import {openNewReport} from './support/coach';
import {expect, test} from './support/fixtures';
import {SAMPLE_PLAYERS} from './support/samplePlayers';

test('acceptance check 6: a free player reads one report, then meets the paywall', async ({
  page,
}) => {
  await openNewReport(page, SAMPLE_PLAYERS.tilt.tag);
  await expect(page.getByTestId('plan-step')).toHaveCount(3);
  await expect(page.getByText('You tilt after losses')).toBeVisible();

  await page.getByTestId('plan-step').first().click();
  await page.getByTestId('battle-row').filter({visible: true}).first().click();
  await expect(
    page.getByRole('button', {name: 'Elixir trainer'}),
  ).toBeVisible();
  for (let screenCount = 0; screenCount < 3; screenCount++) {
    await pressLastButton(page, 'Back');
  }

  await pressLastButton(page, 'Coach me');
  await expect(page.getByRole('button', {name: 'Restore'})).toBeVisible();
  await expect(page.getByText(/The next one unlocks/)).toBeVisible();

  await pressLastButton(page, 'Reports');
  await pressLastButton(page, /^Rename Report of/);
  await page.getByRole('textbox', {name: 'Name'}).fill('Tilt week');
  await pressLastButton(page, 'Save');
  await pressLastButton(page, 'Delete Tilt week');
  await pressLastButton(page, 'Delete');
  await expect(page.getByText('No reports yet')).toBeVisible();
});
