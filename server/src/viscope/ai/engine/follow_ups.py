"""The questions to offer after an answer, and in place of one that could not be given."""

from dataclasses import dataclass

from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence
from viscope.ai.questions.parsing import Question
from viscope.ai.schemas import Cause, Parameter, Quantity, Topic

MAX_FOLLOW_UP_COUNT = 3
MAX_ALTERNATIVE_COUNT = 4


@dataclass(frozen=True)
class FollowUp:
    topic: Topic
    is_about_subject: bool = False
    # Set for the topic "effect".
    parameter: Parameter | None = None
    quantity: Quantity | None = None


def create_effect(parameter: Parameter, quantity: Quantity) -> FollowUp:
    return FollowUp("effect", parameter=parameter, quantity=quantity)


DIFFERENCE = FollowUp("difference")
RELIABILITY = FollowUp("reliability")
STOKES = FollowUp("stokes")
REFERENCE = FollowUp("reference")
ADVICE = FollowUp("advice")
RUN_DIFFERENCE = FollowUp("difference", is_about_subject=True)
RUN_RELIABILITY = FollowUp("reliability", is_about_subject=True)
RUN_STOKES = FollowUp("stokes", is_about_subject=True)
RUN_REFERENCE = FollowUp("reference", is_about_subject=True)
TEMPERATURE_EFFECT = create_effect("temperature", "viscosity")
BALL_SIZE_EFFECT = create_effect("ballDiameter", "speed")

BY_CAUSE: dict[Cause | None, list[FollowUp]] = {
    "temperature": [TEMPERATURE_EFFECT],
    "liquidOffTable": [TEMPERATURE_EFFECT],
    "wall": [create_effect("ballDiameter", "viscosity"), RUN_STOKES],
    "inertia": [create_effect("ballDiameter", "reynolds"), RUN_STOKES],
    "liquid": [create_effect("liquid", "speed")],
    "ballSize": [BALL_SIZE_EFFECT],
    "ballDensity": [create_effect("ballDensity", "speed")],
    "tracking": [RUN_RELIABILITY],
    "unexplained": [RUN_RELIABILITY],
}
BY_TOPIC: dict[Topic, list[FollowUp]] = {
    "difference": [RUN_REFERENCE, ADVICE, RELIABILITY],
    "reliability": [ADVICE, RUN_REFERENCE, RUN_DIFFERENCE, RUN_STOKES],
    "stokes": [ADVICE, RUN_REFERENCE, create_effect("ballDiameter", "reynolds")],
    "reference": [ADVICE, RUN_RELIABILITY, RUN_DIFFERENCE, RUN_STOKES],
    "advice": [RELIABILITY, REFERENCE, STOKES, BALL_SIZE_EFFECT],
    "effect": [TEMPERATURE_EFFECT, BALL_SIZE_EFFECT, DIFFERENCE, STOKES, ADVICE],
    "other": [RUN_RELIABILITY, RUN_REFERENCE, RUN_DIFFERENCE, ADVICE],
}


def list_nearest_questions(question: Question) -> list[FollowUp]:
    """Those that share a parameter or a quantity with `question` come first."""
    candidates = []
    if question.parameter:
        default_quantity: Quantity = "viscosity" if question.parameter == "temperature" else "speed"
        candidates.append(create_effect(question.parameter, question.quantity or default_quantity))
    elif question.quantity:
        is_viscosity = question.quantity == "viscosity"
        candidates.append(
            create_effect("temperature" if is_viscosity else "ballDiameter", question.quantity)
        )
    if question.concept in ("stokes", "reynolds", "wallCorrection", "exactCorrection"):
        candidates.append(RUN_STOKES)
    if question.concept == "uncertainty":
        candidates.append(ADVICE)
    return [*candidates, RUN_DIFFERENCE, RUN_RELIABILITY, RUN_REFERENCE, ADVICE]


def list_next_questions(writer: AnswerWriter) -> list[FollowUp]:
    candidates = [*BY_CAUSE.get(writer.cause, []), *BY_TOPIC[writer.topic]]
    if writer.topic != "effect" or writer.parameter is None:
        return [candidate for candidate in candidates if candidate.topic != writer.topic]
    next_quantity: Quantity = "reynolds" if writer.quantity == "speed" else "speed"
    other_candidates = [each for each in candidates if each.parameter != writer.parameter]
    return [create_effect(writer.parameter, next_quantity), *other_candidates]


def write_question(writer: AnswerWriter, follow_up: FollowUp) -> str:
    if follow_up.topic == "effect":
        return writer.translate(
            "question.effect",
            parameter=writer.translate(f"name.{follow_up.parameter}"),
            quantity=writer.translate(f"name.{follow_up.quantity}"),
        )
    # Only a cited run is named, so that its code is withheld with the answer.
    if follow_up.is_about_subject and (subject := writer.get_subject_run()):
        return writer.translate(f"question.run.{follow_up.topic}", code=subject.display_code)
    return writer.translate(f"question.{follow_up.topic}")


def add_follow_ups(writer: AnswerWriter, evidence: Evidence, has_finding: bool) -> None:
    if has_finding:
        candidates, max_count = list_next_questions(writer), MAX_FOLLOW_UP_COUNT
    else:
        candidates, max_count = list_nearest_questions(evidence.question), MAX_ALTERNATIVE_COUNT
    if not evidence.is_filtered and not evidence.runs:
        effects = [candidate for candidate in candidates if candidate.topic == "effect"]
        candidates = effects or [TEMPERATURE_EFFECT, BALL_SIZE_EFFECT]
    elif not evidence.is_filtered and len(evidence.runs) == 1:
        candidates = [
            candidate
            for candidate in candidates
            if candidate.topic != "difference" and candidate != RELIABILITY
        ]
    questions = dict.fromkeys(write_question(writer, candidate) for candidate in candidates)
    writer.follow_ups = list(questions)[:max_count]
