import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type MeetingRead,
  useCancelMeetingMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch } from '../../store/hooks';
import { storeMeetingResponse } from '../../usecases/meetings';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { type SeriesScope, SeriesScopeField } from './SeriesScopeField';

export function CancelMeetingSheet({
  meeting,
  onClose,
}: {
  meeting: MeetingRead;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [scope, setScope] = useState<SeriesScope>('this');
  const [cancelMeeting] = useCancelMeetingMutation();
  const [runAction, isRunning] = useOnlineAction();

  async function cancelAndClose() {
    const request = cancelMeeting({
      meetingId: meeting.id,
      meetingCancellation: { scope },
    });
    await dispatch(storeMeetingResponse(request));
    onClose();
  }

  return (
    <Sheet title={t('meetings.cancelTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('meetings.cancelMessage')}</Text>
      {meeting.frequency && (
        <SeriesScopeField value={scope} onChange={setScope} />
      )}
      <Button
        variant="danger"
        label={t('meetings.cancel')}
        isBusy={isRunning}
        onPress={() => runAction(cancelAndClose)}
      />
      <Button
        variant="secondary"
        label={t('meetings.keep')}
        onPress={onClose}
      />
    </Sheet>
  );
}
