import re

import pytest

from tests.ai.archives import PLANTED_ARCHIVES, ask_question, list_cited_codes, upload_runs
from tests.ai.wordings import WORDINGS
from viscope_dev.api_client import ApiClient

# Where a planted cause is not what a question asks about. A run that is only warmer is sound, and
# neither tracking nor a diameter that stays within the limits bears on Stokes' law.
OTHER_EXPECTED_CAUSES = {
    ("temperature", "reliability"): "none",
    ("temperature", "stokes"): "none",
    ("temperature", "reference"): "none",
    ("tracking", "stokes"): "none",
    ("mistypedDiameter", "stokes"): "none",
}
HEADLINE_PATTERNS = {
    "temperature": "temperature|温度",
    "wall": "wall|too large|smaller ball|管壁|太大|更小的球",
    "inertia": r"Reynolds|\bRe\b|雷诺数",
    "tracking": "tracking|跟踪",
    "mistypedDiameter": "diameter|直径",
    "none": "No r|holds\\.|agrees|sound|没有|定律成立|相符",
}


@pytest.mark.parametrize("planted_cause", PLANTED_ARCHIVES)
def test_every_wording_names_the_planted_cause_first(
    student: ApiClient, planted_cause: str, subtests: pytest.Subtests
) -> None:
    upload_runs(student, PLANTED_ARCHIVES[planted_cause])
    for topic in ["difference", "reliability", "stokes", "reference", "advice"]:
        expected_cause = OTHER_EXPECTED_CAUSES.get((planted_cause, topic), planted_cause)
        for question in WORDINGS[topic]:
            language = "zh" if re.search("[\u4e00-\u9fff]", question) else "en"

            query = ask_question(student, question, language=language)

            with subtests.test(question):
                explanation = query["explanation"]
                assert (explanation["topic"], explanation["cause"]) == (topic, expected_cause)
                assert re.search(HEADLINE_PATTERNS[expected_cause], explanation["headline"])
                assert expected_cause == "none" or "C0DE" in list_cited_codes(query)


@pytest.mark.parametrize("topic", ["effect", "other"])
def test_remaining_topics_are_recognised(student: ApiClient, topic: str) -> None:
    upload_runs(student, PLANTED_ARCHIVES["temperature"])

    topics = {q: ask_question(student, q)["explanation"]["topic"] for q in WORDINGS[topic]}

    assert topics == dict.fromkeys(WORDINGS[topic], topic)
