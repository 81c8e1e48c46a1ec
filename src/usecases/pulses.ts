import type { PulseDetail, PulseQuestionRead } from '../api/generated';
import type { AppThunk } from '../store/store';
import { enqueueWrite } from '../sync/enqueueWrite';
import { getCurrentTimestamp } from '../utils/dates';

export function submitPulse(
  pulse: PulseDetail,
  answeredQuestions: PulseQuestionRead[],
): AppThunk {
  return (dispatch, _getState, services) => {
    const clientTimestamp = getCurrentTimestamp();
    dispatch(
      enqueueWrite('submitPulse', {
        pulse: {
          ...pulse,
          status: 'answered',
          submittedAt: pulse.submittedAt ?? clientTimestamp,
          questions: answeredQuestions,
        },
        clientTimestamp,
      }),
    );
    services.haptics.playTick();
  };
}
