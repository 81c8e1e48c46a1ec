/** Arranges cascades through the real API. */
import type {
  CascadeCreate,
  CascadeDetail,
  Snapshot,
  TaskRead,
} from '../../src/api/generated';
import { callApi, getDate, type Person } from './server';

export function createCascade(
  leader: Person,
  fields: Partial<CascadeCreate> = {},
): Promise<CascadeDetail> {
  const body: CascadeCreate = {
    title: 'Check fire exits',
    dueDate: getDate(5),
    requiresApproval: true,
    ...fields,
  };
  return callApi(leader, 'POST', '/cascades', body);
}

export async function submitFirstTask(owner: Person): Promise<TaskRead> {
  const { tasks } = await callApi<Snapshot>(owner, 'GET', '/me/snapshot');
  return callApi(owner, 'POST', `/tasks/${tasks[0]!.id}/complete`, {
    expectedStatus: 'open',
  });
}
