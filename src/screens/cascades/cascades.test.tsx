import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCascade,
  buildNode,
  buildPage,
} from '../../../test/support/cascadeFixtures';
import { createDevice } from '../../../test/support/device';
import {
  buildSnapshot,
  buildTask,
  JONAS,
} from '../../../test/support/fixtures';
import { answerError, NO_RESPONSE } from '../../../test/support/inMemoryApi';
import {
  fillField,
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';
import type { TaskRead } from '../../api/generated';

const SARA = { id: 'member-sara', displayName: 'Sara Nyberg' };
const cascadeTask = buildTask({ cascadeId: 'cascade-1', needsApproval: true });

async function renderWithTask(task: TaskRead) {
  const device = createDevice({ tasks: [task] });
  device.api.setResponse('GET /tasks/{task_id}', task);
  await renderSignedInApp(device);
  await screen.findByText(task.title);
  return device;
}

async function openCascades(cascade = buildCascade()) {
  const device = createDevice({
    member: { ...buildSnapshot().member, isTopLeader: true },
  });
  device.api.setResponse('GET /cascades', buildPage([cascade]));
  device.api.setResponse('GET /cascades/recipients', { count: 1_200 });
  device.api.setResponse('GET /cascades/{cascade_id}', cascade);
  await renderSignedInApp(device);
  await pressLabel('Tasks');
  await pressLabel('Cascades');
  return device;
}

test('offline, a completion that needs approval awaits it', async () => {
  const device = await renderWithTask(cascadeTask);
  device.setOnline(false);

  fireEvent.press(screen.getByRole('checkbox', { name: cascadeTask.title }));

  expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
});

test('a task with outstanding children is not completed', async () => {
  await renderWithTask({
    ...cascadeTask,
    outstandingCount: 1,
    outstandingOwners: [JONAS],
  });

  fireEvent.press(screen.getByRole('checkbox', { name: cascadeTask.title }));

  await screen.findByText('1 person on your team needs to finish first.');
  expect(
    screen.getByRole('checkbox', { name: cascadeTask.title }),
  ).not.toBeChecked();
});

test('opening a node loads every page of its level', async () => {
  const parent = buildNode({ totals: { overdue: 0, notDone: 2, done: 0 } });
  const device = await openCascades(
    buildCascade({ children: buildPage([parent]) }),
  );
  device.api.setResponse('GET /tasks/{task_id}/children', ({ params }) =>
    params.cursor
      ? buildPage([buildNode({ id: 'task-sara', owner: SARA })])
      : buildPage(
          [
            buildNode({
              id: 'task-omar',
              owner: { id: 'member-omar', displayName: 'Omar Haddad' },
            }),
          ],
          'page-2',
        ),
  );
  await pressText('Check fire exits');

  await pressLabel('Jonas Lie’s team');

  await screen.findByText('Sara Nyberg');
  expect(screen.getByText('Omar Haddad')).toBeOnTheScreen();
});

test('a late task that awaits approval has both labels', async () => {
  await openCascades(
    buildCascade({
      children: buildPage([
        buildNode({ status: 'pending_approval', state: 'overdue' }),
      ]),
    }),
  );

  await pressText('Check fire exits');

  await screen.findByText('Awaiting approval');
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a failed rejection keeps the typed comment', async () => {
  const child = buildNode({
    status: 'pending_approval',
    permissions: { canApprove: true },
  });
  await openCascades(buildCascade({ children: buildPage([child]) }));
  await pressText('Check fire exits');
  await pressText('Reject');
  await fillField('Comment', 'The door is blocked');

  await pressText('Reject and send back');

  await screen.findByText('Couldn’t reach the server.');
  expect(screen.getByDisplayValue('The door is blocked')).toBeOnTheScreen();
});

test('sending again after a lost response creates no second cascade', async () => {
  const device = await openCascades();
  device.api.setResponse('POST /cascades', NO_RESPONSE);
  await pressLabel('New cascade');
  await fillField('Title', 'Count the tills');
  await pressText('Send to 1,200 people');
  await screen.findByText('Couldn’t reach the server.');
  device.api.setResponse('POST /cascades', answerError(409, 'duplicate_id'));

  await pressText('Send to 1,200 people');

  await waitFor(() => expect(screen.queryByText('Final due date')).toBeNull());
  const [first, second] = device.api.getRequests('POST /cascades');
  expect(second!.body.id).toBe(first!.body.id);
});
