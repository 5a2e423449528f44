"""Splits the ratio of two results into its causes. Terms are logarithms, so they add up."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from statistics import NormalDist

from viscope.ai.evidence import RunEvidence
from viscope.ai.schemas import Cause
from viscope.parameters import Liquid

ZERO_CELSIUS_K = 273.15
COVERAGE_FACTOR = 1.96
# One Arrhenius coefficient misses the tabulated change by up to this fraction in 10 to 40 °C.
ARRHENIUS_ERROR = 0.08


def compute_log_ratio(value: float, base: float) -> float:
    return math.log(value) - math.log(base)


def compute_temperature_term(liquid: Liquid, temp_c: float, base_temp_c: float) -> float:
    inverse_offset = 1 / (temp_c + ZERO_CELSIUS_K) - 1 / (base_temp_c + ZERO_CELSIUS_K)
    return (liquid.temp_coeff or 0) * inverse_offset


def compute_temperature_sensitivity(run: RunEvidence) -> float:
    return (run.liquid.temp_coeff or 0) / (run.params.temp_c + ZERO_CELSIUS_K) ** 2


def compute_expected_log_viscosity(liquid: Liquid, temp_c: float) -> float | None:
    if liquid.viscosity_pa_s is None:
        return None
    temperature_term = compute_temperature_term(liquid, temp_c, liquid.ref_temp_c)
    return math.log(liquid.viscosity_pa_s) + temperature_term


def compute_offset(run: RunEvidence) -> float:
    """What is left of a result without its liquid, temperature, walls and inertia."""
    expected = compute_expected_log_viscosity(run.liquid, run.params.temp_c)
    return math.log(run.corrected_viscosity_pa_s) - (expected or 0)


def compute_thermometer_half_width(run: RunEvidence) -> float:
    return COVERAGE_FACTOR * compute_temperature_sensitivity(run) * run.thermometer_uncertainty_c


def compute_half_width(run: RunEvidence) -> float:
    """Relative, at 95 %, of the viscosity at the stated temperature."""
    return math.hypot(run.relative_half_width, compute_thermometer_half_width(run))


def compute_bonferroni_factor(comparison_count: int) -> float:
    """Bonferroni's factor: the worst of many comparisons exceeds a 95 % interval by chance."""
    return NormalDist().inv_cdf(1 - 0.025 / max(comparison_count, 1)) / COVERAGE_FACTOR


def select_notable_terms(
    terms: Mapping[Cause, float], total: float, tolerance: float
) -> dict[Cause, float]:
    """The size of each term worth naming; none when `total` is within `tolerance`."""
    if abs(total) <= tolerance:
        return {}
    min_size = min(tolerance, abs(total) / 3)
    return {cause: abs(term) for cause, term in terms.items() if abs(term) >= min_size}


def rank_causes(sizes: Mapping[Cause, float]) -> list[Cause]:
    """By absolute size, largest first."""
    return sorted(sizes, key=lambda cause: -abs(sizes[cause]))


@dataclass(frozen=True)
class Comparison:
    run: RunEvidence
    base: RunEvidence
    total: float
    temperature: float
    wall_and_inertia: float
    liquid: float
    residual: float
    # The 95 % limit of `residual`.
    tolerance: float
    # The smallest difference that a cause on record is named for: the limit of two runs as precise
    # as the better one, at exactly known temperatures.
    best_tolerance: float

    @property
    def temperature_step_c(self) -> float:
        return self.run.params.temp_c - self.base.params.temp_c


def compare_runs(run: RunEvidence, base: RunEvidence, comparison_count: int = 1) -> Comparison:
    total = compute_log_ratio(run.viscosity_pa_s, base.viscosity_pa_s)
    temperature = compute_temperature_term(run.liquid, run.params.temp_c, base.params.temp_c)
    wall_and_inertia = run.log_bias - base.log_bias
    residual = total - temperature - wall_and_inertia

    liquid = 0.0
    if run.liquid_key != base.liquid_key:
        expected, base_expected = (
            compute_expected_log_viscosity(each.liquid, base.params.temp_c) for each in (run, base)
        )
        liquid = residual if expected is None or base_expected is None else expected - base_expected

    half_widths = [run.relative_half_width, base.relative_half_width]
    # Counted once, because a thermometer's calibration error is common to both readings.
    thermometer = max(map(compute_thermometer_half_width, (run, base)))
    model_error = ARRHENIUS_ERROR * temperature
    bonferroni_factor = compute_bonferroni_factor(comparison_count)
    return Comparison(
        run=run,
        base=base,
        total=total,
        temperature=temperature,
        wall_and_inertia=wall_and_inertia,
        liquid=liquid,
        residual=residual - liquid,
        tolerance=math.hypot(
            bonferroni_factor * math.hypot(*half_widths), thermometer, model_error
        ),
        best_tolerance=math.hypot(bonferroni_factor * math.sqrt(2) * min(half_widths), model_error),
    )
