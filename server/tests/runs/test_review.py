from uuid import uuid4

import pytest

from tests.support.classroom import Classroom
from tests.support.responses import get_error
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import (
    build_analysis,
    build_conditions,
    build_reference,
    build_run,
    build_track,
    build_view,
)


@pytest.fixture
def accepted_run(student: ApiClient) -> JsonObject:
    run: JsonObject = student.review_run(student.upload_run()).json()
    return run


def test_owner_accepts_a_solo_run(accepted_run: JsonObject) -> None:
    assert (accepted_run["state"], accepted_run["revision"]) == ("accepted", 2)


def test_run_without_an_analysis_cannot_be_reviewed(student: ApiClient) -> None:
    run = student.upload_run(build_run(state="recorded", analysis=None))

    assert get_error(student.review_run(run)) == (409, "invalid_state")


def test_acceptance_of_a_stale_revision_is_refused(student: ApiClient) -> None:
    run = student.upload_run()
    student.put_run(run["id"], {**run, "analysis": build_analysis(viscosityPaS=2)})

    assert get_error(student.review_run(run)) == (409, "stale_revision")


def test_repeated_review_succeeds(student: ApiClient, accepted_run: JsonObject) -> None:
    assert student.review_run({**accepted_run, "revision": 1}).json() == accepted_run


def test_acceptance_is_final(student: ApiClient, accepted_run: JsonObject) -> None:
    assert get_error(student.review_run(accepted_run, "rejected")) == (409, "run_accepted")


@pytest.mark.parametrize(
    "change",
    [
        {"params": {**build_conditions()["params"], "tempC": 25}},
        {"analysis": build_analysis(viscosityPaS=2)},
        {"window": {"startMs": 0, "endMs": 10}},
        {"state": "analysed"},
    ],
    ids=lambda change: next(iter(change)),
)
def test_acceptance_freezes_the_measurement(
    student: ApiClient, accepted_run: JsonObject, change: JsonObject
) -> None:
    response = student.put_run(accepted_run["id"], accepted_run | change)

    assert get_error(response) == (409, "run_accepted")


def test_acceptance_freezes_the_points(student: ApiClient, accepted_run: JsonObject) -> None:
    assert get_error(student.put_run(accepted_run["id"], accepted_run, 1)) == (409, "run_accepted")


def test_acceptance_freezes_the_calibration(student: ApiClient) -> None:
    calibration_id = student.upload_calibration()
    run = student.review_run(student.upload_run(build_run(calibrationId=calibration_id))).json()

    response = student.put_run(run["id"], {**run, "calibrationId": student.upload_calibration()})

    assert response.json()["run"]["calibrationId"] == calibration_id


def test_accepted_run_takes_notes_and_attachments(
    student: ApiClient, accepted_run: JsonObject
) -> None:
    path = f"/runs/{accepted_run['id']}"
    reference_id, view_id = str(uuid4()), str(uuid4())

    student.put_run(accepted_run["id"], {**accepted_run, "notes": "Final"}).raise_for_status()
    video_key = student.upload_media(accepted_run["id"], b"video")
    student.call("PUT", f"{path}/references/{reference_id}", build_reference())
    student.call("PUT", f"{path}/views/{view_id}", build_view())

    run = student.call("GET", path)
    assert (run["state"], run["notes"], run["video"]["key"]) == ("accepted", "Final", video_key)
    assert student.call("GET", f"{path}/attachments") == {
        "references": [{**build_reference(), "id": reference_id}],
        "views": [{**build_view(), "id": view_id, "recordedBy": run["ownerId"]}],
    }


def test_video_does_not_make_a_review_stale(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    participant.upload_media(room_run["id"], b"video")

    assert host.review_run(room_run).status_code == 200


def test_acceptance_wins_over_a_replayed_edit(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    host.review_run(room_run)

    assert get_error(participant.put_run(room_run["id"], room_run)) == (409, "run_accepted")


def test_acceptance_wins_over_an_edit_that_is_under_way(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    upload_id = str(uuid4())
    participant.put_run(room_run["id"], room_run, 1, upload_id)
    host.review_run(room_run)

    response = participant.put_batch(room_run["id"], upload_id, 0, build_track(9))

    assert get_error(response) == (409, "run_accepted")
    assert host.download_track(room_run["id"]) == build_track()


def test_correcting_a_rejected_run_resubmits_it(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    rejected_run = host.review_run(room_run, "rejected", comment="Check the diameter").json()

    run = participant.put_run(room_run["id"], {**rejected_run, "state": "analysed"}).json()["run"]

    assert (run["state"], run["reviewComment"]) == ("analysed", None)


def test_owner_cannot_rewrite_the_hosts_comment(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    rejected_run = host.review_run(room_run, "rejected", comment="Check the diameter").json()

    status = participant.put_run(room_run["id"], {**rejected_run, "reviewComment": "Fine"}).json()

    assert status["run"]["reviewComment"] == "Check the diameter"


def test_participant_cannot_accept_by_upload(
    participant: ApiClient, classroom: Classroom, room_run: JsonObject
) -> None:
    new_run = build_run(roomId=classroom.id, state="accepted")

    assert participant.put_run(str(uuid4()), new_run, 0).status_code == 403
    assert participant.put_run(room_run["id"], {**room_run, "state": "accepted"}).status_code == 403


def test_bulk_review_reports_each_failure(
    host: ApiClient, participant: ApiClient, classroom: Classroom, room_run: JsonObject
) -> None:
    stale_run = {**participant.upload_run(build_run(roomId=classroom.id)), "revision": 0}
    solo_run = participant.upload_run()

    result = host.call(
        "POST", "/reviews", {"decision": "accepted", "runs": [stale_run, room_run, solo_run]}
    )

    assert [(run["id"], run["state"]) for run in result["runs"]] == [(room_run["id"], "accepted")]
    assert [failure["code"] for failure in result["failures"]] == ["stale_revision", "not_found"]
