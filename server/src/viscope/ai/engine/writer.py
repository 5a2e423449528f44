"""Collects the sentences, bars and citations of one answer, in one language."""

import re
from collections.abc import Iterable

from viscope.ai.engine.formatting import format_change, format_percent
from viscope.ai.engine.texts import en, zh
from viscope.ai.evidence import RunEvidence
from viscope.ai.schemas import (
    AnswerSegment,
    Cause,
    CitedField,
    Contribution,
    Explanation,
    Language,
    Topic,
)

TEXTS = {"en": en.TEXTS, "zh": zh.TEXTS}
SENTENCE_SEPARATORS = {"en": " ", "zh": ""}
RUN_MARKER = re.compile(r"(\[\[[^\]]*\]\])")


def mark_run(run: RunEvidence) -> str:
    return f"[[{run.id}]]"


def split_segments(text: str, runs: Iterable[RunEvidence]) -> list[AnswerSegment]:
    links = {mark_run(run): AnswerSegment(text=run.display_code, run_id=run.id) for run in runs}
    parts = filter(None, RUN_MARKER.split(text))
    return [links.get(part) or AnswerSegment(text=part, run_id=None) for part in parts]


class AnswerWriter:
    def __init__(self, topic: Topic, language: Language) -> None:
        self._topic = topic
        self._language = language
        self._cause: Cause | None = None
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
        return TEXTS[self._language][key].format(**values)

    def set_headline(self, key: str, cause: Cause | None = None, **values: object) -> None:
        self._headline = self.translate(key, **values)
        self._cause = cause

    def add_sentence(self, key: str, **values: object) -> None:
        sentence = self.translate(key, **values)
        if sentence not in self._sentences:
            self._sentences.append(sentence)

    def cite_fields(self, runs: Iterable[RunEvidence], *fields: CitedField) -> None:
        for run in runs:
            self._cited_fields.setdefault(run, []).extend(fields)

    def add_bar(self, label: str, magnitude: float, value_text: str) -> None:
        self._contributions.append(
            Contribution(label=label, magnitude=abs(magnitude), value_text=value_text)
        )

    def add_change_bar(self, label: str, log_ratio: float) -> None:
        self.add_bar(label, log_ratio, format_change(log_ratio))

    def add_fraction_bar(self, label: str, fraction: float) -> None:
        self.add_bar(label, fraction, format_percent(fraction))

    def build_explanation(self) -> Explanation:
        text = SENTENCE_SEPARATORS[self._language].join(self._sentences)
        return Explanation(
            author="engine",
            topic=self._topic,
            cause=self._cause,
            headline=self._headline,
            segments=split_segments(text, self._cited_fields),
            contributions=self._contributions,
            citations=[
                run.create_citation(fields or ["analysis.viscosityPaS"])
                for run, fields in self._cited_fields.items()
            ],
        )
