import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { Device } from './device';
import { buildSession } from './fixtures';

export function renderApp(device: Device) {
  return render(<App services={device.services} />);
}

export async function storeSession(device: Device): Promise<void> {
  const { token, user, memberships } = buildSession();
  const session = {
    user,
    memberships,
    orgId: memberships[0]?.orgId,
    requiredMethods: null,
    invitationToken: null,
  };
  await AsyncStorage.setItem('session', JSON.stringify(session));
  await device.services.tokenStore.writeToken(token);
}

/** Renders the real navigator and store, as after a restart with a stored session. */
export async function renderSignedInApp(device: Device) {
  await storeSession(device);
  const app = renderApp(device);
  await screen.findByLabelText('Settings');
  return app;
}

/** Includes the updates of an asynchronous handler in `act`, without waiting for its result. */
async function pressElement(
  element: ReturnType<typeof screen.getByText>,
): Promise<void> {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressText(text: string | RegExp): Promise<void> {
  await pressElement((await screen.findAllByText(text)).at(-1)!);
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  await pressElement((await screen.findAllByLabelText(label)).at(-1)!);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = (await screen.findAllByLabelText(label)).at(-1)!;
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
