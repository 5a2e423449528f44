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


def list_organization_ids(session: Session, user_id: UUID) -> list[UUID]:
    query = select_joined_organization_ids(user_id).order_by(OrganizationMember.joined_at)
    return list(session.scalars(query))


def list_managed_organization_ids(session: Session, user_id: UUID) -> set[UUID]:
    return set(session.scalars(select_managed_organization_ids(user_id)))
