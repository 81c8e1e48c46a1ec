import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'lodash-es';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRelativeDate } from '../../i18n/formatDates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMembershipId, selectToday } from '../../store/selectors';
import { selectUploadsByTaskId } from '../../store/taskSelectors';
import { spacing } from '../../theme/theme';
import { createStyles } from '../../theme/useTheme';
import { toggleTask } from '../../usecases/tasks';
import { getFirstName } from '../../utils/people';
import type { TaskView } from '../../utils/tasks';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Stripe } from '../ui/Card';
import { touchTargetStyle } from '../ui/IconButton';
import { MetaLine } from '../ui/MetaLine';
import { RowLink } from '../ui/RowLink';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PostponeSheet } from './PostponeSheet';
import { SwipeActions } from './SwipeActions';
import { getAttentionBadges } from './taskBadges';
import { TaskCheckbox } from './TaskCheckbox';

function TaskMeta({ task, today }: { task: TaskView; today: string }) {
  const { t } = useTranslation();
  const isOwner = useAppSelector(selectMembershipId) === task.owner.id;
  const uploadCount = useAppSelector(
    state =>
      selectUploadsByTaskId(state)[task.id]?.filter(write => !write.rejection)
        .length ?? 0,
  );
  const attachmentCount = task.attachments.length + uploadCount;
  const count = task.postpones.length;
  return (
    <MetaLine
      items={[
        isOwner ? t('common.you') : task.owner.displayName,
        formatRelativeDate(task.dueDate, today),
        count > 0 && t('tasks.postponeCountShort', { count }),
        task.cascadeId && {
          icon: 'file-tree',
          text: t('cascades.detailTitle'),
        },
        attachmentCount > 0 && {
          icon: 'paperclip',
          text: String(attachmentCount),
        },
        task.pairPartner && {
          icon: 'lock-outline',
          text: t('ownership.with', {
            name: getFirstName(task.pairPartner.displayName),
          }),
        },
        (task.isUnsent || uploadCount > 0) && {
          icon: 'cloud-upload-outline',
          text: t('sync.waiting'),
        },
      ]}
    />
  );
}

function TaskRowContent({ task }: { task: TaskView }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  // Held by value, because a virtualized list can give this row another task meanwhile.
  const [taskToPostpone, setTaskToPostpone] = useState<TaskView>();
  const { canChangeStatus, canPostpone } = task.permissions;
  const isDone = task.status === 'done';
  const badges = getAttentionBadges(task, today);
  const toggleStatus = () => dispatch(toggleTask(task));

  return (
    <SwipeActions
      onComplete={
        canChangeStatus && task.status === 'open' ? toggleStatus : undefined
      }
      onPostpone={
        canPostpone && !isDone ? () => setTaskToPostpone(task) : undefined
      }
    >
      <Row gap="xs" style={styles.row}>
        {badges[0]?.tone && <Stripe tone={badges[0].tone} />}
        {canChangeStatus ? (
          <TaskCheckbox task={task} onPress={toggleStatus} />
        ) : (
          <View style={touchTargetStyle}>
            <Avatar name={task.owner.displayName} size="sm" />
          </View>
        )}
        <RowLink
          badges={badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          onPress={() =>
            navigation.navigate('TaskDetail', { taskId: task.id, task })
          }
        >
          <Text
            variant="rowTitle"
            numberOfLines={2}
            color={isDone ? 'textMuted' : 'text'}
            style={isDone && styles.done}
          >
            {task.title}
          </Text>
          <TaskMeta task={task} today={today} />
        </RowLink>
      </Row>
      {taskToPostpone && (
        <PostponeSheet
          task={taskToPostpone}
          onClose={() => setTaskToPostpone(undefined)}
        />
      )}
    </SwipeActions>
  );
}

// Compared by value, because a refetch gives unchanged tasks new identities.
export const TaskRow = memo(TaskRowContent, isEqual);

const useStyles = createStyles(({ colors }) => ({
  row: { paddingLeft: spacing.sm, backgroundColor: colors.card },
  done: { textDecorationLine: 'line-through' },
}));
