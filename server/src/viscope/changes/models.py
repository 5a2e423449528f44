from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base

ResourceKind = Literal["run", "preset", "simulation"]


class Change(Base):
    """The latest change of a synced resource. With `is_deleted`, it is the tombstone."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "owner_id", "sequence_number"),)

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[ResourceKind] = mapped_column(primary_key=True)
    resource_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    is_deleted: Mapped[bool]


class DatabaseRestore(Base):
    """A restore from a backup, after which clients must resend what the backup lacks."""

    __tablename__ = "database_restores"

    restored_at: Mapped[datetime] = mapped_column(primary_key=True)
