"""The organizations, rooms and workstations in the export of an account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.organizations.schemas import OrganizationSummary
from viscope.organizations.service import list_organizations
from viscope.rooms.models import MemberStatus, RestoreState, Role, Room, RoomMember
from viscope.schema import Instant, Schema
from viscope.workstations.models import Workstation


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
