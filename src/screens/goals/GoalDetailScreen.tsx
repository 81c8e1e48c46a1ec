import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFound } from '../../api/errors';
import { useGetGoalQuery } from '../../api/generated';
import { GoalMenu } from '../../components/goals/GoalMenu';
import { GoalOverview } from '../../components/goals/GoalOverview';
import { RecordValueSheet } from '../../components/goals/RecordValueSheet';
import { Button } from '../../components/ui/Button';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { selectOwnGoal } from '../../store/goalSelectors';
import { useAppSelector } from '../../store/hooks';

export function GoalDetailScreen({ route }: ScreenProps<'GoalDetail'>) {
  const { t } = useTranslation();
  const { goalId } = route.params;
  const [isRecording, setIsRecording] = useState(false);
  const query = useGetGoalQuery({ goalId });
  const goal =
    useAppSelector(state => selectOwnGoal(state, goalId)) ?? query.currentData;
  const isAvailable = goal && !isNotFound(query.error);
  return (
    <Screen
      header={
        <ScreenHeader title={t('goals.detailTitle')}>
          {isAvailable && <GoalMenu goal={goal} />}
        </ScreenHeader>
      }
      footer={
        isAvailable &&
        goal.permissions.canRecordValue && (
          <Button
            fill
            label={t('goals.record')}
            onPress={() => setIsRecording(true)}
          />
        )
      }
    >
      <ScreenScroll>
        <QueryState
          query={query}
          data={goal}
          errorTitle={t('goals.loadOneFailed')}
          skeleton={<Skeleton hasTitle />}
        >
          {loadedGoal => <GoalOverview goal={loadedGoal} />}
        </QueryState>
      </ScreenScroll>
      {goal && isRecording && (
        <RecordValueSheet goal={goal} onClose={() => setIsRecording(false)} />
      )}
    </Screen>
  );
}
