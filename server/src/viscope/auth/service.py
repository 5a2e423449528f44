"""Sign-in manages its own transactions: none stays open while the mail server answers."""

from contextlib import ExitStack
from datetime import timedelta

from viscope.auth.codes import generate_code, redeem_code, store_code
from viscope.auth.schemas import CodeRequest, CodeVerification, SignInResult
from viscope.auth.tokens import start_session
from viscope.context import AppContext
from viscope.errors import ForbiddenError, UnauthorizedError
from viscope.rate_limits.service import RateLimit
from viscope.settings import Settings
from viscope.users.service import find_or_create_user, serialize_user

# The limits per network address leave a class of 200 behind one router five tries each.
CODES_PER_ADDRESS = RateLimit("codes_per_address", 1_000, timedelta(minutes=10))
VERIFICATIONS_PER_ADDRESS = RateLimit("verifications_per_address", 2_000, timedelta(minutes=10))
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=10))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 30, timedelta(days=1))


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"


class EmailDomainNotAllowedError(ForbiddenError):
    code = "email_domain_not_allowed"


def check_email_domain(settings: Settings, email: str) -> None:
    domains = settings.allowed_email_domains
    if domains and email.rpartition("@")[2] not in domains:
        raise EmailDomainNotAllowedError(f"email must be at {' or '.join(domains)}", "email")


def send_code(context: AppContext, request: CodeRequest, client_address: str) -> None:
    check_email_domain(context.settings, request.email)
    context.rate_limiter.consume(CODES_PER_ADDRESS, client_address)
    code = generate_code()
    # A message that was not sent neither counts against the user nor replaces their code.
    with ExitStack() as refunds:
        for limit in (CODES_PER_EMAIL, DAILY_CODES_PER_EMAIL):
            context.rate_limiter.consume(limit, request.email)
            refunds.callback(context.rate_limiter.refund, limit, request.email)
        context.mailer.send_code(request.email, code, request.language)
        refunds.pop_all()
    with context.session_factory.begin() as session:
        store_code(session, context.settings, request.email, code)


def sign_in(context: AppContext, request: CodeVerification, client_address: str) -> SignInResult:
    context.rate_limiter.consume(VERIFICATIONS_PER_ADDRESS, client_address)
    with context.session_factory.begin() as session:
        if redeem_code(session, context.settings, request.email, request.code):
            user = find_or_create_user(session, request.email)
            tokens = start_session(session, context.settings, user.id)
            return SignInResult(
                token=tokens.token,
                refresh_token=tokens.refresh_token,
                user=serialize_user(session, user),
            )
    raise InvalidCodeError("The code is wrong or has expired", "code")
