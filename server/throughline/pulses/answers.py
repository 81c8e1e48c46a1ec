"""A recipient's submission, and the goal updates that its goal answers create or amend."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, bindparam, func, select, text, update

from throughline.core.clock import get_now
from throughline.core.errors import InvalidFieldError, require_permission
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.outbox import enqueue_job, publish_event
from throughline.core.rows import fetch_rows
from throughline.goals.schemas import MAX_COMMENT_LENGTH, GoalState
from throughline.goals.updates import alert_if_at_risk, apply_latest_updates
from throughline.goals.values import normalize_value
from throughline.models.goals import Confidence, Goal
from throughline.models.pulses import PulseQuestion, PulseRequest
from throughline.pulses.queries import GRACE_PERIOD, get_pulse
from throughline.pulses.schemas import AnswerInput, PulseSubmission
from throughline.teams.statistics import lock_statistics, recompute_statistics

SUMMARY_DELAY = timedelta(seconds=60)
SUMMARIZE_JOB = "pulses.summarize"

# Only the first submission sets the times. The update policy admits only the recipient, and only
# until the summary starts.
MARK_SUBMITTED = (
    update(PulseRequest)
    .where(PulseRequest.id == bindparam("request_id"))
    .values(
        submitted_at=func.coalesce(
            PulseRequest.submitted_at, func.greatest(bindparam("client_time"), PulseRequest.sent_at)
        ),
        summary_due_at=func.coalesce(PulseRequest.summary_due_at, bindparam("summary_time")),
    )
    .returning(
        PulseRequest.manager_id,
        PulseRequest.due_at,
        PulseRequest.submitted_at,
        PulseRequest.summary_due_at,
    )
)
SELECT_QUESTIONS = (
    select(PulseQuestion.id, PulseQuestion.goal_id, PulseQuestion.answer_value, Goal)
    .select_from(PulseQuestion)
    .outerjoin(Goal, (Goal.id == PulseQuestion.goal_id) & (Goal.owner_id == CURRENT_MEMBERSHIP_ID))
    .where(PulseQuestion.request_id == bindparam("request_id"))
    .order_by(PulseQuestion.position)
)

# Also creates, amends or deletes each goal update, which has the ID of its question.
STORE_ANSWERS = text("""
    WITH answer AS (
        UPDATE pulse_questions
        SET answer_value = answer.value, answer_confidence = answer.confidence,
            answer_text = answer.text, goal_snapshot = coalesce(goal_snapshot, answer.goal)
        FROM json_to_recordset(CAST(:answers AS json))
            AS answer (id uuid, goal jsonb, value numeric, confidence text, text text)
        WHERE request_id = :request_id AND pulse_questions.id = answer.id
        RETURNING answer.*, goal_id
    ), deleted_update AS (
        DELETE FROM goal_updates WHERE id = ANY (ARRAY(SELECT id FROM answer WHERE value IS NULL))
    )
    INSERT INTO goal_updates
        (id, goal_id, value, confidence, comment, author_id, recorded_at, received_at)
    SELECT id, goal_id, value, confidence, text, current_membership_id(), :recorded_at, :now
    FROM answer WHERE goal IS NOT NULL AND value IS NOT NULL
    ON CONFLICT (id) DO UPDATE
    SET value = excluded.value, confidence = excluded.confidence, comment = excluded.comment
""")


@dataclass
class AnswerRow:
    """A row of STORE_ANSWERS. Without `text`, the question `id` is unanswered."""

    id: UUID
    goal: GoalState | None
    value: Decimal | None = None
    confidence: Confidence | None = None
    text: str | None = None


def mark_submitted(context: MemberContext, request_id: UUID, client_time: datetime) -> None:
    """Locks the request. By `client_time`, an answer queued offline in time still counts."""
    session, summary_time = context.session, get_now() + SUMMARY_DELAY
    requests = fetch_rows(
        session,
        MARK_SUBMITTED,
        request_id=request_id,
        client_time=client_time,
        summary_time=summary_time,
    )
    if not requests:
        recipient = get_pulse(context, request_id).recipient
        require_permission(recipient.id == context.membership_id, "answer this Pulse")
        raise InvalidFieldError("answers", "answers_locked", "The summary has locked the answers")
    request = requests[0]
    if request.submitted_at >= request.due_at + GRACE_PERIOD:
        raise InvalidFieldError("answers", "pulse_missed", "48 hours have passed since dueAt")
    if request.summary_due_at == summary_time:
        delay_seconds = SUMMARY_DELAY.total_seconds()
        enqueue_job(session, SUMMARIZE_JOB, delay_seconds=delay_seconds, request_id=request_id)
    publish_event(session, "pulse:updated", request_id, [request.manager_id, context.membership_id])


def check_question_ids(answers: Sequence[AnswerInput], question_ids: Iterable[UUID]) -> None:
    unanswered_ids = set(question_ids)
    for index, answer in enumerate(answers):
        if answer.question_id not in unanswered_ids:
            field = f"answers.{index}.questionId"
            raise InvalidFieldError(field, "unknown_question", f"{field} is unknown or repeated")
        unanswered_ids.remove(answer.question_id)


def set_goal_answer(row: AnswerRow, answer: AnswerInput, field: str) -> None:
    if answer.value is None or answer.confidence is None:
        missing_field = f"{field}.value" if answer.value is None else f"{field}.confidence"
        raise InvalidFieldError(missing_field, "missing", f"A goal answer needs {missing_field}")
    if len(answer.text) > MAX_COMMENT_LENGTH:
        raise InvalidFieldError(
            f"{field}.text",
            "string_too_long",
            f"A comment has {MAX_COMMENT_LENGTH} characters at most",
        )
    goal_type = row.goal.type if row.goal else "number"
    row.value = normalize_value(goal_type, answer.value, f"{field}.value")
    row.confidence = answer.confidence
    row.text = answer.text


def build_answer_row(question: Row[*tuple[Any, ...]], answers: Sequence[AnswerInput]) -> AnswerRow:
    row = AnswerRow(question.id, GoalState.model_validate(question.Goal) if question.Goal else None)
    for index, answer in enumerate(answers):
        if answer.question_id != question.id:
            continue
        if question.goal_id is None:
            row.text = answer.text or None
        elif answer.value is not None or answer.confidence or answer.text:
            set_goal_answer(row, answer, f"answers.{index}")
    return row


def submit_answers(context: MemberContext, request_id: UUID, body: PulseSubmission) -> None:
    session = context.session
    mark_submitted(context, request_id, body.client_timestamp)
    lock_statistics(session, [context.membership_id])
    questions = session.execute(SELECT_QUESTIONS, {"request_id": request_id}).all()
    check_question_ids(body.answers, (question.id for question in questions))
    rows = [build_answer_row(question, body.answers) for question in questions]
    if all(row.text is None for row in rows):
        raise InvalidFieldError(
            "answers", "no_answers", "answers must answer at least one question"
        )
    parameters = {
        "request_id": request_id,
        "answers": to_json(rows, by_alias=False).decode(),
        "recorded_at": body.client_timestamp,
        "now": get_now(),
    }
    session.connection().execute(STORE_ANSWERS, parameters)
    changed_goals = []
    for question, row in zip(questions, rows, strict=True):
        if question.Goal and (row.value is not None or question.answer_value is not None):
            changed_goals.append(question.Goal)
            alert_if_at_risk(context, question.Goal, row.id, row.confidence)
    apply_latest_updates(context, changed_goals)
    recompute_statistics(session, [context.membership_id])
