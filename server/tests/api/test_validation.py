import gzip
import json
import math
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.json_paths import replace_value
from viscope.body_limit import MAX_BODY_BYTES
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_run, build_track

RUN_PATH = f"/runs/{uuid4()}"
BATCH_PATH = f"{RUN_PATH}/uploads/{uuid4()}/batches/0"


def put_content(
    student: ApiClient, path: str, content: str | bytes, encoding: str = "identity"
) -> Response:
    headers = {
        **student.account.headers,
        "Content-Type": "application/json",
        "Content-Encoding": encoding,
    }
    return student.http.put(path, content=content, headers=headers)


def get_refusal(response: Response) -> tuple[int, str]:
    return response.status_code, response.json().get("field")


@pytest.mark.parametrize(
    ("path", "value", "field"),
    [
        ("run.params.tempC", math.nan, None),
        ("run.params.tempC", 80.1, None),
        ("run.params.ballDiameterMm", 40, "run.params.cylinderInnerDiameterMm"),
        ("run.params.ballDensityKgM3", 1000, "run.params"),
        ("run.liquid.densityKgM3", 0, None),
        ("run.liquid.name", "a\x00b", None),
        ("run.notes", "\ud800", None),
        ("run.analysis.vTerminal", math.inf, None),
        ("run.analysis.windowEndMs", -1, None),
        ("run.analysis", None, None),
        ("run.window", {"startMs": 2, "endMs": 1}, "run.window.endMs"),
        ("run.endedAt", "2020-01-01T00:00:00Z", None),
        ("run.startedAt", "0001-01-01T00:00:00+10:00", None),
        ("batchCount", 51, None),
    ],
    ids=ascii,
)
def test_invalid_run_names_the_field(
    student: ApiClient, path: str, value: object, field: str | None
) -> None:
    upload = {"uploadId": str(uuid4()), "run": build_run(), "batchCount": 0}
    content = json.dumps(replace_value(upload, path.split("."), value))

    assert get_refusal(put_content(student, RUN_PATH, content)) == (422, field or path)


def test_nan_in_a_batch_names_the_point(student: ApiClient) -> None:
    content = json.dumps(replace_value(build_track(), ["points", 2, "z"], math.nan))

    assert get_refusal(put_content(student, BATCH_PATH, content)) == (422, "points.2.z")


@pytest.mark.parametrize(
    ("path", "value"),
    [("pose.position.x", math.nan), ("pixel.y", math.inf), ("intrinsics.fx", 0)],
    ids=ascii,
)
def test_invalid_geometry_in_a_batch_names_the_field(
    student: ApiClient, path: str, value: float
) -> None:
    content = json.dumps(replace_value(build_track(), ["observations", 1, *path.split(".")], value))

    assert get_refusal(put_content(student, BATCH_PATH, content)) == (422, f"observations.1.{path}")


def test_batch_is_limited_to_2000_points(student: ApiClient) -> None:
    batch = {**build_track(), "points": build_track(1)["points"] * 2_001}

    assert get_refusal(student.send("PUT", BATCH_PATH, batch)) == (422, "points")


def test_invalid_query_names_the_parameter(student: ApiClient) -> None:
    dates = {"startedFrom": "2026-03-02T00:00:00Z", "startedBefore": "2026-03-01T00:00:00Z"}

    assert get_refusal(student.send("GET", "/runs", **dates)) == (422, "startedBefore")
    assert get_refusal(student.send("GET", "/runs", q="\x00")) == (422, "q")


def test_oversized_body_is_refused(student: ApiClient) -> None:
    response = put_content(student, RUN_PATH, b" " * (MAX_BODY_BYTES + 1))

    assert get_refusal(response) == (413, "body")


def test_oversized_body_without_a_length_is_refused(student: ApiClient) -> None:
    response = student.http.put(RUN_PATH, content=iter([b" " * MAX_BODY_BYTES, b" "]))

    assert get_refusal(response) == (413, "body")


@pytest.mark.parametrize("content", [b"{", b"\xff", b"[" * 100_000, b"9" * 10_000], ids=len)
@pytest.mark.parametrize("path", [RUN_PATH, BATCH_PATH], ids=["run", "batch"])
def test_unreadable_body_is_a_client_error(student: ApiClient, path: str, content: bytes) -> None:
    response = put_content(student, path, content)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "message", "field"}


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://lab.example.com", True), ("https://example.org", False)]
)
def test_only_configured_origins_may_read(
    client: TestClient, origin: str, is_allowed: bool
) -> None:
    response = client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_body_may_be_compressed(student: ApiClient) -> None:
    upload = {"uploadId": str(uuid4()), "run": build_run(), "batchCount": 0}

    response = put_content(student, RUN_PATH, gzip.compress(json.dumps(upload).encode()), "gzip")

    assert response.json()["run"]["revision"] == 1


def test_limit_applies_to_the_decompressed_body(student: ApiClient) -> None:
    content = gzip.compress(b" " * (MAX_BODY_BYTES + 1))

    assert get_refusal(put_content(student, RUN_PATH, content, "gzip")) == (413, "body")


@pytest.mark.parametrize("path", [RUN_PATH, BATCH_PATH], ids=["run", "batch"])
def test_corrupt_compressed_body_is_a_client_error(student: ApiClient, path: str) -> None:
    assert put_content(student, path, b"not gzip", "gzip").status_code == 400


def test_compressed_body_needs_an_account(client: TestClient) -> None:
    content = gzip.compress(b'{"email":"student@example.com"}')

    response = client.post("/auth/code", content=content, headers={"Content-Encoding": "gzip"})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
