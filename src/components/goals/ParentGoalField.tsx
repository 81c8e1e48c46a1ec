import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GoalReference } from '../../api/generated';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { SelectCard } from '../ui/SelectCard';
import { Row } from '../ui/Stack';
import type { GoalFormValues } from './goalForm';
import { GoalPickerSheet } from './GoalPickerSheet';

export function ParentGoalField({
  control,
  goalId,
}: {
  control: Control<GoalFormValues>;
  goalId: string;
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field: idField, fieldState } = useController({
    control,
    name: 'parentGoalId',
  });
  const { field: nameField } = useController({ control, name: 'parentName' });

  function setParent(parent: GoalReference | null) {
    idField.onChange(parent?.id ?? null);
    nameField.onChange(parent?.name ?? '');
  }

  return (
    <Field label={t('goalForm.parent')} error={fieldState.error?.message}>
      <SelectCard
        icon="file-tree-outline"
        title={nameField.value || t('goalForm.noParent')}
        onPress={() => setIsPicking(true)}
      />
      {idField.value !== null && (
        <Row>
          <Button
            variant="link"
            label={t('goalForm.removeParent')}
            onPress={() => setParent(null)}
          />
        </Row>
      )}
      {isPicking && (
        <GoalPickerSheet
          title={t('goalForm.parent')}
          scope="public"
          isSelectable={goal => goal.id !== goalId}
          onSelect={setParent}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
