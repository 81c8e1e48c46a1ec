"""File storage, addressed by STORAGE_URL: `file:///directory` or `s3://bucket/prefix`.

For S3, obstore reads the endpoint and credentials from the standard AWS_* variables.
"""

from collections.abc import Iterator
from contextlib import suppress
from functools import cache
from pathlib import Path
from typing import IO

from obstore.store import LocalStore, from_url

from throughline.settings import Settings

DEFAULT_DIRECTORY = "~/.local/share/throughline/attachments"
READ_CHUNK_BYTES = 256 * 1024


class Storage:
    def __init__(self, url: str) -> None:
        is_local = url.startswith("file:")
        self.store = LocalStore.from_url(url, mkdir=True) if is_local else from_url(url)

    def write_file(self, path: str, content: IO[bytes] | bytes) -> None:
        self.store.put(path, content, max_concurrency=1)

    def stream_file(self, path: str) -> Iterator[bytes]:
        """Raises FileNotFoundError at once, not at the first chunk."""
        chunks = self.store.get(path).stream(min_chunk_size=READ_CHUNK_BYTES)
        return (bytes(chunk) for chunk in chunks)

    def delete_file(self, path: str) -> None:
        with suppress(FileNotFoundError):
            self.store.delete(path)


@cache
def open_storage(url: str) -> Storage:
    return Storage(url)


def get_storage(settings: Settings) -> Storage:
    return open_storage(settings.storage_url or Path(DEFAULT_DIRECTORY).expanduser().as_uri())
