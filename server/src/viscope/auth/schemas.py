from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from viscope.auth.mailer import Language
from viscope.schema import Schema
from viscope.users.schemas import UserDetail

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(Schema):
    email: Email
    language: Language = "en"


class CodeVerification(Schema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class RefreshTokenRequest(Schema):
    refresh_token: str = Field(max_length=200)


class AccessToken(Schema):
    token: str


class SignInResult(AccessToken):
    refresh_token: str
    user: UserDetail
