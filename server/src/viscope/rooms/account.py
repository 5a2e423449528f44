"""What deleting or exporting an account means for its organizations and rooms."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from viscope.organizations.models import OrganizationMember
from viscope.organizations.schemas import OrganizationSummary
from viscope.organizations.service import list_organizations
from viscope.rooms.models import MemberStatus, RestoreState, Role, Room, RoomMember
from viscope.rooms.service import lock_room
from viscope.schema import Instant, Schema
from viscope.workstations.models import Workstation
from viscope.workstations.service import announce_revocation


class RoomMembershipExport(Schema):
    room_id: UUID
    room_name: str
    role: Role
    status: MemberStatus
    joined_at: Instant


class RestoreStateExport(Schema):
    room_id: UUID
    device_id: str
    result: str
    confidence: float
    reasons: list[str]
    live_image_base64: str | None
    created_at: Instant


class MembershipExport(Schema):
    organizations: list[OrganizationSummary]
    rooms: list[RoomMembershipExport]
    restore_states: list[RestoreStateExport]
    workstation_names: list[str]


def export_memberships(session: Session, user_id: UUID) -> MembershipExport:
    memberships = select(RoomMember, Room.name).join(Room).where(RoomMember.user_id == user_id)
    restore_states = select(RestoreState).where(RestoreState.user_id == user_id)
    workstation_names = select(Workstation.name).where(Workstation.owner_id == user_id)
    return MembershipExport(
        organizations=list_organizations(session, user_id),
        rooms=[
            RoomMembershipExport(
                room_id=member.room_id,
                room_name=room_name,
                role=member.role,
                status=member.status,
                joined_at=member.joined_at,
            )
            for member, room_name in session.execute(memberships.order_by(RoomMember.joined_at))
        ],
        restore_states=[
            RestoreStateExport.model_validate(state) for state in session.scalars(restore_states)
        ],
        workstation_names=list(session.scalars(workstation_names)),
    )


def release_account(session: Session, user_id: UUID) -> None:
    """Passes each hosted room to another admin, or closes it. A student is never promoted."""
    room_ids = select(RoomMember.room_id).where(RoomMember.user_id == user_id)
    for room_id in session.scalars(room_ids.order_by(RoomMember.room_id)).all():
        room = lock_room(session, room_id)
        role = session.scalar(
            delete(RoomMember)
            .where(RoomMember.room_id == room_id, RoomMember.user_id == user_id)
            .returning(RoomMember.role)
        )
        if role == "host":
            _replace_host(session, room, user_id)
    workstation_ids = select(Workstation.id).where(Workstation.owner_id == user_id)
    for workstation_id in session.scalars(workstation_ids):
        announce_revocation(session, workstation_id)


def _replace_host(session: Session, room: Room, former_host_id: UUID) -> None:
    school_class = room.task.school_class
    successor_id = session.scalar(
        select(OrganizationMember.user_id)
        .where(
            OrganizationMember.organization_id.in_([school_class.id, school_class.parent_id]),
            OrganizationMember.user_id != former_host_id,
            OrganizationMember.is_admin,
        )
        .order_by(
            OrganizationMember.organization_id != school_class.id, OrganizationMember.joined_at
        )
        .limit(1)
    )
    if successor_id is None:
        room.state = "closed"
    else:
        room.pause_reason = "hostLeft"
        session.merge(
            RoomMember(room_id=room.id, user_id=successor_id, role="host", status="active")
        )
    session.flush()
