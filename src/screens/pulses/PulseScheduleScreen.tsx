import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  useCreatePulseScheduleMutation,
  useDeletePulseScheduleMutation,
  useEditPulseScheduleMutation,
} from '../../api/generated';
import { PulseForm } from '../../components/pulses/PulseForm';
import {
  type PulseFormValues,
  toPulseContent,
} from '../../components/pulses/pulseFormValues';
import { TimingFields } from '../../components/pulses/TimingFields';
import { SnapshotGate } from '../../components/SnapshotGate';
import { OnlineConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toasts';

export function PulseScheduleScreen({ route }: ScreenProps<'PulseSchedule'>) {
  const { t } = useTranslation();
  const schedule = route.params?.schedule;
  const [scheduleId] = useState(() => schedule?.id ?? createUuid());
  const [isConfirming, setIsConfirming] = useState(false);
  const [createSchedule] = useCreatePulseScheduleMutation();
  const [editSchedule] = useEditPulseScheduleMutation();
  const [deleteSchedule, deletion] = useDeletePulseScheduleMutation();
  const title = schedule
    ? t('pulseForm.editSchedule')
    : t('pulseForm.newSchedule');

  async function saveSchedule(values: PulseFormValues) {
    const fields = { ...values, ...toPulseContent(values) };
    const request = schedule
      ? editSchedule({ scheduleId, pulseScheduleEdit: fields })
      : createSchedule({ pulseScheduleCreate: { ...fields, id: scheduleId } });
    await request.unwrap();
    showToast(t('pulseForm.savedToast'));
  }

  const header = (
    <ScreenHeader title={title}>
      {schedule && (
        <IconButton
          icon="trash-can-outline"
          label={t('pulseForm.deleteSchedule')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <OnlineConfirmSheet
          title={t('pulseForm.deleteTitle')}
          message={t('pulseForm.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteSchedule({ scheduleId }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenHeader>
  );

  return (
    <SnapshotGate title={title}>
      {({ pairs }) => (
        <PulseForm
          header={header}
          submitLabel={t('common.save')}
          pairs={pairs}
          schedule={schedule}
          isDeleted={deletion.isSuccess}
          renderIntro={control => (
            <TimingFields control={control} canDeactivate={Boolean(schedule)} />
          )}
          onSubmit={saveSchedule}
        />
      )}
    </SnapshotGate>
  );
}
