import { fireEvent, screen } from '@testing-library/react-native';
import { range, uniq } from 'lodash-es';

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

test('completing one of 1,000 tasks re-renders no other row', async () => {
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

  const renderedTasks = jest
    .mocked(getAttentionBadges)
    .mock.calls.map(([task]) => task.title);
  expect(uniq(renderedTasks)).toEqual(['Task 1002']);
});
