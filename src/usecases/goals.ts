import { pick } from 'lodash-es';
import { v4 as createUuid } from 'uuid';

import type { GoalRow, GoalUpdateRead } from '../api/generated';
import type { AppThunk } from '../store/store';
import { enqueueWrite } from '../sync/enqueueWrite';
import { getCurrentTimestamp } from '../utils/dates';

export function recordGoalValue(
  goal: GoalRow,
  fields: Pick<GoalUpdateRead, 'value' | 'confidence' | 'comment'>,
): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(
      enqueueWrite('recordGoalValue', {
        goal: pick(goal, 'id', 'name', 'type', 'unit', 'currencyCode'),
        update: {
          ...fields,
          id: createUuid(),
          author: goal.owner,
          recordedAt: getCurrentTimestamp(),
        },
      }),
    );
    services.haptics.playTick();
  };
}
