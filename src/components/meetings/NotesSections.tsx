import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MeetingRead } from '../../api/generated';
import { useNotesDraft } from '../../hooks/useNotesDraft';
import { formatDate } from '../../i18n/formatDates';
import { toCalendarDate } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Card, ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { rowStyle } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CompactRow } from './CompactRow';
import { ManualNotesCard } from './ManualNotesCard';
import { SuggestedTaskRow } from './SuggestedTaskRow';

function NotesSection({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasChanges } = useNotesDraft(meeting);
  const {
    manualNotes,
    generatedNotes,
    previousMeetingWithNotes: previous,
  } = meeting;
  const openEditor = () =>
    navigation.navigate('MeetingNotes', { meetingId: meeting.id });
  return (
    <Section
      title={t('notes.title')}
      action={{
        label: manualNotes ? t('notes.edit') : t('notes.write'),
        onPress: openEditor,
      }}
    >
      <Column gap="md">
        {hasChanges && (
          <Notice
            tone="warning"
            icon="pencil-outline"
            message={t('notes.hasDraft')}
            action={{ label: t('notes.continue'), onPress: openEditor }}
          />
        )}
        {generatedNotes && (
          <Card>
            <Row>
              <Badge tone="primary" label={t('notes.byNotetaker')} />
            </Row>
            <Text selectable accessibilityLanguage={generatedNotes.language}>
              {generatedNotes.body}
            </Text>
          </Card>
        )}
        {manualNotes && <ManualNotesCard notes={manualNotes} />}
        {!hasChanges && !generatedNotes && !manualNotes && (
          <EmptyCard icon="text-box-outline" message={t('notes.empty')} />
        )}
        {previous && (
          <ListCard>
            <CompactRow
              icon="history"
              text={t('notes.previous', {
                date: formatDate(toCalendarDate(previous.startsAt)),
              })}
              onPress={() =>
                navigation.navigate('MeetingDetail', { meetingId: previous.id })
              }
            />
          </ListCard>
        )}
      </Column>
    </Section>
  );
}

/** The notes, followed by the notetaker's discussion points and suggested tasks. */
export function NotesSections({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  const { discussionPoints = [], suggestedTasks = [] } =
    meeting.generatedNotes ?? {};
  return (
    <>
      <NotesSection meeting={meeting} />
      {discussionPoints.length > 0 && (
        <Section title={t('notes.discussionPoints')}>
          <ListCard>
            {discussionPoints.map((point, index) => (
              <View key={index} style={rowStyle}>
                <Column fill>
                  <Text selectable>{point}</Text>
                </Column>
              </View>
            ))}
          </ListCard>
        </Section>
      )}
      {suggestedTasks.length > 0 && (
        <Section title={t('suggestions.title')}>
          <ListCard>
            {suggestedTasks.map(suggestion => (
              <SuggestedTaskRow
                key={suggestion.id}
                meeting={meeting}
                suggestion={suggestion}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
