import { api, type NotificationPreference } from '../api/generated';
import { notificationPagesApi } from '../api/notificationPages';
import type { AppThunk } from '../store/store';
import { getCurrentTimestamp } from '../utils/dates';

/** Without `notificationId` it marks every notification. */
function markCachedAsRead(notificationId?: string) {
  return notificationPagesApi.util.updateQueryData(
    'notificationPages',
    undefined,
    ({ pages }) => {
      for (const notification of pages.flatMap(page => page.items)) {
        if (!notificationId || notification.id === notificationId) {
          notification.readAt ??= getCurrentTimestamp();
        }
      }
    },
  );
}

function updateUnreadCount(getCount: (count: number) => number) {
  return api.util.updateQueryData('getSnapshot', undefined, snapshot => {
    snapshot.unreadNotificationCount = getCount(
      snapshot.unreadNotificationCount,
    );
  });
}

async function undoOnFailure(
  patches: { undo(): void }[],
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    patches.forEach(patch => patch.undo());
    throw error;
  }
}

export function markNotificationRead(
  notificationId: string,
): AppThunk<Promise<void>> {
  return dispatch =>
    undoOnFailure(
      [
        dispatch(markCachedAsRead(notificationId)),
        dispatch(updateUnreadCount(count => Math.max(count - 1, 0))),
      ],
      dispatch(
        api.endpoints.markNotificationRead.initiate(
          { notificationId },
          { track: false },
        ),
      ).unwrap(),
    );
}

export function markAllNotificationsRead(): AppThunk<Promise<void>> {
  return dispatch =>
    undoOnFailure(
      [dispatch(markCachedAsRead()), dispatch(updateUnreadCount(() => 0))],
      dispatch(
        api.endpoints.markAllNotificationsRead.initiate(undefined, {
          track: false,
        }),
      ).unwrap(),
    );
}

export function saveNotificationPreference(
  preference: NotificationPreference,
): AppThunk<Promise<void>> {
  const updateCache = api.util.updateQueryData(
    'getNotificationPreferences',
    undefined,
    ({ items }) => ({
      items: items.map(item =>
        item.kind === preference.kind ? preference : item,
      ),
    }),
  );
  const sendUpdate = api.endpoints.updateNotificationPreferences.initiate(
    { notificationPreferences: { items: [preference] } },
    { track: false },
  );
  return dispatch =>
    undoOnFailure([dispatch(updateCache)], dispatch(sendUpdate).unwrap());
}
