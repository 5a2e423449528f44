"""The stored result of the runs that a question selects."""

from viscope.ai.engine.effect import QUANTITIES
from viscope.ai.engine.formatting import (
    format_length,
    format_number,
    format_percent,
    format_speed,
    format_temperature,
    format_viscosity,
)
from viscope.ai.engine.reliability import assess_run, describe_problem
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence

MAX_LISTED_RUN_COUNT = 5


def describe_result(writer: AnswerWriter, run: RunEvidence) -> None:
    has_uncertainty = run.analysis.uncertainty is not None
    writer.add_sentence(
        "result.withUncertainty" if has_uncertainty else "result.withoutUncertainty",
        run=run,
        value=format_viscosity(run.viscosity_pa_s),
        half_width=format_percent(run.relative_half_width),
        temperature=format_temperature(run.params.temp_c),
        diameter=format_length(run.params.ball_diameter_mm),
    )
    writer.cite_fields([run], "analysis.viscosityPaS", "params.tempC", "params.ballDiameterMm")


def report_results(writer: AnswerWriter, evidence: Evidence) -> None:
    runs = evidence.focus_runs or evidence.runs
    quantity = evidence.question.quantity or "viscosity"
    variable = QUANTITIES[quantity]
    if len(runs) > 1:
        writer.set_headline("result.headline.several")
        for run in runs[:MAX_LISTED_RUN_COUNT]:
            describe_result(writer, run)
            writer.cite_fields([run], variable.field)
            value = variable.get_value(run)
            writer.add_bar(run.display_code, value, variable.format_value(value))
        if len(runs) > MAX_LISTED_RUN_COUNT:
            writer.add_sentence("result.truncated", count=MAX_LISTED_RUN_COUNT)
        return

    run = runs[0]
    value_text = variable.format_value(variable.get_value(run))
    writer.set_headline(f"result.headline.{quantity}", value=value_text)
    describe_result(writer, run)
    speed, reynolds = format_speed(run.analysis.v_terminal), format_number(run.analysis.reynolds)
    writer.add_sentence("result.flow", speed=speed, reynolds=reynolds)
    writer.cite_fields([run], "analysis.vTerminal", "analysis.reynolds")
    assessment = assess_run(run, evidence.runs)
    if assessment.problems:
        writer.add_sentence("reliability.doubtful", run=run)
        describe_problem(writer, assessment, assessment.cause)
