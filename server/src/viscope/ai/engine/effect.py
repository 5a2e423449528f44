"""How a parameter affects speed, viscosity or Re: the law, then the archive's own trend."""

import math
from statistics import linear_regression

from viscope.ai.engine.comparison import compare_runs
from viscope.ai.engine.diagnosis import find_deviation
from viscope.ai.engine.formatting import format_change, format_number
from viscope.ai.engine.variables import (
    DETERMINANTS,
    PARAMETERS,
    QUANTITIES,
    has_same_value,
    list_comparable_groups,
)
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.questions.parsing import Question
from viscope.ai.schemas import Parameter, Quantity

# The exponent of each quantity in a parameter under Stokes' law. Speed and Re follow no power of
# the ball's density, or of the cylinder's diameter or height.
STOKES_EXPONENTS: dict[tuple[Parameter, Quantity], int] = {
    ("ballDiameter", "speed"): 2,
    ("ballDiameter", "reynolds"): 3,
    ("liquid", "speed"): -1,
    ("liquid", "reynolds"): -2,
}


def count_distinct_values(series: list[RunEvidence], parameter: Parameter) -> int:
    distinct_runs: list[RunEvidence] = []
    for run in series:
        if not any(has_same_value(run, base, parameter) for base in distinct_runs):
            distinct_runs.append(run)
    return len(distinct_runs)


def find_series(
    runs: list[RunEvidence], parameter: Parameter, quantity: Quantity
) -> list[RunEvidence]:
    """The runs with the most values of `parameter`, in its order, in which nothing else varies."""
    # A measured viscosity shows the apparatus's bias, so a series over the apparatus controls it.
    is_property_of_liquid = parameter in DETERMINANTS["viscosity"]
    controlled = DETERMINANTS[quantity if is_property_of_liquid else "speed"] - {parameter}
    ordered_runs = sorted(
        (run for run in runs if QUANTITIES[quantity].get_value(run) > 0),
        key=PARAMETERS[parameter].get_value,
    )
    series = max(
        list_comparable_groups(ordered_runs, controlled),
        key=lambda group: (count_distinct_values(group, parameter), len(group)),
        default=[],
    )
    return series if count_distinct_values(series, parameter) > 1 else []


def describe_slope(
    writer: AnswerWriter, series: list[RunEvidence], parameter: Parameter, quantity: Quantity
) -> None:
    values = [PARAMETERS[parameter].get_value(run) for run in series]
    log_results = [math.log(QUANTITIES[quantity].get_value(run)) for run in series]
    is_correctable = not any(run.is_outside_drag_table for run in series)
    if parameter == "temperature":
        rate = format_change(linear_regression(values, log_results).slope)
        writer.add_sentence("trend.perDegree", rate=rate)
    elif (parameter, quantity) in STOKES_EXPONENTS and values[0] < values[-1]:
        exponent = linear_regression(list(map(math.log, values)), log_results).slope
        writer.add_sentence(
            "trend.power",
            exponent=format_number(round(exponent, 1)),
            expected=format_number(STOKES_EXPONENTS[parameter, quantity]),
        )
    elif quantity == "viscosity" and parameter != "liquid" and is_correctable:
        residual = compare_runs(series[-1], series[0]).residual
        writer.add_sentence("trend.corrected", change=format_change(residual))
        writer.cite_fields([series[0], series[-1]], "analysis.dragCorrectedViscosityPaS")


def describe_trend(
    writer: AnswerWriter, series: list[RunEvidence], parameter: Parameter, quantity: Quantity
) -> None:
    variable, result, style = PARAMETERS[parameter], QUANTITIES[quantity], writer.number_style
    first, middle, last = series[0], series[len(series) // 2], series[-1]
    writer.add_sentence(
        "trend",
        count=len(series),
        quantity=writer.translate(f"measured.{quantity}"),
        first=first,
        last=last,
        first_value=variable.format_run(first, style),
        last_value=variable.format_run(last, style),
        first_result=result.format_run(first, style),
        last_result=result.format_run(last, style),
    )
    describe_slope(writer, series, parameter, quantity)
    is_middle_distinct = count_distinct_values([first, last, middle], parameter) == 3
    shown_runs = [first, middle, last] if is_middle_distinct else [first, last]
    writer.cite_fields(shown_runs, variable.field, result.field)
    runs_by_label = {variable.format_run(run, style): run for run in shown_runs}
    for label, run in runs_by_label.items():
        writer.add_bar(label, result.get_value(run), result.format_run(run, style))


def select_parameter(question: Question, runs: list[RunEvidence]) -> Parameter:
    """For a question that names none, such as "What affects Re?", the first that `runs` vary."""
    if question.parameter:
        return question.parameter
    varied = (name for name in PARAMETERS if find_series(runs, name, question.quantity or "speed"))
    return next(varied, "temperature")


def explain_effect(writer: AnswerWriter, evidence: Evidence) -> None:
    question = evidence.question
    runs = [run for run in evidence.runs if find_deviation(run, evidence.runs) is None]
    parameter = select_parameter(question, runs)
    quantity = question.quantity or ("viscosity" if parameter == "temperature" else "speed")
    writer.parameter, writer.quantity = parameter, quantity
    writer.set_headline(f"effect.{parameter}.{quantity}")
    writer.add_sentence(f"law.{parameter}.{quantity}")

    if series := find_series(runs, parameter, quantity):
        describe_trend(writer, series, parameter, quantity)
    else:
        writer.add_sentence("trend.missing", parameter=writer.translate(f"name.{parameter}"))
        writer.cite_fields(evidence.runs[:2], PARAMETERS[parameter].field)
