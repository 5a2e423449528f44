"""Mirrors types/analysis.ts. The server stores an analysis and never computes one."""

from typing import Literal

from pydantic import Field, NonNegativeFloat, PositiveFloat, ValidationInfo, field_validator

from viscope.schema import Count, NumericSchema

AnalysisWarning = Literal[
    "stokesAssumptionWeak", "wallEffectLarge", "speedDrift", "windowNotSteady", "ballOffAxis"
]
UncertaintySource = Literal[
    "ballDiameter",
    "cylinderDiameter",
    "ballDensity",
    "liquidDensity",
    "gravity",
    "velocityFit",
    "velocityScale",
    "axisOffset",
]


def check_end_after_start(start_ms: float | None, end_ms: float) -> float:
    if start_ms is not None and end_ms < start_ms:
        raise ValueError(f"must not precede the start at {start_ms} ms, got {end_ms}")
    return end_ms


class TimeWindow(NumericSchema):
    start_ms: float
    end_ms: float

    @field_validator("end_ms")
    @classmethod
    def check_order(cls, end_ms: float, info: ValidationInfo) -> float:
        return check_end_after_start(info.data.get("start_ms"), end_ms)


class InstrumentUncertainties(NumericSchema):
    ball_diameter_mm: NonNegativeFloat
    cylinder_inner_diameter_mm: NonNegativeFloat
    liquid_height_mm: NonNegativeFloat
    ball_density_kg_m3: NonNegativeFloat
    liquid_density_kg_m3: NonNegativeFloat
    temp_c: NonNegativeFloat


class UncertaintyContribution(NumericSchema):
    source: UncertaintySource
    relative_uncertainty: NonNegativeFloat


class Uncertainty(NumericSchema):
    v_terminal: NonNegativeFloat
    viscosity_pa_s: NonNegativeFloat
    drag_corrected_viscosity_pa_s: NonNegativeFloat | None
    reynolds: NonNegativeFloat
    contributions: list[UncertaintyContribution] = Field(max_length=20, fail_fast=True)


class Analysis(NumericSchema):
    window_start_ms: float
    window_end_ms: float
    point_count: Count
    residual_rms_m: NonNegativeFloat
    v_terminal: PositiveFloat
    viscosity_pa_s: PositiveFloat
    reynolds: NonNegativeFloat
    wall_correction: float = Field(ge=1)
    drag_factor: PositiveFloat | None
    drag_corrected_viscosity_pa_s: PositiveFloat | None
    uncertainty: Uncertainty | None
    warnings: list[AnalysisWarning] = Field(max_length=20, fail_fast=True)

    @field_validator("window_end_ms")
    @classmethod
    def check_order(cls, end_ms: float, info: ValidationInfo) -> float:
        return check_end_after_start(info.data.get("window_start_ms"), end_ms)
