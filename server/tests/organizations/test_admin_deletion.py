from concurrent.futures import ThreadPoolExecutor

from tests.support.classroom import Classroom
from tests.support.database import count_rows
from tests.support.responses import get_error
from viscope.context import AppContext
from viscope.organizations.models import Organization
from viscope_dev.api_client import ApiClient


def create_school_with_class(admin: ApiClient) -> tuple[str, str]:
    school_id = admin.call("POST", "/organizations", {"kind": "school", "name": "Chemistry"})["id"]
    body = {"kind": "class", "name": "Chemistry 1", "parentId": school_id}
    return school_id, admin.call("POST", "/organizations", body)["id"]


def add_member(admin: ApiClient, organization_id: str, member: ApiClient, is_admin: bool) -> None:
    body = {"email": member.account.email, "isAdmin": is_admin}
    admin.call("POST", f"/organizations/{organization_id}/members", body)


def test_only_admin_of_a_class_with_students_keeps_the_account(
    student: ApiClient, other_user: ApiClient
) -> None:
    _, class_id = create_school_with_class(other_user)
    add_member(other_user, class_id, student, is_admin=False)
    run = other_user.upload_run()

    assert get_error(other_user.send("DELETE", "/users/me")) == (409, "last_admin")
    assert other_user.call("GET", "/runs")["items"] == [run]


def test_school_needs_an_admin_while_its_class_has_members(
    student: ApiClient, other_user: ApiClient
) -> None:
    school_id, class_id = create_school_with_class(other_user)
    add_member(other_user, class_id, student, is_admin=True)

    assert school_id in other_user.send("DELETE", "/users/me").json()["message"]


def test_another_admin_of_the_school_takes_over_its_classes(
    student: ApiClient, other_user: ApiClient
) -> None:
    school_id, class_id = create_school_with_class(other_user)
    add_member(other_user, school_id, student, is_admin=True)

    other_user.call("DELETE", "/users/me")

    assert student.call("GET", f"/organizations/{class_id}")["canManage"]


def test_organizations_without_other_members_are_deleted_with_their_admin(
    student: ApiClient, context: AppContext
) -> None:
    create_school_with_class(student)

    student.call("DELETE", "/users/me")

    assert count_rows(context, Organization) == 0


def test_one_admin_remains_when_two_delete_their_accounts_at_once(classroom: Classroom) -> None:
    with ThreadPoolExecutor() as pool:
        responses = pool.map(
            lambda account: classroom.client.delete("/users/me", headers=account.headers),
            [classroom.host, classroom.admin],
        )

    assert sorted(response.status_code for response in responses) == [204, 409]
