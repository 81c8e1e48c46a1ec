from fastapi import APIRouter

from throughline.auth.dependencies import CurrentMember
from throughline.cascades.approvals import count_pending_approvals
from throughline.core.dependencies import CurrentRuntime
from throughline.dashboard.schemas import Snapshot
from throughline.goals.queries import list_own_goals
from throughline.meetings.queries import list_upcoming_meetings
from throughline.notifications.inbox import count_unread_notifications
from throughline.organizations.service import get_member, get_organization, list_current_pairs
from throughline.pulses.queries import list_pending_pulses, list_recent_summaries
from throughline.tasks.queries import list_working_set

router = APIRouter(tags=["dashboard"])


@router.get("/me/snapshot")
def get_snapshot(context: CurrentMember, runtime: CurrentRuntime) -> Snapshot:
    return Snapshot(
        member=get_member(context),
        organization=get_organization(context),
        pairs=list_current_pairs(context),
        tasks=list_working_set(context),
        goals=list_own_goals(context),
        pending_pulses=list_pending_pulses(context),
        recent_summaries=list_recent_summaries(context),
        meetings=list_upcoming_meetings(context, runtime.settings),
        unread_notification_count=count_unread_notifications(context),
        pending_approval_count=count_pending_approvals(context),
    )
