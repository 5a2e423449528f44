from typing import Protocol
from uuid import UUID

from viscope.errors import ApiError


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"


class MediaStore(Protocol):
    """Keeps each chunk of a file as its own object.

    An upload can then resume on any process, and needs no assembly step. Methods raise
    `UnavailableError` when the store fails.
    """

    def write_chunk(self, key: UUID, chunk_index: int, content: bytes) -> None:
        """Durable on return, and atomic. Raises `StorageFullError` when there is no space."""

    def read_chunk(self, key: UUID, chunk_index: int) -> bytes: ...

    def delete_chunks(self, key: UUID) -> None:
        """Also succeeds when there are none."""

    def check_available(self) -> None: ...


def format_chunk_path(key: UUID, chunk_index: int) -> str:
    return f"{key}/{chunk_index:06d}"
