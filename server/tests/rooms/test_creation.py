import pytest
from fastapi.testclient import TestClient

from tests.support.accounts import AccountFactory
from tests.support.classroom import Classroom, read_json
from viscope_dev.payloads import build_conditions
from viscope_dev.realtime_payloads import NEW_ROOM


def test_one_request_creates_school_class_task_and_room(classroom: Classroom) -> None:
    room = classroom.get_detail()

    assert room["task"]["school"]["name"] == "School of Physics"
    assert room["task"]["schoolClass"]["name"] == "Physics 1B"
    assert room["task"]["conditions"] == build_conditions()
    assert (room["myRole"], room["host"]["displayName"]) == ("host", "Teacher")


@pytest.mark.parametrize(
    ("omitted_key", "expected_field"),
    [("newTask", "taskId"), ("newClassName", "classId"), ("newSchoolName", "schoolId")],
)
def test_a_missing_link_is_named_and_creates_nothing(
    client: TestClient, create_account: AccountFactory, omitted_key: str, expected_field: str
) -> None:
    headers = create_account().headers

    response = client.post("/rooms", json=NEW_ROOM | {omitted_key: None}, headers=headers)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)
    assert client.get("/organizations", headers=headers).json() == []


def test_linking_a_room_needs_class_membership(client: TestClient, classroom: Classroom) -> None:
    body = {"name": "Bench 2", "taskId": classroom.task_id}
    statuses = [
        client.post("/rooms", json=body, headers=account.headers).status_code
        for account in (classroom.participant, classroom.admin, classroom.non_member)
    ]

    assert statuses == [201, 201, 404]


def test_one_request_opens_a_room_for_each_bench(client: TestClient, classroom: Classroom) -> None:
    names = [f"Bench {number}" for number in range(2, 12)]

    rooms = client.post(
        f"/tasks/{classroom.task_id}/rooms", json={"names": names}, headers=classroom.host.headers
    ).json()

    assert [room["name"] for room in rooms] == names
    assert len({room["joinCode"] for room in rooms}) == len(names)


def test_the_list_puts_closed_rooms_last(client: TestClient, classroom: Classroom) -> None:
    headers = classroom.host.headers
    body = {"name": "Bench 2", "taskId": classroom.task_id}
    read_json(client.post("/rooms", json=body, headers=headers))
    client.patch(f"/rooms/{classroom.id}", json={"state": "closed"}, headers=headers)

    rooms = client.get("/rooms", headers=headers).json()

    assert [(room["name"], room["memberCount"]) for room in rooms] == [
        ("Bench 2", 1),
        ("Bench 1", 3),
    ]
