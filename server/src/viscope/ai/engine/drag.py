"""Explains the gap between a run's Ladenburg result and its exact correction."""

from typing import Literal

from viscope.ai.engine.formatting import (
    format_length,
    format_number,
    format_percent,
    format_size_of_change,
    format_viscosity,
)
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import RunEvidence

# In the drag table, inertia adds more bias than the wall above Re ≈ 900·(d/D)³.
INERTIA_CROSSOVER_COEFFICIENT = 900
MIN_INERTIAL_REYNOLDS = 0.5
MAX_TABULATED_DIAMETER_RATIO = 0.5


def find_drag_cause(run: RunEvidence) -> Literal["wall", "inertia"]:
    if run.is_outside_drag_table:
        return "wall" if run.diameter_ratio > MAX_TABULATED_DIAMETER_RATIO else "inertia"
    # The stored Re was computed with the biased viscosity.
    reynolds = run.analysis.reynolds * run.analysis.viscosity_pa_s / run.corrected_viscosity_pa_s
    crossover = INERTIA_CROSSOVER_COEFFICIENT * run.diameter_ratio**3
    return "inertia" if reynolds > max(crossover, MIN_INERTIAL_REYNOLDS) else "wall"


def has_drag_warning(run: RunEvidence) -> bool:
    warnings = run.analysis.warnings
    return "stokesAssumptionWeak" in warnings or "wallEffectLarge" in warnings


def describe_drag(writer: AnswerWriter, run: RunEvidence) -> None:
    if find_drag_cause(run) == "wall":
        diameter = format_length(run.params.ball_diameter_mm)
        ratio = format_percent(run.diameter_ratio)
        writer.add_sentence("drag.wall", run=run, diameter=diameter, ratio=ratio)
        writer.cite_fields([run], "params.ballDiameterMm", "params.cylinderInnerDiameterMm")
    else:
        reynolds = format_number(run.analysis.reynolds, 2)
        writer.add_sentence("drag.inertia", run=run, reynolds=reynolds)
        writer.cite_fields([run], "analysis.reynolds")

    if run.is_outside_drag_table:
        writer.add_sentence("drag.outsideTable")
    elif run.leads_with_drag_correction:
        writer.add_sentence("drag.alreadyCorrected")
    else:
        corrected = format_viscosity(run.corrected_viscosity_pa_s, writer.number_style)
        bias = format_size_of_change(run.log_bias)
        writer.add_sentence("drag.bias", bias=bias, corrected=corrected)
        writer.cite_fields([run], "analysis.dragCorrectedViscosityPaS")
