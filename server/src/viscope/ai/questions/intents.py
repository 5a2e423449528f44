"""Decides what a question asks for."""

import re
from dataclasses import dataclass
from typing import Literal

from viscope.ai.questions import topic_terms, vocabulary
from viscope.ai.questions.vocabulary import Concept
from viscope.ai.schemas import Parameter, Quantity, Topic

# The API reports a look-up of results and a definition under the topic "other".
Intent = Topic | Literal["result", "definition"]

# In order of precedence: "differ from the reference" is about the reference.
DECISIVE_TERMS: list[tuple[Topic, re.Pattern[str]]] = [
    ("advice", topic_terms.ADVICE),
    ("stokes", topic_terms.STOKES),
    ("reference", topic_terms.REFERENCE),
    ("reliability", topic_terms.RELIABILITY),
]
# What may stand beside a concept in a request for its definition.
DEFINITION_FILLER = vocabulary.compile_terms(
    r"a|an|the|of|exactly|actually|again|please|even|here|to me", "请问?|一下|到底|的|[呀啊呢]"
)


@dataclass(frozen=True)
class IntentContext:
    # The question has a run's code or position, or the name of a room, task or person.
    has_named_runs: bool
    # It has a liquid, temperature, diameter or date.
    has_conditions: bool
    # The user came from a run, or refers to the one of the previous answer.
    has_subject_run: bool
    has_temperature: bool
    has_unknown_words: bool
    previous_topic: Topic | None


def find_parameter(text: str) -> Parameter | None:
    if find_quantity(text) == "viscosity":
        # As the quantity, the word cannot also stand for the choice of liquid.
        text = vocabulary.QUANTITIES["viscosity"].sub(" ", text)
    return next((name for name, terms in vocabulary.PARAMETERS.items() if terms.search(text)), None)


def find_requested_parameter(text: str) -> Parameter | None:
    requests = vocabulary.PARAMETER_REQUESTS
    return next((name for name, terms in requests.items() if terms.search(text)), None)


def find_quantity(text: str) -> Quantity | None:
    return next((name for name, terms in vocabulary.QUANTITIES.items() if terms.search(text)), None)


def find_concept(text: str) -> Concept | None:
    return next((name for name, terms in vocabulary.CONCEPTS.items() if terms.search(text)), None)


def has_lab_subject(text: str) -> bool:
    patterns = [vocabulary.LAB_WORDS, vocabulary.DECIMAL_NUMBER]
    patterns += [vocabulary.PEERS, *vocabulary.CONCEPTS.values()]
    has_relation = bool(find_quantity(text) and find_parameter(text))
    return has_relation or any(terms.search(text) for terms in patterns)


def is_definition_request(text: str) -> bool:
    """The question holds a concept, "what is" or the like, and nothing else."""
    concept = find_concept(text)
    if concept is None or not topic_terms.DEFINITION.search(text):
        return False
    for terms in (vocabulary.CONCEPTS[concept], topic_terms.DEFINITION, DEFINITION_FILLER):
        text = terms.sub(" ", text)
    return not any(map(str.isalnum, text))


def is_general_relation(text: str) -> bool:
    """A parameter set against a quantity, with no reference to what was measured."""
    parameter, quantity = find_parameter(text), find_quantity(text)
    if parameter is None or topic_terms.PAST_TENSE.search(text):
        return False
    is_only_the_quantity = parameter == "liquid" and quantity == "viscosity"
    has_relation = quantity and not is_only_the_quantity and not topic_terms.LOOKUP.search(text)
    return bool(has_relation or topic_terms.COMPARATIVE.search(text))


def classify_by_topic_terms(text: str, context: IntentContext) -> Intent | None:
    if topic_terms.APP_ACTION.search(text) or topic_terms.BACKGROUND.search(text):
        return "other"
    if is_definition_request(text):
        return "definition"
    if topic_terms.OWN_MISTAKE.search(text) and not context.has_named_runs:
        return "advice"
    if find_concept(text) == "exactCorrection" and not topic_terms.REFERENCE.search(text):
        # Only this topic sets the course's result against the corrected one.
        return "stokes"
    for topic, terms in DECISIVE_TERMS:
        if terms.search(text):
            return topic
    quantity = find_quantity(text)
    has_variable = find_parameter(text) or quantity or context.has_temperature
    if has_variable and topic_terms.EFFECT.search(text):
        return "effect"
    # "Standard deviation" is a statistic, not a deviation to explain.
    if topic_terms.DIFFERENCE.search(topic_terms.AVERAGE.sub(" ", text)):
        return "effect" if quantity == "reynolds" else "difference"
    return None


def classify_continuation(text: str, context: IntentContext) -> Intent | None:
    """For "and in castor oil?" or "what about Re?", which repeat the previous question."""
    topic = context.previous_topic
    if topic is None or not topic_terms.CONTINUATION.search(text):
        return None
    if topic_terms.AVERAGE.search(text):
        return "result"
    if topic == "effect":
        return topic
    if context.has_named_runs or context.has_conditions:
        return "result" if topic == "other" else topic
    if quantity := find_quantity(text):
        return "difference" if (topic, quantity) == ("difference", "speed") else "result"
    if find_parameter(text):
        return "effect"
    if topic_terms.EXPLANATION_REQUEST.search(text):
        return "difference" if topic == "other" else topic
    return None


def classify_by_indirect_terms(text: str, context: IntentContext) -> Intent | None:
    """Terms that suggest a topic only when no topic is named."""
    if not context.has_named_runs and is_general_relation(text):
        return "effect"
    if topic_terms.FAULT.search(text) or topic_terms.TRACKING.search(text):
        return "reliability"
    if topic_terms.OFFSET.search(text):
        return "stokes" if find_quantity(text) == "reynolds" else "reference"
    if topic_terms.INEQUALITY.search(text):
        return "stokes" if find_quantity(text) == "reynolds" else "difference"
    return None


def classify_by_subject(text: str, context: IntentContext) -> Intent:
    """Without any topic term, a question must be about stored results to get an answer."""
    is_about_results = bool(
        context.has_named_runs
        or vocabulary.RESULT_WORDS.search(text)
        or vocabulary.DECIMAL_NUMBER.search(text)
        or (context.has_subject_run and vocabulary.ORIGIN.search(text))
    )
    quantity, is_lookup = find_quantity(text), topic_terms.LOOKUP.search(text)
    if topic_terms.EXPLANATION_REQUEST.search(text):
        if quantity == "reynolds":
            return "stokes"
        if is_about_results:
            return "difference"
        return "definition" if find_concept(text) else "other"
    if len(vocabulary.DECIMAL_NUMBER.findall(text)) > 1 and not is_lookup:
        return "difference"
    if context.has_named_runs or topic_terms.AVERAGE.search(text):
        return "result"

    has_filter = context.has_conditions or context.has_subject_run
    has_subject = is_about_results or has_filter or vocabulary.FIRST_PERSON.search(text)
    is_bare_quantity = (quantity or find_parameter(text)) and not context.has_unknown_words
    if has_subject and (is_lookup or topic_terms.EXTREME.search(text)):
        return "result"
    if quantity == "reynolds":
        return "stokes"
    return "result" if has_filter and is_bare_quantity else "other"


def classify_intent(text: str, context: IntentContext) -> Intent:
    return (
        classify_by_topic_terms(text, context)
        or classify_continuation(text, context)
        or classify_by_indirect_terms(text, context)
        or classify_by_subject(text, context)
    )
