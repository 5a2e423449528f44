"""Clients choose ids, and a room sees that of a live run or view before its upload.

A reservation keeps another member from storing something under that id first.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from viscope.runs.models import IdReservation

MAX_RESERVATIONS_PER_USER = 1_000


def reserve_id(session: Session, owner_id: UUID, reserved_id: UUID) -> None:
    """The first reservation of `reserved_id` holds, until its owner has made too many others."""
    session.execute(
        insert(IdReservation).values(id=reserved_id, owner_id=owner_id).on_conflict_do_nothing()
    )
    surplus_ids = (
        select(IdReservation.id)
        .where(IdReservation.owner_id == owner_id)
        .order_by(IdReservation.created_at.desc())
        .offset(MAX_RESERVATIONS_PER_USER)
    )
    session.execute(delete(IdReservation).where(IdReservation.id.in_(surplus_ids)))


def is_reserved_by_other_user(session: Session, user_id: UUID, reserved_id: UUID) -> bool:
    reservation = session.get(IdReservation, reserved_id)
    return reservation is not None and reservation.owner_id != user_id
