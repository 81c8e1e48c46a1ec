import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskRow } from '../../components/tasks/TaskRow';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { contentStyles, Screen } from '../../components/ui/Screen';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { SectionedList } from '../../components/ui/SectionedList';
import { Column } from '../../components/ui/Stack';
import { useSnapshot } from '../../hooks/useSnapshot';
import { type TaskFilter, useTaskList } from '../../hooks/useTaskList';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { selectTasksByScope } from '../../store/taskSelectors';
import { spacing } from '../../theme/theme';
import {
  countUnfinished,
  DUE_GROUPS,
  getDueGroup,
  type TaskView,
} from '../../utils/tasks';

const renderTaskRow = (task: TaskView) => <TaskRow task={task} />;

function TaskFilters({
  filter,
  onChange,
}: {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}) {
  const { t } = useTranslation();
  const tasksByScope = useAppSelector(selectTasksByScope);
  return (
    <View style={contentStyles.toolbar}>
      <ChipGroup>
        {(['owned', 'following'] as const).map(scope => (
          <Chip
            key={scope}
            label={`${t(`tasks.scopes.${scope}`)} ${countUnfinished(tasksByScope[scope])}`}
            isSelected={filter.scope === scope}
            onPress={() => onChange({ ...filter, scope })}
          />
        ))}
        <Chip
          role="checkbox"
          icon={filter.includeDone ? 'check' : undefined}
          label={t('tasks.includeDone')}
          isSelected={filter.includeDone}
          onPress={() =>
            onChange({ ...filter, includeDone: !filter.includeDone })
          }
        />
      </ChipGroup>
    </View>
  );
}

function NoTasks({ filter }: { filter: TaskFilter }) {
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
      title={filter.includeDone ? t('tasks.noTasks') : t('tasks.noOpenTasks')}
      message={t('tasks.noTasksHint')}
      action={{
        label: t('tasks.addFirst'),
        onPress: () => navigation.navigate('NewTask'),
      }}
    />
  );
}

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const [filter, setFilter] = useState<TaskFilter>({
    scope: 'owned',
    includeDone: false,
    search: '',
  });
  const snapshotQuery = useSnapshot();
  const { workingTasks, doneTasks, doneQuery, loadNextPage } =
    useTaskList(filter);

  const tasksByGroup = groupBy(workingTasks, task =>
    getDueGroup(task.dueDate, today),
  );
  const dueSections = DUE_GROUPS.map(group => {
    const items = tasksByGroup[group] ?? [];
    return {
      title: t(`tasks.groups.${group}`),
      count: countUnfinished(items),
      items,
    };
  });
  const isEmpty =
    workingTasks.length === 0 &&
    (!filter.includeDone || doneTasks?.length === 0);

  return (
    <Screen
      header={
        <SearchHeader
          title={t('tabs.Tasks')}
          searchLabel={t('tasks.search')}
          search={filter.search}
          onChangeSearch={search => setFilter({ ...filter, search })}
        >
          <IconButton
            icon="file-tree"
            label={t('cascades.title')}
            onPress={() => navigation.navigate('Cascades')}
          />
        </SearchHeader>
      }
    >
      <TaskFilters filter={filter} onChange={setFilter} />
      <SectionedList
        sections={[
          ...dueSections,
          { title: t('tasks.done'), items: doneTasks ?? [] },
        ]}
        renderRow={renderTaskRow}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <Column gap="md">
            <QueryState
              query={snapshotQuery}
              data={snapshotQuery.data}
              errorTitle={t('tasks.loadFailed')}
            >
              {() => isEmpty && <NoTasks filter={filter} />}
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
      <FloatingButton
        label={t('tasks.new')}
        onPress={() => navigation.navigate('NewTask')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
