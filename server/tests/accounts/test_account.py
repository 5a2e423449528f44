import json
from io import BytesIO
from pathlib import Path
from uuid import uuid4
from zipfile import ZipFile

from sqlalchemy import func, select

from tests.support.classroom import Classroom
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope.jobs.scheduler import JOB_HANDLERS
from viscope.jobs.service import run_due_jobs
from viscope.models import metadata
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_preset, build_reference, build_run, build_track


def test_display_name_is_saved_trimmed(student: ApiClient) -> None:
    student.call("PATCH", "/users/me", {"displayName": " 学生 1 "})

    assert student.call("GET", "/users/me")["displayName"] == "学生 1"


def test_user_lists_their_organizations(participant: ApiClient, classroom: Classroom) -> None:
    assert classroom.class_id in participant.call("GET", "/users/me")["orgIds"]


def test_export_holds_the_callers_data_and_media(student: ApiClient, other_user: ApiClient) -> None:
    other_user.upload_run()
    preset = student.call("PUT", f"/presets/{uuid4()}", build_preset())
    run_id = student.upload_run()["id"]
    video_key = student.upload_media(run_id, b"video")

    archive = ZipFile(BytesIO(student.send("GET", "/users/me/export").content))

    account = json.loads(archive.read("account.json"))
    assert (account["user"]["email"], account["presets"]) == (student.account.email, [preset])
    assert json.loads(archive.read(f"runs/{run_id}/run.json"))["id"] == run_id
    assert json.loads(archive.read(f"runs/{run_id}/track-00.json")) == build_track()
    assert archive.read(f"media/{video_key}.mp4") == b"video"
    assert len(archive.namelist()) == 5


def test_deleting_a_solo_account_leaves_no_row_or_file(
    student: ApiClient, context: AppContext, media_directory: Path
) -> None:
    calibration_id = student.upload_calibration()
    run = student.upload_run(build_run(calibrationId=calibration_id, state="accepted"))
    student.upload_media(run["id"], b"video")
    student.upload_media(calibration_id, b"image", "referenceImage")
    student.call("PUT", f"/runs/{run['id']}/references/{uuid4()}", build_reference())
    student.call("PUT", f"/presets/{uuid4()}", build_preset())
    unfinished_run_id, upload_id = str(uuid4()), str(uuid4())
    student.put_run(unfinished_run_id, build_run(), 2, upload_id)
    student.put_batch(unfinished_run_id, upload_id, 0, build_track())

    student.call("DELETE", "/users/me")
    run_due_jobs(context, JOB_HANDLERS)

    with context.session_factory() as session:
        for table in metadata.sorted_tables:
            assert session.scalar(select(func.count()).select_from(table)) == 0, table.name
    assert list(media_directory.iterdir()) == []
    assert student.send("GET", "/users/me").status_code == 401


def test_deleting_an_account_removes_its_unaccepted_room_runs(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    participant.call("DELETE", "/users/me")

    assert host.call("GET", "/runs")["items"] == []


def test_deleting_an_account_anonymises_its_accepted_room_runs(
    host: ApiClient, participant: ApiClient, classroom: Classroom
) -> None:
    calibration_id = participant.upload_calibration()
    run = participant.upload_run(
        build_run(roomId=classroom.id, calibrationId=calibration_id, notes="By Student 1")
    )
    video_key = participant.upload_media(run["id"], b"video")
    image_key = participant.upload_media(calibration_id, b"image", "referenceImage")
    host.review_run(run).raise_for_status()

    participant.call("DELETE", "/users/me")

    kept_run = host.call("GET", f"/runs/{run['id']}")
    assert kept_run["ownerId"] != run["ownerId"]
    assert (kept_run["ownerName"], kept_run["notes"], kept_run["video"]) == ("", "", None)
    assert kept_run["analysis"] == run["analysis"]
    assert host.download_track(run["id"]) == build_track()
    assert host.send("GET", f"/media/{video_key}").status_code == 404
    assert host.send("GET", f"/media/{image_key}").content == b"image"


def test_deleting_the_host_keeps_the_anchor_and_the_students_runs(
    host: ApiClient, participant: ApiClient, classroom: Classroom, room_run: JsonObject
) -> None:
    classroom.submit_anchor(classroom.host).raise_for_status()

    host.call("DELETE", "/users/me")

    assert classroom.get_detail(classroom.participant)["anchor"] is not None
    assert participant.call("GET", f"/runs/{room_run['id']}")["roomId"] == classroom.id
