import { t } from 'i18next';

import { type ApiRequest, sendRequest } from '../api/client';
import {
  api,
  type Person,
  type PostponeCreate,
  type TaskCreate,
  type TaskRead,
  type TaskStatusChange,
} from '../api/generated';
import { formatDate } from '../i18n/formatDates';
import { selectMembershipId } from '../store/selectors';
import { replaceRow, updateSnapshot } from '../store/snapshotCache';
import type { AppThunk } from '../store/store';
import { isInWorkingSet } from '../utils/tasks';
import type { WriteDefinition, WriteDefinitions } from './writeTypes';

/** `task` is the task as the user saw it; for createTask, as it will be. */
export interface TaskWritePayloads {
  createTask: { task: TaskRead };
  completeTask: { task: TaskRead; clientTimestamp: string };
  reopenTask: { task: TaskRead; clientTimestamp: string };
  postponeTask: {
    task: TaskRead;
    body: Required<PostponeCreate>;
    author: Person;
  };
}

/** Replaces the task in the snapshot, and in its detail entry when that is cached. */
export function storeTask(task: TaskRead): AppThunk {
  return (dispatch, getState) => {
    const isIncluded = isInWorkingSet(task, selectMembershipId(getState()));
    dispatch(
      updateSnapshot(({ tasks }) => ({
        tasks: replaceRow(tasks, task, isIncluded),
      })),
    );
    dispatch(
      api.util.updateQueryData('getTask', { taskId: task.id }, () => task),
    );
  };
}

/** Edits the task wherever it is cached: in the snapshot and in its detail entry. */
export function updateCachedTask(
  taskId: string,
  editTask: (task: TaskRead) => void,
): AppThunk {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getSnapshot', undefined, ({ tasks }) => {
        tasks.filter(({ id }) => id === taskId).forEach(editTask);
      }),
    );
    dispatch(api.util.updateQueryData('getTask', { taskId }, editTask));
  };
}

export function getTaskEntityKey(taskId: string): string {
  return `task:${taskId}`;
}

function defineTaskWrite<Payload extends { task: TaskRead }>({
  buildRequest,
  ...definition
}: Pick<WriteDefinition<Payload>, 'describe' | 'isRequiredBy'> & {
  buildRequest(payload: Payload): ApiRequest;
}): WriteDefinition<Payload, TaskRead> {
  return {
    ...definition,
    getEntityKey: ({ task }) => getTaskEntityKey(task.id),
    send: (payload, scope) =>
      sendRequest({ method: 'POST', ...buildRequest(payload) }, scope),
    storeResponse: storeTask,
  };
}

export const taskWrites: WriteDefinitions<TaskWritePayloads> = {
  createTask: defineTaskWrite({
    buildRequest: ({ task }) => ({
      url: '/tasks',
      body: {
        id: task.id,
        title: task.title,
        description: task.description,
        ownerId: task.owner.id,
        pairId: task.pairId,
        dueDate: task.dueDate,
        clientTimestamp: task.createdAt,
      } satisfies TaskCreate,
    }),
    isRequiredBy: () => true,
    describe: ({ task }) => ({
      title: t('writes.createTask', { title: task.title }),
      typedText: task.description,
    }),
  }),
  completeTask: defineTaskWrite({
    buildRequest: ({ task, clientTimestamp }) => ({
      url: `/tasks/${task.id}/complete`,
      body: {
        expectedStatus: task.status,
        clientTimestamp,
      } satisfies TaskStatusChange,
    }),
    isRequiredBy: ({ kind }) => kind === 'reopenTask',
    describe: ({ task }) => ({
      title: t('writes.completeTask', { title: task.title }),
    }),
  }),
  reopenTask: defineTaskWrite({
    buildRequest: ({ task, clientTimestamp }) => ({
      url: `/tasks/${task.id}/reopen`,
      body: {
        expectedStatus: task.status,
        clientTimestamp,
      } satisfies TaskStatusChange,
    }),
    isRequiredBy: ({ kind }) =>
      kind === 'completeTask' || kind === 'postponeTask',
    describe: ({ task }) => ({
      title: t('writes.reopenTask', { title: task.title }),
    }),
  }),
  postponeTask: defineTaskWrite({
    buildRequest: ({ task, body }) => ({
      url: `/tasks/${task.id}/postpones`,
      body,
    }),
    isRequiredBy: ({ kind }) => kind === 'postponeTask',
    describe: ({ task, body }) => ({
      title: t('writes.postponeTask', {
        title: task.title,
        date: formatDate(body.toDate),
      }),
      typedText: body.reason,
    }),
  }),
};
