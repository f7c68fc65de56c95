import sharp from 'sharp';
import {expect, test} from './support/fixtures';
import {
  openTrainer,
  playFirstCard,
  shareImage,
  skipSeconds,
  startRound,
} from './support/trainer';

const SHARED_IMAGE_FORMAT = {format: 'png', width: 1080, height: 1080};

test('a player goes from Session to a shared image of a battle’s elixir score', async ({
  page,
}) => {
  await openTrainer(page);

  const image = await shareImage(page);

  expect(await sharp(image).metadata()).toMatchObject(SHARED_IMAGE_FORMAT);
});

test('a player finishes a practice round and shares its score', async ({
  page,
}) => {
  await openTrainer(page);
  await startRound(page);
  await skipSeconds(page, 20);
  await playFirstCard(page);
  await skipSeconds(page, 45);
  await expect(page.getByText('0:14 · Leak')).toBeVisible();

  const image = await shareImage(page);

  expect(await sharp(image).metadata()).toMatchObject(SHARED_IMAGE_FORMAT);
});
