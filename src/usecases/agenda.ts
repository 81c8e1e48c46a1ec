import { difference, uniq } from 'lodash-es';
import { v4 as createUuid } from 'uuid';

import type {
  AgendaItemRead,
  AgendaTemplateRead,
  MeetingRead,
} from '../api/generated';
import { selectCurrentPerson } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { enqueueWrite } from '../sync/enqueueWrite';
import type { AgendaTarget } from '../sync/meetingWrites';

function buildTarget(meeting: MeetingRead, item: AgendaItemRead): AgendaTarget {
  return { meetingId: meeting.id, pairId: meeting.pairId, item };
}

export function addAgendaItem(meeting: MeetingRead, text: string): AppThunk {
  return (dispatch, getState) => {
    const item = {
      id: createUuid(),
      text,
      author: selectCurrentPerson(getState()),
      discussed: false,
      carriedOverFrom: null,
    };
    dispatch(enqueueWrite('addAgendaItem', buildTarget(meeting, item)));
  };
}

/** Returns the number of items added, which leaves out those already on the agenda. */
export function applyTemplate(
  meeting: MeetingRead,
  template: AgendaTemplateRead,
): AppThunk<number> {
  return dispatch => {
    const texts = difference(
      uniq(template.items),
      meeting.agenda.map(item => item.text),
    );
    texts.forEach(text => dispatch(addAgendaItem(meeting, text)));
    return texts.length;
  };
}

export function editAgendaItem(
  meeting: MeetingRead,
  item: AgendaItemRead,
  text: string,
): AppThunk {
  return enqueueWrite('editAgendaItem', {
    ...buildTarget(meeting, item),
    text,
  });
}

export function deleteAgendaItem(
  meeting: MeetingRead,
  item: AgendaItemRead,
): AppThunk {
  return enqueueWrite('deleteAgendaItem', buildTarget(meeting, item));
}

export function toggleAgendaItem(
  meeting: MeetingRead,
  item: AgendaItemRead,
): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(
      enqueueWrite('tickAgendaItem', {
        ...buildTarget(meeting, item),
        discussed: !item.discussed,
      }),
    );
    services.haptics.playTick();
  };
}

export function moveAgendaItem(
  meeting: MeetingRead,
  item: AgendaItemRead,
  toIndex: number,
): AppThunk {
  const otherItems = meeting.agenda.filter(({ id }) => id !== item.id);
  const afterItemId = otherItems.slice(0, toIndex).at(-1)?.id ?? null;
  return enqueueWrite('moveAgendaItem', {
    ...buildTarget(meeting, item),
    afterItemId,
  });
}
