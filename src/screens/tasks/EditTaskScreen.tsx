import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/errors';
import {
  type TaskRead,
  type TaskText,
  useUpdateTaskMutation,
} from '../../api/generated';
import { taskTextSchema } from '../../components/tasks/taskTextSchema';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { TextField } from '../../components/ui/Field';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitFooter } from '../../components/ui/SubmitFooter';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { storeTask } from '../../sync/taskWrites';

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [storedTask, setStoredTask] = useState(route.params.task);
  const expectedText = {
    title: storedTask.title,
    description: storedTask.description,
  };
  const [updateTask, { isSuccess }] = useUpdateTaskMutation();
  const [error, setError] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskTextSchema),
    defaultValues: expectedText,
  });

  // After the user has been told of a conflict, saving again replaces the newer text.
  const [runAction, isRunning] = useOnlineAction(cause => {
    setError(describeError(cause));
    if (isApiError(cause) && cause.current) {
      setStoredTask(cause.current as TaskRead);
    }
  });

  async function saveText(text: TaskText) {
    const taskUpdate = { ...text, expectedText };
    dispatch(
      storeTask(
        await updateTask({ taskId: storedTask.id, taskUpdate }).unwrap(),
      ),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('tasks.edit')} />}
      footer={
        <SubmitFooter
          error={error}
          label={t('common.save')}
          isBusy={isRunning}
          onPress={handleSubmit(text => runAction(() => saveText(text)))}
        />
      }
    >
      <ScreenScroll isForm>
        <TextField control={control} name="title" label={t('taskForm.title')} />
        <TextField
          control={control}
          name="description"
          label={t('taskForm.description')}
          hint={t('taskForm.editHint')}
          multiline
        />
      </ScreenScroll>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={isSuccess} />
    </Screen>
  );
}
