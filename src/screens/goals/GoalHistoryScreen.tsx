import { useTranslation } from 'react-i18next';

import { useGoalUpdatePagesInfiniteQuery } from '../../api/goalPages';
import { GoalUpdateRow } from '../../components/goals/GoalUpdateRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function GoalHistoryScreen({ route }: ScreenProps<'GoalHistory'>) {
  const { t } = useTranslation();
  const { goal } = route.params;
  const query = useGoalUpdatePagesInfiniteQuery(goal.id);
  return (
    <Screen header={<ScreenHeader title={goal.name} />}>
      <PagedList
        query={query}
        errorTitle={t('goals.loadHistoryFailed')}
        emptyState={{ icon: 'chart-line', title: t('goals.noUpdates') }}
        renderItem={update => <GoalUpdateRow goal={goal} update={update} />}
      />
    </Screen>
  );
}
