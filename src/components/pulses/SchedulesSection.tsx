import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PulseScheduleRead } from '../../api/generated';
import { formatLongDate } from '../../i18n/formatDates';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { formatWeekdayNumber } from './pulseLabels';

export function SchedulesSection({
  schedules,
}: {
  schedules: PulseScheduleRead[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t('pulses.schedules')}
      action={{
        label: t('pulseForm.newSchedule'),
        onPress: () => navigation.navigate('PulseSchedule'),
      }}
    >
      {schedules.length === 0 ? (
        <EmptyCard
          icon="calendar-sync-outline"
          message={t('pulses.noSchedules')}
        />
      ) : (
        <ListCard>
          {schedules.map(schedule => (
            <ListRow
              key={schedule.id}
              icon={
                schedule.active
                  ? 'calendar-sync-outline'
                  : 'pause-circle-outline'
              }
              title={`${t(`dates.frequencies.${schedule.frequency}`)} · ${formatWeekdayNumber(schedule.weekday)}`}
              subtitle={[
                t('pulses.questionCount', { count: schedule.questions.length }),
                t('pulses.recipientCount', {
                  count: schedule.recipients.length,
                }),
                schedule.nextSendDate
                  ? t('pulses.nextDate', {
                      date: formatLongDate(schedule.nextSendDate),
                    })
                  : t('pulses.inactive'),
              ].join(' · ')}
              onPress={() => navigation.navigate('PulseSchedule', { schedule })}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
