/** Entry point of `npm run dev`. docs/development.md describes the options. */
import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';
import {PassThrough} from 'node:stream';
import {setTimeout} from 'node:timers/promises';
import {createChildEnvironment} from './stack/childEnvironment';
import {loadEnvironment} from './stack/loadEnvironment';
import {isPortInUse} from './stack/ports';
import {selectProcesses} from './stack/processes';
import {createStackConfig, type StackConfig} from './stack/stackConfig';
import {StackError} from './stack/stackError';
import {formatSummary} from './stack/summary';

const POLL_INTERVAL_MS = 200;
const KILL_TIMEOUT_MS = 5000;

async function startDevStack(): Promise<void> {
  const config = createStackConfig(process.argv.slice(2), loadEnvironment());
  const processes = selectProcesses(config);
  const portVariables = processes.flatMap(
    ({portVariable}) => portVariable ?? [],
  );
  for (const variable of portVariables) {
    if (await isPortInUse(config.ports[variable])) {
      throw new StackError(
        `Port ${config.ports[variable]} is in use. Stop its process or change ${variable}.`,
      );
    }
  }

  const env = createChildEnvironment(config);
  prepareDatabase(config, env);
  const {result} = concurrently(
    processes.map(stackProcess => ({...stackProcess, env})),
    {
      outputStream: createOutputStream(),
      prefix: 'name',
      prefixColors: ['auto'],
      killOthersOn: ['failure'],
      killTimeout: KILL_TIMEOUT_MS,
    },
  );
  Promise.all(
    portVariables.map(variable => waitForPort(config.ports[variable])),
  ).then(() => console.log(formatSummary(config, processes)));
  await result.catch(() => process.exit(1));
  process.exit(0);
}

/** Exits if `python -m dev prepare` fails; that command prints the cause. */
function prepareDatabase(config: StackConfig, env: NodeJS.ProcessEnv): void {
  const options = [
    ...(config.shouldReset ? ['--reset'] : []),
    ...(config.mode === 'real' ? [] : ['--simulate']),
  ];
  const {status} = spawnSync('python', ['-m', 'dev', 'prepare', ...options], {
    cwd: 'server',
    env,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Discards output after Ctrl-C: the interrupted servers only print tracebacks. */
function createOutputStream(): PassThrough {
  const stream = new PassThrough();
  stream.pipe(process.stdout);
  process.once('SIGINT', () => stream.unpipe().resume());
  return stream;
}

async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

startDevStack().catch(error => {
  console.error(
    error instanceof StackError ? `Error: ${error.message}` : error,
  );
  process.exit(1);
});
