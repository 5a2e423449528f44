from sqlalchemy.orm import Session

from viscope.changes.service import record_change
from viscope.database import get_current_time
from viscope.realtime.events import publish_run_change
from viscope.runs.models import Run


def announce_change(session: Session, run: Run) -> None:
    """Tells the owner's other devices through the feed, and the room through its channel."""
    run.updated_at = get_current_time()
    record_change(session, run.owner_id, "run", run.id)
    if run.room_id is not None:
        publish_run_change(session, run.room_id, run.id, run.state, run.revision)
