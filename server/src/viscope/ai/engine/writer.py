"""Collects the sentences, bars and citations of one answer, in one language."""

import re
from collections.abc import Iterable, Mapping

from viscope.ai.engine.formatting import MIN_SHOWN_CHANGE, format_change, format_percent
from viscope.ai.engine.texts.catalog import TEXTS
from viscope.ai.evidence import RunEvidence
from viscope.ai.schemas import (
    AnswerSegment,
    Cause,
    CitedField,
    Contribution,
    Explanation,
    Language,
    NumberStyle,
    Parameter,
    Quantity,
    Topic,
)

SENTENCE_SEPARATORS = {"en": " ", "zh": ""}
DECIMAL_POINT = re.compile(r"(?<=\d)\.(?=\d)")
LIQUID_FAMILIES = ("glycerol", "castor", "silicone", "water")
# Causes that have no term of their own, and so name the residual's bar.
RESIDUAL_CAUSES = ("tracking", "mistypedDiameter", "mistypedTemperature", "mistypedDensity")
RUN_MARKER = re.compile(r"(\[\[[^\]]*\]\])")


def mark_run(run: RunEvidence) -> str:
    return f"[[{run.id}]]"


def split_segments(text: str, runs: Iterable[RunEvidence]) -> list[AnswerSegment]:
    links = {mark_run(run): AnswerSegment(text=run.display_code, run_id=run.id) for run in runs}
    parts = filter(None, RUN_MARKER.split(text))
    return [links.get(part) or AnswerSegment(text=part, run_id=None) for part in parts]


class AnswerWriter:
    def __init__(self, topic: Topic, language: Language, number_style: NumberStyle) -> None:
        self.topic = topic
        self.number_style = number_style
        self.cause: Cause | None = None
        self.parameter: Parameter | None = None
        self.quantity: Quantity | None = None
        self.follow_ups: list[str] = []
        self._language = language
        self._headline = ""
        self._sentences: list[str] = []
        self._contributions: list[Contribution] = []
        self._cited_fields: dict[RunEvidence, list[CitedField]] = {}

    def translate(self, key: str, **values: object) -> str:
        """A run among `values` appears as its code, and is cited."""
        for name, value in values.items():
            if isinstance(value, RunEvidence):
                self.cite_fields([value])
                values[name] = mark_run(value)
        return self._localize_decimals(TEXTS[self._language][key].format(**values))

    def _localize_decimals(self, text: str) -> str:
        return DECIMAL_POINT.sub(self.number_style.decimal_separator, text)

    def get_liquid_name(self, run: RunEvidence) -> str:
        """Never a name that a user typed, because the answer is passed to the model as evidence."""
        family = (run.params.liquid_id or "").split("_")[0]
        is_built_in = family in LIQUID_FAMILIES and not run.liquid.name
        return self.translate(f"liquid.{family}" if is_built_in else "liquid.custom")

    def get_subject_run(self) -> RunEvidence | None:
        return next(iter(self._cited_fields), None)

    def set_headline(self, key: str, cause: Cause | None = None, **values: object) -> None:
        self._headline = self.translate(key, **values)
        self.cause = cause

    def add_sentence(self, key: str, **values: object) -> None:
        sentence = self.translate(key, **values)
        if sentence not in self._sentences:
            self._sentences.append(sentence)

    def cite_fields(self, runs: Iterable[RunEvidence], *fields: CitedField) -> None:
        for run in runs:
            self._cited_fields.setdefault(run, []).extend(fields)

    def add_bar(self, label: str, magnitude: float, value_text: str) -> None:
        self._contributions.append(
            Contribution(
                label=self._localize_decimals(label),
                magnitude=abs(magnitude),
                value_text=self._localize_decimals(value_text),
            )
        )

    def add_change_bar(self, label: str, log_ratio: float) -> None:
        self.add_bar(label, log_ratio, format_change(log_ratio))

    def add_contribution_bars(
        self, terms: Mapping[str, float], residual: float, residual_cause: Cause | None
    ) -> None:
        """`terms` are log ratios by label key; those that round to zero are omitted."""
        shown_terms = {key: term for key, term in terms.items() if abs(term) >= MIN_SHOWN_CHANGE}
        residual_key = residual_cause if residual_cause in RESIDUAL_CAUSES else "residual"
        shown_terms[str(residual_key)] = residual
        for key in sorted(shown_terms, key=lambda key: -abs(shown_terms[key])):
            self.add_change_bar(self.translate(f"label.{key}"), shown_terms[key])

    def add_fraction_bar(self, label: str, fraction: float) -> None:
        self.add_bar(label, fraction, format_percent(fraction))

    def build_explanation(self) -> Explanation:
        text = SENTENCE_SEPARATORS[self._language].join(self._sentences)
        return Explanation(
            author="engine",
            topic=self.topic,
            cause=self.cause,
            headline=self._headline,
            segments=split_segments(text, self._cited_fields),
            contributions=self._contributions,
            citations=[
                run.create_citation(fields or ["analysis.viscosityPaS"])
                for run, fields in self._cited_fields.items()
            ],
            parameter=self.parameter,
            quantity=self.quantity,
            follow_ups=self.follow_ups,
        )
