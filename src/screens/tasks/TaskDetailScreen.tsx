import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '../../api/errors';
import { PostponeHistory } from '../../components/tasks/PostponeHistory';
import { PostponeSheet } from '../../components/tasks/PostponeSheet';
import { getDetailBadges } from '../../components/tasks/taskBadges';
import { TaskFacts } from '../../components/tasks/TaskFacts';
import { TaskMenu } from '../../components/tasks/TaskMenu';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { toggleTask } from '../../usecases/tasks';
import type { TaskView } from '../../utils/tasks';

function TaskContent({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const badges = getDetailBadges(task, useAppSelector(selectToday));
  if (task.isUnsent) {
    badges.push({ label: t('sync.waiting'), icon: 'cloud-upload-outline' });
  }
  return (
    <>
      {badges.length > 0 && (
        <Row wrap>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
      <Text role="heading" variant="pageTitle" selectable>
        {task.title}
      </Text>
      {task.description ? (
        <Text color="textSecondary" selectable>
          {task.description}
        </Text>
      ) : null}
      <TaskFacts task={task} />
      {task.postpones.length > 0 && (
        <PostponeHistory postpones={task.postpones} />
      )}
    </>
  );
}

function canPostponeNow(task: TaskView): boolean {
  return task.permissions.canPostpone && task.status !== 'done';
}

function TaskButtons({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPostponing, setIsPostponing] = useState(false);
  const { canChangeStatus } = task.permissions;
  const isOpen = task.status === 'open';
  return (
    <>
      {canPostponeNow(task) && (
        <Button
          variant="secondary"
          fill={!canChangeStatus}
          label={t('postpone.title')}
          onPress={() => setIsPostponing(true)}
        />
      )}
      {canChangeStatus && (
        <Button
          fill
          variant={isOpen ? 'primary' : 'tinted'}
          icon={isOpen ? 'check' : 'undo'}
          label={isOpen ? t('tasks.markDone') : t('tasks.reopen')}
          onPress={() => dispatch(toggleTask(task))}
        />
      )}
      {isPostponing && (
        <PostponeSheet task={task} onClose={() => setIsPostponing(false)} />
      )}
    </>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const { task, query } = useTask(route.params.taskId, route.params.task);
  const isAvailable = task && !isNotFound(query.error);
  const hasButtons =
    isAvailable && (canPostponeNow(task) || task.permissions.canChangeStatus);
  return (
    <Screen
      header={
        <ScreenHeader title={t('tasks.detailTitle')}>
          {isAvailable && <TaskMenu task={task} />}
        </ScreenHeader>
      }
      footer={hasButtons && <TaskButtons task={task} />}
    >
      <ScreenScroll>
        <QueryState
          query={query}
          data={task}
          errorTitle={t('tasks.loadOneFailed')}
          skeleton={<Skeleton hasTitle />}
        >
          {loadedTask => <TaskContent task={loadedTask} />}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
