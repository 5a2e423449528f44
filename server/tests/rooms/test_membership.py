from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from tests.support.accounts import AccountFactory
from tests.support.classroom import Classroom, read_json
from viscope.rooms.join_codes import JOIN_CODE_ALPHABET
from viscope.rooms.router import USER_GUESS_LIMIT


def test_join_codes_have_no_look_alike_characters(classroom: Classroom) -> None:
    assert len(classroom.join_code) == 6
    assert set(classroom.join_code) <= set(JOIN_CODE_ALPHABET)
    assert not set("0O1IL2Z5S8B") & set(JOIN_CODE_ALPHABET)


def test_a_code_is_read_in_any_case_and_spacing(classroom: Classroom) -> None:
    typed_code = f" {classroom.join_code[:3]}-{classroom.join_code[3:]} ".lower()

    assert replace(classroom, join_code=typed_code).join(classroom.non_member).status_code == 200


def test_wrong_guesses_are_rate_limited(classroom: Classroom) -> None:
    for _ in range(USER_GUESS_LIMIT.max_count):
        assert replace(classroom, join_code="000000").join(classroom.non_member).status_code == 404

    assert classroom.join(classroom.non_member).status_code == 429


def test_correct_codes_are_not_rate_limited(classroom: Classroom) -> None:
    for _ in range(USER_GUESS_LIMIT.max_count + 1):
        assert classroom.join(classroom.participant).status_code == 200


def test_a_renewed_code_replaces_the_old_one(classroom: Classroom) -> None:
    new_code = read_json(classroom.request(classroom.host, "POST", "/join-code"))["joinCode"]

    assert classroom.join(classroom.non_member).json()["code"] == "unknown_join_code"
    assert replace(classroom, join_code=new_code).join(classroom.non_member).status_code == 200


def test_a_closed_room_admits_nobody_until_it_reopens(classroom: Classroom) -> None:
    classroom.request(classroom.host, "PATCH", body={"state": "closed"})
    assert classroom.join(classroom.non_member).json()["code"] == "room_closed"

    classroom.request(classroom.host, "PATCH", body={"state": "open"})
    assert classroom.join(classroom.non_member).status_code == 200


def test_a_role_survives_leaving_and_rejoining(classroom: Classroom) -> None:
    classroom.request(classroom.observer, "POST", "/leave")
    assert classroom.request(classroom.observer, "GET").status_code == 404

    assert read_json(classroom.join(classroom.observer, "participant"))["myRole"] == "observer"


def test_a_removal_holds_until_the_host_readmits(classroom: Classroom) -> None:
    path = f"/members/{classroom.participant.id}"
    room = read_json(classroom.request(classroom.host, "DELETE", path))
    assert [user["displayName"] for user in room["removedMembers"]] == ["Student 1"]
    assert classroom.join(classroom.participant).json()["code"] == "removed_from_room"

    classroom.request(classroom.host, "PATCH", path, {"role": "observer"})

    assert classroom.get_detail(classroom.participant)["myRole"] == "observer"


def test_the_host_can_be_neither_demoted_nor_removed(classroom: Classroom) -> None:
    host, path = classroom.host, f"/members/{classroom.host.id}"

    assert classroom.request(host, "PATCH", path, {"role": "observer"}).status_code == 409
    assert classroom.request(host, "DELETE", path).status_code == 409


def test_hosting_cannot_pass_to_a_member_who_left(classroom: Classroom) -> None:
    classroom.request(classroom.participant, "POST", "/leave")
    body = {"userId": str(classroom.participant.id)}

    assert classroom.request(classroom.host, "POST", "/host", body).status_code == 409


def test_concurrent_handovers_leave_exactly_one_host(
    classroom: Classroom, create_account: AccountFactory
) -> None:
    successors = [create_account(f"Student {number}") for number in range(3, 11)]
    for successor in successors:
        classroom.join(successor)

    with ThreadPoolExecutor(len(successors)) as pool:
        responses = pool.map(
            lambda user: classroom.request(
                classroom.host, "POST", "/host", {"userId": str(user.id)}
            ),
            successors,
        )

    assert sorted(response.status_code for response in responses) == [200] + [403] * 7
    room = classroom.get_detail()
    assert [member["role"] for member in room["members"]].count("host") == 1
    assert room["myRole"] == "participant"


def test_concurrent_joins_of_one_user_make_one_member(classroom: Classroom) -> None:
    with ThreadPoolExecutor(4) as pool:
        responses = pool.map(classroom.join, [classroom.non_member] * 4)

    assert {response.status_code for response in responses} == {200}
    assert classroom.get_detail()["memberCount"] == 4
