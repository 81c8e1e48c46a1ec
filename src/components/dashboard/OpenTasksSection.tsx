import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectTasksByScope } from '../../store/taskSelectors';
import { countUnfinished } from '../../utils/tasks';
import { TaskRow } from '../tasks/TaskRow';
import { ListCard } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyState';
import { Section } from '../ui/Section';

const MAX_ROWS = 5;

export function OpenTasksSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useFocusedSelector(selectTasksByScope).owned;

  if (tasks.length === 0) {
    return (
      <Section
        title={t('dashboard.openTasks')}
        action={{
          label: t('tasks.new'),
          onPress: () => navigation.navigate('NewTask'),
        }}
      >
        <EmptyCard
          icon="checkbox-marked-circle-outline"
          message={t('dashboard.noTasks')}
        />
      </Section>
    );
  }
  return (
    <Section
      title={t('dashboard.openTasks')}
      count={countUnfinished(tasks)}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Tasks' }),
      }}
    >
      <ListCard>
        {tasks.slice(0, MAX_ROWS).map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
      </ListCard>
    </Section>
  );
}
