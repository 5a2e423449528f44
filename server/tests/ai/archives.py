"""Runs as a phone would store them, from a simulated fall, and archives with one planted cause."""

import math
from bisect import bisect
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from itertools import count
from typing import Any

from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_analysis, build_conditions, build_run

CYLINDER_DIAMETER_MM = 40
REYNOLDS_NUMBERS = [0, 0.2, 0.5, 1, 2, 5, 10, 20, 50]
# K(Re) from the Navier-Stokes table, by ball diameter in mm.
DRAG_FACTORS = {
    1: [1.0555, 1.0630, 1.0912, 1.1464, 1.2478, 1.4898, 1.7970, 2.2678, 3.2856],
    2: [1.1173, 1.1205, 1.1355, 1.1754, 1.2653, 1.4998, 1.8046, 2.2742, 3.2918],
    4: [1.2632, 1.2644, 1.2703, 1.2895, 1.3488, 1.5517, 1.8444, 2.3087, 3.3263],
    5: [1.3496, 1.3504, 1.3545, 1.3685, 1.4151, 1.5975, 1.8804, 2.3404, 3.3586],
    12: [2.3701, 2.3703, 2.3710, 2.3738, 2.3847, 2.4523, 2.6293, 3.0300, 4.0915],
}
# Density in kg/m³, viscosity at 20 °C in Pa·s, and the Arrhenius coefficient in K.
LIQUIDS = {
    "glycerol_100": (1260.8, 1.414, 7603),
    "glycerol_85": (1221.4, 0.1108, 5516),
    "castor_oil": (960, 0.9781, 6831),
}
LOST_TWICE = [{"tMs": t_ms, "kind": "trackingLost"} for t_ms in (100, 400)]

minute_counter = count()


def interpolate_drag_factor(diameter_mm: int, reynolds: float) -> float:
    index = min(bisect(REYNOLDS_NUMBERS, reynolds), len(REYNOLDS_NUMBERS) - 1)
    low, high = REYNOLDS_NUMBERS[index - 1 : index + 1]
    low_factor, high_factor = DRAG_FACTORS[diameter_mm][index - 1 : index + 1]
    return low_factor + (high_factor - low_factor) * (reynolds - low) / (high - low)


def solve_fixed_point(update: Callable[[float], float]) -> float:
    value = 0.1
    for _ in range(100):
        value = math.sqrt(value * update(value))
    return value


def simulate_run(
    code: str,
    temp_c: float = 20,
    diameter_mm: int = 2,
    liquid_id: str = "glycerol_100",
    typed_diameter_mm: int | None = None,
    speed_error: float = 0,
    half_width: float = 0.02,
    analysis: JsonObject | None = None,
    **overrides: object,
) -> JsonObject:
    """Each call gives a later run than the one before."""
    density, nominal_pa_s, temp_coeff = LIQUIDS[liquid_id]
    true_pa_s = nominal_pa_s * math.exp(temp_coeff * (1 / (temp_c + 273.15) - 1 / 293.15))
    typed_mm = typed_diameter_mm or diameter_mm

    def divide_by_drag(d_mm: int, divisor: float, speed: float, viscosity_pa_s: float) -> float:
        factor = interpolate_drag_factor(d_mm, density * speed * d_mm / 1000 / viscosity_pa_s)
        return (7800 - density) * 9.81 * (d_mm / 1000) ** 2 / 18 / (divisor * factor)

    speed = solve_fixed_point(lambda v: divide_by_drag(diameter_mm, true_pa_s, v, true_pa_s))
    speed *= 1 + speed_error
    corrected_pa_s = solve_fixed_point(lambda eta: divide_by_drag(typed_mm, speed, speed, eta))
    drag_factor = interpolate_drag_factor(
        typed_mm, density * speed * typed_mm / 1000 / corrected_pa_s
    )
    ratio = typed_mm / CYLINDER_DIAMETER_MM
    viscosity_pa_s = corrected_pa_s * drag_factor / (1 + 2.4 * ratio)
    reynolds = density * speed * typed_mm / 1000 / viscosity_pa_s
    warnings = {"stokesAssumptionWeak": reynolds > 1, "wallEffectLarge": ratio > 0.2}

    conditions = build_conditions()
    conditions["params"].update(liquidId=liquid_id, tempC=temp_c, ballDiameterMm=typed_mm)
    conditions["liquid"].update(
        densityKgM3=density, viscosityPaS=nominal_pa_s, tempCoeff=temp_coeff
    )
    uncertainty = {
        "vTerminal": 0.01 * speed,
        "viscosityPaS": half_width * viscosity_pa_s,
        "dragCorrectedViscosityPaS": half_width * corrected_pa_s,
        "reynolds": 0.03 * reynolds,
        "contributions": [
            {"source": "ballDiameter", "relativeUncertainty": 0.004},
            {"source": "axisOffset", "relativeUncertainty": 0.008},
        ],
    }
    stored_analysis = build_analysis(
        vTerminal=speed,
        viscosityPaS=viscosity_pa_s,
        reynolds=reynolds,
        wallCorrection=1 + 2.4 * ratio,
        dragFactor=drag_factor,
        dragCorrectedViscosityPaS=corrected_pa_s,
        uncertainty=uncertainty,
        warnings=[name for name, applies in warnings.items() if applies],
    )
    started_at = datetime(2026, 1, 5, tzinfo=UTC) + timedelta(minutes=next(minute_counter))
    fields = {
        **conditions,
        "displayCode": code,
        "startedAt": started_at.isoformat(),
        "analysis": stored_analysis | (analysis or {}),
    }
    return build_run(**fields | overrides)


def build_archive(planted_run: JsonObject, **conditions: Any) -> list[JsonObject]:  # noqa: ANN401
    """Three sound runs beside the planted one, whose code is C0DE."""
    errors = {"1A1A": 0.008, "2B2B": -0.006, "3D3D": 0}
    sound_runs = [simulate_run(code, speed_error=errors[code], **conditions) for code in errors]
    return [planted_run, *sound_runs]


# By the cause that an answer must name first.
PLANTED_ARCHIVES = {
    "temperature": build_archive(simulate_run("C0DE", temp_c=24)),
    "wall": build_archive(simulate_run("C0DE", diameter_mm=12, temp_c=20.5)),
    "inertia": build_archive(
        simulate_run("C0DE", diameter_mm=4, liquid_id="glycerol_85"),
        diameter_mm=1,
        liquid_id="glycerol_85",
    ),
    "tracking": build_archive(
        simulate_run(
            "C0DE",
            speed_error=0.09,
            half_width=0.12,
            events=LOST_TWICE,
            analysis={"residualRmsM": 0.0018, "pointCount": 12},
        )
    ),
    "mistypedDiameter": build_archive(
        simulate_run("C0DE", diameter_mm=4, typed_diameter_mm=5), diameter_mm=4
    ),
    "none": build_archive(simulate_run("C0DE", temp_c=20.1, speed_error=0.004)),
}


def upload_runs(owner: ApiClient, runs: list[JsonObject]) -> dict[str, str]:
    """Returns the ids by code."""
    return {run["displayCode"]: owner.upload_run(run)["id"] for run in runs}


def ask_question(caller: ApiClient, question: str, **fields: object) -> JsonObject:
    query: JsonObject = caller.call("POST", "/ai/ask", {"question": question, **fields})
    return query


def get_text(query: JsonObject) -> str:
    return str(query["answer"]).replace("\u00a0", " ")


def get_bars(query: JsonObject) -> dict[str, str]:
    bars = query["explanation"]["contributions"]
    return {bar["label"]: bar["valueText"].replace("\u00a0", " ") for bar in bars}


def list_cited_codes(query: JsonObject) -> list[str]:
    return [citation["displayCode"] for citation in query["explanation"]["citations"]]
