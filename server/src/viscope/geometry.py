"""Mirrors types/geometry.ts and types/camera.ts, which define the coordinate frames."""

from typing import Annotated

from pydantic import Field

from viscope.schema import NumericSchema

ImageLength = Annotated[int, Field(gt=0, le=65_536)]


class Vector3(NumericSchema):
    x: float
    y: float
    z: float


class Quaternion(NumericSchema):
    x: float
    y: float
    z: float
    w: float


class Pose(NumericSchema):
    position: Vector3
    orientation: Quaternion


class Pixel(NumericSchema):
    x: float
    y: float


class Size(NumericSchema):
    width: ImageLength
    height: ImageLength


class Intrinsics(NumericSchema):
    fx: float = Field(gt=0)
    fy: float = Field(gt=0)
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
