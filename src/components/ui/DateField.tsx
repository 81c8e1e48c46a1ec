import { formatUpcomingDate } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { toCalendarDate, toLocalDate } from '../../utils/dates';
import { DateTimeField } from './DateTimeField';

interface DateFieldProps {
  label: string;
  value: string;
  /** The dates offered as chips, beside the calendar. */
  suggestions: string[];
  minimumDate?: string;
  error?: string;
  onChange(date: string): void;
}

export function DateField({ minimumDate, ...field }: DateFieldProps) {
  const today = useAppSelector(selectToday);
  return (
    <DateTimeField
      {...field}
      mode="date"
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      formatLabel={date => formatUpcomingDate(date, today)}
      toDate={date => toLocalDate(date || today)}
      fromDate={toCalendarDate}
    />
  );
}
