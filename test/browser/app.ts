/** Drives the preview. TEST_LOCALE chooses the language of both the browser and `t`. */
import {
  expect,
  type Locator,
  type Page,
  test as baseTest,
} from '@playwright/test';
import { createInstance } from 'i18next';

import type { TabRoutes } from '../../src/navigation/routes';
import type { Credentials } from './server';

const locale = process.env.TEST_LOCALE ?? 'en-GB';
const i18n = createInstance();
const translation = require(
  `../../src/i18n/locales/${locale.slice(0, 2)}.json`,
);
i18n.init({
  lng: locale,
  initAsync: false,
  resources: { [locale]: { translation } },
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

/** The browser's reports of failed requests, and notices from libraries' web builds. */
const FOREIGN_MESSAGES =
  /Failed to load resource|WebSocket connection|is deprecated|useNativeDriver|\[Reanimated\] Reduced motion|could not find scrollable ref/;

/** Fails a test during which the app logs an error or a warning. */
export const test = baseTest.extend({
  locale,
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !FOREIGN_MESSAGES.test(message.text())
      ) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});

/** Earlier screens stay in the document, hidden, so text is looked up among what is visible. */
export function findText(
  scope: Page | Locator,
  text: string | RegExp,
): Locator {
  return scope
    .getByText(text)
    .and(scope.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function pressButton(
  scope: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  await scope.getByRole('button', { name }).last().click();
}

export async function fillField(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await page
    .getByRole('textbox', { name: label, exact: true })
    .last()
    .fill(value);
}

export async function submitSignIn(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await fillField(page, t('signIn.email'), email);
  await page.getByLabel(t('signIn.password'), { exact: true }).fill(password);
  await page
    .getByRole('button', { name: t('signIn.submit'), exact: true })
    .click();
}

export async function signIn(
  page: Page,
  credentials: Credentials,
  path = '/',
): Promise<void> {
  await page.goto(path);
  await submitSignIn(page, credentials);
  await expect(findText(page, t('dashboard.openTasks'))).toBeVisible();
}

export async function openTab(
  page: Page,
  name: keyof TabRoutes,
): Promise<void> {
  await page.getByLabel(t(`tabs.${name}`), { exact: true }).click();
}

export async function goBack(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: t('common.back'), exact: true })
    .click();
}

export async function closeSheet(page: Page): Promise<void> {
  await pressButton(page.getByRole('dialog'), t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
