from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, JsonObject


class Preset(Base):
    __tablename__ = "presets"
    __table_args__ = (Index(None, "owner_id", "updated_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    liquid: Mapped[JsonObject]
    params: Mapped[JsonObject | None]
    updated_at: Mapped[datetime]
