"""The stored results of the runs that a question selects."""

from statistics import mean, stdev

from viscope.ai.engine.formatting import (
    format_length,
    format_number,
    format_percent,
    format_speed,
    format_temperature,
    format_viscosity,
)
from viscope.ai.engine.reliability import assess_run, describe_problem
from viscope.ai.engine.variables import (
    DETERMINANTS,
    PARAMETERS,
    QUANTITIES,
    Variable,
    list_comparable_groups,
)
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.schemas import Parameter, Quantity

MAX_BAR_COUNT = 5


def describe_worst_problem(
    writer: AnswerWriter, runs: list[RunEvidence], peers: list[RunEvidence]
) -> None:
    assessment = max((assess_run(run, peers) for run in runs), key=lambda each: each.score)
    if assessment.problems:
        writer.add_sentence("reliability.doubtful", run=assessment.run)
        describe_problem(writer, assessment, assessment.cause)


def add_run_bars(writer: AnswerWriter, runs: list[RunEvidence], variable: Variable) -> None:
    shown_runs = runs[:MAX_BAR_COUNT]
    writer.cite_fields(shown_runs, variable.field)
    for run in shown_runs:
        value_text = variable.format_run(run, writer.number_style)
        writer.add_bar(run.display_code, variable.get_value(run), value_text)
    if len(runs) > MAX_BAR_COUNT:
        writer.add_sentence("result.truncated", count=MAX_BAR_COUNT)


def report_run(writer: AnswerWriter, run: RunEvidence, quantity: Quantity) -> None:
    style = writer.number_style
    value_text = QUANTITIES[quantity].format_run(run, style)
    writer.set_headline(f"result.headline.{quantity}", value=value_text)
    writer.add_sentence(
        "result.conditions",
        run=run,
        temperature=format_temperature(run.params.temp_c),
        diameter=format_length(run.params.ball_diameter_mm),
    )
    writer.add_sentence(
        "result.values",
        speed=format_speed(run.analysis.v_terminal, style),
        viscosity=format_viscosity(run.viscosity_pa_s, style),
        reynolds=format_number(run.analysis.reynolds),
    )
    writer.cite_fields([run], "params.tempC", "params.ballDiameterMm")
    writer.cite_fields([run], *(variable.field for variable in QUANTITIES.values()))
    if run.analysis.uncertainty is not None:
        writer.add_sentence("halfWidth", half_width=format_percent(run.relative_half_width))
        writer.cite_fields([run], "analysis.uncertainty")


def report_range(writer: AnswerWriter, runs: list[RunEvidence], quantity: Quantity) -> None:
    variable = QUANTITIES[quantity]
    lowest, highest = min(runs, key=variable.get_value), max(runs, key=variable.get_value)
    low, high = (variable.format_run(run, writer.number_style) for run in (lowest, highest))
    if low == high:
        writer.set_headline(f"result.headline.{quantity}", value=low)
        writer.add_sentence("result.equal", count=len(runs))
    else:
        writer.set_headline(f"result.range.{quantity}", low=low, high=high)
        writer.add_sentence("result.extremes", count=len(runs), lowest=lowest, highest=highest)
        writer.cite_fields([lowest, highest], variable.field)


def find_repeats(runs: list[RunEvidence], quantity: Quantity) -> list[RunEvidence]:
    """The largest set of runs, none of them rejected, in which `quantity` should be the same."""
    counted_runs = [run for run in runs if run.state != "rejected"]
    return max(list_comparable_groups(counted_runs, DETERMINANTS[quantity]), key=len, default=[])


def report_mean(writer: AnswerWriter, repeats: list[RunEvidence], quantity: Quantity) -> None:
    variable = QUANTITIES[quantity]
    values = [variable.get_value(run) for run in repeats]
    mean_value = mean(values)
    writer.set_headline(
        f"result.mean.{quantity}", value=variable.format_value(mean_value, writer.number_style)
    )
    writer.add_sentence(
        "result.scatter",
        count=len(repeats),
        liquid=writer.get_liquid_name(repeats[0]),
        temperature=format_temperature(mean(run.params.temp_c for run in repeats)),
        deviation=format_percent(stdev(values) / mean_value if mean_value else 0),
    )


def report_parameter(writer: AnswerWriter, runs: list[RunEvidence], parameter: Parameter) -> None:
    variable, name = PARAMETERS[parameter], writer.translate(f"name.{parameter}")
    lowest, highest = min(runs, key=variable.get_value), max(runs, key=variable.get_value)
    low, high = (variable.format_run(run, writer.number_style) for run in (lowest, highest))
    if low == high:
        writer.set_headline("result.headline.parameter", name=name, value=low)
    else:
        writer.set_headline("result.range.parameter", name=name, low=low, high=high)

    if len(runs) == 1:
        writer.add_sentence("result.entered", run=lowest)
    elif low == high:
        writer.add_sentence("result.equal", count=len(runs))
    else:
        writer.add_sentence("result.extremes", count=len(runs), lowest=lowest, highest=highest)
        add_run_bars(writer, runs, variable)
    writer.cite_fields([lowest, highest], variable.field)


def report_results(writer: AnswerWriter, evidence: Evidence) -> None:
    runs, question = evidence.focus_runs or evidence.runs, evidence.question
    if question.asks_for_owner and len(runs) == 1:
        # No name appears, because the answer is passed to the model as evidence.
        writer.set_headline("result.headline.owner")
        writer.add_sentence("result.owner", run=runs[0])
        return
    if question.requested_parameter:
        report_parameter(writer, runs, question.requested_parameter)
        return

    quantity = writer.quantity = question.quantity or "viscosity"
    if len(runs) == 1:
        report_run(writer, runs[0], quantity)
        describe_worst_problem(writer, runs, evidence.runs)
        return

    repeats = find_repeats(runs, quantity) if question.asks_for_average else []
    if len(repeats) > 1:
        report_mean(writer, repeats, quantity)
        if len(repeats) < len(runs):
            writer.add_sentence("result.excluded", count=len(runs) - len(repeats))
        runs = repeats
    else:
        report_range(writer, runs, quantity)
        if question.asks_for_average:
            writer.add_sentence("result.noRepeats")
    describe_worst_problem(writer, runs, evidence.runs)
    add_run_bars(writer, runs, QUANTITIES[quantity])
