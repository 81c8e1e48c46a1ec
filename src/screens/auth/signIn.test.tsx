import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDevice } from '../../../test/support/device';
import { buildSession, NORDLYS } from '../../../test/support/fixtures';
import { answerError, NO_RESPONSE } from '../../../test/support/inMemoryApi';
import {
  fillField,
  pressLabel,
  pressText,
  renderApp,
  renderSignedInApp,
} from '../../../test/support/renderApp';

const INVITATION_URL = `throughline://sign-in?orgId=${NORDLYS.orgId}&invitation=secret`;

function createSignedOutDevice() {
  const device = createDevice();
  device.api.setResponse('GET /auth/methods', {
    methods: ['google', 'microsoft', 'password'],
  });
  device.api.setResponse('GET /orgs/{org_id}/signin-policy', {
    orgName: NORDLYS.orgName,
    allowedSignIn: ['microsoft'],
  });
  device.api.setResponse('POST /auth/oauth/{provider}/start', {
    nonce: 'nonce',
  });
  return device;
}

async function submitPassword() {
  await fillField('Email', 'ingrid@acme.example');
  await fillField('Password', 'password');
  await pressText('Sign in');
}

async function openInvitation() {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(INVITATION_URL);
  const device = createSignedOutDevice();
  renderApp(device);
  await screen.findByText('Sign in to Nordlys Retail');
  await screen.findByText('Continue with Microsoft');
  return device;
}

test('a user without a membership is told that nobody has invited them', async () => {
  const device = createSignedOutDevice();
  device.api.setResponse('POST /auth/login', buildSession({ memberships: [] }));
  renderApp(device);

  await submitPassword();

  expect(
    await screen.findByText('No organization has invited you yet.'),
  ).toBeOnTheScreen();
});

test('Try again repeats a sign-in that did not reach the server', async () => {
  const device = createSignedOutDevice();
  device.api.setResponse('POST /auth/login', NO_RESPONSE);
  renderApp(device);
  await submitPassword();
  await screen.findByText('Couldn’t reach the server.');
  device.api.setResponse('POST /auth/login', buildSession());

  await pressText('Try again');

  expect(await screen.findByText(/Open tasks/)).toBeOnTheScreen();
});

test('an invitation link hides the methods that its organization disallows', async () => {
  await openInvitation();

  expect(screen.queryByText('Continue with Google')).toBeNull();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('a provider sign-in carries the invitation token', async () => {
  const device = await openInvitation();

  await pressText('Continue with Microsoft');

  await screen.findByText('Couldn’t reach the server.');
  expect(
    device.api.requests.find(({ url }) => url === '/auth/oauth/microsoft')
      ?.body,
  ).toEqual({
    idToken: 'id-token',
    orgId: NORDLYS.orgId,
    invitationToken: 'secret',
  });
});

test('an organization that refuses the session’s method asks for an allowed one', async () => {
  const device = createSignedOutDevice();
  await renderSignedInApp(device);
  device.api.setResponse(
    'GET /me/snapshot',
    answerError(403, 'sign_in_method_not_allowed', {
      allowedMethods: ['microsoft'],
    }),
  );

  device.emitEvent('access:changed');

  expect(
    await screen.findByText(/only allows signing in with Microsoft/),
  ).toBeOnTheScreen();
});

test('Forgot password requests a link for the typed email', async () => {
  const device = createSignedOutDevice();
  device.api.setResponse('POST /auth/password-resets', null);
  renderApp(device);
  await fillField('Email', 'ingrid@acme.example');
  await pressText('Forgot password?');

  await pressText('Send me a link');

  await screen.findByText(/a link is on its way/);
  expect(device.api.getRequests('POST /auth/password-resets')[0]?.body).toEqual(
    { email: 'ingrid@acme.example' },
  );
});

test('a wrong current password shows at its field', async () => {
  const device = createDevice();
  const fields = [
    { field: 'currentPassword', code: 'wrong_password', message: '' },
  ];
  device.api.setResponse(
    'PUT /me/password',
    answerError(422, 'invalid_input', { fields }),
  );
  await renderSignedInApp(device);
  await pressLabel('Settings');
  await pressText('Change password');
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'a long new password');

  await pressText('Save');

  expect(
    await screen.findByText('This isn’t your current password.'),
  ).toBeOnTheScreen();
});
