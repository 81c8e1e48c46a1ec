import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TaskList } from '../../components/tasks/TaskList';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FloatingButton } from '../../components/ui/FloatingButton';
import { IconButton } from '../../components/ui/IconButton';
import { contentStyles, Screen } from '../../components/ui/Screen';
import { SearchHeader } from '../../components/ui/SearchHeader';
import { useAppSelector } from '../../store/hooks';
import { selectTasksByScope } from '../../store/taskSelectors';
import { countUnfinished, type TaskFilter } from '../../utils/tasks';

interface FilterProps {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}

function ScopeChip({
  scope,
  filter,
  onChange,
}: FilterProps & Pick<TaskFilter, 'scope'>) {
  const { t } = useTranslation();
  const count = useAppSelector(state =>
    countUnfinished(selectTasksByScope(state)[scope]),
  );
  return (
    <Chip
      label={`${t(`tasks.scopes.${scope}`)} ${count}`}
      isSelected={filter.scope === scope}
      onPress={() => onChange({ ...filter, scope })}
    />
  );
}

function TaskFilters({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <View style={contentStyles.toolbar}>
      <ChipGroup>
        <ScopeChip scope="owned" filter={filter} onChange={onChange} />
        <ScopeChip scope="following" filter={filter} onChange={onChange} />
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

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<TaskFilter>({
    scope: 'owned',
    includeDone: false,
    search: '',
  });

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
      <TaskList filter={filter} />
      <FloatingButton
        label={t('tasks.new')}
        onPress={() => navigation.navigate('NewTask')}
      />
    </Screen>
  );
}
