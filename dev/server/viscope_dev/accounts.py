from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from viscope.auth.tokens import start_session
from viscope.settings import Settings
from viscope.users.models import User


@dataclass(frozen=True)
class Account:
    id: UUID
    email: str
    token: str
    refresh_token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def insert_account(
    session: Session, settings: Settings, display_name: str, email: str | None = None
) -> Account:
    """Creates a signed-in user without the exchange of a code."""
    email = email or f"user-{uuid4().hex[:12]}@example.com"
    user = User(email=email, display_name=display_name)
    session.add(user)
    session.flush()
    tokens = start_session(session, settings, user.id)
    return Account(user.id, email, tokens.token, tokens.refresh_token)
