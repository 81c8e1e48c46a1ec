import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { TaskRead } from '../../api/generated';
import { MAX_COMMENT_LENGTH } from '../../config/limits';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
import { formatLongDate } from '../../i18n/formatDates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { postponeTask } from '../../usecases/tasks';
import { addDays, suggestDatesAfter } from '../../utils/dates';
import { buildRequiredText } from '../../utils/formRules';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { TextField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

function buildSchema(dueDate: string) {
  return z.object({
    toDate: z
      .string()
      .refine(
        date => date > dueDate,
        t('postpone.dateNotLater', { date: formatLongDate(dueDate) }),
      ),
    reason: buildRequiredText(MAX_COMMENT_LENGTH, () =>
      t('postpone.reasonMissing'),
    ),
  });
}

export function PostponeSheet({
  task,
  onClose,
}: {
  task: TaskRead;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const suggestions = suggestDatesAfter(
    task.dueDate > today ? task.dueDate : today,
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildSchema(task.dueDate)),
    defaultValues: { toDate: suggestions[0], reason: '' },
  });
  const { field: dateField, fieldState } = useController({
    control,
    name: 'toDate',
  });
  const submitForm = useSingleSubmit(handleSubmit, ({ toDate, reason }) => {
    dispatch(postponeTask(task, toDate, reason));
    onClose();
  });

  return (
    <Sheet
      title={t('postpone.title')}
      subtitle={t('postpone.currentDate', {
        date: formatLongDate(task.dueDate),
      })}
      hasTypedText={formState.dirtyFields.reason}
      onClose={onClose}
    >
      <DateField
        label={t('postpone.newDate')}
        value={dateField.value}
        suggestions={suggestions}
        minimumDate={addDays(task.dueDate, 1)}
        error={fieldState.error?.message}
        onChange={dateField.onChange}
      />
      <TextField
        control={control}
        name="reason"
        label={t('postpone.reason')}
        placeholder={t('postpone.reasonPlaceholder')}
        multiline
      />
      <Button
        label={t('postpone.submit', { date: formatLongDate(dateField.value) })}
        onPress={submitForm}
      />
    </Sheet>
  );
}
