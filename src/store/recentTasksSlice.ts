import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import type { TaskRead } from '../api/generated';
import { markCompleted } from '../utils/tasks';
import { writeQueued } from './queueSlice';

function removeTask(tasks: TaskRead[], taskId: string): TaskRead[] {
  return tasks.filter(task => task.id !== taskId);
}

/** Tasks that were just completed. They stay in their list until the check has been seen. */
export const recentTasksSlice = createSlice({
  name: 'recentTasks',
  initialState: [] as TaskRead[],
  reducers: {
    taskReleased: (state, { payload: taskId }: PayloadAction<string>) =>
      removeTask(state, taskId),
  },
  extraReducers: builder =>
    builder
      .addCase(writeQueued, (state, { payload: { kind, payload } }) => {
        if (kind === 'completeTask') {
          return [
            ...state,
            markCompleted(payload.task, payload.clientTimestamp),
          ];
        }
        return kind === 'reopenTask'
          ? removeTask(state, payload.task.id)
          : state;
      })
      .addCase(baseApi.util.resetApiState, () => []),
});

export const { taskReleased } = recentTasksSlice.actions;
