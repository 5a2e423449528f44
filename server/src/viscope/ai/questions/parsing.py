"""Turns the text of a question into an intent and the conditions that it names."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date

from viscope.ai.questions import topic_terms, vocabulary
from viscope.ai.questions.dates import Period, extract_periods
from viscope.ai.questions.intents import (
    Intent,
    IntentContext,
    classify_intent,
    find_concept,
    find_parameter,
    find_quantity,
    find_requested_parameter,
    has_lab_subject,
)
from viscope.ai.questions.selection import RUN_ID, RunSelection, extract_matches, extract_selection
from viscope.ai.questions.spelling import correct_spelling
from viscope.ai.questions.unknown_words import find_qualifier, find_search_terms, has_unknown_words
from viscope.ai.questions.vocabulary import Concept
from viscope.ai.schemas import Explanation, Parameter, Quantity

NUMBER = r"\d{1,3}(?:\.\d{1,3})?"
NUMBER_LIST = rf"(?<![\w.])((?:{NUMBER} ?(?:,|and|or|vs|和|与|、) ?){{0,3}}{NUMBER})"
TEMPERATURES = re.compile(
    rf"(?!\d{{3}}c){NUMBER_LIST} ?(?:° ?c?|deg(?:rees?)?(?: c(?:elsius)?)?\b|c\b|摄氏度|度)",
    re.ASCII,
)
DIAMETERS = re.compile(rf"{NUMBER_LIST}[ -]?(?:mm\b|millimet\w+|毫米)", re.ASCII)


@dataclass(frozen=True)
class Question:
    intent: Intent
    parameter: Parameter | None
    quantity: Quantity | None
    concept: Concept | None
    # The parameter whose stored value the question asks for, if it names no quantity.
    requested_parameter: Parameter | None
    asks_for_owner: bool
    asks_for_average: bool
    asks_for_best: bool
    asks_for_ranking: bool
    # False when nothing but its search terms could tie the question to the archive.
    is_in_scope: bool

    selection: RunSelection
    # Whether it says "this run" or the like.
    refers_to_origin: bool
    # Whether it is about the run that the previous answer was about.
    refers_to_previous_run: bool
    is_limited_to_own_runs: bool

    liquid_id_prefixes: list[str]
    temperatures_c: list[float]
    diameters_mm: list[float]
    periods: list[Period]
    search_terms: list[str]
    # The search term that describes runs.
    qualifier: str | None


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).lower().replace("’", "'").split())


def extract_numbers(pattern: re.Pattern[str], text: str) -> tuple[list[float], str]:
    number_lists, text = extract_matches(pattern, text)
    return [float(number) for number in re.findall(NUMBER, " ".join(number_lists))], text


def extract_liquids(text: str) -> tuple[list[str], str]:
    prefixes = []
    for prefix, terms in vocabulary.LIQUIDS.items():
        text, match_count = terms.subn(" ", text)
        if match_count:
            prefixes.append(prefix)
    return prefixes, text


def has_ranking_request(text: str, has_subject_run: bool) -> bool:
    """With a subject run, only a superlative ("Is 4F2A the worst?") asks about all runs."""
    is_open_question = not has_subject_run and topic_terms.RANKING.search(text)
    return bool(is_open_question or topic_terms.SUPERLATIVE.search(text))


def parse_question(
    text: str, today: date, has_names: bool, has_origin: bool, previous: Explanation | None = None
) -> Question:
    """`text` is normalized. `has_names` says that room, task or owner names were cut from it."""
    text = correct_spelling(text)
    run_ids, remainder = extract_matches(RUN_ID, text)
    periods, remainder = extract_periods(remainder, today)
    liquid_id_prefixes, remainder = extract_liquids(remainder)
    temperatures_c, remainder = extract_numbers(TEMPERATURES, remainder)
    diameters_mm, remainder = extract_numbers(DIAMETERS, remainder)
    selection, remainder = extract_selection(run_ids, remainder)
    search_terms = find_search_terms(remainder)

    has_named_runs = selection.has_named_runs or has_names
    has_values = bool(liquid_id_prefixes or temperatures_c or diameters_mm)
    has_conditions = has_values or bool(periods)
    refers_to_origin = vocabulary.ORIGIN.search(remainder) is not None
    asks_for_average = topic_terms.AVERAGE.search(text) is not None
    is_continuation = topic_terms.CONTINUATION.search(text) is not None
    refers_to_previous_run = (
        previous is not None
        and previous.topic != "effect"
        and not (has_origin or has_names or has_conditions or asks_for_average)
        and (refers_to_origin or (is_continuation and not has_named_runs))
    )
    context = IntentContext(
        has_named_runs=has_named_runs,
        has_conditions=has_conditions,
        has_subject_run=has_origin or refers_to_previous_run,
        has_temperature=bool(temperatures_c),
        has_unknown_words=has_unknown_words(remainder),
        previous_topic=previous.topic if previous else None,
    )
    parameter = find_parameter(text) or ("temperature" if temperatures_c else None)
    quantity = find_quantity(text)
    if previous and is_continuation:
        parameter, quantity = parameter or previous.parameter, quantity or previous.quantity

    return Question(
        intent=classify_intent(text, context),
        parameter=parameter,
        quantity=quantity,
        concept=find_concept(text),
        requested_parameter=None if find_quantity(text) else find_requested_parameter(text),
        asks_for_owner=vocabulary.OWNER_REQUEST.search(text) is not None,
        asks_for_average=asks_for_average,
        asks_for_best=topic_terms.BEST.search(text) is not None,
        asks_for_ranking=has_ranking_request(text, selection.has_named_runs or refers_to_origin),
        is_in_scope=has_named_runs
        or has_values
        or has_lab_subject(text)
        or not context.has_unknown_words,
        selection=selection,
        refers_to_origin=refers_to_origin,
        refers_to_previous_run=refers_to_previous_run,
        is_limited_to_own_runs=vocabulary.OWN.search(remainder) is not None
        and not (has_names or vocabulary.OTHERS.search(remainder)),
        liquid_id_prefixes=liquid_id_prefixes,
        temperatures_c=temperatures_c,
        diameters_mm=diameters_mm,
        periods=periods,
        search_terms=search_terms,
        qualifier=find_qualifier(remainder, search_terms),
    )
