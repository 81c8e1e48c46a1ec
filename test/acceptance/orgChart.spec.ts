import { expect } from '@playwright/test';

import {
  findText,
  goBack,
  openTab,
  pressButton,
  pressExactButton,
  signIn,
  test,
} from '../browser/app';
import { createOrganization } from '../browser/server';

test('the org chart drills down, and its breadcrumb leads back up', async ({
  page,
}) => {
  const { Erik } = await createOrganization({
    Erik: null,
    Ingrid: 'Erik',
    Sara: 'Ingrid',
    Maja: 'Sara',
  });
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await pressButton(page, 'Performance org chart');

  await pressButton(page, /^Ingrid\. /);
  await pressButton(page, /^Sara\. /);
  await expect(findText(page, 'Maja')).toBeVisible();
  await pressExactButton(page, 'Erik');

  await expect(page.getByRole('button', { name: /^Erik\. / })).toBeVisible();
  await goBack(page);
  await expect(findText(page, /Direct reports/)).toBeVisible();
});

test('the org chart scrolls to the last of 100 direct reports', async ({
  page,
}) => {
  const reports = Array.from({ length: 100 }, (_, index) => [
    `Report ${100 + index}`,
    'Erik',
  ]);
  const people = await createOrganization<string>({
    Erik: null,
    ...Object.fromEntries(reports),
  });
  await signIn(page, people.Erik!);
  await openTab(page, 'Team');
  await pressButton(page, 'Performance org chart');
  await page.getByRole('button', { name: /^Report 100\. / }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(
      page.getByRole('button', { name: /^Report 199\. / }),
    ).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('a zoomed org chart pans sideways', async ({ page }) => {
  const { Erik } = await createOrganization({
    Erik: null,
    Ada: 'Erik',
    Mats: 'Erik',
  });
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await pressButton(page, 'Performance org chart');
  const card = page.getByRole('button', { name: /^Ada\. / });
  const getLeftEdge = async () => (await card.boundingBox())!.x;
  await pressButton(page, 'Zoom in');
  await expect.poll(getLeftEdge).toBeLessThan(-30);

  await page.mouse.move(20, 160);
  await page.mouse.down();
  await page.mouse.move(300, 160, { steps: 10 });
  await page.mouse.up();

  await expect.poll(getLeftEdge).toBeGreaterThan(0);
});

test('pinching enlarges the org chart', async ({ page, context }) => {
  const { Erik } = await createOrganization({ Erik: null, Ada: 'Erik' });
  await signIn(page, Erik);
  await openTab(page, 'Team');
  await pressButton(page, 'Performance org chart');
  const card = page.getByRole('button', { name: /^Ada\. / });
  const getWidth = async () => (await card.boundingBox())!.width;
  const initialWidth = await getWidth();
  const session = await context.newCDPSession(page);

  for (let spread = 30; spread <= 120; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - spread, y: 600 },
        { id: 1, x: 195 + spread, y: 600 },
      ],
    });
  }

  await expect.poll(getWidth).toBeGreaterThan(initialWidth * 1.3);
});
