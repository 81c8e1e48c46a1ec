"""The notetaker's state machine: starting, polling, summarizing, erasing.

A step makes its HTTP requests outside any transaction and then stores the result, so a worker can
stop at any point and another repeats the step when the lease expires.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from throughline.core.clock import get_now
from throughline.core.outbox import enqueue_job
from throughline.core.runtime import Runtime
from throughline.gateways import vexa
from throughline.gateways.call_links import CallLink, parse_call_link
from throughline.gateways.language_model import LanguageModelError
from throughline.meetings.bot_recovery import ADMISSION_TIMEOUT, recover_bot
from throughline.meetings.notetaker import ADVANCE_RUN_JOB, set_notetaker_status
from throughline.meetings.pairs import get_member_ids, lock_meeting
from throughline.meetings.summaries import MeetingFacts, Summarizer, store_generated_notes
from throughline.models.meetings import Meeting, NotetakerFailure, NotetakerRun, NotetakerStatus
from throughline.models.organizations import Membership, Organization, Pair
from throughline.notifications.delivery import NotificationDraft, send_notifications
from throughline.settings import LanguageModelSettings, NotetakerSettings

LEASE_DURATION = timedelta(minutes=3)
RETRY_DELAY = timedelta(seconds=15)
MAX_SUMMARY_ATTEMPTS = 6

STATUS_TIMEOUTS: dict[NotetakerStatus, timedelta] = {
    "requested": ADMISSION_TIMEOUT,
    "joined": timedelta(hours=4),
    "processing": timedelta(minutes=30),
}

# Vexa's other statuses precede admission to the call.
STATUS_BY_BOT_STATUS: dict[str, NotetakerStatus] = {
    "active": "joined",
    "stopping": "processing",
    "completed": "processing",
}

logger = structlog.get_logger()


def load_meeting_facts(session: Session, meeting: Meeting) -> MeetingFacts:
    pair = session.get_one(Pair, meeting.pair_id)
    organization = session.get_one(Organization, pair.org_id)
    local_start = meeting.starts_at.astimezone(ZoneInfo(organization.timezone))
    return MeetingFacts(
        manager_name=session.get_one(Membership, pair.manager_id).display_name,
        report_name=session.get_one(Membership, pair.report_id).display_name,
        meeting_date=local_start.date().isoformat(),
        language=organization.notes_language,
    )


@dataclass(frozen=True)
class Step:
    """One step of a leased run. `run` and `meeting` are as of the start of the step."""

    runtime: Runtime
    notetaker: NotetakerSettings
    language_model: LanguageModelSettings
    run: NotetakerRun
    meeting: Meeting

    def perform(self) -> None:
        try:
            if self.run.bot_id is None:
                self.start_bot()
            elif self.run.stage == "polling":
                self.poll_bot(self.run.bot_id)
            elif self.run.stage == "summarizing":
                self.summarize_call(self.run.bot_id)
            else:
                self.erase_transcript(self.run.bot_id)
        except vexa.VexaError as error:
            logger.warning("notetaker_request_failed", status_code=error.status_code)
            self.handle_vexa_error(error)

    def is_overdue(self) -> bool:
        return get_now() >= self.run.deadline_at

    def update_run(self, session: Session, **values: object) -> None:
        session.execute(update(NotetakerRun).where(NotetakerRun.id == self.run.id).values(**values))

    def save_run(self, delay: timedelta, **values: object) -> None:
        """Stores `values`, and keeps other workers from the run for `delay`."""
        with self.runtime.begin_as_system() as session:
            self.update_run(session, next_step_at=get_now() + delay, **values)

    def delete_run(self, session: Session) -> None:
        session.execute(delete(NotetakerRun).where(NotetakerRun.id == self.run.id))

    def continue_run(self, session: Session, **values: object) -> None:
        self.update_run(session, next_step_at=get_now(), **values)
        enqueue_job(session, ADVANCE_RUN_JOB, run_id=self.run.id)

    def fail_run(self, failure: NotetakerFailure) -> None:
        with self.runtime.begin_as_system() as session:
            set_notetaker_status(session, lock_meeting(session, self.meeting.id), "failed", failure)
            if self.run.bot_id is None:
                self.delete_run(session)
            else:
                self.continue_run(session, stage="erasing")

    def handle_vexa_error(self, error: vexa.VexaError) -> None:
        is_bot_gone = self.run.bot_id is not None and error.status_code in (404, 410)
        if self.run.stage == "erasing":
            if is_bot_gone:
                with self.runtime.begin_as_system() as session:
                    self.delete_run(session)
            else:
                self.save_run(RETRY_DELAY)
        elif is_bot_gone or (self.run.stage == "starting" and not error.is_retryable):
            self.fail_run("join_failed")
        elif self.is_overdue():
            self.fail_run("timed_out")
        else:
            self.save_run(RETRY_DELAY)

    def request_bot(self, link: CallLink) -> vexa.Bot:
        with self.runtime.begin_as_system() as session:
            language = load_meeting_facts(session, self.meeting).language
            self.update_run(session, is_start_unconfirmed=True)
        try:
            return vexa.start_bot(self.notetaker, link, language)
        except vexa.VexaError as error:
            if not error.is_outcome_unknown:
                self.save_run(LEASE_DURATION, is_start_unconfirmed=self.run.is_start_unconfirmed)
            raise

    def start_bot(self) -> None:
        link = parse_call_link(self.run.call_url)
        if link is None:
            return self.fail_run("join_failed")
        bot = None
        if self.run.is_start_unconfirmed:
            bot = recover_bot(self.runtime, self.notetaker, self.run, link)
        if bot is None and self.is_overdue():
            return self.fail_run("timed_out")
        bot = bot or self.request_bot(link)
        deadline_at = get_now() + STATUS_TIMEOUTS["requested"]
        self.save_run(timedelta(), stage="polling", bot_id=bot.id, deadline_at=deadline_at)

    def poll_bot(self, bot_id: int) -> None:
        bot = vexa.fetch_bot(self.notetaker, bot_id)
        status = STATUS_BY_BOT_STATUS.get(bot.status, "requested")
        if bot.status == "failed":
            self.fail_run("join_failed")
        elif status != self.meeting.notetaker_status or not bot.is_live:
            self.record_status(status, has_call_ended=not bot.is_live)
        elif not self.is_overdue():
            self.save_run(timedelta())
        elif status == "joined":
            # What was said so far still becomes notes.
            vexa.stop_bot(self.notetaker, bot)
            self.record_status("processing", has_call_ended=False)
        else:
            self.fail_run("timed_out")

    def record_status(self, status: NotetakerStatus, *, has_call_ended: bool) -> None:
        with self.runtime.begin_as_system() as session:
            set_notetaker_status(session, lock_meeting(session, self.meeting.id), status)
            self.continue_run(
                session,
                stage="summarizing" if has_call_ended else "polling",
                deadline_at=get_now() + STATUS_TIMEOUTS[status],
            )

    def summarize_call(self, bot_id: int) -> None:
        segments = vexa.fetch_transcript(self.notetaker, bot_id)
        if not segments:
            return self.fail_run("no_speech")
        with self.runtime.begin_as_system() as session:
            facts = load_meeting_facts(session, self.meeting)
        summarizer = Summarizer(self.language_model, facts, lambda: self.save_run(LEASE_DURATION))
        try:
            output = summarizer.summarize_transcript(segments)
        except LanguageModelError:
            logger.warning("meeting_summary_failed", exc_info=True)
            return self.retry_summary()
        with self.runtime.begin_as_system() as session:
            meeting = lock_meeting(session, self.meeting.id)
            store_generated_notes(session, meeting, facts.language, output)
            set_notetaker_status(session, meeting, "ready")
            member_ids = get_member_ids(session, meeting.pair_id)
            drafts = [NotificationDraft(member_id, meeting.id) for member_id in member_ids]
            send_notifications(session, "notes_ready", drafts)
            self.continue_run(session, stage="erasing")

    def retry_summary(self) -> None:
        attempt_count = self.run.summary_attempt_count + 1
        if attempt_count >= MAX_SUMMARY_ATTEMPTS:
            self.fail_run("summary_failed")
        else:
            self.save_run(RETRY_DELAY * 2**attempt_count, summary_attempt_count=attempt_count)

    def erase_transcript(self, bot_id: int) -> None:
        bot = vexa.fetch_bot(self.notetaker, bot_id)
        if bot.is_live:
            vexa.stop_bot(self.notetaker, bot)
        vexa.erase_transcript(self.notetaker, bot_id)
        with self.runtime.begin_as_system() as session:
            self.delete_run(session)


def advance_run(runtime: Runtime, run_id: str) -> None:
    """Performs the run's next step, unless that is not due or another worker holds the lease."""
    notetaker, language_model = runtime.settings.notetaker, runtime.settings.language_model
    if notetaker is None or language_model is None:
        return
    now = get_now()
    with runtime.begin_as_system() as session:
        run = session.scalar(
            update(NotetakerRun)
            .where(NotetakerRun.id == UUID(run_id), NotetakerRun.next_step_at <= now)
            .values(next_step_at=now + LEASE_DURATION)
            .returning(NotetakerRun)
        )
        if run is None:
            return
        meeting = session.get_one(Meeting, run.meeting_id)
    Step(runtime, notetaker, language_model, run, meeting).perform()
