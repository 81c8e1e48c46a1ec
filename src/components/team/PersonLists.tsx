import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGoalPagesInfiniteQuery } from '../../api/goalPages';
import { useTaskPagesInfiniteQuery } from '../../api/taskPages';
import { useAppSelector } from '../../store/hooks';
import { selectWritesByTaskId } from '../../store/taskSelectors';
import { applyTaskWrites } from '../../sync/applyTaskWrites';
import { renderGoalCard } from '../goals/GoalCard';
import { TaskRow } from '../tasks/TaskRow';
import { PagedList } from '../ui/PagedList';

export function PersonTasks({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation();
  const query = useTaskPagesInfiniteQuery({
    scope: 'owned',
    status: 'unfinished',
    ownerId,
  });
  const writesByTaskId = useAppSelector(selectWritesByTaskId);
  return (
    <PagedList
      query={query}
      errorTitle={t('team.loadTasksFailed')}
      emptyState={{
        icon: 'checkbox-marked-circle-outline',
        title: t('team.noTasks'),
      }}
      renderItem={task => (
        <TaskRow task={applyTaskWrites(task, writesByTaskId[task.id])} />
      )}
    />
  );
}

export function PersonGoals({
  ownerId,
  canAdd,
}: {
  ownerId: string;
  canAdd: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGoalPagesInfiniteQuery({ scope: 'mine', ownerId });
  const addAction = {
    label: t('goals.addFirst'),
    onPress: () => navigation.navigate('GoalForm', { ownerId }),
  };
  return (
    <PagedList
      layout="cards"
      query={query}
      errorTitle={t('goals.loadFailed')}
      emptyState={{
        icon: 'flag-outline',
        title: t('team.noGoals'),
        action: canAdd ? addAction : undefined,
      }}
      renderItem={renderGoalCard}
    />
  );
}
