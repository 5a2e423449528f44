"""How a parameter affects speed, viscosity or Re: the law, then the archive's own trend."""

import math
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from statistics import linear_regression

from viscope.ai.engine import formatting
from viscope.ai.engine.comparison import compare_runs
from viscope.ai.engine.diagnosis import find_deviation
from viscope.ai.engine.formatting import format_change, format_number
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.questions.parsing import Question
from viscope.ai.questions.vocabulary import Parameter, Quantity
from viscope.ai.schemas import CitedField

# Runs within one bin count as having the same temperature.
TEMPERATURE_BIN_C = 1
# Speed and Re follow no power of the ball's density, or of the cylinder's diameter or height.
POWER_LAW_PARAMETERS = ("ballDiameter", "liquid")


@dataclass(frozen=True)
class Variable:
    field: CitedField
    get_value: Callable[[RunEvidence], float]
    format_value: Callable[[float], str]


PARAMETERS: dict[Parameter, Variable] = {
    "temperature": Variable(
        "params.tempC", lambda run: run.params.temp_c, formatting.format_temperature
    ),
    "ballDiameter": Variable(
        "params.ballDiameterMm", lambda run: run.params.ball_diameter_mm, formatting.format_length
    ),
    "ballDensity": Variable(
        "params.ballDensityKgM3",
        lambda run: run.params.ball_density_kg_m3,
        formatting.format_density,
    ),
    "cylinderDiameter": Variable(
        "params.cylinderInnerDiameterMm",
        lambda run: run.params.cylinder_inner_diameter_mm,
        formatting.format_length,
    ),
    "liquidHeight": Variable(
        "params.liquidHeightMm", lambda run: run.params.liquid_height_mm, formatting.format_length
    ),
    "liquid": Variable(
        "liquid", lambda run: run.corrected_viscosity_pa_s, formatting.format_viscosity
    ),
}
QUANTITIES: dict[Quantity, Variable] = {
    "speed": Variable(
        "analysis.vTerminal", lambda run: run.analysis.v_terminal, formatting.format_speed
    ),
    "viscosity": Variable(
        "analysis.viscosityPaS", lambda run: run.viscosity_pa_s, formatting.format_viscosity
    ),
    "reynolds": Variable("analysis.reynolds", lambda run: run.analysis.reynolds, format_number),
}


def get_settings(run: RunEvidence) -> dict[Parameter, object]:
    params = run.params
    return {
        "temperature": round(params.temp_c / TEMPERATURE_BIN_C),
        "ballDiameter": round(params.ball_diameter_mm, 1),
        "ballDensity": round(params.ball_density_kg_m3 / 100),
        "cylinderDiameter": round(params.cylinder_inner_diameter_mm),
        "liquidHeight": round(params.liquid_height_mm / 10),
        "liquid": run.liquid_key,
    }


def find_series(
    runs: list[RunEvidence], parameter: Parameter, quantity: Quantity
) -> list[RunEvidence]:
    """The largest set of runs in which `parameter` varies and whatever else matters does not."""
    ignored = {parameter, "liquidHeight"}
    if quantity == "viscosity" and parameter in ("temperature", "liquid"):
        ignored |= {"ballDiameter", "ballDensity", "cylinderDiameter"}
    groups = defaultdict(list)
    for run in runs:
        if QUANTITIES[quantity].get_value(run) > 0:
            settings = get_settings(run)
            groups[tuple(settings[name] for name in settings if name not in ignored)].append(run)

    def count_values(group: list[RunEvidence]) -> int:
        return len({get_settings(run)[parameter] for run in group})

    series = max(groups.values(), key=count_values, default=[])
    return sorted(series, key=PARAMETERS[parameter].get_value) if count_values(series) > 1 else []


def describe_slope(
    writer: AnswerWriter, series: list[RunEvidence], parameter: Parameter, quantity: Quantity
) -> None:
    values = [PARAMETERS[parameter].get_value(run) for run in series]
    log_results = [math.log(QUANTITIES[quantity].get_value(run)) for run in series]
    is_correctable = not any(run.is_outside_drag_table for run in series)
    if parameter == "temperature":
        rate = format_change(linear_regression(values, log_results).slope)
        writer.add_sentence("trend.perDegree", rate=rate)
    elif quantity != "viscosity" and parameter in POWER_LAW_PARAMETERS and values[0] < values[-1]:
        exponent = linear_regression(list(map(math.log, values)), log_results).slope
        writer.add_sentence("trend.power", exponent=format_number(round(exponent, 1)))
    elif quantity == "viscosity" and parameter != "liquid" and is_correctable:
        residual = compare_runs(series[-1], series[0]).residual
        writer.add_sentence("trend.corrected", change=format_change(residual))
        writer.cite_fields([series[0], series[-1]], "analysis.dragCorrectedViscosityPaS")


def select_parameter(question: Question, runs: list[RunEvidence]) -> Parameter:
    """For a question that names none, such as "What affects Re?", the first that `runs` vary."""
    is_only_the_quantity = question.parameter == "liquid" and question.quantity == "viscosity"
    if question.parameter and not is_only_the_quantity:
        return question.parameter
    varied = (name for name in PARAMETERS if find_series(runs, name, question.quantity or "speed"))
    return next(varied, "temperature")


def explain_effect(writer: AnswerWriter, evidence: Evidence) -> None:
    question = evidence.question
    runs = [run for run in evidence.runs if find_deviation(run, evidence.runs) is None]
    parameter = select_parameter(question, runs)
    quantity = question.quantity or ("viscosity" if parameter == "temperature" else "speed")
    writer.set_headline(f"effect.{parameter}.{quantity}")
    writer.add_sentence(f"law.{parameter}")

    series = find_series(runs, parameter, quantity)
    name = writer.translate(f"name.{parameter}")
    if not series:
        writer.add_sentence("trend.missing", parameter=name)
        writer.cite_fields(evidence.runs[:2], PARAMETERS[parameter].field)
        return

    variable, result = PARAMETERS[parameter], QUANTITIES[quantity]
    first, last = series[0], series[-1]
    writer.add_sentence(
        "trend",
        count=len(series),
        quantity=writer.translate(f"name.{quantity}"),
        first=first,
        last=last,
        first_value=variable.format_value(variable.get_value(first)),
        last_value=variable.format_value(variable.get_value(last)),
        first_result=result.format_value(result.get_value(first)),
        last_result=result.format_value(result.get_value(last)),
    )
    describe_slope(writer, series, parameter, quantity)
    shown_runs = [first, last]
    middle = series[len(series) // 2]
    if variable.get_value(first) < variable.get_value(middle) < variable.get_value(last):
        shown_runs.insert(1, middle)
    writer.cite_fields(shown_runs, variable.field, result.field)
    bars = {variable.format_value(variable.get_value(run)): run for run in shown_runs}
    for label, run in bars.items():
        value = result.get_value(run)
        writer.add_bar(label, value, result.format_value(value))
