import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Snapshot } from '../../api/generated';
import {
  listPossibleOwners,
  OwnershipFields,
  ownershipSchema,
} from '../../components/OwnershipFields';
import { SnapshotGate } from '../../components/SnapshotGate';
import { taskTextSchema } from '../../components/tasks/taskTextSchema';
import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { TextField } from '../../components/ui/Field';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSingleSubmit } from '../../hooks/useSingleSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { createTask } from '../../usecases/tasks';
import { suggestDatesAfter } from '../../utils/dates';
import { showToast } from '../../utils/toasts';

const schema = taskTextSchema.extend({
  dueDate: z.string(),
  ownership: ownershipSchema,
});

function NewTaskForm({
  snapshot,
  ownerId,
}: {
  snapshot: Snapshot;
  ownerId?: string;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { member, pairs } = snapshot;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: '',
      description: '',
      dueDate: today,
      ownership: { ownerId: ownerId ?? member.id, pairId: null },
    },
  });
  const { field: dateField } = useController({ control, name: 'dueDate' });
  const { field: ownershipField } = useController({
    control,
    name: 'ownership',
  });
  const submitForm = useSingleSubmit(
    handleSubmit,
    ({ ownership, ...fields }) => {
      const owner =
        listPossibleOwners(member, pairs).find(
          ({ id }) => id === ownership.ownerId,
        ) ?? member;
      dispatch(createTask({ ...fields, owner, pairId: ownership.pairId }));
      showToast(
        owner.id === member.id
          ? t('taskForm.createdToast')
          : t('taskForm.assignedToast', { name: owner.displayName }),
      );
    },
  );

  return (
    <Screen
      header={<ScreenHeader title={t('tasks.new')} />}
      footer={<Button fill label={t('taskForm.create')} onPress={submitForm} />}
    >
      <ScreenScroll isForm>
        <TextField
          control={control}
          name="title"
          label={t('taskForm.title')}
          placeholder={t('taskForm.titlePlaceholder')}
          autoFocus
        />
        <DateField
          label={t('taskForm.dueDate')}
          value={dateField.value}
          suggestions={[today, ...suggestDatesAfter(today).slice(0, 2)]}
          onChange={dateField.onChange}
        />
        {pairs.length > 0 && (
          <OwnershipFields
            member={member}
            pairs={pairs}
            value={ownershipField.value}
            sharedOption={{
              title: t('taskForm.shared'),
              subtitle: t('taskForm.sharedHint'),
            }}
            onChange={ownershipField.onChange}
          />
        )}
        <TextField
          control={control}
          name="description"
          label={t('taskForm.description')}
          placeholder={t('common.optional')}
          multiline
        />
      </ScreenScroll>
      <DiscardGuard
        hasChanges={formState.isDirty}
        isSaved={formState.isSubmitSuccessful}
      />
    </Screen>
  );
}

export function NewTaskScreen({ route }: ScreenProps<'NewTask'>) {
  const { t } = useTranslation();
  return (
    <SnapshotGate title={t('tasks.new')}>
      {snapshot => (
        <NewTaskForm snapshot={snapshot} ownerId={route.params?.ownerId} />
      )}
    </SnapshotGate>
  );
}
