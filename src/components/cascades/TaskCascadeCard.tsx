import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TaskRead } from '../../api/generated';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** Links a task to its cascade, and names who must finish before the task can be completed. */
export function TaskCascadeCard({
  task,
  cascadeId,
}: {
  task: TaskRead;
  cascadeId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = task.cancelledAt ? 0 : task.outstandingCount;
  const names = task.outstandingOwners
    .map(owner => owner.displayName)
    .join(', ');
  const unnamedCount = count - task.outstandingOwners.length;
  return (
    <ListCard>
      <ListRow
        leading={<Icon name="file-tree" color="primary" />}
        title={t('cascades.partOf')}
        subtitle={
          task.needsApproval
            ? t('cascades.needsApproval')
            : t('cascades.seeProgress')
        }
        onPress={() =>
          navigation.navigate('CascadeDetail', { cascadeId, taskId: task.id })
        }
      />
      {count > 0 && (
        <ListRow
          leading={<Icon name="account-clock-outline" color="warning" />}
          title={t('cascades.outstanding', { count })}
          subtitle={
            unnamedCount > 0
              ? t('cascades.namesAndMore', { names, count: unnamedCount })
              : names
          }
        />
      )}
    </ListCard>
  );
}
