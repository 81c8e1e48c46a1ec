import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import type { TaskRead } from '../api/generated';

/** Tasks that were just completed. They stay in their list until the check has been seen. */
export const recentTasksSlice = createSlice({
  name: 'recentTasks',
  initialState: [] as TaskRead[],
  reducers: {
    taskRetained: (state, { payload }: PayloadAction<TaskRead>) => [
      ...state,
      payload,
    ],
    taskReleased: (state, { payload: taskId }: PayloadAction<string>) =>
      state.filter(task => task.id !== taskId),
  },
  extraReducers: builder =>
    builder.addCase(baseApi.util.resetApiState, () => []),
});

export const { taskRetained, taskReleased } = recentTasksSlice.actions;
