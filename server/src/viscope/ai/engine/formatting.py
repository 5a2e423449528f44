import math

from viscope.ai.schemas import LengthUnit, NumberStyle, ViscosityUnit

# Stored values have no upper limits, so a logarithm is clamped before it is exponentiated.
MAX_LOG_RATIO = 20.0
# Above this factor a percentage is hard to read.
MAX_PERCENT_FACTOR = 11
# A smaller relative change rounds to 0.0 %.
MIN_SHOWN_CHANGE = 0.0005
UNITS_PER_PASCAL_SECOND: dict[ViscosityUnit, int] = {"Pa·s": 1, "mPa·s": 1000, "cP": 1000}
UNITS_PER_METRE: dict[LengthUnit, int] = {"mm": 1000, "cm": 100, "m": 1}


def compute_factor(log_ratio: float) -> float:
    return math.exp(max(-MAX_LOG_RATIO, min(log_ratio, MAX_LOG_RATIO)))


def format_number(value: float, digit_count: int = 3) -> str:
    return f"{float(f'{value:.{digit_count}g}'):.10g}".replace("-", "−")


def format_percent(fraction: float) -> str:
    percent = abs(fraction) * 100
    return f"{percent:.{1 if percent < 9.95 or 99 < percent < 100 else 0}f}\u00a0%"


def format_change(log_ratio: float) -> str:
    """A signed percentage, or a factor where that would run into thousands."""
    factor = compute_factor(log_ratio)
    if factor > MAX_PERCENT_FACTOR:
        return f"×{format_number(factor, 2)}"
    if abs(factor - 1) < MIN_SHOWN_CHANGE:
        return format_percent(0)
    return f"{'+' if factor > 1 else '−'}{format_percent(factor - 1)}"


def format_size_of_change(log_ratio: float) -> str:
    return format_percent(compute_factor(log_ratio) - 1)


def format_temperature(temp_c: float) -> str:
    return f"{format_number(round(temp_c, 1))}\u00a0°C"


def format_length(length_mm: float, digit_count: int = 3) -> str:
    return f"{format_number(length_mm, digit_count)}\u00a0mm"


def format_density(density_kg_m3: float) -> str:
    return f"{density_kg_m3:.0f}\u00a0kg/m³"


def format_viscosity(viscosity_pa_s: float, style: NumberStyle, digit_count: int = 3) -> str:
    value = viscosity_pa_s * UNITS_PER_PASCAL_SECOND[style.viscosity_unit]
    # Trailing zeros are significant in a result, but their format turns 1410 into 1.41e+03.
    has_decimals = round(value) < 10 ** (digit_count - 1)
    number = f"{value:#.{digit_count}g}" if has_decimals else format_number(value, digit_count)
    return f"{number}\u00a0{style.viscosity_unit}"


def format_speed(speed_m_per_s: float, style: NumberStyle) -> str:
    value = speed_m_per_s * UNITS_PER_METRE[style.length_unit]
    return f"{format_number(value)}\u00a0{style.length_unit}/s"
