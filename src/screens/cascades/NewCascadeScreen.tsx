import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { isApiError } from '../../api/errors';
import {
  useCountCascadeRecipientsQuery,
  useCreateCascadeMutation,
} from '../../api/generated';
import { taskTextSchema } from '../../components/tasks/taskTextSchema';
import { ListCard } from '../../components/ui/Card';
import { DateField } from '../../components/ui/DateField';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { TextField } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { SubmitFooter } from '../../components/ui/SubmitFooter';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { addDays } from '../../utils/dates';
import { showToast } from '../../utils/toasts';

const DEFAULT_DAY_COUNT = 7;
const SUGGESTED_DAY_COUNTS = [DEFAULT_DAY_COUNT, 14];

const schema = taskTextSchema.extend({
  dueDate: z.string(),
  requiresApproval: z.boolean(),
});

/** `duplicate_id` means that an earlier attempt was stored and only its response was lost. */
function ignoreDuplicateId(error: unknown): void {
  if (!isApiError(error) || error.code !== 'duplicate_id') {
    throw error;
  }
}

export function NewCascadeScreen() {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const recipientsQuery = useCountCascadeRecipientsQuery();
  const [createCascade] = useCreateCascadeMutation();
  // One ID for all attempts, so that a retry cannot send a second cascade.
  const [id] = useState(() => createUuid());
  const [isSent, setIsSent] = useState(false);
  const count = recipientsQuery.data?.count;
  const suggestions = SUGGESTED_DAY_COUNTS.map(dayCount =>
    addDays(today, dayCount),
  );

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: '',
      description: '',
      dueDate: addDays(today, DEFAULT_DAY_COUNT),
      requiresApproval: true,
    },
  });
  const { control } = form;
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'dueDate',
  });
  const { field: approvalField } = useController({
    control,
    name: 'requiresApproval',
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async values => {
      await createCascade({ cascadeCreate: { id, ...values } })
        .unwrap()
        .catch(ignoreDuplicateId);
      setIsSent(true);
      showToast(t('cascadeForm.sentToast', { count }));
    },
  );

  return (
    <Screen
      header={<ScreenHeader title={t('cascades.new')} />}
      footer={
        <SubmitFooter
          error={formError}
          label={
            count ? t('cascadeForm.sendTo', { count }) : t('cascadeForm.send')
          }
          disabled={!count}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScreenScroll isForm>
        <QueryState
          query={recipientsQuery}
          data={count}
          errorTitle={t('cascadeForm.countFailed')}
          skeleton={<Skeleton rowCount={1} />}
        >
          {recipientCount => (
            <ListCard>
              <ListRow
                leading={
                  <Icon
                    name="account-group-outline"
                    size="lg"
                    color="primary"
                  />
                }
                title={t('cascadeForm.recipients', { count: recipientCount })}
                subtitle={t('cascadeForm.recipientsHint')}
              />
            </ListCard>
          )}
        </QueryState>
        <TextField
          control={control}
          name="title"
          label={t('taskForm.title')}
          placeholder={t('cascadeForm.titlePlaceholder')}
        />
        <TextField
          control={control}
          name="description"
          label={t('taskForm.description')}
          placeholder={t('common.optional')}
          multiline
        />
        <DateField
          label={t('cascadeForm.dueDate')}
          value={dateField.value}
          suggestions={suggestions}
          minimumDate={today}
          error={dateState.error?.message}
          onChange={dateField.onChange}
        />
        <ListCard>
          <SwitchRow
            title={t('cascadeForm.requireApproval')}
            subtitle={t('cascadeForm.requireApprovalHint')}
            value={approvalField.value}
            onChange={approvalField.onChange}
          />
        </ListCard>
      </ScreenScroll>
      <DiscardGuard hasChanges={form.formState.isDirty} isSaved={isSent} />
    </Screen>
  );
}
