"""Mirrors types/geometry.ts and types/camera.ts, which define the coordinate frames.

A track holds thousands of these values, and a `TypedDict` validates in half the time of a model.
Each takes its configuration from the model that contains it.
"""

from typing import Annotated

from pydantic import Field, PositiveFloat
from typing_extensions import TypedDict

from viscope.schema import NumericSchema

ImageLength = Annotated[int, Field(gt=0, le=65_536)]


class Vector3(TypedDict):
    x: float
    y: float
    z: float


class Quaternion(TypedDict):
    x: float
    y: float
    z: float
    w: float


class Pose(TypedDict):
    position: Vector3
    orientation: Quaternion


class Pixel(TypedDict):
    x: float
    y: float


class Size(TypedDict):
    width: ImageLength
    height: ImageLength


class Intrinsics(TypedDict):
    fx: PositiveFloat
    fy: PositiveFloat
    cx: float
    cy: float


class CameraView(NumericSchema):
    pose: Pose
    intrinsics: Intrinsics


class CameraSample(CameraView):
    t_ms: float


class ScaleMarks(CameraView):
    top_pixel: Pixel
    bottom_pixel: Pixel
    image_size: Size
