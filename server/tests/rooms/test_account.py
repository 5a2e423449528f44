from tests.support.classroom import Classroom
from viscope.context import AppContext
from viscope.users.membership_export import export_memberships
from viscope_dev.accounts import Account
from viscope_dev.api_client import ApiClient


def delete_account(classroom: Classroom, account: Account) -> None:
    ApiClient(classroom.client, account).call("DELETE", "/users/me")


def test_another_admin_takes_over_from_a_deleted_host(classroom: Classroom) -> None:
    delete_account(classroom, classroom.host)

    room = classroom.get_detail(classroom.admin)
    assert (room["myRole"], room["pauseReason"]) == ("host", "hostLeft")


def test_the_room_closes_when_its_class_has_no_member_left(
    classroom: Classroom, host: ApiClient
) -> None:
    delete_account(classroom, classroom.admin)
    for student in (classroom.participant, classroom.observer):
        host.call("DELETE", f"/organizations/{classroom.class_id}/members/{student.id}")

    delete_account(classroom, classroom.host)

    room = classroom.get_detail(classroom.participant)
    assert (room["state"], room["host"], room["myRole"]) == ("closed", None, "participant")


def test_the_anchor_outlives_the_account_that_made_it(classroom: Classroom) -> None:
    classroom.submit_anchor(classroom.participant)

    delete_account(classroom, classroom.participant)

    room = classroom.get_detail()
    assert (room["anchor"]["setBy"], room["restoreStates"], room["memberCount"]) == (None, [], 2)


def test_the_export_holds_only_own_rows(classroom: Classroom, context: AppContext) -> None:
    classroom.align_members()

    with context.session_factory.begin() as session:
        export = export_memberships(session, classroom.observer.id)

    assert [(room.room_name, room.role) for room in export.rooms] == [("Bench 1", "observer")]
    assert len(export.restore_states) == 1
