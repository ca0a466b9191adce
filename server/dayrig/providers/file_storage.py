import os
import shutil
from collections.abc import AsyncIterator
from pathlib import Path
from typing import Protocol

import aiofiles

CHUNK_BYTES = 256 * 1024


class FileStorage(Protocol):
    """Stores bytes under keys of the form `<business id>/<file name>`, which only the server generates."""

    def write(self, key: str, content: bytes) -> None: ...

    def read(self, key: str) -> bytes: ...

    def stream(self, key: str) -> AsyncIterator[bytes]: ...

    def delete(self, key: str) -> None: ...

    def delete_prefix(self, prefix: str) -> None: ...


class LocalFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            # The phone deletes its copy once the upload is acknowledged.
            os.fsync(file.fileno())

    def read(self, key: str) -> bytes:
        return (self._root_directory / key).read_bytes()

    async def stream(self, key: str) -> AsyncIterator[bytes]:
        async with aiofiles.open(self._root_directory / key, "rb") as file:
            while chunk := await file.read(CHUNK_BYTES):
                yield chunk

    def delete(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)

    def delete_prefix(self, prefix: str) -> None:
        directory = self._root_directory / prefix
        if directory.exists():
            shutil.rmtree(directory)
