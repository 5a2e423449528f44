"""Which run deserves the least trust, or the most."""

import math
from dataclasses import dataclass
from statistics import median

from viscope.ai.engine.comparison import rank_causes
from viscope.ai.engine.diagnosis import Finding, describe_finding, find_deviation
from viscope.ai.engine.drag import describe_drag, find_drag_cause, has_drag_warning
from viscope.ai.engine.formatting import format_percent, format_size_of_change
from viscope.ai.engine.reference import describe_shared_offset
from viscope.ai.engine.tracking import describe_tracking, list_tracking_problems
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.schemas import Cause

# Weights, as relative errors, of problems whose size the stored fields do not give.
TRACKING_PROBLEM_WEIGHT = 0.02
OUTSIDE_TABLE_WEIGHT = 1.0
MIN_NOTABLE_BIAS = 0.05
NOTABLE_UNCERTAINTY_RATIO = 2


@dataclass(frozen=True)
class Assessment:
    run: RunEvidence
    deviation: Finding | None
    # Relative size of each notable problem.
    problems: dict[Cause, float]

    @property
    def cause(self) -> Cause:
        return max(self.problems, key=lambda cause: self.problems[cause], default="none")

    @property
    def score(self) -> tuple[float, float]:
        """Higher is worse."""
        usual_error = math.hypot(self.run.relative_half_width, self.run.log_bias)
        return math.hypot(*self.problems.values()), usual_error


def assess_run(run: RunEvidence, runs: list[RunEvidence]) -> Assessment:
    problems: dict[Cause, float] = {}
    deviation = find_deviation(run, runs)
    if run.is_outside_drag_table:
        problems[find_drag_cause(run)] = OUTSIDE_TABLE_WEIGHT
    elif run.log_bias > MIN_NOTABLE_BIAS or (has_drag_warning(run) and run.log_bias > 0):
        problems[find_drag_cause(run)] = run.log_bias
    if tracking_problems := list_tracking_problems(run):
        weight = TRACKING_PROBLEM_WEIGHT * len(tracking_problems)
        problems["tracking"] = math.hypot(weight, run.relative_half_width)
    elif run.relative_half_width > NOTABLE_UNCERTAINTY_RATIO * median(
        peer.relative_half_width for peer in runs
    ):
        problems["uncertainty"] = run.relative_half_width
    if deviation:
        size = abs(deviation.comparison.residual)
        if deviation.cause == "mistypedDiameter":
            size += problems.pop(find_drag_cause(run), 0)
        problems[deviation.cause] = max(size, problems.get(deviation.cause, 0))
    return Assessment(run, deviation, problems)


def describe_problem(writer: AnswerWriter, assessment: Assessment, cause: Cause) -> None:
    run, deviation = assessment.run, assessment.deviation
    if deviation and cause == deviation.cause:
        base, residual = deviation.comparison.base, deviation.comparison.residual
        key = "deviation.above" if residual > 0 else "deviation.below"
        writer.add_sentence(key, run=run, base=base, size=format_size_of_change(residual))
        writer.cite_fields([run], "analysis.viscosityPaS")
        describe_finding(writer, deviation)
    elif cause == "tracking":
        describe_tracking(writer, run)
    elif cause == "uncertainty":
        writer.add_sentence("halfWidth", half_width=format_percent(run.relative_half_width))
        writer.cite_fields([run], "analysis.uncertainty")
    else:
        describe_drag(writer, run)


def describe_sound_runs(
    writer: AnswerWriter, run: RunEvidence, candidate_count: int, runs: list[RunEvidence]
) -> None:
    """`run` ranks last of the candidates, none of which has a problem of its own."""
    if candidate_count > 1:
        writer.set_headline("headline.allSound", "none")
        writer.add_sentence("reliability.allSound", run=run, count=candidate_count)
    else:
        has_peers = sum(peer.liquid_key == run.liquid_key for peer in runs) > 1
        writer.set_headline("headline.sound", "none")
        writer.add_sentence("reliability.sound", run=run)
        writer.add_sentence("reliability.agrees" if has_peers else "reliability.noPeers")
    if offset_cause := describe_shared_offset(writer, run, runs):
        writer.set_headline("headline.offReference", offset_cause)


def add_bars(writer: AnswerWriter, assessment: Assessment) -> None:
    run = assessment.run
    if run.analysis.uncertainty is not None:
        writer.cite_fields([run], "analysis.uncertainty")
        writer.add_fraction_bar(writer.translate("label.uncertainty"), run.relative_half_width)
    if not run.is_outside_drag_table:
        writer.add_change_bar(writer.translate("label.drag"), run.log_bias)
    if assessment.deviation:
        residual = assessment.deviation.comparison.residual
        writer.add_change_bar(writer.translate("label.deviation"), residual)


def explain_reliability(writer: AnswerWriter, evidence: Evidence) -> None:
    question, focus_runs = evidence.question, evidence.focus_runs
    is_about_all_runs = not focus_runs or (len(focus_runs) == 1 and question.asks_for_ranking)
    candidates = evidence.runs if is_about_all_runs else focus_runs
    assessments = [assess_run(run, evidence.runs) for run in candidates]
    select = min if question.asks_for_best else max
    assessment = select(assessments, key=lambda each: each.score)
    run, cause = assessment.run, assessment.cause
    is_single = len(candidates) == 1

    if question.asks_for_best and not is_single:
        writer.set_headline("headline.best", code=run.display_code)
        writer.add_sentence("reliability.best", run=run, count=len(candidates))
    elif cause == "none":
        describe_sound_runs(writer, run, len(candidates), evidence.runs)
    else:
        writer.set_headline(f"problem.{cause}", cause)
        key = "reliability.doubtful" if is_single else "reliability.worst"
        writer.add_sentence(key, run=run, count=len(candidates))

    for each_cause in rank_causes(assessment.problems):
        describe_problem(writer, assessment, each_cause)
    if run.analysis.uncertainty is not None and not assessment.problems:
        writer.add_sentence("halfWidth", half_width=format_percent(run.relative_half_width))
    add_bars(writer, assessment)
