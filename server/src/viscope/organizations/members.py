from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from viscope.errors import ConflictError, NotFoundError
from viscope.organizations.models import OrganizationMember
from viscope.organizations.schemas import OrganizationMemberAddition, OrganizationMemberSummary
from viscope.users.models import User


class UnknownEmailError(NotFoundError):
    code = "unknown_email"


class LastAdminError(ConflictError):
    code = "last_admin"


def list_members(session: Session, organization_id: UUID) -> list[OrganizationMemberSummary]:
    members = session.scalars(
        select(OrganizationMember)
        .where(OrganizationMember.organization_id == organization_id)
        .order_by(OrganizationMember.is_admin.desc(), OrganizationMember.joined_at)
    )
    return [
        OrganizationMemberSummary(
            user_id=member.user_id,
            display_name=member.user.display_name,
            email=member.user.email,
            is_admin=member.is_admin,
        )
        for member in members
    ]


def ensure_membership(session: Session, organization_id: UUID, user_id: UUID) -> None:
    session.execute(
        insert(OrganizationMember)
        .values(organization_id=organization_id, user_id=user_id)
        .on_conflict_do_nothing()
    )


def add_member(
    session: Session, organization_id: UUID, addition: OrganizationMemberAddition
) -> None:
    """Never demotes a user who is an admin already."""
    user_id = session.scalar(select(User.id).where(User.email == addition.email.lower()))
    if user_id is None:
        raise UnknownEmailError("No account has this email address", field="email")
    ensure_membership(session, organization_id, user_id)
    if addition.is_admin:
        set_admin(session, organization_id, user_id, is_admin=True)


def set_admin(session: Session, organization_id: UUID, user_id: UUID, *, is_admin: bool) -> None:
    member = _get_member(session, organization_id, user_id)
    if not is_admin:
        _require_other_admin(session, member)
    member.is_admin = is_admin


def remove_member(session: Session, organization_id: UUID, user_id: UUID) -> None:
    member = _get_member(session, organization_id, user_id)
    _require_other_admin(session, member)
    session.delete(member)


def _get_member(session: Session, organization_id: UUID, user_id: UUID) -> OrganizationMember:
    member = session.get(OrganizationMember, (organization_id, user_id))
    if member is None:
        raise NotFoundError(f"User {user_id} is not a member of organization {organization_id}")
    return member


def _require_other_admin(session: Session, member: OrganizationMember) -> None:
    other_admin_id = select(OrganizationMember.user_id).where(
        OrganizationMember.organization_id == member.organization_id,
        OrganizationMember.user_id != member.user_id,
        OrganizationMember.is_admin,
    )
    if member.is_admin and session.scalar(other_admin_id.limit(1)) is None:
        raise LastAdminError(f"Organization {member.organization_id} needs at least one admin")
