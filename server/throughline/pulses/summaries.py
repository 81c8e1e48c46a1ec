"""Locks a Pulse's answers and stores its summary, under SYSTEM_ROLE."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.outbox import publish_event
from throughline.goals.schemas import GoalReference, GoalState
from throughline.models.goals import Confidence, Goal
from throughline.models.organizations import Organization
from throughline.models.pulses import PulseQuestion, PulseRequest, PulseSummary, SummarySource
from throughline.pulses.schemas import SummarySegment
from throughline.pulses.summary_text import GoalAnswer, SummaryInput, TextAnswer, compose_summary

LOWEST_CONFIDENCE_FIRST: tuple[Confidence, ...] = ("at_risk", "uncertain", "on_track")


def claim_request(session: Session, request_id: UUID) -> PulseRequest | None:
    """Locks the answers. Returns None when another job already did."""
    return session.scalar(
        update(PulseRequest)
        .where(
            PulseRequest.id == request_id,
            PulseRequest.summary_due_at.is_not(None),
            PulseRequest.locked_at.is_(None),
        )
        .values(locked_at=get_now())
        .returning(PulseRequest)
    )


def load_summary_input(session: Session, request: PulseRequest) -> SummaryInput:
    goal_answers, text_answers = [], []
    for question in session.scalars(
        select(PulseQuestion)
        .where(PulseQuestion.request_id == request.id, PulseQuestion.answer_text.is_not(None))
        .order_by(PulseQuestion.position)
    ):
        value, confidence = question.answer_value, question.answer_confidence
        text = question.answer_text or ""
        if question.goal_snapshot and value is not None and confidence:
            goal = GoalState.model_validate(question.goal_snapshot)
            goal_answers.append(GoalAnswer(goal, value, confidence, text))
        else:
            text_answers.append(TextAnswer(question.text, text or str(value)))
    goals = session.execute(
        select(Goal.id, Goal.name).where(
            Goal.owner_id == request.recipient_id,
            Goal.pair_id.is_(None) | (Goal.pair_id == request.pair_id),
        )
    )
    return SummaryInput(
        linkable_goals=[GoalReference.model_validate(goal) for goal in goals],
        language=session.get_one(Organization, request.org_id).notes_language,
        goal_answers=goal_answers,
        text_answers=text_answers,
    )


def lock_unsummarized_request(session: Session, request_id: UUID) -> PulseRequest | None:
    return session.scalar(
        select(PulseRequest)
        .where(PulseRequest.id == request_id, PulseRequest.summary_due_at.is_not(None))
        .with_for_update(key_share=True)
    )


def store_summary(
    session: Session,
    request_id: UUID,
    pulse: SummaryInput,
    segments: Sequence[SummarySegment],
    source: SummarySource,
) -> None:
    """Does nothing when the request already has a summary."""
    request = lock_unsummarized_request(session, request_id)
    if request is None:
        return
    request.summary_due_at = None
    request.locked_at = request.locked_at or get_now()
    confidences = [answer.confidence for answer in pulse.goal_answers]
    session.add(
        PulseSummary(
            request_id=request_id,
            segments=[segment.model_dump(mode="json") for segment in segments],
            linked_goal_ids=list({segment.goal_id for segment in segments if segment.goal_id}),
            confidence=min(confidences, key=LOWEST_CONFIDENCE_FIRST.index, default=None),
            source=source,
        )
    )
    recipient_ids = (request.manager_id, request.recipient_id)
    publish_event(session, "pulse:summary-ready", request_id, recipient_ids)


def store_composed_summary(session: Session, request_id: UUID) -> None:
    if request := lock_unsummarized_request(session, request_id):
        pulse = load_summary_input(session, request)
        store_summary(session, request_id, pulse, compose_summary(pulse), "composed")
