import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type MeetingRead,
  type SuggestedTaskAcceptance,
  type SuggestedTaskRead,
  useAcceptSuggestedTaskMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { formatDate } from '../../i18n/formatDates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMembershipId } from '../../store/selectors';
import { storeMeetingResponse } from '../../usecases/meetings';
import { getFirstName } from '../../utils/people';
import { showToast } from '../../utils/toasts';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { AcceptSuggestionSheet } from './AcceptSuggestionSheet';

export function SuggestedTaskRow({
  meeting,
  suggestion,
}: {
  meeting: MeetingRead;
  suggestion: SuggestedTaskRead;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const membershipId = useAppSelector(selectMembershipId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [acceptSuggestedTask] = useAcceptSuggestedTaskMutation();
  const [runAction, isRunning] = useOnlineAction();
  const { title, owner, dueDate, taskId } = suggestion;

  function acceptSuggestion(suggestedTaskAcceptance: SuggestedTaskAcceptance) {
    return runAction(async () => {
      const request = acceptSuggestedTask({
        meetingId: meeting.id,
        suggestionId: suggestion.id,
        suggestedTaskAcceptance,
      });
      await dispatch(storeMeetingResponse(request));
      setIsSheetOpen(false);
      showToast(t('taskForm.createdToast'));
    });
  }

  const ownerName =
    owner &&
    (owner.id === membershipId
      ? t('common.you')
      : getFirstName(owner.displayName));
  const subtitle = `${ownerName ?? t('suggestions.noOwner')} · ${dueDate ? formatDate(dueDate) : t('suggestions.noDate')}`;

  if (taskId) {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        aside={
          <Badge
            tone="success"
            icon="check"
            label={t('suggestions.accepted')}
          />
        }
        onPress={() => navigation.navigate('TaskDetail', { taskId })}
      />
    );
  }
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        aside={
          <Button
            compact
            variant="tinted"
            label={t('suggestions.accept')}
            accessibilityLabel={`${t('suggestions.accept')}, ${title}`}
            isBusy={isRunning}
            onPress={() =>
              owner && dueDate ? acceptSuggestion({}) : setIsSheetOpen(true)
            }
          />
        }
      />
      {isSheetOpen && (
        <AcceptSuggestionSheet
          suggestion={suggestion}
          partner={meeting.partner}
          isBusy={isRunning}
          onAccept={acceptSuggestion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
