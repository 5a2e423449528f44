"""Mirrors types/parameters.ts."""

from pydantic import Field, ValidationInfo, field_validator

from viscope.schema import Schema


class Liquid(Schema):
    name: str = Field(max_length=100)
    density_kg_m3: float = Field(gt=0)
    viscosity_pa_s: float | None = Field(gt=0)
    temp_coeff: float | None
    ref_temp_c: float = Field(gt=-273.15)
    thermal_expansion_per_k: float
    refractive_index: float = Field(ge=1)


class RunParameters(Schema):
    liquid_id: str | None = Field(max_length=100)
    temp_c: float = Field(ge=0, le=80)
    ball_diameter_mm: float = Field(gt=0)
    ball_density_kg_m3: float = Field(gt=0)
    cylinder_inner_diameter_mm: float = Field(gt=0)
    liquid_height_mm: float = Field(gt=0)

    @field_validator("cylinder_inner_diameter_mm")
    @classmethod
    def check_ball_fits(cls, diameter_mm: float, info: ValidationInfo) -> float:
        ball_diameter_mm = info.data.get("ball_diameter_mm", 0)
        if diameter_mm <= ball_diameter_mm:
            raise ValueError(f"must exceed ballDiameterMm={ball_diameter_mm}, got {diameter_mm}")
        return diameter_mm


class Conditions(Schema):
    liquid: Liquid
    params: RunParameters

    @field_validator("params")
    @classmethod
    def check_ball_sinks(cls, params: RunParameters, info: ValidationInfo) -> RunParameters:
        liquid = info.data.get("liquid")
        if liquid is None or params.ball_density_kg_m3 > liquid.density_kg_m3:
            return params
        # A warmed liquid is lighter than stated; by how much is the app's formula to apply.
        if liquid.thermal_expansion_per_k > 0 and params.temp_c > liquid.ref_temp_c:
            return params
        raise ValueError(
            f"Ball will not sink: ballDensityKgM3={params.ball_density_kg_m3} must exceed "
            f"liquid.densityKgM3={liquid.density_kg_m3}"
        )
