/** A phone in memory: stand-in services, and the controls that a test needs over them. */
import { act } from '@testing-library/react-native';

import type { Snapshot } from '../../src/api/generated';
import type { RealtimeOptions } from '../../src/services/realtimeClient';
import type { Services } from '../../src/services/services';
import { buildSession, buildSnapshot } from './fixtures';
import { InMemoryApi } from './inMemoryApi';

export function createDevice(
  snapshot: Partial<Snapshot> = {},
  overrides: Partial<Services> = {},
) {
  const api = new InMemoryApi();
  api.setResponse('POST /auth/login', buildSession());
  api.setResponse('GET /me/snapshot', buildSnapshot(snapshot));

  let token: string | null = null;
  let isOnline = true;
  let socket: RealtimeOptions | undefined;
  const networkListeners = new Set<(isOnline: boolean) => void>();

  const services: Services = {
    apiUrl: 'http://api.test',
    appVersion: '1.0.0',
    httpAdapter: api.adapter,
    crashReporter: { reportError: jest.fn() },
    haptics: { playTick: jest.fn() },
    identityProvider: { requestIdToken: jest.fn(async () => 'id-token') },
    networkMonitor: {
      subscribe(listener) {
        listener(isOnline);
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    realtimeClient: {
      connect(options) {
        socket = options;
        return () => (socket = undefined);
      },
    },
    tokenStore: {
      readToken: async () => token,
      async writeToken(value) {
        token = value;
      },
      async deleteToken() {
        token = null;
      },
    },
    DateTimePicker: () => null,
    ...overrides,
  };

  return {
    api,
    services,
    setOnline(value: boolean) {
      isOnline = value;
      act(() => networkListeners.forEach(listener => listener(value)));
    },
    emitEvent: (eventName: string) => act(() => socket?.onEvent(eventName)),
  };
}

export type Device = ReturnType<typeof createDevice>;
