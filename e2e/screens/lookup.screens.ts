import {captureScreen, test} from '../support/fixtures';
import {ERROR_TAGS, SAMPLE_PLAYERS} from '../support/samplePlayers';
import {lookUpPlayer, openLookup} from '../support/stats';

test('player lookup', async ({page, context}) => {
  await openLookup(page);
  await captureScreen(page, 'lookup');
  await lookUpPlayer(page, ERROR_TAGS.notFound);
  await page.getByText('No player found for this tag').waitFor();
  await captureScreen(page, 'lookup-not-found');
  await lookUpPlayer(page, SAMPLE_PLAYERS.noBattles.tag);
  await page.getByText('No recent battles').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lookup-profile-no-battles');
  await page.getByRole('button', {name: 'Back'}).last().click();
  await context.setOffline(true);
  await captureScreen(page, 'lookup-offline');
});

test('player profile', async ({page}) => {
  await openLookup(page, SAMPLE_PLAYERS.winningRun.tag);
  await lookUpPlayer(page, SAMPLE_PLAYERS.ranked.tag);
  await page.getByTestId('deckResults').first().waitFor();
  await captureScreen(page, 'lookup-profile');
  await page
    .getByRole('heading', {name: 'Recent decks'})
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'lookup-profile-battles');
  await page.getByRole('button', {name: 'Back'}).last().click();
  await captureScreen(page, 'lookup-recent');
});
