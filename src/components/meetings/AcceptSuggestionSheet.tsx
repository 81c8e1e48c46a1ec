import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type {
  Person,
  SuggestedTaskAcceptance,
  SuggestedTaskRead,
} from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId, selectToday } from '../../store/selectors';
import { suggestDatesAfter } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

const schema = z.object({
  ownerId: z.string().min(1, { error: () => t('suggestions.ownerMissing') }),
  dueDate: z.string().min(1, { error: () => t('suggestions.dateMissing') }),
});

interface AcceptSuggestionSheetProps {
  suggestion: SuggestedTaskRead;
  partner: Person;
  isBusy: boolean;
  onAccept(acceptance: SuggestedTaskAcceptance): void;
  onClose(): void;
}

/** Asks for the owner or due date that the notetaker did not hear. */
export function AcceptSuggestionSheet({
  suggestion,
  partner,
  isBusy,
  onAccept,
  onClose,
}: AcceptSuggestionSheetProps) {
  const today = useAppSelector(selectToday);
  const membershipId = useAppSelector(selectMembershipId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ownerId: suggestion.owner?.id ?? '',
      dueDate: suggestion.dueDate ?? '',
    },
  });
  const { field: ownerField } = useController({ control, name: 'ownerId' });
  const { field: dateField } = useController({ control, name: 'dueDate' });
  const owners = [{ id: membershipId, displayName: t('common.you') }, partner];

  return (
    <Sheet
      title={suggestion.title}
      subtitle={t('ownership.privateWith', { name: partner.displayName })}
      onClose={onClose}
    >
      <Field
        label={t('ownership.owner')}
        error={formState.errors.ownerId?.message}
      >
        <ChipGroup>
          {owners.map(({ id, displayName }) => (
            <Chip
              key={id}
              label={displayName}
              isSelected={id === ownerField.value}
              onPress={() => ownerField.onChange(id)}
            />
          ))}
        </ChipGroup>
      </Field>
      <DateField
        label={t('taskForm.dueDate')}
        value={dateField.value}
        suggestions={suggestDatesAfter(today)}
        error={formState.errors.dueDate?.message}
        onChange={dateField.onChange}
      />
      <Button
        label={t('taskForm.create')}
        isBusy={isBusy}
        onPress={handleSubmit(values => onAccept(values))}
      />
    </Sheet>
  );
}
