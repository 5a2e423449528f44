from datetime import date
from typing import Literal
from uuid import UUID

from viscope.organizations.schemas import OrganizationReference
from viscope.parameters import Conditions
from viscope.runs.models import LeadingResult
from viscope.schema import Name, Schema

SubmissionStatus = Literal["notSubmitted", "rejected", "submitted", "accepted"]


class TaskFields(Schema):
    """`conditions` prefill the set-up screen of the task's rooms."""

    title: Name
    due_date: date | None
    conditions: Conditions | None
    leading_result: LeadingResult


class TaskCreation(TaskFields):
    class_id: UUID


class TaskDescription(TaskFields):
    id: UUID
    school: OrganizationReference
    school_class: OrganizationReference


class TaskSummary(TaskDescription):
    room_count: int
    can_manage: bool


class Submission(Schema):
    """The most advanced state among the task's runs that the student owns or co-authored."""

    user_id: UUID
    display_name: str
    status: SubmissionStatus
    run_count: int
    room_names: list[str]
