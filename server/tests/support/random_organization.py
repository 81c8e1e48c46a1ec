"""Builds a random organization through the API. Every text in it is a unique marker."""

import re
from datetime import timedelta
from itertools import count

from sqlalchemy.dialects.postgresql import insert

from dev.past_meetings import seed_past_meeting
from dev.people import seed_organization
from tests.support import attachments, cascades, goals, meetings, pulses, tasks
from tests.support.members import Member
from tests.support.responses import read_json
from throughline.core.clock import get_now
from throughline.core.errors import InvalidFieldError
from throughline.models.calendars import CalendarLink
from throughline.people import service as people_service
from throughline.people.schemas import Deactivation, PersonUpdate

MARKER = re.compile(r"marker\d+x")
marker_numbers = count()


def create_marker():
    return f"marker{next(marker_numbers)}x"


class RandomOrganization:
    """The first member is the admin and top leader. A name identifies one user everywhere."""

    def __init__(self, random, runtime, client, names):
        self.random = random
        self.runtime = runtime
        manager_by_name = {
            name: random.choice(names[max(0, index - 3) : index]) if index else None
            for index, name in enumerate(names)
        }
        people = seed_organization(
            runtime, create_marker(), manager_by_name, email_domain="a.example", admins=names[:1]
        )
        self.members = [Member(person, client, runtime) for person in people.values()]
        self.active_members = list(self.members)
        self.admin = self.members[0]

    def choose_member(self):
        return self.random.choice(self.active_members)

    def choose_pair(self):
        """Returns a current manager and report, and updates the report's `pair_id`."""
        statement = "SELECT id, manager_id FROM pairs WHERE report_id = :id AND ended_at IS NULL"
        report = self.random.choice(self.active_members[1:])
        [(report.pair_id, manager_id)] = report.execute_sql(statement, id=report.id)
        return next(member for member in self.members if member.id == manager_id), report

    def add_task(self, creator, owner, pair_id=None):
        task = tasks.create_task(creator, owner, pair_id=pair_id, title=create_marker())
        read_json(tasks.postpone_task(owner, task, "2030-04-01", create_marker()))
        content = self.random.choice([attachments.PDF, attachments.build_image()])
        attachments.attach_photo(owner, task, content, create_marker())
        if self.random.random() < 0.5:
            assert creator.delete(f"/tasks/{task['id']}/follow").status_code in (204, 403)

    def add_tasks(self):
        manager, report = self.choose_pair()
        self.add_task(*self.random.sample([manager, report], 2), report.pair_id)
        self.add_task(report, report)
        self.add_task(*self.random.sample(self.choose_pair(), 2))

    def add_cascade(self):
        leader = self.admin
        cascade = cascades.SentCascade(leader, title=create_marker())
        statement = "SELECT owner_id FROM tasks WHERE cascade_id = :id"
        owner_ids = {id for (id,) in leader.execute_sql(statement, id=cascade.id)}
        for member in self.active_members:
            if member.id in owner_ids and not cascade.get_task(member)["outstandingCount"]:
                cascade.complete_task(member)

    def follow_task(self):
        member = self.choose_member()
        rows = member.execute_sql("""
            SELECT tasks.id FROM tasks JOIN memberships owner ON owner.id = owner_id
            WHERE cancelled_at IS NULL ORDER BY created_at, display_name
        """)
        if rows:
            assert member.put(f"/tasks/{self.random.choice(rows).id}/follow").is_success

    def add_goals_and_pulse(self):
        manager, report = self.choose_pair()
        public_goal = goals.create_goal(report, name=create_marker())
        private_goal = goals.create_goal(report, pair_id=report.pair_id, name=create_marker())
        read_json(goals.record_value(report, private_goal, "5", "at_risk", comment=create_marker()))
        pulses.create_schedule(manager, report, questions=[{"text": create_marker()}])
        pulse = pulses.request_pulse(manager, report, goals=[public_goal, private_goal])
        pulses.summarize_pulse(report, pulse, text=create_marker())

    def add_meetings(self):
        manager, report = self.choose_pair()
        meeting = meetings.schedule_meeting(report, self.random.randint(1, 20), frequency="monthly")
        meetings.add_agenda_item(manager, meeting, create_marker())
        starts_at = get_now() - timedelta(days=7)
        past_id = seed_past_meeting(
            self.runtime, report.pair_id, starts_at, has_generated_notes=True
        )
        read_json(meetings.save_notes(report, {"id": past_id}, create_marker()))

    def add_personal_settings(self):
        manager, report = self.choose_pair()
        pause = {"pausedUntil": "2030-01-01"}
        assert manager.put(f"/pulse-pauses/{report.id}", pause).is_success
        preferences = {"items": [{"kind": "notes_ready", "enabled": False}]}
        headers = {"Idempotency-Key": create_marker()}
        read_json(report.put("/me/notification-preferences", preferences, headers=headers))
        link = insert(CalendarLink).values(
            user_id=report.user_id, provider="google", encrypted_refresh_token="unused"
        )
        with self.runtime.begin_as_system() as session:
            session.execute(link.on_conflict_do_nothing())

    def add_content(self):
        self.add_tasks()
        self.add_cascade()
        self.add_goals_and_pulse()
        self.add_meetings()
        for _ in range(3):
            self.follow_task()

    def change_manager(self):
        """Draws again when the choice would make a reporting cycle."""
        previous_manager, member = self.choose_pair()
        manager = self.random.choice([m for m in self.active_members if m is not previous_manager])
        update = PersonUpdate(name=member.email.partition("@")[0], manager_email=manager.email)
        try:
            with self.runtime.begin_as_member(self.admin.id) as context:
                people_service.update_person(context, member.id, update)
        except InvalidFieldError:
            self.change_manager()

    def deactivate_member(self):
        member = self.random.choice(self.active_members[1:])
        with self.runtime.begin_as_member(self.admin.id) as context:
            people_service.deactivate_person(context, member.id, Deactivation())
        self.active_members.remove(member)

    def create_history(self):
        for reorganize in (self.change_manager, self.deactivate_member, self.change_manager):
            self.add_content()
            reorganize()
        self.add_personal_settings()
