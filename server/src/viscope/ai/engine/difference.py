"""Why runs differ."""

from dataclasses import dataclass
from itertools import groupby
from math import comb

from viscope.ai.engine.comparison import (
    Comparison,
    compare_runs,
    compute_offset,
    rank_causes,
    select_notable_terms,
)
from viscope.ai.engine.diagnosis import (
    Finding,
    describe_finding,
    diagnose_comparison,
    find_deviation,
    find_typical_run,
)
from viscope.ai.engine.drag import describe_drag, find_drag_cause
from viscope.ai.engine.formatting import (
    compute_factor,
    format_change,
    format_percent,
    format_size_of_change,
    format_temperature,
    format_viscosity,
)
from viscope.ai.engine.speed import explain_speed_difference
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.schemas import Cause

# Answers about this many runs cite them all.
MAX_FULLY_CITED_RUN_COUNT = 4


@dataclass(frozen=True)
class Attribution:
    comparison: Comparison
    # Largest first; empty when there is no real difference.
    causes: list[Cause]
    finding: Finding | None


def get_biased_run(comparison: Comparison) -> RunEvidence:
    return max(comparison.run, comparison.base, key=lambda run: run.log_bias)


def attribute_difference(
    run: RunEvidence, base: RunEvidence, runs: list[RunEvidence]
) -> Attribution:
    pair_count = comb(len(runs), 2)
    comparison = compare_runs(run, base, pair_count)
    typical_offset = compute_offset(find_typical_run(runs))
    is_base_outlier = abs(compute_offset(base) - typical_offset) > abs(
        compute_offset(run) - typical_offset
    )
    finding = diagnose_comparison(
        compare_runs(base, run, pair_count) if is_base_outlier else comparison
    )

    drag_cause = find_drag_cause(get_biased_run(comparison))
    terms: dict[Cause, float] = {
        "temperature": comparison.temperature,
        drag_cause: comparison.wall_and_inertia,
        "liquid": comparison.liquid,
    }
    # A wrong diameter also changes the wall correction that was computed from it.
    if finding and finding.cause == "mistypedDiameter":
        del terms[drag_cause]
    # A wrong temperature cancels its own term, which is then no cause.
    if finding and finding.cause == "mistypedTemperature":
        del terms["temperature"]
    sizes = select_notable_terms(terms, comparison.total, comparison.best_tolerance)
    if finding:
        sizes[finding.cause] = max(abs(comparison.residual), sizes.get(finding.cause, 0))
    return Attribution(comparison, rank_causes(sizes), finding)


def attribute_extremes(runs: list[RunEvidence]) -> Attribution:
    ordered = sorted(runs, key=lambda run: run.viscosity_pa_s)
    lowest, highest = ordered[0], ordered[-1]
    middle_pa_s = ordered[len(runs) // 2].viscosity_pa_s
    is_highest_outlier = highest.viscosity_pa_s / middle_pa_s > middle_pa_s / lowest.viscosity_pa_s
    run, base = (highest, lowest) if is_highest_outlier else (lowest, highest)
    return attribute_difference(run, base, runs)


def attribute_against_peers(run: RunEvidence, runs: list[RunEvidence]) -> Attribution:
    """Against the median peer, or else the farthest."""
    peers = sorted((peer for peer in runs if peer is not run), key=lambda peer: peer.viscosity_pa_s)
    attribution = attribute_difference(run, peers[len(peers) // 2], runs)
    farthest = max(peers, key=lambda peer: abs(compare_runs(run, peer).total))
    return attribution if attribution.causes else attribute_difference(run, farthest, runs)


def group_by_liquid(runs: list[RunEvidence]) -> list[list[RunEvidence]]:
    """In the order of each liquid's first run."""
    keys = [run.liquid_key for run in runs]
    ordered = sorted(runs, key=lambda run: keys.index(run.liquid_key))
    return [list(group) for _, group in groupby(ordered, key=lambda run: run.liquid_key)]


def select_attribution(evidence: Evidence) -> tuple[Attribution, list[RunEvidence]]:
    """Returns the attribution and the runs that it covers. Runs in one liquid say the most."""
    focus_runs, runs = evidence.focus_runs, evidence.runs
    if len(focus_runs) == 2:
        return attribute_difference(focus_runs[0], focus_runs[1], focus_runs), focus_runs
    if len(focus_runs) > 2:
        return attribute_extremes(focus_runs), focus_runs
    groups = [group for group in group_by_liquid(runs) if len(group) > 1]
    if focus_runs:
        peers = next((group for group in groups if focus_runs[0] in group), runs)
        return attribute_against_peers(focus_runs[0], peers), peers
    if len(evidence.question.liquid_id_prefixes) < 2:
        for group in groups:
            if (attribution := attribute_extremes(group)).causes:
                return attribution, group
    return attribute_extremes(runs), runs


def describe_temperature(writer: AnswerWriter, comparison: Comparison, is_main_cause: bool) -> None:
    # The main cause follows the sentence whose subject is the same run.
    subject_key = "subject.pronoun" if is_main_cause else "subject.run"
    step_c = comparison.temperature_step_c
    writer.add_sentence(
        "temperature.warmer" if step_c > 0 else "temperature.colder",
        subject=writer.translate(subject_key, run=comparison.run),
        liquid=writer.get_liquid_name(comparison.run),
        step=format_temperature(abs(step_c)),
        rate=format_size_of_change(-abs(comparison.temperature / step_c)),
    )
    writer.cite_fields([comparison.run, comparison.base], "params.tempC", "liquid")


def describe_cause(writer: AnswerWriter, attribution: Attribution, cause: Cause) -> None:
    comparison, finding = attribution.comparison, attribution.finding
    if finding and cause == finding.cause:
        describe_finding(writer, finding)
    elif cause == "temperature":
        describe_temperature(writer, comparison, is_main_cause=cause == attribution.causes[0])
    elif cause == "liquid":
        writer.add_sentence("differentLiquids", change=format_change(comparison.liquid))
        writer.cite_fields([comparison.run, comparison.base], "liquid")
    else:
        describe_drag(writer, get_biased_run(comparison))


def describe_total(writer: AnswerWriter, comparison: Comparison) -> None:
    run, base = comparison.run, comparison.base
    writer.cite_fields([run, base], "analysis.viscosityPaS")
    if not 0.1 < compute_factor(comparison.total) < 10:
        value, base_value = (
            format_viscosity(each.viscosity_pa_s, writer.number_style) for each in (run, base)
        )
        writer.add_sentence("total.values", run=run, base=base, value=value, base_value=base_value)
        return
    key = "total.more" if comparison.total > 0 else "total.less"
    writer.add_sentence(key, run=run, base=base, size=format_size_of_change(comparison.total))


def add_bars(writer: AnswerWriter, attribution: Attribution) -> None:
    comparison, finding = attribution.comparison, attribution.finding
    terms = {
        "temperature": comparison.temperature,
        "drag": comparison.wall_and_inertia,
        "liquid": comparison.liquid,
    }
    writer.add_contribution_bars(terms, comparison.residual, finding.cause if finding else None)


def explain_difference(writer: AnswerWriter, evidence: Evidence) -> None:
    if len(evidence.runs) < 2:
        writer.set_headline("headline.oneRun")
        writer.add_sentence("oneRun", run=evidence.runs[0])
        return
    if evidence.question.quantity == "speed":
        explain_speed_difference(writer, evidence)
        return

    attribution, runs = select_attribution(evidence)
    comparison = attribution.comparison
    others = [run for run in runs if run not in (comparison.run, comparison.base)]
    deviations = [finding for run in others if (finding := find_deviation(run, runs))]
    deviation = max(deviations, key=lambda found: abs(found.comparison.residual), default=None)
    if deviation and not attribution.causes:
        attribution = Attribution(deviation.comparison, [deviation.cause], deviation)
        comparison, deviation = deviation.comparison, None

    cause = attribution.causes[0] if attribution.causes else "none"
    writer.set_headline(f"headline.{cause}", cause)
    describe_total(writer, comparison)
    if cause == "none" and others and not evidence.focus_runs:
        writer.add_sentence("extremes", count=len(runs))
    for each_cause in attribution.causes:
        describe_cause(writer, attribution, each_cause)
    if attribution.finding is None:
        key = "withinUncertainty.residual" if attribution.causes else "withinUncertainty.total"
        writer.add_sentence(key, tolerance=format_percent(comparison.tolerance))
        writer.cite_fields([comparison.run, comparison.base], "analysis.uncertainty")
    if deviation:
        residual = format_change(deviation.comparison.residual)
        writer.add_sentence("alsoCheck", run=deviation.comparison.run, residual=residual)
    if len(runs) < len(evidence.runs) and not evidence.focus_runs:
        writer.add_sentence("otherLiquidsLeftOut")
    if len(runs) <= MAX_FULLY_CITED_RUN_COUNT:
        writer.cite_fields(others)
    add_bars(writer, attribution)
