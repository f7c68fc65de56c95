import {SAMPLE_PLAYERS} from '../../e2e/support/samplePlayers';
import type {StackProcess} from './processes';
import type {StackConfig} from './stackConfig';

const LABEL_WIDTH = 11;

/** The text printed once every process accepts connections. */
export function formatSummary(
  {mode, ports, apiHost, databaseName}: StackConfig,
  processes: StackProcess[],
): string {
  const isRunning = (name: string): boolean =>
    processes.some(stackProcess => stackProcess.name === name);
  const dataSource = mode === 'real' ? 'real battles' : 'simulated battles';
  const lines = [
    '\nDeckhand is ready. Ctrl-C stops it.\n',
    isRunning('preview') &&
      formatRow('Preview', `http://localhost:${ports.PREVIEW_PORT}`),
    isRunning('api') &&
      formatRow('API', `http://${apiHost}:${ports.API_PORT}/docs`),
    isRunning('metro') && formatRow('Phone', 'npm run android, or npm run ios'),
    formatRow('Database', `${databaseName} (${dataSource})`),
    ...(isRunning('game-api') ? formatSamplePlayers() : []),
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

function formatSamplePlayers(): string[] {
  return [
    '\nSample player tags:\n',
    ...Object.values(SAMPLE_PLAYERS).map(({tag, description}) =>
      formatRow(tag, description),
    ),
  ];
}

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}
