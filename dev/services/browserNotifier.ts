import type { LocalNotification, Notifier } from '../../src/services/notifier';

/** A longer delay overflows setTimeout, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Uses the browser's notifications. Scheduled ones last only while the page is open. */
export function createBrowserNotifier(): Notifier {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let pressHandler: Parameters<Notifier['onPress']>[0] | undefined;

  async function showNotification({
    id,
    title,
    body,
    target,
  }: LocalNotification) {
    if (Notification.permission === 'granted') {
      new Notification(title, { body, tag: id }).onclick = () =>
        pressHandler?.(target);
    }
  }

  return {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () =>
      (await Notification.requestPermission()) === 'granted',
    showNotification,
    async scheduleNotification(notification, timestamp) {
      const delay = Math.min(timestamp - Date.now(), MAX_TIMER_DELAY_MS);
      clearTimeout(timers.get(notification.id));
      timers.set(
        notification.id,
        setTimeout(() => showNotification(notification), delay),
      );
    },
    cancelNotification: async id => clearTimeout(timers.get(id)),
    cancelAllNotifications: async () =>
      timers.forEach(timer => clearTimeout(timer)),
    onPress(handler) {
      pressHandler = handler;
      return () => (pressHandler = undefined);
    },
  };
}
