import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationRead } from '../../api/generated';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { formatTimestamp } from '../../i18n/formatDates';
import { radii, sizes, spacing } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { rowStyle } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { KIND_ICONS } from './kindIcons';

function describeNotification({ kind, actor }: NotificationRead): string {
  const hasNoActor =
    kind === 'cascade_overdue' ||
    kind === 'meeting_upcoming' ||
    kind === 'notes_ready';
  return hasNoActor || !actor
    ? t(`notifications.summaries.${kind}`)
    : t(`notifications.byActor.${kind}`, { name: actor.displayName });
}

export function NotificationRow({
  notification,
}: {
  notification: NotificationRead;
}) {
  const { tones } = useTheme();
  const openNotification = useOpenNotification();
  const { icon, tone } = KIND_ICONS[notification.kind];
  const isUnread = !notification.readAt;
  return (
    <Touchable style={rowStyle} onPress={() => openNotification(notification)}>
      <Column
        align="center"
        justify="center"
        style={[styles.icon, { backgroundColor: tones[tone].tint }]}
      >
        <Icon name={icon} color={tone} />
      </Column>
      <Column fill gap="xxs">
        <Text variant={isUnread ? 'label' : 'body'}>
          {describeNotification(notification)}
        </Text>
        {notification.title ? (
          <Text color="textSecondary" numberOfLines={2}>
            {notification.title}
          </Text>
        ) : null}
        <Text variant="meta">{formatTimestamp(notification.createdAt)}</Text>
      </Column>
      {isUnread && (
        <View
          role="img"
          aria-label={t('inbox.unread')}
          style={[styles.dot, { backgroundColor: tones.primary.solid }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  icon: { width: sizes.chip, height: sizes.chip, borderRadius: radii.round },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
