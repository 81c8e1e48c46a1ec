from fastapi import APIRouter

from throughline.auth.dependencies import CurrentMember
from throughline.core.dependencies import CurrentRuntime
from throughline.dashboard import queries
from throughline.dashboard.schemas import Snapshot

router = APIRouter(tags=["dashboard"])


@router.get("/me/snapshot")
def get_snapshot(context: CurrentMember, runtime: CurrentRuntime) -> Snapshot:
    return queries.get_snapshot(context, runtime.settings)
