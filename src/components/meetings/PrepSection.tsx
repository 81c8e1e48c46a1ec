import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PrepSummary,
  type TaskRead,
  useGetPrepSummaryQuery,
} from '../../api/generated';
import { formatDate } from '../../i18n/formatDates';
import { formatPercent } from '../../i18n/formatGoalValues';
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
import { Notice } from '../ui/Notice';
import type { QueryStatus } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { CompactRow } from './CompactRow';

function PrepTaskRow({ task }: { task: TaskRead }) {
  const writes = useAppSelector(state => selectWritesByTaskId(state)[task.id]);
  return <TaskRow task={applyTaskWrites(task, writes)} />;
}

const MAX_COLLAPSED_PULSES = 1;
const MAX_COLLAPSED_GOALS = 3;

/** The latest Pulse and the first goals show until the rest is asked for. */
function PrepCard({
  prep: { pulses, goals, openTasks },
  isExpanded,
}: {
  prep: PrepSummary;
  isExpanded: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [areTasksExpanded, setAreTasksExpanded] = useState(false);
  const visiblePulses = isExpanded
    ? pulses
    : pulses.slice(0, MAX_COLLAPSED_PULSES);
  const visibleGoals = isExpanded ? goals : goals.slice(0, MAX_COLLAPSED_GOALS);
  const overdueCount = openTasks.filter(task => isOverdue(task, today)).length;

  if (pulses.length + goals.length + openTasks.length === 0) {
    return (
      <EmptyCard icon="text-box-search-outline" message={t('prep.empty')} />
    );
  }
  return (
    <ListCard>
      {visiblePulses.map(({ id, submittedAt, sentAt, summary }) => (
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
      {visibleGoals.map(({ id, name, progress, confidence }) => (
        <CompactRow
          key={id}
          icon="flag-outline"
          text={t('prep.goal', { name, percent: formatPercent(progress) })}
          badge={confidence && <ConfidenceBadge confidence={confidence} />}
          onPress={() => navigation.navigate('GoalDetail', { goalId: id })}
        />
      ))}
      {openTasks.length > 0 && (
        <CompactRow
          icon="checkbox-marked-circle-outline"
          text={t('prep.openTasks', { count: openTasks.length })}
          badge={
            overdueCount > 0 && (
              <Badge
                tone="danger"
                label={t('prep.overdueCount', { count: overdueCount })}
              />
            )
          }
          trailingIcon={areTasksExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setAreTasksExpanded(!areTasksExpanded)}
        />
      )}
      {areTasksExpanded &&
        openTasks.map(task => <PrepTaskRow key={task.id} task={task} />)}
    </ListCard>
  );
}

/** Not QueryState: a failure here takes one line, so that the agenda below stays in view. */
function MissingPrep({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return <EmptyCard icon="cloud-off-outline" message={t('prep.offline')} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <Notice
        tone="warning"
        message={t('prep.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return <Skeleton />;
}

export function PrepSection({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const query = useGetPrepSummaryQuery({ meetingId });
  const [isExpanded, setIsExpanded] = useState(false);
  const prep = query.currentData;
  const isCollapsible =
    prep &&
    (prep.pulses.length > MAX_COLLAPSED_PULSES ||
      prep.goals.length > MAX_COLLAPSED_GOALS);
  const toggleAction = {
    label: isExpanded ? t('common.showLess') : t('common.showMore'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('prep.title')}
      action={isCollapsible ? toggleAction : undefined}
    >
      {prep ? (
        <PrepCard prep={prep} isExpanded={isExpanded} />
      ) : (
        <MissingPrep query={query} />
      )}
    </Section>
  );
}
