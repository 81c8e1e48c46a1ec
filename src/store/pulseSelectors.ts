import { createSelector } from '@reduxjs/toolkit';

import type { PulseDetail } from '../api/generated';
import { selectNow } from './deviceSlice';
import { createWritesSelector, selectSnapshot } from './selectors';
import type { RootState } from './store';

/** The latest unsent submission of each Pulse. */
export const selectUnsentPulsesById = createSelector(
  [createWritesSelector(write => write.kind === 'submitPulse')],
  (writes): Record<string, PulseDetail | undefined> =>
    Object.fromEntries(
      writes.map(({ payload }) => [payload.pulse.id, payload.pulse]),
    ),
);

/** Repeats the server's rule, for a Pulse that was cached before it closed. */
export function isMissed(pulse: PulseDetail, now: number): boolean {
  return pulse.status !== 'answered' && now >= Date.parse(pulse.missedAt);
}

/** The Pulses that the user can still answer, by due time. */
export const selectAwaitingPulses = createSelector(
  [
    (state: RootState) => selectSnapshot(state)?.pendingPulses,
    selectUnsentPulsesById,
    selectNow,
  ],
  (pulses, unsentPulses, now) =>
    (pulses ?? []).filter(
      pulse => !unsentPulses[pulse.id] && !isMissed(pulse, now),
    ),
);
