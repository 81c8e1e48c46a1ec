/** Arranges goals and Pulses through the real API, and drives their screens. */
import type { Page } from '@playwright/test';

import type {
  GoalCreate,
  GoalDetail,
  PagePulseRead,
  QuestionInput,
} from '../../src/api/generated';
import { pressExactButton, t } from './app';
import { callApi, getDate, type Person } from './server';

export function createGoal(
  creator: Person,
  fields: Partial<GoalCreate> = {},
): Promise<GoalDetail> {
  const body: GoalCreate = {
    name: 'Loyalty sign-ups',
    type: 'number',
    startValue: '0',
    targetValue: '200',
    dueDate: getDate(30),
    ownerId: creator.id,
    ...fields,
  };
  return callApi(creator, 'POST', '/goals', body);
}

/** Returns the ID of the recipient's request. */
export async function requestPulse(
  manager: Person,
  recipient: Person,
  questions: QuestionInput[],
): Promise<string> {
  await callApi(manager, 'POST', '/pulses', {
    questions,
    recipientIds: [recipient.id],
  });
  const { items } = await callApi<PagePulseRead>(
    manager,
    'GET',
    `/pulses?recipientId=${recipient.id}`,
  );
  return items[0]!.id;
}

export async function openPulseOverview(page: Page): Promise<void> {
  await pressExactButton(
    page,
    `${t('pulses.titles.once')}, ${t('team.reports')}`,
  );
}
