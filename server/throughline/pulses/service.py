"""A manager's writes: schedules, pauses and "Request now"."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from throughline.core.clock import get_now
from throughline.core.errors import InvalidFieldError, NotFoundError
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.rows import insert_with_client_id
from throughline.core.sql import match_any
from throughline.models.organizations import Pair
from throughline.models.pulses import PulsePause, PulseSchedule, ScheduleQuestion, ScheduleRecipient
from throughline.pulses.recurrence import find_first_occurrence
from throughline.pulses.schemas import (
    PulseBatchCreate,
    PulseContent,
    PulseScheduleCreate,
    PulseScheduleEdit,
    QuestionInput,
)
from throughline.pulses.sending import PulseBatch, can_ask_about, load_goals, send_batches

REQUEST_NOW_DUE_IN = timedelta(hours=24)

SELECT_REPORT_PAIRS = select(Pair).where(
    Pair.manager_id == CURRENT_MEMBERSHIP_ID, Pair.ended_at.is_(None), match_any(Pair.report_id)
)
LOCK_SCHEDULE = (
    select(PulseSchedule).where(PulseSchedule.id == bindparam("schedule_id")).with_for_update()
)
DELETE_SCHEDULE_CONTENT = [
    delete(table).where(table.schedule_id == bindparam("schedule_id"))
    for table in (ScheduleQuestion, ScheduleRecipient)
]


def get_local_now(context: MemberContext) -> datetime:
    return get_now().astimezone(ZoneInfo(context.timezone))


def load_report_pairs(context: MemberContext, report_ids: Sequence[UUID]) -> Sequence[Pair]:
    return context.session.scalars(SELECT_REPORT_PAIRS, {"ids": list(report_ids)}).all()


def check_questions(
    context: MemberContext, questions: Sequence[QuestionInput], pairs: Sequence[Pair]
) -> None:
    goals = load_goals(context.session, questions)
    for index, question in enumerate(questions):
        if (question.goal_id is None) == (question.text is None):
            raise InvalidFieldError(
                f"questions.{index}", "invalid_question", "A question has either goalId or text"
            )
        if question.goal_id is None:
            continue
        field = f"questions.{index}.goalId"
        if question in questions[:index]:
            raise InvalidFieldError(field, "duplicate_question", f"{field} is repeated")
        if question.goal_id not in goals:
            raise InvalidFieldError(field, "unknown_goal", f"{field} is not a goal")
        if not any(can_ask_about(goals[question.goal_id], pair) for pair in pairs):
            raise InvalidFieldError(
                field, "goal_owner_not_recipient", f"The owner of {field} is not in recipientIds"
            )


def validate_content(context: MemberContext, content: PulseContent) -> Sequence[Pair]:
    """Returns the caller's pairs with the recipients."""
    pairs = load_report_pairs(context, content.recipient_ids)
    if len(pairs) != len(set(content.recipient_ids)):
        raise InvalidFieldError(
            "recipientIds", "not_direct_report", "recipientIds must be the caller's direct reports"
        )
    check_questions(context, content.questions, pairs)
    return pairs


def request_now(context: MemberContext, body: PulseBatchCreate) -> None:
    batch = PulseBatch(
        id=body.id,
        pairs=validate_content(context, body),
        questions=body.questions,
        frequency=None,
        sent_at=get_local_now(context),
        due_at=get_now() + REQUEST_NOW_DUE_IN,
    )
    if not send_batches(context.session, [batch]):
        raise InvalidFieldError(
            "recipientIds", "no_eligible_recipient", "Every recipient is paused or has no question"
        )


def get_first_send_date(context: MemberContext, body: PulseScheduleEdit) -> date | None:
    if not body.active:
        return None
    return find_first_occurrence(body.frequency, body.weekday, get_local_now(context))


def insert_content(context: MemberContext, schedule_id: UUID, content: PulseContent) -> None:
    session = context.session
    pairs = validate_content(context, content)
    session.add_all(ScheduleRecipient(schedule_id=schedule_id, pair_id=pair.id) for pair in pairs)
    session.add_all(
        ScheduleQuestion(schedule_id=schedule_id, position=position, **question.model_dump())
        for position, question in enumerate(content.questions)
    )
    session.flush()


def create_schedule(context: MemberContext, body: PulseScheduleCreate) -> None:
    schedule = PulseSchedule(
        id=body.id,
        org_id=context.org_id,
        manager_id=context.membership_id,
        frequency=body.frequency,
        weekday=body.weekday,
        next_send_date=get_first_send_date(context, body),
    )
    insert_with_client_id(context.session, schedule)
    insert_content(context, schedule.id, body)


def lock_schedule(context: MemberContext, schedule_id: UUID) -> PulseSchedule:
    schedule = context.session.scalar(LOCK_SCHEDULE, {"schedule_id": schedule_id})
    if schedule is None:
        raise NotFoundError("Pulse schedule")
    return schedule


def edit_schedule(context: MemberContext, schedule_id: UUID, body: PulseScheduleEdit) -> None:
    """Changing only questions or recipients keeps the next date, and so a biweekly phase."""
    schedule = lock_schedule(context, schedule_id)
    stored_timing = (schedule.frequency, schedule.weekday, schedule.next_send_date is not None)
    if stored_timing != (body.frequency, body.weekday, body.active):
        schedule.frequency = body.frequency
        schedule.weekday = body.weekday
        schedule.next_send_date = get_first_send_date(context, body)
    for statement in DELETE_SCHEDULE_CONTENT:
        context.session.connection().execute(statement, {"schedule_id": schedule_id})
    insert_content(context, schedule_id, body)


def delete_schedule(context: MemberContext, schedule_id: UUID) -> None:
    context.session.delete(lock_schedule(context, schedule_id))


def get_report_pair(context: MemberContext, report_id: UUID) -> Pair:
    pairs = load_report_pairs(context, [report_id])
    if not pairs:
        raise NotFoundError("Direct report")
    return pairs[0]


def pause_recipient(context: MemberContext, recipient_id: UUID, paused_until: date) -> None:
    pair = get_report_pair(context, recipient_id)
    if paused_until < context.today:
        raise InvalidFieldError(
            "pausedUntil", "date_in_past", f"pausedUntil must not precede {context.today}"
        )
    context.session.execute(
        insert(PulsePause)
        .values(pair_id=pair.id, paused_until=paused_until)
        .on_conflict_do_update(index_elements=["pair_id"], set_={"paused_until": paused_until})
    )


def resume_recipient(context: MemberContext, recipient_id: UUID) -> None:
    pair = get_report_pair(context, recipient_id)
    context.session.execute(delete(PulsePause).where(PulsePause.pair_id == pair.id))
