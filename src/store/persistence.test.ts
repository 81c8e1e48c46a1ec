import { buildSession, VESTKAFFE } from '../../test/support/fixtures';
import { answerError } from '../../test/support/inMemoryApi';
import {
  advanceSeconds,
  readStorageText,
  restartStore,
  stopStore,
} from '../../test/support/startStore';
import {
  COMPLETE,
  getFirstTask,
  startWithOfflineCompletion,
  startWithTasks,
  task,
} from '../../test/support/taskQueue';
import { signOut } from '../usecases/session';
import { postponeTask } from '../usecases/tasks';
import { revalidateQueries } from './revalidation';
import { selectSnapshot } from './selectors';
import { organizationSelected } from './sessionSlice';

describe('stored data', () => {
  test('loses the cached reads on an organization switch', async () => {
    const { store } = await startWithTasks();
    await advanceSeconds(1);
    expect(await readStorageText()).toContain(task.title);

    store.dispatch(organizationSelected(VESTKAFFE.orgId));
    await advanceSeconds(1);

    expect(await readStorageText()).not.toContain(task.title);
  });

  test('loses cache and queue on sign-out', async () => {
    const { store } = await startWithOfflineCompletion();

    store.dispatch(signOut());
    await advanceSeconds(1);

    expect(await readStorageText()).not.toContain(task.title);
  });

  test('loses cache and queue when the member is deactivated', async () => {
    const { device } = await startWithOfflineCompletion();
    device.api.setResponse(COMPLETE, answerError(403, 'membership_inactive'));

    device.setOnline(true);
    await advanceSeconds(1);

    expect(await readStorageText()).not.toContain(task.title);
  });

  test('keeps a closed screen’s cache through a revalidation', async () => {
    const { device } = await startWithTasks();
    await advanceSeconds(1);
    const store = await restartStore(device);
    await advanceSeconds(5);

    await store.dispatch(revalidateQueries());

    expect(selectSnapshot(store.getState())?.tasks).toHaveLength(2);
  });

  test('keeps the cache and the last change when the app stops', async () => {
    const { device, store } = await startWithTasks();
    device.setOnline(false);
    store.dispatch(postponeTask(task, '2090-03-15', 'Late'));

    stopStore();
    await advanceSeconds(1);

    expect(getFirstTask(await restartStore(device))?.dueDate).toBe(
      '2090-03-15',
    );
  });

  test('never holds the token', async () => {
    await startWithTasks();
    await advanceSeconds(1);

    expect(await readStorageText()).not.toContain(buildSession().token);
  });
});
