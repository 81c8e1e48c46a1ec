import { io } from 'socket.io-client';

export interface RealtimeOptions {
  token: string;
  orgId: string;
  /** Also called after each reconnection, when events may have been missed. */
  onConnect(): void;
  onEvent(eventName: string): void;
}

export interface RealtimeClient {
  /** Returns the function that disconnects. */
  connect(options: RealtimeOptions): () => void;
}

const REFUSAL_RETRY_DELAY_MS = 15_000;

function openConnection(apiUrl: string, token: string, orgId: string) {
  const listeners = new Set<RealtimeOptions>();
  const socket = io(apiUrl, {
    auth: { token, orgId },
    transports: ['websocket'],
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect', () => listeners.forEach(({ onConnect }) => onConnect()));
  socket.onAny(eventName =>
    listeners.forEach(({ onEvent }) => onEvent(eventName)),
  );
  // The server has closed this member's room, and only a new handshake joins it again.
  socket.on('access:changed', () => socket.disconnect().connect());
  // socket.io-client reconnects after a transport failure, but not after a refusal.
  socket.on('connect_error', () => {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  });

  return {
    listeners,
    close() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
}

/** Callers with the same token and organization share one socket. */
export function createRealtimeClient(apiUrl: string): RealtimeClient {
  const connections = new Map<string, ReturnType<typeof openConnection>>();
  return {
    connect(options) {
      const { token, orgId } = options;
      const key = `${orgId}/${token}`;
      const connection =
        connections.get(key) ?? openConnection(apiUrl, token, orgId);
      connections.set(key, connection);
      connection.listeners.add(options);
      return () => {
        connection.listeners.delete(options);
        if (connection.listeners.size === 0) {
          connection.close();
          connections.delete(key);
        }
      };
    },
  };
}
