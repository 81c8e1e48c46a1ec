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

/** Messages that neither the app causes nor a phone shows. */
const FOREIGN_MESSAGES = [
  // Chromium reports each request that a test fails on purpose.
  /^Failed to load resource: /,
  /^WebSocket connection to '[^']+' failed: /,
  // Reanimated reports the setting that the screenshots use.
  /^\[Reanimated\] Reduced motion setting is enabled on this device\./,
  // The web build of @gorhom/bottom-sheet treats its own text input as a scroll view.
  /^could not find scrollable ref!$/,
];

/** Fails a test during which the app logs an error or a warning. */
export const test = baseTest.extend({
  locale,
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !FOREIGN_MESSAGES.some(pattern => pattern.test(message.text()))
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

export async function pressExactButton(
  page: Page,
  name: string,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function selectSegment(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).first().click();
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
  await pressExactButton(page, t('signIn.submit'));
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
  await pressExactButton(page, t('common.back'));
}

export async function closeSheet(page: Page): Promise<void> {
  await pressButton(page.getByRole('dialog'), t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Closes a sheet that holds typed text. */
export async function discardSheet(page: Page): Promise<void> {
  const sheet = page.getByRole('dialog');
  await pressButton(sheet, t('common.close'));
  await pressButton(sheet, t('common.discard'));
  await expect(sheet).toHaveCount(0);
}
