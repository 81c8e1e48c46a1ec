import { isApiError } from '../api/errors';
import type { MeetingRead } from '../api/generated';
import type { AppThunk } from '../store/store';
import { enqueueWrite } from '../sync/enqueueWrite';
import { storeMeeting } from '../sync/meetingWrites';

/** Stores the meeting with which an online write answers: in its body, or in a 409. */
export function storeMeetingResponse(request: {
  unwrap(): Promise<MeetingRead>;
}): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      dispatch(storeMeeting(await request.unwrap()));
    } catch (error) {
      if (isApiError(error) && error.current) {
        dispatch(storeMeeting(error.current as MeetingRead));
      }
      throw error;
    }
  };
}

export function requestNotetaker(meeting: MeetingRead): AppThunk {
  return enqueueWrite('requestNotetaker', {
    meetingId: meeting.id,
    partnerName: meeting.partner.displayName,
  });
}
