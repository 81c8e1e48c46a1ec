import { screen, waitFor } from '@testing-library/react-native';

import { createDevice } from '../../../test/support/device';
import { buildGoal } from '../../../test/support/goalFixtures';
import {
  fillField,
  pressLabel,
  pressText,
  renderSignedInApp,
} from '../../../test/support/renderApp';

const RECORD_ROUTE = 'POST /goals/{goal_id}/updates';

/** The goal's own endpoint never answers, so the screens rely on the snapshot. */
async function openGoalsOffline(goals = [buildGoal()]) {
  const device = createDevice({ goals });
  device.api.setResponse(RECORD_ROUTE, goals[0]!);
  await renderSignedInApp(device);
  await screen.findByText('Open tasks');
  device.setOnline(false);
  await pressLabel('Goals');
  return device;
}

async function openRecordSheet(goal = buildGoal()) {
  const device = await openGoalsOffline([goal]);
  await pressText(goal.name);
  await pressLabel('Record value');
  return device;
}

test('a value recorded offline shows at once, marked as unsent', async () => {
  await openRecordSheet();

  await fillField('New value', '50');
  await pressLabel('Save');

  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(screen.getByText(/Waiting to sync/)).toBeOnTheScreen();
});

test('a value saved twice offline is sent once on reconnection', async () => {
  const device = await openRecordSheet();
  await fillField('New value', '12,5');
  await Promise.all([pressLabel('Save'), pressLabel('Save')]);
  await screen.findByText(/Waiting to sync/);

  device.setOnline(true);

  await waitFor(() => expect(screen.queryByText(/Waiting to sync/)).toBeNull());
  expect(device.api.getRequests(RECORD_ROUTE)).toMatchObject([
    { body: { value: '12.5' } },
  ]);
});

test('an ambiguous number is shown formatted before it is saved', async () => {
  await openRecordSheet(buildGoal({ type: 'currency', currencyCode: 'EUR' }));

  await fillField('New value', '1.200');

  expect(await screen.findByText('Saves as €1.20')).toBeOnTheScreen();
});

test('a percentage of 101 gets a message, and the typed text stays', async () => {
  await openRecordSheet(buildGoal({ type: 'percent', targetValue: '90' }));

  await fillField('New value', '101');
  await pressLabel('Save');

  await screen.findByText('Enter a percentage from 0 to 100.');
  expect(screen.getByLabelText('New value')).toHaveDisplayValue('101');
});

test('a yes/no goal is recorded with a choice', async () => {
  await openRecordSheet(buildGoal({ type: 'boolean', targetValue: '1' }));

  await pressLabel('Yes');
  await pressLabel('Save');

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test('search filters own goals offline', async () => {
  await openGoalsOffline([
    buildGoal(),
    buildGoal({ id: 'goal-2', name: 'Basket size' }),
  ]);

  await pressLabel('Search goals');
  await fillField('Search goals', 'basket');

  expect(await screen.findByText('Basket size')).toBeOnTheScreen();
  expect(screen.queryByText('Loyalty sign-ups')).toBeNull();
});

test('creating a goal offline asks for a connection and keeps the form', async () => {
  await openGoalsOffline();
  await pressLabel('New goal');
  await fillField('Name', 'Basket size');
  await fillField('Target value', '300');

  await pressLabel('Create goal');

  await screen.findByText(/This needs a connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Basket size');
});
