from typing import Self
from uuid import UUID

from pydantic import EmailStr, model_validator

from viscope.organizations.models import OrganizationKind
from viscope.schema import Name, Schema


class OrganizationReference(Schema):
    id: UUID
    name: str


class OrganizationCreation(Schema):
    kind: OrganizationKind
    name: Name
    parent_id: UUID | None = None

    @model_validator(mode="after")
    def check_parent(self) -> Self:
        if (self.kind == "class") != (self.parent_id is not None):
            raise ValueError("parentId is required for a class and not allowed for a school")
        return self


class OrganizationUpdate(Schema):
    name: Name


class OrganizationSummary(OrganizationReference):
    kind: OrganizationKind
    parent_id: UUID | None
    parent_name: str | None
    member_count: int
    is_member: bool
    can_manage: bool


class OrganizationMemberAddition(Schema):
    email: EmailStr
    is_admin: bool


class OrganizationMemberUpdate(Schema):
    is_admin: bool


class OrganizationMemberSummary(Schema):
    user_id: UUID
    display_name: str
    email: str | None
    is_admin: bool


class OrganizationDetail(OrganizationSummary):
    """`members` is empty unless `canManage`."""

    members: list[OrganizationMemberSummary]
    classes: list[OrganizationSummary]
