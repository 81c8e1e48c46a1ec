"""Turns questions and recipients into requests, for "Request now" and for the scheduler."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from throughline.core.outbox import publish_event
from throughline.core.sql import match_any
from throughline.models.goals import Goal
from throughline.models.organizations import Pair
from throughline.models.pulses import PulseFrequency, PulsePause
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.pulses.schemas import QuestionInput

# The rows travel as one JSON parameter, because binding each value dominates a large insert.
INSERT_REQUESTS = text("""
    INSERT INTO pulse_requests
    SELECT * FROM json_populate_recordset(CAST(NULL AS pulse_requests), CAST(:rows AS json))
    ON CONFLICT DO NOTHING
    RETURNING id, manager_id, recipient_id
""")

INSERT_QUESTIONS = text("""
    INSERT INTO pulse_questions
    SELECT * FROM json_populate_recordset(CAST(NULL AS pulse_questions), CAST(:rows AS json))
""")


@dataclass(frozen=True)
class PulseBatch:
    """`sent_at` is in the organization's timezone."""

    id: UUID
    pairs: Sequence[Pair]
    questions: Sequence[QuestionInput]
    frequency: PulseFrequency | None
    sent_at: datetime
    due_at: datetime


SELECT_GOALS = select(Goal).where(match_any(Goal.id))
SELECT_PAUSES = select(PulsePause).where(match_any(PulsePause.pair_id))


def load_goals(session: Session, questions: Sequence[QuestionInput]) -> dict[UUID, Goal]:
    goal_ids = [question.goal_id for question in questions if question.goal_id]
    goals = session.scalars(SELECT_GOALS, {"ids": goal_ids})
    return {goal.id: goal for goal in goals}


def load_pauses(session: Session, pairs: Sequence[Pair]) -> dict[UUID, date]:
    pauses = session.scalars(SELECT_PAUSES, {"ids": [pair.id for pair in pairs]})
    return {pause.pair_id: pause.paused_until for pause in pauses}


def can_ask_about(goal: Goal, pair: Pair) -> bool:
    """A goal question goes only to the goal's owner, and both members must read the goal."""
    return goal.owner_id == pair.report_id and goal.pair_id in (None, pair.id)


def copy_questions(
    questions: Sequence[QuestionInput], pair: Pair, goals: Mapping[UUID, Goal]
) -> list[dict[str, Any]]:
    copies: list[dict[str, Any]] = []
    for position, question in enumerate(questions):
        if question.goal_id is None:
            copies.append({"position": position, "goal_id": None, "text": question.text})
        elif (goal := goals.get(question.goal_id)) and can_ask_about(goal, pair):
            copies.append({"position": position, "goal_id": goal.id, "text": goal.name})
    return copies


def build_request_row(batch: PulseBatch, pair: Pair) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "org_id": pair.org_id,
        "batch_id": batch.id,
        "pair_id": pair.id,
        "manager_id": pair.manager_id,
        "recipient_id": pair.report_id,
        "frequency": batch.frequency,
        "sent_at": batch.sent_at,
        "due_at": batch.due_at,
    }


def send_batches(session: Session, batches: Sequence[PulseBatch]) -> int:
    """Returns the number of eligible recipients. A pair gets one request per batch ID."""
    goals = load_goals(session, [question for batch in batches for question in batch.questions])
    pauses = load_pauses(session, [pair for batch in batches for pair in batch.pairs])
    request_rows = []
    questions_by_request_id = {}
    for batch in batches:
        for pair in batch.pairs:
            questions = copy_questions(batch.questions, pair, goals)
            if questions and pauses.get(pair.id, date.min) < batch.sent_at.date():
                request_rows.append(build_request_row(batch, pair))
                questions_by_request_id[request_rows[-1]["id"]] = questions

    inserted = session.execute(INSERT_REQUESTS, {"rows": to_json(request_rows).decode()}).all()
    question_rows = [
        {"id": uuid4(), "request_id": request.id, **question}
        for request in inserted
        for question in questions_by_request_id[request.id]
    ]
    session.execute(INSERT_QUESTIONS, {"rows": to_json(question_rows).decode()})
    drafts = [NotificationDraft(row.recipient_id, row.id, row.manager_id) for row in inserted]
    send_notifications(session, "pulse_requested", drafts)
    publish_event(session, "pulse:updated", None, [row.recipient_id for row in inserted])
    return len(request_rows)
