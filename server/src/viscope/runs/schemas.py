"""Mirrors `Run` of types/run.ts."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, NonNegativeFloat, StringConstraints, ValidationInfo, field_validator

from viscope.geometry import ScaleMarks, Size
from viscope.parameters import Conditions
from viscope.runs.analysis_schemas import Analysis, InstrumentUncertainties, TimeWindow
from viscope.runs.models import LeadingResult, RunSource, RunState
from viscope.runs.track_schemas import MAX_BATCH_COUNT, KeyEvents, Observation
from viscope.schema import Count, Instant, Schema

STATES_WITH_ANALYSIS = ("analysed", "accepted", "rejected")
# Leaves room for later revisions in a 32-bit column.
MAX_RESENT_REVISION = 2**30

ShortText = Annotated[str, StringConstraints(max_length=200)]


class ManualTiming(Schema):
    start: Observation
    end: Observation


class RunVideoInput(Schema):
    start_ms: float
    duration_ms: NonNegativeFloat
    image_size: Size


class RunVideo(RunVideoInput):
    key: UUID | None


class ParameterEdit(Schema):
    edited_at: Instant
    field: ShortText
    previous_value: float | ShortText | None
    value: float | ShortText | None


class RunContent(Conditions):
    calibration_id: UUID | None
    display_code: str = Field(pattern=r"^[0-9A-Za-z-]{1,12}$")
    source: RunSource
    started_at: Instant
    ended_at: Instant | None
    notes: str = Field(max_length=10_000)
    scale_marks: ScaleMarks | None
    events: KeyEvents
    manual_timing: ManualTiming | None
    window: TimeWindow | None
    instrument_uncertainties: InstrumentUncertainties
    leading_result: LeadingResult
    parameter_edits: list[ParameterEdit] = Field(max_length=1_000, fail_fast=True)
    state: RunState
    analysis: Analysis | None
    review_comment: str | None = Field(max_length=2_000)
    room_id: UUID | None
    revision: Count

    @field_validator("ended_at")
    @classmethod
    def check_order(cls, ended_at: datetime | None, info: ValidationInfo) -> datetime | None:
        started_at = info.data.get("started_at")
        if ended_at and started_at and ended_at < started_at:
            raise ValueError(f"must not precede startedAt={started_at.isoformat()}")
        return ended_at

    @field_validator("analysis")
    @classmethod
    def check_state(cls, analysis: Analysis | None, info: ValidationInfo) -> Analysis | None:
        state = info.data.get("state")
        if state is not None and (analysis is not None) != (state in STATES_WITH_ANALYSIS):
            raise ValueError(f"must be {'null' if analysis else 'present'} in state {state}")
        return analysis


class RunInput(RunContent):
    video: RunVideoInput | None


class CoAuthor(Schema):
    id: UUID
    display_name: str


class RunDetail(RunContent):
    id: UUID
    owner_id: UUID
    video: RunVideo | None
    owner_name: str
    room_name: str | None
    task_id: UUID | None
    co_authors: list[CoAuthor]
    can_review: bool
    can_delete: bool
    upload_id: UUID
    track_id: UUID
    batch_count: int
    point_count: int
    updated_at: Instant


class RunUpload(Schema):
    upload_id: UUID = Field(description="Names this version of the run; a retry repeats it.")
    run: RunInput
    batch_count: int | None = Field(
        ge=0, le=MAX_BATCH_COUNT, description="Batches that follow; null keeps the stored track."
    )
    min_revision: int = Field(
        default=0,
        ge=0,
        le=MAX_RESENT_REVISION,
        description="The least revision that the version gets. After a restore from a backup, it "
        "keeps a resent version ahead of older copies on the owner's other devices.",
    )


class RunUploadStatus(Schema):
    missing_batch_indexes: list[int]
    run: RunDetail | None = Field(description="Present once the upload is committed.")


class ReviewDecision(Schema):
    decision: Literal["accepted", "rejected"]
    comment: str | None = Field(default=None, max_length=2_000)


class RunReview(ReviewDecision):
    revision: Count


class RunRevision(Schema):
    id: UUID
    revision: Count


class BulkReview(ReviewDecision):
    runs: list[RunRevision] = Field(min_length=1, max_length=200, fail_fast=True)


class ReviewFailure(Schema):
    id: UUID
    code: str
    message: str


class BulkReviewResult(Schema):
    runs: list[RunDetail]
    failures: list[ReviewFailure]


class RunSubmission(Schema):
    room_id: UUID
    revision: Count
