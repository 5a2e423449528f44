"""Mirrors the bulk data of types/run.ts."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from viscope.geometry import CameraSample, Pixel
from viscope.schema import Fraction, NumericSchema

MAX_POINT_COUNT = 100_000
BATCH_SIZE = 2_000
MAX_BATCH_COUNT = MAX_POINT_COUNT // BATCH_SIZE


class TrackPoint(NumericSchema):
    x: float
    y: float
    z: float
    t_ms: float
    confidence: Fraction


class KeyEvent(NumericSchema):
    t_ms: float
    kind: Literal["enterLiquid", "trackingLost", "trackingRegained", "bottom", "stop"]


KeyEvents = Annotated[list[KeyEvent], Field(max_length=2_000, fail_fast=True)]


class ScaleHandles(NumericSchema):
    top_pixel: Pixel
    bottom_pixel: Pixel


class Observation(CameraSample):
    pixel: Pixel
    confidence: Fraction
    handles: ScaleHandles | None = None


class RunTrackBatch(NumericSchema):
    points: list[TrackPoint] = Field(max_length=BATCH_SIZE, fail_fast=True)
    observations: list[Observation] = Field(max_length=BATCH_SIZE, fail_fast=True)
    camera_path: list[CameraSample] = Field(max_length=BATCH_SIZE, fail_fast=True)


class RunTrackPage(RunTrackBatch):
    track_id: UUID
    batch_count: int
