from pathlib import Path
from uuid import UUID, uuid4

import pytest

from tests.support.database import advance_time, count_rows
from tests.support.responses import get_error
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope.errors import UnavailableError
from viscope.jobs.models import Job
from viscope.jobs.scheduler import JOB_HANDLERS
from viscope.jobs.service import run_due_jobs
from viscope.runs.models import TrackBatch
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_reference, build_run, build_track


def test_deletion_removes_the_run_its_track_and_its_video(
    student: ApiClient, context: AppContext, media_directory: Path
) -> None:
    run = student.upload_run()
    student.upload_media(run["id"], b"video")

    student.call("DELETE", f"/runs/{run['id']}")
    run_due_jobs(context, JOB_HANDLERS)

    assert student.call("GET", "/runs")["items"] == []
    assert count_rows(context, TrackBatch) == 0
    assert list(media_directory.iterdir()) == []


def test_video_removal_is_retried_until_the_store_is_back(
    student: ApiClient, context: AppContext, media_directory: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    def fail_deletion(key: UUID) -> None:
        raise UnavailableError(f"Cannot delete {key}")

    run = student.upload_run()
    key = student.upload_media(run["id"], b"video")
    student.call("DELETE", f"/runs/{run['id']}")
    with monkeypatch.context() as outage:
        outage.setattr(context.media_store, "delete_chunks", fail_deletion)
        run_due_jobs(context, JOB_HANDLERS)
    assert (media_directory / key).exists()

    with advance_time(hours=1):
        run_due_jobs(context, JOB_HANDLERS)

    assert not (media_directory / key).exists()
    assert count_rows(context, Job) == 0


def test_calibration_outlives_its_run(student: ApiClient) -> None:
    calibration_id = student.upload_calibration()
    key = student.upload_media(calibration_id, b"image", "referenceImage")
    run = student.upload_run(build_run(calibrationId=calibration_id))

    student.call("DELETE", f"/runs/{run['id']}")

    assert student.call("GET", f"/calibrations/{calibration_id}")["referenceImageKey"] == key


def test_retry_cannot_recreate_a_deleted_run(student: ApiClient) -> None:
    run = student.upload_run()
    student.call("DELETE", f"/runs/{run['id']}")

    assert get_error(student.put_run(run["id"], build_run(), 0)) == (410, "deleted")
    assert student.send("DELETE", f"/runs/{run['id']}").status_code == 204


def test_deletion_stops_an_upload_that_is_under_way(student: ApiClient) -> None:
    run_id, upload_id = str(uuid4()), str(uuid4())
    student.put_run(run_id, build_run(), 1, upload_id)

    student.call("DELETE", f"/runs/{run_id}")

    assert student.put_batch(run_id, upload_id, 0, build_track()).status_code == 410


def test_another_users_tombstone_does_not_block_an_upload(
    student: ApiClient, other_user: ApiClient
) -> None:
    run_id = str(uuid4())
    other_user.call("DELETE", f"/runs/{run_id}")

    assert student.upload_run(run_id=run_id)["id"] == run_id


def test_owner_deletes_an_accepted_solo_run(student: ApiClient) -> None:
    run = student.upload_run(build_run(state="accepted"))

    assert student.send("DELETE", f"/runs/{run['id']}", revision=1).status_code == 204


def test_acceptance_wins_over_a_replayed_deletion(student: ApiClient) -> None:
    run = student.upload_run()
    student.review_run(run)

    response = student.send("DELETE", f"/runs/{run['id']}", revision=run["revision"])

    assert get_error(response) == (409, "run_accepted")


def test_only_the_host_deletes_an_accepted_room_run(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    path = f"/runs/{room_run['id']}"
    host.review_run(room_run)

    assert participant.send("DELETE", path).status_code == 403
    assert host.send("DELETE", path).status_code == 204
    assert participant.send("GET", path).status_code == 410


def test_reference_can_be_deleted(student: ApiClient) -> None:
    path = f"/runs/{student.upload_run()['id']}"
    reference_id = uuid4()
    student.call("PUT", f"{path}/references/{reference_id}", build_reference())

    student.call("DELETE", f"{path}/references/{reference_id}")

    assert student.call("GET", f"{path}/attachments")["references"] == []
