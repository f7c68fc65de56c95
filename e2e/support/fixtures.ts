import {randomInt} from 'node:crypto';
import {test as base, expect, type Page} from '@playwright/test';

// Chromium logs every failed request itself, including the failures that tests provoke.
const BROWSER_NETWORK_MESSAGE =
  /Failed to load resource|WebSocket connection to|GL Driver Message/;
// React logs this in dev mode only, for the SVG of react-native-circular-progress.
const PROGRESS_RING_MESSAGE = /Invalid DOM property.*transform-origin/s;
const IGNORED_MESSAGES = [BROWSER_NETWORK_MESSAGE, PROGRESS_RING_MESSAGE];

/** Playwright's `test`, failing on any console error, console warning or uncaught exception. */
export const test = base.extend({
  // Each test is its own client, so the server's per-address rate limits do not span tests.
  extraHTTPHeaders: async ({extraHTTPHeaders}, runTest) => {
    const clientAddress = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
    await runTest({...extraHTTPHeaders, 'X-Forwarded-For': clientAddress});
  },
  page: async ({page}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      const isIgnored = IGNORED_MESSAGES.some(pattern =>
        pattern.test(message.text()),
      );
      if (isProblem && !isIgnored) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export {expect};

/** Opens the app past onboarding, with `playerTag` linked if given. */
export async function openApp(
  page: Page,
  {playerTag = null as string | null} = {},
): Promise<void> {
  await seedStore(page, 'profile', {playerTag, hasFinishedOnboarding: true});
  await page.goto('/');
}

/** Gives a persisted store its state before the app first starts. A reload keeps later changes. */
export async function seedStore(
  page: Page,
  name: string,
  state: object,
  version = 1,
): Promise<void> {
  await page.addInitScript(
    ([key, json]) => {
      // Init scripts also run on about:blank, where reading localStorage throws.
      if (location.protocol === 'http:') {
        localStorage.setItem(key, localStorage.getItem(key) ?? json);
      }
    },
    [name, JSON.stringify({state, version})] as const,
  );
}

export async function openTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', {name, exact: true});
  // A toast slides in across the tab bar and can take the click.
  await expect(async () => {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true', {timeout: 3000});
  }).toPass();
}

/** Saves `screenshots/<width>/<name>.png` once fonts, images and springs have settled. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(600);
  await page.screenshot({
    path: `screenshots/${page.viewportSize()?.width}/${name}.png`,
  });
}

/** Scrolls `heading` to the top, then captures the screen. */
export async function captureSection(
  page: Page,
  heading: string,
  name: string,
): Promise<void> {
  await page
    .getByRole('heading', {name: heading})
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}
