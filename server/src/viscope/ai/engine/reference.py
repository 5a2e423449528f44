"""Why a run differs from its attached reference, or else from its liquid's stored data."""

import math
from dataclasses import dataclass

from viscope.ai.engine.comparison import (
    ARRHENIUS_ERROR,
    compute_expected_log_viscosity,
    compute_half_width,
    compute_log_ratio,
    compute_temperature_term,
    rank_causes,
    select_notable_terms,
)
from viscope.ai.engine.diagnosis import (
    MAX_TRACKING_DEVIATION,
    describe_equivalent_temperature,
    describe_finding,
    describe_implied_diameter,
    find_deviation,
)
from viscope.ai.engine.drag import describe_drag, find_drag_cause
from viscope.ai.engine.formatting import (
    compute_factor,
    format_change,
    format_percent,
    format_temperature,
    format_viscosity,
)
from viscope.ai.engine.tracking import describe_tracking, list_tracking_problems
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.schemas import Cause

# An imported viscosity this close to the liquid's nominal one was computed at that temperature.
NOMINAL_MATCH = 0.03
# The largest log ratio that is attributed to a liquid's grade or an unrecorded temperature.
MAX_LIQUID_DEVIATION = 0.35
# Glycerol absorbs water from the air: 1 % lowers its viscosity by 20 %, and 5 % by this log ratio.
MAX_DILUTION_DEVIATION = 1.0
# The range over which the built-in liquids' Arrhenius coefficients were fitted.
MIN_FITTED_TEMP_C = 10
MAX_FITTED_TEMP_C = 40


@dataclass(frozen=True)
class ReferenceGap:
    run: RunEvidence
    reference_pa_s: float
    total: float
    temperature: float
    tolerance: float

    @property
    def residual(self) -> float:
        return self.total - self.temperature - self.run.log_bias


def compute_reference_temperature_term(run: RunEvidence) -> float:
    """Non-zero only for an imported reference that ignores the run's temperature."""
    liquid, reference = run.liquid, run.reference
    if reference is None or not reference.is_imported or liquid.viscosity_pa_s is None:
        return 0
    is_nominal = abs(reference.viscosity_pa_s / liquid.viscosity_pa_s - 1) < NOMINAL_MATCH
    term = compute_temperature_term(liquid, run.params.temp_c, liquid.ref_temp_c)
    return term if is_nominal and abs(term) > 2 * NOMINAL_MATCH else 0


def measure_gap(run: RunEvidence) -> ReferenceGap | None:
    liquid, temp_c = run.liquid, run.params.temp_c
    temperature = compute_reference_temperature_term(run)
    if run.reference is not None:
        reference_pa_s, extrapolation = run.reference.viscosity_pa_s, temperature
    elif (expected := compute_expected_log_viscosity(liquid, temp_c)) is not None:
        reference_pa_s = compute_factor(expected)
        extrapolation = compute_temperature_term(liquid, temp_c, liquid.ref_temp_c)
    else:
        return None
    total = compute_log_ratio(run.viscosity_pa_s, reference_pa_s)
    tolerance = math.hypot(compute_half_width(run), ARRHENIUS_ERROR * extrapolation)
    return ReferenceGap(run, reference_pa_s, total, temperature, tolerance)


def diagnose_gap_residual(gap: ReferenceGap, runs: list[RunEvidence]) -> Cause | None:
    run = gap.run
    if deviation := find_deviation(run, runs):
        is_apparent = abs(gap.residual) > deviation.comparison.best_tolerance
        return deviation.cause if is_apparent else None
    if abs(gap.residual) <= gap.tolerance:
        return None
    if run.is_outside_drag_table and gap.residual > 0:
        return find_drag_cause(run)
    if list_tracking_problems(run) and abs(gap.residual) < MAX_TRACKING_DEVIATION:
        return "tracking"
    # Balls of another size that agree with this one rule its diameter out.
    diameters = {peer.params.ball_diameter_mm for peer in runs if peer.liquid_key == run.liquid_key}
    may_be_diluted = gap.residual < 0 and (run.params.liquid_id or "").startswith("glycerol")
    is_gross_error = abs(gap.residual) > (
        MAX_DILUTION_DEVIATION if may_be_diluted else MAX_LIQUID_DEVIATION
    )
    return "mistypedDiameter" if is_gross_error and len(diameters) == 1 else "liquidOffTable"


def describe_gap_cause(
    writer: AnswerWriter, gap: ReferenceGap, cause: Cause, runs: list[RunEvidence]
) -> None:
    run = gap.run
    deviation = find_deviation(run, runs)
    if deviation and cause == deviation.cause:
        describe_finding(writer, deviation)
    elif cause == "temperature":
        nominal, actual = map(format_temperature, (run.liquid.ref_temp_c, run.params.temp_c))
        writer.add_sentence("reference.temperature", nominal=nominal, actual=actual)
    elif cause == "tracking":
        describe_tracking(writer, run)
    elif cause == "mistypedDiameter":
        describe_implied_diameter(writer, run, gap.residual)
        writer.add_sentence("mistyped.alternatives")
    elif cause == "liquidOffTable":
        key = "reference.thinner" if gap.residual < 0 else "reference.thicker"
        writer.add_sentence(key, residual=format_change(gap.residual))
        describe_equivalent_temperature(writer, run, gap.residual)
        if abs(gap.residual) > MAX_LIQUID_DEVIATION:
            writer.add_sentence("reference.checkDiameter")
    else:
        describe_drag(writer, run)


def describe_gap_total(writer: AnswerWriter, gap: ReferenceGap) -> None:
    run = gap.run
    writer.add_sentence(
        "reference.attached" if run.reference else "reference.liquidData",
        run=run,
        value=format_viscosity(run.viscosity_pa_s, writer.number_style),
        reference=format_viscosity(gap.reference_pa_s, writer.number_style),
        liquid=writer.get_liquid_name(run),
        temperature=format_temperature(run.params.temp_c),
        change=format_change(gap.total),
    )
    writer.cite_fields([run], "analysis.viscosityPaS", "references" if run.reference else "liquid")
    writer.cite_fields([run], "params.tempC")
    if run.reference is None and not MIN_FITTED_TEMP_C <= run.params.temp_c <= MAX_FITTED_TEMP_C:
        writer.add_sentence("reference.extrapolated")


def describe_shared_offset(
    writer: AnswerWriter, run: RunEvidence, runs: list[RunEvidence]
) -> Cause | None:
    """Runs that agree with each other can still all miss the reference. Returns the cause."""
    gap = measure_gap(run)
    cause = diagnose_gap_residual(gap, runs) if gap else None
    if gap and cause:
        describe_gap_total(writer, gap)
        describe_gap_cause(writer, gap, cause, runs)
    return cause


def explain_reference(writer: AnswerWriter, evidence: Evidence) -> None:
    candidates = evidence.focus_runs or evidence.runs
    gaps = [gap for run in candidates if (gap := measure_gap(run))]
    if not gaps:
        writer.set_headline("headline.noReference")
        writer.add_sentence("reference.missing", run=candidates[0])
        writer.cite_fields(candidates[:1], "liquid")
        return
    gap = max(gaps, key=lambda each: (each.run.reference is not None, abs(each.total)))
    run = gap.run

    terms: dict[Cause, float] = {"temperature": gap.temperature, find_drag_cause(run): run.log_bias}
    sizes = select_notable_terms(terms, gap.total, gap.tolerance)
    if residual_cause := diagnose_gap_residual(gap, evidence.runs):
        if residual_cause == "mistypedDiameter":
            sizes.pop(find_drag_cause(run), None)
        sizes[residual_cause] = max(abs(gap.residual), sizes.get(residual_cause, 0))
    causes = rank_causes(sizes)

    if causes:
        writer.set_headline(f"headline.{causes[0]}", causes[0])
    else:
        writer.set_headline("headline.agrees", "none")
    describe_gap_total(writer, gap)
    for cause in causes:
        describe_gap_cause(writer, gap, cause, evidence.runs)
    if residual_cause is None:
        key = "withinUncertainty.residual" if causes else "withinUncertainty.total"
        writer.add_sentence(key, tolerance=format_percent(gap.tolerance))
    if run.reference:
        speed_term = compute_log_ratio(run.analysis.v_terminal, run.reference.v_terminal)
        writer.add_sentence("reference.speed", change=format_change(speed_term))
    if len(gaps) > 1 and run.reference is None:
        writer.add_sentence("reference.farthest", count=len(gaps))

    bars = {"temperature": gap.temperature, "drag": run.log_bias}
    writer.add_contribution_bars(bars, gap.residual, residual_cause)
