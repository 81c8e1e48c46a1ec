import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { type TaskRead, useGetTaskQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import {
  selectWorkingTask,
  selectWritesByTaskId,
} from '../store/taskSelectors';
import { applyTaskWrites } from '../sync/applyTaskWrites';
import type { TaskView } from '../utils/tasks';

/** Reads a task from the working set or its own cache entry, with unsent writes applied. */
export function useTask(taskId: string, listedTask?: TaskRead) {
  const writes = useAppSelector(state => selectWritesByTaskId(state)[taskId]);
  const workingTask = useAppSelector(state => selectWorkingTask(state, taskId));
  const isUnsentCreate = writes?.some(write => write.kind === 'createTask');
  const query = useGetTaskQuery(isUnsentCreate ? skipToken : { taskId });
  const fetchedTask = query.currentData ?? listedTask;
  const task = useMemo<TaskView | undefined>(
    () => workingTask ?? (fetchedTask && applyTaskWrites(fetchedTask, writes)),
    [workingTask, fetchedTask, writes],
  );
  return { task, query };
}
