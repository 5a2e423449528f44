from uuid import uuid4

from tests.support.database import advance_time
from viscope.changes.restores import record_restore
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_preset, build_simulation


def test_feed_starts_with_everything_of_the_caller(
    student: ApiClient, other_user: ApiClient
) -> None:
    other_user.upload_run()
    run = student.upload_run()
    preset = student.call("PUT", f"/presets/{uuid4()}", build_preset())
    simulation = student.call("PUT", f"/simulations/{uuid4()}", build_simulation())

    page = student.call("GET", "/changes")

    assert (page["runs"], page["presets"], page["simulations"]) == ([run], [preset], [simulation])


def test_feed_continues_from_its_cursor(student: ApiClient) -> None:
    runs = [student.upload_run() for _ in range(3)]

    first_page = student.call("GET", "/changes", limit=2)
    last_page = student.call("GET", "/changes", limit=2, cursor=first_page["cursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert last_page["runs"] == runs[2:]


def test_deletion_appears_as_a_tombstone(student: ApiClient) -> None:
    run = student.upload_run()
    cursor = student.call("GET", "/changes")["cursor"]

    student.call("DELETE", f"/runs/{run['id']}")

    page = student.call("GET", "/changes", cursor=cursor)
    assert (page["runs"], page["deletions"]) == ([], [{"kind": "run", "id": run["id"]}])


def test_review_by_the_host_reaches_the_owner(
    host: ApiClient, participant: ApiClient, room_run: JsonObject
) -> None:
    cursor = participant.call("GET", "/changes")["cursor"]

    host.review_run(room_run, "rejected", comment="Bubbles on the ball")

    [run] = participant.call("GET", "/changes", cursor=cursor)["runs"]
    assert (run["state"], run["reviewComment"]) == ("rejected", "Bubbles on the ball")


def test_finished_video_reaches_other_devices(student: ApiClient) -> None:
    run = student.upload_run()
    cursor = student.call("GET", "/changes")["cursor"]

    key = student.upload_media(run["id"], b"video")

    assert student.call("GET", "/changes", cursor=cursor)["runs"][0]["video"]["key"] == key


def test_feed_reports_the_latest_restore(student: ApiClient, context: AppContext) -> None:
    restore_times = [student.call("GET", "/changes")["restoredAt"]]

    for minutes in (1, 2):
        with advance_time(minutes=minutes), context.session_factory.begin() as session:
            record_restore(session)
        restore_times.append(student.call("GET", "/changes")["restoredAt"])

    assert restore_times[0] is None
    assert restore_times[1] < restore_times[2]


def test_change_after_a_restore_follows_a_cursor_that_the_backup_lacks(
    student: ApiClient, context: AppContext
) -> None:
    student.upload_run()
    later_cursor = student.call("GET", "/changes")["cursor"] + 100

    with advance_time(minutes=5), context.session_factory.begin() as session:
        record_restore(session)
    run = student.upload_run()

    assert student.call("GET", "/changes", cursor=later_cursor)["runs"] == [run]
