from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.orm import Session

from viscope.auth.models import SignInCode
from viscope.calibrations.models import Calibration
from viscope.calibrations.service import build_in_use_condition
from viscope.database import acquire_lock
from viscope.media.models import Media
from viscope.media.service import delete_media
from viscope.organizations.account import remove_admin
from viscope.realtime.events import publish_run_change, publish_sign_out
from viscope.rooms.account import remove_from_rooms
from viscope.runs.models import PendingUpload, Run, RunView
from viscope.runs.tracks import delete_pending_uploads, delete_tracks
from viscope.users.models import User
from viscope.workstations.service import announce_revocation, list_workstations

IS_ACCEPTED_IN_ROOM = (Run.state == "accepted") & Run.room_id.is_not(None)


def delete_account(session: Session, user: User) -> None:
    """Anonymises what a room depends on, and removes everything else."""
    acquire_lock(session, user.id)
    remove_admin(session, user.id)
    remove_from_rooms(session, user.id)
    for workstation in list_workstations(session, user.id):
        announce_revocation(session, workstation.id)
    delete_unaccepted_runs(session, user.id)
    transfer_to_anonymous_owner(session, user.id)
    delete_media(session, Media.owner_id == user.id)
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.execute(delete(User).where(User.id == user.id))
    publish_sign_out(session, user.id)


def delete_unaccepted_runs(session: Session, user_id: UUID) -> None:
    is_removed = (Run.owner_id == user_id) & ~IS_ACCEPTED_IN_ROOM
    delete_tracks(session, select(Run.id).where(is_removed))
    delete_pending_uploads(session, PendingUpload.owner_id == user_id)
    deleted_runs = session.execute(
        delete(Run).where(is_removed).returning(Run.id, Run.room_id, Run.revision)
    )
    for run_id, room_id, revision in deleted_runs.all():
        if room_id is not None:
            publish_run_change(session, room_id, run_id, "deleted", revision)


def transfer_to_anonymous_owner(session: Session, user_id: UUID) -> None:
    is_kept_run = Run.owner_id == user_id
    is_kept_calibration = (Calibration.owner_id == user_id) & build_in_use_condition()
    is_kept_view = (RunView.recorded_by == user_id) & RunView.run_id.in_(
        select(Run.id).where(IS_ACCEPTED_IN_ROOM)
    )
    conditions = [is_kept_run, is_kept_calibration, is_kept_view]
    if not any(session.scalar(select(exists().where(condition))) for condition in conditions):
        return

    owner = User(email=None)
    session.add(owner)
    session.flush()
    # Notes and video can identify a person; the measurement cannot.
    kept_runs = session.execute(
        update(Run)
        .where(is_kept_run)
        .values(owner_id=owner.id, notes="", review_comment=None, video=None, video_key=None)
        .returning(Run.id, Run.room_id, Run.revision)
    )
    for run_id, room_id, revision in kept_runs.all():
        if room_id is not None:
            publish_run_change(session, room_id, run_id, "accepted", revision)
    session.execute(
        update(Media)
        .where(Media.purpose.in_(["referenceImage", "scanMesh"]))
        .where(Media.parent_id.in_(select(Calibration.id).where(is_kept_calibration)))
        .values(owner_id=owner.id)
    )
    session.execute(update(Calibration).where(is_kept_calibration).values(owner_id=owner.id))
    session.execute(update(RunView).where(is_kept_view).values(recorded_by=owner.id))
