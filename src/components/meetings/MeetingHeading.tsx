import { useTranslation } from 'react-i18next';

import type { MeetingRead } from '../../api/generated';
import { formatTime, formatUpcomingDate } from '../../i18n/formatDates';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { toCalendarDate } from '../../utils/dates';
import { Avatar } from '../ui/Avatar';
import { MetaLine } from '../ui/MetaLine';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function MeetingHeading({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  const today = toCalendarDate(useAppSelector(selectNow));
  const { partner, startsAt, endsAt, frequency } = meeting;
  return (
    <Row gap="md">
      <Avatar name={partner.displayName} size="lg" />
      <Column fill gap="xxs">
        <Text role="heading" variant="pageTitle">
          {partner.displayName}
        </Text>
        <Text color="textSecondary">
          {t('dates.dateAndTime', {
            date: formatUpcomingDate(toCalendarDate(startsAt), today),
            time: `${formatTime(startsAt)}–${formatTime(endsAt)}`,
          })}
        </Text>
        <MetaLine
          items={[
            frequency && {
              icon: 'repeat',
              text: t(`meetings.frequencies.${frequency}`),
            },
            { icon: 'lock-outline', text: t('meetings.onlyYouTwo') },
          ]}
        />
      </Column>
    </Row>
  );
}
