import { expect, type Page } from '@playwright/test';

import { findText, pressButton, signIn, test } from '../browser/app';
import { setPasswordFromEmail } from '../browser/mailbox';
import { createOrganization } from '../browser/server';

const PASSWORD = 'a long new password';

async function signInWithProvider(page: Page, provider: string, email: string) {
  const popupOpened = page.waitForEvent('popup');
  await pressButton(page, `Continue with ${provider}`);
  const popup = await popupOpened;
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button').click({ noWaitAfter: true });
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

  await setPasswordFromEmail(page, Ada.email, PASSWORD);

  await signIn(page, { email: Ada.email, password: PASSWORD });
  await expect(findText(page, /Ada$/)).toBeVisible();
});
