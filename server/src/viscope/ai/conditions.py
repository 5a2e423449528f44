"""SQL conditions for what a question names. Each expression on `runs` has an index."""

from datetime import datetime, time, timezone
from functools import reduce
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Text, func, literal_column, or_, select
from sqlalchemy.orm import Session

from viscope.ai.names import NameMatches
from viscope.ai.questions.parsing import Question
from viscope.rooms.models import Room
from viscope.runs import search_keys
from viscope.runs.models import Run
from viscope.tasks.models import Task

TEMPERATURE_TOLERANCE_C = 0.5
DIAMETER_TOLERANCE = 0.02

Condition = ColumnElement[bool]

DISPLAY_CODE = literal_column(search_keys.DISPLAY_CODE_SQL, Text)
LIQUID_ID = literal_column(search_keys.LIQUID_ID_SQL, Text)
TEMPERATURE_C = literal_column(search_keys.TEMPERATURE_SQL, Double)
BALL_DIAMETER_MM = literal_column(search_keys.BALL_DIAMETER_SQL, Double)
CYLINDER_DIAMETER_MM = literal_column(search_keys.CYLINDER_DIAMETER_SQL, Double)


def build_liquid_condition(prefix: str) -> Condition:
    """A custom liquid matches by its name, such as "Old glycerol"."""
    built_in_ids = LIQUID_ID.between(prefix, f"{prefix}z")
    name = prefix if any(map(str.isdigit, prefix)) else prefix.split("_")[0]
    return built_in_ids | Run.search_vector.bool_op("@@")(func.to_tsquery("english", f"{name}:A"))


def build_named_conditions(
    question: Question, names: NameMatches, time_zone: timezone
) -> list[Condition]:
    """Values of one kind are alternatives, and different kinds must all match."""
    alternatives: list[list[Condition]] = [
        [build_liquid_condition(prefix) for prefix in question.liquid_id_prefixes],
        [
            (Run.started_at >= datetime.combine(period.start, time(), time_zone))
            & (Run.started_at < datetime.combine(period.end, time(), time_zone))
            for period in question.periods
        ],
        [Run.room_id.in_(names.room_ids)] if names.room_ids else [],
        [Run.owner_id.in_(names.owner_ids)] if names.owner_ids else [],
    ]
    # In "What if I heat it to 40 °C?" the value is a proposal, not a description of stored runs.
    if question.intent != "effect" or question.parameter != "temperature":
        alternatives.append(
            [
                TEMPERATURE_C.between(
                    temp_c - TEMPERATURE_TOLERANCE_C, temp_c + TEMPERATURE_TOLERANCE_C
                )
                for temp_c in question.temperatures_c
            ]
        )
    if question.intent != "effect" or question.parameter == "temperature":
        alternatives.append(
            [
                column.between(
                    diameter_mm * (1 - DIAMETER_TOLERANCE), diameter_mm * (1 + DIAMETER_TOLERANCE)
                )
                for diameter_mm in question.diameters_mm
                for column in (BALL_DIAMETER_MM, CYLINDER_DIAMETER_MM)
            ]
        )
    return [or_(*conditions) for conditions in alternatives if conditions]


def build_search_condition(
    session: Session, readable_room_ids: list[UUID], search_terms: list[str]
) -> Condition:
    """Full-text search for any of the terms in notes, and in liquid, room and task names."""
    query = reduce(
        func.tsquery_or, (func.phraseto_tsquery("english", term) for term in search_terms)
    )
    room_text = func.regexp_replace(
        Room.name + " " + Task.title, search_keys.CHINESE_CHARACTER_PATTERN, r" \& ", "g"
    )
    room_ids = session.scalars(
        select(Room.id)
        .join(Task)
        .where(Room.id.in_(readable_room_ids))
        .where(func.to_tsvector("english", room_text).bool_op("@@")(query))
    ).all()
    in_document = Run.search_vector.bool_op("@@")(query)
    # A word in the name of every room, such as "bench", tells no run from another.
    is_selective = 0 < len(room_ids) < len(readable_room_ids) or len(room_ids) == 1
    return in_document | Run.room_id.in_(room_ids) if is_selective else in_document
