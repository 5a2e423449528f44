from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from viscope.auth.dependencies import CurrentUser
from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.media.service import get_used_bytes
from viscope.quotas.measurement import measure_data_bytes
from viscope.rooms.notifications import publish_user_change
from viscope.users.deletion import delete_account
from viscope.users.export import stream_account_export
from viscope.users.schemas import StorageUse, UserDetail, UserUpdate
from viscope.users.service import serialize_user

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
def get_user(session: DatabaseSession, user: CurrentUser) -> UserDetail:
    return serialize_user(session, user)


@router.patch("")
def update_user(session: DatabaseSession, user: CurrentUser, body: UserUpdate) -> UserDetail:
    user.display_name = body.display_name
    publish_user_change(session, user.id)
    return serialize_user(session, user)


@router.delete("", status_code=204)
def delete_user(session: DatabaseSession, user: CurrentUser) -> None:
    """Refused with `last_admin` while other members depend on the caller as their only admin."""
    delete_account(session, user)


@router.get("/storage")
def get_storage_use(context: Context, session: DatabaseSession, user: CurrentUser) -> StorageUse:
    return StorageUse(
        used_bytes=get_used_bytes(session, user.id),
        quota_bytes=context.settings.storage_quota_bytes,
        data_used_bytes=measure_data_bytes(session, user.id),
        data_quota_bytes=context.settings.data_quota_bytes,
    )


@router.get("/export", response_class=StreamingResponse)
def export_account(context: Context, user: CurrentUser) -> StreamingResponse:
    """A ZIP file of the caller's data and media."""
    return StreamingResponse(
        stream_account_export(context, user),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="viscope-account.zip"'},
    )
