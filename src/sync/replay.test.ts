import { createDevice } from '../../test/support/device';
import {
  buildSession,
  buildSnapshot,
  buildTask,
  INGRID,
  NORDLYS,
  VESTKAFFE,
} from '../../test/support/fixtures';
import { answerError, NO_RESPONSE } from '../../test/support/inMemoryApi';
import {
  readStorageText,
  restartStore,
  startSignedInStore,
} from '../../test/support/startStore';
import { api } from '../api/generated';
import { revalidateQueries } from '../store/revalidation';
import {
  selectOrganizationWrites,
  selectPendingWrites,
  selectSnapshot,
} from '../store/selectors';
import { organizationSelected } from '../store/sessionSlice';
import type { AppStore } from '../store/store';
import { selectWorkingTasks } from '../store/taskSelectors';
import { signInWithPassword, signOut } from '../usecases/session';
import { completeTask, createTask, postponeTask } from '../usecases/tasks';

const COMPLETE = 'POST /tasks/{task_id}/complete';
const POSTPONE = 'POST /tasks/{task_id}/postpones';

const task = buildTask();
const otherTask = buildTask({ id: 'task-2', dueDate: '2090-04-01' });
const doneTask = { ...task, status: 'done' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceSeconds = (seconds: number) =>
  jest.advanceTimersByTimeAsync(seconds * 1_000);
const getShownTask = (store: AppStore) =>
  selectWorkingTasks(store.getState())[0];
const countPending = (store: AppStore) =>
  selectPendingWrites(store.getState()).length;

async function startWithTasks() {
  const device = createDevice({ tasks: [task, otherTask] });
  return { device, store: await startSignedInStore(device) };
}

async function startWithOfflineCompletion() {
  const { device, store } = await startWithTasks();
  device.api.setResponse(COMPLETE, doneTask);
  device.setOnline(false);
  store.dispatch(completeTask(task));
  await advanceSeconds(2);
  return { device, store };
}

describe('an unsent write', () => {
  test('shows at once', async () => {
    const { store } = await startWithTasks();

    store.dispatch(postponeTask(task, '2090-03-15', 'Late'));

    expect(getShownTask(store)).toMatchObject({
      dueDate: '2090-03-15',
      isUnsent: true,
    });
  });

  test('survives a refresh', async () => {
    const { store } = await startWithOfflineCompletion();

    await store.dispatch(revalidateQueries());

    expect(getShownTask(store)?.status).toBe('done');
  });

  test('survives a restart, with the cached task', async () => {
    const { device } = await startWithOfflineCompletion();

    const store = await restartStore(device);

    expect(getShownTask(store)).toMatchObject({ id: task.id, status: 'done' });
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

    expect(countPending(store)).toBe(0);
  });
});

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
    store.dispatch(postponeTask(getShownTask(store)!, '2090-03-14', 'Second'));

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

    expect(getShownTask(store)?.dueDate).toBe('2090-03-15');
  });
});

describe('a rejected write', () => {
  test('leaves the queue and stays listed with its reason and text', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(POSTPONE, answerError(403, 'not_permitted'));

    store.dispatch(postponeTask(task, '2090-03-15', 'Typed text'));
    await advanceSeconds(120);

    expect(device.api.getRequests(POSTPONE)).toHaveLength(1);
    expect(selectOrganizationWrites(store.getState())).toMatchObject([
      {
        rejection: { code: 'not_permitted' },
        payload: { body: { reason: 'Typed text' } },
      },
    ]);
  });

  test('gives way to the server version of a 409', async () => {
    const { device, store } = await startWithTasks();
    const current = { ...task, dueDate: '2090-03-20' };
    device.api.setResponse('GET /me/snapshot', NO_RESPONSE);
    device.api.setResponse(
      POSTPONE,
      answerError(409, 'due_date_changed', { current }),
    );

    store.dispatch(postponeTask(task, '2090-03-12', 'Late'));
    await advanceSeconds(1);

    expect(getShownTask(store)?.dueDate).toBe('2090-03-20');
  });

  test('takes its dependent writes with it', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse('POST /tasks', answerError(422, 'invalid_input'));
    store.dispatch(
      createTask({
        title: 'New',
        description: '',
        dueDate: '2030-01-01',
        owner: INGRID,
        pairId: null,
      }),
    );
    store.dispatch(completeTask(getShownTask(store)!));

    await advanceSeconds(1);

    expect(
      selectOrganizationWrites(store.getState()).map(
        write => write.rejection?.code,
      ),
    ).toEqual(['invalid_input', 'earlier_change_rejected']);
  });
});

describe('the queue', () => {
  async function expireSession() {
    const { device, store } = await startWithTasks();
    device.api.setResponse(COMPLETE, answerError(401, 'invalid_session'));
    store.dispatch(completeTask(task));
    await advanceSeconds(1);
    device.api.setResponse(COMPLETE, doneTask);
    return { device, store };
  }

  test('survives a 401, and replays after the same user signs in', async () => {
    const { device, store } = await expireSession();
    expect(store.getState().session.token).toBeNull();

    await store.dispatch(signInWithPassword('ingrid@acme.example', 'password'));
    await advanceSeconds(0);

    expect(device.api.getRequests(COMPLETE)).toHaveLength(2);
  });

  test('is not replayed for another user', async () => {
    const { device, store } = await expireSession();
    const user = { ...buildSession().user, id: 'user-jonas' };
    device.api.setResponse(
      'POST /auth/login',
      buildSession({ user, token: 'token-jonas' }),
    );

    await store.dispatch(signInWithPassword('jonas@acme.example', 'password'));
    await advanceSeconds(120);

    expect(device.api.getRequests(COMPLETE)).toHaveLength(1);
  });

  test('outlives the deactivation of another user of this phone', async () => {
    const { device, store } = await expireSession();
    const user = { ...buildSession().user, id: 'user-jonas' };
    device.api.setResponse(
      'POST /auth/login',
      buildSession({ user, token: 'token-jonas' }),
    );
    device.api.setResponse(
      'GET /me/snapshot',
      answerError(403, 'membership_inactive'),
    );
    await store.dispatch(signInWithPassword('jonas@acme.example', 'password'));

    await store.dispatch(api.endpoints.getSnapshot.initiate());

    expect(store.getState().queue.writes).toHaveLength(1);
  });

  test('replays with its own organization after a switch', async () => {
    const { device, store } = await startWithOfflineCompletion();
    store.dispatch(organizationSelected(VESTKAFFE.orgId));

    device.setOnline(true);
    await advanceSeconds(0);

    expect(device.api.getRequests(COMPLETE)[0]?.headers['X-Org-Id']).toBe(
      NORDLYS.orgId,
    );
  });

  test('pauses on a sign-in policy refusal', async () => {
    const { device, store } = await startWithTasks();
    device.api.setResponse(
      COMPLETE,
      answerError(403, 'sign_in_method_not_allowed', {
        allowedMethods: ['microsoft'],
      }),
    );

    store.dispatch(completeTask(task));
    await advanceSeconds(1);

    expect(countPending(store)).toBe(1);
  });
});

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

  test('never holds the token', async () => {
    await startWithTasks();
    await advanceSeconds(1);

    expect(await readStorageText()).not.toContain(buildSession().token);
  });
});
