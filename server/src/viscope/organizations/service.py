from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from viscope.errors import ConflictError, ForbiddenError, NotFoundError
from viscope.organizations.access import (
    list_managed_organization_ids,
    list_organization_ids,
    select_readable_organization_ids,
)
from viscope.organizations.models import Organization, OrganizationMember
from viscope.organizations.schemas import OrganizationCreation, OrganizationSummary
from viscope.rooms.models import Room
from viscope.tasks.models import Task


class NotEmptyError(ConflictError):
    code = "not_empty"


def get_readable_organization(
    session: Session, user_id: UUID, organization_id: UUID
) -> Organization:
    organization = session.scalar(
        select(Organization).where(
            Organization.id == organization_id,
            Organization.id.in_(select_readable_organization_ids(user_id)),
        )
    )
    if organization is None:
        raise NotFoundError(f"Organization {organization_id} not found")
    return organization


def lock_organization(session: Session, organization_id: UUID) -> None:
    """Serialises changes to the organization's admins and children with its deletion."""
    query = select(Organization.id).where(Organization.id == organization_id)
    session.execute(query.with_for_update(key_share=True))


def get_managed_organization(
    session: Session, user_id: UUID, organization_id: UUID
) -> Organization:
    lock_organization(session, organization_id)
    organization = get_readable_organization(session, user_id, organization_id)
    if organization_id not in list_managed_organization_ids(session, user_id):
        raise ForbiddenError(f"Only an admin may manage organization {organization_id}")
    return organization


def list_organizations(
    session: Session, user_id: UUID, parent_id: UUID | None = None
) -> list[OrganizationSummary]:
    query = select(Organization).where(
        Organization.id.in_(select_readable_organization_ids(user_id))
    )
    if parent_id is not None:
        query = query.where(Organization.parent_id == parent_id)
    organizations = session.scalars(query.order_by(Organization.name, Organization.id)).all()
    return summarize_organizations(session, user_id, organizations)


def summarize_organizations(
    session: Session, user_id: UUID, organizations: Sequence[Organization]
) -> list[OrganizationSummary]:
    joined_ids = set(list_organization_ids(session, user_id))
    managed_ids = list_managed_organization_ids(session, user_id)
    member_counts = dict(
        session.execute(
            select(OrganizationMember.organization_id, func.count())
            .where(OrganizationMember.organization_id.in_([row.id for row in organizations]))
            .group_by(OrganizationMember.organization_id)
        ).all()
    )
    return [
        OrganizationSummary(
            id=organization.id,
            name=organization.name,
            kind=organization.kind,
            parent_id=organization.parent_id,
            parent_name=organization.parent.name if organization.parent else None,
            member_count=member_counts.get(organization.id, 0),
            is_member=organization.id in joined_ids,
            can_manage=organization.id in managed_ids,
        )
        for organization in organizations
    ]


def create_organization(
    session: Session, user_id: UUID, creation: OrganizationCreation
) -> Organization:
    if creation.parent_id is not None:
        lock_organization(session, creation.parent_id)
        if get_readable_organization(session, user_id, creation.parent_id).kind != "school":
            raise NotFoundError(f"School {creation.parent_id} not found")
        if creation.parent_id not in list_organization_ids(session, user_id):
            raise ForbiddenError(f"Only a member of school {creation.parent_id} may add a class")
    organization = Organization(
        kind=creation.kind, name=creation.name, parent_id=creation.parent_id
    )
    session.add(organization)
    session.flush()
    session.add(OrganizationMember(organization_id=organization.id, user_id=user_id, is_admin=True))
    session.flush()
    return organization


def has_classes_or_rooms(session: Session, organization_id: UUID) -> bool:
    has_classes = exists().where(Organization.parent_id == organization_id)
    has_rooms = exists().where(Room.task_id == Task.id, Task.class_id == organization_id)
    return session.scalars(select(or_(has_classes, has_rooms))).one()


def delete_organization(session: Session, user_id: UUID, organization_id: UUID) -> None:
    organization = get_managed_organization(session, user_id, organization_id)
    if has_classes_or_rooms(session, organization_id):
        raise NotEmptyError(f"Organization {organization_id} still has classes or rooms")
    session.delete(organization)
