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

export function createRealtimeClient(apiUrl: string): RealtimeClient {
  return {
    connect({ token, orgId, onConnect, onEvent }) {
      const socket = io(apiUrl, {
        auth: { token, orgId },
        transports: ['websocket'],
        forceNew: true,
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      socket.on('connect', onConnect);
      socket.onAny(onEvent);
      // The server has closed this member's room, and only a new handshake joins it again.
      socket.on('access:changed', () => socket.disconnect().connect());
      // socket.io-client reconnects after a transport failure, but not after a refusal.
      socket.on('connect_error', () => {
        if (!socket.active) {
          retryTimer = setTimeout(
            () => socket.connect(),
            REFUSAL_RETRY_DELAY_MS,
          );
        }
      });

      return () => {
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },
  };
}
