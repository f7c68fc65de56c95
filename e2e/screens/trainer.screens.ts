import {writeFileSync} from 'node:fs';
import {captureScreen, test} from '../support/fixtures';
import {
  openTrainer,
  playFirstCard,
  shareImage,
  skipSeconds,
  startRound,
} from '../support/trainer';

test('trainer, practice round and result', async ({page}) => {
  await openTrainer(page);
  await captureScreen(page, 'trainer');
  writeFileSync('screenshots/trainer-shared-image.png', await shareImage(page));

  await startRound(page);
  await skipSeconds(page, 6);
  await playFirstCard(page);
  await playFirstCard(page);
  await captureScreen(page, 'trainer-round-incoming');
  await skipSeconds(page, 7.2);
  await captureScreen(page, 'trainer-round-defend');
  await page.getByRole('button', {name: 'Pause'}).click();
  await captureScreen(page, 'trainer-round-paused');
  await page.getByRole('button', {name: 'Resume'}).click();

  for (let playCount = 0; playCount < 7; playCount++) {
    await skipSeconds(page, 6.5);
    await playFirstCard(page);
  }
  await skipSeconds(page, 6);
  await page.getByRole('slider', {name: 'Timeline'}).click();
  await skipSeconds(page, 1);
  await captureScreen(page, 'trainer-result');
});
