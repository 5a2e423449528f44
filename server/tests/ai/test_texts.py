from string import Formatter
from typing import get_args

import pytest

from tests.ai.wordings import parse_text
from viscope.ai.engine.texts.catalog import TEXTS
from viscope.ai.questions.vocabulary import Concept
from viscope.ai.schemas import Language, Parameter, Quantity

LANGUAGES = get_args(Language)
EFFECTS = [
    (parameter, quantity) for parameter in get_args(Parameter) for quantity in get_args(Quantity)
]


def test_both_languages_have_the_same_texts_and_placeholders() -> None:
    def list_placeholders(texts: dict[str, str]) -> dict[str, set[str]]:
        return {
            key: {name for _, name, _, _ in Formatter().parse(text) if name}
            for key, text in texts.items()
        }

    assert list_placeholders(TEXTS["zh"]) == list_placeholders(TEXTS["en"])


def test_every_effect_and_concept_has_its_texts() -> None:
    expected_keys = {
        f"{kind}.{name}.{quantity}" for kind in ("effect", "law") for name, quantity in EFFECTS
    }
    expected_keys |= {
        f"definition.{concept}.{part}"
        for concept in get_args(Concept)
        for part in ("headline", "detail", "example")
    }

    assert expected_keys <= TEXTS["en"].keys()


@pytest.mark.parametrize("language", LANGUAGES)
def test_offered_questions_are_recognised(language: Language) -> None:
    keys = [key for key in TEXTS[language] if key.startswith("question.") and "effect" not in key]

    intents = {key: parse_text(TEXTS[language][key].format(code="FACE")).intent for key in keys}

    assert intents == {key: key.rpartition(".")[2] for key in keys}


@pytest.mark.parametrize("language", LANGUAGES)
def test_offered_effect_questions_name_their_parameter_and_quantity(language: Language) -> None:
    texts = TEXTS[language]
    questions = [
        parse_text(
            texts["question.effect"].format(
                parameter=texts[f"name.{parameter}"], quantity=texts[f"name.{quantity}"]
            )
        )
        for parameter, quantity in EFFECTS
    ]

    readings = [(question.intent, question.parameter, question.quantity) for question in questions]

    assert readings == [("effect", *effect) for effect in EFFECTS]
