"""Reads the snapshot in one statement, so that all of its parts show the same moment.

PostgreSQL builds the response body, so each part must select exactly the fields of its schema.
"""

from sqlalchemy import Text, cast, select

from throughline.cascades.approvals import COUNT_PENDING
from throughline.core.member import MemberContext
from throughline.core.sql import (
    build_json_object,
    cache_by_identity,
    select_json_array,
    select_json_row,
)
from throughline.goals.queries import SELECT_OWN_GOALS
from throughline.meetings.queries import SELECT_UPCOMING_MEETINGS, is_notetaker_configured
from throughline.notifications.inbox import COUNT_UNREAD
from throughline.organizations.service import (
    SELECT_CURRENT_PAIRS,
    SELECT_MEMBER,
    SELECT_ORGANIZATION,
)
from throughline.pulses.queries import SELECT_PENDING_PULSES, SELECT_RECENT_SUMMARIES
from throughline.settings import Settings
from throughline.tasks.queries import OWNS_DONE_TASK, SELECT_OWNED_AND_FOLLOWED_TASKS

SNAPSHOT = build_json_object(
    member=select_json_row(SELECT_MEMBER),
    organization=select_json_row(SELECT_ORGANIZATION),
    pairs=select_json_array(SELECT_CURRENT_PAIRS),
    tasks=select_json_array(SELECT_OWNED_AND_FOLLOWED_TASKS),
    has_done_tasks=OWNS_DONE_TASK,
    goals=select_json_array(SELECT_OWN_GOALS),
    pending_pulses=select_json_array(SELECT_PENDING_PULSES),
    recent_summaries=select_json_array(SELECT_RECENT_SUMMARIES),
    meetings=select_json_array(SELECT_UPCOMING_MEETINGS),
    unread_notification_count=COUNT_UNREAD.scalar_subquery(),
    pending_approval_count=COUNT_PENDING.scalar_subquery(),
)

SELECT_SNAPSHOT = cache_by_identity(select(cast(SNAPSHOT, Text)))


def get_snapshot_json(context: MemberContext, settings: Settings) -> str:
    parameters = {"org_id": context.org_id, "has_notetaker": is_notetaker_configured(settings)}
    document: str = context.session.connection().scalars(SELECT_SNAPSHOT, parameters).one()
    return document
