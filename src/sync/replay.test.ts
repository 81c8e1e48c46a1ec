import { buildSnapshot } from '../../test/support/fixtures';
import { answerError, NO_RESPONSE } from '../../test/support/inMemoryApi';
import { advanceSeconds } from '../../test/support/startStore';
import {
  COMPLETE,
  doneTask,
  getFirstTask,
  otherTask,
  POSTPONE,
  startWithTasks,
  task,
} from '../../test/support/taskQueue';
import { api } from '../api/generated';
import { revalidateQueries } from '../store/revalidation';
import { selectOrganizationWrites } from '../store/selectors';
import { completeTask, postponeTask } from '../usecases/tasks';

describe('a failed request', () => {
  test.each([
    ['a 500', answerError(500, 'internal_error')],
    ['a 429', answerError(429, 'too_many_attempts')],
    ['a 408', answerError(408, 'request_timeout')],
    ['no response', NO_RESPONSE],
  ])('is retried for an hour after %s', async (_name, failure) => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(COMPLETE, failure);
    store.dispatch(completeTask(task));
    await advanceSeconds(3_600);

    device.api.setResponse(COMPLETE, doneTask);
    await advanceSeconds(90);

    expect(selectOrganizationWrites(store.getState())).toEqual([]);
  });

  test('is retried with the same idempotency key', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(POSTPONE, NO_RESPONSE);

    store.dispatch(postponeTask(task, '2090-03-15', 'Late'));
    await advanceSeconds(2);

    const [first, second] = device.api
      .getRequests(POSTPONE)
      .map(({ headers }) => headers['Idempotency-Key']);
    expect([typeof first, second]).toEqual(['string', first]);
  });

  test('holds back later writes to its own entity only', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(POSTPONE, NO_RESPONSE);
    device.api.setResponse(COMPLETE, doneTask);

    store.dispatch(postponeTask(task, '2090-03-15', 'Late'));
    store.dispatch(completeTask(task));
    store.dispatch(completeTask(otherTask));
    await advanceSeconds(10);

    expect(device.api.getRequests(COMPLETE).map(({ url }) => url)).toEqual([
      '/tasks/task-2/complete',
    ]);
  });

  test('does not sign the user out', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse('GET /me/snapshot', NO_RESPONSE);

    await store.dispatch(revalidateQueries());

    expect(store.getState().session.token).not.toBeNull();
  });
});

describe('replay', () => {
  test('sends one request at a time, however often it is triggered', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(COMPLETE, () => new Promise(() => {}));

    store.dispatch(completeTask(task));
    store.dispatch(completeTask(otherTask));
    device.setOnline(false);
    device.setOnline(true);
    await advanceSeconds(1);

    expect(device.api.getRequests(COMPLETE)).toHaveLength(1);
  });

  test('bases each offline postpone on the previous one', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(POSTPONE, task);
    device.setOnline(false);
    store.dispatch(postponeTask(task, '2090-03-12', 'First'));
    store.dispatch(postponeTask(getFirstTask(store)!, '2090-03-14', 'Second'));

    device.setOnline(true);
    await advanceSeconds(0);

    expect(
      device.api.getRequests(POSTPONE).map(({ body }) => body.expectedDueDate),
    ).toEqual(['2090-03-10', '2090-03-12']);
  });

  test('is not undone by a read that started before it', async () => {
    const { device, store } = await startWithTasks();
    const postponedTask = { ...task, dueDate: '2090-03-15' };
    const staleSnapshot = buildSnapshot({ tasks: [task] });
    device.api.setResponse(
      'GET /me/snapshot',
      () => new Promise(resolve => setTimeout(resolve, 1_000, staleSnapshot)),
    );
    device.api.setResponse(POSTPONE, postponedTask);
    store.dispatch(
      api.endpoints.getSnapshot.initiate(undefined, { forceRefetch: true }),
    );
    store.dispatch(postponeTask(task, '2090-03-15', 'Late'));

    await advanceSeconds(1.5);

    expect(getFirstTask(store)?.dueDate).toBe('2090-03-15');
  });
});
