import { v4 as createUuid } from 'uuid';

import type { PushGateway, PushHandler } from '../../src/services/pushGateway';

type SlipKind =
  'task_overdue' | 'cascade_overdue' | 'task_postponed_twice' | 'goal_at_risk';

export interface FakePushGateway extends PushGateway {
  /** Delivers an alert about the task, cascade or goal, while a token is registered. */
  fireSlipAlert(resourceId: string, kind?: SlipKind): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<PushHandler>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return () => (isRegistered = false);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliverMessages: async () => undefined,
    async fireSlipAlert(resourceId, kind = 'task_overdue') {
      const message = {
        id: createUuid(),
        kind,
        resourceId,
        createdAt: new Date().toISOString(),
      };
      if (isRegistered) {
        await Promise.all([...handlers].map(handler => handler(message)));
      }
    },
  };
}
