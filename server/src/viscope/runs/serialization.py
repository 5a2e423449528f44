from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.rooms.access import select_hosted_room_ids
from viscope.rooms.models import Room
from viscope.runs.access import may_delete, may_review
from viscope.runs.models import Run, RunCoAuthor
from viscope.runs.schemas import CoAuthor, RunDetail
from viscope.users.models import User

STORED_FIELD_NAMES = [name for name in RunDetail.model_fields if hasattr(Run, name)]


def serialize_run(session: Session, user_id: UUID, run: Run) -> RunDetail:
    return serialize_runs(session, user_id, [run])[0]


def serialize_runs(session: Session, user_id: UUID, runs: Sequence[Run]) -> list[RunDetail]:
    """Takes the same number of queries for any number of runs."""
    owners = session.execute(
        select(User.id, User.display_name).where(User.id.in_({run.owner_id for run in runs}))
    )
    owner_names = {owner.id: owner.display_name for owner in owners}
    room_runs = [run for run in runs if run.room_id is not None]
    room_fields = get_room_fields(session, user_id, room_runs) if room_runs else {}
    co_authors = get_co_authors(session, room_runs) if room_runs else {}

    details = []
    for run in runs:
        room_name, task_id, is_room_host = room_fields.get(run.room_id, (None, None, False))
        fields = {name: getattr(run, name) for name in STORED_FIELD_NAMES} | {
            "video": run.video and {**run.video, "key": run.video_key},
            "owner_name": owner_names.get(run.owner_id, ""),
            "room_name": room_name,
            "task_id": task_id,
            "co_authors": co_authors.get(run.id, []),
            "can_review": may_review(run, user_id, is_room_host),
            "can_delete": may_delete(run, user_id, is_room_host),
        }
        details.append(RunDetail.model_validate(fields))
    return details


def get_room_fields(
    session: Session, user_id: UUID, runs: Sequence[Run]
) -> dict[UUID | None, tuple[str, UUID | None, bool]]:
    rows = session.execute(
        select(
            Room.id, Room.name, Room.task_id, Room.id.in_(select_hosted_room_ids(user_id))
        ).where(Room.id.in_({run.room_id for run in runs}))
    )
    return {room_id: (name, task_id, is_host) for room_id, name, task_id, is_host in rows}


def get_co_authors(session: Session, runs: Sequence[Run]) -> dict[UUID, list[CoAuthor]]:
    rows = session.execute(
        select(RunCoAuthor.run_id, User.id, User.display_name)
        .join(User)
        .where(RunCoAuthor.run_id.in_([run.id for run in runs]))
        .order_by(User.display_name, User.id)
    )
    co_authors = defaultdict(list)
    for run_id, user_id, display_name in rows:
        co_authors[run_id].append(CoAuthor(id=user_id, display_name=display_name))
    return co_authors
