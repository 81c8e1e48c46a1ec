import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type MeetingRead,
  useUpdateCallLinkMutation,
} from '../../api/generated';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useAppDispatch } from '../../store/hooks';
import { storeMeetingResponse } from '../../usecases/meetings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CallUrlField } from './CallUrlField';
import { callUrlSchema, toCallUrl } from './meetingSchemas';
import { SERIES_SCOPES, SeriesScopeField } from './SeriesScopeField';

const schema = z.object({
  callUrl: callUrlSchema,
  scope: z.enum(SERIES_SCOPES),
});

export function CallLinkSheet({
  meeting,
  onClose,
}: {
  meeting: MeetingRead;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateCallLink] = useUpdateCallLinkMutation();
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { callUrl: meeting.callUrl ?? '', scope: 'this' },
  });
  const { field: scopeField } = useController({
    control: form.control,
    name: 'scope',
  });
  const { submitForm, isSubmitting, formError } = useOnlineSubmit(
    form,
    async ({ callUrl, scope }) => {
      const request = updateCallLink({
        meetingId: meeting.id,
        callLinkUpdate: { callUrl: toCallUrl(callUrl), scope },
      });
      await dispatch(storeMeetingResponse(request));
      onClose();
    },
  );

  return (
    <Sheet
      title={meeting.callUrl ? t('meetings.changeLink') : t('meetings.addLink')}
      hasTypedText={form.formState.dirtyFields.callUrl}
      onClose={onClose}
    >
      <CallUrlField control={form.control} name="callUrl" />
      {meeting.frequency && (
        <SeriesScopeField
          value={scopeField.value}
          onChange={scopeField.onChange}
        />
      )}
      {formError && <Notice message={formError} />}
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
