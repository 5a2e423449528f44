from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from viscope.calibrations.models import Calibration
from viscope.database import Base, JsonObject, get_current_time
from viscope.tasks.models import Task
from viscope.users.models import User

RoomState = Literal["open", "closed"]
PauseReason = Literal["hostLeft", "hostTimedOut"]
Role = Literal["host", "participant", "observer"]
MemberStatus = Literal["active", "left", "removed"]
AnchorStatus = Literal["shared", "proposed"]
RestoreResult = Literal["exact", "needsReview", "failed"]
RestoreResolution = Literal["recalibrated", "hostConfirmed"]

# The bench was not recognised, so the device's placement has an arbitrary heading.
BENCH_REASONS = frozenset({"benchFeatureless", "benchDiffers", "matchAmbiguous"})


class Room(Base):
    __tablename__ = "rooms"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), index=True)
    name: Mapped[str]
    join_code: Mapped[str] = mapped_column(unique=True)
    state: Mapped[RoomState] = mapped_column(default="open")
    pause_reason: Mapped[PauseReason | None]
    host_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    task: Mapped[Task] = relationship()


class RoomMember(Base):
    """The row outlives leaving and removal, so that rejoining cannot reset either."""

    __tablename__ = "room_members"
    __table_args__ = (
        Index(
            "ix_room_members_host", "room_id", unique=True, postgresql_where=text("role = 'host'")
        ),
    )

    room_id: Mapped[UUID] = mapped_column(
        ForeignKey("rooms.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    status: Mapped[MemberStatus] = mapped_column(default="active")
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class RoomAnchor(Base):
    """A room's shared anchor, or a participant's replacement that awaits the host's approval."""

    __tablename__ = "room_anchors"

    room_id: Mapped[UUID] = mapped_column(
        ForeignKey("rooms.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[AnchorStatus] = mapped_column(primary_key=True)
    calibration_id: Mapped[UUID] = mapped_column(
        ForeignKey("calibrations.id", ondelete="CASCADE"), index=True
    )
    conditions: Mapped[JsonObject]
    set_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    device_id: Mapped[str]
    set_at: Mapped[datetime] = mapped_column(default=get_current_time)

    calibration: Mapped[Calibration] = relationship()
    set_by: Mapped[User | None] = relationship(lazy="joined")


class RestoreState(Base):
    """How one device's latest attempt to align itself to the shared anchor ended."""

    __tablename__ = "restore_states"
    __table_args__ = (UniqueConstraint("room_id", "user_id", "device_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[str]
    calibration_id: Mapped[UUID] = mapped_column(
        ForeignKey("calibrations.id", ondelete="CASCADE"), index=True
    )
    result: Mapped[RestoreResult]
    confidence: Mapped[float]
    reasons: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    resolution: Mapped[RestoreResolution | None]
    live_image_base64: Mapped[str | None] = mapped_column(deferred=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_aligned(self) -> bool:
        return self.result == "exact" or self.resolution is not None

    @property
    def is_confirmable(self) -> bool:
        has_heading = self.result == "needsReview" and BENCH_REASONS.isdisjoint(self.reasons)
        return has_heading and not self.is_aligned
