"""The evidence engine: explains stored results without a language model."""

from collections.abc import Callable

from viscope.ai.engine.advice import write_advice
from viscope.ai.engine.difference import explain_difference
from viscope.ai.engine.effect import explain_effect
from viscope.ai.engine.reference import explain_reference
from viscope.ai.engine.reliability import explain_reliability
from viscope.ai.engine.result import report_results
from viscope.ai.engine.stokes import explain_stokes_validity
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence
from viscope.ai.questions.intents import Intent
from viscope.ai.schemas import Explanation, Language

EXPLAINERS: dict[Intent, Callable[[AnswerWriter, Evidence], None]] = {
    "difference": explain_difference,
    "effect": explain_effect,
    "reliability": explain_reliability,
    "stokes": explain_stokes_validity,
    "reference": explain_reference,
    "advice": write_advice,
    "result": report_results,
}


def write_explanation(evidence: Evidence, language: Language) -> Explanation:
    intent = evidence.question.intent if evidence.question.is_in_scope else "other"
    writer = AnswerWriter("other" if intent == "result" else intent, language)
    if intent == "other":
        writer.set_headline("headline.outOfScope")
        writer.add_sentence("scope")
    elif evidence.missing_codes:
        writer.set_headline("headline.missingRun")
        codes = writer.translate("separator").join(evidence.missing_codes)
        writer.add_sentence("missingRun", codes=codes)
    elif not evidence.runs and intent != "effect":
        writer.set_headline("headline.noMatch" if evidence.is_filtered else "headline.noRuns")
        writer.add_sentence("noMatch" if evidence.is_filtered else "noRuns")
        writer.add_sentence("scope")
    else:
        EXPLAINERS[intent](writer, evidence)
        if evidence.is_truncated and not evidence.focus_runs:
            writer.add_sentence("truncated", count=len(evidence.runs))
        elif evidence.is_filtered and len(evidence.runs) > 1:
            writer.add_sentence("filtered", count=len(evidence.runs))
    return writer.build_explanation()
