"""Corrects misspellings of the words that decide an intent or a condition."""

import re
from difflib import get_close_matches

from viscope.ai.questions.unknown_words import KNOWN_TERMS

# Admits one letter in six, or one missing letter in five.
MIN_SIMILARITY = 0.82
WORD = re.compile(r"(?<![\w-])[a-z]{5,}(?![\w-])", re.ASCII)
KEYWORDS = re.findall(
    r"\w+",
    """
    accuracy accurate advice affect assumption average calibration castor compare
    consistent correction cylinder decrease density depend diameter differ difference different
    disagree discrepancy effect expected experiment explain glycerin glycerol improve
    improvement increase inertia influence laminar latest liquid literature measurement measurements
    outlier precise radius recommend reference relationship reliable result results reynolds
    silicone simulation sphere stokes suggestion temperature terminal textbook
    theoretical theory tracking turbulent uncertainty unreliable velocity
    viscosity viscous yesterday
    """,
)


def correct_word(match: re.Match[str]) -> str:
    word = match[0]
    if any(terms.fullmatch(word) for terms in KNOWN_TERMS):
        return word
    # A different first letter usually means a different word: "preference", "deference".
    candidates = [keyword for keyword in KEYWORDS if keyword[0] == word[0]]
    # Transposed letters lower the similarity of a short word too far.
    anagrams = [keyword for keyword in candidates if sorted(keyword) == sorted(word)]
    corrections = anagrams or get_close_matches(word, candidates, n=1, cutoff=MIN_SIMILARITY)
    return next(iter(corrections), word)


def correct_spelling(text: str) -> str:
    return WORD.sub(correct_word, text)
