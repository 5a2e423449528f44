"""Why runs differ."""

from dataclasses import dataclass
from itertools import groupby
from math import comb

from viscope.ai.engine.comparison import (
    Comparison,
    compare_runs,
    compute_offset,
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
class Verdict:
    comparison: Comparison
    # Largest first; empty when there is no real difference.
    causes: list[Cause]
    finding: Finding | None


def get_biased_run(comparison: Comparison) -> RunEvidence:
    return max(comparison.run, comparison.base, key=lambda run: run.log_bias)


def judge_pair(run: RunEvidence, base: RunEvidence, runs: list[RunEvidence]) -> Verdict:
    pair_count = comb(len(runs), 2)
    comparison = compare_runs(run, base, pair_count)
    typical_offset = compute_offset(find_typical_run(runs))
    is_base_at_fault = abs(compute_offset(base) - typical_offset) > abs(
        compute_offset(run) - typical_offset
    )
    finding = diagnose_comparison(
        compare_runs(base, run, pair_count) if is_base_at_fault else comparison
    )

    sizes: dict[Cause, float] = {}
    if abs(comparison.total) > comparison.best_tolerance:
        terms: dict[Cause, float] = {
            "temperature": comparison.temperature,
            find_drag_cause(get_biased_run(comparison)): comparison.wall_and_inertia,
            "liquid": comparison.liquid,
        }
        # A wrong diameter also changes the wall correction that was computed from it.
        if finding and finding.cause == "mistypedDiameter":
            terms = {"temperature": comparison.temperature, "liquid": comparison.liquid}
        min_size = min(comparison.best_tolerance, abs(comparison.total) / 3)
        sizes = {cause: abs(term) for cause, term in terms.items() if abs(term) >= min_size}
    if finding:
        sizes[finding.cause] = max(abs(comparison.rest), sizes.get(finding.cause, 0))
    return Verdict(comparison, sorted(sizes, key=lambda cause: -sizes[cause]), finding)


def judge_extremes(runs: list[RunEvidence]) -> Verdict:
    ordered = sorted(runs, key=lambda run: run.viscosity_pa_s)
    lowest, highest = ordered[0], ordered[-1]
    middle_pa_s = ordered[len(runs) // 2].viscosity_pa_s
    is_highest_apart = highest.viscosity_pa_s / middle_pa_s > middle_pa_s / lowest.viscosity_pa_s
    run, base = (highest, lowest) if is_highest_apart else (lowest, highest)
    return judge_pair(run, base, runs)


def judge_against_peers(run: RunEvidence, runs: list[RunEvidence]) -> Verdict:
    """Against the median peer, or else the farthest."""
    peers = sorted((peer for peer in runs if peer is not run), key=lambda p: p.viscosity_pa_s)
    verdict = judge_pair(run, peers[len(peers) // 2], runs)
    farthest = max(peers, key=lambda peer: abs(compare_runs(run, peer).total))
    return verdict if verdict.causes else judge_pair(run, farthest, runs)


def group_by_liquid(runs: list[RunEvidence]) -> list[list[RunEvidence]]:
    """In the order of each liquid's first run."""
    keys = [run.liquid_key for run in runs]
    ordered = sorted(runs, key=lambda run: keys.index(run.liquid_key))
    return [list(group) for _, group in groupby(ordered, key=lambda run: run.liquid_key)]


def select_verdict(evidence: Evidence) -> tuple[Verdict, list[RunEvidence]]:
    """Returns the verdict and the runs that it covers. Runs in one liquid say the most."""
    focus_runs, runs = evidence.focus_runs, evidence.runs
    if len(focus_runs) == 2:
        return judge_pair(focus_runs[0], focus_runs[1], focus_runs), focus_runs
    if len(focus_runs) > 2:
        return judge_extremes(focus_runs), focus_runs
    groups = [group for group in group_by_liquid(runs) if len(group) > 1]
    if focus_runs:
        peers = next((group for group in groups if focus_runs[0] in group), runs)
        return judge_against_peers(focus_runs[0], peers), peers
    if len(evidence.question.liquid_id_prefixes) < 2:
        for group in groups:
            if (verdict := judge_extremes(group)).causes:
                return verdict, group
    return judge_extremes(runs), runs


def describe_temperature(writer: AnswerWriter, comparison: Comparison) -> None:
    step_c = comparison.temperature_step_c
    writer.add_sentence(
        "temperature.warmer" if step_c > 0 else "temperature.colder",
        run=comparison.run,
        step=format_temperature(abs(step_c)),
        rate=format_size_of_change(-abs(comparison.temperature / step_c)),
    )
    writer.cite_fields([comparison.run, comparison.base], "params.tempC", "liquid")


def describe_cause(writer: AnswerWriter, verdict: Verdict, cause: Cause) -> None:
    comparison, finding = verdict.comparison, verdict.finding
    if finding and cause == finding.cause:
        describe_finding(writer, finding)
    elif cause == "temperature":
        describe_temperature(writer, comparison)
    elif cause == "liquid":
        writer.add_sentence("liquid", change=format_change(comparison.liquid))
        writer.cite_fields([comparison.run, comparison.base], "liquid")
    else:
        describe_drag(writer, get_biased_run(comparison))


def describe_total(writer: AnswerWriter, comparison: Comparison) -> None:
    run, base = comparison.run, comparison.base
    writer.cite_fields([run, base], "analysis.viscosityPaS")
    if not 0.1 < compute_factor(comparison.total) < 10:
        value, base_value = (format_viscosity(each.viscosity_pa_s) for each in (run, base))
        writer.add_sentence("total.values", run=run, base=base, value=value, base_value=base_value)
        return
    key = "total.more" if comparison.total > 0 else "total.less"
    writer.add_sentence(key, run=run, base=base, size=format_size_of_change(comparison.total))


def add_bars(writer: AnswerWriter, comparison: Comparison) -> None:
    terms = {"temperature": comparison.temperature, "drag": comparison.wall_and_inertia}
    if not comparison.is_same_liquid:
        terms["liquid"] = comparison.liquid
    terms["rest"] = comparison.rest
    for name, term in sorted(terms.items(), key=lambda item: -abs(item[1])):
        writer.add_change_bar(writer.translate(f"label.{name}"), term)


def explain_difference(writer: AnswerWriter, evidence: Evidence) -> None:
    if len(evidence.runs) < 2:
        writer.set_headline("headline.oneRun")
        writer.add_sentence("oneRun", run=evidence.runs[0])
        return
    if evidence.question.quantity == "speed":
        explain_speed_difference(writer, evidence)
        return

    verdict, runs = select_verdict(evidence)
    comparison = verdict.comparison
    others = [run for run in runs if run not in (comparison.run, comparison.base)]
    deviations = [finding for run in others if (finding := find_deviation(run, runs))]
    deviation = max(deviations, key=lambda found: abs(found.comparison.rest), default=None)
    if deviation and not verdict.causes:
        verdict = Verdict(deviation.comparison, [deviation.cause], deviation)
        comparison, deviation = deviation.comparison, None

    cause = verdict.causes[0] if verdict.causes else "none"
    writer.set_headline(f"headline.{cause}", cause)
    describe_total(writer, comparison)
    for each_cause in verdict.causes:
        describe_cause(writer, verdict, each_cause)
    if verdict.finding is None:
        key = "withinUncertainty.rest" if verdict.causes else "withinUncertainty.total"
        writer.add_sentence(key, tolerance=format_percent(comparison.tolerance))
        writer.cite_fields([comparison.run, comparison.base], "analysis.uncertainty")
    if deviation:
        rest = format_change(deviation.comparison.rest)
        writer.add_sentence("alsoCheck", run=deviation.comparison.run, rest=rest)
    if len(runs) < len(evidence.runs) and not evidence.focus_runs:
        writer.add_sentence("otherLiquidsLeftOut")
    if len(runs) <= MAX_FULLY_CITED_RUN_COUNT:
        writer.cite_fields(others)
    add_bars(writer, comparison)
