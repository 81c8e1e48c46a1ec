import { useTranslation } from 'react-i18next';

import {
  useFollowTaskMutation,
  useUnfollowTaskMutation,
} from '../../api/generated';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { formatLongDate, formatTimestamp } from '../../i18n/formatDates';
import { useAppSelector } from '../../store/hooks';
import { selectMembershipId } from '../../store/selectors';
import { isFollowedBy, type TaskView } from '../../utils/tasks';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_FOLLOWER_AVATARS = 3;

function FollowersRow({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const membershipId = useAppSelector(selectMembershipId);
  const [followTask] = useFollowTaskMutation();
  const [unfollowTask] = useUnfollowTaskMutation();
  const [runAction, isRunning] = useOnlineAction();
  const isFollowing = isFollowedBy(task, membershipId);
  const canFollow = isFollowing || task.owner.id !== membershipId;
  const hiddenCount = task.followers.length - MAX_FOLLOWER_AVATARS;
  const toggleFollow = isFollowing ? unfollowTask : followTask;

  return (
    <DetailRow icon="eye-outline" label={t('tasks.followers')}>
      <Row
        gap="xs"
        accessible
        aria-label={task.followers
          .map(({ displayName }) => displayName)
          .join(', ')}
      >
        {task.followers
          .slice(0, MAX_FOLLOWER_AVATARS)
          .map(({ id, displayName }) => (
            <Avatar key={id} name={displayName} size="sm" />
          ))}
        {hiddenCount > 0 && <Text variant="meta">{`+${hiddenCount}`}</Text>}
      </Row>
      {!canFollow && task.followers.length === 0 && (
        <Text color="textMuted">{t('tasks.noFollowers')}</Text>
      )}
      {canFollow && (
        <Button
          variant="link"
          label={isFollowing ? t('tasks.unfollow') : t('tasks.follow')}
          isBusy={isRunning}
          onPress={() =>
            runAction(() => toggleFollow({ taskId: task.id }).unwrap())
          }
        />
      )}
    </DetailRow>
  );
}

export function TaskFacts({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const { owner, creator, pairPartner, completedAt } = task;
  return (
    <ListCard>
      <DetailRow
        icon="account-outline"
        label={t('ownership.owner')}
        value={owner.displayName}
      >
        <Avatar name={owner.displayName} size="sm" />
      </DetailRow>
      <DetailRow
        icon="calendar-outline"
        label={t('tasks.due')}
        value={formatLongDate(task.dueDate)}
      />
      {task.status === 'done' && completedAt && (
        <DetailRow
          icon="check-circle-outline"
          label={t('tasks.done')}
          value={formatTimestamp(completedAt)}
        />
      )}
      {creator.id !== owner.id && (
        <DetailRow
          icon="account-arrow-right-outline"
          label={t('tasks.creator')}
          value={creator.displayName}
        />
      )}
      {pairPartner && (
        <DetailRow
          icon="lock-outline"
          label={t('tasks.privateWith')}
          value={pairPartner.displayName}
        />
      )}
      <FollowersRow task={task} />
    </ListCard>
  );
}
