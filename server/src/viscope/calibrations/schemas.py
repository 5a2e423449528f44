"""Mirrors types/calibration.ts."""

from uuid import UUID

from viscope.geometry import CameraView, Size, Vector3
from viscope.schema import Fraction, Instant, Schema


class ReferenceView(CameraView):
    image_size: Size


class CalibrationInput(Schema):
    centre: Vector3
    direction_unit: Vector3
    quality: Fraction
    reference_view: ReferenceView
    has_depth: bool
    created_at: Instant


class CalibrationDetail(CalibrationInput):
    id: UUID
    owner_id: UUID
    reference_image_key: UUID | None
    scan_mesh_key: UUID | None
