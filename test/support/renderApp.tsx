import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { Device } from './device';
import { buildSession } from './fixtures';

export function renderApp(device: Device) {
  return render(<App services={device.services} />);
}

/** Renders the real navigator and store, as after a restart with a stored session. */
export async function renderSignedInApp(device: Device) {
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
  const app = renderApp(device);
  await screen.findByLabelText('Settings');
  return app;
}

export async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByText(text)).at(-1)!);
}

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text);
}
