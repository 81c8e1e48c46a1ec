/** Runs before the other acceptance tests, while the database is still empty. */
import { execFileSync } from 'node:child_process';

import { expect } from '@playwright/test';

import { SERVER_ENVIRONMENT } from '../browser/addresses';
import {
  fillField,
  findText,
  pressButton,
  submitSignIn,
  test,
} from '../browser/app';
import { setPasswordFromEmail } from '../browser/mailbox';
import { createEmailDomain } from '../browser/server';

const PASSWORD = 'a long new password';

function runServerCommand(...args: string[]) {
  const env = { ...process.env, ...SERVER_ENVIRONMENT };
  execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.cli', ...args],
    { env },
  );
}

test('an organization goes from the command line to a manager’s Dashboard', async ({
  page,
}) => {
  test.slow();
  const [adminEmail, managerEmail, reportEmail] = ['ada', 'mia', 'rob'].map(
    name => `${name}@${createEmailDomain()}`,
  ) as [string, string, string];
  runServerCommand(
    'create-organization',
    '--name=Initech',
    '--admin-name=Ada',
    `--admin-email=${adminEmail}`,
    '--timezone=Europe/Oslo',
  );

  await setPasswordFromEmail(page, adminEmail, PASSWORD);
  await page.getByRole('link', { name: 'Go to the admin pages' }).click();
  await fillField(page, 'Email', adminEmail);
  await page.getByLabel('Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByRole('link', { name: 'Import' }).click();
  const csv = `Name;Email;Manager email\nRob Ek;${reportEmail};${managerEmail}\nMia Ås;${managerEmail};`;
  await page.getByLabel('CSV file').setInputFiles({
    name: 'people.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv, 'latin1'),
  });
  await pressButton(page, 'Preview changes');
  await pressButton(page, 'Save and send invitations');
  await expect(page.getByRole('link', { name: 'Mia Ås' })).toBeVisible();

  await setPasswordFromEmail(page, managerEmail, PASSWORD);
  const appUrl = await page
    .getByRole('link', { name: 'Open Throughline' })
    .getAttribute('href');
  await page.goto(appUrl!.replace('throughline:/', ''));
  await expect(findText(page, 'Sign in to Initech')).toBeVisible();
  await submitSignIn(page, { email: managerEmail, password: PASSWORD });

  await expect(findText(page, /, Mia$/)).toBeVisible();
  await expect(page.getByLabel('Team', { exact: true })).toBeVisible();
});
