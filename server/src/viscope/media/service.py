"""Resumable uploads. The caller holds the lock of the media's owner."""

import hashlib
import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from viscope.context import AppContext
from viscope.database import JsonObject, acquire_lock, get_current_time
from viscope.errors import (
    ConflictError,
    InvalidInputError,
    PayloadTooLargeError,
    QuotaExceededError,
)
from viscope.jobs.service import enqueue_job
from viscope.media.models import Media, MediaChunk, MediaPurpose
from viscope.media.schemas import CHUNK_SIZE_BYTES, MEDIA_LIMITS, MediaUploadStatus
from viscope.media.store import MediaStore
from viscope.settings import Settings

DELETE_CHUNKS_JOB = "delete_media_chunks"
UPLOAD_IDLE_TIMEOUT = timedelta(days=7)


class ChecksumMismatchError(InvalidInputError):
    code = "checksum_mismatch"


def get_used_bytes(session: Session, owner_id: UUID) -> int:
    """Includes the declared size of unfinished uploads, so that each of them can finish."""
    total = session.scalar(select(func.sum(Media.size_bytes)).where(Media.owner_id == owner_id))
    return int(total or 0)


def check_limits(purpose: MediaPurpose, size_bytes: int, content_type: str) -> None:
    limits = MEDIA_LIMITS[purpose]
    if size_bytes > limits.max_size_bytes:
        raise PayloadTooLargeError(
            f"sizeBytes must not exceed {limits.max_size_bytes} for a {purpose}", "sizeBytes"
        )
    if content_type not in limits.content_types:
        raise InvalidInputError(
            f"contentType must be one of {', '.join(limits.content_types)}", "contentType"
        )


def find_media(session: Session, purpose: MediaPurpose, parent_id: UUID) -> Media | None:
    return session.scalar(select(Media).filter_by(parent_id=parent_id, purpose=purpose))


def start_upload(
    session: Session,
    settings: Settings,
    owner_id: UUID,
    purpose: MediaPurpose,
    parent_id: UUID,
    size_bytes: int,
    content_type: str,
) -> Media:
    """Returns the parent's existing upload if there is one, so that a client keeps no state."""
    check_limits(purpose, size_bytes, content_type)
    media = find_media(session, purpose, parent_id)
    if media is not None:
        if (media.size_bytes, media.content_type) == (size_bytes, content_type):
            return media
        if media.is_complete:
            raise ConflictError(f"parentId already has a different {purpose}", "parentId")
        delete_media(session, Media.key == media.key)

    if get_used_bytes(session, owner_id) + size_bytes > settings.storage_quota_bytes:
        raise QuotaExceededError(
            f"sizeBytes={size_bytes} would exceed the account's quota of "
            f"{settings.storage_quota_bytes} bytes",
            "sizeBytes",
        )
    media = Media(
        owner_id=owner_id,
        purpose=purpose,
        parent_id=parent_id,
        size_bytes=size_bytes,
        content_type=content_type,
    )
    session.add(media)
    session.flush()
    return media


def count_chunks(media: Media) -> int:
    return math.ceil(media.size_bytes / CHUNK_SIZE_BYTES)


def get_upload_status(session: Session, media: Media) -> MediaUploadStatus:
    stored_indexes = session.scalars(select(MediaChunk.chunk_index).filter_by(media_key=media.key))
    missing_indexes = sorted(set(range(count_chunks(media))) - set(stored_indexes))
    return MediaUploadStatus(
        key=media.key,
        chunk_size_bytes=CHUNK_SIZE_BYTES,
        missing_chunk_indexes=missing_indexes,
        is_complete=not missing_indexes,
    )


def check_chunk(media: Media, chunk_index: int, content: bytes, sha256: str) -> None:
    if chunk_index >= count_chunks(media):
        raise InvalidInputError(
            f"chunkIndex must be below {count_chunks(media)}, got {chunk_index}", "chunkIndex"
        )
    expected_bytes = min(CHUNK_SIZE_BYTES, media.size_bytes - chunk_index * CHUNK_SIZE_BYTES)
    if len(content) != expected_bytes:
        raise InvalidInputError(f"body must be {expected_bytes} bytes, got {len(content)}", "body")
    if hashlib.sha256(content).hexdigest() != sha256:
        raise ChecksumMismatchError("sha256 does not match the body", "sha256")


def store_chunk(
    session: Session, store: MediaStore, media: Media, chunk_index: int, content: bytes, sha256: str
) -> None:
    sha256 = sha256.lower()
    check_chunk(media, chunk_index, content, sha256)
    stored_chunk = session.get(MediaChunk, (media.key, chunk_index))
    if stored_chunk is None:
        store.write_chunk(media.key, chunk_index, content)
        session.add(MediaChunk(media_key=media.key, chunk_index=chunk_index, sha256=sha256))
        media.updated_at = get_current_time()
        media.is_complete = get_upload_status(session, media).is_complete
    elif stored_chunk.sha256 != sha256:
        raise ConflictError(f"Chunk {chunk_index} is stored with other content", "sha256")


def delete_media(session: Session, condition: ColumnElement[bool]) -> None:
    for key in session.scalars(delete(Media).where(condition).returning(Media.key)).all():
        enqueue_job(session, DELETE_CHUNKS_JOB, {"key": str(key)})


def delete_stored_chunks(context: AppContext, payload: JsonObject) -> None:
    context.media_store.delete_chunks(UUID(payload["key"]))


def purge_abandoned_media(session: Session) -> None:
    is_abandoned = ~Media.is_complete & (
        Media.updated_at < get_current_time() - UPLOAD_IDLE_TIMEOUT
    )
    for owner_id in sorted(set(session.scalars(select(Media.owner_id).where(is_abandoned)))):
        acquire_lock(session, owner_id)
        delete_media(session, is_abandoned & (Media.owner_id == owner_id))
