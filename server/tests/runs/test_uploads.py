from uuid import uuid4

import pytest

from tests.support.database import advance_time, count_rows
from viscope.context import AppContext
from viscope.jobs.scheduler import run_purge_tasks
from viscope.runs.models import TrackBatch
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_analysis, build_reference, build_run, build_track

RUN_ID = str(uuid4())
UPLOAD_ID = str(uuid4())


def test_uploaded_run_comes_back_unchanged(student: ApiClient) -> None:
    edit = {
        "editedAt": "2026-03-02T09:31:00.120Z",
        "field": "params.tempC",
        "previousValue": 19.5,
        "value": "20",
    }
    run = build_run(
        calibrationId=student.upload_calibration(), notes="蓖麻油 <b>", parameterEdits=[edit]
    )

    student.upload_run(run, run_id=RUN_ID)

    stored_run = student.call("GET", f"/runs/{RUN_ID}")
    assert {name: stored_run[name] for name in run} == {**run, "revision": 1}


def test_track_of_several_batches_comes_back_identical(student: ApiClient) -> None:
    track = build_track(2_001)

    run = student.upload_run(track=track)

    assert (run["batchCount"], run["pointCount"]) == (2, 2_001)
    assert student.download_track(run["id"]) == track


def test_points_events_and_analysis_are_resources(student: ApiClient) -> None:
    run = student.upload_run()

    assert student.call("GET", f"/runs/{run['id']}/points") == build_track()["points"]
    assert student.call("GET", f"/runs/{run['id']}/events") == run["events"]
    assert student.call("GET", f"/runs/{run['id']}/analysis") == build_analysis()


def test_run_without_a_track_has_an_empty_one(student: ApiClient) -> None:
    student.put_run(RUN_ID, build_run(source="manual"), 0).raise_for_status()

    assert student.call("GET", f"/runs/{RUN_ID}/track")["points"] == []


def test_run_is_invisible_until_its_track_is_whole(student: ApiClient) -> None:
    student.put_run(RUN_ID, build_run(), 2, UPLOAD_ID)

    status = student.put_batch(RUN_ID, UPLOAD_ID, 1, build_track()).json()

    assert status == {"missingBatchIndexes": [0], "run": None}
    assert student.send("GET", f"/runs/{RUN_ID}").status_code == 404


def test_repeated_metadata_resumes_the_upload(student: ApiClient) -> None:
    student.put_run(RUN_ID, build_run(), 3, UPLOAD_ID)
    student.put_batch(RUN_ID, UPLOAD_ID, 1, build_track())

    status = student.put_run(RUN_ID, build_run(), 3, UPLOAD_ID).json()

    assert status["missingBatchIndexes"] == [0, 2]


def test_repeating_a_committed_upload_changes_nothing(student: ApiClient) -> None:
    run = student.upload_run(run_id=RUN_ID, upload_id=UPLOAD_ID)

    assert student.upload_run(run_id=RUN_ID, upload_id=UPLOAD_ID) == run
    assert student.put_batch(RUN_ID, UPLOAD_ID, 0, build_track(9)).json()["run"] == run


def test_edit_without_batches_keeps_the_track(student: ApiClient) -> None:
    run = student.upload_run()

    edited_run = student.put_run(run["id"], {**run, "notes": "Second drop"}).json()["run"]

    assert (edited_run["notes"], edited_run["revision"]) == ("Second drop", 2)
    assert student.download_track(run["id"]) == build_track()


@pytest.mark.parametrize(("min_revision", "expected_revision"), [(1, 2), (7, 7)])
def test_version_gets_at_least_min_revision(
    student: ApiClient, min_revision: int, expected_revision: int
) -> None:
    run = student.upload_run()
    body = {"uploadId": UPLOAD_ID, "run": run, "batchCount": 1, "minRevision": min_revision}
    student.send("PUT", f"/runs/{run['id']}", body).raise_for_status()

    status = student.put_batch(run["id"], UPLOAD_ID, 0, build_track()).json()

    assert status["run"]["revision"] == expected_revision


def test_unfinished_edit_leaves_the_previous_version(student: ApiClient) -> None:
    run = student.upload_run()
    student.put_run(run["id"], {**run, "notes": "Corrected"}, 2, UPLOAD_ID)

    student.put_batch(run["id"], UPLOAD_ID, 0, build_track(9))

    assert student.call("GET", f"/runs/{run['id']}") == run
    assert student.download_track(run["id"]) == build_track()


def test_new_track_replaces_the_previous_one(student: ApiClient, context: AppContext) -> None:
    run = student.upload_run()

    edited_run = student.upload_run(run, build_track(9), run["id"])

    assert edited_run["trackId"] != run["trackId"]
    assert student.download_track(run["id"]) == build_track(9)
    assert count_rows(context, TrackBatch) == 1


def test_edit_of_a_stale_revision_is_refused(student: ApiClient) -> None:
    run = student.upload_run()
    student.put_run(run["id"], {**run, "notes": "From the tablet"})

    response = student.put_run(run["id"], {**run, "notes": "From the phone"})

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")


def test_upload_id_of_the_current_track_cannot_be_reused(student: ApiClient) -> None:
    run = student.upload_run(upload_id=UPLOAD_ID)
    edited_run = student.put_run(run["id"], run).json()["run"]

    assert student.put_run(run["id"], edited_run, 2, UPLOAD_ID).json()["field"] == "uploadId"


def test_run_can_be_uploaded_in_each_state_in_turn(student: ApiClient) -> None:
    states = ["draft", "recording", "recorded", "analysed", "recorded", "rejected", "accepted"]
    for revision, state in enumerate(states):
        analysis = None if state in states[:3] else build_analysis()
        run = build_run(state=state, analysis=analysis, revision=revision)

        assert student.put_run(RUN_ID, run).json()["run"]["state"] == state


@pytest.mark.parametrize("state", ["draft", "recording"])
def test_analysed_run_cannot_return_to_an_earlier_stage(student: ApiClient, state: str) -> None:
    run = student.upload_run()

    response = student.put_run(run["id"], {**run, "state": state, "analysis": None})

    assert (response.status_code, response.json()["code"]) == (409, "invalid_state")


def test_calibration_must_be_uploaded_first(student: ApiClient) -> None:
    response = student.put_run(RUN_ID, build_run(calibrationId=str(uuid4())), 0)

    assert (response.status_code, response.json()["field"]) == (422, "run.calibrationId")


def test_unreadable_calibration_is_unlinked(student: ApiClient, other_user: ApiClient) -> None:
    run = student.upload_run(build_run(calibrationId=other_user.upload_calibration()))

    assert run["calibrationId"] is None


def test_batch_beyond_the_declared_count_is_refused(student: ApiClient) -> None:
    student.put_run(RUN_ID, build_run(), 1, UPLOAD_ID)

    assert student.put_batch(RUN_ID, UPLOAD_ID, 1, build_track()).json()["field"] == "batchIndex"


def test_abandoned_upload_is_purged(student: ApiClient, context: AppContext) -> None:
    run = student.upload_run()
    student.put_run(run["id"], run, 2, UPLOAD_ID)
    student.put_batch(run["id"], UPLOAD_ID, 0, build_track(9))

    with advance_time(days=8):
        run_purge_tasks(context)

    assert count_rows(context, TrackBatch) == 1
    assert student.download_track(run["id"]) == build_track()


def test_edit_of_an_unknown_run_must_bring_its_track(student: ApiClient) -> None:
    assert student.put_run(RUN_ID, build_run(revision=2)).status_code == 404
    assert student.upload_run(build_run(revision=2), run_id=RUN_ID)["pointCount"] == 3


def test_id_of_another_users_run_is_named_as_the_cause(
    student: ApiClient, other_user: ApiClient
) -> None:
    other_user.upload_run(run_id=RUN_ID)

    assert student.put_run(RUN_ID, build_run(), 0).json()["field"] == "runId"


def test_run_holds_at_most_ten_references(student: ApiClient) -> None:
    path = f"/runs/{student.upload_run()['id']}/references"

    responses = [student.send("PUT", f"{path}/{uuid4()}", build_reference()) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [409]
