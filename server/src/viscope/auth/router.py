from anyio import to_thread
from fastapi import APIRouter

from viscope.auth import service, tokens
from viscope.auth.schemas import (
    AccessToken,
    CodeRequest,
    CodeVerification,
    RefreshTokenRequest,
    SignInResult,
)
from viscope.context import Context
from viscope.dependencies import ClientAddress, DatabaseSession
from viscope.realtime.events import publish_sign_out

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(context: Context, client_address: ClientAddress, body: CodeRequest) -> None:
    # A separate limiter keeps a stalled mail server from occupying the threads of other requests.
    await to_thread.run_sync(
        service.send_code, context, body, client_address, limiter=context.mail_thread_limiter
    )


@router.post("/verify")
def verify_code(
    context: Context, client_address: ClientAddress, body: CodeVerification
) -> SignInResult:
    return service.sign_in(context, body, client_address)


@router.post("/refresh")
def refresh_token(
    context: Context, session: DatabaseSession, body: RefreshTokenRequest
) -> AccessToken:
    token = tokens.renew_access_token(session, context.settings, body.refresh_token)
    return AccessToken(token=token)


@router.post("/sign-out", status_code=204)
def sign_out(session: DatabaseSession, body: RefreshTokenRequest) -> None:
    user_id = tokens.revoke_session(session, body.refresh_token)
    if user_id is not None:
        publish_sign_out(session, user_id)
