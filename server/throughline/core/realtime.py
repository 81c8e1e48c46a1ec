"""Socket.IO: one room per membership, shared between processes through Redis."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Any
from uuid import UUID

import socketio
import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError
from starlette.types import ASGIApp

from throughline.core.broker import REDIS_TIMEOUTS, get_namespace
from throughline.core.errors import ApiError, ForbiddenError, UnauthorizedError
from throughline.core.outbox import AccessChange, Event
from throughline.settings import Settings

PING_INTERVAL_SECONDS = 3
RESUBSCRIBE_DELAY_SECONDS = 1
VERIFICATION_INTERVAL_SECONDS = 300

# Takes a token and an organization ID, and returns the membership ID or raises ApiError.
SocketAuthenticator = Callable[[str, str], Awaitable[UUID]]

logger = structlog.get_logger()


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
        rooms = [str(recipient_id) for recipient_id in event.recipient_ids]
        self.manager.emit(event.name, payload, room=rooms)

    def emit_access_change(self, change: AccessChange) -> None:
        rooms = [str(membership_id) for membership_id in change.membership_ids]
        self.manager.emit("access:changed", {"id": None}, room=rooms)
        for room in rooms:
            self.manager.close_room(room)


async def receive_message(subscription: PubSub) -> dict[str, Any]:
    """Pings an idle subscription, and raises TimeoutError when no reply follows."""
    message: dict[str, Any] | None = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await subscription.ping()
        message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        raise TimeoutError("Redis did not answer PING")
    return message


class EventSubscriber(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Replaces the library's listener, which waits forever on a stalled connection."""

    async def _listen(self) -> AsyncIterator[bytes]:
        has_missed_messages = False
        while True:
            redis = Redis.from_url(
                self.redis_url,
                socket_timeout=PING_INTERVAL_SECONDS,
                socket_connect_timeout=PING_INTERVAL_SECONDS,
            )
            try:
                async with redis, redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    while True:
                        message = await receive_message(subscription)
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe":
                            if has_missed_messages:
                                await self.require_authentication()
                            has_missed_messages = True
            except (RedisError, OSError):
                logger.warning("event_subscription_lost", exc_info=True)
                has_missed_messages = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def require_authentication(self) -> None:
        """Makes this process's clients reconnect and refetch: a revocation may have been missed."""
        await self.emit("access:changed", {"id": None}, namespace="/", ignore_queue=True)
        for room in list(self.rooms.get("/", {})):
            if room is not None:
                self.basic_close_room(room, "/")


class SocketAccess:
    """Admits sockets to their member's room, and verifies their credentials periodically.

    The periodic check covers an AccessChange that was lost before it reached Redis.
    """

    def __init__(self, server: socketio.AsyncServer, authenticate: SocketAuthenticator) -> None:
        self.server = server
        self.authenticate = authenticate
        self.credentials_by_socket_id: dict[str, tuple[str, str]] = {}
        self.verification_task: asyncio.Task[None] | None = None

    async def handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        fields = auth if isinstance(auth, dict) else {}
        credentials = str(fields.get("token")), str(fields.get("orgId"))
        try:
            membership_id = await self.authenticate(*credentials)
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.body.code) from error
        except DBAPIError as error:
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
        await self.server.enter_room(socket_id, str(membership_id))
        self.credentials_by_socket_id[socket_id] = credentials
        if self.verification_task is None:
            self.verification_task = asyncio.create_task(self.verify_sockets())

    async def verify_sockets(self) -> None:
        """Checks one socket at a time, so that it occupies at most one connection."""
        while True:
            await asyncio.sleep(VERIFICATION_INTERVAL_SECONDS)
            for socket_id in list(self.credentials_by_socket_id):
                try:
                    await self.verify_socket(socket_id)
                except Exception:
                    logger.warning("socket_verification_failed", exc_info=True)

    async def verify_socket(self, socket_id: str) -> None:
        if not self.server.manager.is_connected(socket_id, "/"):
            del self.credentials_by_socket_id[socket_id]
            return
        try:
            await self.authenticate(*self.credentials_by_socket_id[socket_id])
        except (UnauthorizedError, ForbiddenError):
            await self.server.emit("access:changed", {"id": None}, to=socket_id, ignore_queue=True)
            await self.server.disconnect(socket_id, ignore_queue=True)


def mount_realtime(
    http_app: ASGIApp, settings: Settings, authenticate_socket: SocketAuthenticator
) -> ASGIApp:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=EventSubscriber(settings.redis_url, channel=get_channel(settings)),
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    server.on("connect", SocketAccess(server, authenticate_socket).handle_connect)
    app: ASGIApp = socketio.ASGIApp(server, other_asgi_app=http_app)
    return app
