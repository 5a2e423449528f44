"""Corrects misspellings of the words that decide an intent or a condition."""

import re
from difflib import get_close_matches

from viscope.ai.questions.vocabulary import KNOWN_TERMS

# Admits one wrong letter in six, or one missing letter in five.
MIN_SIMILARITY = 0.82
WORD = re.compile(r"(?<![\w-])[a-z]{5,}(?![\w-])", re.ASCII)
KEYWORDS = re.findall(
    r"\w+",
    """
    accuracy accurate advice affect assumption calibration castor compare consistent cylinder
    density depend diameter difference different discrepancy expected experiment explain glycerin
    glycerol improve improvement increase decrease inertia influence laminar latest liquid
    literature measurement outlier precise radius recommend reference relationship reliable
    unreliable result reynolds silicone simulation sphere stokes suggestion temperature terminal
    textbook theoretical theory tracking turbulent uncertainty velocity viscosity viscous
    yesterday
    """,
)


def correct_word(match: re.Match[str]) -> str:
    word = match[0]
    if any(terms.fullmatch(word) for terms in KNOWN_TERMS):
        return word
    # A different first letter usually means a different word: "preference", "deference".
    candidates = [keyword for keyword in KEYWORDS if keyword[0] == word[0]]
    return next(iter(get_close_matches(word, candidates, n=1, cutoff=MIN_SIMILARITY)), word)


def correct_spelling(text: str) -> str:
    return WORD.sub(correct_word, text)
