"""What the media routes do on every store. Each store has a subclass."""

import random
from uuid import UUID

import pytest

from tests.support.database import advance_time
from tests.support.responses import get_error
from viscope.context import AppContext
from viscope.errors import UnavailableError
from viscope.jobs.scheduler import JOB_HANDLERS, run_purge_tasks
from viscope.jobs.service import run_due_jobs
from viscope.media.schemas import CHUNK_SIZE_BYTES
from viscope_dev.api_client import ApiClient

VIDEO = random.Random(1).randbytes(2 * CHUNK_SIZE_BYTES + 1_000)
CHUNKS = [
    VIDEO[start : start + CHUNK_SIZE_BYTES] for start in range(0, len(VIDEO), CHUNK_SIZE_BYTES)
]
RANGES = {
    "bytes=0-0": slice(0, 1),
    "bytes=0-": slice(0, len(VIDEO)),
    "bytes=-500": slice(len(VIDEO) - 500, len(VIDEO)),
    "bytes=1048570-2097160": slice(1_048_570, 2_097_161),
    "bytes=1048576-2097151": slice(1_048_576, 2_097_152),
    "bytes=2097152-999999999": slice(2_097_152, len(VIDEO)),
}


class MediaStoreContract:
    @pytest.fixture
    def run_id(self, student: ApiClient) -> str:
        return str(student.upload_run()["id"])

    def test_download_equals_the_upload(self, student: ApiClient, run_id: str) -> None:
        key = student.upload_media(run_id, VIDEO)

        response = student.send("GET", f"/media/{key}")

        assert (response.status_code, response.headers["Content-Type"]) == (200, "video/mp4")
        assert response.content == VIDEO

    def test_upload_resumes_with_the_missing_chunks(self, student: ApiClient, run_id: str) -> None:
        key = student.start_media(run_id, len(VIDEO)).json()["key"]
        student.put_chunk(key, 1, CHUNKS[1])

        assert student.start_media(run_id, len(VIDEO)).json()["missingChunkIndexes"] == [0, 2]
        assert student.upload_media(run_id, VIDEO) == key
        assert student.send("GET", f"/media/{key}").content == VIDEO

    def test_range_returns_exactly_its_bytes(self, student: ApiClient, run_id: str) -> None:
        key = student.upload_media(run_id, VIDEO)

        for header, expected in RANGES.items():
            headers = {**student.account.headers, "Range": header}
            response = student.http.get(f"/media/{key}", headers=headers)

            assert response.status_code == 206
            assert response.content == VIDEO[expected]
            content_range = f"bytes {expected.start}-{expected.stop - 1}/{len(VIDEO)}"
            assert response.headers["Content-Range"] == content_range

    def test_corrupted_chunk_is_refused(self, student: ApiClient, run_id: str) -> None:
        key = student.start_media(run_id, 5).json()["key"]

        response = student.put_chunk(key, 0, b"video", sha256="0" * 64)

        assert get_error(response) == (422, "checksum_mismatch")
        assert student.start_media(run_id, 5).json()["missingChunkIndexes"] == [0]

    def test_deleting_a_run_removes_only_its_objects(
        self, student: ApiClient, run_id: str, context: AppContext
    ) -> None:
        key = student.upload_media(run_id, VIDEO)
        other_key = student.upload_media(student.upload_run()["id"], b"other")

        student.call("DELETE", f"/runs/{run_id}")
        run_due_jobs(context, JOB_HANDLERS)

        for chunk_index in range(len(CHUNKS)):
            with pytest.raises(UnavailableError):
                context.media_store.read_chunk(UUID(key), chunk_index)
        assert student.send("GET", f"/media/{other_key}").content == b"other"

    def test_only_abandoned_uploads_are_purged(
        self, student: ApiClient, run_id: str, context: AppContext
    ) -> None:
        complete_key = student.upload_media(student.upload_run()["id"], b"other")
        key = student.start_media(run_id, len(VIDEO)).json()["key"]
        student.put_chunk(key, 2, CHUNKS[2])

        with advance_time(days=8):
            run_purge_tasks(context)

        assert student.put_chunk(key, 0, CHUNKS[0]).status_code == 404
        assert student.send("GET", f"/media/{complete_key}").content == b"other"

    def test_unreadable_file_is_reported_before_the_download_starts(
        self, student: ApiClient, run_id: str, context: AppContext
    ) -> None:
        key = student.upload_media(run_id, b"video")
        context.media_store.delete_chunks(UUID(key))

        assert get_error(student.send("GET", f"/media/{key}")) == (503, "unavailable")

    def test_deleting_an_absent_file_succeeds(self, context: AppContext) -> None:
        context.media_store.delete_chunks(UUID(int=1))

        with pytest.raises(UnavailableError):
            context.media_store.read_chunk(UUID(int=1), 0)

    def test_server_is_ready(self, student: ApiClient) -> None:
        assert student.send("GET", "/health/ready").status_code == 200
