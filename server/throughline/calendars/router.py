from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from throughline.auth.dependencies import CurrentMember
from throughline.calendars import service
from throughline.calendars.schemas import (
    CalendarAuthorization,
    CalendarConnect,
    CalendarGrant,
    CalendarStatus,
)
from throughline.core.dependencies import CurrentRuntime

router = APIRouter(prefix="/calendar", tags=["calendars"])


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
def complete_calendar_connection(
    context: CurrentMember, runtime: CurrentRuntime, body: CalendarGrant
) -> CalendarStatus:
    service.complete_authorization(context, runtime.settings, body)
    return service.get_calendar_status(context, runtime.settings)
