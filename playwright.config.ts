import {defineConfig} from '@playwright/test';
import {loadEnvironment} from './dev/stack/loadEnvironment';
import {E2E_PORT_OFFSET, readPorts} from './dev/stack/ports';
import {findChromium} from './e2e/support/findChromium';

const environment = loadEnvironment();
const usesDevStack = Boolean(environment.E2E_USE_DEV_STACK);
const ports = readPorts(environment, usesDevStack ? 0 : E2E_PORT_OFFSET);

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
    baseURL: `http://localhost:${ports.PREVIEW_PORT}`,
    actionTimeout: 30_000,
    hasTouch: true,
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  webServer: usesDevStack
    ? undefined
    : {
        command: 'npm run --silent dev -- --e2e',
        wait: {stdout: /Deckhand is ready/},
        timeout: 600_000,
        gracefulShutdown: {signal: 'SIGINT', timeout: 10_000},
      },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts', testDir: 'e2e'},
    {name: 'benchmark', testMatch: '*.benchmark.ts', testDir: 'e2e'},
    ...SCREEN_SIZES.map(viewport => ({
      name: `screens-${viewport.width}`,
      testMatch: '*.screens.ts',
      testDir: 'e2e/screens',
      use: {viewport, deviceScaleFactor: 1.5},
    })),
  ],
});
