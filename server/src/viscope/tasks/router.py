from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from viscope.auth.dependencies import CurrentUser
from viscope.dependencies import DatabaseSession
from viscope.path_parameters import TaskId
from viscope.quotas.dependencies import DATA_QUOTA
from viscope.rooms.creation import create_rooms
from viscope.rooms.schemas import BenchRoomsCreation, RoomSummary
from viscope.rooms.summaries import summarize_rooms
from viscope.tasks import service
from viscope.tasks.details import TaskDetail, build_task_detail
from viscope.tasks.schemas import TaskCreation, TaskFields, TaskSummary

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(
    session: DatabaseSession,
    user: CurrentUser,
    class_id: Annotated[UUID | None, Query(alias="classId")] = None,
) -> list[TaskSummary]:
    return service.list_tasks(session, user.id, class_id)


@router.post("", status_code=201, dependencies=[DATA_QUOTA])
def create_task(creation: TaskCreation, session: DatabaseSession, user: CurrentUser) -> TaskDetail:
    task = service.create_task(session, user.id, creation.class_id, creation)
    return build_task_detail(session, user.id, task)


@router.get("/{taskId}")
def get_task(task_id: TaskId, session: DatabaseSession, user: CurrentUser) -> TaskDetail:
    return build_task_detail(session, user.id, service.get_readable_task(session, user.id, task_id))


@router.put("/{taskId}")
def update_task(
    task_id: TaskId, fields: TaskFields, session: DatabaseSession, user: CurrentUser
) -> TaskDetail:
    return build_task_detail(
        session, user.id, service.update_task(session, user.id, task_id, fields)
    )


@router.delete("/{taskId}", status_code=204)
def delete_task(task_id: TaskId, session: DatabaseSession, user: CurrentUser) -> None:
    service.delete_task(session, user.id, task_id)


@router.post("/{taskId}/rooms", status_code=201, dependencies=[DATA_QUOTA])
def create_bench_rooms(
    task_id: TaskId, creation: BenchRoomsCreation, session: DatabaseSession, user: CurrentUser
) -> list[RoomSummary]:
    """Opens one room for each name, all hosted by the caller."""
    room_ids = create_rooms(session, user.id, task_id, creation.names)
    return summarize_rooms(session, user.id, room_ids)
