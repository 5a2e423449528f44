"""The parameters and quantities of a run: their values, and which runs share them."""

import math
from collections.abc import Callable, Collection
from dataclasses import dataclass

from viscope.ai.engine.formatting import (
    format_density,
    format_length,
    format_number,
    format_speed,
    format_temperature,
    format_viscosity,
)
from viscope.ai.evidence import RunEvidence
from viscope.ai.schemas import CitedField, NumberStyle, Parameter, Quantity

TEMPERATURE_TOLERANCE_C = 1
RELATIVE_TOLERANCE = 0.03


@dataclass(frozen=True)
class Variable:
    field: CitedField
    get_value: Callable[[RunEvidence], float]
    format_value: Callable[[float, NumberStyle], str]

    def format_run(self, run: RunEvidence, style: NumberStyle) -> str:
        return self.format_value(self.get_value(run), style)


PARAMETERS: dict[Parameter, Variable] = {
    "temperature": Variable(
        "params.tempC", lambda run: run.params.temp_c, lambda value, _: format_temperature(value)
    ),
    "ballDiameter": Variable(
        "params.ballDiameterMm",
        lambda run: run.params.ball_diameter_mm,
        lambda value, _: format_length(value),
    ),
    "ballDensity": Variable(
        "params.ballDensityKgM3",
        lambda run: run.params.ball_density_kg_m3,
        lambda value, _: format_density(value),
    ),
    "cylinderDiameter": Variable(
        "params.cylinderInnerDiameterMm",
        lambda run: run.params.cylinder_inner_diameter_mm,
        lambda value, _: format_length(value),
    ),
    "liquidHeight": Variable(
        "params.liquidHeightMm",
        lambda run: run.params.liquid_height_mm,
        lambda value, _: format_length(value),
    ),
    "liquid": Variable("liquid", lambda run: run.corrected_viscosity_pa_s, format_viscosity),
}
QUANTITIES: dict[Quantity, Variable] = {
    "speed": Variable("analysis.vTerminal", lambda run: run.analysis.v_terminal, format_speed),
    "viscosity": Variable(
        "analysis.viscosityPaS", lambda run: run.viscosity_pa_s, format_viscosity
    ),
    "reynolds": Variable(
        "analysis.reynolds",
        lambda run: run.analysis.reynolds,
        lambda value, _: format_number(value),
    ),
}
# What each quantity depends on.
DETERMINANTS: dict[Quantity, set[Parameter]] = {
    "viscosity": {"temperature", "liquid"},
    "speed": set(PARAMETERS) - {"liquidHeight"},
    "reynolds": set(PARAMETERS) - {"liquidHeight"},
}


def has_same_value(run: RunEvidence, base: RunEvidence, parameter: Parameter) -> bool:
    if parameter == "liquid":
        return run.liquid_key == base.liquid_key
    value, base_value = (PARAMETERS[parameter].get_value(each) for each in (run, base))
    if parameter == "temperature":
        return abs(value - base_value) <= TEMPERATURE_TOLERANCE_C
    return math.isclose(value, base_value, rel_tol=RELATIVE_TOLERANCE)


def list_comparable_groups(
    runs: list[RunEvidence], parameters: Collection[Parameter]
) -> list[list[RunEvidence]]:
    """For each run, those that share its values of `parameters`."""
    return [
        [run for run in runs if all(has_same_value(run, base, name) for name in parameters)]
        for base in runs
    ]
