from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, get_current_time


class Workstation(Base):
    __tablename__ = "workstations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    pairing_token_hash: Mapped[str] = mapped_column(unique=True)
    token_issued_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Replay(Base):
    """A run that a phone sent to a workstation. It is a temporary copy, outside the archive."""

    __tablename__ = "replays"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    workstation_id: Mapped[UUID] = mapped_column(
        ForeignKey("workstations.id", ondelete="CASCADE"), index=True
    )
    run_id: Mapped[UUID]
    display_code: Mapped[str]
    sender_name: Mapped[str]
    # `ReplayContent` as JSON text; it is never queried.
    content: Mapped[str] = mapped_column(deferred=True)
    batch_count: Mapped[int]
    is_complete: Mapped[bool]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ReplayBatch(Base):
    __tablename__ = "replay_batches"

    replay_id: Mapped[UUID] = mapped_column(
        ForeignKey("replays.id", ondelete="CASCADE"), primary_key=True
    )
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    # `RunTrackBatch` as JSON text.
    content: Mapped[str]
