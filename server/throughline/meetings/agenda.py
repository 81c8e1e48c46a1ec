"""Agenda writes. They can arrive late from an offline queue, and only text changes conflict."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from throughline.core.errors import ConflictError
from throughline.core.member import MemberContext
from throughline.core.rows import insert_with_client_id
from throughline.meetings.pairs import lock_meeting, publish_meeting_event
from throughline.meetings.queries import get_meeting, list_agenda_items
from throughline.meetings.schemas import (
    AgendaItemCreate,
    AgendaItemDeletion,
    AgendaItemMove,
    AgendaItemTick,
    AgendaItemUpdate,
)
from throughline.models.meetings import AgendaItem, Meeting
from throughline.settings import Settings

SELECT_LAST_POSITION = select(func.max(AgendaItem.position)).where(
    AgendaItem.pair_id == bindparam("pair_id")
)


def find_item(context: MemberContext, meeting: Meeting, item_id: UUID) -> AgendaItem | None:
    """Finds any item of the pair: a carried-over one may have left this agenda since the edit."""
    item = context.session.get(AgendaItem, item_id)
    return item if item is not None and item.pair_id == meeting.pair_id else None


def add_item(context: MemberContext, meeting_id: UUID, body: AgendaItemCreate) -> None:
    session = context.session
    meeting = lock_meeting(session, meeting_id)
    if find_item(context, meeting, body.id) is not None:
        return
    last_position = session.scalar(SELECT_LAST_POSITION, {"pair_id": meeting.pair_id})
    item = AgendaItem(
        id=body.id,
        pair_id=meeting.pair_id,
        meeting_id=meeting.id,
        text=body.text,
        author_id=context.membership_id,
        position=(last_position or 0) + 1,
    )
    insert_with_client_id(session, item)
    publish_meeting_event(session, "agenda:updated", meeting)


def update_item(
    context: MemberContext,
    settings: Settings,
    meeting_id: UUID,
    item_id: UUID,
    body: AgendaItemUpdate,
) -> None:
    meeting = lock_meeting(context.session, meeting_id)
    item = find_item(context, meeting, item_id)
    if item is None:
        current = get_meeting(context, settings, meeting_id)
        raise ConflictError("item_deleted", "The agenda item no longer exists", current)
    if item.text not in (body.expected_text, body.text):
        current = get_meeting(context, settings, meeting_id)
        raise ConflictError("text_changed", "expectedText differs from the stored text", current)
    item.text = body.text
    publish_meeting_event(context.session, "agenda:updated", meeting)


def delete_item(
    context: MemberContext,
    settings: Settings,
    meeting_id: UUID,
    item_id: UUID,
    body: AgendaItemDeletion,
) -> None:
    meeting = lock_meeting(context.session, meeting_id)
    item = find_item(context, meeting, item_id)
    if item is None:
        return
    if item.text != body.expected_text:
        current = get_meeting(context, settings, meeting_id)
        raise ConflictError("text_changed", "expectedText differs from the stored text", current)
    context.session.delete(item)
    publish_meeting_event(context.session, "agenda:updated", meeting)


def tick_item(
    context: MemberContext, meeting_id: UUID, item_id: UUID, body: AgendaItemTick
) -> None:
    meeting = lock_meeting(context.session, meeting_id)
    item = find_item(context, meeting, item_id)
    if item is None or body.discussed == (item.discussed_in_meeting_id is not None):
        return
    item.discussed_in_meeting_id = meeting.id if body.discussed else None
    publish_meeting_event(context.session, "agenda:updated", meeting)


def move_item(
    context: MemberContext, meeting_id: UUID, item_id: UUID, body: AgendaItemMove
) -> None:
    """Changes nothing when the item or `afterItemId` has left the agenda."""
    meeting = lock_meeting(context.session, meeting_id)
    items = {item.id: item for item in list_agenda_items(context, meeting_id)}
    order = [other_id for other_id in items if other_id != item_id]
    if item_id not in items or body.after_item_id not in (None, *order):
        return
    order.insert(0 if body.after_item_id is None else order.index(body.after_item_id) + 1, item_id)
    positions = [item.position for item in items.values()]
    for ordered_id, position in zip(order, positions, strict=True):
        items[ordered_id].position = position
    publish_meeting_event(context.session, "agenda:updated", meeting)
