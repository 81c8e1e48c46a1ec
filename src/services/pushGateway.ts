import axios, { type AxiosAdapter } from 'axios';
import { AppState } from 'react-native';

import { buildAuthHeaders } from '../api/client';
import type { NotificationRead, PageNotificationRead } from '../api/generated';
import { claimUndeliveredIds } from '../repositories/notificationLog';
import type { BackgroundScheduler } from './backgroundFetch';
import type { RealtimeClient } from './realtimeClient';

/** Identifies the recipient. With no push vendor, that is the session and its organization. */
export interface PushToken {
  sessionToken: string;
  orgId: string;
}

/** Carries no user content. */
export type PushMessage = Pick<
  NotificationRead,
  'id' | 'kind' | 'resourceId' | 'createdAt'
>;

export type PushHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Starts delivery. Returns the function that stops it. */
  register(token: PushToken): () => void;
  /** Returns the function that removes the handler. */
  onMessage(handler: PushHandler): () => void;
  /** Delivers what is waiting, once and without a registration. */
  deliverMessages(token: PushToken): Promise<void>;
}

interface PushGatewayOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  realtimeClient: RealtimeClient;
  backgroundScheduler: BackgroundScheduler;
}

const REQUEST_TIMEOUT_MS = 15_000;
const PAGE_SIZE = 100;
/** After a long absence only the latest messages are delivered; the inbox lists the rest. */
const MAX_MESSAGES_PER_DELIVERY = 5;

/** Delivers each unread notification once: on a Socket.IO event, on resume and in the background. */
export function createPushGateway({
  apiUrl,
  httpAdapter,
  realtimeClient,
  backgroundScheduler,
}: PushGatewayOptions): PushGateway {
  const handlers = new Set<PushHandler>();

  /** A failed request returns nothing: the notifications stay unread for the next delivery. */
  function fetchUnread({
    sessionToken,
    orgId,
  }: PushToken): Promise<NotificationRead[]> {
    return axios
      .get<PageNotificationRead>('/notifications', {
        baseURL: apiUrl,
        adapter: httpAdapter,
        timeout: REQUEST_TIMEOUT_MS,
        headers: buildAuthHeaders(sessionToken, orgId),
        params: { unread: true, limit: PAGE_SIZE },
      })
      .then(
        response => response.data.items,
        () => [],
      );
  }

  async function deliverMessages(token: PushToken): Promise<void> {
    const unread = await fetchUnread(token);
    if (handlers.size === 0) {
      return;
    }
    const newIds = await claimUndeliveredIds(unread.map(({ id }) => id));
    const latest = unread
      .filter(({ id }) => newIds.includes(id))
      .slice(0, MAX_MESSAGES_PER_DELIVERY);
    for (const { id, kind, resourceId, createdAt } of latest.reverse()) {
      await Promise.all(
        [...handlers].map(handler =>
          handler({ id, kind, resourceId, createdAt }),
        ),
      );
    }
  }

  return {
    deliverMessages,
    register(token) {
      const deliver = () => deliverMessages(token);
      const disconnect = realtimeClient.connect({
        token: token.sessionToken,
        orgId: token.orgId,
        onConnect: deliver,
        onEvent: eventName => eventName === 'notification:created' && deliver(),
      });
      const subscription = AppState.addEventListener(
        'change',
        appState => appState === 'active' && deliver(),
      );
      const stopBackgroundTask = backgroundScheduler.subscribe(deliver);
      return () => {
        disconnect();
        subscription.remove();
        stopBackgroundTask();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
