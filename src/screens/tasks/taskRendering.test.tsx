import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'lodash-es';

import { createDevice } from '../../../test/support/device';
import { buildTask } from '../../../test/support/fixtures';
import { pressLabel, renderSignedInApp } from '../../../test/support/renderApp';
import { getAttentionBadges } from '../../components/tasks/taskBadges';

// Every render of a row calls it once, with that row's task.
jest.mock('../../components/tasks/taskBadges', () => {
  const taskBadges = jest.requireActual('../../components/tasks/taskBadges');
  return {
    ...taskBadges,
    getAttentionBadges: jest.fn(taskBadges.getAttentionBadges),
  };
});

async function completeTaskInLongList(): Promise<void> {
  const tasks = range(1_000, 2_000).map(index =>
    buildTask({ id: `task-${index}`, title: `Task ${index}` }),
  );
  const device = createDevice({ tasks });
  await renderSignedInApp(device);
  await screen.findByText('Task 1002');
  await pressLabel('Tasks');
  await screen.findByText('Task 1007');
  device.setOnline(false);
  jest.mocked(getAttentionBadges).mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Task 1002' }));
}

test('completing one of 1,000 tasks re-renders no other row, on the hidden Dashboard either', async () => {
  await completeTaskInLongList();

  const renderedTitles = jest
    .mocked(getAttentionBadges)
    .mock.calls.map(([task]) => task.title);
  expect(renderedTitles).toEqual(['Task 1002']);
});

test('a completion lowers the counts of its group and its scope at once', async () => {
  await completeTaskInLongList();

  expect(screen.getAllByText(/ 999$/)).toHaveLength(2);
});

test('the Dashboard shows a completion from the Tasks tab when it is focused again', async () => {
  await completeTaskInLongList();

  await pressLabel('Dashboard');

  expect(screen.getByText('Open tasks · 999')).toBeOnTheScreen();
});
