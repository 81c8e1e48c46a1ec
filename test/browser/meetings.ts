/** Arranges meetings through the real API, and drives the steps that several specs share. */
import type { Page } from '@playwright/test';

import type { MeetingCreate, MeetingRead } from '../../src/api/generated';
import { MOCKS_URL } from './addresses';
import { fillField, pressButton, t } from './app';
import {
  callApi,
  createOrganization,
  type Person,
  requestJson,
} from './server';

export const FAILING_CALL_URL = 'https://meet.google.com/bad-join-now';

/** The notetaker mock allows one bot per link, and tests run in parallel. */
export function createCallUrl(): string {
  const letters = Array.from({ length: 10 }, () =>
    String.fromCharCode(97 + Math.floor(Math.random() * 26)),
  ).join('');
  return `https://meet.google.com/${letters.slice(0, 3)}-${letters.slice(3, 7)}-${letters.slice(7)}`;
}

export async function createPair() {
  const people = await createOrganization(
    { 'Ada Lund': null, 'Bo Ek': 'Ada Lund' },
    { admins: ['Ada Lund'] },
  );
  return { manager: people['Ada Lund'], report: people['Bo Ek'] };
}

export async function scheduleMeeting(
  report: Person,
  fields: Partial<MeetingCreate> = {},
  agenda: string[] = [],
): Promise<MeetingRead> {
  const startsAt = new Date(Date.now() + 3_600_000).toISOString();
  const meeting = await callApi<MeetingRead>(report, 'POST', '/meetings', {
    pairId: report.pairId,
    startsAt,
    ...fields,
  });
  for (const text of agenda) {
    await callApi(report, 'POST', `/meetings/${meeting.id}/agenda`, { text });
  }
  return meeting;
}

export function createPastMeeting(report: Person): Promise<{ id: string }> {
  return requestJson('POST', `${MOCKS_URL}/fixtures/past-meetings`, {
    pairId: report.pairId,
  });
}

export function getMeeting(
  reader: Person,
  meetingId: string,
): Promise<MeetingRead> {
  return callApi(reader, 'GET', `/meetings/${meetingId}`);
}

export async function addAgendaItem(page: Page, text: string): Promise<void> {
  await pressButton(page, t('agenda.add'));
  await fillField(page, t('agenda.text'), text);
  await pressButton(page, t('agenda.submit'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Starts from Settings, and answers the mock provider's consent page. */
export async function connectCalendar(
  page: Page,
  person: Person,
): Promise<void> {
  const popupEvent = page.waitForEvent('popup');
  await pressButton(
    page,
    t('calendar.connect', { provider: t('calendar.providers.google') }),
  );
  const popup = await popupEvent;
  await popup.waitForLoadState();
  await popup.getByLabel('Account').fill(person.email);
  await popup.getByRole('button', { name: 'Allow' }).click();
}
