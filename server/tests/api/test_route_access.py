"""Walks every operation in openapi.json."""

import json

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.api.route_rules import ROUTE_RULES, Access
from tests.api.sample_resources import SampleResources, restore_snapshot, take_snapshot
from tests.support.workstations import create_workstation
from viscope.context import AppContext
from viscope_dev.api_client import ApiClient


def test_openapi_file_is_current(shared_app: FastAPI) -> None:
    assert shared_app.openapi() == OPENAPI_DOCUMENT, "Run: npm run generate:api"


def test_every_operation_has_one_rule() -> None:
    assert sorted(operation.name for operation in OPERATIONS) == sorted(ROUTE_RULES)


def test_each_rule_holds_a_valid_request(
    client: TestClient, context: AppContext, resources: SampleResources, subtests: pytest.Subtests
) -> None:
    """Otherwise a refusal in the other tests would prove nothing about access."""
    snapshot = take_snapshot(context)
    for operation in OPERATIONS:
        request = operation.build_request(resources)

        response = operation.send(client, request, operation.get_owner_token(resources))

        with subtests.test(operation.name):
            expected = operation.rule.refusal_status
            assert response.status_code == expected if expected else response.is_success
        if operation.method != "GET":
            restore_snapshot(context, snapshot)


def test_missing_or_invalid_token_gets_401(
    client: TestClient, resources: SampleResources, subtests: pytest.Subtests
) -> None:
    for operation in OPERATIONS:
        if operation.rule.access != Access.PUBLIC:
            request = operation.build_request(resources)
            token_of_other_kind = (
                resources.classroom.host.token if operation.is_paired else resources.pairing_token
            )

            responses = [operation.send(client, request, t) for t in (None, token_of_other_kind)]

            with subtests.test(operation.name):
                assert [response.status_code for response in responses] == [401, 401]


def test_another_users_id_gets_404_and_changes_nothing(
    context: AppContext,
    resources: SampleResources,
    other_user: ApiClient,
    subtests: pytest.Subtests,
) -> None:
    pairing_token = create_workstation(other_user).pairing_token
    snapshot = take_snapshot(context)
    for operation in OPERATIONS:
        if operation.rule.access in (Access.RESOURCE, Access.PAIRED_RESOURCE):
            token = pairing_token if operation.is_paired else other_user.account.token

            response = operation.send(other_user.http, operation.build_request(resources), token)

            with subtests.test(operation.name):
                assert response.status_code == 404
    assert take_snapshot(context) == snapshot


def test_callers_own_routes_reveal_nothing_of_others(
    context: AppContext,
    resources: SampleResources,
    other_user: ApiClient,
    subtests: pytest.Subtests,
) -> None:
    pairing_token = create_workstation(other_user).pairing_token
    host = resources.classroom.host
    private_values = [*resources.ids.values(), str(host.id), host.email, "Teacher"]
    snapshot = take_snapshot(context)
    for operation in OPERATIONS:
        if operation.rule.access in (Access.CALLER, Access.PAIRED_CALLER):
            token = pairing_token if operation.is_paired else other_user.account.token
            request = operation.build_request(resources)

            response = operation.send(other_user.http, request, token)

            with subtests.test(operation.name):
                assert response.is_success
                unknown_values = [v for v in private_values if v not in json.dumps(request)]
                assert [value for value in unknown_values if value in response.text] == []
            if operation.method != "GET":
                restore_snapshot(context, snapshot)
