import secrets

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from viscope.rooms.models import Room

# Omits every group that is confused on a screen or in handwriting: 0 O, 1 I L, 2 Z, 5 S, 6 G, 8 B
# and U V.
JOIN_CODE_ALPHABET = "ACDEFHJKMNPQRTWXY3479"
JOIN_CODE_LENGTH = 6


def generate_join_code(session: Session) -> str:
    while True:
        code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not session.scalar(select(exists().where(Room.join_code == code))):
            return code


def normalize_join_code(typed_code: str) -> str:
    return "".join(typed_code.upper().replace("-", " ").split())
