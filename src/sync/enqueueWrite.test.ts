import { buildSnapshot } from '../../test/support/fixtures';
import { advanceSeconds, restartStore } from '../../test/support/startStore';
import {
  countPendingWrites,
  getFirstTask,
  startWithOfflineCompletion,
  startWithTasks,
  task,
} from '../../test/support/taskQueue';
import { revalidateQueries } from '../store/revalidation';
import { selectWorkingTasks } from '../store/taskSelectors';
import { postponeTask } from '../usecases/tasks';

describe('an unsent write', () => {
  test('shows at once', async () => {
    const { store } = await startWithTasks();

    store.dispatch(postponeTask(task, '2090-03-15', 'Late'));

    expect(getFirstTask(store)).toMatchObject({
      dueDate: '2090-03-15',
      isUnsent: true,
    });
  });

  test('survives a refresh', async () => {
    const { store } = await startWithOfflineCompletion();

    await store.dispatch(revalidateQueries());

    expect(getFirstTask(store)?.status).toBe('done');
  });

  test('survives a restart, with the cached task', async () => {
    const { device } = await startWithOfflineCompletion();

    const store = await restartStore(device);

    expect(getFirstTask(store)).toMatchObject({ id: task.id, status: 'done' });
  });

  test('does not mask a deletion on the server', async () => {
    const { device, store } = await startWithOfflineCompletion();
    device.api.setResponse('GET /me/snapshot', buildSnapshot());

    await store.dispatch(revalidateQueries());

    expect(selectWorkingTasks(store.getState())).toEqual([]);
  });

  test('is sent on reconnection without a delay', async () => {
    const { device, store } = await startWithOfflineCompletion();

    device.setOnline(true);
    await advanceSeconds(0);

    expect(countPendingWrites(store)).toBe(0);
  });
});
