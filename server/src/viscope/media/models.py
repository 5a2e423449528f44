from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, get_current_time

MediaPurpose = Literal["video", "referenceImage", "scanMesh", "replayVideo"]


class Media(Base):
    """Remove rows with `delete_media` only, which also removes the stored chunks."""

    __tablename__ = "media"
    __table_args__ = (
        UniqueConstraint("parent_id", "purpose"),
        Index("ix_media_incomplete", "updated_at", postgresql_where=text("NOT is_complete")),
    )

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[MediaPurpose]
    # The run, calibration or replay that `purpose` implies.
    parent_id: Mapped[UUID]
    content_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    is_complete: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MediaChunk(Base):
    __tablename__ = "media_chunks"

    media_key: Mapped[UUID] = mapped_column(
        ForeignKey("media.key", ondelete="CASCADE"), primary_key=True
    )
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    sha256: Mapped[str]
