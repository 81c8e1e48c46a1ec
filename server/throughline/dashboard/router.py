from fastapi import Request, Response
from sqlalchemy.orm import Session

from throughline.auth.dependencies import BearerToken, OrgIdHeader
from throughline.auth.sessions import authenticate_member
from throughline.core.dependencies import CurrentRuntime, run_transaction
from throughline.core.routing import create_router
from throughline.dashboard import queries
from throughline.dashboard.schemas import Snapshot

router = create_router("dashboard")


# The most frequent request authenticates in its own transaction, which saves a thread call.
@router.get("/me/snapshot", response_model=Snapshot)
async def get_snapshot(
    request: Request, runtime: CurrentRuntime, token: BearerToken, org_id: OrgIdHeader
) -> Response:
    def read_snapshot(session: Session) -> str:
        context = authenticate_member(session, runtime.settings, token, org_id)
        return queries.get_snapshot_json(context, runtime.settings)

    body = await run_transaction(request.app, read_snapshot)
    return Response(body, media_type="application/json")
