import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createDevice } from '../../../test/support/device';
import { buildSnapshot, buildTask } from '../../../test/support/fixtures';
import { answerError, NO_RESPONSE } from '../../../test/support/inMemoryApi';
import {
  fillField,
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';

const task = buildTask();

async function renderWithTasks(tasks = [task]) {
  const device = createDevice({ tasks });
  device.api.setResponse('GET /tasks/{task_id}', tasks[0]!);
  await renderSignedInApp(device);
  await screen.findByText(tasks[0]!.title);
  return device;
}

test('a task past its due date shows the Overdue badge', async () => {
  await renderWithTasks([buildTask({ dueDate: '2020-01-01' })]);

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('Undo reopens the task that was just completed', async () => {
  const device = await renderWithTasks();
  device.setOnline(false);
  fireEvent.press(screen.getByRole('checkbox', { name: task.title }));

  await pressText('Undo');

  expect(screen.getByRole('checkbox', { name: task.title })).not.toBeChecked();
});

test('pull to refresh loads new tasks', async () => {
  const device = await renderWithTasks();
  device.api.setResponse(
    'GET /me/snapshot',
    buildSnapshot({ tasks: [buildTask({ title: 'New task arrived' })] }),
  );

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('New task arrived')).toBeOnTheScreen();
});

test('cached tasks stay visible when a refresh fails', async () => {
  const device = await renderWithTasks();
  device.api.setResponse('GET /me/snapshot', NO_RESPONSE);

  device.emitEvent('task:updated');

  await screen.findByText(/Couldn’t refresh/);
  expect(screen.getByText(task.title)).toBeOnTheScreen();
});

test('a failed first load offers Try again', async () => {
  const device = createDevice();
  device.api.setResponse('GET /me/snapshot', NO_RESPONSE);
  await renderSignedInApp(device);
  await screen.findByText('Couldn’t load your dashboard');
  device.api.setResponse('GET /me/snapshot', buildSnapshot({ tasks: [task] }));

  await pressText('Try again');

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

test('search filters open tasks by title', async () => {
  await renderWithTasks([task, buildTask({ id: 'task-2', title: 'Årsplan' })]);
  await pressLabel('Tasks');
  await pressLabel('Search tasks');

  await fillField('Search tasks', ' ÅRS');

  expect(
    screen
      .getAllByRole('checkbox', { name: /Årsplan|stock/ })
      .map(box => box.props.accessibilityLabel),
  ).toEqual(['Årsplan']);
});

test('Include done lists done tasks from the server', async () => {
  const device = await renderWithTasks();
  const items = [
    buildTask({ id: 'task-2', title: 'Order gift cards', status: 'done' }),
  ];
  device.api.setResponse('GET /tasks', { items, nextCursor: null });
  await pressLabel('Tasks');

  await pressText('Include done');

  expect(
    await screen.findByRole('checkbox', { name: 'Order gift cards' }),
  ).toBeChecked();
});

test('tapping Create twice creates one task', async () => {
  const device = await renderWithTasks();
  device.api.setResponse('POST /tasks', buildTask({ id: 'task-2' }));
  await pressLabel('Tasks');
  await pressLabel('New task');
  await fillField('Title', 'Call the landlord');

  fireEvent.press(screen.getByText('Create task'));
  fireEvent.press(screen.getByText('Create task'));

  await waitFor(() => expect(screen.queryByText('Create task')).toBeNull());
  expect(device.api.getRequests('POST /tasks')).toHaveLength(1);
});

test('leaving a form with typed text asks first', async () => {
  await renderWithTasks();
  await pressLabel('Tasks');
  await pressLabel('New task');
  await fillField('Title', 'Call the landlord');

  await pressLabel('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a postpone without a reason shows a message at the field', async () => {
  await renderWithTasks();
  await pressText(task.title);
  await pressText('Postpone');

  await pressText(/Postpone to/);

  expect(await screen.findByText('Say why it’s postponed.')).toBeOnTheScreen();
});

async function closePostponeSheetWithReason() {
  await renderWithTasks();
  await pressText(task.title);
  await pressText('Postpone');
  await fillField('Reason', 'Waiting for parts');
  await pressLabel('Close');
}

test('closing a sheet with typed text asks first', async () => {
  await closePostponeSheetWithReason();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('declining to discard returns to the sheet with its text', async () => {
  await closePostponeSheetWithReason();

  await pressText('Cancel');

  expect(
    await screen.findByDisplayValue('Waiting for parts'),
  ).toBeOnTheScreen();
});

test('opening a sheet hides the toast that would cover it', async () => {
  const device = await renderWithTasks();
  device.setOnline(false);
  fireEvent.press(screen.getByRole('checkbox', { name: task.title }));
  await screen.findByText('Undo');

  await pressLabel(/switch organization/);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a deleted task says so', async () => {
  const device = await renderWithTasks();
  device.api.setResponse('GET /tasks/{task_id}', answerError(404, 'not_found'));

  await pressText(task.title);

  expect(
    await screen.findByText('This is no longer available'),
  ).toBeOnTheScreen();
});

test('an edit that conflicts keeps the typed text', async () => {
  const device = await renderWithTasks();
  device.api.setResponse(
    'PATCH /tasks/{task_id}',
    answerError(409, 'text_changed', { current: task }),
  );
  await pressText(task.title);
  await pressLabel('More actions');
  await pressText('Edit task');
  await fillField('Title', 'Recount');

  await pressText('Save');

  await screen.findByText(/changed somewhere else/);
  expect(screen.getByDisplayValue('Recount')).toBeOnTheScreen();
});

test('signing out warns of unsent changes', async () => {
  const device = await renderWithTasks();
  device.setOnline(false);
  fireEvent.press(screen.getByRole('checkbox', { name: task.title }));
  await pressLabel('Settings');

  await pressText('Sign out');

  expect(
    await screen.findByText(/1 change hasn’t been sent/),
  ).toBeOnTheScreen();
});

test.each([
  [false, 'No tasks yet'],
  [true, 'You’re all caught up'],
])(
  'an empty list with hasDoneTasks %s says "%s"',
  async (hasDoneTasks, title) => {
    await renderSignedInApp(createDevice({ tasks: [], hasDoneTasks }));

    await pressLabel('Tasks');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  },
);

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await renderWithTasks();
  await pressText(task.title);

  await pressText('Postpone');

  await screen.findByText(/Postpone to/);
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
