"""Replaces one part of each operation's valid request with an unexpected value.

The examples are the same on every run. `--hypothesis-profile=thorough` tries many more.
"""

import math

import pytest
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from tests.api.operations import OPERATIONS, Operation
from tests.api.sample_resources import SampleResources, Snapshot, restore_snapshot, take_snapshot
from tests.support.json_paths import JsonPath, list_paths, replace_value
from viscope.context import AppContext

EDGE_VALUES: list[object] = [
    *[None, True, [], {}, [[]], [None] * 3_000, {"": {}}],
    *[0, -1, 2**31, 2**63, 10**400, 5e-324, 1.7e308, -1.7e308, math.nan, math.inf],
    *["", " ", "\x00", "\ud800", "%_\\'\"", "a\r\nBcc: b@example.com", "甘" * 90, "x" * 20_000],
    *["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00", "9999-12-31", "0" * 32],
]
UNEXPECTED_VALUES = st.sampled_from(EDGE_VALUES) | st.one_of(st.text(), st.floats(), st.integers())
# What was accepted must also be readable.
READ_PATHS = ["/changes", "/rooms/{roomId}"]


def check_operation(
    client: TestClient,
    context: AppContext,
    resources: SampleResources,
    snapshot: Snapshot,
    operation: Operation,
) -> None:
    valid_request = operation.build_request(resources)
    paths = [path for path in list_paths(valid_request) if len(path) > 1 or path == ("body",)]
    if operation.rule.body is None:
        paths.remove(("body",))
    if not paths:
        return

    @given(st.sampled_from(paths), UNEXPECTED_VALUES)
    def check_request(path: JsonPath, value: object) -> None:
        request = replace_value(valid_request, path, value)

        response = operation.send(client, request, operation.get_owner_token(resources))

        assert response.status_code < 500
        if response.is_success and operation.method not in ("GET", "HEAD"):
            for read_path in READ_PATHS:
                url = read_path.format(**resources.ids)
                assert client.get(url, headers=resources.classroom.host.headers).status_code < 500
            restore_snapshot(context, snapshot)

    check_request()


def test_no_request_causes_a_server_error(
    client: TestClient, context: AppContext, resources: SampleResources, subtests: pytest.Subtests
) -> None:
    snapshot = take_snapshot(context)
    for operation in OPERATIONS:
        with subtests.test(operation.name):
            check_operation(client, context, resources, snapshot, operation)
