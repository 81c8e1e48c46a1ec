import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type MeetingRead, useMoveMeetingMutation } from '../../api/generated';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { formatTimestamp } from '../../i18n/formatDates';
import { useAppDispatch } from '../../store/hooks';
import { storeMeetingResponse } from '../../usecases/meetings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { getMeetingSlot, slotSchema, toMeetingTimes } from './meetingSchemas';
import { SlotFields } from './SlotFields';

const schema = z.object({ slot: slotSchema });

export function MoveMeetingSheet({
  meeting,
  onClose,
}: {
  meeting: MeetingRead;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [moveMeeting] = useMoveMeetingMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { slot: getMeetingSlot(meeting) },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'slot',
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async ({ slot }) => {
      const request = moveMeeting({
        meetingId: meeting.id,
        meetingMove: toMeetingTimes(slot),
      });
      await dispatch(storeMeetingResponse(request));
      onClose();
    },
  );

  return (
    <Sheet
      title={t('meetings.move')}
      subtitle={meeting.frequency ? t('meetings.moveSeriesHint') : undefined}
      onClose={onClose}
    >
      <SlotFields
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {formError && <Notice message={formError} />}
      <Button
        label={t('meetings.moveTo', {
          time: formatTimestamp(toMeetingTimes(field.value).startsAt),
        })}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
