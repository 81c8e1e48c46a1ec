import { useNavigation } from '@react-navigation/native';
import { isEmpty, isEqual } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskRead } from '../../api/generated';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useTaskList } from '../../hooks/useTaskList';
import { useAppSelector } from '../../store/hooks';
import {
  selectTasksByDueGroup,
  selectWorkingTask,
} from '../../store/taskSelectors';
import { spacing } from '../../theme/theme';
import {
  countUnfinished,
  DUE_GROUPS,
  type DueGroup,
  type TaskFilter,
} from '../../utils/tasks';
import { ListCardItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/Section';
import { Column } from '../ui/Stack';
import { TaskRow } from './TaskRow';

type Group = DueGroup | 'done';

interface ListedTask {
  id: string;
  /** A task outside the working set, which the store cannot look up. */
  doneTask?: TaskRead;
}

type RowEntry = ListedTask & { type: 'row'; isFirst: boolean; isLast: boolean };
type Entry = RowEntry | { type: 'header'; id: Group };

function buildEntries(group: Group, tasks: ListedTask[] = []): Entry[] {
  const rows = tasks.map((task, index): RowEntry => ({
    ...task,
    type: 'row',
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'header', id: group }, ...rows] : [];
}

function GroupHeader({ group, filter }: { group: Group; filter: TaskFilter }) {
  const { t } = useTranslation();
  const count = useAppSelector(state =>
    group === 'done'
      ? undefined
      : countUnfinished(selectTasksByDueGroup(state, filter)[group] ?? []),
  );
  return (
    <SectionHeader
      title={group === 'done' ? t('tasks.done') : t(`tasks.groups.${group}`)}
      count={count}
    />
  );
}

function GroupRow({ entry }: { entry: RowEntry }) {
  const task = useAppSelector(
    state => entry.doneTask ?? selectWorkingTask(state, entry.id),
    isEqual,
  );
  return (
    <ListCardItem isFirst={entry.isFirst} isLast={entry.isLast}>
      {task && <TaskRow task={task} />}
    </ListCardItem>
  );
}

function NoTasks({
  filter,
  hasDoneTasks,
}: {
  filter: TaskFilter;
  hasDoneTasks: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (filter.search.trim()) {
    return (
      <EmptyState
        icon="magnify"
        title={t('tasks.noMatches')}
        message={t('common.tryAnotherSearch')}
      />
    );
  }
  if (filter.scope === 'following') {
    return (
      <EmptyState
        icon="eye-outline"
        title={t('tasks.noFollowed')}
        message={t('tasks.noFollowedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="checkbox-marked-circle-outline"
      title={hasDoneTasks ? t('tasks.noOpenTasks') : t('tasks.noTasks')}
      message={t('tasks.noTasksHint')}
      action={{
        label: t('tasks.addFirst'),
        onPress: () => navigation.navigate('NewTask'),
      }}
    />
  );
}

/** Each row and header selects its own data, so a completion re-renders only those it changes. */
export function TaskList({ filter }: { filter: TaskFilter }) {
  const { t } = useTranslation();
  const snapshotQuery = useSnapshot();
  const { taskIdsByGroup, doneTasks, doneQuery, loadNextPage } =
    useTaskList(filter);
  const entries = [
    ...DUE_GROUPS.flatMap(group =>
      buildEntries(
        group,
        taskIdsByGroup[group]?.map(id => ({ id })),
      ),
    ),
    ...buildEntries(
      'done',
      doneTasks?.map(doneTask => ({ id: doneTask.id, doneTask })),
    ),
  ];
  const hasNoTasks =
    isEmpty(taskIdsByGroup) && (!filter.includeDone || doneTasks?.length === 0);

  return (
    <ScreenList
      data={entries}
      keyExtractor={entry => entry.id}
      getItemType={entry => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <GroupHeader group={entry.id} filter={filter} />
        ) : (
          <GroupRow entry={entry} />
        )
      }
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="md">
          <QueryState
            query={snapshotQuery}
            data={snapshotQuery.data}
            errorTitle={t('tasks.loadFailed')}
          >
            {({ hasDoneTasks }) =>
              hasNoTasks && (
                <NoTasks filter={filter} hasDoneTasks={hasDoneTasks} />
              )
            }
          </QueryState>
        </Column>
      }
      ListFooterComponent={
        filter.includeDone ? (
          <View style={styles.footer}>
            <QueryState
              query={doneQuery}
              data={doneTasks}
              errorTitle={t('tasks.loadDoneFailed')}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
