from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session, aliased

from viscope.organizations.models import Organization, OrganizationMember


def select_joined_organization_ids(user_id: UUID) -> Select[UUID]:
    return select(OrganizationMember.organization_id).where(OrganizationMember.user_id == user_id)


def select_managed_organization_ids(user_id: UUID) -> Select[UUID]:
    """Organizations that the user is an admin of, and the classes of such schools."""
    admin_ids = select_joined_organization_ids(user_id).where(OrganizationMember.is_admin)
    organization = aliased(Organization)
    return select(organization.id).where(
        or_(organization.id.in_(admin_ids), organization.parent_id.in_(admin_ids))
    )


def select_readable_organization_ids(user_id: UUID) -> Select[UUID]:
    """Joined and managed organizations, and the schools of joined classes."""
    joined_ids = select_joined_organization_ids(user_id)
    organization, joined_class = aliased(Organization), aliased(Organization)
    return select(organization.id).where(
        or_(
            organization.id.in_(joined_ids),
            organization.id.in_(select_managed_organization_ids(user_id)),
            organization.id.in_(
                select(joined_class.parent_id).where(joined_class.id.in_(joined_ids))
            ),
        )
    )


def select_admin_ids(organization: Organization) -> Select[UUID]:
    """The organization's own admins from the earliest, and then those of its school."""
    member = aliased(OrganizationMember)
    return (
        select(member.user_id)
        .where(member.organization_id.in_([organization.id, organization.parent_id]))
        .where(member.is_admin)
        .order_by(member.organization_id != organization.id, member.joined_at)
    )


def find_other_admin_id(session: Session, organization: Organization, user_id: UUID) -> UUID | None:
    admin_ids = session.scalars(select_admin_ids(organization))
    return next((admin_id for admin_id in admin_ids if admin_id != user_id), None)


def list_organization_ids(session: Session, user_id: UUID) -> list[UUID]:
    query = select_joined_organization_ids(user_id).order_by(OrganizationMember.joined_at)
    return list(session.scalars(query))


def list_managed_organization_ids(session: Session, user_id: UUID) -> set[UUID]:
    return set(session.scalars(select_managed_organization_ids(user_id)))
