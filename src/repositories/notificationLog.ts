/** What this device has shown or scheduled. It holds IDs and times only. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { difference } from 'lodash-es';

const MAX_DELIVERED_IDS = 500;

/** Separate from the store's storage, because a headless task writes here without a store. */
export const notificationStorage = createAsyncStorage('notifications');

/** Reminder times in epoch milliseconds, by meeting ID. */
export type ReminderTimes = Record<string, number>;

let latestClaim: Promise<unknown> = Promise.resolve();

async function recordIds(ids: string[]): Promise<string[]> {
  const deliveredIds: string[] = JSON.parse(
    (await notificationStorage.getItem('deliveredIds')) ?? '[]',
  );
  const newIds = difference(ids, deliveredIds);
  if (newIds.length > 0) {
    const latestIds = [...newIds, ...deliveredIds].slice(0, MAX_DELIVERED_IDS);
    await notificationStorage.setItem(
      'deliveredIds',
      JSON.stringify(latestIds),
    );
  }
  return newIds;
}

/** Returns those of `ids` that no earlier call has returned. Concurrent calls run in sequence. */
export function claimUndeliveredIds(ids: string[]): Promise<string[]> {
  const claim = latestClaim.then(() => recordIds(ids));
  latestClaim = claim.catch(() => undefined);
  return claim;
}

export async function readReminderTimes(): Promise<ReminderTimes> {
  return JSON.parse(
    (await notificationStorage.getItem('reminderTimes')) ?? '{}',
  );
}

export function writeReminderTimes(times: ReminderTimes): Promise<void> {
  return notificationStorage.setItem('reminderTimes', JSON.stringify(times));
}
