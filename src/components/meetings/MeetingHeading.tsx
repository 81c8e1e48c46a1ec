import { useTranslation } from 'react-i18next';

import type { MeetingRead } from '../../api/generated';
import { formatTimeRange } from '../../i18n/formatDates';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { toCalendarDate } from '../../utils/dates';
import { MetaLine } from '../ui/MetaLine';
import { PersonHeading } from '../ui/PersonHeading';
import { Text } from '../ui/Text';

export function MeetingHeading({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  const today = toCalendarDate(useAppSelector(selectNow));
  const { partner, startsAt, endsAt, frequency } = meeting;
  return (
    <PersonHeading name={partner.displayName}>
      <Text color="textSecondary">
        {formatTimeRange(startsAt, endsAt, today)}
      </Text>
      <MetaLine
        items={[
          frequency && {
            icon: 'repeat',
            text: t(`dates.frequencies.${frequency}`),
          },
          { icon: 'lock-outline', text: t('meetings.onlyYouTwo') },
        ]}
      />
    </PersonHeading>
  );
}
