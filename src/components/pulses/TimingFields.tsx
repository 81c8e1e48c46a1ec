import { range } from 'lodash-es';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/Card';
import { Field } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { Column } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { FREQUENCIES, type PulseFormValues } from './pulseFormValues';
import { formatWeekdayNumber } from './pulseLabels';

export function TimingFields({
  control,
  canDeactivate,
}: {
  control: Control<PulseFormValues>;
  canDeactivate: boolean;
}) {
  const { t } = useTranslation();
  const { field: frequency } = useController({ control, name: 'frequency' });
  const { field: weekday } = useController({ control, name: 'weekday' });
  const { field: active } = useController({ control, name: 'active' });
  return (
    <>
      {canDeactivate && (
        <ListCard>
          <SwitchRow
            title={t('pulseForm.active')}
            value={active.value}
            onChange={active.onChange}
          />
        </ListCard>
      )}
      <Field
        label={t('pulseForm.timing')}
        hint={
          frequency.value === 'monthly'
            ? t('pulseForm.monthlyHint')
            : t('pulseForm.timingHint')
        }
      >
        <Column gap="sm">
          <PickerField
            label={t('pulseForm.frequency')}
            options={FREQUENCIES.map(value => ({
              value,
              label: t(`dates.frequencies.${value}`),
              icon: 'repeat',
            }))}
            value={frequency.value}
            onChange={frequency.onChange}
          />
          <PickerField
            label={t('pulseForm.weekday')}
            options={range(1, 8).map(value => ({
              value: String(value),
              label: formatWeekdayNumber(value),
              icon: 'calendar',
            }))}
            value={String(weekday.value)}
            onChange={value => weekday.onChange(Number(value))}
          />
        </Column>
      </Field>
    </>
  );
}
