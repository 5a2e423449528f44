"""Finds the words of a question that no vocabulary explains."""

import re
from itertools import pairwise

from viscope.ai.questions import selection, topic_terms, vocabulary
from viscope.ai.questions.vocabulary import compile_terms

MAX_SEARCH_TERM_COUNT = 12

STOP_WORDS = compile_terms(
    r"a|about|all|also|am|an|and|another|are|aren'?t|as|at|be|been|between|both|but|by|came|can|"
    r"can'?t|come|could|did|didn'?t|do|does|doesn'?t|doing|don'?t|each|else|even|ever\w*|far|for|"
    r"from|gave|get\w*|giv\w*|go|going|got|had|has|have|help|here|how|i|i'm|if|in|is|isn'?t|it|"
    r"it'?s|its|just|keep|know|look\w*|lot|made|make\w*|me|much|no|not|now|of|on|ones?|or|our|"
    r"out|over|please|really|say\w*|seem\w*|should|show|so|some\w*|still|tell|than|that|the|"
    r"their|them|there|these|they|things?|this|those|three|times?|to|too|two|up|us|us(?:e|ed|ing)|"
    r"very|was|way|we|well|went|were|what|what'?s|when|where|will|with|would|you|your|notes?|"
    r"significan\w*|due|tr(?:y|ied)|next|real\w*|actual\w*|exact\w*|huge|wide\w*|among|across|"
    r"second|third|bars?|report|important|problems?|issues?|wonder\w*|understand|see|think|need|"
    r"want|mean\w*|behind|into|several|few|many|always|sometimes|again|thanks?|like\w*|"
    r"driv\w*|sources?|factors?|makes?|lead\w*|worr\w*|normal|observ\w*|seen|way|kind|"
    r"im|ive|cant|pls|plz|u|ur|hey|hi|um|lol|why'?s|then|twice|once|has\w*|have\w*|who\w*|"
    r"first|fourth|fifth|(?:sh|c|w)ouldn'?t|(?:was|were|wo)n'?t|his|her|lesson|session|"
    r"any\w*|valid|holds?|appl\w*|close|ok|okay|high|low|main\w*|quite|enough|"
    r"put|take|took|let|might|may|must|maybe|kinda|bit|little|pretty|kept|found|find\w*|said|"
    r"myself|ours|yet|already|after|before|without|because|cos|since|while|whether|ye[sp]|sure",
    "什么|怎么样?|怎样|如何|是否|是不是|可以|应该|需要|我们|它们|这些|那些|一下|请问|告诉|之间|"
    "这么|那么|备注|好多|一点|到底|一直|总是|"
    "觉得|感觉|好像|知道|出来|还是|有点|里面|[啥咋嘛呀哦他她大小高低]|[我你它的了吗呢吧啊是在和与跟有会能要该请给这那个次不很都也还就把得多做时为]",
)

KNOWN_TERMS = [
    *(topic_terms.REFERENCE, topic_terms.OFFSET, topic_terms.STOKES, topic_terms.ADVICE),
    *(topic_terms.RELIABILITY, topic_terms.TRACKING, topic_terms.FAULT, topic_terms.OWN_MISTAKE),
    *(topic_terms.BEST, topic_terms.SUPERLATIVE, topic_terms.RANKING, topic_terms.EFFECT),
    *(topic_terms.COMPARATIVE, topic_terms.DIFFERENCE, topic_terms.INEQUALITY),
    *(topic_terms.EXPLANATION_REQUEST, topic_terms.LOOKUP, topic_terms.PAST_TENSE),
    *(topic_terms.AVERAGE, topic_terms.EXTREME, topic_terms.DEFINITION),
    *(vocabulary.LAB_WORDS, vocabulary.RESULT_WORDS, vocabulary.OWN, vocabulary.OTHERS),
    *(
        vocabulary.PEERS,
        vocabulary.CONTAINER_WORDS,
        selection.LATEST,
        selection.ORDINAL,
        STOP_WORDS,
    ),
    *vocabulary.PARAMETERS.values(),
    *vocabulary.QUANTITIES.values(),
    *vocabulary.CONCEPTS.values(),
    *vocabulary.LIQUIDS.values(),
]
CHINESE_TEXT = re.compile("[\u4e00-\u9fff]{2,}")
# A word in these positions describes runs; elsewhere it is usually phrasing.
QUALIFIER = re.compile(
    r"\b(?:the|my|our) ([a-z]+) runs?\b|\bruns? (?:with|in) (?:the |an? )?([a-z]+)", re.ASCII
)


def remove_known_terms(text: str) -> str:
    characters = list(text)
    for terms in KNOWN_TERMS:
        for match in terms.finditer(text):
            characters[match.start() : match.end()] = " " * len(match[0])
    return "".join(characters)


def has_unknown_words(text: str) -> bool:
    return sum(map(str.isalpha, remove_known_terms(text))) > 1


def find_search_terms(text: str) -> list[str]:
    """The unknown words; for Chinese, their pairs of characters."""
    remainder = remove_known_terms(text)
    latin_words = re.findall(r"[^\W\d_\u4e00-\u9fff]{3,}", remainder)
    pairs = [" ".join(pair) for part in CHINESE_TEXT.findall(remainder) for pair in pairwise(part)]
    return list(dict.fromkeys(latin_words + pairs))[:MAX_SEARCH_TERM_COUNT]


def find_qualifier(text: str, search_terms: list[str]) -> str | None:
    """The search term that describes runs, such as "honey" in "the honey runs"."""
    words = (match[1] or match[2] for match in QUALIFIER.finditer(text))
    return next((word for word in words if word in search_terms), None)
