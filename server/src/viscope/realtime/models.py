from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base


class Presence(Base):
    """One connection's subscription to a channel, renewed by the process that holds it.

    The rows are transient and written in batches, so they have no foreign keys: a deleted user or
    workstation must not fail the whole batch.
    """

    __tablename__ = "presences"

    channel_id: Mapped[UUID] = mapped_column(primary_key=True)
    subscription_id: Mapped[UUID] = mapped_column(primary_key=True)
    process_id: Mapped[UUID] = mapped_column(index=True)
    # Null for a paired phone, which has no account.
    user_id: Mapped[UUID | None]
    device_id: Mapped[str]
    display_name: Mapped[str]
    receives_frames: Mapped[bool]
    expires_at: Mapped[datetime]
