import { useTranslation } from 'react-i18next';

import { isNotFound } from '../../api/errors';
import { ApprovalHistory } from '../../components/cascades/ApprovalHistory';
import { TaskCascadeCard } from '../../components/cascades/TaskCascadeCard';
import { AttachmentSection } from '../../components/media/AttachmentSection';
import { PostponeHistory } from '../../components/tasks/PostponeHistory';
import { getDetailBadges } from '../../components/tasks/taskBadges';
import {
  hasTaskButtons,
  TaskButtons,
} from '../../components/tasks/TaskButtons';
import { TaskFacts } from '../../components/tasks/TaskFacts';
import { TaskMenu } from '../../components/tasks/TaskMenu';
import { Badge } from '../../components/ui/Badge';
import { DetailTitle } from '../../components/ui/DetailTitle';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { TaskView } from '../../utils/tasks';

function TaskContent({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const badges = getDetailBadges(task, useAppSelector(selectToday));
  if (task.isUnsent) {
    badges.push({ label: t('sync.waiting'), icon: 'cloud-upload-outline' });
  }
  const [latestApproval] = task.approvals;
  const isRejected =
    task.status === 'open' && latestApproval?.decision === 'rejected';
  return (
    <>
      {badges.length > 0 && (
        <Row wrap>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
      <DetailTitle title={task.title} />
      {task.description ? (
        <Text color="textSecondary" selectable>
          {task.description}
        </Text>
      ) : null}
      {isRejected && (
        <Notice
          icon="close-circle-outline"
          message={t('approvals.rejectionNotice', {
            name: latestApproval.approver.displayName,
            comment: latestApproval.comment,
          })}
        />
      )}
      <TaskFacts task={task} />
      {task.cascadeId ? (
        <TaskCascadeCard task={task} cascadeId={task.cascadeId} />
      ) : null}
      <AttachmentSection task={task} />
      {latestApproval && <ApprovalHistory approvals={task.approvals} />}
      {task.postpones.length > 0 && (
        <PostponeHistory postpones={task.postpones} />
      )}
    </>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const { task, query } = useTask(route.params.taskId, route.params.task);
  const isAvailable = task && !isNotFound(query.error);
  return (
    <Screen
      header={
        <ScreenHeader title={t('tasks.detailTitle')}>
          {isAvailable && <TaskMenu task={task} />}
        </ScreenHeader>
      }
      footer={
        isAvailable && hasTaskButtons(task) && <TaskButtons task={task} />
      }
    >
      <ScreenScroll>
        <QueryState
          query={query}
          data={task}
          errorTitle={t('tasks.loadOneFailed')}
          skeleton={<Skeleton hasTitle />}
        >
          {loadedTask => <TaskContent key={loadedTask.id} task={loadedTask} />}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
