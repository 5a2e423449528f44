"""Video and image elements cannot send a header, so their URL carries a token for one file."""

from datetime import timedelta
from uuid import UUID

from viscope.database import get_current_time
from viscope.errors import UnauthorizedError
from viscope.media.schemas import MediaUrl
from viscope.settings import Settings
from viscope.signing import sign_token, verify_token

MEDIA_TOKEN_AUDIENCE = "media"
MEDIA_URL_LIFETIME = timedelta(minutes=15)


def create_media_url(settings: Settings, key: UUID) -> MediaUrl:
    expires_at = get_current_time() + MEDIA_URL_LIFETIME
    token = sign_token(settings.secret_key, MEDIA_TOKEN_AUDIENCE, {"sub": str(key)}, expires_at)
    return MediaUrl(path=f"/media/{key}?token={token}", expires_at=expires_at)


def check_media_token(settings: Settings, key: UUID, token: str) -> None:
    if verify_token(settings.secret_key, MEDIA_TOKEN_AUDIENCE, token)["sub"] != str(key):
        raise UnauthorizedError("token belongs to another media key", "token")
