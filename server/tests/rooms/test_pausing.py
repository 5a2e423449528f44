from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from tests.support.classroom import Classroom
from viscope.context import AppContext
from viscope.database import get_current_time
from viscope.rooms.models import Room
from viscope.rooms.pausing import update_host_pauses


def simulate_absence(context: AppContext, minutes: int, connected_user_ids: list[UUID]) -> None:
    with context.session_factory.begin() as session:
        seen_at = get_current_time() - timedelta(minutes=minutes)
        session.execute(update(Room).values(host_seen_at=seen_at))
        update_host_pauses(session, connected_user_ids)


def test_the_room_pauses_from_leave_until_resume(classroom: Classroom) -> None:
    classroom.align_members()

    classroom.request(classroom.host, "POST", "/leave")
    assert classroom.get_detail()["pauseReason"] == "hostLeft"
    assert classroom.arm(classroom.participant).json()["code"] == "room_paused"

    classroom.request(classroom.host, "POST", "/resume")
    assert classroom.arm(classroom.participant).status_code == 204


def test_a_short_absence_does_not_pause(classroom: Classroom, context: AppContext) -> None:
    simulate_absence(context, 14, [])

    assert classroom.get_detail()["pauseReason"] is None


def test_a_long_absence_pauses_until_the_host_connects(
    classroom: Classroom, context: AppContext
) -> None:
    simulate_absence(context, 16, [classroom.participant.id])
    assert classroom.get_detail()["pauseReason"] == "hostTimedOut"

    simulate_absence(context, 17, [classroom.host.id])
    assert classroom.get_detail()["pauseReason"] is None


def test_a_connection_does_not_undo_leave(classroom: Classroom, context: AppContext) -> None:
    classroom.request(classroom.host, "POST", "/leave")

    simulate_absence(context, 16, [classroom.host.id])

    assert classroom.get_detail()["pauseReason"] == "hostLeft"
