from fastapi import Response

from throughline.auth.dependencies import CurrentMember
from throughline.core.dependencies import CurrentRuntime
from throughline.core.routing import create_router
from throughline.dashboard import queries
from throughline.dashboard.schemas import Snapshot

router = create_router("dashboard")


@router.get("/me/snapshot", response_model=Snapshot)
def get_snapshot(context: CurrentMember, runtime: CurrentRuntime) -> Response:
    body = queries.get_snapshot_json(context, runtime.settings)
    return Response(body, media_type="application/json")
