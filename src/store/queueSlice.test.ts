import { buildSession, NORDLYS, VESTKAFFE } from '../../test/support/fixtures';
import { answerError } from '../../test/support/inMemoryApi';
import { advanceSeconds } from '../../test/support/startStore';
import {
  COMPLETE,
  countPendingWrites,
  doneTask,
  startWithOfflineCompletion,
  startWithTasks,
  task,
} from '../../test/support/taskQueue';
import { api } from '../api/generated';
import { signInWithPassword } from '../usecases/session';
import { completeTask } from '../usecases/tasks';
import { organizationSelected } from './sessionSlice';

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

    expect(countPendingWrites(store)).toBe(1);
  });
});
