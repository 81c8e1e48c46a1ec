/** Applies the server's final answer to a queued write. */
import { takeRightWhile } from 'lodash-es';

import { type ApiError, createApiError } from '../api/errors';
import { writeConfirmed, writeRejected } from '../store/queueSlice';
import { selectUserWrites } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { getEntityKey, getWriteDefinition } from './writeDefinitions';
import type { QueuedWrite } from './writeTypes';

function storeInCurrentScope(write: QueuedWrite, response: unknown): AppThunk {
  return (dispatch, getState) => {
    const { user, orgId } = getState().session;
    if (write.userId === user?.id && write.orgId === orgId) {
      dispatch(
        getWriteDefinition(write).storeResponse(response, write.payload),
      );
    }
  };
}

export function confirmWrite(write: QueuedWrite, response: unknown): AppThunk {
  return dispatch => {
    dispatch(storeInCurrentScope(write, response));
    dispatch(writeConfirmed(write.id));
  };
}

/** Also rejects the later writes that depend on `write`, directly or through another. */
export function rejectWrite(write: QueuedWrite, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    if (error.current) {
      dispatch(storeInCurrentScope(write, error.current));
    }
    dispatch(writeRejected({ writeId: write.id, error }));
    const laterWrites = takeRightWhile(
      selectUserWrites(getState()),
      ({ id }) => id !== write.id,
    );
    const dependentWrites = laterWrites.filter(
      later =>
        !later.rejection &&
        getEntityKey(later) === getEntityKey(write) &&
        getWriteDefinition(write).isRequiredBy(later, write.payload),
    );
    for (const later of dependentWrites) {
      dispatch(rejectWrite(later, createApiError('earlier_change_rejected')));
    }
  };
}
