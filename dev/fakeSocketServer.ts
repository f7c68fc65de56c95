import type {Socket} from 'socket.io-client';
import {callApi} from '~/api/client';
import type {WarStatus} from '~/api/schema';

type Listener = (...values: unknown[]) => void;

/** The part of socket.io-client's `Socket` that the app uses. */
class FakeSocket {
  connected = false;
  room: string | null = null;
  private readonly listenerByEvent = new Map<string, Listener>();

  constructor(private readonly server: FakeSocketServer) {}

  on(event: string, listener: Listener): void {
    this.listenerByEvent.set(event, listener);
  }

  off(): void {
    this.listenerByEvent.clear();
  }

  timeout(): this {
    return this;
  }

  emit(_event: 'join', room: string, acknowledge: Listener): void {
    this.server.answerJoin(room).then(
      status => {
        this.room = room;
        acknowledge(null, {status});
      },
      ({message}) => acknowledge(null, {error: {code: 'refused', message}}),
    );
  }

  disconnect(): void {
    this.connected = false;
    this.server.sockets.delete(this);
  }

  setConnected(isConnected: boolean): void {
    this.connected = isConnected;
    this.room = null;
    this.dispatchEvent(isConnected ? 'connect' : 'disconnect');
  }

  dispatchEvent(event: string, ...values: unknown[]): void {
    this.listenerByEvent.get(event)?.(...values);
  }
}

/** A Socket.IO stub that emits `war:update`. A join is answered with the fake server's status. */
export class FakeSocketServer {
  readonly sockets = new Set<FakeSocket>();
  isFull = false;
  private isReachable = true;

  readonly createSocket = (): Socket => {
    const socket = new FakeSocket(this);
    this.sockets.add(socket);
    // The caller adds its listeners first.
    Promise.resolve().then(() => socket.setConnected(this.isReachable));
    return socket as unknown as Socket;
  };

  /** False drops every socket; true reconnects them, as the client's retries would. */
  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.sockets.forEach(socket => socket.setConnected(isReachable));
  }

  emitUpdate(status: WarStatus): void {
    for (const socket of this.sockets) {
      if (socket.room === `war:${status.clanTag}`) {
        socket.dispatchEvent('war:update', status);
      }
    }
  }

  async answerJoin(room: string): Promise<WarStatus> {
    if (this.isFull) {
      throw new Error('The fake socket server has no free room.');
    }
    const tag = room.replace('war:', '');
    return callApi('get', '/clans/{tag}/war', {path: {tag}});
  }
}
