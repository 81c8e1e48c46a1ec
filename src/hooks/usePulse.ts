import { useGetPulseQuery } from '../api/generated';
import { selectNow } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';
import { isMissed, selectUnsentPulsesById } from '../store/pulseSelectors';
import { selectSnapshot } from '../store/selectors';

/** Reads a Pulse from its unsent submission, its own cache entry or the snapshot. */
export function usePulse(requestId: string) {
  const query = useGetPulseQuery({ requestId });
  const now = useAppSelector(selectNow);
  const unsentPulse = useAppSelector(
    state => selectUnsentPulsesById(state)[requestId],
  );
  const pendingPulse = useAppSelector(state =>
    selectSnapshot(state)?.pendingPulses.find(({ id }) => id === requestId),
  );
  const pulse = unsentPulse ?? query.currentData ?? pendingPulse;
  return {
    query,
    pulse:
      pulse && isMissed(pulse, now)
        ? {
            ...pulse,
            status: 'missed' as const,
            permissions: { canAnswer: false },
          }
        : pulse,
  };
}
