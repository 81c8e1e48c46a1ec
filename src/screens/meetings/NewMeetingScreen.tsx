import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { type PairRead, useScheduleMeetingMutation } from '../../api/generated';
import { CallUrlField } from '../../components/meetings/CallUrlField';
import {
  callUrlSchema,
  slotSchema,
  toCallUrl,
  toMeetingTimes,
} from '../../components/meetings/meetingSchemas';
import { NoPairs } from '../../components/meetings/NoPairs';
import { PartnerField } from '../../components/meetings/PartnerField';
import { SlotFields } from '../../components/meetings/SlotFields';
import { SnapshotGate } from '../../components/SnapshotGate';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { PickerField } from '../../components/ui/PickerField';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SubmitFooter } from '../../components/ui/SubmitFooter';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { storeMeetingResponse } from '../../usecases/meetings';
import { addDays, toCalendarDate } from '../../utils/dates';
import { showToast } from '../../utils/toasts';

const FREQUENCIES = ['once', 'weekly', 'biweekly', 'monthly'] as const;

const schema = z.object({
  pairId: z.string().min(1, { error: () => t('meetingForm.partnerMissing') }),
  slot: slotSchema,
  frequency: z.enum(FREQUENCIES),
  callUrl: callUrlSchema,
});

function NewMeetingForm({
  pairs,
  initialPairId,
}: {
  pairs: PairRead[];
  initialPairId?: string;
}) {
  const dispatch = useAppDispatch();
  // One ID per form, so that a retry after a lost response cannot schedule a second meeting.
  const [meetingId] = useState(() => createUuid());
  const [scheduleMeeting, { isSuccess }] = useScheduleMeetingMutation();
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      pairId: initialPairId ?? (pairs.length === 1 ? pairs[0]!.id : ''),
      slot: {
        date: addDays(toCalendarDate(Date.now()), 1),
        time: '10:00',
        durationMinutes: 30,
      },
      frequency: 'once',
      callUrl: '',
    },
  });
  const { control, formState } = form;
  const { field: pairField } = useController({ control, name: 'pairId' });
  const { field: slotField } = useController({ control, name: 'slot' });
  const { field: frequencyField } = useController({
    control,
    name: 'frequency',
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async ({ pairId, slot, frequency, callUrl }) => {
      const meetingCreate = {
        id: meetingId,
        pairId,
        ...toMeetingTimes(slot),
        frequency: frequency === 'once' ? null : frequency,
        callUrl: toCallUrl(callUrl),
        timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      };
      await dispatch(storeMeetingResponse(scheduleMeeting({ meetingCreate })));
      showToast(t('meetingForm.scheduledToast'));
    },
  );

  return (
    <Screen
      header={<ScreenHeader title={t('meetings.new')} />}
      footer={
        <SubmitFooter
          error={formError}
          label={t('meetings.schedule')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScreenScroll isForm>
        <PartnerField
          pairs={pairs}
          pairId={pairField.value}
          error={formState.errors.pairId?.message}
          onChange={pairField.onChange}
        />
        <SlotFields
          value={slotField.value}
          error={formState.errors.slot?.message}
          onChange={slotField.onChange}
        />
        <PickerField
          label={t('meetingForm.repeat')}
          value={frequencyField.value}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`dates.frequencies.${value}`),
            icon: value === 'once' ? 'repeat-off' : 'repeat',
          }))}
          onChange={frequencyField.onChange}
        />
        <CallUrlField control={control} name="callUrl" />
      </ScreenScroll>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={isSuccess} />
    </Screen>
  );
}

export function NewMeetingScreen({ route }: ScreenProps<'NewMeeting'>) {
  return (
    <SnapshotGate title={t('meetings.new')}>
      {({ pairs }) =>
        pairs.length > 0 ? (
          <NewMeetingForm pairs={pairs} initialPairId={route.params?.pairId} />
        ) : (
          <Screen header={<ScreenHeader title={t('meetings.new')} />}>
            <ScreenScroll>
              <NoPairs />
            </ScreenScroll>
          </Screen>
        )
      }
    </SnapshotGate>
  );
}
