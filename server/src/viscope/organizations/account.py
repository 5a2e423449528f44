"""What deleting an account means for the organizations that it is an admin of."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from viscope.organizations.access import find_other_admin_id
from viscope.organizations.members import LastAdminError
from viscope.organizations.models import Organization, OrganizationMember
from viscope.organizations.service import has_classes_or_rooms, lock_organization


def remove_admin(session: Session, user_id: UUID) -> None:
    """Refuses to leave other members without an admin, and deletes what nobody else uses.

    No member is promoted instead, because an admin reads every run and email address of a class.
    """
    query = (
        select(Organization)
        .join(OrganizationMember)
        .where(OrganizationMember.user_id == user_id, OrganizationMember.is_admin)
        # Classes first, so that a school is empty by its turn.
        .order_by(Organization.parent_id.nulls_last(), Organization.id)
    )
    for organization in session.scalars(query).all():
        lock_organization(session, organization.id)
        if find_other_admin_id(session, organization, user_id) is not None:
            continue
        if _has_other_member(session, organization, user_id):
            raise LastAdminError(
                f"The {organization.kind} {organization.name!r} ({organization.id}) has other "
                "members and no other admin"
            )
        if not has_classes_or_rooms(session, organization.id):
            session.delete(organization)


def _has_other_member(session: Session, organization: Organization, user_id: UUID) -> bool:
    """A member of a school's class counts."""
    condition = exists().where(
        OrganizationMember.organization_id == Organization.id,
        or_(Organization.id == organization.id, Organization.parent_id == organization.id),
        OrganizationMember.user_id != user_id,
    )
    return session.scalars(select(condition)).one()
