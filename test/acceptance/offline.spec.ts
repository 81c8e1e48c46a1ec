import { expect } from '@playwright/test';

import { API_PORT } from '../browser/addresses';
import { findText, openTab, pressButton, signIn, test } from '../browser/app';
import {
  buildCompletion,
  buildPostpone,
  countStoredWrites,
  storeQueuedWrites,
} from '../browser/queue';
import {
  createOrganization,
  createTask,
  getDate,
  getTask,
} from '../browser/server';

const DUE_IN_DAYS = [3, 4, 5];

/** A seeded generator of numbers from 0 to 1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

test('each queued write applies once despite lost responses and a restart', async ({
  page,
}) => {
  test.slow();
  const { Ada } = await createOrganization({ Ada: null });
  const tasks = await Promise.all(
    Array.from({ length: 6 }, () => createTask(Ada, { dueDate: getDate(3) })),
  );
  const writes = tasks.flatMap(task => [
    ...DUE_IN_DAYS.map(days => buildPostpone(task, days)),
    buildCompletion(task),
  ]);
  const getRandom = createRandom(2027);
  let lostCount = 0;
  await page.route(/\/(postpones|complete)$/, async route => {
    const response = await route.fetch();
    const isLost = getRandom() < 0.35;
    lostCount += Number(isLost);
    await (isLost ? route.abort() : route.fulfill({ response }));
  });
  await signIn(page, Ada);
  await storeQueuedWrites(page, writes);

  await page.reload();
  await expect
    .poll(() => countStoredWrites(page), { intervals: [20], timeout: 60_000 })
    .toBeLessThan(writes.length - 4);
  await page.reload();
  await expect
    .poll(() => countStoredWrites(page), { timeout: 120_000 })
    .toBe(0);

  const storedTasks = await Promise.all(
    tasks.map(({ id }) => getTask(Ada, id)),
  );
  expect(lostCount).toBeGreaterThan(0);
  expect(storedTasks.map(task => [task.status, task.postpones.length])).toEqual(
    tasks.map(() => ['done', DUE_IN_DAYS.length]),
  );
});

test('a restart shows cached screens while the server does not answer', async ({
  page,
}) => {
  const { Ada } = await createOrganization({ Ada: null });
  await createTask(Ada, {
    title: 'Count the stock',
    description: 'All three stores',
  });
  await signIn(page, Ada);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Count the stock'),
  );
  await page.route(new RegExp(`:${API_PORT}/`), () => undefined);

  await page.reload();
  await openTab(page, 'Tasks');
  await pressButton(page, /Count the stock/);

  await expect(findText(page, 'All three stores')).toBeVisible();
});
