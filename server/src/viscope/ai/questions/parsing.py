"""Turns the text of a question into an intent and the conditions that it names."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from uuid import UUID

from viscope.ai.questions import vocabulary
from viscope.ai.questions.dates import Period, extract_periods
from viscope.ai.questions.intents import (
    Intent,
    classify_intent,
    find_parameter,
    find_quantity,
    has_lab_subject,
)
from viscope.ai.questions.spelling import correct_spelling
from viscope.ai.questions.vocabulary import Parameter, Quantity, compile_terms

MAX_CODE_COUNT = 8
MAX_SEARCH_TERM_COUNT = 12

NUMBER = r"\d{1,3}(?:\.\d{1,3})?"
NUMBER_LIST = rf"(?<![\w.])((?:{NUMBER} ?(?:,|and|or|vs|和|与|、) ?){{0,3}}{NUMBER})"
TEMPERATURES = re.compile(
    rf"(?!\d{{3}}c){NUMBER_LIST} ?(?:° ?c?|deg(?:rees?)?(?: c(?:elsius)?)?\b|c\b|摄氏度|度)",
    re.ASCII,
)
DIAMETERS = re.compile(rf"{NUMBER_LIST}[ -]?(?:mm\b|millimet\w+|毫米)", re.ASCII)
RUN_ID = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# The app's codes are four hexadecimal digits. Those that spell a word need "run" before them.
APP_CODE = re.compile(
    r"(?<![\w.-])(?:(?=[a-f]*\d)|(?<=run )|(?<=#))[0-9a-f]{4}(?![\w-]|\.\d| ?(?:kg|m?pa|cst|%))",
    re.ASCII,
)
OTHER_CODE = re.compile(r"\b(?=[a-z-]*\d)[a-z][0-9a-z-]{1,11}\b", re.ASCII)
CHINESE_TEXT = re.compile("[\u4e00-\u9fff]{2,}")

COUNTS = {"two": 2, "three": 3, "four": 4, "five": 5, "两": 2, "二": 2, "三": 3, "四": 4, "五": 5}
LATEST = compile_terms(
    r"(?:last|latest|newest|most recent|previous)(?: (\d\d?|two|three|four|five))?",
    r"(?:最近|最后|最新|上)的? ?(\d\d?|[一两二三四五])? ?[次个组]|最新|刚[才刚]",
)
EARLIEST = compile_terms(r"(?:first|earliest|oldest) (?=run|drop|one|result|and)\w+", "第一次|最早")


@dataclass(frozen=True)
class Question:
    intent: Intent
    parameter: Parameter | None
    quantity: Quantity | None
    asks_for_best: bool
    asks_for_ranking: bool
    # False when nothing but its search terms could tie the question to the archive.
    is_in_scope: bool

    run_ids: list[UUID]
    codes: list[str]
    # Tokens that may be the code of a run that another client uploaded.
    possible_codes: list[str]
    latest_count: int
    includes_earliest: bool
    # Whether it says "last" or "first"; "my run" alone yields to the run that the user came from.
    names_position: bool
    # Whether it says "this run" or the like.
    refers_to_origin: bool
    is_limited_to_own_runs: bool

    liquid_id_prefixes: list[str]
    temperatures_c: list[float]
    diameters_mm: list[float]
    periods: list[Period]
    search_terms: list[str]


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", text).lower().replace("’", "'").split())


def extract_matches(pattern: re.Pattern[str], text: str) -> tuple[list[str], str]:
    return list(dict.fromkeys(pattern.findall(text))), pattern.sub(" ", text)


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


def count_latest_runs(text: str) -> int:
    match = LATEST.search(text)
    if match is None:
        return int(vocabulary.SINGLE_OWN_RUN.search(text) is not None)
    count = match[1] or match[2] or ""
    return int(count) if count.isdigit() else COUNTS.get(count, 1)


def remove_known_terms(text: str) -> str:
    characters = list(text)
    for terms in [*vocabulary.KNOWN_TERMS, LATEST, EARLIEST]:
        for match in terms.finditer(text):
            characters[match.start() : match.end()] = " " * len(match[0])
    return "".join(characters)


def has_unknown_words(text: str) -> bool:
    return sum(map(str.isalpha, remove_known_terms(text))) > 1


def find_search_terms(text: str) -> list[str]:
    """The words that the vocabulary does not explain; for Chinese, their pairs of characters."""
    remainder = remove_known_terms(text)
    latin_words = re.findall(r"[^\W\d_\u4e00-\u9fff]{3,}", remainder)
    pairs = [" ".join(pair) for run in CHINESE_TEXT.findall(remainder) for pair in pairwise(run)]
    return list(dict.fromkeys(latin_words + pairs))[:MAX_SEARCH_TERM_COUNT]


def parse_question(text: str, today: date, has_names: bool, has_origin: bool) -> Question:
    """`text` is normalized. `has_names` says that room, task or owner names were cut from it."""
    text = correct_spelling(text)
    run_ids, remainder = extract_matches(RUN_ID, text)
    periods, remainder = extract_periods(remainder, today)
    liquid_id_prefixes, remainder = extract_liquids(remainder)
    temperatures_c, remainder = extract_numbers(TEMPERATURES, remainder)
    diameters_mm, remainder = extract_numbers(DIAMETERS, remainder)
    codes, remainder = extract_matches(APP_CODE, remainder)
    possible_codes, remainder = extract_matches(OTHER_CODE, remainder)

    names_position = bool(LATEST.search(remainder) or EARLIEST.search(remainder))
    names_runs = bool(run_ids or codes or has_names or names_position)
    has_conditions = bool(liquid_id_prefixes or temperatures_c or diameters_mm)
    is_first_person = vocabulary.OWN.search(remainder) is not None
    return Question(
        intent=classify_intent(text, names_runs, has_conditions or bool(periods) or has_origin),
        parameter=find_parameter(text) or ("temperature" if temperatures_c else None),
        quantity=find_quantity(text),
        asks_for_best=vocabulary.BEST.search(text) is not None,
        asks_for_ranking=vocabulary.RANKING.search(LATEST.sub(" ", text)) is not None,
        is_in_scope=names_runs
        or has_conditions
        or has_lab_subject(text)
        or not has_unknown_words(remainder),
        run_ids=[UUID(run_id) for run_id in run_ids[:MAX_CODE_COUNT]],
        codes=[code.upper() for code in codes[:MAX_CODE_COUNT]],
        possible_codes=[code.upper() for code in possible_codes[:MAX_CODE_COUNT]],
        latest_count=count_latest_runs(remainder),
        includes_earliest=EARLIEST.search(remainder) is not None,
        names_position=names_position,
        refers_to_origin=vocabulary.ORIGIN.search(remainder) is not None,
        is_limited_to_own_runs=is_first_person
        and not (has_names or vocabulary.OTHERS.search(remainder)),
        liquid_id_prefixes=liquid_id_prefixes,
        temperatures_c=temperatures_c,
        diameters_mm=diameters_mm,
        periods=periods,
        search_terms=find_search_terms(remainder),
    )
