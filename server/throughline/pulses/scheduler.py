"""Sends the schedules that are due, under SYSTEM_ROLE."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from throughline.models.organizations import Organization, Pair
from throughline.models.pulses import PulseSchedule, ScheduleQuestion, ScheduleRecipient
from throughline.pulses.recurrence import (
    DUE_TIME,
    SEND_TIME,
    find_latest_occurrence,
    find_next_occurrence,
)
from throughline.pulses.schemas import QuestionInput
from throughline.pulses.sending import PulseBatch, send_batches

SCHEDULES_PER_TRANSACTION = 200


def load_pairs(session: Session, schedule_ids: Sequence[UUID]) -> dict[UUID, list[Pair]]:
    pairs = defaultdict(list)
    for schedule_id, pair in session.execute(
        select(ScheduleRecipient.schedule_id, Pair)
        .join(Pair, Pair.id == ScheduleRecipient.pair_id)
        .where(ScheduleRecipient.schedule_id.in_(schedule_ids), Pair.ended_at.is_(None))
    ):
        pairs[schedule_id].append(pair)
    return pairs


def load_questions(
    session: Session, schedule_ids: Sequence[UUID]
) -> dict[UUID, list[QuestionInput]]:
    questions = defaultdict(list)
    for question in session.scalars(
        select(ScheduleQuestion)
        .where(ScheduleQuestion.schedule_id.in_(schedule_ids))
        .order_by(ScheduleQuestion.position)
    ):
        questions[question.schedule_id].append(QuestionInput.model_validate(question))
    return questions


def send_due_schedules(session: Session, now: datetime) -> int:
    """Sends up to SCHEDULES_PER_TRANSACTION schedules, and returns their number.

    A schedule's row stays locked until its requests and its next date commit together, so a second
    scheduler skips it. An occurrence that is sent late is due at the end of the day it is sent.
    """
    due_schedules = session.execute(
        select(PulseSchedule, Organization.timezone)
        .join(Organization, Organization.id == PulseSchedule.org_id)
        .where(
            # No timezone is more than a day ahead of UTC; this condition uses the index.
            PulseSchedule.next_send_date <= now.date() + timedelta(days=1),
            PulseSchedule.next_send_date + SEND_TIME <= func.timezone(Organization.timezone, now),
        )
        .limit(SCHEDULES_PER_TRANSACTION)
        .with_for_update(of=PulseSchedule, skip_locked=True, key_share=True)
    ).all()
    if not due_schedules:
        return 0
    schedule_ids = [schedule.id for schedule, _ in due_schedules]
    pairs, questions = load_pairs(session, schedule_ids), load_questions(session, schedule_ids)
    batches = []
    for schedule, timezone in due_schedules:
        assert schedule.next_send_date is not None
        local_now = now.astimezone(ZoneInfo(timezone))
        occurrence = find_latest_occurrence(schedule.frequency, schedule.next_send_date, local_now)
        schedule.next_send_date = find_next_occurrence(schedule.frequency, occurrence)
        batches.append(
            PulseBatch(
                id=uuid5(schedule.id, occurrence.isoformat()),
                pairs=pairs[schedule.id],
                questions=questions[schedule.id],
                frequency=schedule.frequency,
                sent_at=local_now,
                due_at=datetime.combine(local_now.date(), DUE_TIME, local_now.tzinfo),
            )
        )
    send_batches(session, batches)
    return len(batches)
