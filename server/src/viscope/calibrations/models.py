from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, JsonObject


class Calibration(Base):
    __tablename__ = "calibrations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    centre: Mapped[JsonObject]
    direction_unit: Mapped[JsonObject]
    quality: Mapped[float]
    reference_view: Mapped[JsonObject]
    reference_image_key: Mapped[UUID | None]
    scan_mesh_key: Mapped[UUID | None]
    has_depth: Mapped[bool]
    created_at: Mapped[datetime]
