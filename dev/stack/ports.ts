import {once} from 'node:events';
import {connect} from 'node:net';
import {StackError} from './stackError';

const DEFAULT_PORTS = {
  API_PORT: 8000,
  FAKE_GAME_API_PORT: 8001,
  MAIL_SINK_PORT: 8025,
  METRO_PORT: 8081,
  PREVIEW_PORT: 5173,
};
const MAX_PORT = 65_535;
/** Lets the end-to-end stack run beside the dev stack. */
export const E2E_PORT_OFFSET = 10_000;

export type PortVariable = keyof typeof DEFAULT_PORTS;
export type Ports = Record<PortVariable, number>;

export function readPorts(environment: NodeJS.ProcessEnv, offset = 0): Ports {
  const ports = {...DEFAULT_PORTS};
  for (const variable of Object.keys(ports) as PortVariable[]) {
    const port = Number(environment[variable] || ports[variable]);
    if (!Number.isInteger(port) || port < 1 || port + offset > MAX_PORT) {
      throw new StackError(
        `${variable} must be an integer from 1 to ${MAX_PORT - offset}, got "${environment[variable]}".`,
      );
    }
    ports[variable] = port + offset;
  }
  return ports;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
