import { sortBy, union } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../i18n/formatDates';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { suggestDatesAfter, toCalendarDate } from '../../utils/dates';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { getSlotStart, type MeetingSlot, toClockTime } from './meetingSchemas';

const SUGGESTED_TIMES = ['09:00', '10:00', '13:00'];
const DURATIONS_MINUTES = [15, 30, 45, 60];

interface SlotFieldsProps {
  value: MeetingSlot;
  error?: string;
  onChange(slot: MeetingSlot): void;
}

/** The date, time and duration of a meeting. */
export function SlotFields({ value, error, onChange }: SlotFieldsProps) {
  const { t } = useTranslation();
  const today = toCalendarDate(useAppSelector(selectNow));
  // A meeting from a calendar can have any duration.
  const [durations] = useState(
    sortBy(union(DURATIONS_MINUTES, [value.durationMinutes])),
  );
  const getStartAt = (time: string) => getSlotStart({ ...value, time });
  return (
    <>
      <DateField
        label={t('meetingForm.date')}
        value={value.date}
        suggestions={[today, ...suggestDatesAfter(today).slice(0, 2)]}
        minimumDate={today}
        onChange={date => onChange({ ...value, date })}
      />
      <DateTimeField
        mode="time"
        label={t('meetingForm.time')}
        value={value.time}
        suggestions={SUGGESTED_TIMES}
        error={error}
        formatLabel={time => formatTime(getStartAt(time))}
        toDate={getStartAt}
        fromDate={toClockTime}
        onChange={time => onChange({ ...value, time })}
      />
      <Field label={t('meetingForm.duration')}>
        <ChipGroup>
          {durations.map(durationMinutes => (
            <Chip
              key={durationMinutes}
              label={t('meetingForm.minutes', { minutes: durationMinutes })}
              isSelected={durationMinutes === value.durationMinutes}
              onPress={() => onChange({ ...value, durationMinutes })}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}
