import dayjs from 'dayjs';

import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** It ignores `minimumDate`, so that the forms' own validation can be tried. */
export function BrowserDateTimePicker({
  mode,
  value,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const date = dayjs(value).format('YYYY-MM-DD');
  const time = dayjs(value).format('HH:mm');
  const style = { colorScheme, font: '16px Roboto, sans-serif', padding: 10 };

  function handleChange(text: string) {
    if (text) {
      onChange(
        new Date(mode === 'date' ? `${text}T${time}` : `${date}T${text}`),
      );
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={mode === 'date' ? date : time}
      onChange={event => handleChange(event.target.value)}
      style={style}
    />
  );
}
