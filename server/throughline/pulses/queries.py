"""Reads Pulse requests with their questions and summaries, for the members of the pair."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    cast,
    column,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.rows import fetch_item, fetch_items
from throughline.core.sql import NOW, aggregate_json, build_json_object, inline_number
from throughline.goals.queries import select_goal_state
from throughline.models.goals import Goal
from throughline.models.organizations import Pair
from throughline.models.pulses import PulseQuestion, PulseRequest, PulseSummary
from throughline.organizations.queries import select_person
from throughline.pulses.schemas import PulseDetail, PulseRead

GRACE_PERIOD = timedelta(hours=48)
# The number that the Dashboard shows.
RECENT_SUMMARY_LIMIT = 2
PAIR_SUMMARY_LIMIT = 3

IS_RECIPIENT = PulseRequest.recipient_id == CURRENT_MEMBERSHIP_ID
IS_MANAGER = PulseRequest.manager_id == CURRENT_MEMBERSHIP_ID
IS_IN_PAIR = or_(IS_RECIPIENT, IS_MANAGER)
IS_ANSWERED = PulseRequest.submitted_at.is_not(None)
IS_IN_GRACE_PERIOD = PulseRequest.due_at > select(NOW - GRACE_PERIOD).scalar_subquery()
HAS_SUMMARY = PulseRequest.locked_at.is_not(None) & PulseRequest.summary_due_at.is_(None)
# With the OFFSET, PostgreSQL reads the requests newest first and stops at a LIMIT.
IS_IN_CURRENT_PAIR = (
    select(Pair.id)
    .where(Pair.id == PulseRequest.pair_id, Pair.ended_at.is_(None))
    .offset(inline_number(0))
    .exists()
)
NEWEST_FIRST = (PulseRequest.sent_at.desc(), PulseRequest.id.desc())

STATUS = case((IS_ANSWERED, "answered"), (IS_IN_GRACE_PERIOD, "pending"), else_="missed")

EXISTING_LINKED_GOAL_IDS = (
    select(aggregate_json(Goal.id, Goal.id))
    .where(Goal.id == any_(PulseSummary.linked_goal_ids))
    .correlate(PulseSummary)
    .scalar_subquery()
)

SEGMENT = (
    func.jsonb_array_elements(PulseSummary.segments)
    .table_valued(column("value", JSONB), with_ordinality="position")
    .render_derived()
)
# As a subquery, the cast stays an index condition under row-level security.
STORED_GOAL_ID = select(cast(SEGMENT.c.value["goal_id"].astext, Uuid)).correlate(SEGMENT)
EXISTING_GOAL_ID = (
    select(Goal.id).where(Goal.id == STORED_GOAL_ID.scalar_subquery()).scalar_subquery()
)
SEGMENT_OBJECT = build_json_object(text=SEGMENT.c.value["text"], goal_id=EXISTING_GOAL_ID)
SEGMENTS = (
    select(aggregate_json(SEGMENT_OBJECT, SEGMENT.c.position))
    .correlate(PulseSummary)
    .scalar_subquery()
)

SUMMARY = (
    select(
        build_json_object(
            segments=SEGMENTS,
            linked_goal_ids=EXISTING_LINKED_GOAL_IDS,
            confidence=PulseSummary.confidence,
            source=PulseSummary.source,
            created_at=PulseSummary.created_at,
        )
    )
    .where(PulseSummary.request_id == PulseRequest.id)
    .correlate(PulseRequest)
)

ANSWER = build_json_object(
    value=cast(PulseQuestion.answer_value, Text),
    confidence=PulseQuestion.answer_confidence,
    text=PulseQuestion.answer_text,
)

QUESTION = build_json_object(
    id=PulseQuestion.id,
    kind=case((PulseQuestion.goal_id.is_(None), "text"), else_="goal"),
    text=PulseQuestion.text,
    goal=func.coalesce(
        func.to_json(PulseQuestion.goal_snapshot),
        select_goal_state(Goal.id == PulseQuestion.goal_id),
    ),
    answer=case((PulseQuestion.answer_text.is_not(None), ANSWER)),
)

QUESTIONS = (
    select(aggregate_json(QUESTION, PulseQuestion.position))
    .where(PulseQuestion.request_id == PulseRequest.id)
    .correlate(PulseRequest)
)

PERMISSIONS = build_json_object(
    can_answer=IS_RECIPIENT & PulseRequest.locked_at.is_(None) & (IS_ANSWERED | IS_IN_GRACE_PERIOD)
)

SELECT_PULSES = select(
    PulseRequest.id,
    PulseRequest.pair_id,
    PulseRequest.frequency,
    PulseRequest.sent_at,
    PulseRequest.due_at,
    PulseRequest.submitted_at,
    STATUS.label("status"),
    select_person(PulseRequest.manager_id).label("manager"),
    select_person(PulseRequest.recipient_id).label("recipient"),
    SUMMARY.label("summary"),
)

SELECT_DETAILS = SELECT_PULSES.add_columns(
    (PulseRequest.due_at + GRACE_PERIOD).label("missed_at"),
    PulseRequest.summary_due_at.label("editable_until"),
    QUESTIONS.label("questions"),
    PERMISSIONS.label("permissions"),
)

SELECT_PULSE = SELECT_DETAILS.where(PulseRequest.id == bindparam("request_id"), IS_IN_PAIR)

SELECT_PENDING_PULSES = SELECT_DETAILS.where(
    IS_RECIPIENT, ~IS_ANSWERED, IS_IN_GRACE_PERIOD
).order_by(PulseRequest.due_at, PulseRequest.id)

LATEST_SUBMITTED_FIRST = (PulseRequest.submitted_at.desc(), PulseRequest.id.desc())
SUMMARIZED_IDS = (
    select(PulseRequest.id)
    .where(HAS_SUMMARY)
    .order_by(*LATEST_SUBMITTED_FIRST)
    .limit(inline_number(RECENT_SUMMARY_LIMIT))
    .correlate(None)
)
CANDIDATE_IDS = union_all(
    SUMMARIZED_IDS.where(IS_MANAGER, IS_IN_CURRENT_PAIR), SUMMARIZED_IDS.where(IS_RECIPIENT)
)

# The latest summarized Pulses of the direct reports and of the caller.
SELECT_RECENT_SUMMARIES = (
    SELECT_PULSES.where(PulseRequest.id.in_(CANDIDATE_IDS))
    .order_by(*LATEST_SUBMITTED_FIRST)
    .limit(inline_number(RECENT_SUMMARY_LIMIT))
)

IS_TO_RECIPIENT = PulseRequest.recipient_id == bindparam("recipient_id")
SELECT_PAIR_SUMMARIES = (
    SELECT_PULSES.where(IS_TO_RECIPIENT, PulseRequest.pair_id == bindparam("pair_id"), HAS_SUMMARY)
    .order_by(*NEWEST_FIRST)
    .limit(inline_number(PAIR_SUMMARY_LIMIT))
)
SELECT_SENT_PULSES = SELECT_PULSES.where(IS_MANAGER)
SELECT_RECIPIENT_PULSES = SELECT_PULSES.where(IS_TO_RECIPIENT, IS_IN_PAIR)


def get_pulse(context: MemberContext, request_id: UUID) -> PulseDetail:
    return fetch_item(context.session, SELECT_PULSE, PulseDetail, "Pulse", request_id=request_id)


def list_pair_summaries(session: Session, pair: Pair) -> list[PulseRead]:
    """Returns the pair's latest summarized Pulses, newest first."""
    return fetch_items(
        session, SELECT_PAIR_SUMMARIES, PulseRead, recipient_id=pair.report_id, pair_id=pair.id
    )


def list_pulses(
    context: MemberContext, page: PageRequest, *, recipient_id: UUID | None
) -> Page[PulseRead]:
    return fetch_page(
        context.session,
        SELECT_RECIPIENT_PULSES if recipient_id else SELECT_SENT_PULSES,
        PulseRead,
        page,
        sort_key=(PulseRequest.sent_at, PulseRequest.id),
        descending=True,
        recipient_id=recipient_id,
    )
