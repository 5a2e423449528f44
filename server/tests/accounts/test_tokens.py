import jwt
from httpx2 import Response

from tests.support.database import advance_time
from tests.support.responses import get_error
from viscope.auth.tokens import start_session
from viscope.context import AppContext
from viscope_dev.api_client import ApiClient


def post_refresh_token(student: ApiClient, path: str) -> Response:
    return student.http.post(path, json={"refreshToken": student.account.refresh_token})


def get_user(student: ApiClient, token: str) -> Response:
    return student.http.get("/users/me", headers={"Authorization": f"Bearer {token}"})


def test_expired_token_is_renewed_without_a_code(student: ApiClient) -> None:
    with advance_time(days=30):
        assert get_error(student.send("GET", "/users/me")) == (401, "unauthorized")
        token = post_refresh_token(student, "/auth/refresh").json()["token"]

        assert get_user(student, token).status_code == 200


def test_renewal_can_be_repeated_after_a_lost_response(student: ApiClient) -> None:
    post_refresh_token(student, "/auth/refresh")

    assert post_refresh_token(student, "/auth/refresh").status_code == 200


def test_session_ends_after_90_days_without_renewal(student: ApiClient) -> None:
    for days, status_code in [(89, 200), (178, 200), (269, 401)]:
        with advance_time(days=days):
            assert post_refresh_token(student, "/auth/refresh").status_code == status_code


def test_sign_out_revokes_both_tokens(student: ApiClient) -> None:
    post_refresh_token(student, "/auth/sign-out").raise_for_status()

    assert student.send("GET", "/users/me").status_code == 401
    assert post_refresh_token(student, "/auth/refresh").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(student: ApiClient, context: AppContext) -> None:
    with context.session_factory.begin() as session:
        tablet_tokens = start_session(session, context.settings, student.account.id)

    post_refresh_token(student, "/auth/sign-out")

    assert get_user(student, tablet_tokens.token).status_code == 200


def test_token_with_another_signature_is_refused(student: ApiClient) -> None:
    claims = jwt.decode(student.account.token, options={"verify_signature": False})

    assert get_user(student, jwt.encode(claims, "x" * 32)).status_code == 401
    assert get_user(student, jwt.encode(claims, "", "none")).status_code == 401
