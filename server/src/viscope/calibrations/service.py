from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from viscope.calibrations.models import Calibration
from viscope.calibrations.schemas import CalibrationInput
from viscope.database import acquire_lock
from viscope.errors import ConflictError, ForbiddenError, NotFoundError
from viscope.media.models import Media
from viscope.media.service import delete_media
from viscope.rooms.access import (
    select_anchor_calibration_ids,
    select_readable_anchor_calibration_ids,
)
from viscope.runs.access import build_readable_condition
from viscope.runs.models import Run


def build_in_use_condition() -> ColumnElement[bool]:
    has_run = exists().where(Run.calibration_id == Calibration.id)
    return has_run | Calibration.id.in_(select_anchor_calibration_ids())


def find_readable_calibration(
    session: Session, user_id: UUID, calibration_id: UUID
) -> Calibration | None:
    has_readable_run = exists().where(
        Run.calibration_id == Calibration.id, build_readable_condition(user_id)
    )
    return session.scalar(
        select(Calibration).where(
            Calibration.id == calibration_id,
            (Calibration.owner_id == user_id)
            | Calibration.id.in_(select_readable_anchor_calibration_ids(user_id))
            | has_readable_run,
        )
    )


def get_readable_calibration(session: Session, user_id: UUID, calibration_id: UUID) -> Calibration:
    calibration = find_readable_calibration(session, user_id, calibration_id)
    if calibration is None:
        raise NotFoundError(f"No calibration has id {calibration_id}")
    return calibration


def lock_own_calibration(session: Session, user_id: UUID, calibration_id: UUID) -> Calibration:
    acquire_lock(session, user_id)
    calibration = get_readable_calibration(session, user_id, calibration_id)
    if calibration.owner_id != user_id:
        raise ForbiddenError("Only its owner may change a calibration")
    return calibration


def save_calibration(
    session: Session, user_id: UUID, calibration_id: UUID, body: CalibrationInput
) -> Calibration:
    acquire_lock(session, user_id)
    if session.get(Calibration, calibration_id) is not None:
        return get_readable_calibration(session, user_id, calibration_id)
    calibration = Calibration(id=calibration_id, owner_id=user_id, **body.dump_columns())
    session.add(calibration)
    session.flush()
    return calibration


def remove_calibration(session: Session, user_id: UUID, calibration_id: UUID) -> None:
    calibration = lock_own_calibration(session, user_id, calibration_id)
    in_use_ids = select(Calibration.id).where(build_in_use_condition())
    if session.scalar(in_use_ids.where(Calibration.id == calibration_id)):
        raise ConflictError(f"A run or a room uses calibration {calibration_id}")
    delete_media(
        session,
        (Media.parent_id == calibration_id) & Media.purpose.in_(["referenceImage", "scanMesh"]),
    )
    session.delete(calibration)
