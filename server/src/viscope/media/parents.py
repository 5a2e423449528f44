"""Media has the access rule of its parent: the run of a video, or else the calibration."""

from uuid import UUID

from sqlalchemy.orm import Session

from viscope.calibrations.models import Calibration
from viscope.calibrations.service import find_readable_calibration, lock_own_calibration
from viscope.database import acquire_lock
from viscope.errors import ConflictError, ForbiddenError, NotFoundError
from viscope.media.models import Media
from viscope.media.schemas import MediaUpload
from viscope.rooms.notifications import publish_calibration_change
from viscope.runs.access import find_readable_run, lock_own_run
from viscope.runs.models import Run
from viscope.runs.notifications import announce_change


def lock_parent(session: Session, user_id: UUID, upload: MediaUpload) -> None:
    if upload.purpose != "video":
        lock_own_calibration(session, user_id, upload.parent_id)
    elif lock_own_run(session, user_id, upload.parent_id).video is None:
        raise ConflictError("The run at parentId has no video metadata", "parentId")


def get_readable_media(session: Session, user_id: UUID, key: UUID) -> Media:
    media = session.get(Media, key)
    if media is not None:
        find_parent = find_readable_run if media.purpose == "video" else find_readable_calibration
        if media.owner_id == user_id or find_parent(session, user_id, media.parent_id):
            return media
    raise NotFoundError(f"No media has key {key}")


def lock_own_media(session: Session, user_id: UUID, key: UUID) -> Media:
    acquire_lock(session, user_id)
    media = get_readable_media(session, user_id, key)
    if media.owner_id != user_id:
        raise ForbiddenError("Only its owner may upload to a media key")
    return media


def attach_to_parent(session: Session, media: Media) -> None:
    if media.purpose == "video":
        run = session.get_one(Run, media.parent_id)
        run.video_key = media.key
        announce_change(session, run)
    elif media.purpose == "referenceImage":
        session.get_one(Calibration, media.parent_id).reference_image_key = media.key
        publish_calibration_change(session, media.parent_id)
    elif media.purpose == "scanMesh":
        session.get_one(Calibration, media.parent_id).scan_mesh_key = media.key
        publish_calibration_change(session, media.parent_id)
