"""Reads Pulse requests with their questions and summaries, for the members of the pair."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Text,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.errors import NotFoundError
from throughline.core.member import MemberContext
from throughline.core.pagination import Page, PageRequest, fetch_page
from throughline.core.sql import aggregate_json, build_json_object
from throughline.goals.queries import select_goal_state
from throughline.models.goals import Goal
from throughline.models.organizations import Pair
from throughline.models.pulses import PulseQuestion, PulseRequest, PulseSummary
from throughline.organizations.queries import CURRENT_MEMBERSHIP_ID, select_person
from throughline.pulses.schemas import PulseDetail, PulseRead

GRACE_PERIOD = timedelta(hours=48)
RECENT_TEAM_SUMMARY_LIMIT = 8
RECENT_OWN_SUMMARY_LIMIT = 2

IS_RECIPIENT = PulseRequest.recipient_id == CURRENT_MEMBERSHIP_ID
IS_MANAGER = PulseRequest.manager_id == CURRENT_MEMBERSHIP_ID
IS_IN_PAIR = or_(IS_RECIPIENT, IS_MANAGER)
IS_ANSWERED = PulseRequest.submitted_at.is_not(None)
IS_IN_GRACE_PERIOD = PulseRequest.due_at > bindparam(
    "missed_cutoff", callable_=lambda: get_now() - GRACE_PERIOD, type_=DateTime(timezone=True)
)
HAS_SUMMARY = PulseRequest.locked_at.is_not(None) & PulseRequest.summary_due_at.is_(None)
IS_IN_CURRENT_PAIR = exists().where(Pair.id == PulseRequest.pair_id, Pair.ended_at.is_(None))
NEWEST_FIRST = (PulseRequest.sent_at.desc(), PulseRequest.id.desc())

STATUS = case((IS_ANSWERED, "answered"), (IS_IN_GRACE_PERIOD, "pending"), else_="missed")

EXISTING_LINKED_GOAL_IDS = (
    select(aggregate_json(Goal.id, Goal.id))
    .where(Goal.id == any_(PulseSummary.linked_goal_ids))
    .correlate(PulseSummary)
    .scalar_subquery()
)

SUMMARY = (
    select(
        build_json_object(
            segments=PulseSummary.segments,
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

SUMMARIZED_IDS = select(PulseRequest.id).where(HAS_SUMMARY).order_by(*NEWEST_FIRST).correlate(None)

SELECT_RECENT_SUMMARIES = SELECT_PULSES.where(
    PulseRequest.id.in_(
        union_all(
            SUMMARIZED_IDS.where(IS_MANAGER, IS_IN_CURRENT_PAIR).limit(RECENT_TEAM_SUMMARY_LIMIT),
            SUMMARIZED_IDS.where(IS_RECIPIENT).limit(RECENT_OWN_SUMMARY_LIMIT),
        )
    )
).order_by(PulseRequest.submitted_at.desc(), PulseRequest.id)


def get_pulse(context: MemberContext, request_id: UUID) -> PulseDetail:
    row = context.session.execute(SELECT_PULSE, {"request_id": request_id}).one_or_none()
    if row is None:
        raise NotFoundError("Pulse")
    return PulseDetail.model_validate(row)


def list_pending_pulses(context: MemberContext) -> list[PulseDetail]:
    rows = context.session.execute(SELECT_PENDING_PULSES)
    return [PulseDetail.model_validate(row) for row in rows]


def list_recent_summaries(context: MemberContext) -> list[PulseRead]:
    """Returns the latest summarized Pulses of the direct reports and the caller, newest first."""
    rows = context.session.execute(SELECT_RECENT_SUMMARIES)
    return [PulseRead.model_validate(row) for row in rows]


def list_pair_summaries(session: Session, pair: Pair, limit: int = 3) -> list[PulseRead]:
    """Returns the pair's latest summarized Pulses, newest first."""
    statement = SELECT_PULSES.where(
        PulseRequest.recipient_id == pair.report_id, PulseRequest.pair_id == pair.id, HAS_SUMMARY
    )
    rows = session.execute(statement.order_by(*NEWEST_FIRST).limit(limit))
    return [PulseRead.model_validate(row) for row in rows]


def list_pulses(
    context: MemberContext, page: PageRequest, *, recipient_id: UUID | None
) -> Page[PulseRead]:
    if recipient_id is None:
        statement = SELECT_PULSES.where(IS_MANAGER)
    else:
        statement = SELECT_PULSES.where(PulseRequest.recipient_id == recipient_id, IS_IN_PAIR)
    sort_key = (PulseRequest.sent_at, PulseRequest.id)
    return fetch_page(
        context.session, statement, PulseRead, page, sort_key=sort_key, descending=True
    )
