import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type { NotificationTarget } from '../utils/notifications';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  channel: { id: string; name: string };
  target: NotificationTarget;
}

type PressHandler = (target: NotificationTarget) => void;

/** The system's notification center. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<unknown>;
  /** Replaces a scheduled notification with the same ID. */
  scheduleNotification(
    notification: LocalNotification,
    timestamp: number,
  ): Promise<unknown>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  onPress(handler: PressHandler): () => void;
}

function isGranted({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Creating a channel again only updates its name, which follows the user's language. */
async function prepareNotification({
  channel,
  target,
  ...content
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
  });
  return {
    ...content,
    data: { target: JSON.stringify(target) },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { threadId: channel.id, sound: 'default' },
  };
}

/** Call it while the bundle loads: Notifee needs its background handler before any screen. */
export function createNotifier(): Notifier {
  const pressedIds = new Set<string | undefined>();
  let pressHandler: PressHandler | undefined;
  let pendingTarget: NotificationTarget | undefined;

  function flushPendingPress() {
    if (pressHandler && pendingTarget) {
      pressHandler(pendingTarget);
      pendingTarget = undefined;
    }
  }

  function reportPress({ id, data }: Notification) {
    pressedIds.add(id);
    pendingTarget = JSON.parse(String(data?.target));
    flushPendingPress();
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  /** The launching press can arrive as an event too, and Android repeats it on every call. */
  async function reportInitialPress() {
    const initial = await notifee.getInitialNotification();
    if (initial && !pressedIds.has(initial.notification.id)) {
      reportPress(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    showNotification: async notification =>
      notifee.displayNotification(await prepareNotification(notification)),
    // Without `alarmManager` Android uses WorkManager, which needs no exact-alarm permission.
    scheduleNotification: async (notification, timestamp) =>
      notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
        },
      ),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress(handler) {
      pressHandler = handler;
      flushPendingPress();
      reportInitialPress();
      return () => (pressHandler = undefined);
    },
  };
}
