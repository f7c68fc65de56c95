import {spawnSync} from 'node:child_process';
import path from 'node:path';
import type {StackConfig} from './stackConfig';
import {StackError} from './stackError';

/** The stack's settings, with the server's virtual environment and npm's binaries on PATH. */
export function createChildEnvironment(config: StackConfig): NodeJS.ProcessEnv {
  const directories = [
    path.dirname(findServerPython()),
    path.resolve('node_modules/.bin'),
    process.env.PATH,
  ];
  return {
    ...process.env,
    ...config.overrides,
    PATH: directories.join(path.delimiter),
  };
}

function findServerPython(): string {
  const {status, stdout} = spawnSync(
    'poetry',
    ['-C', 'server', 'env', 'info', '--executable'],
    {encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new StackError(
      "The server's packages are missing. Install Poetry 2 and run `poetry -C server install`.",
    );
  }
  return path.resolve('server', stdout.trim());
}
