"""File storage, addressed by STORAGE_URL: `file:///directory` or `s3://bucket/prefix`.

For S3, obstore reads the endpoint and credentials from the standard AWS_* variables.
"""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cache
from pathlib import Path
from typing import IO

import structlog
from obstore.exceptions import BaseError
from obstore.store import LocalStore, from_url

from throughline.core.errors import UnavailableError
from throughline.settings import Settings

DEFAULT_DIRECTORY = "~/.local/share/throughline/attachments"
CHUNK_BYTES = 256 * 1024
MIN_S3_PART_BYTES = 5 * 1024 * 1024

logger = structlog.get_logger()


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        logger.warning("storage_unavailable", exc_info=error)
        raise UnavailableError("unavailable", "File storage failed; retry the request") from error


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class Storage:
    """A failed read or write raises UnavailableError, which clients retry."""

    def __init__(self, url: str) -> None:
        with convert_storage_errors():
            self.store = (
                LocalStore.from_url(url, mkdir=True)
                if url.startswith("file:")
                else from_url(url, retry_config={"max_retries": 2})
            )

    def write_file(self, path: str, content: IO[bytes] | bytes) -> None:
        chunk_size = CHUNK_BYTES if isinstance(self.store, LocalStore) else MIN_S3_PART_BYTES
        with convert_storage_errors():
            self.store.put(path, content, chunk_size=chunk_size, max_concurrency=1)
            # obstore does not call fsync, so a power failure could lose an acknowledged file.
            if isinstance(self.store, LocalStore) and self.store.prefix:
                flush_to_disk(self.store.prefix / path)
                flush_to_disk(self.store.prefix)

    def stream_file(self, path: str) -> Iterator[bytes]:
        """Fails at once, not at the first chunk."""
        with convert_storage_errors():
            chunks = self.store.get(path).stream(min_chunk_size=CHUNK_BYTES)
        return (bytes(chunk) for chunk in chunks)

    def delete_file(self, path: str) -> None:
        with suppress(FileNotFoundError):
            self.store.delete(path)


@cache
def open_storage(url: str) -> Storage:
    return Storage(url)


def get_storage(settings: Settings) -> Storage:
    return open_storage(settings.storage_url or Path(DEFAULT_DIRECTORY).expanduser().as_uri())
