"""Sends a committed transaction's outbox to Redis."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import Protocol

import structlog

from throughline.core.broker import create_job_publisher
from throughline.core.outbox import AccessChange, Event, JobRequest, OutboxMessage
from throughline.core.realtime import EventEmitter
from throughline.settings import Settings

MAX_BACKLOG_SIZE = 20_000

logger = structlog.get_logger()


class Dispatcher(Protocol):
    def dispatch(self, messages: Sequence[OutboxMessage]) -> None: ...


class RedisDispatcher:
    """Publishes on its own threads, so that a Redis outage neither fails nor delays the caller.

    Messages beyond `max_backlog_size` are dropped, like those that Redis refuses.
    """

    def __init__(self, settings: Settings, max_backlog_size: int = MAX_BACKLOG_SIZE) -> None:
        self.backlog_slots = BoundedSemaphore(max_backlog_size)
        self.job_publisher = create_job_publisher(settings)
        self.event_emitter = EventEmitter(settings)
        self.executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="dispatch")

    def dispatch(self, messages: Sequence[OutboxMessage]) -> None:
        for message in messages:
            if self.backlog_slots.acquire(blocking=False):
                self.executor.submit(self.publish_message, message)
            else:
                logger.warning("dispatch_backlog_full", message_type=type(message).__name__)

    def publish_message(self, message: OutboxMessage) -> None:
        try:
            match message:
                case Event():
                    self.event_emitter.emit_event(message)
                case AccessChange():
                    self.event_emitter.emit_access_change(message)
                case JobRequest(name, arguments, delay_seconds):
                    self.job_publisher.send_task(
                        name, kwargs=arguments, countdown=delay_seconds or None
                    )
        except Exception:
            logger.exception("dispatch_failed", message_type=type(message).__name__)
        finally:
            self.backlog_slots.release()
