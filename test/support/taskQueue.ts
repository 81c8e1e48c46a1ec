/** A store with two open tasks, for tests of the write queue. */
import { selectPendingWrites } from '../../src/store/selectors';
import type { AppStore } from '../../src/store/store';
import { selectWorkingTasks } from '../../src/store/taskSelectors';
import { completeTask } from '../../src/usecases/tasks';
import type { TaskView } from '../../src/utils/tasks';
import { createDevice } from './device';
import { buildTask } from './fixtures';
import { advanceSeconds, startSignedInStore } from './startStore';

export const COMPLETE = 'POST /tasks/{task_id}/complete';
export const POSTPONE = 'POST /tasks/{task_id}/postpones';

export const task = buildTask();
export const otherTask = buildTask({ id: 'task-2', dueDate: '2090-04-01' });
export const doneTask = { ...task, status: 'done' };

export async function startWithTasks() {
  const device = createDevice({ tasks: [task, otherTask] });
  return { device, store: await startSignedInStore(device) };
}

export async function startWithOfflineCompletion() {
  const { device, store } = await startWithTasks();
  device.api.setResponse(COMPLETE, doneTask);
  device.setOnline(false);
  store.dispatch(completeTask(task));
  await advanceSeconds(2);
  return { device, store };
}

export function getFirstTask(store: AppStore): TaskView | undefined {
  return selectWorkingTasks(store.getState())[0];
}

export function countPendingWrites(store: AppStore): number {
  return selectPendingWrites(store.getState()).length;
}
