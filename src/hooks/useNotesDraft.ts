import type { MeetingRead } from '../api/generated';
import { useDraft } from './useDraft';

interface NotesDraft {
  text: string;
  /** The stored text from which the user started. */
  baseText: string;
}

/** The manual notes as typed on this device, and whether the stored ones changed meanwhile. */
export function useNotesDraft(meeting: MeetingRead) {
  const { draft, saveDraft, discardDraft } = useDraft<NotesDraft>(
    `meeting-notes/${meeting.id}`,
  );
  const storedText = meeting.manualNotes?.text ?? '';
  const text = draft?.text ?? storedText;
  const hasChanges = text.normalize('NFC').trim() !== storedText;
  const baseText = draft && hasChanges ? draft.baseText : storedText;
  return {
    text,
    storedText,
    hasChanges,
    hasConflict: baseText !== storedText,
    changeText: (newText: string) =>
      newText === storedText
        ? discardDraft()
        : saveDraft({ text: newText, baseText }),
    mergeTexts: () =>
      saveDraft({
        text: `${storedText}\n\n${text}`.trim(),
        baseText: storedText,
      }),
    discardDraft,
  };
}
