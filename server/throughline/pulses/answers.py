"""A recipient's submission, and the goal updates that its goal answers create or amend."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from throughline.core.clock import get_now
from throughline.core.errors import InvalidFieldError, require_permission
from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.core.outbox import enqueue_job, publish_event
from throughline.goals.schemas import MAX_COMMENT_LENGTH, GoalState
from throughline.goals.updates import alert_if_at_risk, apply_latest_updates
from throughline.goals.values import normalize_value
from throughline.models.goals import Goal, GoalUpdate
from throughline.models.pulses import PulseQuestion, PulseRequest
from throughline.pulses.queries import GRACE_PERIOD, get_pulse
from throughline.pulses.schemas import AnswerInput, PulseSubmission
from throughline.teams.statistics import lock_statistics, recompute_statistics

SUMMARY_DELAY = timedelta(seconds=60)
SUMMARIZE_JOB = "pulses.summarize"

LOCK_REQUEST = (
    select(PulseRequest)
    .where(PulseRequest.id == bindparam("request_id"))
    .with_for_update(key_share=True)
)
SELECT_QUESTIONS = (
    select(PulseQuestion, Goal, GoalUpdate)
    .select_from(PulseQuestion)
    .outerjoin(Goal, (Goal.id == PulseQuestion.goal_id) & (Goal.owner_id == CURRENT_MEMBERSHIP_ID))
    .outerjoin(GoalUpdate, GoalUpdate.id == PulseQuestion.id)
    .where(PulseQuestion.request_id == bindparam("request_id"))
    .order_by(PulseQuestion.position)
)


def lock_answerable_request(context: MemberContext, request_id: UUID) -> PulseRequest:
    """The update policy lets only the recipient lock the row, and only until the summary starts."""
    request = context.session.scalar(LOCK_REQUEST, {"request_id": request_id})
    if request is not None:
        return request
    recipient = get_pulse(context, request_id).recipient
    require_permission(recipient.id == context.membership_id, "answer this Pulse")
    raise InvalidFieldError("answers", "answers_locked", "The summary has locked the answers")


def check_question_ids(answers: Sequence[AnswerInput], questions: Sequence[PulseQuestion]) -> None:
    unanswered_ids = {question.id for question in questions}
    for index, answer in enumerate(answers):
        if answer.question_id not in unanswered_ids:
            field = f"answers.{index}.questionId"
            raise InvalidFieldError(field, "unknown_question", f"{field} is unknown or repeated")
        unanswered_ids.remove(answer.question_id)


def store_goal_answer(
    question: PulseQuestion, goal: Goal | None, answer: AnswerInput, field: str
) -> None:
    if answer.value is None or answer.confidence is None:
        missing_field = f"{field}.value" if answer.value is None else f"{field}.confidence"
        raise InvalidFieldError(missing_field, "missing", f"A goal answer needs {missing_field}")
    if len(answer.text) > MAX_COMMENT_LENGTH:
        raise InvalidFieldError(
            f"{field}.text",
            "string_too_long",
            f"A comment has {MAX_COMMENT_LENGTH} characters at most",
        )
    goal_type = goal.type if goal else "number"
    question.answer_value = normalize_value(goal_type, answer.value, f"{field}.value")
    question.answer_confidence = answer.confidence
    question.answer_text = answer.text


def store_answer(
    question: PulseQuestion, goal: Goal | None, answers: Sequence[AnswerInput]
) -> None:
    question.answer_value = question.answer_confidence = question.answer_text = None
    for index, answer in enumerate(answers):
        if answer.question_id != question.id:
            continue
        if question.goal_id is None:
            question.answer_text = answer.text or None
        elif answer.value is not None or answer.confidence or answer.text:
            store_goal_answer(question, goal, answer, f"answers.{index}")


def sync_goal_update(
    context: MemberContext,
    question: PulseQuestion,
    goal: Goal,
    goal_update: GoalUpdate | None,
    recorded_at: datetime,
) -> bool:
    """Creates, amends or deletes the goal update to match the answer. False if neither exists."""
    if question.answer_value is None or question.answer_confidence is None:
        if goal_update:
            context.session.delete(goal_update)
        return goal_update is not None
    if goal_update is None:
        goal_update = GoalUpdate(
            id=question.id,
            goal_id=goal.id,
            author_id=context.membership_id,
            recorded_at=recorded_at,
        )
        context.session.add(goal_update)
    goal_update.value = question.answer_value
    goal_update.confidence = question.answer_confidence
    goal_update.comment = question.answer_text or ""
    alert_if_at_risk(context, goal, goal_update)
    return True


def mark_submitted(context: MemberContext, request: PulseRequest, submitted_at: datetime) -> None:
    """`submitted_at` is the client's time, so an answer queued offline in time still counts."""
    if submitted_at >= request.due_at + GRACE_PERIOD:
        raise InvalidFieldError("answers", "pulse_missed", "48 hours have passed since dueAt")
    request.submitted_at = max(submitted_at, request.sent_at)
    request.summary_due_at = get_now() + SUMMARY_DELAY
    enqueue_job(
        context.session,
        SUMMARIZE_JOB,
        delay_seconds=SUMMARY_DELAY.total_seconds(),
        request_id=request.id,
    )


def submit_answers(context: MemberContext, request_id: UUID, body: PulseSubmission) -> None:
    session = context.session
    request = lock_answerable_request(context, request_id)
    lock_statistics(session, [context.membership_id])
    rows = session.execute(SELECT_QUESTIONS, {"request_id": request_id}).all()
    if request.submitted_at is None:
        mark_submitted(context, request, body.client_timestamp)
    questions = [question for question, _, _ in rows]
    check_question_ids(body.answers, questions)
    changed_goals = []
    for question, goal, goal_update in rows:
        store_answer(question, goal, body.answers)
        if goal:
            if question.goal_snapshot is None:
                question.goal_snapshot = GoalState.model_validate(goal).model_dump(mode="json")
            if sync_goal_update(context, question, goal, goal_update, body.client_timestamp):
                changed_goals.append(goal)
    if all(question.answer_text is None for question in questions):
        raise InvalidFieldError(
            "answers", "no_answers", "answers must answer at least one question"
        )
    apply_latest_updates(context, changed_goals)
    recompute_statistics(session, [context.membership_id])
    publish_event(session, "pulse:updated", request_id, [request.manager_id, request.recipient_id])
