/** A phone in memory: stand-in services, and the controls that a test needs over them. */
import { act } from '@testing-library/react-native';

import { createFakePushGateway } from '../../dev/services/fakePushGateway';
import type { Snapshot } from '../../src/api/generated';
import type { RealtimeOptions } from '../../src/services/realtimeClient';
import type { Services } from '../../src/services/services';
import { buildSession, buildSnapshot } from './fixtures';
import { InMemoryApi } from './inMemoryApi';
import { createMemoryUploadStore } from './memoryUploadStore';

export function createDevice(
  snapshot: Partial<Snapshot> = {},
  overrides: Partial<Services> = {},
) {
  const api = new InMemoryApi();
  api.setResponse('POST /auth/login', buildSession());
  api.setResponse('GET /me/snapshot', buildSnapshot(snapshot));

  let token: string | null = null;
  let isOnline = true;
  const sockets = new Set<RealtimeOptions>();
  const pushGateway = createFakePushGateway();
  const uploadStore = createMemoryUploadStore();
  const networkListeners = new Set<(isOnline: boolean) => void>();

  const services: Services = {
    apiUrl: 'http://api.test',
    appVersion: '1.0.0',
    httpAdapter: api.adapter,
    camera: {
      requestPermission: jest.fn(async () => true),
      Viewfinder: () => null,
    },
    crashReporter: { reportError: jest.fn() },
    documentViewer: { openDocument: jest.fn(async () => undefined) },
    downloadCache: {
      getFileUri: jest.fn(async ({ cacheKey }) => `file:///cache/${cacheKey}`),
      deleteFiles: jest.fn(async () => undefined),
    },
    filePicker: { pickFile: jest.fn(async () => null) },
    haptics: { playTick: jest.fn() },
    identityProvider: { requestIdToken: jest.fn(async () => 'id-token') },
    networkMonitor: {
      subscribe(listener) {
        listener(isOnline);
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    notifier: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => undefined),
      scheduleNotification: jest.fn(async () => undefined),
      cancelNotification: jest.fn(async () => undefined),
      cancelAllNotifications: jest.fn(async () => undefined),
      onPress: () => () => undefined,
    },
    pushGateway,
    realtimeClient: {
      connect(options) {
        sockets.add(options);
        return () => sockets.delete(options);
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
    uploadStore,
    openSystemSettings: jest.fn(),
    DateTimePicker: () => null,
    ...overrides,
  };

  return {
    api,
    services,
    uploadStore,
    fireSlipAlert: pushGateway.fireSlipAlert,
    setOnline(value: boolean) {
      isOnline = value;
      act(() => networkListeners.forEach(listener => listener(value)));
    },
    emitEvent: (eventName: string) =>
      act(() => sockets.forEach(socket => socket.onEvent(eventName))),
  };
}

export type Device = ReturnType<typeof createDevice>;
