from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from tests.support.classroom import Classroom
from tests.support.database import count_rows
from tests.support.sockets import Socket, SocketFactory
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope.realtime import relay
from viscope.realtime.connection import CloseCode
from viscope.runs import reservations
from viscope.runs.models import IdReservation
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_run, build_view
from viscope_dev.realtime_payloads import RUN_ID, build_run_state


def join_as(open_socket: SocketFactory, classroom: Classroom, member: ApiClient) -> Socket:
    socket = open_socket().authenticate(member.account)
    socket.join_room(classroom.id)
    return socket


@pytest.fixture
def recorder(open_socket: SocketFactory, classroom: Classroom, participant: ApiClient) -> Socket:
    classroom.align_members()
    return join_as(open_socket, classroom, participant)


@pytest.fixture
def host_socket(open_socket: SocketFactory, classroom: Classroom, host: ApiClient) -> Socket:
    return join_as(open_socket, classroom, host)


def test_only_its_recorder_uploads_under_a_live_run_id(
    classroom: Classroom,
    recorder: Socket,
    host_socket: Socket,
    host: ApiClient,
    participant: ApiClient,
) -> None:
    recorder.send(build_run_state(classroom.id, "armed"))
    run_id = host_socket.wait_for("run:state")["runId"]

    refusal = host.put_run(run_id, build_run(), 0)
    run = participant.upload_run(build_run(roomId=classroom.id), run_id=run_id)

    assert refusal.status_code == 404
    assert run["ownerId"] == str(participant.account.id)


def test_repeating_a_live_run_id_does_not_take_over_its_reservation(
    classroom: Classroom, recorder: Socket, host_socket: Socket, participant: ApiClient
) -> None:
    recorder.send(build_run_state(classroom.id, "armed"))
    host_socket.wait_for("run:state")

    host_socket.send(build_run_state(classroom.id, "armed"))
    recorder.wait_for("run:state")

    assert participant.upload_run(run_id=RUN_ID)["id"] == RUN_ID


def test_only_its_recorder_attaches_a_live_view(
    classroom: Classroom,
    room_run: JsonObject,
    recorder: Socket,
    host_socket: Socket,
    participant: ApiClient,
    host: ApiClient,
) -> None:
    host_socket.send(build_run_state(classroom.id, "armed", followed_run_id=room_run["id"]))
    path = f"/runs/{room_run['id']}/views/{recorder.wait_for('run:state')['runId']}"

    responses = [member.send("PUT", path, build_view()) for member in (participant, host)]

    assert [response.status_code for response in responses] == [403, 204]


def test_a_user_holds_a_limited_number_of_reservations(
    classroom: Classroom, recorder: Socket, context: AppContext, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(reservations, "MAX_RESERVATIONS_PER_USER", 2)

    for _ in range(3):
        recorder.send(build_run_state(classroom.id, "armed") | {"runId": str(uuid4())})
    recorder.flush()

    assert count_rows(context, IdReservation) == 2


def test_a_failed_reservation_makes_the_recorder_reconnect(
    classroom: Classroom, recorder: Socket, monkeypatch: pytest.MonkeyPatch
) -> None:
    def fail_reservation(*_: object, **__: object) -> None:
        raise OperationalError("INSERT", None, ConnectionError())

    monkeypatch.setattr(relay, "reserve_id", fail_reservation)

    recorder.send(build_run_state(classroom.id, "armed"))

    assert recorder.wait_for_close() == CloseCode.TRY_AGAIN_LATER
