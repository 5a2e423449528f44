"""Role against action, over REST and WebSocket. `None` marks a permitted action."""

from collections.abc import Callable
from uuid import uuid4

import pytest
from httpx2 import Response

from tests.support.classroom import Classroom, Json, read_json
from tests.support.sockets import SocketFactory, filter_messages
from viscope_dev.accounts import Account
from viscope_dev.realtime_payloads import (
    build_frame,
    build_join,
    build_mesh,
    build_points,
    build_pose,
    build_run_state,
)

RestAction = Callable[[Classroom, Account], Response]
Outcomes = tuple[str | None, ...]

# The host acts last, so that every refusal meets the room in its initial state.
ROLES = ("non_member", "admin", "observer", "participant", "host")
READERS: Outcomes = ("not_found", None, None, None, None)
MEMBERS: Outcomes = ("not_found", "forbidden", None, None, None)
RECORDERS: Outcomes = ("not_found", "forbidden", "forbidden", None, None)
HOST_ONLY: Outcomes = ("not_found", "forbidden", "forbidden", "forbidden", None)


def build_action(method: str, path: str, body: Json | None = None) -> RestAction:
    return lambda room, account: room.request(
        account, method, path.format(observer=room.observer.id), body
    )


def hand_over(room: Classroom, account: Account) -> Response:
    return room.request(account, "POST", "/host", {"userId": str(room.observer.id)})


def approve_proposal(room: Classroom, account: Account) -> Response:
    proposal = read_json(room.submit_anchor(room.participant))["anchorProposal"]
    body = {"calibrationId": proposal["calibration"]["id"]}
    return room.request(account, "POST", "/anchor-proposal/approval", body)


def confirm_restore(room: Classroom, account: Account) -> Response:
    states = read_json(room.report_restore(room.observer, result="needsReview"))["restoreStates"]
    return room.request(account, "POST", f"/restore-states/{states[-1]['id']}/confirmation")


def read_restore_image(room: Classroom, account: Account) -> Response:
    state_id = room.get_detail()["restoreStates"][0]["id"]
    return room.request(account, "GET", f"/restore-states/{state_id}/image")


REST_TABLE: dict[str, tuple[RestAction, Outcomes]] = {
    "read": (build_action("GET", ""), READERS),
    "read a restore image": (read_restore_image, READERS),
    "align": (Classroom.report_restore, MEMBERS),
    "leave": (build_action("POST", "/leave"), MEMBERS),
    "arm": (Classroom.arm, RECORDERS),
    "submit an anchor": (Classroom.submit_anchor, RECORDERS),
    "approve an anchor": (approve_proposal, HOST_ONLY),
    "discard an anchor": (build_action("DELETE", "/anchor-proposal"), HOST_ONLY),
    "confirm a restore": (confirm_restore, HOST_ONLY),
    "close": (build_action("PATCH", "", {"state": "closed"}), HOST_ONLY),
    "resume": (build_action("POST", "/resume"), HOST_ONLY),
    "renew the code": (build_action("POST", "/join-code"), HOST_ONLY),
    "change a role": (
        build_action("PATCH", "/members/{observer}", {"role": "participant"}),
        HOST_ONLY,
    ),
    "remove": (build_action("DELETE", "/members/{observer}"), HOST_ONLY),
    "hand over": (hand_over, HOST_ONLY),
}

SOCKET_TABLE: dict[str, tuple[Callable[[str], Json], Outcomes]] = {
    "join": (build_join, READERS),
    "pose": (build_pose, MEMBERS),
    "frame": (build_frame, MEMBERS),
    "mesh": (build_mesh, MEMBERS),
    "idle": (lambda room_id: build_run_state(room_id, "idle"), MEMBERS),
    "arm": (lambda room_id: build_run_state(room_id, "armed"), RECORDERS),
    "track": (lambda room_id: build_run_state(room_id, "tracking"), RECORDERS),
    "points": (build_points, RECORDERS),
    "follow": (lambda room_id: build_run_state(room_id, "armed", str(uuid4())), MEMBERS),
    "points of a further view": (build_points, MEMBERS),
}


@pytest.mark.parametrize("action_name", REST_TABLE)
def test_rest_permits_each_role_its_actions(classroom: Classroom, action_name: str) -> None:
    classroom.align_members()
    action, expected_outcomes = REST_TABLE[action_name]

    responses = [action(classroom, getattr(classroom, role)) for role in ROLES]

    outcomes = [None if response.is_success else response.json()["code"] for response in responses]
    assert tuple(outcomes) == expected_outcomes


@pytest.mark.parametrize("role", ROLES)
def test_websocket_permits_each_role_its_actions(
    open_socket: SocketFactory, classroom: Classroom, role: str
) -> None:
    classroom.align_members()
    socket = open_socket().authenticate(getattr(classroom, role))

    outcomes = {}
    for action_name, (build_message, _) in SOCKET_TABLE.items():
        socket.send(build_message(classroom.id))
        messages = socket.flush()
        errors = filter_messages(messages, "error:role") + filter_messages(
            messages, "error:message"
        )
        outcomes[action_name] = errors[0]["code"] if errors else None

    role_index = ROLES.index(role)
    assert outcomes == {name: expected[role_index] for name, (_, expected) in SOCKET_TABLE.items()}


@pytest.mark.parametrize(
    ("block", "expected_code"),
    [
        (build_action("PATCH", "", {"state": "closed"}), "room_closed"),
        (build_action("POST", "/leave"), "room_paused"),
        (Classroom.submit_anchor, "not_aligned"),
    ],
)
def test_both_transports_refuse_arm_alike(
    open_socket: SocketFactory, classroom: Classroom, block: RestAction, expected_code: str
) -> None:
    classroom.align_members()
    socket = open_socket().authenticate(classroom.participant)
    socket.join_room(classroom.id)

    block(classroom, classroom.host)
    socket.send(build_run_state(classroom.id, "armed"))

    assert socket.wait_for("error:role")["code"] == expected_code
    assert classroom.arm(classroom.participant).json()["code"] == expected_code
