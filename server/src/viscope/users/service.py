from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from viscope.organizations.access import list_organization_ids
from viscope.users.models import User
from viscope.users.schemas import UserDetail


def find_or_create_user(session: Session, email: str) -> User:
    session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()


def serialize_user(session: Session, user: User) -> UserDetail:
    return UserDetail(
        id=user.id,
        email=user.email or "",
        display_name=user.display_name,
        org_ids=list_organization_ids(session, user.id),
    )
