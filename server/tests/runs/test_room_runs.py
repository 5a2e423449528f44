from uuid import uuid4

import pytest

from tests.support.classroom import Classroom
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_reference, build_run, build_view

ACTIONS = ("read", "video", "calibration", "view", "reference", "edit", "review", "delete")
EXPECTED_STATUS_CODES = {
    "participant": (200, 200, 200, 204, 204, 200, 403, 204),
    "host": (200, 200, 200, 204, 204, 403, 200, 204),
    "observer": (200, 200, 200, 204, 403, 403, 403, 403),
    "admin": (200, 200, 200, 403, 403, 403, 403, 403),
    "non_member": (404, 404, 404, 404, 404, 404, 404, 404),
}


@pytest.mark.parametrize("role", EXPECTED_STATUS_CODES)
def test_role_decides_each_action_on_a_participants_run(
    participant: ApiClient, classroom: Classroom, role: str
) -> None:
    calibration_id = participant.upload_calibration()
    run = participant.upload_run(build_run(roomId=classroom.id, calibrationId=calibration_id))
    video_key = participant.upload_media(run["id"], b"video")
    caller = ApiClient(classroom.client, getattr(classroom, role))
    path = f"/runs/{run['id']}"

    responses = [
        caller.send("GET", path),
        caller.send("GET", f"/media/{video_key}"),
        caller.send("GET", f"/calibrations/{calibration_id}"),
        caller.send("PUT", f"{path}/views/{uuid4()}", build_view()),
        caller.send("PUT", f"{path}/references/{uuid4()}", build_reference()),
        caller.put_run(run["id"], run),
        caller.review_run(run),
        caller.send("DELETE", path),
    ]

    actual = dict(zip(ACTIONS, (response.status_code for response in responses), strict=True))
    assert actual == dict(zip(ACTIONS, EXPECTED_STATUS_CODES[role], strict=True))


def test_run_names_its_room_and_the_callers_rights(
    host: ApiClient, classroom: Classroom, room_run: JsonObject
) -> None:
    run = host.call("GET", f"/runs/{room_run['id']}")

    assert (run["roomName"], run["taskId"]) == ("Bench 1", classroom.task_id)
    assert (run["canReview"], room_run["canReview"]) == (True, False)


def test_run_credits_the_rooms_participants(host: ApiClient, classroom: Classroom) -> None:
    run = host.upload_run(build_run(roomId=classroom.id))

    assert run["coAuthors"] == [{"id": str(classroom.participant.id), "displayName": "Student 1"}]


@pytest.mark.parametrize(
    ("method", "path", "body"), [("POST", "/leave", None), ("PATCH", "", {"state": "closed"})]
)
def test_run_uploads_after_its_room_has_paused_or_closed(
    participant: ApiClient, classroom: Classroom, method: str, path: str, body: JsonObject | None
) -> None:
    classroom.request(classroom.host, method, path, body).raise_for_status()

    assert participant.upload_run(build_run(roomId=classroom.id))["roomId"] == classroom.id


def test_run_that_the_room_refuses_becomes_solo(observer: ApiClient, classroom: Classroom) -> None:
    assert observer.upload_run(build_run(roomId=classroom.id))["roomId"] is None


def test_removed_member_keeps_a_run_made_on_the_shared_anchor(
    participant: ApiClient, classroom: Classroom
) -> None:
    anchor_id = classroom.submit_anchor(classroom.host).json()["anchor"]["calibration"]["id"]
    classroom.request(classroom.host, "DELETE", f"/members/{classroom.participant.id}")

    run = participant.upload_run(build_run(roomId=classroom.id, calibrationId=anchor_id))

    assert (run["roomId"], run["pointCount"]) == (None, 3)


def test_removed_member_no_longer_reads_the_rooms_runs(
    observer: ApiClient, classroom: Classroom, room_run: JsonObject
) -> None:
    classroom.request(classroom.host, "DELETE", f"/members/{classroom.observer.id}")

    assert observer.call("GET", "/runs")["items"] == []


def test_submission_clears_self_acceptance(participant: ApiClient, classroom: Classroom) -> None:
    run = participant.upload_run(build_run(state="accepted"))
    submission = {"roomId": classroom.id, "revision": run["revision"]}

    submitted_run = participant.call("POST", f"/runs/{run['id']}/submit", submission)

    assert (submitted_run["roomId"], submitted_run["state"]) == (classroom.id, "analysed")


def test_submitted_run_leads_with_the_tasks_result(
    participant: ApiClient, classroom: Classroom
) -> None:
    run = participant.upload_run(build_run(leadingResult="dragCorrected"))
    submission = {"roomId": classroom.id, "revision": run["revision"]}

    submitted_run = participant.call("POST", f"/runs/{run['id']}/submit", submission)

    assert submitted_run["leadingResult"] == "ladenburg"


def test_observer_cannot_submit_a_run(observer: ApiClient, classroom: Classroom) -> None:
    run = observer.upload_run()
    submission = {"roomId": classroom.id, "revision": run["revision"]}

    assert observer.send("POST", f"/runs/{run['id']}/submit", submission).status_code == 403


def test_edit_cannot_take_a_run_out_of_its_room(
    participant: ApiClient, room_run: JsonObject
) -> None:
    status = participant.put_run(room_run["id"], {**room_run, "roomId": None}).json()

    assert status["run"]["roomId"] == room_run["roomId"]
