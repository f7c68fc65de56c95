import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/findChromium';

const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT ?? 5173}`;
const SCREEN_SIZES = [
  {width: 320, height: 640},
  {width: 390, height: 844},
  {width: 430, height: 932},
];

export default defineConfig({
  timeout: 120_000,
  expect: {timeout: 20_000},
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    hasTouch: true,
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts', testDir: 'e2e'},
    ...SCREEN_SIZES.map(viewport => ({
      name: `screens-${viewport.width}`,
      testMatch: '*.screens.ts',
      testDir: 'e2e/screens',
      use: {viewport, deviceScaleFactor: 1.5},
    })),
  ],
});
