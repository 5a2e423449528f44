from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from tests.support.classroom import Classroom, read_json


def test_creator_manages_a_new_school(client: TestClient, classroom: Classroom) -> None:
    body = {"kind": "school", "name": "Chemistry"}
    school = read_json(
        client.post("/organizations", json=body, headers=classroom.non_member.headers)
    )

    assert school["canManage"]
    assert [member["isAdmin"] for member in school["members"]] == [True]


def test_joining_a_room_makes_a_class_member(client: TestClient, classroom: Classroom) -> None:
    organizations = client.get("/organizations", headers=classroom.participant.headers).json()

    assert [(row["name"], row["isMember"], row["canManage"]) for row in organizations] == [
        ("Physics 1B", True, False),
        ("School of Physics", False, False),
    ]


def test_only_admins_see_the_members(client: TestClient, classroom: Classroom) -> None:
    url = f"/organizations/{classroom.class_id}"

    assert client.get(url, headers=classroom.participant.headers).json()["members"] == []
    assert len(client.get(url, headers=classroom.admin.headers).json()["members"]) == 3
    assert client.get(url, headers=classroom.non_member.headers).status_code == 404


def test_adding_a_class_needs_school_membership(client: TestClient, classroom: Classroom) -> None:
    body = {"kind": "class", "name": "Physics 2", "parentId": classroom.school_id}
    statuses = [
        client.post("/organizations", json=body, headers=account.headers).status_code
        for account in (classroom.admin, classroom.participant, classroom.non_member)
    ]

    assert statuses == [201, 403, 404]


def test_a_class_cannot_contain_a_class(client: TestClient, classroom: Classroom) -> None:
    body = {"kind": "class", "name": "Group A", "parentId": classroom.class_id}

    assert (
        client.post("/organizations", json=body, headers=classroom.host.headers).status_code == 404
    )


def test_an_unknown_email_is_named(client: TestClient, classroom: Classroom) -> None:
    response = client.post(
        f"/organizations/{classroom.class_id}/members",
        json={"email": "nobody@example.com", "isAdmin": False},
        headers=classroom.host.headers,
    )

    assert (response.json()["code"], response.json()["field"]) == ("unknown_email", "email")


def test_a_member_may_leave_but_not_remove_others(client: TestClient, classroom: Classroom) -> None:
    url, headers = f"/organizations/{classroom.class_id}/members", classroom.participant.headers

    assert client.delete(f"{url}/{classroom.observer.id}", headers=headers).status_code == 403
    assert client.delete(f"{url}/{classroom.participant.id}", headers=headers).status_code == 204


def test_one_admin_remains_when_two_resign_at_once(
    client: TestClient, classroom: Classroom
) -> None:
    url = f"/organizations/{classroom.school_id}/members"

    with ThreadPoolExecutor() as pool:
        responses = pool.map(
            lambda account: client.delete(f"{url}/{account.id}", headers=account.headers),
            [classroom.host, classroom.admin],
        )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_only_an_empty_organization_is_deleted(client: TestClient, classroom: Classroom) -> None:
    headers = classroom.host.headers
    body = {"kind": "class", "name": "Physics 2", "parentId": classroom.school_id}
    empty_id = read_json(client.post("/organizations", json=body, headers=headers))["id"]
    statuses = [
        client.delete(f"/organizations/{organization_id}", headers=headers).status_code
        for organization_id in (classroom.school_id, classroom.class_id, empty_id)
    ]

    assert statuses == [409, 409, 204]
