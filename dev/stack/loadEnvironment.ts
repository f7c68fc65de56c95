import {existsSync} from 'node:fs';

/** Returns the process environment with `.env` added. Variables that are already set win. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}
