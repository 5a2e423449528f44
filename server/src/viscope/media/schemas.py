from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from fastapi import Body, Query
from pydantic import Field

from viscope.media.models import MediaPurpose
from viscope.schema import Instant, Schema

CHUNK_SIZE_BYTES = 1024 * 1024

FILE_EXTENSIONS = {
    "video/mp4": "mp4",
    "video/quicktime": "mov",
    "video/webm": "webm",
    "image/jpeg": "jpg",
    "image/png": "png",
    "application/json": "json",
    "application/octet-stream": "bin",
}


@dataclass(frozen=True)
class MediaLimits:
    max_size_bytes: int
    # None of these is a type that a browser would execute.
    content_types: tuple[str, ...]


VIDEO_LIMITS = MediaLimits(1_000_000_000, ("video/mp4", "video/quicktime", "video/webm"))
MEDIA_LIMITS: dict[MediaPurpose, MediaLimits] = {
    "video": VIDEO_LIMITS,
    "replayVideo": VIDEO_LIMITS,
    "referenceImage": MediaLimits(20_000_000, ("image/jpeg", "image/png")),
    "scanMesh": MediaLimits(100_000_000, ("application/json", "application/octet-stream")),
}

ChunkBody = Annotated[bytes, Body(media_type="application/octet-stream")]
ChunkChecksum = Annotated[str, Query(pattern=r"^[0-9a-fA-F]{64}$", description="Of this chunk.")]


class MediaUpload(Schema):
    purpose: Literal["video", "referenceImage", "scanMesh"]
    parent_id: UUID = Field(description="The run of a video, or else the calibration.")
    size_bytes: int = Field(gt=0)
    content_type: str = Field(max_length=100)


class MediaUploadStatus(Schema):
    key: UUID
    chunk_size_bytes: int
    missing_chunk_indexes: list[int]
    is_complete: bool


class MediaUrl(Schema):
    path: str = Field(description="Relative to the server's address; needs no bearer token.")
    expires_at: Instant
