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
import { selectMembershipId, selectSnapshot } from '../store/selectors';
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
    const snapshot = selectSnapshot(getState());
    if (snapshot) {
      const tasks = snapshot.tasks.filter(({ id }) => id !== task.id);
      if (isInWorkingSet(task, selectMembershipId(getState()))) {
        tasks.push(task);
      }
      dispatch(
        api.util.patchQueryData('getSnapshot', undefined, [
          { op: 'replace', path: ['tasks'], value: tasks },
        ]),
      );
    }
    dispatch(
      api.util.patchQueryData('getTask', { taskId: task.id }, [
        { op: 'replace', path: [], value: task },
      ]),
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
