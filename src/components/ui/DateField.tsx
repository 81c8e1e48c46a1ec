import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { formatLongDate, formatUpcomingDate } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useTheme } from '../../theme/useTheme';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field } from './Field';

interface DateFieldProps {
  label: string;
  value: string;
  /** The dates offered as chips, beside the calendar. */
  suggestions: string[];
  minimumDate?: string;
  error?: string;
  onChange(date: string): void;
}

export function DateField({
  label,
  value,
  suggestions,
  minimumDate,
  error,
  onChange,
}: DateFieldProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { DateTimePicker } = useServices();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = Boolean(value) && !suggestions.includes(value);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label={label} error={error}>
      <ChipGroup>
        {[...new Set(suggestions)].map(date => (
          <Chip
            key={date}
            label={formatUpcomingDate(date, today)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="button"
          icon="calendar"
          label={isCustom ? formatLongDate(value) : undefined}
          accessibilityLabel={t('dates.pickDate')}
          isSelected={isCustom}
          onPress={togglePicker}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={toLocalDate(value || today)}
          minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
          colorScheme={scheme}
          accessibilityLabel={label}
          onChange={date => onChange(toCalendarDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
