import {milliseconds} from 'date-fns/milliseconds';
import {io} from 'socket.io-client';
import type {ServerConnection} from '~/services/services';
import {REQUEST_TIMEOUT_MS} from './client';
import type {ErrorResponse, WarStatus} from './schema';

export const JOIN_RETRY_DELAY_MS = milliseconds({seconds: 30});

const SOCKET_OPTIONS = {
  transports: ['websocket'],
  forceNew: true,
  timeout: REQUEST_TIMEOUT_MS,
  // The delay doubles after each failed attempt, with jitter.
  reconnectionDelay: milliseconds({seconds: 1}),
  reconnectionDelayMax: milliseconds({seconds: 20}),
};

type JoinReply = {status: WarStatus} | {error: ErrorResponse};

interface WarListener {
  onStatus(status: WarStatus): void;
  /** True from the server's acceptance of the join until the connection drops. */
  onLiveChange(isLive: boolean): void;
}

/** Stays in the clan's room, across reconnections, until the returned function is called. */
export function subscribeToWar(
  server: ServerConnection,
  clanTag: string,
  {onStatus, onLiveChange}: WarListener,
): () => void {
  const socket = server.createSocket?.() ?? io(server.url, SOCKET_OPTIONS);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function joinRoom(): void {
    socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emit('join', `war:${clanTag}`, handleJoinReply);
  }

  function handleJoinReply(error: Error | null, reply: JoinReply): void {
    if (!error && 'status' in reply) {
      onStatus(reply.status);
      onLiveChange(true);
    } else if (socket.connected) {
      onLiveChange(false);
      retryTimer = setTimeout(joinRoom, JOIN_RETRY_DELAY_MS);
    }
  }

  function handleConnectionLoss(): void {
    clearTimeout(retryTimer);
    onLiveChange(false);
  }

  socket.on('connect', joinRoom);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.on('war:update', onStatus);

  return () => {
    clearTimeout(retryTimer);
    socket.off();
    socket.disconnect();
  };
}
