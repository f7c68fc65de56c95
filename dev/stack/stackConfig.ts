import {parseArgs} from 'node:util';
import {E2E_PORT_OFFSET, readPorts, type Ports} from './ports';
import {StackError} from './stackError';

const DEFAULT_DATABASE_URL = 'postgresql:///deckhand';

/** `real` uses the game's API; `sample` and `e2e` use the fake one, each with its own database. */
export type StackMode = 'real' | 'sample' | 'e2e';

export interface StackConfig {
  mode: StackMode;
  shouldReset: boolean;
  /** The value of `--only`; null selects every process. */
  selectedNames: string[] | null;
  ports: Ports;
  apiHost: string;
  databaseName: string;
  /** Variables that every child process gets on top of the inherited environment. */
  overrides: Record<string, string>;
}

export function createStackConfig(
  args: string[],
  environment: NodeJS.ProcessEnv,
): StackConfig {
  const options = parseOptions(args);
  const devMode = environment.GAME_API_TOKEN ? 'real' : 'sample';
  const mode = options.e2e ? 'e2e' : devMode;
  if (options.reset && mode === 'real') {
    throw new StackError(
      '--reset rebuilds only the sample database. Unset GAME_API_TOKEN to use it.',
    );
  }
  const ports = readPorts(environment, mode === 'e2e' ? E2E_PORT_OFFSET : 0);
  const databaseUrl = addDatabaseSuffix(
    environment.DATABASE_URL || DEFAULT_DATABASE_URL,
    mode === 'real' ? '' : `_${mode}`,
  );
  return {
    mode,
    shouldReset: options.reset || mode === 'e2e',
    selectedNames: options.only?.split(',').map(name => name.trim()) ?? null,
    ports,
    apiHost: environment.API_HOST || '127.0.0.1',
    databaseName: databaseUrl.name,
    overrides: {
      ...Object.fromEntries(
        Object.entries(ports).map(([name, port]) => [name, String(port)]),
      ),
      DATABASE_URL: databaseUrl.url,
      LOG_LEVEL: environment.LOG_LEVEL || 'WARNING',
      LOG_FORMAT: 'text',
      PYTHONUNBUFFERED: '1',
      // Container images often set this; each process would then recompile every package.
      PYTHONDONTWRITEBYTECODE: '',
      // Celery prints eight lines about this in a container that runs as root.
      PYTHONWARNINGS: "ignore:You're running the worker with superuser",
      ...(environment.SMTP_HOST && mode !== 'e2e'
        ? {}
        : getMailSinkOverrides(ports)),
      ...(mode === 'real' ? {} : getSampleOverrides(ports)),
    },
  };
}

function getMailSinkOverrides(ports: Ports): Record<string, string> {
  return {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.MAIL_SINK_PORT),
    SMTP_SECURITY: 'none',
    MAIL_SENDER: 'deckhand@example.com',
  };
}

function getSampleOverrides(ports: Ports): Record<string, string> {
  return {
    GAME_API_URL: `http://127.0.0.1:${ports.FAKE_GAME_API_PORT}/v1`,
    GAME_API_TOKEN: 'sample-token',
    // Crawled logs of the fake game API would distort the simulated statistics.
    CRAWLER_ENABLED: 'false',
    // Each end-to-end test sends its own client address through the preview's proxy.
    FORWARDED_ALLOW_IPS: '127.0.0.1',
  };
}

function parseOptions(args: string[]): {
  only?: string;
  reset: boolean;
  e2e: boolean;
} {
  try {
    return parseArgs({
      args,
      options: {
        only: {type: 'string'},
        reset: {type: 'boolean', default: false},
        e2e: {type: 'boolean', default: false},
      },
    }).values;
  } catch (error) {
    throw new StackError(
      `${(error as Error).message}. Options: --only NAME,NAME and --reset.`,
    );
  }
}

// `URL` rejects the libpq form with a user and no host, `postgresql://user@/name`.
function addDatabaseSuffix(
  databaseUrl: string,
  suffix: string,
): {url: string; name: string} {
  const match = /^(postgresql[^/]*\/\/[^/]*\/)([^?]+)(.*)$/.exec(databaseUrl);
  if (!match) {
    throw new StackError(
      'DATABASE_URL must have the form postgresql://user:password@host/database.',
    );
  }
  const [, server, name, query] = match;
  return {url: `${server}${name}${suffix}${query}`, name: `${name}${suffix}`};
}
