"""Reads what a manager sets up and follows: schedules, the response list and sent batches."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.pagination import PageRequest, fetch_page
from throughline.core.rows import fetch_item, fetch_items
from throughline.core.sql import aggregate_json, build_json_object, inline_number
from throughline.models.goals import Goal
from throughline.models.organizations import Membership, Pair
from throughline.models.pulses import (
    PulsePause,
    PulseRequest,
    PulseSchedule,
    ScheduleQuestion,
    ScheduleRecipient,
)
from throughline.organizations.queries import select_person
from throughline.organizations.schemas import Person
from throughline.pulses.queries import IS_MANAGER, NEWEST_FIRST, STATUS
from throughline.pulses.schemas import (
    PulseBatchRead,
    PulseOverview,
    PulseRecipient,
    PulseScheduleRead,
)
from throughline.teams.queries import MEMBER_SORT_KEY, SELECT_REPORTS

QUESTION = build_json_object(
    goal_id=ScheduleQuestion.goal_id,
    goal_owner=select_person(Goal.owner_id),
    text=func.coalesce(ScheduleQuestion.text, Goal.name),
)

QUESTIONS = (
    select(aggregate_json(QUESTION, ScheduleQuestion.position))
    .select_from(ScheduleQuestion)
    .outerjoin(Goal, Goal.id == ScheduleQuestion.goal_id)
    .where(ScheduleQuestion.schedule_id == PulseSchedule.id)
    .correlate(PulseSchedule)
)

PERSON = build_json_object(id=Membership.id, display_name=Membership.display_name)

RECIPIENTS = (
    select(aggregate_json(PERSON, *MEMBER_SORT_KEY))
    .select_from(ScheduleRecipient)
    .join(Pair, Pair.id == ScheduleRecipient.pair_id)
    .join(Membership, Membership.id == Pair.report_id)
    .where(ScheduleRecipient.schedule_id == PulseSchedule.id, Pair.ended_at.is_(None))
    .correlate(PulseSchedule)
)

SELECT_SCHEDULES = (
    select(
        PulseSchedule.id,
        PulseSchedule.frequency,
        PulseSchedule.weekday,
        PulseSchedule.next_send_date,
        PulseSchedule.next_send_date.is_not(None).label("active"),
        QUESTIONS.label("questions"),
        RECIPIENTS.label("recipients"),
    )
    .where(PulseSchedule.manager_id == CURRENT_MEMBERSHIP_ID)
    .order_by(PulseSchedule.created_at, PulseSchedule.id)
)

LATEST_PULSE = (
    select(
        build_json_object(
            id=PulseRequest.id,
            status=STATUS,
            sent_at=PulseRequest.sent_at,
            due_at=PulseRequest.due_at,
            submitted_at=PulseRequest.submitted_at,
        )
    )
    .where(PulseRequest.recipient_id == Membership.id, PulseRequest.pair_id == Pair.id)
    .order_by(*NEWEST_FIRST)
    .limit(inline_number(1))
    .correlate(Membership, Pair)
)

PAUSED_UNTIL = (
    select(PulsePause.paused_until)
    .where(PulsePause.pair_id == Pair.id, PulsePause.paused_until >= bindparam("today"))
    .correlate(Pair)
)

SELECT_RECIPIENTS = SELECT_REPORTS.add_columns(
    PAUSED_UNTIL.label("paused_until"), LATEST_PULSE.label("latest_pulse")
)

SELECT_SCHEDULE = SELECT_SCHEDULES.where(PulseSchedule.id == bindparam("schedule_id"))
SELECT_BATCH_RECIPIENTS = (
    select(Membership.id, Membership.display_name)
    .join(PulseRequest, PulseRequest.recipient_id == Membership.id)
    .where(PulseRequest.batch_id == bindparam("batch_id"), IS_MANAGER)
    .order_by(*MEMBER_SORT_KEY)
)


def get_schedule(context: MemberContext, schedule_id: UUID) -> PulseScheduleRead:
    return fetch_item(
        context.session,
        SELECT_SCHEDULE,
        PulseScheduleRead,
        "Pulse schedule",
        schedule_id=schedule_id,
    )


def get_overview(context: MemberContext, page: PageRequest) -> PulseOverview:
    session = context.session
    return PulseOverview(
        schedules=fetch_items(session, SELECT_SCHEDULES, PulseScheduleRead),
        recipients=fetch_page(
            session,
            SELECT_RECIPIENTS,
            PulseRecipient,
            page,
            sort_key=MEMBER_SORT_KEY,
            today=context.today,
        ),
    )


def get_batch(context: MemberContext, batch_id: UUID) -> PulseBatchRead:
    recipients = fetch_items(context.session, SELECT_BATCH_RECIPIENTS, Person, batch_id=batch_id)
    return PulseBatchRead(id=batch_id, recipients=recipients)
