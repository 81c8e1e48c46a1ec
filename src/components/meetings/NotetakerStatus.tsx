import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { selectIsOnline, selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/theme';
import { isUpcoming, type MeetingView } from '../../utils/meetings';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const APPEARANCES = {
  queued: { icon: 'cloud-upload-outline', tone: 'warning' },
  requested: { icon: 'account-clock-outline', tone: 'primary' },
  joined: { icon: 'microphone', tone: 'success' },
  processing: { icon: 'text-box-edit-outline', tone: 'primary' },
  failed: { icon: 'microphone-off', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function NotetakerStatus({ meeting }: { meeting: MeetingView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const now = useAppSelector(selectNow);
  const unsentStatus = isOnline ? 'requested' : 'queued';
  const status =
    meeting.isNotetakerUnsent && isUpcoming(meeting, now)
      ? unsentStatus
      : meeting.notetakerStatus;

  const isFailureSettled =
    status === 'failed' && meeting.manualNotes && !isUpcoming(meeting, now);
  if (status === 'none' || status === 'ready' || isFailureSettled) {
    return null;
  }
  const { icon, tone } = APPEARANCES[status];
  const textKey =
    status === 'failed'
      ? (`notetaker.failures.${meeting.notetakerFailure ?? 'join_failed'}` as const)
      : (`notetaker.statuses.${status}` as const);
  return (
    <Card stripe={tone}>
      <Row role="status" aria-live="polite" gap="md">
        <Icon name={icon} size="lg" color={tone} />
        <Column fill gap="xxs">
          <Text variant="rowTitle">{t(`${textKey}.title`)}</Text>
          <Text variant="meta">{t(`${textKey}.message`)}</Text>
        </Column>
      </Row>
      {status === 'failed' && !meeting.manualNotes && (
        <Button
          compact
          variant="tinted"
          label={t('notetaker.writeManually')}
          onPress={() =>
            navigation.navigate('MeetingNotes', { meetingId: meeting.id })
          }
        />
      )}
    </Card>
  );
}
