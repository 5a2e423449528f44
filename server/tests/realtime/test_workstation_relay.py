import pytest

from tests.support.classroom import Classroom
from tests.support.sockets import Socket, SocketFactory
from tests.support.workstations import PairedWorkstation, create_workstation
from viscope.realtime.connection import CloseCode
from viscope_dev.api_client import ApiClient
from viscope_dev.realtime_payloads import (
    build_frame,
    build_join,
    build_mesh,
    build_pairing,
    build_points,
    build_pose,
    build_run_state,
)


@pytest.fixture
def workstation(student: ApiClient) -> PairedWorkstation:
    return create_workstation(student)


@pytest.fixture
def screen(open_socket: SocketFactory, workstation: PairedWorkstation) -> Socket:
    socket = open_socket().authenticate(workstation.owner.account, "browser")
    socket.send({"type": "workstation:join", "channelId": workstation.id})
    socket.wait_for("workstation:state")
    return socket


@pytest.fixture
def phone(open_socket: SocketFactory, workstation: PairedWorkstation, screen: Socket) -> Socket:
    socket = open_socket()
    socket.send(build_pairing(workstation.pairing_token))
    socket.wait_for("pairing:state", lambda event: event["pairing"]["isWorkstationConnected"])
    return socket


def test_a_phone_without_an_account_streams_to_the_workstation(
    workstation: PairedWorkstation, phone: Socket, screen: Socket
) -> None:
    sender = {"userId": None, "deviceId": "phone", "displayName": "Student 1"}
    messages = [build_run_state(workstation.id, "armed")]
    messages += [
        build(workstation.id) for build in (build_points, build_pose, build_frame, build_mesh)
    ]

    for message in messages:
        phone.send(message)
        assert screen.wait_for(message["type"]) == message | {"sender": sender}


def test_a_frame_is_acknowledged_to_its_sender(
    workstation: PairedWorkstation, phone: Socket
) -> None:
    phone.send(build_frame(workstation.id))

    assert phone.wait_for("frame:received")["channelId"] == workstation.id


def test_the_phone_learns_that_the_workstation_has_gone(
    workstation: PairedWorkstation, phone: Socket, screen: Socket
) -> None:
    screen.connection.close()

    assert not phone.wait_for("pairing:state")["pairing"]["isWorkstationConnected"]
    assert not workstation.send("GET", "/pairing").json()["isWorkstationConnected"]


def test_the_workstation_lists_its_phones(phone: Socket, screen: Socket) -> None:
    screen.wait_for("workstation:state", lambda event: event["workstation"]["phones"])

    phone.connection.close()

    assert screen.wait_for("workstation:state")["workstation"]["phones"] == []


def test_a_replay_is_announced_once_its_track_is_whole(
    workstation: PairedWorkstation, screen: Socket
) -> None:
    workstation.put_batch(workstation.start_replay(batch_count=2))
    replay_id = workstation.start_replay(batch_count=1)

    workstation.put_batch(replay_id)
    [replay] = screen.wait_for("workstation:state")["workstation"]["replays"]
    assert (replay["id"], replay["hasVideo"]) == (replay_id, False)

    workstation.upload_video(replay_id, b"video bytes")
    assert screen.wait_for("workstation:state")["workstation"]["replays"][0]["hasVideo"]


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/pairing-token"), ("DELETE", "")])
def test_a_revoked_token_is_disconnected_and_refused(
    open_socket: SocketFactory,
    workstation: PairedWorkstation,
    phone: Socket,
    method: str,
    suffix: str,
) -> None:
    workstation.owner.call(method, f"/workstations/{workstation.id}{suffix}")

    assert phone.wait_for_close() == CloseCode.UNAUTHORIZED
    assert workstation.send("GET", "/pairing").status_code == 401
    socket = open_socket()
    socket.send(build_pairing(workstation.pairing_token))
    assert socket.wait_for_close() == CloseCode.UNAUTHORIZED


def test_a_pairing_token_joins_no_other_channel(phone: Socket, classroom: Classroom) -> None:
    phone.send(build_join(classroom.id))
    phone.send(build_pose(classroom.id))

    assert [phone.wait_for("error:role")["code"] for _ in range(2)] == ["forbidden", "not_found"]


def test_only_the_owner_watches_a_workstation(
    open_socket: SocketFactory, workstation: PairedWorkstation, other_user: ApiClient
) -> None:
    socket = open_socket().authenticate(other_user.account)

    socket.send({"type": "workstation:join", "channelId": workstation.id})

    assert socket.wait_for("error:role")["code"] == "not_found"


def test_phones_learn_that_a_workstation_follows_their_room(
    open_socket: SocketFactory, classroom: Classroom
) -> None:
    phone = open_socket().authenticate(classroom.participant)
    assert not phone.join_room(classroom.id, receivesFrames=False)["hasFrameSubscriber"]

    open_socket().authenticate(classroom.observer, "browser").join_room(classroom.id)

    assert phone.wait_for("room:state", lambda event: event["room"]["hasFrameSubscriber"])
