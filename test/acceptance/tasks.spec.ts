import { expect } from '@playwright/test';

import {
  fillField,
  findText,
  openTab,
  pressButton,
  signIn,
  test,
} from '../browser/app';
import {
  callApi,
  createEmailDomain,
  createOrganization,
  createTask,
  getDate,
  getTask,
} from '../browser/server';

test('check 1: a new user in an empty organization sees four empty cards', async ({
  page,
}) => {
  const { Nora } = await createOrganization({ Nora: null });

  await signIn(page, Nora);

  await expect(findText(page, 'No Pulse to answer right now.')).toBeVisible();
  await expect(findText(page, 'No 1:1s planned yet.')).toBeVisible();
  await expect(
    findText(page, 'Updates from your team will show here.'),
  ).toBeVisible();
  await expect(findText(page, 'Nothing on your list right now.')).toBeVisible();
});

test('check 4: a task is postponed only to a later date, and keeps its history', async ({
  page,
}) => {
  const { Ada } = await createOrganization({ Ada: null });
  const task = await createTask(Ada, {
    title: 'Count the stock',
    dueDate: '2090-03-10',
  });
  await signIn(page, Ada);
  await pressButton(page, /Count the stock/);
  await pressButton(page, 'Postpone');
  await fillField(page, 'Reason', 'Scanner is broken');
  await pressButton(page, 'Pick a date');

  await page.getByLabel('New date').fill('2090-03-08');
  await pressButton(page, 'Postpone to 8 Mar');
  await expect(findText(page, 'Choose a date after 10 Mar')).toBeVisible();

  await page.getByLabel('New date').fill('2090-03-15');
  await pressButton(page, 'Postpone to 15 Mar');
  await expect(findText(page, '10 Mar 2090 → 15 Mar 2090')).toBeVisible();
  await expect
    .poll(async () => (await getTask(Ada, task.id)).postpones)
    .toMatchObject([
      {
        fromDate: '2090-03-10',
        toDate: '2090-03-15',
        reason: 'Scanner is broken',
      },
    ]);
});

test('check 9: a task completed offline reaches the server on reconnection', async ({
  page,
  context,
}) => {
  const { Ada } = await createOrganization({ Ada: null });
  const task = await createTask(Ada, { title: 'Count the stock' });
  await signIn(page, Ada);

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Count the stock' }).click();
  await expect(findText(page, 'Offline – changes will sync')).toBeVisible();
  await expect(findText(page, 'Waiting to sync')).toBeVisible();
  expect((await getTask(Ada, task.id)).status).toBe('open');

  await context.setOffline(false);
  await expect
    .poll(async () => (await getTask(Ada, task.id)).status)
    .toBe('done');
});

test('check 12: switching organization shows only the second one’s data', async ({
  page,
}) => {
  const emailDomain = createEmailDomain();
  const first = await createOrganization(
    { Ada: null },
    { name: 'Acme', emailDomain },
  );
  const second = await createOrganization(
    { Ada: null },
    { name: 'Globex', emailDomain },
  );
  await createTask(first.Ada, { title: 'Task at Acme' });
  await createTask(second.Ada, { title: 'Task at Globex' });
  await signIn(page, first.Ada);
  await expect(findText(page, 'Task at Acme')).toBeVisible();

  await pressButton(page, 'switch organization');
  await page.getByRole('radio', { name: 'Globex' }).click();

  await expect(findText(page, 'Task at Globex')).toBeVisible();
  await expect(page.getByText('Task at Acme')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Task at Acme');
});

test('a task created in the app for a report reaches them', async ({
  page,
}) => {
  const { Mia, Rob } = await createOrganization({ Mia: null, Rob: 'Mia' });
  await signIn(page, Mia);
  await openTab(page, 'Tasks');

  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Order gift cards');
  await page.getByRole('button', { name: 'You', exact: true }).click();
  await page.getByRole('radio', { name: 'Rob' }).click();
  await pressButton(page, 'Create task');

  await expect(findText(page, 'Following 1')).toBeVisible();
  await expect
    .poll(() => callApi(Rob, 'GET', '/tasks'))
    .toMatchObject({ items: [{ title: 'Order gift cards' }] });
});

test('another user’s change appears without a refresh', async ({ page }) => {
  const { Mia, Rob } = await createOrganization({ Mia: null, Rob: 'Mia' });
  await signIn(page, Rob);

  await createTask(Mia, { title: 'Order gift cards', ownerId: Rob.id });

  await expect(findText(page, 'Order gift cards')).toBeVisible();
});

test('an offline postpone yields to the manager’s, and the user is told', async ({
  page,
  context,
}) => {
  const { Mia, Rob } = await createOrganization({ Mia: null, Rob: 'Mia' });
  const task = await createTask(Rob, { title: 'Count the stock' });
  await signIn(page, Rob);
  await context.setOffline(true);
  await pressButton(page, /Count the stock/);
  await pressButton(page, 'Postpone');
  await fillField(page, 'Reason', 'Scanner is broken');
  await pressButton(page, 'Postpone to');
  const postpone = {
    toDate: getDate(20),
    reason: 'Moved by Mia',
    expectedDueDate: task.dueDate,
  };
  await callApi(Mia, 'POST', `/tasks/${task.id}/postpones`, postpone);

  await context.setOffline(false);

  await expect(
    findText(page, 'Someone else moved the due date first'),
  ).toBeVisible();
  await expect(findText(page, 'Moved by Mia')).toBeVisible();
  expect((await getTask(Rob, task.id)).dueDate).toBe(getDate(20));
});

test('swiping a row to the right completes its task', async ({ page }) => {
  const { Ada } = await createOrganization({ Ada: null });
  const task = await createTask(Ada, { title: 'Count the stock' });
  await signIn(page, Ada);

  await findText(page, 'Count the stock').hover({ position: { x: 10, y: 10 } });
  const { x, y } = (await findText(page, 'Count the stock').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 10, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getTask(Ada, task.id)).status)
    .toBe('done');
});
