from throughline.core.schemas import Schema
from throughline.goals.schemas import GoalDetail
from throughline.meetings.schemas import MeetingRead
from throughline.organizations.schemas import MemberRead, OrganizationRead, PairRead
from throughline.pulses.schemas import PulseDetail, PulseRead
from throughline.tasks.schemas import TaskRead


class Snapshot(Schema):
    """The member's working set, which the app keeps readable offline."""

    member: MemberRead
    organization: OrganizationRead
    pairs: list[PairRead]
    tasks: list[TaskRead]
    has_done_tasks: bool
    goals: list[GoalDetail]
    pending_pulses: list[PulseDetail]
    recent_summaries: list[PulseRead]
    meetings: list[MeetingRead]
    unread_notification_count: int
    pending_approval_count: int
