from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.changes.service import record_change
from viscope.database import acquire_lock
from viscope.errors import ForbiddenError
from viscope.media.models import Media
from viscope.media.service import delete_media
from viscope.realtime.events import publish_run_change
from viscope.runs.access import get_readable_run, is_host, may_delete
from viscope.runs.errors import check_revision
from viscope.runs.models import PendingUpload, Run
from viscope.runs.tracks import delete_pending_uploads, delete_tracks


def remove_run(session: Session, user_id: UUID, run_id: UUID, revision: int | None) -> None:
    acquire_lock(session, session.scalar(select(Run.owner_id).where(Run.id == run_id)) or user_id)
    if session.get(Run, run_id) is None:
        # The tombstone also stops an upload that is still on its way.
        delete_pending_uploads(
            session, (PendingUpload.run_id == run_id) & (PendingUpload.owner_id == user_id)
        )
        record_change(session, user_id, "run", run_id, is_deleted=True)
        return

    run = get_readable_run(session, user_id, run_id)
    if run.state == "accepted" and revision is not None:
        check_revision(run, revision)
    if not may_delete(run, user_id, is_host(session, user_id, run.room_id)):
        raise ForbiddenError("Only the host may delete this run")

    delete_tracks(session, [run_id])
    delete_media(session, (Media.parent_id == run_id) & (Media.purpose == "video"))
    session.delete(run)
    record_change(session, run.owner_id, "run", run_id, is_deleted=True)
    if run.room_id is not None:
        publish_run_change(session, run.room_id, run_id, "deleted", run.revision)
