"""Sends a committed transaction's outbox to Redis."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

import structlog

from throughline.core.broker import create_job_publisher
from throughline.core.outbox import AccessChange, Event, JobRequest, OutboxMessage
from throughline.core.realtime import EventEmitter
from throughline.settings import Settings

logger = structlog.get_logger()


class Dispatcher(Protocol):
    def dispatch(self, messages: Sequence[OutboxMessage]) -> None: ...


class RedisDispatcher:
    """Publishes on its own threads, so that a Redis outage neither fails nor delays the caller."""

    def __init__(self, settings: Settings) -> None:
        self.job_publisher = create_job_publisher(settings)
        self.event_emitter = EventEmitter(settings)
        self.executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="dispatch")

    def dispatch(self, messages: Sequence[OutboxMessage]) -> None:
        for message in messages:
            self.executor.submit(self.publish_message, message)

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
