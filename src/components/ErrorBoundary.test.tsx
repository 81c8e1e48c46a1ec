import { screen } from '@testing-library/react-native';

import { createDevice } from '../../test/support/device';
import { buildTask } from '../../test/support/fixtures';
import { pressText, renderSignedInApp } from '../../test/support/renderApp';
import * as taskBadges from './tasks/taskBadges';

const task = buildTask();
const renderError = new Error('The task detail failed to render');

// React logs every error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation();

async function openFailingScreen() {
  const device = createDevice({ tasks: [task] });
  const getDetailBadges = jest
    .spyOn(taskBadges, 'getDetailBadges')
    .mockImplementation(() => {
      throw renderError;
    });
  await renderSignedInApp(device);
  await pressText(task.title);
  await screen.findByText('Something went wrong');
  return { device, getDetailBadges };
}

test('an error in a screen is reported', async () => {
  const { device } = await openFailingScreen();

  expect(device.services.crashReporter.reportError).toHaveBeenCalledWith(
    renderError,
  );
});

test('Try again renders the screen anew', async () => {
  const { getDetailBadges } = await openFailingScreen();
  getDetailBadges.mockRestore();

  await pressText('Try again');

  expect(await screen.findByText('Mark done')).toBeOnTheScreen();
});

test('Go back returns to the previous screen, which still works', async () => {
  await openFailingScreen();

  await pressText('Go back');

  expect(screen.getByRole('checkbox', { name: task.title })).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
