import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.database import acquire_lock, get_current_time
from viscope.errors import ConflictError, NotFoundError, UnauthorizedError
from viscope.realtime.events import publish_access_revocation, publish_channel_change
from viscope.signing import hash_token
from viscope.workstations.models import Workstation

MAX_WORKSTATIONS_PER_USER = 20
PAIRING_TOKEN_BYTES = 16


class TooManyWorkstationsError(ConflictError):
    code = "too_many_workstations"


def authenticate_pairing_token(session: Session, pairing_token: str) -> Workstation:
    token_hash = hash_token(pairing_token)
    workstation = session.scalar(
        select(Workstation).where(Workstation.pairing_token_hash == token_hash)
    )
    if workstation is None:
        raise UnauthorizedError("The pairing token is unknown or revoked")
    return workstation


def list_workstations(session: Session, user_id: UUID) -> Sequence[Workstation]:
    query = select(Workstation).where(Workstation.owner_id == user_id)
    return session.scalars(query.order_by(Workstation.created_at)).all()


def get_own_workstation(session: Session, user_id: UUID, workstation_id: UUID) -> Workstation:
    workstation = session.get(Workstation, workstation_id)
    if workstation is None or workstation.owner_id != user_id:
        raise NotFoundError(f"Workstation {workstation_id} not found")
    return workstation


def create_workstation(session: Session, user_id: UUID, name: str) -> tuple[Workstation, str]:
    """Also returns the pairing token, of which only the hash is stored."""
    acquire_lock(session, user_id)
    if len(list_workstations(session, user_id)) >= MAX_WORKSTATIONS_PER_USER:
        raise TooManyWorkstationsError(
            f"An account has at most {MAX_WORKSTATIONS_PER_USER} workstations"
        )
    workstation = Workstation(owner_id=user_id, name=name)
    pairing_token = issue_pairing_token(workstation)
    session.add(workstation)
    session.flush()
    return workstation, pairing_token


def issue_pairing_token(workstation: Workstation) -> str:
    pairing_token = secrets.token_urlsafe(PAIRING_TOKEN_BYTES)
    workstation.pairing_token_hash = hash_token(pairing_token)
    workstation.token_issued_at = get_current_time()
    return pairing_token


def announce_revocation(session: Session, workstation_id: UUID) -> None:
    """Disconnects the phones whose pairing token is no longer the workstation's."""
    publish_access_revocation(session, workstation_id, user_id=None)
    publish_channel_change(session, workstation_id)
