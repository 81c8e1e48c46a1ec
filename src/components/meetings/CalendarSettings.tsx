import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  api,
  type CalendarLinkRead,
  useDisconnectCalendarMutation,
  useGetCalendarStatusQuery,
} from '../../api/generated';
import { useCalendarConnection } from '../../hooks/useCalendarConnection';
import { formatTimestamp } from '../../i18n/formatDates';
import { useAppDispatch } from '../../store/hooks';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { OnlineConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyCard } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';

const PROVIDER_ICONS = {
  google: 'google',
  microsoft: 'microsoft-outlook',
} as const;

interface LinkCardProps {
  link: CalendarLinkRead;
  isConnecting: boolean;
  onReconnect(): void;
}

function LinkCard({ link, isConnecting, onReconnect }: LinkCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [disconnectCalendar] = useDisconnectCalendarMutation();
  const isExpired = link.status === 'expired';
  const syncText = link.syncedAt
    ? t('calendar.syncedAt', { time: formatTimestamp(link.syncedAt) })
    : t('calendar.firstSync');

  async function removeLink() {
    await disconnectCalendar().unwrap();
    dispatch(
      api.util.updateQueryData('getCalendarStatus', undefined, status => ({
        ...status,
        link: null,
      })),
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={PROVIDER_ICONS[link.provider]}
          title={t(`calendar.providers.${link.provider}`)}
          subtitle={isExpired ? t('calendar.expiredHint') : syncText}
          stripe={isExpired ? 'warning' : undefined}
          aside={
            <Badge
              tone={isExpired ? 'warning' : 'success'}
              label={t(`calendar.statuses.${link.status}`)}
            />
          }
        />
        {isExpired && (
          <ListRow
            icon="refresh"
            color="primary"
            title={t('calendar.reconnect')}
            trailing={isConnecting ? <ActivityIndicator /> : null}
            onPress={onReconnect}
          />
        )}
        <ListRow
          icon="link-variant-off"
          color="danger"
          title={t('calendar.disconnect')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <OnlineConfirmSheet
          title={t('calendar.disconnectTitle')}
          message={t('calendar.disconnectMessage')}
          confirmLabel={t('calendar.disconnect')}
          onConfirm={removeLink}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CalendarSettings() {
  const { t } = useTranslation();
  const query = useGetCalendarStatusQuery();
  const { connectCalendar, isConnecting } = useCalendarConnection();
  return (
    <QueryState
      query={query}
      data={query.data}
      errorTitle={t('calendar.loadFailed')}
      skeleton={<Skeleton rowCount={2} />}
    >
      {({ link, configuredProviders }) => {
        if (link) {
          return (
            <LinkCard
              link={link}
              isConnecting={isConnecting}
              onReconnect={() => connectCalendar(link.provider)}
            />
          );
        }
        if (configuredProviders.length === 0) {
          return (
            <EmptyCard
              icon="calendar-sync-outline"
              message={t('errors.provider_not_configured')}
            />
          );
        }
        return (
          <ListCard>
            {configuredProviders.map(provider => (
              <ListRow
                key={provider}
                icon={PROVIDER_ICONS[provider]}
                title={t('calendar.connect', {
                  provider: t(`calendar.providers.${provider}`),
                })}
                subtitle={t('calendar.connectHint')}
                trailing={isConnecting ? <ActivityIndicator /> : undefined}
                onPress={() => connectCalendar(provider)}
              />
            ))}
          </ListCard>
        );
      }}
    </QueryState>
  );
}
