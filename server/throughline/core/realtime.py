"""Socket.IO: one room per membership, shared between processes through Redis."""

from collections.abc import Callable
from uuid import UUID

import socketio
from starlette.concurrency import run_in_threadpool
from starlette.types import ASGIApp

from throughline.core.broker import REDIS_TIMEOUTS, get_namespace
from throughline.core.errors import ApiError
from throughline.core.outbox import AccessChange, Event
from throughline.settings import Settings


def get_channel(settings: Settings) -> str:
    return f"{get_namespace(settings)}:events"


class EventEmitter:
    def __init__(self, settings: Settings) -> None:
        self.manager = socketio.RedisManager(
            settings.redis_url,
            channel=get_channel(settings),
            write_only=True,
            redis_options=REDIS_TIMEOUTS,
        )

    def emit_event(self, event: Event) -> None:
        payload = {"id": str(event.resource_id) if event.resource_id else None}
        self.manager.emit(event.name, payload, room=[str(id) for id in event.recipient_ids])

    def emit_access_change(self, change: AccessChange) -> None:
        rooms = [str(id) for id in change.membership_ids]
        self.manager.emit("access:changed", {"id": None}, room=rooms)
        for room in rooms:
            self.manager.close_room(room)


def mount_realtime(
    http_app: ASGIApp, settings: Settings, authenticate_socket: Callable[[str, str], UUID]
) -> ASGIApp:
    """`authenticate_socket(token, org_id)` returns the membership ID or raises ApiError."""
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(
            settings.redis_url, channel=get_channel(settings)
        ),
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        credentials = auth if isinstance(auth, dict) else {}
        try:
            membership_id = await run_in_threadpool(
                authenticate_socket, str(credentials.get("token")), str(credentials.get("orgId"))
            )
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.body.code) from error
        await server.enter_room(socket_id, str(membership_id))

    server.on("connect", handle_connect)
    app: ASGIApp = socketio.ASGIApp(server, other_asgi_app=http_app)
    return app
