"""Decides what a question asks for."""

from typing import Literal

from viscope.ai.questions import vocabulary
from viscope.ai.questions.vocabulary import Parameter, Quantity
from viscope.ai.schemas import Topic

# "result" is a look-up, which the API reports under the topic "other".
Intent = Topic | Literal["result"]


def find_parameter(text: str) -> Parameter | None:
    return next((name for name, terms in vocabulary.PARAMETERS.items() if terms.search(text)), None)


def find_quantity(text: str) -> Quantity | None:
    return next((name for name, terms in vocabulary.QUANTITIES.items() if terms.search(text)), None)


def has_lab_subject(text: str) -> bool:
    patterns = [vocabulary.LAB_WORDS, vocabulary.DECIMAL_NUMBER, *vocabulary.QUANTITIES.values()]
    return any(terms.search(text) for terms in patterns)


def is_general_relation(text: str) -> bool:
    """A parameter set against a quantity, with no reference to what was measured."""
    parameter, quantity = find_parameter(text), find_quantity(text)
    if parameter is None or vocabulary.PAST_TENSE.search(text):
        return False
    is_only_the_quantity = parameter == "liquid" and quantity == "viscosity"
    has_relation = quantity and not is_only_the_quantity and not vocabulary.LOOKUP.search(text)
    return bool(has_relation or vocabulary.COMPARATIVE.search(text))


def classify_intent(text: str, names_runs: bool, has_run_filter: bool) -> Intent:
    """The first rule that fits wins: "differ from the reference" is about the reference.

    `names_runs`: the question has a code, a position or a name. `has_run_filter`: it has a liquid,
    temperature, diameter or date, or the user came from a run.
    """
    parameter, quantity = find_parameter(text), find_quantity(text)
    if vocabulary.APP_ACTION.search(text):
        return "other"
    if vocabulary.ADVICE.search(text):
        return "advice"
    if vocabulary.STOKES.search(text):
        return "stokes"
    if vocabulary.REFERENCE.search(text):
        return "reference"
    if vocabulary.RELIABILITY.search(text):
        return "reliability"
    if (parameter or quantity) and vocabulary.EFFECT.search(text):
        return "effect"
    if vocabulary.DIFFERENCE.search(text):
        return "effect" if quantity == "reynolds" else "difference"
    if not names_runs and is_general_relation(text):
        return "effect"
    if vocabulary.FAULT.search(text):
        return "reliability"

    has_subject = names_runs or has_run_filter or vocabulary.FIRST_PERSON.search(text)
    asks_why = vocabulary.EXPLANATION_REQUEST.search(text)
    if quantity == "reynolds":
        return (
            "result"
            if has_subject and vocabulary.LOOKUP.search(text) and not asks_why
            else "stokes"
        )
    if vocabulary.OFFSET.search(text):
        return "reference"
    if vocabulary.INEQUALITY.search(text):
        return "difference"
    if asks_why:
        return "difference" if has_subject or vocabulary.LAB_WORDS.search(text) else "other"
    if len(vocabulary.DECIMAL_NUMBER.findall(text)) > 1 and not vocabulary.LOOKUP.search(text):
        return "difference"
    is_lookup = quantity or parameter or vocabulary.LOOKUP.search(text)
    return "result" if names_runs or (has_subject and is_lookup) else "other"
