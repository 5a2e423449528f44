from datetime import date

import pytest

from viscope.ai.questions.parsing import Question, normalize_text, parse_question
from viscope.ai.questions.spelling import correct_spelling


def parse_text(text: str) -> Question:
    return parse_question(normalize_text(text), date(2026, 3, 4), has_names=False, has_origin=False)


@pytest.mark.parametrize(
    ("text", "expected_intent"),
    [
        ("my partner got a diferent viscosity to me", "difference"),
        ("viscosity keeps going down each time i repeat it", "difference"),
        ("4F2A和9C1B差在哪", "difference"),
        ("why does cold oil slow the ball down", "effect"),
        ("steel or glass ball, which falls faster", "effect"),
        ("whats wrong with A3F9", "reliability"),
        ("我是不是哪次做错了", "reliability"),
        ("is the renolds number small enough", "stokes"),
        ("球是不是太大了", "stokes"),
        ("teacher said it should be 0.98, mine isnt", "reference"),
        ("跟书上的数差好多", "reference"),
        ("how do I get rid of the wall warning", "advice"),
        ("7B3E", "result"),
        ("whats the Re of A3F9", "result"),
        ("terminal velocity for the 5mm ball", "result"),
        ("我上次测的结果是多少", "result"),
        ("export my last run", "other"),
        ("what is viscosity", "other"),
    ],
)
def test_intent_is_recognised(text: str, expected_intent: str) -> None:
    question = parse_text(text)

    assert (question.intent if question.is_in_scope else "other") == expected_intent


def test_mention_of_the_ball_does_not_make_its_size_the_parameter() -> None:
    assert parse_text("does a thicker liquid make the ball slower").parameter == "liquid"


def test_contraction_is_not_the_reynolds_number() -> None:
    assert parse_text("we're getting different numbers").quantity is None


def test_only_words_close_to_a_keyword_are_corrected() -> None:
    corrected = correct_spelling("viscocity at this temprature with bubbles, by preference")

    assert corrected == "viscosity at this temperature with bubbles, by preference"
