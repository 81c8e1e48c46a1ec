"""Attempt counters in Redis. While Redis is down, each process counts in its own memory."""

from functools import cache
from hashlib import sha256

from limits import RateLimitItem
from limits.errors import StorageError
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter

from throughline.core.broker import REDIS_TIMEOUTS, get_namespace
from throughline.core.errors import RateLimitError
from throughline.settings import Settings

memory_limiter = FixedWindowRateLimiter(MemoryStorage())


@cache
def get_redis_limiter(redis_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(
        RedisStorage(redis_url, wrap_exceptions=True, **REDIS_TIMEOUTS)  # type: ignore[arg-type]
    )


class AttemptCounter:
    def __init__(self, settings: Settings, limit: RateLimitItem, subject: str) -> None:
        self.redis_limiter = get_redis_limiter(settings.redis_url)
        self.limit = limit
        self.key = f"{get_namespace(settings)}:{sha256(subject.encode()).hexdigest()}"

    def count_attempt(self) -> None:
        try:
            is_allowed = self.redis_limiter.hit(self.limit, self.key)
        except StorageError:
            is_allowed = memory_limiter.hit(self.limit, self.key)
        if not is_allowed:
            raise RateLimitError("too_many_attempts", f"Attempts are limited to {self.limit}")

    def reset_attempts(self) -> None:
        try:
            self.redis_limiter.clear(self.limit, self.key)
        except StorageError:
            memory_limiter.clear(self.limit, self.key)
