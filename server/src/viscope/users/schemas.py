from uuid import UUID

from viscope.schema import Name, Schema


class UserDetail(Schema):
    id: UUID
    email: str
    display_name: str
    org_ids: list[UUID]


class UserUpdate(Schema):
    display_name: Name


class StorageUse(Schema):
    """The first two fields count media files, and the other two database rows."""

    used_bytes: int
    quota_bytes: int
    data_used_bytes: int
    data_quota_bytes: int
