from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from viscope.auth.dependencies import BearerCredentials, CurrentUser, get_current_user
from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.errors import NotFoundError
from viscope.media import parents, service, urls
from viscope.media.download import create_download_response
from viscope.media.models import Media
from viscope.media.schemas import ChunkBody, ChunkChecksum, MediaUpload, MediaUploadStatus, MediaUrl
from viscope.path_parameters import ChunkIndex

router = APIRouter(prefix="/media", tags=["media"])


@router.post("")
def start_media_upload(
    context: Context, session: DatabaseSession, user: CurrentUser, body: MediaUpload
) -> MediaUploadStatus:
    """Starts the upload of a parent's file, or reports how far it has come."""
    parents.lock_parent(session, user.id, body)
    media = service.start_upload(session, context.settings, user.id, **dict(body))
    return service.get_upload_status(session, media)


@router.put("/{key}/chunks/{chunkIndex}")
def put_media_chunk(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    key: UUID,
    chunk_index: ChunkIndex,
    sha256: ChunkChecksum,
    content: ChunkBody,
) -> MediaUploadStatus:
    """The last missing chunk attaches the file to its parent."""
    media = parents.lock_own_media(session, user.id, key)
    service.store_chunk(session, context.media_store, media, chunk_index, content, sha256)
    if media.is_complete:
        parents.attach_to_parent(session, media)
    return service.get_upload_status(session, media)


@router.post("/{key}/url")
def create_media_url(
    context: Context, session: DatabaseSession, user: CurrentUser, key: UUID
) -> MediaUrl:
    media = parents.get_readable_media(session, user.id, key)
    return urls.create_media_url(context.settings, media.key)


@router.get("/{key}", response_class=Response)
@router.head("/{key}", response_class=Response, name="get_media_headers")
def get_media(
    request: Request,
    context: Context,
    session: DatabaseSession,
    credentials: BearerCredentials,
    key: UUID,
    token: Annotated[str | None, Query(description="Replaces the bearer token.")] = None,
) -> Response:
    """Streams the file, or the one byte range that the Range header names."""
    if token is None:
        user = get_current_user(context, session, credentials)
        parents.get_readable_media(session, user.id, key)
    else:
        urls.check_media_token(context.settings, key, token)
    media = session.get(Media, key)
    if media is None or not media.is_complete:
        raise NotFoundError(f"No complete media has key {key}")
    return create_download_response(
        request, context.media_store, key, media.size_bytes, media.content_type
    )
