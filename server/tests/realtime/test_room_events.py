from datetime import timedelta
from uuid import UUID

import pytest
from httpx2 import Client
from sqlalchemy import update

from tests.support.classroom import Classroom
from tests.support.sockets import Socket, SocketFactory, filter_messages
from viscope.context import AppContext
from viscope.database import JsonObject, get_current_time
from viscope.realtime.events import publish_run_change
from viscope.rooms.models import Room
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_run
from viscope_dev.realtime_payloads import (
    build_frame,
    build_mesh,
    build_points,
    build_pose,
    build_run_state,
)


@pytest.fixture
def observer(open_socket: SocketFactory, classroom: Classroom) -> Socket:
    classroom.align_members()
    socket = open_socket().authenticate(classroom.observer)
    socket.join_room(classroom.id)
    return socket


@pytest.fixture
def recorder(open_socket: SocketFactory, classroom: Classroom, observer: Socket) -> Socket:
    socket = open_socket().authenticate(classroom.participant)
    socket.join_room(classroom.id)
    socket.send(build_run_state(classroom.id, "armed"))
    observer.wait_for("run:state")
    return socket


def test_presence_follows_the_connection(
    client: Client, open_socket: SocketFactory, classroom: Classroom, observer: Socket
) -> None:
    user_id = str(classroom.participant.id)
    participant = open_socket().authenticate(classroom.participant)

    participant.join_room(classroom.id)
    observer.wait_for("member:join", lambda event: event["member"]["userId"] == user_id)
    assert client.get("/rooms", headers=classroom.host.headers).json()[0]["onlineCount"] == 2

    participant.connection.close()
    assert observer.wait_for("member:leave")["userId"] == user_id


def test_a_new_anchor_is_announced(classroom: Classroom, observer: Socket) -> None:
    anchor = classroom.submit_anchor(classroom.host).json()["anchor"]

    assert observer.wait_for("anchor:set")["anchor"] == anchor


def test_a_late_reference_image_reaches_the_room(classroom: Classroom, observer: Socket) -> None:
    calibration_id = classroom.get_detail()["anchor"]["calibration"]["id"]
    observer.wait_for("member:join")

    key = ApiClient(classroom.client, classroom.host).upload_media(
        calibration_id, b"jpeg", "referenceImage"
    )

    assert (
        observer.wait_for("room:state")["room"]["anchor"]["calibration"]["referenceImageKey"] == key
    )


def test_the_review_count_follows_uploads_reviews_and_deletions(
    classroom: Classroom, observer: Socket, host: ApiClient, participant: ApiClient
) -> None:
    def wait_for_review_count(count: int) -> None:
        observer.wait_for("room:state", lambda event: event["room"]["pendingReviewCount"] == count)

    runs = [participant.upload_run(build_run(roomId=classroom.id)) for _ in range(2)]
    wait_for_review_count(2)

    host.review_run(runs[0])
    wait_for_review_count(1)

    participant.call("DELETE", f"/runs/{runs[1]['id']}")
    wait_for_review_count(0)


def test_the_anonymisation_of_a_run_is_announced(
    room_run: JsonObject, host: ApiClient, participant: ApiClient, observer: Socket
) -> None:
    host.review_run(room_run)
    observer.wait_for("run:changed")

    participant.call("DELETE", "/users/me")

    assert observer.wait_for("run:changed")["runId"] == room_run["id"]


def test_a_new_display_name_reaches_the_room(observer: Socket, host: ApiClient) -> None:
    observer.wait_for("member:join")

    host.call("PATCH", "/users/me", {"displayName": "Teacher 2"})

    assert observer.wait_for("room:state")["room"]["host"]["displayName"] == "Teacher 2"


def test_the_host_leaving_is_announced(classroom: Classroom, observer: Socket) -> None:
    classroom.request(classroom.host, "POST", "/leave")

    assert observer.wait_for("host:left")["reason"] == "hostLeft"


def test_a_disconnected_host_does_not_pause_the_room(
    open_socket: SocketFactory, classroom: Classroom, observer: Socket
) -> None:
    host = open_socket().authenticate(classroom.host)
    host.join_room(classroom.id)
    observer.wait_for("member:join", lambda event: event["member"]["role"] == "host")

    host.connection.close()
    observer.wait_for("member:leave")

    assert classroom.arm(classroom.participant).status_code == 204


def test_any_connection_of_the_host_ends_a_timeout(
    context: AppContext, open_socket: SocketFactory, classroom: Classroom
) -> None:
    with context.session_factory.begin() as session:
        seen_at = get_current_time() - timedelta(minutes=16)
        session.execute(update(Room).values(host_seen_at=seen_at, pause_reason="hostTimedOut"))
    participant = open_socket().authenticate(classroom.participant)
    assert participant.join_room(classroom.id)["recordingBlock"] == "paused"

    open_socket().authenticate(classroom.host)

    event = participant.wait_for("room:state", lambda event: not event["room"]["pauseReason"])
    assert not event["isSnapshot"]


def test_one_connection_follows_many_rooms(
    client: Client, open_socket: SocketFactory, classroom: Classroom
) -> None:
    url, headers = f"/tasks/{classroom.task_id}/rooms", classroom.host.headers
    rooms = client.post(url, json={"names": ["A", "B", "C"]}, headers=headers).json()
    host = open_socket().authenticate(classroom.host)
    for room in rooms:
        host.join_room(room["id"])

    client.patch(f"/rooms/{rooms[0]['id']}", json={"name": "Renamed"}, headers=headers)

    event = host.wait_for("room:state", lambda event: event["room"]["name"] == "Renamed")
    assert event["channelId"] == rooms[0]["id"]


def test_an_observer_watches_the_run(
    classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    recorder.send(build_points(classroom.id, 0, 3))

    event = observer.wait_for("run:points")

    assert len(event["points"]) == 3
    assert event["sender"]["displayName"] == "Student 1"
    assert filter_messages(recorder.flush(), "run:points") == []


def test_a_late_subscriber_catches_up_on_the_run(
    open_socket: SocketFactory, classroom: Classroom, recorder: Socket
) -> None:
    recorder.send(build_mesh(classroom.id))
    recorder.send(build_run_state(classroom.id, "tracking"))
    recorder.send(build_points(classroom.id, 0, 2))
    recorder.send(build_points(classroom.id, 2, 2))
    recorder.flush()
    host = open_socket().authenticate(classroom.host)

    host.join_room(classroom.id)

    messages = host.receive_until(lambda message: message["type"] == "mesh")
    assert [event["status"] for event in filter_messages(messages, "run:state")] == ["tracking"]
    assert [event["startIndex"] for event in filter_messages(messages, "run:points")] == [0, 2]


def test_a_reconnected_recorder_replaces_its_old_stream(
    open_socket: SocketFactory, classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    reconnected = open_socket().authenticate(classroom.participant)
    reconnected.join_room(classroom.id)
    reconnected.send(build_run_state(classroom.id, "done"))
    observer.wait_for("run:state")

    observer.join_room(classroom.id)

    assert [event["status"] for event in filter_messages(observer.flush(), "run:state")] == ["done"]


def test_a_gap_in_the_points_is_refused(classroom: Classroom, recorder: Socket) -> None:
    recorder.send(build_points(classroom.id, start_index=5))

    assert "startIndex=5" in recorder.wait_for("error:message")["message"]


def test_a_run_continues_in_a_paused_room_but_none_starts(
    classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    classroom.request(classroom.host, "POST", "/leave")

    recorder.send(build_run_state(classroom.id, "done"))
    recorder.send(build_run_state(classroom.id, "armed"))

    assert observer.wait_for("run:state")["status"] == "done"
    assert recorder.wait_for("error:role")["code"] == "room_paused"


def test_poses_and_frames_reach_only_their_subscribers(
    open_socket: SocketFactory, classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    host = open_socket().authenticate(classroom.host)
    host.join_room(classroom.id, receivesPoses=False, receivesFrames=False)

    recorder.send(build_pose(classroom.id))
    recorder.send(build_frame(classroom.id))

    observer.wait_for("pose")
    observer.wait_for("frame")
    assert not {"pose", "frame"} & {message["type"] for message in host.flush()}


def test_a_demotion_stops_the_points_at_once(classroom: Classroom, recorder: Socket) -> None:
    path = f"/members/{classroom.participant.id}"
    classroom.request(classroom.host, "PATCH", path, {"role": "observer"})

    recorder.send(build_points(classroom.id))
    recorder.send(build_run_state(classroom.id, "tracking"))

    refusals = filter_messages(recorder.flush(), "error:role")
    assert [event["refusedType"] for event in refusals] == ["run:points", "run:state"]


def test_a_removed_member_receives_nothing_more(
    classroom: Classroom, recorder: Socket, observer: Socket
) -> None:
    classroom.request(classroom.host, "DELETE", f"/members/{classroom.observer.id}")
    recorder.send(build_points(classroom.id))
    recorder.flush()

    messages = observer.receive_until(lambda message: message["type"] == "error:role")

    assert filter_messages(messages + observer.flush(), "run:points") == []


def test_only_a_committed_run_change_is_announced(
    context: AppContext, classroom: Classroom, observer: Socket
) -> None:
    room_id = UUID(classroom.id)
    with context.session_factory() as session:
        publish_run_change(session, room_id, room_id, "rejected", revision=1)
    with context.session_factory.begin() as session:
        publish_run_change(session, room_id, room_id, "accepted", revision=2)

    assert observer.wait_for("run:changed")["state"] == "accepted"
