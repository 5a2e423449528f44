from fastapi.testclient import TestClient

from tests.support.accounts import AccountFactory
from tests.support.classroom import Classroom, read_json
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_run
from viscope_dev.realtime_payloads import TASK_FIELDS


def get_statuses(classroom: Classroom) -> dict[str, str]:
    task = ApiClient(classroom.client, classroom.host).call("GET", f"/tasks/{classroom.task_id}")
    return {row["displayName"]: row["status"] for row in task["submissions"]}


def test_an_edit_reaches_the_rooms_of_the_task(client: TestClient, classroom: Classroom) -> None:
    fields = TASK_FIELDS | {"dueDate": None, "conditions": None, "leadingResult": "dragCorrected"}

    read_json(
        client.put(f"/tasks/{classroom.task_id}", json=fields, headers=classroom.admin.headers)
    )

    assert fields.items() <= classroom.get_detail(classroom.participant)["task"].items()


def test_a_student_reads_but_does_not_manage(client: TestClient, classroom: Classroom) -> None:
    student, path = ApiClient(client, classroom.participant), f"/tasks/{classroom.task_id}"
    creation = TASK_FIELDS | {"classId": classroom.class_id}

    assert [task["canManage"] for task in student.call("GET", "/tasks")] == [False]
    assert student.call("GET", path)["submissions"] == []
    assert student.send("PUT", path, TASK_FIELDS).status_code == 403
    assert student.send("POST", "/tasks", creation).status_code == 403


def test_a_student_sees_only_joined_rooms_of_the_task(
    client: TestClient, classroom: Classroom
) -> None:
    path = f"/tasks/{classroom.task_id}"
    ApiClient(client, classroom.host).call("POST", f"{path}/rooms", {"names": ["Bench 2"]})

    task = ApiClient(client, classroom.participant).call("GET", path)

    assert [room["name"] for room in task["rooms"]] == ["Bench 1"]


def test_only_a_task_without_rooms_is_deleted(client: TestClient, classroom: Classroom) -> None:
    teacher = ApiClient(client, classroom.host)
    unused_task = teacher.call("POST", "/tasks", TASK_FIELDS | {"classId": classroom.class_id})

    assert teacher.send("DELETE", f"/tasks/{classroom.task_id}").json()["code"] == "not_empty"
    assert teacher.send("DELETE", f"/tasks/{unused_task['id']}").status_code == 204


def test_a_run_counts_for_its_owner_and_co_authors(
    client: TestClient, classroom: Classroom, create_account: AccountFactory
) -> None:
    classroom.join(create_account("Student 3"))

    ApiClient(client, classroom.participant).upload_run(build_run(roomId=classroom.id))

    assert classroom.get_detail()["pendingReviewCount"] == 1
    assert get_statuses(classroom) == {
        "Student 1": "submitted",
        "Student 2": "notSubmitted",
        "Student 3": "submitted",
    }


def test_the_status_follows_the_best_run(client: TestClient, classroom: Classroom) -> None:
    student, teacher = ApiClient(client, classroom.participant), ApiClient(client, classroom.host)

    teacher.review_run(student.upload_run(build_run(roomId=classroom.id)), "rejected")
    assert get_statuses(classroom)["Student 1"] == "rejected"

    teacher.review_run(student.upload_run(build_run(roomId=classroom.id)), "accepted")
    assert get_statuses(classroom)["Student 1"] == "accepted"


def test_a_school_admin_in_a_room_is_not_listed_as_a_student(classroom: Classroom) -> None:
    classroom.join(classroom.admin, "observer")

    assert get_statuses(classroom).keys() == {"Student 1", "Student 2"}
