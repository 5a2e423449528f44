from collections import defaultdict
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from viscope.organizations.access import select_admin_ids
from viscope.organizations.models import OrganizationMember
from viscope.rooms.models import Room, RoomMember
from viscope.runs.models import Run, RunCoAuthor
from viscope.tasks.models import Task
from viscope.tasks.schemas import Submission, SubmissionStatus
from viscope.users.models import User


def list_submissions(session: Session, task: Task) -> list[Submission]:
    """Covers every member of the class who does not manage it, also those who joined no room."""
    students = session.scalars(
        select(User)
        .join(OrganizationMember)
        .where(OrganizationMember.organization_id == task.class_id)
        .where(User.id.not_in(select_admin_ids(task.school_class)))
        .order_by(User.display_name, User.id)
    ).all()
    run_states = _load_run_states(session, task.id)
    room_names = _load_room_names(session, task.id)
    return [
        Submission(
            user_id=student.id,
            display_name=student.display_name,
            status=_determine_status(run_states[student.id]),
            run_count=len(run_states[student.id]),
            room_names=room_names[student.id],
        )
        for student in students
    ]


def _determine_status(run_states: list[str]) -> SubmissionStatus:
    if not run_states:
        return "notSubmitted"
    if "accepted" in run_states:
        return "accepted"
    return "rejected" if set(run_states) == {"rejected"} else "submitted"


def _load_run_states(session: Session, task_id: UUID) -> defaultdict[UUID | None, list[str]]:
    is_task_run = Run.room_id.in_(select(Room.id).where(Room.task_id == task_id))
    credits = union(
        select(Run.owner_id, Run.state, Run.id).where(is_task_run),
        select(RunCoAuthor.user_id, Run.state, Run.id)
        .join(Run, Run.id == RunCoAuthor.run_id)
        .where(is_task_run),
    )
    run_states: defaultdict[UUID | None, list[str]] = defaultdict(list)
    for user_id, state, _run_id in session.execute(credits):
        run_states[user_id].append(state)
    return run_states


def _load_room_names(session: Session, task_id: UUID) -> defaultdict[UUID, list[str]]:
    query = (
        select(RoomMember.user_id, Room.name)
        .join(Room)
        .where(Room.task_id == task_id, RoomMember.status == "active")
        .order_by(Room.created_at)
    )
    room_names: defaultdict[UUID, list[str]] = defaultdict(list)
    for user_id, room_name in session.execute(query):
        room_names[user_id].append(room_name)
    return room_names
