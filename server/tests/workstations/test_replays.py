from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.support.workstations import PairedWorkstation, create_workstation
from viscope.context import AppContext
from viscope.database import get_current_time
from viscope.workstations.models import Replay
from viscope.workstations.replays import (
    MAX_REPLAYS_PER_WORKSTATION,
    REPLAY_LIFETIME,
    purge_expired_replays,
)
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_track


@pytest.fixture
def workstation(student: ApiClient) -> PairedWorkstation:
    return create_workstation(student)


def is_stored(workstation: PairedWorkstation, replay_id: str) -> bool:
    return workstation.owner.send("GET", workstation.get_replay_path(replay_id)).is_success


def get_used_bytes(workstation: PairedWorkstation) -> int:
    return int(workstation.owner.call("GET", "/users/me/storage")["usedBytes"])


def test_an_unsynced_run_arrives_with_track_and_video(workstation: PairedWorkstation) -> None:
    replay_id = workstation.start_replay()
    workstation.put_batch(replay_id)
    workstation.upload_video(replay_id, b"video bytes")

    owner, path = workstation.owner, workstation.get_replay_path(replay_id)
    replay = owner.call("GET", path)

    assert replay["attachments"]["references"][0]["source"] == "solver.csv"
    assert owner.call("GET", f"{path}/batches/0") == build_track()
    assert owner.http.get(replay["videoUrl"]["path"]).content == b"video bytes"
    assert owner.call("GET", "/runs")["items"] == []


def test_another_user_cannot_read_a_replay(
    workstation: PairedWorkstation, other_user: ApiClient
) -> None:
    replay_id = workstation.start_replay()

    assert other_user.send("GET", workstation.get_replay_path(replay_id)).status_code == 404


def test_a_phone_cannot_add_to_the_replay_of_another_workstation(
    workstation: PairedWorkstation, other_user: ApiClient
) -> None:
    replay_id = workstation.start_replay()

    assert create_workstation(other_user).put_batch(replay_id).status_code == 404


def test_a_batch_past_the_declared_count_is_refused(workstation: PairedWorkstation) -> None:
    replay_id = workstation.start_replay(batch_count=1)

    assert workstation.put_batch(replay_id, batch_index=1).status_code == 422


def test_a_video_past_the_size_limit_is_refused(workstation: PairedWorkstation) -> None:
    path = f"/pairing/replays/{workstation.start_replay()}/video"
    video = {"sizeBytes": 1_000_000_001, "contentType": "video/mp4"}

    assert workstation.send("POST", path, video).status_code == 413


def test_sending_a_run_again_replaces_its_copy(workstation: PairedWorkstation) -> None:
    run_id = str(uuid4())
    first_id = workstation.start_replay(run_id)
    workstation.upload_video(first_id, b"video bytes")

    workstation.start_replay(run_id)

    assert not is_stored(workstation, first_id)
    assert get_used_bytes(workstation) == 0


def test_only_the_latest_replays_are_kept(workstation: PairedWorkstation) -> None:
    replay_ids = [workstation.start_replay() for _ in range(MAX_REPLAYS_PER_WORKSTATION + 1)]

    assert [is_stored(workstation, replay_id) for replay_id in replay_ids[:2]] == [False, True]


def test_replays_expire(workstation: PairedWorkstation, context: AppContext) -> None:
    expired_id = workstation.start_replay()
    with context.session_factory.begin() as session:
        session.execute(update(Replay).values(sent_at=get_current_time() - REPLAY_LIFETIME))
    recent_id = workstation.start_replay()

    with context.session_factory.begin() as session:
        purge_expired_replays(session)

    assert (is_stored(workstation, expired_id), is_stored(workstation, recent_id)) == (False, True)


def test_deleting_the_workstation_frees_its_videos(workstation: PairedWorkstation) -> None:
    workstation.upload_video(workstation.start_replay(), b"video bytes")

    workstation.owner.call("DELETE", f"/workstations/{workstation.id}")

    assert get_used_bytes(workstation) == 0
