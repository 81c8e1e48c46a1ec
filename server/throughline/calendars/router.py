from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from throughline.auth.dependencies import CurrentMember
from throughline.calendars import service
from throughline.calendars.callback_page import render_callback_page
from throughline.calendars.schemas import CalendarAuthorization, CalendarConnect, CalendarStatus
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
def complete_calendar_connection(
    runtime: CurrentRuntime, state: str = "", code: str = ""
) -> HTMLResponse:
    """The provider sends no `code` when the user declines."""
    return render_callback_page(bool(code) and service.complete_authorization(runtime, state, code))
