/** Shows push messages and schedules 1:1 reminders. The text names no person and no item. */
import { t } from 'i18next';

import type { MeetingRead } from '../api/generated';
import {
  readReminderTimes,
  type ReminderTimes,
  writeReminderTimes,
} from '../repositories/notificationLog';
import { readStoredState } from '../repositories/storedState';
import type { LocalNotification, Notifier } from '../services/notifier';
import type { PushMessage } from '../services/pushGateway';
import type { Services } from '../services/services';
import {
  CATEGORY_BY_KIND,
  type NotificationTarget,
} from '../utils/notifications';

const REMINDER_LEAD_TIME_MS = 3_600_000;
/** Android holds 50 scheduled notifications and iOS 64. */
const MAX_REMINDERS = 30;

export type MeetingTime = Pick<MeetingRead, 'id' | 'startsAt'>;

function buildNotification(
  id: string,
  target: NotificationTarget,
): LocalNotification {
  const category = CATEGORY_BY_KIND[target.kind];
  return {
    id,
    target,
    title: t(`notifications.summaries.${target.kind}`),
    body: t('notifications.openHint'),
    channel: { id: category, name: t(`notifications.channels.${category}`) },
  };
}

function getReminderId(meetingId: string): string {
  return `reminder-${meetingId}`;
}

/** Whether the meeting has started by now, or a local reminder has already announced it. */
async function isRedundantReminder({
  resourceId,
  createdAt,
}: PushMessage): Promise<boolean> {
  const createdTime = Date.parse(createdAt);
  const reminderTime = (await readReminderTimes())[resourceId] ?? Infinity;
  const isReminded =
    reminderTime <= createdTime &&
    createdTime < reminderTime + REMINDER_LEAD_TIME_MS;
  return isReminded || Date.now() > createdTime + REMINDER_LEAD_TIME_MS;
}

/** Returns the function that stops it. */
export function startShowingMessages({
  pushGateway,
  notifier,
  crashReporter,
}: Services): () => void {
  return pushGateway.onMessage(async message => {
    const { id, kind, resourceId } = message;
    if (kind !== 'meeting_upcoming' || !(await isRedundantReminder(message))) {
      await notifier
        .showNotification(buildNotification(id, { id, kind, resourceId }))
        .catch(crashReporter.reportError);
    }
  });
}

/** The headless task: it has no store, so it reads the session from the device. */
export async function showWaitingMessages(services: Services): Promise<void> {
  const [{ session }, sessionToken] = await Promise.all([
    readStoredState(),
    services.tokenStore.readToken(),
  ]);
  if (sessionToken && session?.user && session.orgId) {
    const stopShowingMessages = startShowingMessages(services);
    await services.pushGateway
      .deliverMessages({ sessionToken, orgId: session.orgId })
      .finally(stopShowingMessages);
  }
}

/** Leaves one reminder for each of the first `meetings`, and cancels every other. */
export async function scheduleReminders(
  notifier: Notifier,
  meetings: MeetingTime[],
): Promise<void> {
  const previousTimes = await readReminderTimes();
  const times: ReminderTimes = {};
  for (const { id, startsAt } of meetings.slice(0, MAX_REMINDERS)) {
    const time = Date.parse(startsAt) - REMINDER_LEAD_TIME_MS;
    if (time > Date.now()) {
      const target = { kind: 'meeting_upcoming', resourceId: id } as const;
      await notifier.scheduleNotification(
        buildNotification(getReminderId(id), target),
        time,
      );
      times[id] = time;
    } else if (previousTimes[id] === time) {
      times[id] = time;
    }
  }
  const cancelledIds = Object.keys(previousTimes).filter(id => !(id in times));
  await Promise.all(
    cancelledIds.map(id => notifier.cancelNotification(getReminderId(id))),
  );
  await writeReminderTimes(times);
}

export async function clearLocalNotifications(
  notifier: Notifier,
): Promise<void> {
  await Promise.all([
    notifier.cancelAllNotifications(),
    writeReminderTimes({}),
  ]);
}
