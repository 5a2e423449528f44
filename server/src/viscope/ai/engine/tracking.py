"""Signs in a run's stored fields that its speed is doubtful."""

from dataclasses import dataclass

from viscope.ai.engine.formatting import format_length, format_percent
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import RunEvidence
from viscope.ai.schemas import CitedField

MAX_RESIDUAL_MM = 0.6
MIN_POINT_COUNT = 15
MAX_FIT_UNCERTAINTY = 0.01
MAX_DESCRIBED_PROBLEM_COUNT = 3
LOSS_KINDS = {1: "lostOnce", 2: "lostTwice"}
TRACKING_WARNINGS = ("windowNotSteady", "speedDrift", "ballOffAxis")


@dataclass(frozen=True)
class TrackingProblem:
    kind: str
    field: CitedField
    value: str = ""


def get_fit_uncertainty(run: RunEvidence) -> float:
    terms = run.analysis.uncertainty.contributions if run.analysis.uncertainty else []
    return sum(term.relative_uncertainty for term in terms if term.source == "velocityFit")


def list_tracking_problems(run: RunEvidence) -> list[TrackingProblem]:
    analysis = run.analysis
    problems = [
        TrackingProblem(warning, "analysis.warnings")
        for warning in TRACKING_WARNINGS
        if warning in analysis.warnings
    ]
    if run.tracking_loss_count:
        kind = LOSS_KINDS.get(run.tracking_loss_count, "lostRepeatedly")
        problems.append(TrackingProblem(kind, "events", str(run.tracking_loss_count)))
    if (residual_mm := analysis.residual_rms_m * 1000) > MAX_RESIDUAL_MM:
        residual = format_length(residual_mm, 2)
        problems.append(TrackingProblem("scatter", "analysis.residualRmsM", residual))
    if run.source == "manual":
        problems.append(TrackingProblem("manual", "source"))
    elif analysis.point_count < MIN_POINT_COUNT:
        point_count = str(analysis.point_count)
        problems.append(TrackingProblem("fewPoints", "analysis.pointCount", point_count))
    if (fit_uncertainty := get_fit_uncertainty(run)) > MAX_FIT_UNCERTAINTY:
        percent = format_percent(fit_uncertainty)
        problems.append(TrackingProblem("looseFit", "analysis.uncertainty", percent))
    return problems


def describe_tracking(writer: AnswerWriter, run: RunEvidence) -> None:
    problems = list_tracking_problems(run)[:MAX_DESCRIBED_PROBLEM_COUNT]
    clauses = [
        writer.translate(f"tracking.{problem.kind}", value=problem.value) for problem in problems
    ]
    writer.add_sentence(
        "tracking", run=run, problems=writer.translate("clauseSeparator").join(clauses)
    )
    writer.cite_fields([run], *(problem.field for problem in problems))
