from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from viscope.errors import InvalidInputError
from viscope.organizations.schemas import OrganizationCreation
from viscope.organizations.service import (
    create_organization,
    get_readable_organization,
    lock_organization,
)
from viscope.rooms.join_codes import generate_join_code
from viscope.rooms.models import Room, RoomMember
from viscope.rooms.schemas import RoomCreation
from viscope.tasks.service import create_task, get_readable_task


def create_room(session: Session, user_id: UUID, creation: RoomCreation) -> UUID:
    task_id = _resolve_task_id(session, user_id, creation)
    [room_id] = create_rooms(session, user_id, task_id, [creation.name])
    return room_id


def create_rooms(
    session: Session, user_id: UUID, task_id: UUID, names: Sequence[str]
) -> list[UUID]:
    class_id = get_readable_task(session, user_id, task_id).class_id
    lock_organization(session, class_id)
    get_readable_organization(session, user_id, class_id)
    # The task may have been deleted while this transaction waited for the lock on its class.
    task = get_readable_task(session, user_id, task_id)
    room_ids = []
    for name in names:
        room = Room(task=task, name=name, join_code=generate_join_code(session))
        session.add(room)
        session.flush()
        session.add(RoomMember(room_id=room.id, user_id=user_id, role="host"))
        room_ids.append(room.id)
    return room_ids


def _resolve_task_id(session: Session, user_id: UUID, creation: RoomCreation) -> UUID:
    if creation.task_id and not creation.new_task:
        return creation.task_id
    if creation.new_task and not creation.task_id:
        class_id = _resolve_class_id(session, user_id, creation)
        return create_task(session, user_id, class_id, creation.new_task).id
    raise InvalidInputError("Exactly one of taskId and newTask is required", field="taskId")


def _resolve_class_id(session: Session, user_id: UUID, creation: RoomCreation) -> UUID:
    if creation.class_id and not creation.new_class_name:
        return creation.class_id
    if creation.new_class_name and not creation.class_id:
        new_class = OrganizationCreation(
            kind="class",
            name=creation.new_class_name,
            parent_id=_resolve_school_id(session, user_id, creation),
        )
        return create_organization(session, user_id, new_class).id
    raise InvalidInputError("Exactly one of classId and newClassName is required", field="classId")


def _resolve_school_id(session: Session, user_id: UUID, creation: RoomCreation) -> UUID:
    if creation.school_id and not creation.new_school_name:
        return creation.school_id
    if creation.new_school_name and not creation.school_id:
        new_school = OrganizationCreation(kind="school", name=creation.new_school_name)
        return create_organization(session, user_id, new_school).id
    raise InvalidInputError(
        "Exactly one of schoolId and newSchoolName is required", field="schoolId"
    )
