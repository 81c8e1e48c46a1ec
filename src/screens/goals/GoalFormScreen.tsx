import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  type GoalDetail,
  type Snapshot,
  useCreateGoalMutation,
  useEditGoalMutation,
} from '../../api/generated';
import {
  buildNewGoalValues,
  getMeasure,
  goalFormSchema,
  suggestDueDates,
  toFormValues,
  toGoalEdit,
} from '../../components/goals/goalForm';
import { MeasureFields } from '../../components/goals/MeasureFields';
import { ParentGoalField } from '../../components/goals/ParentGoalField';
import { OwnershipFields } from '../../components/OwnershipFields';
import { SnapshotGate } from '../../components/SnapshotGate';
import { DateField } from '../../components/ui/DateField';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { TextField } from '../../components/ui/Field';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitFooter } from '../../components/ui/SubmitFooter';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { storeGoal } from '../../sync/goalWrites';
import { showToast } from '../../utils/toasts';

interface GoalFormProps {
  title: string;
  snapshot: Snapshot;
  goal?: GoalDetail;
  ownerId?: string;
}

function GoalForm({
  title,
  snapshot: { member, pairs },
  goal,
  ownerId,
}: GoalFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [goalId] = useState(() => goal?.id ?? createUuid());
  const [createGoal, creation] = useCreateGoalMutation();
  const [editGoal, edit] = useEditGoalMutation();
  const form = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: goal
      ? toFormValues(goal)
      : buildNewGoalValues(ownerId ?? member.id, today),
  });
  const { control, formState } = form;
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'dueDate',
  });
  const { field: ownershipField } = useController({
    control,
    name: 'ownership',
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async values => {
      const goalEdit = toGoalEdit(values);
      const request = goal
        ? editGoal({ goalId, goalEdit })
        : createGoal({
            goalCreate: {
              ...goalEdit,
              ...getMeasure(values),
              ...values.ownership,
              id: goalId,
            },
          });
      dispatch(storeGoal(await request.unwrap()));
      showToast(goal ? t('goalForm.savedToast') : t('goalForm.createdToast'));
    },
  );
  // The parent field is the last one, and cannot take focus to scroll into view.
  const footerError = formState.errors.parentGoalId
    ? t('validation.checkFields')
    : formError;

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <SubmitFooter
          error={footerError}
          label={goal ? t('common.save') : t('goalForm.create')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScreenScroll isForm>
        <TextField
          control={control}
          name="name"
          label={t('goalForm.name')}
          placeholder={t('goalForm.namePlaceholder')}
          autoFocus={!goal}
        />
        <MeasureFields control={control} isNew={!goal} />
        <DateField
          label={t('goalForm.dueDate')}
          value={dateField.value}
          suggestions={suggestDueDates(today)}
          error={dateState.error?.message}
          onChange={dateField.onChange}
        />
        {!goal && pairs.length > 0 && (
          <OwnershipFields
            member={member}
            pairs={pairs}
            value={ownershipField.value}
            sharedOption={{
              title: t('goals.public'),
              subtitle: t('goalForm.publicHint'),
            }}
            onChange={ownershipField.onChange}
          />
        )}
        <ParentGoalField control={control} goalId={goalId} />
      </ScreenScroll>
      <DiscardGuard
        hasChanges={formState.isDirty}
        isSaved={creation.isSuccess || edit.isSuccess}
      />
    </Screen>
  );
}

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>) {
  const { t } = useTranslation();
  const title = route.params?.goal ? t('goals.edit') : t('goals.new');
  return (
    <SnapshotGate title={title}>
      {snapshot => (
        <GoalForm title={title} snapshot={snapshot} {...route.params} />
      )}
    </SnapshotGate>
  );
}
