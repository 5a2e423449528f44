from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from viscope.auth.tokens import authenticate_token
from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.errors import UnauthorizedError
from viscope.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    context: Context, session: DatabaseSession, credentials: BearerCredentials
) -> User:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token")
    return authenticate_token(session, context.settings, credentials.credentials).user


CurrentUser = Annotated[User, Depends(get_current_user)]
