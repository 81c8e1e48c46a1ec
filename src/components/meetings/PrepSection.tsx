import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type MeetingRead,
  type PrepSummary,
  type TaskRead,
  useGetPrepSummaryQuery,
} from '../../api/generated';
import { formatDate } from '../../i18n/formatDates';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { selectWritesByTaskId } from '../../store/taskSelectors';
import { applyTaskWrites } from '../../sync/applyTaskWrites';
import { toCalendarDate } from '../../utils/dates';
import { isOverdue } from '../../utils/tasks';
import { ConfidenceBadge } from '../goals/ConfidenceBadge';
import { TaskRow } from '../tasks/TaskRow';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { CompactRow } from './CompactRow';

function PrepTaskRow({ task }: { task: TaskRead }) {
  const writes = useAppSelector(state => selectWritesByTaskId(state)[task.id]);
  return <TaskRow task={applyTaskWrites(task, writes)} />;
}

function PrepCard({
  prep: { pulses, goals, openTasks },
}: {
  prep: PrepSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [areTasksExpanded, setAreTasksExpanded] = useState(false);
  const overdueCount = openTasks.filter(task => isOverdue(task, today)).length;

  if (pulses.length + goals.length + openTasks.length === 0) {
    return (
      <EmptyCard icon="text-box-search-outline" message={t('prep.empty')} />
    );
  }
  return (
    <ListCard>
      {pulses.map(({ id, submittedAt, sentAt, summary }) => (
        <CompactRow
          key={id}
          icon="pulse"
          text={t('prep.pulse', {
            date: formatDate(toCalendarDate(submittedAt ?? sentAt)),
            summary: summary?.segments.map(segment => segment.text).join(''),
          })}
          onPress={() => navigation.navigate('PulseDetail', { requestId: id })}
        />
      ))}
      {goals.map(({ id, name, progress, confidence }) => (
        <CompactRow
          key={id}
          icon="flag-outline"
          text={t('prep.goal', { name, percent: Math.round(progress) })}
          trailing={confidence && <ConfidenceBadge confidence={confidence} />}
          onPress={() => navigation.navigate('GoalDetail', { goalId: id })}
        />
      ))}
      {openTasks.length > 0 && (
        <CompactRow
          icon="checkbox-marked-circle-outline"
          text={t('prep.openTasks', { count: openTasks.length })}
          trailing={
            <Row>
              {overdueCount > 0 && (
                <Badge
                  tone="danger"
                  label={t('prep.overdueCount', { count: overdueCount })}
                />
              )}
              <Icon name={areTasksExpanded ? 'chevron-up' : 'chevron-down'} />
            </Row>
          }
          onPress={() => setAreTasksExpanded(!areTasksExpanded)}
        />
      )}
      {areTasksExpanded &&
        openTasks.map(task => <PrepTaskRow key={task.id} task={task} />)}
    </ListCard>
  );
}

/** A failure takes one line, so that the agenda below stays in view. */
function PrepContent({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData, error, isFetching, refetch } = useGetPrepSummaryQuery({
    meetingId,
  });
  if (currentData) {
    return <PrepCard prep={currentData} />;
  }
  if (!isOnline) {
    return <EmptyCard icon="cloud-off-outline" message={t('prep.offline')} />;
  }
  if (error && !isFetching) {
    return (
      <Notice
        tone="warning"
        message={t('prep.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    );
  }
  return <Skeleton rowCount={2} />;
}

export function PrepSection({ meeting }: { meeting: MeetingRead }) {
  const { t } = useTranslation();
  return (
    <Section title={t('prep.title')}>
      <PrepContent meetingId={meeting.id} />
    </Section>
  );
}
