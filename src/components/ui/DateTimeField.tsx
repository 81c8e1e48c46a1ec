import { compact, uniq } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../theme/useTheme';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field } from './Field';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  /** The values offered as chips, beside the chip that opens the system picker. */
  suggestions: string[];
  minimumDate?: Date;
  error?: string;
  formatLabel(value: string): string;
  toDate(value: string): Date;
  fromDate(date: Date): string;
  onChange(value: string): void;
}

export function DateTimeField({
  mode,
  label,
  value,
  suggestions,
  minimumDate,
  error,
  formatLabel,
  toDate,
  fromDate,
  onChange,
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const customLabel =
    value && !suggestions.includes(value) ? formatLabel(value) : undefined;
  const pickerLabel =
    mode === 'date' ? t('dates.pickDate') : t('dates.pickTime');

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label={label} error={error}>
      <ChipGroup>
        {uniq(suggestions).map(suggestion => (
          <Chip
            key={suggestion}
            label={formatLabel(suggestion)}
            isSelected={suggestion === value}
            onPress={() => onChange(suggestion)}
          />
        ))}
        <Chip
          role="button"
          icon={mode === 'date' ? 'calendar' : 'clock-outline'}
          label={customLabel}
          accessibilityLabel={compact([pickerLabel, customLabel]).join(', ')}
          isSelected={Boolean(customLabel)}
          onPress={togglePicker}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={toDate(value)}
          minimumDate={minimumDate}
          colorScheme={scheme}
          accessibilityLabel={label}
          onChange={date => onChange(fromDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
