import { expect, type Page } from '@playwright/test';

import { MOCKS_URL } from './addresses';
import { requestJson } from './server';

/** Waits for an email to `recipient`, and returns the link in the latest one. */
export async function receiveLink(recipient: string): Promise<string> {
  const listMessages = () =>
    requestJson<{ text: string }[]>(
      'GET',
      `${MOCKS_URL}/mailbox/messages?to=${recipient}`,
    );
  await expect.poll(listMessages, { timeout: 30_000 }).not.toEqual([]);
  const [message] = await listMessages();
  return message!.text.match(/http\S+/)![0];
}

export async function setPasswordFromEmail(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await page.goto(await receiveLink(email));
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
}
