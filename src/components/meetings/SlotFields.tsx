import { sortBy, union } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { formatTime } from '../../i18n/formatDates';
import { selectNow } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { suggestDatesAfter, toCalendarDate } from '../../utils/dates';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { getSlotStart, type MeetingSlot, toClockTime } from './meetingSchemas';

const SUGGESTED_TIMES = ['09:00', '10:00', '13:00'];
const DURATIONS_MINUTES = [15, 30, 45, 60];

interface SlotFieldsProps {
  value: MeetingSlot;
  error?: string;
  onChange(slot: MeetingSlot): void;
}

function TimeField({ value, error, onChange }: SlotFieldsProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = !SUGGESTED_TIMES.includes(value.time);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label={t('meetingForm.time')} error={error}>
      <ChipGroup>
        {SUGGESTED_TIMES.map(time => (
          <Chip
            key={time}
            label={formatTime(getSlotStart({ ...value, time }))}
            isSelected={time === value.time}
            onPress={() => onChange({ ...value, time })}
          />
        ))}
        <Chip
          role="button"
          icon="clock-outline"
          label={isCustom ? formatTime(getSlotStart(value)) : undefined}
          accessibilityLabel={t('meetingForm.pickTime')}
          isSelected={isCustom}
          onPress={togglePicker}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={getSlotStart(value)}
          colorScheme={scheme}
          accessibilityLabel={t('meetingForm.time')}
          onChange={instant =>
            onChange({ ...value, time: toClockTime(instant) })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

/** The date, time and duration of a meeting. */
export function SlotFields({ value, error, onChange }: SlotFieldsProps) {
  const { t } = useTranslation();
  const today = toCalendarDate(useAppSelector(selectNow));
  // A meeting from a calendar can have any duration.
  const [durations] = useState(
    sortBy(union(DURATIONS_MINUTES, [value.durationMinutes])),
  );
  return (
    <>
      <DateField
        label={t('meetingForm.date')}
        value={value.date}
        suggestions={[today, ...suggestDatesAfter(today).slice(0, 2)]}
        minimumDate={today}
        onChange={date => onChange({ ...value, date })}
      />
      <TimeField value={value} error={error} onChange={onChange} />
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
