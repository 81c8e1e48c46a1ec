import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isNotFound } from '../../api/errors';
import {
  type MeetingRead,
  useSaveManualNotesMutation,
} from '../../api/generated';
import { ManualNotesCard } from '../../components/meetings/ManualNotesCard';
import { Button } from '../../components/ui/Button';
import { DiscardSheet } from '../../components/ui/ConfirmSheet';
import { Field } from '../../components/ui/Field';
import { IconButton } from '../../components/ui/IconButton';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { QueryStateScreen } from '../../components/ui/QueryStateScreen';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useMeeting } from '../../hooks/useMeeting';
import { useNotesDraft } from '../../hooks/useNotesDraft';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { sizes } from '../../theme/theme';
import { storeMeetingResponse } from '../../usecases/meetings';
import { getFirstName } from '../../utils/people';
import { showToast } from '../../utils/toasts';

const MAX_NOTES_LENGTH = 100_000;

function NotesEditor({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useNotesDraft(meeting);
  const [error, setError] = useState<string>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [saveManualNotes] = useSaveManualNotesMutation();
  const [runAction, isSaving] = useOnlineAction(cause =>
    setError(describeError(cause)),
  );

  async function saveAndLeave() {
    const manualNotesUpdate = {
      text: draft.text,
      expectedText: draft.storedText,
    };
    await dispatch(
      storeMeetingResponse(
        saveManualNotes({ meetingId: meeting.id, manualNotesUpdate }),
      ),
    );
    draft.discardDraft();
    showToast(t('notes.savedToast'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function submitNotes() {
    if (draft.text.length > MAX_NOTES_LENGTH) {
      return setError(t('validation.tooLong', { maxLength: MAX_NOTES_LENGTH }));
    }
    setError(undefined);
    runAction(saveAndLeave);
  }

  function keepBothTexts() {
    setError(undefined);
    draft.mergeTexts();
  }

  function discardChanges() {
    setError(undefined);
    setIsDiscarding(false);
    draft.discardDraft();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('notes.title')}>
          {draft.hasChanges && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.discardDraft')}
              onPress={() => setIsDiscarding(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        draft.hasConflict ? (
          <>
            <Button
              fill
              variant="secondary"
              label={t('notes.replace')}
              isBusy={isSaving}
              onPress={submitNotes}
            />
            <Button
              fill
              label={t('notes.keepBoth')}
              disabled={isSaving}
              onPress={keepBothTexts}
            />
          </>
        ) : (
          <Button
            fill
            label={t('notes.save')}
            isBusy={isSaving}
            onPress={submitNotes}
          />
        )
      }
    >
      <ScreenScroll isForm>
        {draft.hasConflict && (
          <>
            <Notice tone="warning" message={t('notes.conflict')} />
            <Field
              label={t('notes.savedVersion')}
              hint={meeting.manualNotes ? undefined : t('notes.erased')}
            >
              {meeting.manualNotes && (
                <ManualNotesCard notes={meeting.manualNotes} />
              )}
            </Field>
          </>
        )}
        <Field
          label={
            draft.hasConflict
              ? t('notes.yourVersion')
              : t('notes.sharedWith', {
                  name: getFirstName(meeting.partner.displayName),
                })
          }
          hint={t('notes.draftHint')}
          error={error}
        >
          <Input
            aria-label={t('notes.title')}
            value={draft.text}
            onChangeText={draft.changeText}
            placeholder={t('notes.placeholder')}
            isInvalid={Boolean(error)}
            readOnly={isSaving}
            autoFocus={!draft.text}
            multiline
            style={styles.input}
          />
        </Field>
      </ScreenScroll>
      {isDiscarding && (
        <DiscardSheet
          onConfirm={discardChanges}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function MeetingNotesScreen({ route }: ScreenProps<'MeetingNotes'>) {
  const { t } = useTranslation();
  const { meeting, query } = useMeeting(route.params.meetingId);
  if (meeting && !isNotFound(query.error)) {
    return <NotesEditor meeting={meeting} />;
  }
  return (
    <QueryStateScreen
      title={t('notes.title')}
      query={query}
      errorTitle={t('meetings.loadOneFailed')}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.multilineInput * 3 },
});
