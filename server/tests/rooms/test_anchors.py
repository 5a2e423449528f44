from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.classroom import Classroom, Json, read_json, upload_calibration
from viscope_dev.payloads import build_conditions
from viscope_dev.realtime_payloads import DEVICE_ID, JPEG_BASE64

NEEDS_REVIEW: Json = {"result": "needsReview", "confidence": 0.58, "reasons": ["lighting"]}


def report_needs_review(classroom: Classroom, **overrides: object) -> str:
    """Returns the path of the participant's restore state."""
    room = read_json(classroom.report_restore(classroom.participant, **NEEDS_REVIEW | overrides))
    return f"/restore-states/{room['restoreStates'][-1]['id']}"


def test_a_participant_sets_the_first_anchor_and_is_aligned(classroom: Classroom) -> None:
    assert classroom.get_detail(classroom.participant)["recordingBlock"] == "noAnchor"

    room = read_json(classroom.submit_anchor(classroom.participant))

    assert room["anchor"]["conditions"] == build_conditions()
    assert classroom.arm(classroom.participant).status_code == 204


def test_members_read_the_anchor_calibration(classroom: Classroom) -> None:
    room = read_json(classroom.submit_anchor(classroom.host))
    url = f"/calibrations/{room['anchor']['calibration']['id']}"

    assert classroom.client.get(url, headers=classroom.observer.headers).status_code == 200
    assert classroom.client.get(url, headers=classroom.non_member.headers).status_code == 404


def test_a_calibration_of_low_quality_is_refused(classroom: Classroom) -> None:
    assert classroom.submit_anchor(classroom.host, quality=0.59).status_code == 422


def test_an_unreadable_calibration_is_refused(classroom: Classroom) -> None:
    calibration_id = upload_calibration(classroom.client, classroom.non_member)
    body = {
        "calibrationId": calibration_id,
        "conditions": build_conditions(),
        "deviceId": DEVICE_ID,
    }

    assert classroom.request(classroom.host, "PUT", "/anchor", body).status_code == 404


def test_a_replacement_waits_for_the_host(classroom: Classroom) -> None:
    classroom.align_members()
    anchor = classroom.get_detail()["anchor"]
    room = read_json(classroom.submit_anchor(classroom.participant))
    assert (room["anchor"], room["pendingApprovalCount"]) == (anchor, 1)

    approval = {"calibrationId": room["anchorProposal"]["calibration"]["id"]}
    approved = classroom.request(
        classroom.host, "POST", "/anchor-proposal/approval", approval
    ).json()

    assert (approved["anchor"], approved["anchorProposal"]) == (room["anchorProposal"], None)
    assert classroom.arm(classroom.participant).status_code == 204
    assert classroom.arm(classroom.host).json()["code"] == "not_aligned"


def test_its_author_withdraws_a_proposal(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)
    classroom.submit_anchor(classroom.participant)

    room = read_json(classroom.request(classroom.participant, "DELETE", "/anchor-proposal"))

    assert (room["anchorProposal"], room["anchor"]["setBy"]["displayName"]) == (None, "Teacher")


def test_a_closed_room_takes_no_anchor(classroom: Classroom) -> None:
    classroom.request(classroom.host, "PATCH", body={"state": "closed"})

    assert classroom.submit_anchor(classroom.host).json()["code"] == "room_closed"


def test_a_superseded_proposal_is_not_approved(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)
    seen_proposal = read_json(classroom.submit_anchor(classroom.participant))["anchorProposal"]
    classroom.submit_anchor(classroom.participant)

    approval = {"calibrationId": seen_proposal["calibration"]["id"]}
    response = classroom.request(classroom.host, "POST", "/anchor-proposal/approval", approval)

    assert response.json()["code"] == "anchor_changed"


def test_of_two_first_anchors_one_becomes_a_proposal(classroom: Classroom) -> None:
    classroom.join(classroom.non_member)

    with ThreadPoolExecutor() as pool:
        list(pool.map(classroom.submit_anchor, [classroom.participant, classroom.non_member]))

    room = classroom.get_detail()
    assert room["anchor"]["setBy"] != room["anchorProposal"]["setBy"]


def test_needs_review_blocks_only_its_device_until_the_host_confirms(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)
    classroom.report_restore(classroom.participant, deviceId="tablet")
    path = report_needs_review(classroom)
    assert classroom.arm(classroom.participant).json()["code"] == "not_aligned"
    assert classroom.arm(classroom.participant, "tablet").status_code == 204

    classroom.request(classroom.host, "POST", f"{path}/confirmation")

    assert classroom.arm(classroom.participant).status_code == 204


def test_recalibrating_by_hand_unblocks_the_device(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)

    report_needs_review(classroom, isRecalibrated=True)

    assert classroom.arm(classroom.participant).status_code == 204


def test_a_confirmation_does_not_cover_a_later_attempt(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)
    classroom.request(classroom.host, "POST", f"{report_needs_review(classroom)}/confirmation")

    report_needs_review(classroom)

    assert classroom.arm(classroom.participant).json()["code"] == "not_aligned"


def test_a_failed_restore_cannot_be_confirmed(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)
    path = report_needs_review(classroom, result="failed")

    assert classroom.request(classroom.host, "POST", f"{path}/confirmation").status_code == 409


@pytest.mark.parametrize("reason", ["benchFeatureless", "benchDiffers", "matchAmbiguous"])
def test_an_unrecognised_bench_cannot_be_confirmed(classroom: Classroom, reason: str) -> None:
    classroom.submit_anchor(classroom.host)
    path = report_needs_review(classroom, reasons=[reason, "lightingChanged"])

    assert classroom.request(classroom.host, "POST", f"{path}/confirmation").status_code == 409
    assert classroom.arm(classroom.participant).json()["code"] == "not_aligned"


@pytest.mark.parametrize(("reason", "expected_count"), [("lighting", 1), ("benchDiffers", 0)])
def test_only_a_confirmable_restore_waits_for_the_host(
    classroom: Classroom, reason: str, expected_count: int
) -> None:
    classroom.submit_anchor(classroom.host)

    report_needs_review(classroom, reasons=[reason])

    assert classroom.get_detail()["pendingApprovalCount"] == expected_count


def test_a_member_keeps_the_states_of_the_five_latest_devices(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)

    for device_id in "abcdef":
        classroom.report_restore(classroom.participant, deviceId=device_id)

    device_ids = [state["deviceId"] for state in classroom.get_detail()["restoreStates"]]
    assert device_ids == [DEVICE_ID, *"bcdef"]


def test_the_host_sees_what_the_device_saw(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)
    path = report_needs_review(classroom, liveImageBase64=JPEG_BASE64)

    assert classroom.request(classroom.host, "GET", f"{path}/image").json() == {
        "jpegBase64": JPEG_BASE64
    }


def test_exact_needs_a_confidence_of_0_8(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)

    assert classroom.report_restore(classroom.participant, confidence=0.79).status_code == 422


def test_a_restore_against_another_anchor_is_refused(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.host)

    response = classroom.report_restore(classroom.participant, calibrationId=str(uuid4()))

    assert response.json()["code"] == "anchor_changed"
