"""Looks for the mistake behind a deviation that temperature, walls and inertia do not explain."""

import math
from dataclasses import dataclass

from viscope.ai.engine.comparison import (
    Comparison,
    compare_runs,
    compute_log_ratio,
    compute_offset,
    compute_temperature_sensitivity,
)
from viscope.ai.engine.drag import describe_drag, find_drag_cause
from viscope.ai.engine.formatting import (
    compute_factor,
    format_density,
    format_length,
    format_size_of_change,
    format_temperature,
)
from viscope.ai.engine.tracking import describe_tracking, list_tracking_problems
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import RunEvidence
from viscope.ai.schemas import Cause

# An implied diameter within this fraction of another run's is taken to be that ball.
DIAMETER_MATCH = 0.025
# Above this a thermometer or a bubble is an unlikely cause, and a wrong diameter the usual one.
MIN_GROSS_DEVIATION = 0.15
MAX_TRACKING_DEVIATION = 0.4
MIN_TEMPERATURE_STEP_C = 1
MAX_PLAUSIBLE_TEMPERATURE_ERROR_C = 5
# No common liquid thins faster.
MAX_TEMPERATURE_SENSITIVITY = 0.12


@dataclass(frozen=True)
class Finding:
    cause: Cause
    # Of the run at fault against the run that it is judged by.
    comparison: Comparison


def find_typical_run(runs: list[RunEvidence]) -> RunEvidence:
    """The median after all corrections; of two, the better tracked or the nearer to its table."""
    ordered = sorted(runs, key=compute_offset)
    middle_runs = ordered[(len(runs) - 1) // 2 : len(runs) // 2 + 1]
    return min(
        middle_runs, key=lambda run: (bool(list_tracking_problems(run)), abs(compute_offset(run)))
    )


def compute_implied_diameter_mm(run: RunEvidence, log_excess: float) -> float:
    """The diameter that removes `log_excess` from a result that grows as d²/k, k linear in d."""
    wall_fraction = 1 - 1 / run.analysis.wall_correction
    factor = compute_factor(-log_excess)
    linear_term = factor * wall_fraction / 2
    scale = linear_term + math.sqrt(linear_term**2 + factor * (1 - wall_fraction))
    return scale * run.params.ball_diameter_mm


def compute_buoyancy_term(run: RunEvidence, base: RunEvidence) -> float:
    """The logarithm of the ratio of the two runs' density differences."""
    excess, base_excess = (
        max(each.params.ball_density_kg_m3 - each.liquid.density_kg_m3, 1) for each in (run, base)
    )
    return compute_log_ratio(excess, base_excess)


def has_diameter_of_base(comparison: Comparison) -> bool:
    run, base_mm = comparison.run, comparison.base.params.ball_diameter_mm
    implied_mm = compute_implied_diameter_mm(run, comparison.residual + comparison.wall_and_inertia)
    is_typed_differently = abs(run.params.ball_diameter_mm - base_mm) > DIAMETER_MATCH * base_mm
    return is_typed_differently and abs(implied_mm - base_mm) < DIAMETER_MATCH * base_mm


def may_be_temperature(comparison: Comparison) -> bool:
    """For a liquid without a temperature coefficient: the warmer run is plausibly thinner."""
    step_c = comparison.temperature_step_c
    is_unquantified = not comparison.run.liquid.temp_coeff and abs(step_c) >= MIN_TEMPERATURE_STEP_C
    return is_unquantified and 0 < -comparison.residual / step_c < MAX_TEMPERATURE_SENSITIVITY


def diagnose_residual(comparison: Comparison) -> Cause | None:
    """None when the residual is within the uncertainty."""
    run, residual, tolerance = comparison.run, comparison.residual, comparison.tolerance
    # A poorly tracked run widens the tolerance, which must not excuse its own deviation.
    is_poorly_tracked = bool(list_tracking_problems(run))
    if abs(residual) <= (comparison.best_tolerance if is_poorly_tracked else tolerance):
        return None
    if abs(residual) > tolerance and has_diameter_of_base(comparison):
        return "mistypedDiameter"
    if run.is_outside_drag_table and residual > 0:
        return find_drag_cause(run)
    if may_be_temperature(comparison):
        return "temperature"
    if is_poorly_tracked and abs(residual) < max(MAX_TRACKING_DEVIATION, 2 * tolerance):
        return "tracking"
    max_mismatch = min(tolerance, abs(residual) / 3)
    if abs(residual + comparison.temperature) < max_mismatch:
        return "mistypedTemperature"
    if abs(residual - compute_buoyancy_term(run, comparison.base)) < max_mismatch:
        return "mistypedDensity"
    return "mistypedDiameter" if abs(residual) > MIN_GROSS_DEVIATION else "unexplained"


def diagnose_comparison(comparison: Comparison) -> Finding | None:
    cause = diagnose_residual(comparison)
    return Finding(cause, comparison) if cause else None


def find_deviation(run: RunEvidence, runs: list[RunEvidence]) -> Finding | None:
    """Judges `run` by the typical one of `runs` in the same liquid."""
    peers = [peer for peer in runs if peer.liquid_key == run.liquid_key]
    finding = diagnose_comparison(compare_runs(run, find_typical_run(peers), len(peers)))
    # An unknown liquid's response to temperature is no fault of the run.
    return None if finding and finding.cause == "temperature" else finding


def describe_finding(writer: AnswerWriter, finding: Finding) -> None:
    comparison = finding.comparison
    run, base, residual = comparison.run, comparison.base, comparison.residual
    if finding.cause == "tracking":
        describe_tracking(writer, run)
    elif finding.cause in ("wall", "inertia"):
        describe_drag(writer, run)
    elif finding.cause == "mistypedDiameter":
        is_same_ball = has_diameter_of_base(comparison)
        describe_implied_diameter(writer, run, residual + comparison.wall_and_inertia)
        if not is_same_ball:
            writer.add_sentence("mistyped.alternatives")
    elif finding.cause == "mistypedTemperature":
        typed, implied = (format_temperature(each.params.temp_c) for each in (run, base))
        writer.add_sentence("mistyped.temperature", run=run, typed=typed, implied=implied)
        writer.cite_fields([run, base], "params.tempC")
    elif finding.cause == "mistypedDensity":
        typed, implied = (format_density(each.params.ball_density_kg_m3) for each in (run, base))
        writer.add_sentence("mistyped.density", run=run, typed=typed, implied=implied)
        writer.cite_fields([run, base], "params.ballDensityKgM3")
    elif finding.cause == "temperature":
        writer.add_sentence("temperature.unquantified", residual=format_size_of_change(residual))
    else:
        writer.add_sentence("unexplained")
        describe_equivalent_temperature(writer, run, residual)


def describe_implied_diameter(writer: AnswerWriter, run: RunEvidence, log_excess: float) -> None:
    typed = format_length(run.params.ball_diameter_mm)
    implied = format_length(compute_implied_diameter_mm(run, log_excess), 2)
    writer.add_sentence("mistyped.diameter", run=run, typed=typed, implied=implied)
    writer.cite_fields([run], "params.ballDiameterMm", "analysis.vTerminal")


def describe_equivalent_temperature(
    writer: AnswerWriter, run: RunEvidence, residual: float
) -> None:
    temperature_sensitivity = compute_temperature_sensitivity(run)
    if abs(residual) < MAX_PLAUSIBLE_TEMPERATURE_ERROR_C * temperature_sensitivity:
        step = format_temperature(abs(residual) / temperature_sensitivity)
        writer.add_sentence("temperature.equivalent", step=step)
