import type {Page} from '@playwright/test';
import {
  filterMapByCard,
  openArchetypeMap,
  openCard,
  openCards,
} from './support/cardScreens';
import {expect, test} from './support/fixtures';

type TouchPoints = {x: number; y: number}[];

/** Moves each finger from its position in `start` to its position in `end`. */
async function dragFingers(
  page: Page,
  start: TouchPoints,
  end: TouchPoints,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: start.map(({x, y}, id) => ({
        id,
        x: x + ((end[id]!.x - x) * step) / 10,
        y: y + ((end[id]!.y - y) * step) / 10,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

function readLabels(
  page: Page,
): Promise<{name: string; x: number; isClipped: boolean}[]> {
  return page.getByTestId('mapLabel').evaluateAll(labels =>
    labels.map(label => ({
      name: label.textContent ?? '',
      x: label.getBoundingClientRect().x,
      isClipped:
        label.scrollWidth > label.clientWidth ||
        label.scrollHeight > label.clientHeight + 4,
    })),
  );
}

test('a player finds a card, reads a day on its chart and opens a top deck', async ({
  page,
}) => {
  await openCards(page);
  await openCard(page, 'Hog Rider');
  const chart = page.getByRole('slider', {name: 'Daily usage'});
  const latestReadOut = await chart.getAttribute('aria-valuetext');

  await chart.tap({position: {x: 100, y: 50}});

  await expect(chart).not.toHaveAttribute('aria-valuetext', latestReadOut!);
  await page.getByTestId('deckRow').filter({visible: true}).first().click();
  await expect(page.getByRole('button', {name: 'Copy to game'})).toBeVisible();
});

test('a player taps an archetype on the map and copies one of its decks', async ({
  page,
}) => {
  await openArchetypeMap(page);
  await expect(page.getByRole('button', {name: /^You: /})).toBeVisible();
  expect((await readLabels(page)).filter(label => label.isClipped)).toEqual([]);

  // Labels let touches through to the plot, which fails Playwright's hit check.
  await page.getByTestId('mapLabel').first().tap({force: true});
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', {name: /^Copy/}).first().click();

  await expect(sheet.getByText('Deck link copied')).toBeVisible();
});

test('the map follows a pinch and a drag', async ({page}) => {
  const plot = (await (await openArchetypeMap(page)).boundingBox())!;
  const x = plot.x + plot.width / 2;
  const y = plot.y + plot.height / 2;

  await dragFingers(
    page,
    [
      {x: x - 30, y},
      {x: x + 30, y},
    ],
    [
      {x: x - 90, y},
      {x: x + 90, y},
    ],
  );
  await expect(page.getByRole('button', {name: 'Zoom out'})).toBeEnabled();
  const zoomedLabels = await readLabels(page);
  await dragFingers(page, [{x, y}], [{x: x + 80, y}]);

  await expect.poll(() => readLabels(page)).not.toEqual(zoomedLabels);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the card filter lists decks built around that card', async ({page}) => {
  await openArchetypeMap(page);

  await filterMapByCard(page, 'Balloon');

  await expect(
    page.getByRole('heading', {name: 'Decks with Balloon'}),
  ).toBeVisible();
  await expect(
    page.getByTestId('deckRow').filter({visible: true}).first(),
  ).toContainText('Balloon');
});
