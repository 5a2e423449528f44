import pytest

from tests.support.database import advance_time
from tests.support.responses import get_error
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient


@pytest.fixture
def run_id(student: ApiClient) -> str:
    return str(student.upload_run()["id"])


@pytest.fixture
def key(student: ApiClient, run_id: str) -> str:
    return student.upload_media(run_id, b"video")


@pytest.mark.parametrize(
    ("purpose", "field"), [("referenceImage", "referenceImageKey"), ("scanMesh", "scanMeshKey")]
)
def test_last_chunk_attaches_the_file(student: ApiClient, purpose: str, field: str) -> None:
    calibration_id = student.upload_calibration()

    key = student.upload_media(calibration_id, b"{}", purpose)

    assert student.call("GET", f"/calibrations/{calibration_id}")[field] == key


def test_unfinished_file_cannot_be_read(student: ApiClient, run_id: str) -> None:
    key = student.start_media(run_id, 5).json()["key"]

    assert student.send("GET", f"/media/{key}").status_code == 404


def test_repeated_chunk_is_harmless(student: ApiClient, key: str) -> None:
    assert student.put_chunk(key, 0, b"video").json()["isComplete"] is True


def test_stored_file_cannot_be_replaced(student: ApiClient, run_id: str, key: str) -> None:
    assert student.put_chunk(key, 0, b"other").status_code == 409
    assert student.start_media(run_id, 6).status_code == 409
    assert student.send("GET", f"/media/{key}").content == b"video"


def test_unfinished_upload_restarts_for_another_file(student: ApiClient, run_id: str) -> None:
    student.start_media(run_id, 100)

    student.upload_media(run_id, b"video")

    assert student.call("GET", "/users/me/storage")["usedBytes"] == 5


@pytest.mark.parametrize(
    ("chunk_index", "content", "field"), [(0, b"vid", "body"), (1, b"video", "chunkIndex")]
)
def test_chunk_must_fit_the_declared_size(
    student: ApiClient, run_id: str, chunk_index: int, content: bytes, field: str
) -> None:
    key = student.start_media(run_id, 5).json()["key"]

    assert student.put_chunk(key, chunk_index, content).json()["field"] == field


def test_video_is_limited_to_1_gb(student: ApiClient, run_id: str) -> None:
    assert get_error(student.start_media(run_id, 10**9 + 1)) == (413, "payload_too_large")
    assert student.start_media(run_id, 10**9).status_code == 200


def test_type_that_a_browser_would_execute_is_refused(student: ApiClient, run_id: str) -> None:
    body = {"purpose": "video", "parentId": run_id, "sizeBytes": 5, "contentType": "text/html"}

    assert student.send("POST", "/media", body).json()["field"] == "contentType"


def test_quota_blocks_media_until_a_deletion_frees_it(
    student: ApiClient, run_id: str, key: str, context: AppContext, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(context.settings, "storage_quota_bytes", 9)
    second_run_id = student.upload_run()["id"]

    assert get_error(student.start_media(second_run_id, 5)) == (413, "quota_exceeded")
    student.call("DELETE", f"/runs/{run_id}")
    assert student.start_media(second_run_id, 5).status_code == 200


def test_room_member_cannot_upload_anothers_video(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    key = participant.start_media(room_run["id"], 5).json()["key"]

    assert host.start_media(room_run["id"], 5).status_code == 403
    assert host.put_chunk(key, 0, b"video").status_code == 403


@pytest.mark.parametrize(
    ("header", "status_code"),
    [("bytes=5-", 416), ("bytes=3-1", 416), ("bytes=-0", 416), ("bytes=0-1,3-4", 200), ("x", 200)],
)
def test_unusable_range_is_refused_or_ignored(
    student: ApiClient, key: str, header: str, status_code: int
) -> None:
    headers = {**student.account.headers, "Range": header}

    assert student.http.get(f"/media/{key}", headers=headers).status_code == status_code


def test_head_reports_the_size(student: ApiClient, key: str) -> None:
    response = student.send("HEAD", f"/media/{key}")

    assert (response.headers["Content-Length"], response.content) == ("5", b"")


def test_url_works_without_a_header_for_15_minutes(student: ApiClient, key: str) -> None:
    path = student.call("POST", f"/media/{key}/url")["path"]

    assert student.http.get(path).content == b"video"
    with advance_time(minutes=16):
        assert student.http.get(path).status_code == 401


def test_url_token_opens_nothing_else(student: ApiClient, key: str) -> None:
    token = student.call("POST", f"/media/{key}/url")["path"].partition("token=")[2]
    other_key = student.upload_media(student.upload_run()["id"], b"other")

    assert student.http.get(f"/media/{other_key}?token={token}").status_code == 401
    assert (
        student.http.get("/runs", headers={"Authorization": f"Bearer {token}"}).status_code == 401
    )
