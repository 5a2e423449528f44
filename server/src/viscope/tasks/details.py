from uuid import UUID

from sqlalchemy.orm import Session

from viscope.rooms.schemas import RoomSummary
from viscope.rooms.summaries import list_task_rooms
from viscope.tasks.models import Task
from viscope.tasks.schemas import Submission, TaskSummary
from viscope.tasks.service import summarize_tasks
from viscope.tasks.submissions import list_submissions


class TaskDetail(TaskSummary):
    """`rooms` are those that the caller may read; `submissions` is empty unless `canManage`."""

    rooms: list[RoomSummary]
    submissions: list[Submission]


def build_task_detail(session: Session, user_id: UUID, task: Task) -> TaskDetail:
    [summary] = summarize_tasks(session, user_id, [task])
    return TaskDetail(
        **dict(summary),
        rooms=list_task_rooms(session, user_id, task.id),
        submissions=list_submissions(session, task) if summary.can_manage else [],
    )
