import '../../src/i18n/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { mapValues } from 'lodash-es';

import { api } from '../../src/api/generated';
import { signInWithPassword } from '../../src/usecases/session';
import { startApp } from '../../src/usecases/startApp';
import type { Device } from './device';

let runningApp: Awaited<ReturnType<typeof startApp>> | undefined;

export function stopStore(): void {
  runningApp?.stop();
  runningApp = undefined;
}

afterEach(stopStore);

/** Starts the app without screens, from what the device has stored. */
export async function restartStore(device: Device) {
  stopStore();
  runningApp = await startApp(device.services);
  return runningApp.store;
}

export async function startSignedInStore(device: Device) {
  const store = await restartStore(device);
  await store.dispatch(signInWithPassword('ingrid@acme.example', 'password'));
  await store.dispatch(api.endpoints.getSnapshot.initiate());
  return store;
}

/** Returns the parsed value of every key. */
export async function readStorage(): Promise<Record<string, unknown>> {
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return mapValues(stored, text => JSON.parse(text!));
}

export async function readStorageText(): Promise<string> {
  return JSON.stringify(await readStorage());
}

export function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1_000);
}
