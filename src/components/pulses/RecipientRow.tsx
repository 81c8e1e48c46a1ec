import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PulseRecipient,
  useResumePulseRecipientMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { formatDate } from '../../i18n/formatDates';
import { spacing } from '../../theme/theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';
import { Column, Row } from '../ui/Stack';
import { PauseSheet } from './PauseSheet';
import { describeTiming, getStatusBadge } from './pulseLabels';

// The row's own padding already separates it from the menu button.
const contentStyle = { marginRight: -spacing.md };

/** A direct report and their latest Pulse. In a virtualized list it needs a `key`. */
export function RecipientRow({ recipient }: { recipient: PulseRecipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'pause'>();
  const [resumeRecipient] = useResumePulseRecipientMutation();
  const [runAction] = useOnlineAction();
  const { id, displayName, latestPulse, pausedUntil } = recipient;
  const timing = latestPulse
    ? describeTiming(latestPulse)
    : t('pulses.neverAsked');
  const closeSheet = () => setOpenSheet(undefined);
  const openHistory = () =>
    navigation.navigate('Person', {
      person: { id, displayName },
      section: 'pulses',
    });

  return (
    <Row gap="xxs">
      <Column fill style={contentStyle}>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={
            pausedUntil
              ? t('pulses.pausedUntil', { date: formatDate(pausedUntil) })
              : timing
          }
          trailing={null}
          aside={latestPulse && <Badge {...getStatusBadge(latestPulse)} />}
          onPress={
            latestPulse
              ? () =>
                  navigation.navigate('PulseDetail', {
                    requestId: latestPulse.id,
                  })
              : openHistory
          }
        />
      </Column>
      <IconButton
        icon="dots-vertical"
        color="textMuted"
        label={t('pulses.actionsFor', { name: displayName })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={displayName}
          onClose={closeSheet}
          items={[
            {
              icon: 'history',
              label: t('pulses.history'),
              onPress: openHistory,
            },
            {
              icon: 'pause-circle-outline',
              label: t('pulses.pause'),
              onPress: () => setOpenSheet('pause'),
            },
            pausedUntil !== null && {
              icon: 'play-circle-outline',
              label: t('pulses.resume'),
              onPress: () =>
                runAction(() => resumeRecipient({ recipientId: id }).unwrap()),
            },
          ]}
        />
      )}
      {openSheet === 'pause' && (
        <PauseSheet recipient={recipient} onClose={closeSheet} />
      )}
    </Row>
  );
}
