import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { SERVER_ENVIRONMENT } from '../browser/addresses';
import {
  fillField,
  findText,
  pressButton,
  signIn,
  submitSignIn,
  test,
} from '../browser/app';
import { receiveLink } from '../browser/mailbox';
import { createEmailDomain, createOrganization } from '../browser/server';

const PASSWORD = 'a long new password';

async function signInWithProvider(page: Page, provider: string, email: string) {
  const popupOpened = page.waitForEvent('popup');
  await pressButton(page, `Continue with ${provider}`);
  const popup = await popupOpened;
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button').click({ noWaitAfter: true });
}

async function setPasswordFromEmail(page: Page, email: string) {
  await page.goto(await receiveLink(email));
  await page.getByLabel('New password').fill(PASSWORD);
  await pressButton(page, 'Save password');
}

function runServerCommand(...args: string[]) {
  const env = { ...process.env, ...SERVER_ENVIRONMENT };
  execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.cli', ...args],
    { env },
  );
}

test('check 2: Google is refused where only Microsoft is allowed', async ({
  page,
}) => {
  const { Ada } = await createOrganization(
    { Ada: null },
    { allowedSignIn: ['microsoft'] },
  );
  await page.goto('/');

  await signInWithProvider(page, 'Google', Ada.email);
  await expect(
    findText(page, 'only allows signing in with Microsoft'),
  ).toBeVisible();

  await signInWithProvider(page, 'Microsoft', Ada.email);
  await expect(findText(page, 'Open tasks')).toBeVisible();
});

test('a forgotten password is reset from the emailed link', async ({
  page,
}) => {
  const { Ada } = await createOrganization({ Ada: null });
  await page.goto('/');
  await pressButton(page, 'Forgot password?');
  await page.getByRole('dialog').getByLabel('Email').fill(Ada.email);
  await pressButton(page, 'Send me a link');

  await setPasswordFromEmail(page, Ada.email);

  await signIn(page, { email: Ada.email, password: PASSWORD });
  await expect(findText(page, /Ada$/)).toBeVisible();
});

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

  await setPasswordFromEmail(page, adminEmail);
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

  await setPasswordFromEmail(page, managerEmail);
  const appUrl = await page
    .getByRole('link', { name: 'Open Throughline' })
    .getAttribute('href');
  await page.goto(appUrl!.replace('throughline:/', ''));
  await expect(findText(page, 'Sign in to Initech')).toBeVisible();
  await submitSignIn(page, { email: managerEmail, password: PASSWORD });

  await expect(findText(page, /, Mia$/)).toBeVisible();
  await expect(page.getByLabel('Team', { exact: true })).toBeVisible();
});
