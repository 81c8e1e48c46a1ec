"""A weekly Pulse for every team of Nordlys Retail, with some weeks of answers."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from sqlalchemy import update

from dev.demo.goals import NORDLYS_GOALS, get_goal_id
from dev.demo.organizations import NORDLYS_REPORTS, DemoOrganizations
from dev.people import SeededPerson
from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.member import MemberContext
from throughline.core.outbox import get_outbox
from throughline.core.pagination import PageRequest
from throughline.core.runtime import Runtime
from throughline.models.notifications import Notification
from throughline.models.pulses import PulseRequest
from throughline.pulses import service
from throughline.pulses.answers import submit_answers
from throughline.pulses.queries import get_pulse, list_pulses
from throughline.pulses.recurrence import DUE_TIME, SEND_TIME
from throughline.pulses.schemas import (
    AnswerInput,
    PulseDetail,
    PulseScheduleCreate,
    PulseSubmission,
    QuestionInput,
)
from throughline.pulses.sending import PulseBatch, send_batches
from throughline.pulses.summaries import store_composed_summary
from throughline.teams.jobs import refresh_statistics

WEEK_COUNT = 4
LATEST_PULSE_AGE = timedelta(days=5)
MISSED_INTERVAL = 6

TEXT_QUESTIONS = [
    QuestionInput(text="What went well this week?"),
    QuestionInput(text="Where do you need help?"),
]
TEXT_ANSWERS = [
    ("Two new hires start on Monday.", "Saturday shifts are two people short."),
    ("The stock count finished a day early.", ""),
    ("Customers liked the new window display.", "We need a decision on the spring range."),
    ("Deliveries arrived on time all week.", ""),
    ("The team handled the weekend rush well.", "One card terminal keeps restarting."),
]
PULSE_GOAL_BY_OWNER = {goal.owner: goal for goal in NORDLYS_GOALS if goal.is_in_pulse}


def build_batch(
    context: MemberContext, schedule: PulseScheduleCreate, sent_at: datetime
) -> PulseBatch:
    return PulseBatch(
        id=uuid4(),
        pairs=service.load_report_pairs(context, schedule.recipient_ids),
        questions=schedule.questions,
        frequency=schedule.frequency,
        sent_at=sent_at,
        due_at=datetime.combine(sent_at.date(), DUE_TIME, sent_at.tzinfo),
    )


def seed_team(runtime: Runtime, manager: SeededPerson, reports: list[SeededPerson]) -> None:
    """Only the latest past Pulse asks about goals. Erik Dahl's team also has one from today."""
    goal_questions = [
        QuestionInput(goal_id=get_goal_id(report, PULSE_GOAL_BY_OWNER[report.name].name))
        for report in reports
    ]
    with runtime.begin_as_member(manager.id) as context:
        local_now = service.get_local_now(context)
        latest_date = context.today - LATEST_PULSE_AGE
        latest_at = datetime.combine(latest_date, SEND_TIME, local_now.tzinfo)
        schedule = PulseScheduleCreate(
            questions=[*goal_questions, *TEXT_QUESTIONS],
            recipient_ids=[report.id for report in reports],
            frequency="weekly",
            weekday=latest_date.isoweekday(),
        )
        service.create_schedule(context, schedule)
        text_schedule = schedule.model_copy(update={"questions": TEXT_QUESTIONS})
        batches = [build_batch(context, schedule, latest_at)]
        for week in range(1, WEEK_COUNT):
            batches.append(build_batch(context, text_schedule, latest_at - timedelta(weeks=week)))
        send_batches(context.session, batches)
        if manager.name == "Erik Dahl":
            send_batches(context.session, [build_batch(context, schedule, local_now)])


def build_submission(pulse: PulseDetail, person_name: str, variant: int) -> PulseSubmission:
    goal = PULSE_GOAL_BY_OWNER[person_name]
    texts = iter(TEXT_ANSWERS[variant % len(TEXT_ANSWERS)])
    answers = [
        AnswerInput(question_id=question.id, text=next(texts))
        if question.kind == "text"
        else AnswerInput(
            question_id=question.id,
            value=Decimal(str(goal.values[-1])),
            confidence=goal.confidence,
            text=goal.comment,
        )
        for question in pulse.questions
    ]
    delay = timedelta(hours=7) - timedelta(minutes=7 * variant)
    return PulseSubmission(answers=answers, client_timestamp=pulse.sent_at + delay)


def answer_past_pulses(runtime: Runtime, person: SeededPerson, person_index: int) -> None:
    with runtime.begin_as_member(person.id) as context:
        pulses = list_pulses(context, PageRequest(), recipient_id=person.id).items
        for week, pulse in enumerate(item for item in pulses if item.due_at < get_now()):
            variant = person_index + week
            if week > 0 and variant % MISSED_INTERVAL == 0:
                continue
            submission = build_submission(get_pulse(context, pulse.id), person.name, variant)
            submit_answers(context, pulse.id, submission)
            with use_system_role(context.session):
                store_composed_summary(context.session, pulse.id)
        # The summaries exist, so their jobs have nothing to do.
        get_outbox(context.session).clear()


def backdate_request_notifications(runtime: Runtime) -> None:
    """Marks the notification of each past request as created and read when it was sent."""
    with runtime.begin_as_system() as session:
        session.execute(
            update(Notification)
            .where(Notification.resource_id == PulseRequest.id, PulseRequest.due_at < get_now())
            .values(created_at=PulseRequest.sent_at, read_at=PulseRequest.sent_at)
        )


def seed_pulses(runtime: Runtime, demo: DemoOrganizations) -> None:
    people = demo.nordlys
    for manager_name, report_names in NORDLYS_REPORTS.items():
        seed_team(runtime, people[manager_name], [people[name] for name in report_names])
    for index, name in enumerate(PULSE_GOAL_BY_OWNER):
        answer_past_pulses(runtime, people[name], index)
    backdate_request_notifications(runtime)
    refresh_statistics(runtime)
