import math

# Stored values have no upper limits, so a logarithm is clamped before it is exponentiated.
MAX_LOG_RATIO = 20.0
# Above this factor a percentage is hard to read.
MAX_PERCENT_FACTOR = 11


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
    if abs(factor - 1) < 0.0005:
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


def format_viscosity(viscosity_pa_s: float) -> str:
    # Trailing zeros are significant in a result.
    return f"{viscosity_pa_s:#.3g}".rstrip(".") + "\u00a0Pa·s"


def format_speed(speed_m_per_s: float) -> str:
    return f"{format_number(speed_m_per_s * 1000)}\u00a0mm/s"
