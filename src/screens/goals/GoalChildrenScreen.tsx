import { useTranslation } from 'react-i18next';

import { useGoalChildPagesInfiniteQuery } from '../../api/goalPages';
import { renderGoalCard } from '../../components/goals/GoalCard';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function GoalChildrenScreen({ route }: ScreenProps<'GoalChildren'>) {
  const { t } = useTranslation();
  const query = useGoalChildPagesInfiniteQuery(route.params.goalId);
  return (
    <Screen header={<ScreenHeader title={t('goals.children')} />}>
      <PagedList
        layout="cards"
        query={query}
        errorTitle={t('goals.loadFailed')}
        emptyState={{ icon: 'flag-outline', title: t('goals.noChildren') }}
        renderItem={renderGoalCard}
      />
    </Screen>
  );
}
