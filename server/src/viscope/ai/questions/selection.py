"""Finds the runs that a question singles out by id, code or position."""

import re
from dataclasses import dataclass
from uuid import UUID

from viscope.ai.questions.vocabulary import SINGLE_OWN_RUN, compile_terms

MAX_CODE_COUNT = 8

RUN_ID = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
HEXADECIMAL_TOKEN = r"[0-9a-f]{4}(?![\w-]|\.\d| ?(?:kg|m?pas?\b|cp\b|cst|%))"
# The app's codes are four hexadecimal digits. A token of only letters, or a number after a word
# that introduces a value, is certain to be one only after "run".
CERTAIN_CODE = re.compile(
    r"(?<![\w.-])(?:(?<=run )|(?<=#)|(?<=实验)|(?<=实验 )|(?=\d*[a-f])(?=[a-f]*\d)|"
    rf"(?<!density )(?<!about )(?<!\b(?:of|in|is|be) )(?<![度是为])(?=\d)){HEXADECIMAL_TOKEN}",
    re.ASCII,
)
POSSIBLE_CODE = re.compile(
    rf"(?<![\w.-]){HEXADECIMAL_TOKEN}|\b(?=[a-z-]*\d)[a-z][0-9a-z-]{{1,11}}\b", re.ASCII
)

NUMERALS = {
    **dict.fromkeys(["first", "1st", "earliest", "oldest", "一", "早"], 1),
    **dict.fromkeys(["two", "second", "2nd", "两", "二"], 2),
    **dict.fromkeys(["three", "third", "3rd", "三"], 3),
    **dict.fromkeys(["four", "fourth", "4th", "四"], 4),
    **dict.fromkeys(["five", "fifth", "5th", "五"], 5),
}
LATEST = compile_terms(
    r"(?:last|latest|newest|most recent|previous)(?: (\d\d?|two|three|four|five))?",
    r"(?:最近|最后|最新|上)的? ?(\d\d?|[一两二三四五])? ?[次个组]|最新|刚[才刚]",
)
ORDINAL = compile_terms(
    r"(?<!per )(?<!a )(first|earliest|oldest|second|third|fourth|fifth|1st|2nd|3rd|4th|5th)"
    r"(?= (?:run|drop|one|result|measurement|trial|attempt|and|than|gave|was)|\??$)",
    "第([一二三四五])次|最(早)",
)


@dataclass(frozen=True)
class RunSelection:
    run_ids: list[UUID]
    codes: list[str]
    # Tokens that count as a code only if a run has it.
    possible_codes: list[str]
    latest_count: int
    # From 1, oldest first.
    ordinals: list[int]
    # Whether it says "last" or "first"; "my run" alone yields to the run that the user came from.
    has_position: bool

    @property
    def has_named_runs(self) -> bool:
        return bool(self.run_ids or self.codes or self.has_position)


def extract_matches(pattern: re.Pattern[str], text: str) -> tuple[list[str], str]:
    """Returns the distinct matches, and the text without them."""
    return list(dict.fromkeys(pattern.findall(text))), pattern.sub(" ", text)


def count_latest_runs(text: str) -> int:
    match = LATEST.search(text)
    if match is None:
        return int(SINGLE_OWN_RUN.search(text) is not None)
    count_text = match[1] or match[2] or ""
    return int(count_text) if count_text.isdigit() else NUMERALS.get(count_text, 1)


def extract_selection(run_ids: list[str], text: str) -> tuple[RunSelection, str]:
    """`text` has lost its `run_ids`, dates and quantities, whose digits could pass for a code."""
    codes, text = extract_matches(CERTAIN_CODE, text)
    possible_codes, text = extract_matches(POSSIBLE_CODE, text)
    ordinals = [NUMERALS["".join(groups)] for groups in ORDINAL.findall(text)]
    selection = RunSelection(
        run_ids=[UUID(run_id) for run_id in run_ids[:MAX_CODE_COUNT]],
        codes=[code.upper() for code in codes[:MAX_CODE_COUNT]],
        possible_codes=[code.upper() for code in possible_codes[:MAX_CODE_COUNT]],
        latest_count=count_latest_runs(text),
        ordinals=list(dict.fromkeys(ordinals)),
        has_position=bool(ordinals or LATEST.search(text)),
    )
    return selection, text
