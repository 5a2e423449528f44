"""Presets, simulations and calibrations."""

from uuid import uuid4

import pytest

from tests.support.responses import get_error
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_calibration, build_preset, build_run, build_simulation

RESOURCE_ID = str(uuid4())

for_each_resource = pytest.mark.parametrize(
    ("path", "body"), [("/presets", build_preset()), ("/simulations", build_simulation())]
)


@for_each_resource
def test_repeated_upload_stores_one_copy(student: ApiClient, path: str, body: JsonObject) -> None:
    for _ in range(2):
        student.call("PUT", f"{path}/{RESOURCE_ID}", body)

    assert student.call("GET", path)["items"] == [{**body, "id": RESOURCE_ID}]


@for_each_resource
def test_deleted_resource_never_comes_back(student: ApiClient, path: str, body: JsonObject) -> None:
    student.call("PUT", f"{path}/{RESOURCE_ID}", body)
    student.call("DELETE", f"{path}/{RESOURCE_ID}")

    assert get_error(student.send("PUT", f"{path}/{RESOURCE_ID}", body)) == (410, "deleted")


@for_each_resource
def test_pages_cover_the_list_once(student: ApiClient, path: str, body: JsonObject) -> None:
    ids = {student.call("PUT", f"{path}/{uuid4()}", body)["id"] for _ in range(3)}

    first_page = student.call("GET", path, limit=2)
    last_page = student.call("GET", path, limit=2, cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in first_page["items"] + last_page["items"]) == sorted(ids)
    assert last_page["nextCursor"] is None


def test_later_preset_edit_wins_whichever_arrives_last(student: ApiClient) -> None:
    path = f"/presets/{RESOURCE_ID}"
    student.call("PUT", path, build_preset(name="Later", updatedAt="2026-03-03T00:00:00.000Z"))

    assert student.call("PUT", path, build_preset(name="Earlier"))["name"] == "Later"


def test_editing_a_preset_leaves_its_runs_unchanged(student: ApiClient) -> None:
    preset = student.call("PUT", f"/presets/{RESOURCE_ID}", build_preset())
    run = student.upload_run(build_run(params={**preset["params"], "liquidId": RESOURCE_ID}))

    preset["liquid"]["densityKgM3"] = 900
    student.call("PUT", f"/presets/{RESOURCE_ID}", preset)

    assert student.call("GET", f"/runs/{run['id']}") == run


def test_calibration_never_changes(student: ApiClient) -> None:
    path = f"/calibrations/{RESOURCE_ID}"
    calibration = student.call("PUT", path, build_calibration())

    assert student.call("PUT", path, {**build_calibration(), "quality": 0.1}) == calibration


def test_calibration_in_use_cannot_be_deleted(student: ApiClient) -> None:
    calibration_id = student.upload_calibration()
    student.upload_run(build_run(calibrationId=calibration_id))

    assert student.send("DELETE", f"/calibrations/{calibration_id}").status_code == 409


def test_deleting_a_calibration_removes_its_media(student: ApiClient) -> None:
    calibration_id = student.upload_calibration()
    key = student.upload_media(calibration_id, b"image", "referenceImage")

    student.call("DELETE", f"/calibrations/{calibration_id}")

    assert student.send("GET", f"/media/{key}").status_code == 404
