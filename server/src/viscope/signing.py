"""Signatures and hashes of tokens and codes. Nothing else uses SECRET_KEY."""

import hashlib
import hmac
from datetime import datetime

import jwt
from pydantic import SecretStr

from viscope.errors import UnauthorizedError

ALGORITHM = "HS256"


def hash_token(token: str) -> str:
    """For random tokens, which are too long to guess and so need no key."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_keyed_hash(secret_key: SecretStr, text: str) -> str:
    return hmac.new(secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()


def sign_token(
    secret_key: SecretStr, audience: str, claims: dict[str, str], expires_at: datetime
) -> str:
    payload = {**claims, "aud": audience, "exp": expires_at}
    return jwt.encode(payload, secret_key.get_secret_value(), ALGORITHM)


def verify_token(secret_key: SecretStr, audience: str, token: str) -> dict[str, str]:
    try:
        return jwt.decode(token, secret_key.get_secret_value(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The token is invalid or has expired") from error
