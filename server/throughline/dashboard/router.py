from fastapi import APIRouter

from throughline.auth.dependencies import CurrentMember
from throughline.dashboard.schemas import Snapshot
from throughline.organizations.service import get_member, get_organization, list_current_pairs
from throughline.tasks.queries import list_working_set

router = APIRouter(tags=["dashboard"])


@router.get("/me/snapshot")
def get_snapshot(context: CurrentMember) -> Snapshot:
    return Snapshot(
        member=get_member(context),
        organization=get_organization(context),
        pairs=list_current_pairs(context),
        tasks=list_working_set(context),
    )
