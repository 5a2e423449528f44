from dataclasses import replace
from uuid import uuid4

import pytest

from tests.api.operations import OPERATIONS
from tests.api.sample_resources import SampleResources
from tests.support.responses import get_error
from viscope.context import AppContext
from viscope.errors import QuotaExceededError
from viscope.models import metadata
from viscope.quotas import data_quota, dependencies
from viscope.quotas.measurement import build_ownership_conditions
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_preset, build_run, build_track

# A limit of their own bounds these for each user, or for each row that the quota counts.
UNMEASURED_TABLE_NAMES = {
    "auth_sessions",
    "database_restores",
    "id_reservations",
    "jobs",
    "media",
    "media_chunks",
    "organization_members",
    "presences",
    "rate_limit_windows",
    "room_anchors",
    "room_members",
    "run_co_authors",
    "sign_in_codes",
    "users",
    "workstations",
}
ROW_CREATING_OPERATION_NAMES = [
    "ask_question",
    "create_bench_rooms",
    "create_organization",
    "create_replay",
    "create_room",
    "create_task",
    "put_calibration",
    "put_preset",
    "put_reference",
    "put_replay_batch",
    "put_run",
    "put_simulation",
    "put_track_batch",
    "put_view",
    "report_restore",
]


def get_data_bytes(user: ApiClient) -> int:
    return int(user.call("GET", "/users/me/storage")["dataUsedBytes"])


def test_every_table_is_measured_or_bounded() -> None:
    measured_names = {model.__tablename__ for model in build_ownership_conditions(uuid4())}

    assert metadata.tables.keys() - measured_names == UNMEASURED_TABLE_NAMES


def test_full_quota_refuses_every_request_that_adds_rows(
    context: AppContext, resources: SampleResources, subtests: pytest.Subtests
) -> None:
    context.settings.data_quota_bytes = 1
    operations = {operation.name: operation for operation in OPERATIONS}
    for name in ROW_CREATING_OPERATION_NAMES:
        operation = operations[name]
        request, token = operation.build_request(resources), operation.get_owner_token(resources)

        response = operation.send(resources.classroom.client, request, token)

        with subtests.test(name):
            assert get_error(response) == (413, "quota_exceeded")


def test_unfinished_upload_counts_for_its_owner_only(
    student: ApiClient, other_user: ApiClient
) -> None:
    run_id, upload_id = str(uuid4()), str(uuid4())
    student.put_run(run_id, build_run(), 2, upload_id)

    student.put_batch(run_id, upload_id, 0, build_track(200))

    assert get_data_bytes(student) > 30_000
    assert get_data_bytes(other_user) == 0


def test_deletion_frees_the_quota(student: ApiClient, context: AppContext) -> None:
    run = student.upload_run(track=build_track(200))
    context.settings.data_quota_bytes = get_data_bytes(student)
    assert student.send("PUT", f"/presets/{uuid4()}", build_preset()).status_code == 413

    student.call("DELETE", f"/runs/{run['id']}")

    assert student.send("PUT", f"/presets/{uuid4()}", build_preset()).status_code == 200


def test_writes_of_another_process_count_from_the_next_measurement(
    student: ApiClient, context: AppContext, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(data_quota, "MAX_UNMEASURED_BYTES", 0)
    other_process_quota = data_quota.DataQuota(context.settings)
    with context.session_factory() as session:
        other_process_quota.check_write(session, student.account.id, body_bytes=0)
    student.upload_run(track=build_track(200))
    context.settings.data_quota_bytes = get_data_bytes(student)

    with context.session_factory() as session, pytest.raises(QuotaExceededError):
        other_process_quota.check_write(session, student.account.id, body_bytes=0)


def test_results_upload_although_the_media_quota_is_full(
    student: ApiClient, context: AppContext
) -> None:
    context.settings.storage_quota_bytes = 1

    assert student.upload_run()["pointCount"] == 3


def test_tombstones_are_rate_limited(student: ApiClient, monkeypatch: pytest.MonkeyPatch) -> None:
    limit = replace(dependencies.DELETIONS_PER_USER, max_count=1)
    monkeypatch.setattr(dependencies, "DELETIONS_PER_USER", limit)

    paths = ["/runs", "/runs", "/presets", "/simulations"]
    responses = [student.send("DELETE", f"{path}/{uuid4()}") for path in paths]

    assert [response.status_code for response in responses] == [204, 429, 429, 429]
