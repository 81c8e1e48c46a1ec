import { INGRID } from '../../test/support/fixtures';
import { answerError, NO_RESPONSE } from '../../test/support/inMemoryApi';
import { advanceSeconds } from '../../test/support/startStore';
import {
  getFirstTask,
  POSTPONE,
  startWithTasks,
  task,
} from '../../test/support/taskQueue';
import { selectOrganizationWrites } from '../store/selectors';
import { completeTask, createTask, postponeTask } from '../usecases/tasks';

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

  test('is replaced by the server version of a 409', async () => {
    const { device, store } = await startWithTasks();
    const current = { ...task, dueDate: '2090-03-20' };
    device.api.setResponse('GET /me/snapshot', NO_RESPONSE);
    device.api.setResponse(
      POSTPONE,
      answerError(409, 'due_date_changed', { current }),
    );

    store.dispatch(postponeTask(task, '2090-03-12', 'Late'));
    await advanceSeconds(1);

    expect(getFirstTask(store)?.dueDate).toBe('2090-03-20');
  });

  test('has its dependent writes rejected too', async () => {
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
    store.dispatch(completeTask(getFirstTask(store)!));

    await advanceSeconds(1);

    expect(
      selectOrganizationWrites(store.getState()).map(
        write => write.rejection?.code,
      ),
    ).toEqual(['invalid_input', 'earlier_change_rejected']);
  });
});
