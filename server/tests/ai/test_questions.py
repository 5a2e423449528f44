import pytest

from tests.ai.wordings import parse_text
from viscope.ai.questions.spelling import correct_spelling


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
        ("what is viscosity", "definition"),
        ("雷诺数是什么意思", "definition"),
        ("why does the ball reach terminal velocity", "definition"),
        ("wy do my resluts differ", "difference"),
        ("did the camera lose the ball", "reliability"),
        ("something looks off with my third measurement", "reliability"),
        ("is my viscosity right for glycerol", "reference"),
        ("what did i do wrong", "advice"),
        ("v vs d squared, is it linear?", "effect"),
        ("what's the class average", "result"),
        ("the other group got way higher than us", "difference"),
        ("should i accept 9C31", "reliability"),
        ("what ball size is best for castor oil", "advice"),
        ("why is my phone so slow", "other"),
        ("why is the exact correction different", "stokes"),
        ("why is my uncertainty so big", "advice"),
        ("what happens at 40 C", "effect"),
        ("why was my run rejected", "reliability"),
        ("is viscosity the same as density", "other"),
        ("who was george stokes", "other"),
        ("why do we use glycerol", "other"),
        ("how do I calculate the viscosity", "other"),
    ],
)
def test_intent_is_recognised(text: str, expected_intent: str) -> None:
    question = parse_text(text)

    assert (question.intent if question.is_in_scope else "other") == expected_intent


@pytest.mark.parametrize(
    ("text", "expected_codes"),
    [
        ("does 4F2A pass?", ["4F2A"]),
        ("4444 and run face", ["4444", "FACE"]),
        ("实验 FACE 可靠吗", ["FACE"]),
        ("I typed a density of 7800", []),
        ("the table says 1410 cP", []),
    ],
)
def test_only_a_code_is_required_to_name_a_run(text: str, expected_codes: list[str]) -> None:
    assert parse_text(text).selection.codes == expected_codes


def test_mention_of_the_ball_does_not_make_its_size_the_parameter() -> None:
    assert parse_text("does a thicker liquid make the ball slower").parameter == "liquid"


def test_contraction_is_not_the_reynolds_number() -> None:
    assert parse_text("we're getting different numbers").quantity is None


def test_only_words_close_to_a_keyword_are_corrected() -> None:
    corrected = correct_spelling("viscocity at this temprature with bubbles, by preference")

    assert corrected == "viscosity at this temperature with bubbles, by preference"
