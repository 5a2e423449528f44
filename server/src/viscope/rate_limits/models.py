from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # A keyed hash, because subjects are email and network addresses.
    key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime]
