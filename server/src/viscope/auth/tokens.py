"""Access tokens are short-lived JWTs; a refresh token renews them until sign-out."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from viscope.auth.models import AuthSession
from viscope.database import get_current_time
from viscope.errors import UnauthorizedError
from viscope.settings import Settings
from viscope.signing import hash_token, sign_token, verify_token
from viscope.users.models import User

ACCESS_TOKEN_AUDIENCE = "account"
ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
SESSION_IDLE_TIMEOUT = timedelta(days=90)


@dataclass(frozen=True)
class Identity:
    user: User
    session_id: UUID


@dataclass(frozen=True)
class TokenPair:
    token: str
    refresh_token: str


def create_access_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {"sub": str(auth_session.user_id), "sid": str(auth_session.id)}
    expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    return sign_token(settings.secret_key, ACCESS_TOKEN_AUDIENCE, claims, expires_at)


def start_session(session: Session, settings: Settings, user_id: UUID) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    auth_session = AuthSession(
        user_id=user_id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=get_current_time() + SESSION_IDLE_TIMEOUT,
    )
    session.add(auth_session)
    session.flush()
    return TokenPair(create_access_token(settings, auth_session), refresh_token)


def renew_access_token(session: Session, settings: Settings, refresh_token: str) -> str:
    # The refresh token does not rotate: a response lost on poor Wi-Fi would sign the user out.
    auth_session = session.scalar(
        select(AuthSession)
        .where(AuthSession.refresh_token_hash == hash_token(refresh_token))
        .where(AuthSession.expires_at > get_current_time())
        .with_for_update()
    )
    if auth_session is None:
        raise UnauthorizedError("refreshToken is revoked or has expired", "refreshToken")
    auth_session.expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    return create_access_token(settings, auth_session)


def revoke_session(session: Session, refresh_token: str) -> UUID | None:
    """Returns the id of the session's user, or None if it was already revoked."""
    return session.scalar(
        delete(AuthSession)
        .where(AuthSession.refresh_token_hash == hash_token(refresh_token))
        .returning(AuthSession.user_id)
    )


def authenticate_token(session: Session, settings: Settings, token: str) -> Identity:
    session_id = UUID(verify_token(settings.secret_key, ACCESS_TOKEN_AUDIENCE, token)["sid"])
    user = session.scalar(select(User).join(AuthSession).where(AuthSession.id == session_id))
    if user is None:
        raise UnauthorizedError("The token is revoked")
    return Identity(user, session_id)


def purge_expired_sessions(session: Session) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))
