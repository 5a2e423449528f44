import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from viscope.auth.models import SignInCode
from viscope.database import get_current_time
from viscope.errors import RateLimitedError
from viscope.settings import Settings
from viscope.signing import compute_keyed_hash

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed in a second.
    return compute_keyed_hash(settings.secret_key, f"code:{email}:{code}")


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def store_code(session: Session, settings: Settings, email: str, code: str) -> None:
    """Replaces any earlier code of `email`."""
    values = {
        "code_hash": hash_code(settings, email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


def issue_code(session: Session, settings: Settings, email: str) -> str:
    code = generate_code()
    store_code(session, settings, email, code)
    return code


def redeem_code(session: Session, settings: Settings, email: str, code: str) -> bool:
    """A wrong code returns False rather than raising, so that its count is committed."""
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return False
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise RateLimitedError("Too many wrong codes; request a new code")
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, email, code)):
        stored_code.failed_attempt_count += 1
        return False
    session.delete(stored_code)
    return True


def purge_expired_codes(session: Session) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
