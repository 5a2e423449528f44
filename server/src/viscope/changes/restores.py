from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from viscope.changes.models import Change, DatabaseRestore
from viscope.database import get_current_time


def record_restore(session: Session) -> None:
    """Also moves the feed past the cursors that clients received after the backup was made."""
    now = get_current_time()
    session.add(DatabaseRestore(restored_at=now))
    # A server makes far fewer than one change a millisecond, so the clock is ahead of any cursor.
    sequence_name = func.pg_get_serial_sequence(Change.__tablename__, Change.sequence_number.key)
    session.execute(select(func.setval(sequence_name, round(now.timestamp() * 1000))))


def find_latest_restore_time(session: Session) -> datetime | None:
    return session.scalar(select(func.max(DatabaseRestore.restored_at)))
