import { createSelector } from '@reduxjs/toolkit';
import { groupBy, mapValues, sortBy, unionBy } from 'lodash-es';

import { applyTaskWrites, isTaskWrite } from '../sync/applyTaskWrites';
import { filterBySearch } from '../utils/search';
import {
  groupByDueDate,
  isInWorkingSet,
  type TaskFilter,
  type TaskView,
} from '../utils/tasks';
import {
  selectMembershipId,
  selectOrganizationWrites,
  selectPendingWrites,
  selectSnapshot,
  selectToday,
} from './selectors';
import type { RootState } from './store';

export const selectWritesByTaskId = createSelector(
  [selectPendingWrites],
  writes => groupBy(writes.filter(isTaskWrite), write => write.payload.task.id),
);

/** Waiting and rejected uploads. */
export const selectUploadsByTaskId = createSelector(
  [selectOrganizationWrites],
  writes =>
    groupBy(
      writes.filter(write => write.kind === 'uploadAttachment'),
      write => write.payload.taskId,
    ),
);

/** Tasks that an unsent write adds to the working set, and which the snapshot therefore lacks. */
const selectAddedTasks = createSelector([selectPendingWrites], writes =>
  writes
    .filter(write => write.kind === 'createTask' || write.kind === 'reopenTask')
    .map(write => write.payload.task),
);

/** The working set by due date, including completions that are unsent or were just made. */
export const selectWorkingTasks = createSelector(
  [
    (state: RootState) => selectSnapshot(state)?.tasks,
    (state: RootState) => state.recentTasks,
    selectAddedTasks,
    selectWritesByTaskId,
  ],
  (snapshotTasks, recentTasks, addedTasks, writesByTaskId): TaskView[] => {
    const tasks = unionBy(snapshotTasks, addedTasks, recentTasks, 'id');
    const views = tasks.map(task =>
      applyTaskWrites(task, writesByTaskId[task.id]),
    );
    return sortBy(views, ['dueDate', 'id']);
  },
);

const selectWorkingTasksById = createSelector(
  [selectWorkingTasks],
  tasks => new Map(tasks.map(task => [task.id, task])),
);

export function selectWorkingTask(
  state: RootState,
  taskId: string,
): TaskView | undefined {
  return selectWorkingTasksById(state).get(taskId);
}

export const selectTasksByScope = createSelector(
  [selectWorkingTasks, selectMembershipId],
  (tasks, membershipId) => ({
    owned: tasks.filter(task => task.owner.id === membershipId),
    following: tasks.filter(
      task =>
        task.owner.id !== membershipId && isInWorkingSet(task, membershipId),
    ),
  }),
);

export const selectTasksByDueGroup = createSelector(
  [
    (state: RootState, filter: TaskFilter) =>
      selectTasksByScope(state)[filter.scope],
    (_state: RootState, filter: TaskFilter) => filter.search,
    selectToday,
  ],
  (tasks, search, today) =>
    groupByDueDate(
      filterBySearch(tasks, search, task => task.title),
      today,
    ),
);

export const selectTaskIdsByDueGroup = createSelector(
  [selectTasksByDueGroup],
  groups => mapValues(groups, tasks => tasks?.map(task => task.id)),
);
