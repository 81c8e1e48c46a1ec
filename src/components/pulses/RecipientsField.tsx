import { xor } from 'lodash-es';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Person } from '../../api/generated';
import { getFirstName } from '../../utils/people';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Field } from '../ui/Field';
import { SelectCard } from '../ui/SelectCard';
import { Sheet } from '../ui/Sheet';
import type { PulseFormValues } from './pulseFormValues';

const MAX_LISTED_NAMES = 6;

interface RecipientsFieldProps {
  control: Control<PulseFormValues>;
  reports: Person[];
  /** Called when the sheet closes. */
  onChosen(recipientIds: string[]): void;
}

export function RecipientsField({
  control,
  reports,
  onChosen,
}: RecipientsFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'recipientIds',
  });
  const recipients = reports.filter(({ id }) => field.value.includes(id));
  const recipientIds = recipients.map(({ id }) => id);
  const hasEveryone = recipients.length === reports.length;

  function closeSheet() {
    setIsChoosing(false);
    onChosen(recipientIds);
  }

  return (
    <Field label={t('pulseForm.recipients')} error={fieldState.error?.message}>
      <SelectCard
        icon="account-group-outline"
        title={t('pulses.recipientCount', { count: recipients.length })}
        subtitle={
          recipients.length <= MAX_LISTED_NAMES &&
          recipients
            .map(({ displayName }) => getFirstName(displayName))
            .join(', ')
        }
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('pulseForm.recipients')} onClose={closeSheet}>
          <ListCard>
            <ChoiceRow
              role="checkbox"
              icon="account-group-outline"
              title={t('pulseForm.everyone')}
              isSelected={hasEveryone}
              onPress={() =>
                field.onChange(hasEveryone ? [] : reports.map(({ id }) => id))
              }
            />
            {reports.map(({ id, displayName }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                leading={<Avatar name={displayName} size="sm" />}
                title={displayName}
                isSelected={recipientIds.includes(id)}
                onPress={() => field.onChange(xor(recipientIds, [id]))}
              />
            ))}
          </ListCard>
          <Button label={t('pulseForm.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </Field>
  );
}
