from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, JsonObject


class Simulation(Base):
    __tablename__ = "simulations"
    __table_args__ = (Index(None, "owner_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    params: Mapped[JsonObject]
    liquid: Mapped[JsonObject]
    result_summary: Mapped[JsonObject]
    created_at: Mapped[datetime]
