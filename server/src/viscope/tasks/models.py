from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from viscope.database import Base, JsonObject, get_current_time
from viscope.organizations.models import Organization
from viscope.runs.models import LeadingResult


class Task(Base):
    __tablename__ = "tasks"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("organizations.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    due_date: Mapped[date | None]
    conditions: Mapped[JsonObject | None]
    leading_result: Mapped[LeadingResult]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    school_class: Mapped[Organization] = relationship(lazy="joined", innerjoin=True)

    @property
    def school(self) -> Organization | None:
        return self.school_class.parent
