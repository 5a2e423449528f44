"""The evidence engine: explains stored results without a language model."""

from collections.abc import Callable

from viscope.ai.engine.advice import write_advice
from viscope.ai.engine.definition import explain_concept
from viscope.ai.engine.difference import explain_difference
from viscope.ai.engine.effect import explain_effect
from viscope.ai.engine.follow_ups import add_follow_ups
from viscope.ai.engine.reference import explain_reference
from viscope.ai.engine.reliability import explain_reliability
from viscope.ai.engine.result import report_results
from viscope.ai.engine.stokes import explain_stokes_validity
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence
from viscope.ai.questions.intents import Intent
from viscope.ai.schemas import Explanation, Language, NumberStyle, Topic

EXPLAINERS: dict[Intent, Callable[[AnswerWriter, Evidence], None]] = {
    "difference": explain_difference,
    "effect": explain_effect,
    "reliability": explain_reliability,
    "stokes": explain_stokes_validity,
    "reference": explain_reference,
    "advice": write_advice,
    "result": report_results,
    "definition": explain_concept,
}
INTENTS_WITHOUT_EVIDENCE = ("effect", "definition")


def describe_obstacle(writer: AnswerWriter, evidence: Evidence, intent: Intent) -> bool:
    """Says why the question has no answer. Returns False, and writes nothing, if it has one."""
    if intent == "other":
        writer.set_headline("headline.outOfScope")
        writer.add_sentence("scope")
    elif evidence.missing_codes:
        writer.set_headline("headline.missingRun")
        codes = writer.translate("listSeparator").join(evidence.missing_codes)
        writer.add_sentence("missingRun", codes=codes)
    elif not evidence.runs and intent not in INTENTS_WITHOUT_EVIDENCE:
        writer.set_headline("headline.noMatch" if evidence.is_filtered else "headline.noRuns")
        writer.add_sentence("noMatch" if evidence.is_filtered else "noRuns")
        writer.add_sentence("scope")
    else:
        return False
    return True


def describe_selection(writer: AnswerWriter, evidence: Evidence) -> None:
    if evidence.unmatched_qualifier:
        writer.add_sentence("unmatchedQualifier", word=evidence.unmatched_qualifier)
    if evidence.is_truncated and not evidence.focus_runs:
        writer.add_sentence("truncated", count=len(evidence.runs))
    elif evidence.is_filtered and len(evidence.runs) > 1:
        writer.add_sentence("filtered", count=len(evidence.runs))


def write_explanation(
    evidence: Evidence, language: Language, number_style: NumberStyle
) -> Explanation:
    intent = evidence.question.intent if evidence.question.is_in_scope else "other"
    topic: Topic = "other" if intent == "result" or intent == "definition" else intent
    writer = AnswerWriter(topic, language, number_style)
    is_answered = not describe_obstacle(writer, evidence, intent)
    if is_answered:
        EXPLAINERS[intent](writer, evidence)
    is_about_runs = is_answered and intent != "definition"
    if is_about_runs:
        describe_selection(writer, evidence)
    add_follow_ups(writer, evidence, is_about_runs)
    return writer.build_explanation()
