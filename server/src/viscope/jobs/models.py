from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, JsonObject, get_current_time


class Job(Base):
    __tablename__ = "jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[str]
    payload: Mapped[JsonObject]
    failure_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
