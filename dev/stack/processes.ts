import type {PortVariable} from './ports';
import type {StackConfig} from './stackConfig';
import {StackError} from './stackError';

export interface StackProcess {
  name: string;
  command: string;
  cwd?: string;
  portVariable?: PortVariable;
}

const UVICORN =
  'python -m uvicorn --log-level warning --timeout-graceful-shutdown 1';
const CELERY = 'python -m celery --quiet --app deckhand.worker';

export function selectProcesses(config: StackConfig): StackProcess[] {
  const processes = listProcesses(config);
  const names = processes.map(({name}) => name);
  const selectedNames = config.selectedNames ?? names;
  const unknownName = selectedNames.find(name => !names.includes(name));
  if (unknownName !== undefined) {
    throw new StackError(
      `--only: unknown process "${unknownName}". Choose from ${names.join(', ')}.`,
    );
  }
  return processes.filter(({name}) => selectedNames.includes(name));
}

function listProcesses({mode, ports, apiHost}: StackConfig): StackProcess[] {
  const reloadOption = mode === 'e2e' ? '' : '--reload --reload-dir deckhand';
  const processes: (StackProcess | false)[] = [
    {
      name: 'api',
      command: `${UVICORN} dev.main:app --host ${apiHost} --port ${ports.API_PORT} ${reloadOption}`,
      cwd: 'server',
      portVariable: 'API_PORT',
    },
    {
      name: 'worker',
      command: `${CELERY} worker --concurrency 2 --without-mingle --without-gossip`,
      cwd: 'server',
    },
    {
      name: 'beat',
      command: `${CELERY} beat --scheduler celery.beat.Scheduler`,
      cwd: 'server',
    },
    {
      name: 'mail',
      command: 'python -m dev.mail_sink',
      cwd: 'server',
      portVariable: 'MAIL_SINK_PORT',
    },
    mode !== 'real' && {
      name: 'game-api',
      command: `${UVICORN} --factory dev.fake_game_api.main:create_app --port ${ports.FAKE_GAME_API_PORT}`,
      cwd: 'server',
      portVariable: 'FAKE_GAME_API_PORT',
    },
    mode === 'sample' && {
      name: 'top-up',
      command: 'python -m dev top-up',
      cwd: 'server',
    },
    mode !== 'e2e' && {
      name: 'metro',
      // Metro writes its logo and progress bars to stdout, and errors to stderr.
      command: `react-native start --no-interactive --port ${ports.METRO_PORT} > /dev/null`,
      portVariable: 'METRO_PORT',
    },
    {
      name: 'preview',
      command:
        mode === 'e2e'
          ? 'vite build --logLevel error && vite preview --logLevel warn'
          : 'vite --logLevel warn --clearScreen false',
      portVariable: 'PREVIEW_PORT',
    },
  ];
  return processes.filter(stackProcess => stackProcess !== false);
}
