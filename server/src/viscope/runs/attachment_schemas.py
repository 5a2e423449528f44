"""What can be added to a run even after it is accepted."""

from typing import Literal
from uuid import UUID

from pydantic import Field, NonNegativeFloat, PositiveFloat

from viscope.geometry import ScaleMarks
from viscope.runs.track_schemas import MAX_POINT_COUNT, KeyEvents, Observation
from viscope.schema import NumericSchema, Schema

MAX_VIEW_OBSERVATION_COUNT = 10_000


class TrajectorySample(NumericSchema):
    t_ms: float
    z: float


class ReferenceResultInput(Schema):
    kind: Literal["builtIn", "imported"]
    source: str = Field(max_length=255)
    v_terminal: PositiveFloat
    viscosity_pa_s: PositiveFloat
    reynolds: NonNegativeFloat
    trajectory: list[TrajectorySample] = Field(max_length=MAX_POINT_COUNT, fail_fast=True)


class ReferenceResult(ReferenceResultInput):
    id: UUID


class RunViewInput(NumericSchema):
    scale_marks: ScaleMarks
    observations: list[Observation] = Field(max_length=MAX_VIEW_OBSERVATION_COUNT, fail_fast=True)
    events: KeyEvents


class RunViewDetail(RunViewInput):
    id: UUID
    recorded_by: UUID


class RunAttachments(NumericSchema):
    references: list[ReferenceResult]
    views: list[RunViewDetail]
