import { useTranslation } from 'react-i18next';

import { useNotificationPagesInfiniteQuery } from '../../api/notificationPages';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PermissionPrompt } from '../../components/notifications/PermissionPrompt';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useAppDispatch } from '../../store/hooks';
import { markAllNotificationsRead } from '../../usecases/inbox';

export function InboxScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useNotificationPagesInfiniteQuery();
  const unreadCount = useSnapshot().data?.unreadNotificationCount ?? 0;
  const [runAction] = useOnlineAction();
  return (
    <Screen
      header={
        <ScreenHeader title={t('inbox.title')}>
          {unreadCount > 0 && (
            <IconButton
              icon="check-all"
              color="primary"
              label={t('inbox.markAllRead')}
              onPress={() =>
                runAction(() => dispatch(markAllNotificationsRead()))
              }
            />
          )}
        </ScreenHeader>
      }
    >
      <PagedList
        query={query}
        notice={<PermissionPrompt />}
        errorTitle={t('inbox.loadFailed')}
        emptyState={{
          icon: 'bell-outline',
          title: t('inbox.empty'),
          message: t('inbox.emptyHint'),
        }}
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
      />
    </Screen>
  );
}
