import {expect, it} from '@jest/globals';
import {selectProcesses} from './processes';
import {createStackConfig} from './stackConfig';

function listNames(args: string[], environment = {}) {
  return selectProcesses(createStackConfig(args, environment)).map(
    ({name}) => name,
  );
}

it('keeps sample data out of the database that DATABASE_URL names', () => {
  const DATABASE_URL = 'postgresql://me:secret@/game?host=/tmp';

  expect(createStackConfig([], {DATABASE_URL}).overrides.DATABASE_URL).toBe(
    'postgresql://me:secret@/game_sample?host=/tmp',
  );
});

it('points sample mode at the fake game API, with the crawler off', () => {
  const {overrides} = createStackConfig([], {FAKE_GAME_API_PORT: '9001'});

  expect(overrides).toMatchObject({
    GAME_API_URL: 'http://127.0.0.1:9001/v1',
    CRAWLER_ENABLED: 'false',
  });
});

it('simulates nothing when GAME_API_TOKEN is set', () => {
  const environment = {GAME_API_TOKEN: 'token'};

  const {databaseName, overrides} = createStackConfig([], environment);

  expect([databaseName, overrides.GAME_API_URL]).toEqual([
    'deckhand',
    undefined,
  ]);
  expect(listNames([], environment)).not.toContain('game-api');
  expect(listNames([], environment)).not.toContain('top-up');
});

it('refuses to reset a database of real battles', () => {
  expect(() =>
    createStackConfig(['--reset'], {GAME_API_TOKEN: 'token'}),
  ).toThrow('only the sample database');
});

it('isolates the end-to-end stack from the dev stack and the real game API', () => {
  const config = createStackConfig(['--e2e'], {GAME_API_TOKEN: 'token'});

  expect(config).toMatchObject({
    databaseName: 'deckhand_e2e',
    shouldReset: true,
    overrides: {
      PREVIEW_PORT: '15173',
      GAME_API_URL: 'http://127.0.0.1:18001/v1',
    },
  });
});

it('starts only the named processes', () => {
  expect(listNames(['--only', 'preview, api'])).toEqual(['api', 'preview']);
});

it.each([
  [['--only', 'apu'], {}, 'unknown process "apu"'],
  [['--fast'], {}, "Unknown option '--fast'"],
  [[], {API_PORT: 'http'}, 'API_PORT must be an integer'],
  [[], {DATABASE_URL: 'deckhand'}, 'DATABASE_URL must have the form'],
])('names the cause of bad input %j %j', (args, environment, message) => {
  expect(() => listNames(args, environment)).toThrow(message);
});
