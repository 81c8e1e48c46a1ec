import { useForm, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type PulseRecipient,
  usePausePulseRecipientMutation,
} from '../../api/generated';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { formatLongDate } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { addDays } from '../../utils/dates';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const SUGGESTED_DAY_COUNTS = [7, 14, 28];

export function PauseSheet({
  recipient,
  onClose,
}: {
  recipient: PulseRecipient;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const suggestions = SUGGESTED_DAY_COUNTS.map(dayCount =>
    addDays(today, dayCount),
  );
  const [pauseRecipient] = usePausePulseRecipientMutation();
  const form = useForm({
    defaultValues: { pausedUntil: recipient.pausedUntil ?? suggestions[0]! },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'pausedUntil',
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async pulsePauseEdit => {
      await pauseRecipient({
        recipientId: recipient.id,
        pulsePauseEdit,
      }).unwrap();
      onClose();
    },
  );
  return (
    <Sheet
      title={t('pulses.pause')}
      subtitle={t('pulses.pauseHint', { name: recipient.displayName })}
      onClose={onClose}
    >
      <DateField
        label={t('pulses.pauseLastDay')}
        value={field.value}
        suggestions={suggestions}
        minimumDate={today}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {formError ? <Notice message={formError} /> : null}
      <Button
        label={t('pulses.pauseSubmit', { date: formatLongDate(field.value) })}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
