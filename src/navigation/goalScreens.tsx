import type { GoalDetail, GoalState } from '../api/generated';
import { GoalChildrenScreen } from '../screens/goals/GoalChildrenScreen';
import { GoalDetailScreen } from '../screens/goals/GoalDetailScreen';
import { GoalFormScreen } from '../screens/goals/GoalFormScreen';
import { GoalHistoryScreen } from '../screens/goals/GoalHistoryScreen';
import { Stack } from './routes';

export type GoalRoutes = {
  GoalDetail: { goalId: string };
  /** Edits `goal`, or else creates a goal for `ownerId`, by default the user. */
  GoalForm: { goal?: GoalDetail; ownerId?: string } | undefined;
  GoalHistory: { goal: GoalState };
  GoalChildren: { goalId: string };
};

export const goalScreens = (
  <>
    <Stack.Screen
      name="GoalDetail"
      component={GoalDetailScreen}
      getId={({ params }) => params.goalId}
    />
    <Stack.Screen name="GoalForm" component={GoalFormScreen} />
    <Stack.Screen name="GoalHistory" component={GoalHistoryScreen} />
    <Stack.Screen
      name="GoalChildren"
      component={GoalChildrenScreen}
      getId={({ params }) => params.goalId}
    />
  </>
);
