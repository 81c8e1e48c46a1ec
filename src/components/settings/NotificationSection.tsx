import { useTranslation } from 'react-i18next';

import {
  type NotificationPreference,
  useGetNotificationPreferencesQuery,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useAppDispatch } from '../../store/hooks';
import { saveNotificationPreference } from '../../usecases/inbox';
import { isManagerKind } from '../../utils/notifications';
import { KIND_ICONS } from '../notifications/kindIcons';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { ListCard } from '../ui/Card';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

function PreferenceRow({ kind, enabled }: NotificationPreference) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [runAction] = useOnlineAction();
  return (
    <SwitchRow
      icon={KIND_ICONS[kind].icon}
      title={t(`notifications.toggles.${kind}`)}
      value={enabled}
      onChange={value =>
        runAction(() =>
          dispatch(saveNotificationPreference({ kind, enabled: value })),
        )
      }
    />
  );
}

export function NotificationSection() {
  const { t } = useTranslation();
  const query = useGetNotificationPreferencesQuery();
  const isManager = useSnapshot().data?.member.isManager;
  return (
    <Section title={t('notifications.title')}>
      <Column gap="sm">
        <PermissionPrompt />
        <QueryState
          query={query}
          data={query.data}
          errorTitle={t('notifications.loadFailed')}
        >
          {({ items }) => (
            <ListCard>
              {items
                .filter(({ kind }) => isManager || !isManagerKind(kind))
                .map(preference => (
                  <PreferenceRow key={preference.kind} {...preference} />
                ))}
            </ListCard>
          )}
        </QueryState>
        <Text variant="meta">{t('notifications.deliveryHint')}</Text>
      </Column>
    </Section>
  );
}
