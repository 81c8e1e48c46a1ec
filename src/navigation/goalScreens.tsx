import { GoalDetailScreen } from '../screens/goals/GoalDetailScreen';
import { Stack } from './routes';

export type GoalRoutes = {
  GoalDetail: { goalId: string };
};

export const goalScreens = (
  <>
    <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
  </>
);
