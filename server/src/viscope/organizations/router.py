from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from viscope.auth.dependencies import CurrentUser
from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.organizations import members, service
from viscope.organizations.models import Organization
from viscope.organizations.schemas import (
    OrganizationCreation,
    OrganizationDetail,
    OrganizationMemberAddition,
    OrganizationMemberUpdate,
    OrganizationSummary,
    OrganizationUpdate,
)
from viscope.path_parameters import OrganizationId, UserId
from viscope.quotas.dependencies import DATA_QUOTA
from viscope.rate_limits.service import RateLimit
from viscope.rooms.notifications import publish_organization_change

# An unknown address gets its own error, so this bounds the probing for accounts.
UNKNOWN_EMAIL_LIMIT = RateLimit("unknown_member_email", 30, timedelta(hours=1))


router = APIRouter(prefix="/organizations", tags=["organizations"])


def _build_detail(
    session: Session, user_id: UUID, organization: Organization
) -> OrganizationDetail:
    session.flush()
    [summary] = service.summarize_organizations(session, user_id, [organization])
    return OrganizationDetail(
        **dict(summary),
        members=members.list_members(session, organization.id) if summary.can_manage else [],
        classes=service.list_organizations(session, user_id, parent_id=organization.id),
    )


@router.get("")
def list_organizations(session: DatabaseSession, user: CurrentUser) -> list[OrganizationSummary]:
    return service.list_organizations(session, user.id)


@router.post("", status_code=201, dependencies=[DATA_QUOTA])
def create_organization(
    creation: OrganizationCreation, session: DatabaseSession, user: CurrentUser
) -> OrganizationDetail:
    return _build_detail(session, user.id, service.create_organization(session, user.id, creation))


@router.get("/{organizationId}")
def get_organization(
    organization_id: OrganizationId, session: DatabaseSession, user: CurrentUser
) -> OrganizationDetail:
    organization = service.get_readable_organization(session, user.id, organization_id)
    return _build_detail(session, user.id, organization)


@router.patch("/{organizationId}")
def update_organization(
    organization_id: OrganizationId,
    update: OrganizationUpdate,
    session: DatabaseSession,
    user: CurrentUser,
) -> OrganizationDetail:
    organization = service.get_managed_organization(session, user.id, organization_id)
    organization.name = update.name
    publish_organization_change(session, organization_id)
    return _build_detail(session, user.id, organization)


@router.delete("/{organizationId}", status_code=204)
def delete_organization(
    organization_id: OrganizationId, session: DatabaseSession, user: CurrentUser
) -> None:
    service.delete_organization(session, user.id, organization_id)


@router.post("/{organizationId}/members")
def add_organization_member(
    organization_id: OrganizationId,
    addition: OrganizationMemberAddition,
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
) -> OrganizationDetail:
    organization = service.get_managed_organization(session, user.id, organization_id)
    context.rate_limiter.consume(UNKNOWN_EMAIL_LIMIT, str(user.id))
    members.add_member(session, organization_id, addition)
    context.rate_limiter.refund(UNKNOWN_EMAIL_LIMIT, str(user.id))
    return _build_detail(session, user.id, organization)


@router.patch("/{organizationId}/members/{userId}")
def update_organization_member(
    organization_id: OrganizationId,
    member_id: UserId,
    update: OrganizationMemberUpdate,
    session: DatabaseSession,
    user: CurrentUser,
) -> OrganizationDetail:
    organization = service.get_managed_organization(session, user.id, organization_id)
    members.set_admin(session, organization_id, member_id, is_admin=update.is_admin)
    publish_organization_change(session, organization_id)
    return _build_detail(session, user.id, organization)


@router.delete("/{organizationId}/members/{userId}", status_code=204)
def remove_organization_member(
    organization_id: OrganizationId, member_id: UserId, session: DatabaseSession, user: CurrentUser
) -> None:
    """An admin removes anyone; every member may remove themselves."""
    if member_id == user.id:
        service.lock_organization(session, organization_id)
    else:
        service.get_managed_organization(session, user.id, organization_id)
    members.remove_member(session, organization_id, member_id)
    publish_organization_change(session, organization_id)
