from collections.abc import Callable

import jwt
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select

from tests.support.database import advance_time, count_rows
from tests.support.mailer import FakeMailer
from tests.support.responses import get_error
from viscope.auth import service
from viscope.auth.models import SignInCode
from viscope.context import AppContext
from viscope.jobs.scheduler import run_purge_tasks
from viscope.rate_limits.service import RateLimit

EMAIL = "student@example.com"

CodeRequester = Callable[[], str]


def post_email(client: TestClient, email: str = EMAIL) -> Response:
    return client.post("/auth/code", json={"email": email})


def verify_code(client: TestClient, code: str, email: str = EMAIL) -> Response:
    return client.post("/auth/verify", json={"email": email, "code": code})


def change_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def request_code(client: TestClient, mailer: FakeMailer) -> CodeRequester:
    def request_new_code() -> str:
        post_email(client).raise_for_status()
        return mailer.codes[EMAIL]

    return request_new_code


def test_code_gives_a_token_with_user_id_and_expiry(
    client: TestClient, request_code: CodeRequester
) -> None:
    result = verify_code(client, request_code()).json()

    claims = jwt.decode(result["token"], options={"verify_signature": False})
    assert claims["sub"] == result["user"]["id"]
    assert isinstance(claims["exp"], int)
    assert result["user"]["email"] == EMAIL


def test_code_is_stored_only_as_a_hash(context: AppContext, request_code: CodeRequester) -> None:
    code = request_code()

    with context.session_factory() as session:
        code_hash = session.scalars(select(SignInCode.code_hash)).one()
    assert code_hash != code
    assert len(code_hash) == 64


def test_wrong_code_is_unauthorized(client: TestClient, request_code: CodeRequester) -> None:
    assert get_error(verify_code(client, change_code(request_code()))) == (401, "invalid_code")


def test_code_works_once(client: TestClient, request_code: CodeRequester) -> None:
    code = request_code()

    assert [verify_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_code_belongs_to_its_email(client: TestClient, request_code: CodeRequester) -> None:
    assert verify_code(client, request_code(), "other@example.com").status_code == 401


@pytest.mark.parametrize(("minutes", "status_code"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(
    client: TestClient, request_code: CodeRequester, minutes: int, status_code: int
) -> None:
    code = request_code()

    with advance_time(minutes=minutes):
        assert verify_code(client, code).status_code == status_code


def test_five_wrong_tries_block_the_code_until_a_new_one(
    client: TestClient, request_code: CodeRequester
) -> None:
    code = request_code()
    for _ in range(5):
        assert verify_code(client, change_code(code)).status_code == 401

    assert get_error(verify_code(client, code)) == (429, "rate_limited")
    assert verify_code(client, request_code()).status_code == 200


def test_email_is_case_insensitive(client: TestClient, mailer: FakeMailer) -> None:
    user_ids = set()
    for email in ["Student@Example.COM", EMAIL]:
        post_email(client, email)
        user_ids.add(verify_code(client, mailer.codes[EMAIL], email.upper()).json()["user"]["id"])

    assert len(user_ids) == 1


def test_sixth_code_for_an_email_waits_for_the_next_window(client: TestClient) -> None:
    responses = [post_email(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert 0 < int(responses[-1].headers["Retry-After"]) <= 600
    with advance_time(minutes=10):
        assert post_email(client).status_code == 204


def test_class_of_200_signs_in_from_one_address(client: TestClient, mailer: FakeMailer) -> None:
    emails = [f"student{number}@example.com" for number in range(200)]
    for email in emails:
        post_email(client, email)

    assert {verify_code(client, mailer.codes[email], email).status_code for email in emails} == {
        200
    }


def test_address_limit_does_not_affect_other_addresses(
    app: FastAPI, client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    limit = RateLimit("codes", 2, service.CODES_PER_ADDRESS.window)
    monkeypatch.setattr(service, "CODES_PER_ADDRESS", limit)

    responses = [post_email(client, f"student{number}@example.com") for number in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert post_email(TestClient(app, client=("192.0.2.1", 1))).status_code == 204


def test_mail_failure_uses_no_attempt_and_keeps_the_code(
    client: TestClient,
    mailer: FakeMailer,
    request_code: CodeRequester,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    code = request_code()
    monkeypatch.setattr(mailer, "is_failing", True)

    assert {get_error(post_email(client)) for _ in range(6)} == {(502, "mail_failed")}
    assert verify_code(client, code).status_code == 200


@pytest.mark.parametrize(
    ("email", "status_code"),
    [("a@EXAMPLE.org", 204), ("a@example.com", 403), ("example.org@notexample.org", 403)],
)
def test_only_allowed_domains_get_a_code(
    client: TestClient,
    context: AppContext,
    monkeypatch: pytest.MonkeyPatch,
    email: str,
    status_code: int,
) -> None:
    monkeypatch.setattr(context.settings, "allowed_email_domains", ["example.org"])

    assert post_email(client, email).status_code == status_code


def test_expired_codes_are_purged(context: AppContext, request_code: CodeRequester) -> None:
    request_code()
    run_purge_tasks(context)
    assert count_rows(context, SignInCode) == 1

    with advance_time(minutes=11):
        run_purge_tasks(context)

    assert count_rows(context, SignInCode) == 0
