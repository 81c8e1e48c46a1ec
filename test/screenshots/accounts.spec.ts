import type { Page } from '@playwright/test';

import { API_URL } from '../browser/addresses';
import { pressButton, signIn, submitSignIn, t } from '../browser/app';
import { receiveLink } from '../browser/mailbox';
import { createEmailDomain } from '../browser/server';
import { captureScreen, getDemoLogin, screenshotTest as test } from './capture';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Google' }).waitFor();
  await captureScreen(page, 'sign-in');
  await submitSignIn(page, {
    ...getDemoLogin('petter.as'),
    password: 'incorrect',
  });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in', 'invalid');
  await page.reload();
  await pressButton(page, t('passwords.forgot'));
  await captureScreen(page, 'forgot-password');
  await signIn(page, getDemoLogin('petter.as'));
  await pressButton(page, t('settings.title'));
  await pressButton(page, t('passwords.change'));
  await captureScreen(page, 'change-password');
});

async function openLink(page: Page, name: string) {
  await page.getByRole('link', { name }).first().click();
}

async function previewImport(page: Page, csv: string) {
  await openLink(page, 'Import');
  await page.getByLabel('CSV file').setInputFiles({
    name: 'people.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await pressButton(page, 'Preview changes');
}

test('admin pages', async ({ page }) => {
  const { email, password } = getDemoLogin('kari.moen');
  const invitedEmail = `tone.eide@${createEmailDomain()}`;
  await page.setViewportSize({ width: 1100, height: 720 });
  await page.goto(`${API_URL}/admin`);
  await captureScreen(page, 'admin-sign-in');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await pressButton(page, 'Sign in');
  await openLink(page, 'Invite a person');
  await page.getByLabel('Name').fill('Tone Eide');
  await page.getByLabel('Email', { exact: true }).fill(invitedEmail);
  await captureScreen(page, 'admin-invite');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'admin-people');
  await openLink(page, 'Petter Ås');
  await captureScreen(page, 'admin-person');
  await openLink(page, 'Deactivate');
  await captureScreen(page, 'admin-deactivate');
  await openLink(page, 'Import');
  await captureScreen(page, 'admin-import');
  await previewImport(
    page,
    `name,email,manager\nSiv Lien,siv@nordlys.example,${email}\nPetter Ås,petter.as@nordlys.example,siv@nordlys.example`,
  );
  await captureScreen(page, 'admin-import-preview');
  await previewImport(
    page,
    'name,email,role\nSiv Lien,siv@,\nOla Vik,ola@nordlys.example,Owner',
  );
  await captureScreen(page, 'admin-import-preview', 'invalid');
  await openLink(page, 'Agenda templates');
  await captureScreen(page, 'admin-templates');
  await openLink(page, 'Settings');
  await captureScreen(page, 'admin-settings');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(await receiveLink(invitedEmail));
  await captureScreen(page, 'invitation');
});
