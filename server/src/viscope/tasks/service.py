from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, exists, func, or_, select
from sqlalchemy.orm import Session

from viscope.errors import NotFoundError
from viscope.organizations.access import (
    list_managed_organization_ids,
    select_readable_organization_ids,
)
from viscope.organizations.service import NotEmptyError, get_managed_organization
from viscope.rooms.access import select_joined_room_ids
from viscope.rooms.models import Room
from viscope.rooms.notifications import publish_task_change
from viscope.tasks.models import Task
from viscope.tasks.schemas import TaskDescription, TaskFields, TaskSummary


def _select_readable_tasks(user_id: UUID) -> Select[Task]:
    joined_task_ids = select(Room.task_id).where(Room.id.in_(select_joined_room_ids(user_id)))
    return select(Task).where(
        or_(
            Task.class_id.in_(select_readable_organization_ids(user_id)),
            Task.id.in_(joined_task_ids),
        )
    )


def get_readable_task(session: Session, user_id: UUID, task_id: UUID) -> Task:
    task = session.scalar(_select_readable_tasks(user_id).where(Task.id == task_id))
    if task is None:
        raise NotFoundError(f"Task {task_id} not found")
    return task


def get_managed_task(session: Session, user_id: UUID, task_id: UUID) -> Task:
    class_id = get_readable_task(session, user_id, task_id).class_id
    get_managed_organization(session, user_id, class_id)
    # The task may have been deleted while this transaction waited for the lock on its class.
    return get_readable_task(session, user_id, task_id)


def list_tasks(session: Session, user_id: UUID, class_id: UUID | None) -> list[TaskSummary]:
    query = _select_readable_tasks(user_id).order_by(Task.created_at.desc(), Task.id)
    if class_id is not None:
        query = query.where(Task.class_id == class_id)
    return summarize_tasks(session, user_id, session.scalars(query).all())


def summarize_tasks(session: Session, user_id: UUID, tasks: Sequence[Task]) -> list[TaskSummary]:
    managed_ids = list_managed_organization_ids(session, user_id)
    room_counts = dict(
        session.execute(
            select(Room.task_id, func.count())
            .where(Room.task_id.in_([task.id for task in tasks]))
            .group_by(Room.task_id)
        ).all()
    )
    return [
        TaskSummary(
            **dict(TaskDescription.model_validate(task)),
            room_count=room_counts.get(task.id, 0),
            can_manage=task.class_id in managed_ids,
        )
        for task in tasks
    ]


def create_task(session: Session, user_id: UUID, class_id: UUID, fields: TaskFields) -> Task:
    if get_managed_organization(session, user_id, class_id).kind != "class":
        raise NotFoundError(f"Class {class_id} not found")
    task = Task(class_id=class_id)
    _assign_fields(task, fields)
    session.add(task)
    session.flush()
    return task


def update_task(session: Session, user_id: UUID, task_id: UUID, fields: TaskFields) -> Task:
    task = get_managed_task(session, user_id, task_id)
    _assign_fields(task, fields)
    publish_task_change(session, task_id)
    return task


def delete_task(session: Session, user_id: UUID, task_id: UUID) -> None:
    task = get_managed_task(session, user_id, task_id)
    if session.scalar(select(exists().where(Room.task_id == task_id))):
        raise NotEmptyError(f"Task {task_id} still has rooms")
    session.delete(task)


def _assign_fields(task: Task, fields: TaskFields) -> None:
    task.title = fields.title
    task.due_date = fields.due_date
    task.conditions = fields.conditions.model_dump(mode="json") if fields.conditions else None
    task.leading_result = fields.leading_result
