"""Checks that each figure of a text occurs in the evidence, with the same unit."""

import re
import unicodedata
from dataclasses import dataclass

# A rounded figure may be this far from its source, so that "1" does not pass for 1.4.
MAX_ROUNDING_ERROR = 0.05

UNITS = {
    "percent": r"%|per ?cent",
    "celsius": r"° ?c?|degrees?|摄氏度|度|k\b",
    "speed": r"mm/s",
    "length": r"mm\b|millimet\w+|毫米",
    "viscosity": r"pa ?[·.*]? ?s",
    "density": r"kg/m",
    # Each of these is a unit of its own.
    "other": r"mpa|cp\b|cst\b|[cm]?m\b|m?s\b|seconds?|g\b|秒|倍|×|x\b|fold",
}
UNIT = "|".join(f"(?P<{name}>{pattern})" for name, pattern in UNITS.items())
FIGURE = re.compile(rf"(?<!/m)(?P<number>\d+(?:[.,]\d+)?)[ -]?(?:{UNIT})?", re.ASCII)
SPELLED_FIGURE = re.compile(
    r"\b(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|"
    r"(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)[ -]"
    r"(?:per ?cent|degree|millimet|pascal|times|fold)|"
    "百分之|[一二两三四五六七八九十百](?:度|倍|毫米)"
)


@dataclass(frozen=True)
class Figure:
    value: float
    decimal_count: int
    unit: str | None

    def is_rounding_of(self, source: "Figure") -> bool:
        tolerance = min(0.5 * 10.0**-self.decimal_count, MAX_ROUNDING_ERROR * source.value)
        has_unit = self.unit is None or self.unit == source.unit
        is_close = abs(self.value - source.value) <= tolerance * (1 + 1e-9)
        return has_unit and is_close


def find_figures(text: str) -> list[Figure]:
    figures = []
    for match in FIGURE.finditer(unicodedata.normalize("NFKC", text).lower()):
        number = match["number"].replace(",", ".")
        unit = next((name for name in UNITS if match[name]), None)
        unit = match["other"] or unit
        figures.append(Figure(float(number), len(number.partition(".")[2]), unit))
    return figures


def has_unsupported_figure(text: str, evidence_text: str) -> bool:
    sources = find_figures(evidence_text)
    return SPELLED_FIGURE.search(text.lower()) is not None or any(
        not any(figure.is_rounding_of(source) for source in sources)
        for figure in find_figures(text)
    )
