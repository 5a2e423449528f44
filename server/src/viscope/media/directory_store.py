import errno
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import UUID, uuid4

import structlog

from viscope.errors import UnavailableError
from viscope.media.store import StorageFullError, format_chunk_path

logger = structlog.get_logger()


@contextmanager
def translate_os_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("media_store_failed", reason=error.strerror)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError("The media directory has no space left") from error
        raise UnavailableError("The media directory is unavailable") from error


def sync_directory(directory: Path) -> None:
    # Windows cannot open a directory, and journals its entries itself.
    if os.name == "posix":
        descriptor = os.open(directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


class DirectoryMediaStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        root_directory.mkdir(parents=True, exist_ok=True)

    def write_chunk(self, key: UUID, chunk_index: int, content: bytes) -> None:
        directory = self._root_directory / str(key)
        temporary_path = directory / f"{uuid4()}.tmp"
        with translate_os_errors():
            if not directory.exists():
                directory.mkdir(exist_ok=True)
                sync_directory(self._root_directory)
            try:
                with temporary_path.open("wb") as file:
                    file.write(content)
                    file.flush()
                    os.fsync(file.fileno())
                temporary_path.replace(self._get_chunk_path(key, chunk_index))
            finally:
                temporary_path.unlink(missing_ok=True)
            sync_directory(directory)

    def read_chunk(self, key: UUID, chunk_index: int) -> bytes:
        with translate_os_errors():
            return self._get_chunk_path(key, chunk_index).read_bytes()

    def delete_chunks(self, key: UUID) -> None:
        with translate_os_errors(), suppress(FileNotFoundError):
            shutil.rmtree(self._root_directory / str(key))

    def check_available(self) -> None:
        if not os.access(self._root_directory, os.W_OK):
            raise UnavailableError("The media directory is not writable")

    def _get_chunk_path(self, key: UUID, chunk_index: int) -> Path:
        return self._root_directory / format_chunk_path(key, chunk_index)
