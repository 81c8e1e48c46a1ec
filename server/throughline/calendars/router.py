from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session

from throughline.auth.dependencies import BearerToken, CurrentMember, OrgIdHeader
from throughline.auth.sessions import authenticate_member
from throughline.calendars import service
from throughline.calendars.schemas import (
    CalendarAuthorization,
    CalendarConnect,
    CalendarGrant,
    CalendarStatus,
)
from throughline.core.dependencies import CurrentRuntime, run_transaction
from throughline.core.routing import create_router

router = create_router("calendars", prefix="/calendar")


@router.get("")
def get_calendar_status(context: CurrentMember, runtime: CurrentRuntime) -> CalendarStatus:
    return service.get_calendar_status(context, runtime.settings)


@router.delete("", status_code=204)
def disconnect_calendar(context: CurrentMember) -> None:
    service.disconnect_calendar(context)


@router.post("/connect")
def connect_calendar(
    context: CurrentMember, runtime: CurrentRuntime, body: CalendarConnect
) -> CalendarAuthorization:
    return service.start_authorization(context, runtime.settings, body.provider)


@router.get("/callback", include_in_schema=False)
def redirect_to_app(state: str = "", code: str = "") -> RedirectResponse:
    """Exchanges nothing, because the browser does not prove which user consented.

    The provider sends no `code` when the user declines.
    """
    headers = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"}
    return RedirectResponse(service.build_app_url(state, code), 303, headers)


@router.post("/complete")
async def complete_calendar_connection(
    request: Request,
    runtime: CurrentRuntime,
    token: BearerToken,
    org_id: OrgIdHeader,
    body: CalendarGrant,
) -> CalendarStatus:
    """Replaces the caller's link. No database connection is held during the code exchange."""
    settings = runtime.settings

    def read_state(session: Session) -> service.AuthorizationState:
        context = authenticate_member(session, settings, token, org_id)
        return service.read_own_state(context, settings, body.state)

    def store_link(session: Session) -> CalendarStatus:
        context = authenticate_member(session, settings, token, org_id)
        service.replace_link(context, settings, state.provider, refresh_token)
        return service.get_calendar_status(context, settings)

    state = await run_transaction(request.app, read_state)
    refresh_token = await run_in_threadpool(service.exchange_code, settings, state, body.code)
    return await run_transaction(request.app, store_link)
