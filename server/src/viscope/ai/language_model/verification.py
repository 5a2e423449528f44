"""Accepts from a model's reply only what the retrieved evidence supports."""

import re
from typing import get_args

from pydantic import Field

from viscope.ai.engine.writer import RUN_MARKER, mark_run, split_segments
from viscope.ai.evidence import RunEvidence
from viscope.ai.language_model.figures import has_unsupported_figure
from viscope.ai.language_model.prompt import describe_analysis, describe_measurements
from viscope.ai.questions.selection import RUN_ID
from viscope.ai.schemas import CitedField, Explanation
from viscope.schema import Schema

SENTENCE_END = re.compile(r"(?<=[.!?] )|(?<=[。！？])")
UNMARKED_CODE = re.compile(r"(?:\b[Rr]uns?|实验) ?[0-9A-Z]{4}\b", re.ASCII)
FIELD_NAMES: dict[str, CitedField] = {name: name for name in get_args(CitedField)}


class UnsupportedReplyError(ValueError):
    pass


class ModelCitation(Schema):
    run_id: str
    fields: list[str] = Field(default_factory=list)


class ModelReply(Schema):
    headline: str = Field(min_length=1, max_length=200)
    text: str = Field(min_length=1, max_length=2_000)
    citations: list[ModelCitation] = Field(default_factory=list)


def mark_known_runs(text: str, runs: list[RunEvidence]) -> str:
    """Models also write a bare id or a code where a marker was asked for."""
    for run in runs:
        name = rf"(?:\[\[)?(?<![\w.-])(?:{run.id}|{run.display_code})(?![\w-]|\.\d)(?:\]\])?"
        text = re.sub(name, mark_run(run), text, flags=re.ASCII)
    return text


def mentions_unknown_run(sentence: str, runs: list[RunEvidence]) -> bool:
    for run in runs:
        sentence = sentence.replace(mark_run(run), "")
    return bool(
        RUN_MARKER.search(sentence)
        or UNMARKED_CODE.search(sentence)
        or RUN_ID.search(sentence.lower())
    )


def verify_reply(
    reply: ModelReply, runs: list[RunEvidence], engine_answer: Explanation
) -> Explanation:
    sentences = SENTENCE_END.split(mark_known_runs(reply.text, runs))
    text = "".join(
        sentence for sentence in sentences if not mentions_unknown_run(sentence, runs)
    ).strip()
    headline = mark_known_runs(reply.headline, runs)
    if not text or mentions_unknown_run(headline, runs):
        raise UnsupportedReplyError("The reply is about runs outside the evidence")

    figures = [figure for run in runs for figure in describe_measurements(run).values()]
    analysis = mark_known_runs("\n".join(describe_analysis(engine_answer)), runs)
    evidence_text = RUN_MARKER.sub(" ", "\n".join([*figures, analysis]))
    if has_unsupported_figure(RUN_MARKER.sub(" ", f"{headline}\n{text}"), evidence_text):
        raise UnsupportedReplyError("The reply has a figure that is not in the evidence")

    fields_by_id = {citation.run_id: citation.fields for citation in reply.citations}
    citations = [
        run.create_citation(
            [FIELD_NAMES[name] for name in fields_by_id.get(str(run.id), []) if name in FIELD_NAMES]
            or ["analysis.viscosityPaS"]
        )
        for run in runs
        if str(run.id) in fields_by_id or mark_run(run) in headline + text
    ]
    if not citations:
        raise UnsupportedReplyError("The reply cites no run of the evidence")
    # The bars describe the engine's runs, so they stay only under a text about the same ones.
    cited_ids = {citation.run_id for citation in citations}
    has_same_runs = all(citation.run_id in cited_ids for citation in engine_answer.citations)
    return Explanation(
        author="model",
        topic=engine_answer.topic,
        cause=engine_answer.cause,
        headline="".join(segment.text for segment in split_segments(headline, runs)),
        segments=split_segments(text, runs),
        contributions=engine_answer.contributions if has_same_runs else [],
        citations=citations,
        parameter=engine_answer.parameter,
        quantity=engine_answer.quantity,
        follow_ups=engine_answer.follow_ups,
    )
