/** Reads and fills the preview's stored write queue. */
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TaskRead } from '../../src/api/generated';
import type { QueuedWrite } from '../../src/sync/writeTypes';
import { getDate } from './server';

type NewWrite = Pick<QueuedWrite, 'kind' | 'payload'>;

export function buildCompletion(task: TaskRead): NewWrite {
  return {
    kind: 'completeTask',
    payload: { task, clientTimestamp: new Date().toISOString() },
  };
}

/** Postpones a task that is due in `dueInDays` by one day. */
export function buildPostpone(task: TaskRead, dueInDays: number): NewWrite {
  const body = {
    id: randomUUID(),
    expectedDueDate: getDate(dueInDays),
    toDate: getDate(dueInDays + 1),
    reason: 'Waiting for parts',
    clientTimestamp: new Date().toISOString(),
  };
  return { kind: 'postponeTask', payload: { task, body, author: task.owner } };
}

/** Stores the writes as the app would have while offline. The next start finds them. */
export async function storeQueuedWrites(
  page: Page,
  writes: NewWrite[],
): Promise<void> {
  await page.waitForFunction(
    () => JSON.parse(localStorage.session ?? '{}').user,
  );
  await page.evaluate(newWrites => {
    const { user, orgId } = JSON.parse(localStorage.session);
    newWrites.forEach((write, sequence) => {
      const id = crypto.randomUUID();
      localStorage.setItem(
        `queue/${id}`,
        JSON.stringify({ ...write, id, sequence, userId: user.id, orgId }),
      );
    });
  }, writes);
}

/** Counts pending and rejected writes. */
export function countStoredWrites(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      Object.keys(localStorage).filter(key => key.startsWith('queue/')).length,
  );
}
