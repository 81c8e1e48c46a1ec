import { expect } from '@playwright/test';

import {
  fillField,
  findText,
  goBack,
  openTab,
  pressButton,
  pressExactButton,
  selectSegment,
  signIn,
  test,
} from '../browser/app';
import { createGoal } from '../browser/goals';
import { callApi, createOrganization } from '../browser/server';

test('check 6: a value recorded at risk shows its progress and raises the team’s at-risk count', async ({
  page,
  browser,
}) => {
  const { Erik, Ada } = await createOrganization({ Erik: null, Ada: 'Erik' });
  await signIn(page, Ada);
  await openTab(page, 'Goals');
  await pressButton(page, 'New goal');
  await fillField(page, 'Name', 'Loyalty sign-ups');
  await fillField(page, 'Target value', '200');
  await pressButton(page, 'Create goal');
  await pressButton(page, /Loyalty sign-ups/);
  const managerPage = await browser.newPage();
  await signIn(managerPage, Erik);
  await openTab(managerPage, 'Team');
  await expect(
    managerPage.getByLabel('At risk: 0', { exact: true }),
  ).toBeVisible();

  await pressButton(page, 'Record value');
  await fillField(page, 'New value', '50');
  await page.getByLabel('Confidence').selectOption('at_risk');
  await pressExactButton(page, 'Save');

  await expect(findText(page, '25%')).toBeVisible();
  await expect(
    managerPage.getByLabel('At risk: 1', { exact: true }),
  ).toBeVisible();
  await managerPage.close();
});

for (const [outsider, description] of [
  ['Mats', 'another manager'],
  ['Astrid', 'the admin'],
  ['Erik', 'the manager’s manager'],
] as const) {
  test(`check 7: a private goal is absent for ${description}`, async ({
    page,
  }) => {
    const people = await createOrganization(
      {
        Erik: null,
        Ingrid: 'Erik',
        Mats: 'Erik',
        Astrid: 'Erik',
        Ada: 'Ingrid',
        Elin: 'Mats',
      },
      { admins: ['Astrid'] },
    );
    const { Ingrid, Ada } = people;
    const reader = people[outsider];
    const privateGoal = await createGoal(Ingrid, {
      name: 'Private target',
      ownerId: Ingrid.id,
      pairId: Ada.pairId,
    });
    await createGoal(Ingrid, { name: 'Public target' });
    await createGoal(people.Elin, { name: 'Team target' });
    await createGoal(reader, { name: 'Own target' });

    await signIn(page, reader);
    await openTab(page, 'Goals');

    for (const [scope, visibleName] of [
      ['Mine', 'Own target'],
      ['Team', outsider === 'Mats' ? 'Team target' : 'Public target'],
      ['Public', 'Public target'],
    ] as const) {
      await selectSegment(page, scope);
      await expect(findText(page, visibleName)).toBeVisible();
      await expect(page.getByText(privateGoal.name)).toHaveCount(0);
    }
    await pressButton(page, 'Search goals');
    await fillField(page, 'Search goals', 'Private');
    await expect(findText(page, 'No goals match')).toBeVisible();
    await expect(
      callApi(reader, 'GET', `/goals/${privateGoal.id}`),
    ).rejects.toThrow('404');
    await expect(
      callApi(Ada, 'GET', `/goals/${privateGoal.id}`),
    ).resolves.toMatchObject({ name: privateGoal.name });
  });
}

test('an unknown currency code is refused at its field, and the typed text stays', async ({
  page,
}) => {
  const { Ada } = await createOrganization({ Ada: null });
  await signIn(page, Ada);
  await openTab(page, 'Goals');
  await pressButton(page, 'New goal');
  await fillField(page, 'Name', 'Revenue');
  await page.getByRole('radio', { name: 'Currency' }).click();
  await fillField(page, 'Currency code', 'QQQ');
  await fillField(page, 'Target value', '1 200,50');

  await pressButton(page, 'Create goal');

  await expect(findText(page, /three-letter currency code/)).toBeVisible();
  await expect(page.getByLabel('Target value')).toHaveValue('1 200,50');
});

test('a parent cycle is refused at its field', async ({ page }) => {
  const { Ada } = await createOrganization({ Ada: null });
  const parent = await createGoal(Ada, { name: 'Parent target' });
  await createGoal(Ada, { name: 'Child target', parentGoalId: parent.id });
  await signIn(page, Ada);
  await openTab(page, 'Goals');
  await pressButton(page, /Parent target/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit goal');
  await pressButton(page, 'No parent goal');
  await pressButton(
    page.getByRole('dialog', { name: 'Parent goal' }),
    /Child target/,
  );

  await pressExactButton(page, 'Save');

  await expect(findText(page, /can’t be part of itself/)).toBeVisible();
});

test('a manager marks a goal as primary, and the org chart shows it', async ({
  page,
}) => {
  const { Erik } = await createOrganization({ Erik: null, Ada: 'Erik' });
  const goal = await createGoal(Erik);
  await signIn(page, Erik);
  await openTab(page, 'Goals');
  await pressButton(page, goal.name);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Make it the team’s primary goal');

  await expect(findText(page, /^Primary$/)).toBeVisible();
  await goBack(page);
  await openTab(page, 'Team');
  await pressButton(page, 'Performance org chart');
  await expect(
    page.getByRole('button', { name: /^Erik.*Loyalty sign-ups/ }),
  ).toBeVisible();
});

test('a deleted goal leaves the list', async ({ page }) => {
  const { Ada } = await createOrganization({ Ada: null });
  const goal = await createGoal(Ada);
  await signIn(page, Ada);
  await openTab(page, 'Goals');
  await pressButton(page, goal.name);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete goal');
  await pressExactButton(page, 'Delete');

  await expect(findText(page, 'You have no goals yet')).toBeVisible();
});
