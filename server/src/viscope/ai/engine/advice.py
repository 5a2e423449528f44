"""What to change next time, in the order of what each change would gain."""

from viscope.ai.engine.comparison import compare_runs, compute_half_width, rank_causes
from viscope.ai.engine.drag import find_drag_cause
from viscope.ai.engine.formatting import format_percent, format_size_of_change, format_temperature
from viscope.ai.engine.reference import describe_shared_offset
from viscope.ai.engine.reliability import Assessment, assess_run, describe_problem
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.schemas import Cause

MAX_ACTION_COUNT = 2
MAX_BAR_COUNT = 4
MIN_REPEAT_COUNT = 3


def describe_temperature_spread(
    writer: AnswerWriter, warmest: RunEvidence, coldest: RunEvidence
) -> None:
    comparison = compare_runs(warmest, coldest)
    writer.add_sentence(
        "advice.temperatureSpread",
        run=warmest,
        base=coldest,
        step=format_temperature(comparison.temperature_step_c),
        size=format_size_of_change(comparison.temperature),
    )
    writer.cite_fields([warmest, coldest], "params.tempC")


def describe_budget(writer: AnswerWriter, run: RunEvidence) -> None:
    terms = run.analysis.uncertainty.contributions if run.analysis.uncertainty else []
    sizes = {term.source: term.relative_uncertainty for term in terms if term.source != "gravity"}
    sources = sorted(sizes, key=lambda source: -sizes[source])[:MAX_BAR_COUNT]
    if not sources:
        writer.add_sentence("advice.noBudget", run=run)
        return
    writer.add_sentence(f"remedy.{sources[0]}", run=run, size=format_percent(sizes[sources[0]]))
    writer.add_sentence("advice.bars")
    writer.cite_fields([run], "analysis.uncertainty")
    for source in sources:
        writer.add_fraction_bar(writer.translate(f"source.{source}"), sizes[source])


def find_largest_problems(assessments: list[Assessment]) -> dict[Cause, Assessment]:
    """For each cause, the run that it affects most. A bias above the uncertainty counts too."""
    largest: dict[Cause, Assessment] = {}
    for assessment in assessments:
        run, problems = assessment.run, dict(assessment.problems)
        problems.pop("uncertainty", None)
        if not problems and run.log_bias > run.relative_half_width:
            problems[find_drag_cause(run)] = run.log_bias
        for cause, size in problems.items():
            if cause not in largest or size > largest[cause].problems[cause]:
                largest[cause] = Assessment(run, assessment.deviation, problems)
    return largest


def write_advice(writer: AnswerWriter, evidence: Evidence) -> None:
    runs = evidence.focus_runs or evidence.runs
    subject = runs[0]
    largest = find_largest_problems([assess_run(run, evidence.runs) for run in runs])
    sizes = {cause: assessment.problems[cause] for cause, assessment in largest.items()}

    peers = [run for run in evidence.runs if run.liquid_key == subject.liquid_key]
    warmest, coldest = (select(peers, key=lambda run: run.params.temp_c) for select in (max, min))
    temperature_size = abs(compare_runs(warmest, coldest).temperature)
    if not evidence.focus_runs and temperature_size > compute_half_width(subject):
        sizes["temperature"] = temperature_size

    causes = rank_causes(sizes)[:MAX_ACTION_COUNT]
    first_cause = causes[0] if causes else "none"
    writer.set_headline(f"action.{first_cause}", first_cause)
    for cause in causes:
        if cause != first_cause:
            writer.add_sentence(f"action.{cause}")
        if cause == "temperature":
            describe_temperature_spread(writer, warmest, coldest)
        else:
            describe_problem(writer, largest[cause], cause)
        if cause == "tracking":
            writer.add_sentence("advice.tracking")
    if not causes and (offset_cause := describe_shared_offset(writer, subject, evidence.runs)):
        writer.set_headline(f"action.{offset_cause}", offset_cause)
    describe_budget(writer, subject)
    if len(peers) < MIN_REPEAT_COUNT:
        writer.add_sentence("advice.repeat")
