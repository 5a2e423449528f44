"""Decides what a question asks for."""

from viscope.ai.questions import vocabulary as words
from viscope.ai.questions.vocabulary import Parameter, Quantity
from viscope.ai.schemas import Topic


def find_parameter(text: str) -> Parameter | None:
    return next((name for name, terms in words.PARAMETERS.items() if terms.search(text)), None)


def find_quantity(text: str) -> Quantity | None:
    return next((name for name, terms in words.QUANTITIES.items() if terms.search(text)), None)


def has_lab_subject(text: str) -> bool:
    patterns = [words.LAB_WORDS, *words.QUANTITIES.values()]
    return any(terms.search(text) for terms in patterns)


def classify_topic(text: str, names_runs: bool) -> Topic:
    """The more specific wording wins: "differ from the reference" is about the reference."""
    has_parameter = find_parameter(text) is not None
    quantity = find_quantity(text)
    if words.ADVICE.search(text):
        return "advice"
    if words.STOKES.search(text):
        return "stokes"
    if words.REFERENCE.search(text):
        return "reference"
    if words.RELIABILITY.search(text):
        return "reliability"
    if (has_parameter or quantity) and words.EFFECT.search(text):
        return "effect"
    if words.DIFFERENCE.search(text):
        return "effect" if quantity == "reynolds" else "difference"
    if has_parameter and not names_runs and words.COMPARATIVE.search(text):
        return "effect"
    if quantity == "reynolds":
        return "stokes"
    if words.OFFSET.search(text):
        return "reference"
    if words.INEQUALITY.search(text):
        return "difference"
    is_about_runs = names_runs or words.LAB_WORDS.search(text) or words.OWN.search(text)
    if is_about_runs and words.EXPLANATION_REQUEST.search(text):
        return "difference"
    return "other"
