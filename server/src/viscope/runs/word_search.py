"""The archive's search matches substrings, because full-text search cannot split Chinese."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, func, literal, literal_column, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.orm import InstrumentedAttribute, Session

from viscope.rooms.models import Room
from viscope.runs.models import Run
from viscope.runs.search_keys import SHORT_SUBSTRINGS_SQL
from viscope.users.models import User

TRIGRAM_LENGTH = 3
MAX_RARE_WORD_MATCH_COUNT = 300


def build_word_condition(session: Session, word: str) -> ColumnElement[bool]:
    """Resolves owners and rooms first: a subquery inside the `OR` would rule out every index."""
    conditions = [build_text_condition(session, word)]
    for run_column, id_column, name_column in [
        (Run.owner_id, User.id, User.display_name),
        (Run.room_id, Room.id, Room.name),
    ]:
        matches = select(id_column).where(name_column.icontains(word, autoescape=True))
        if ids := session.scalars(matches).all():
            conditions.append(build_id_condition(run_column, ids))
    return or_(*conditions)


def build_text_condition(session: Session, word: str) -> ColumnElement[bool]:
    """The trigram index serves a long word, and a common short word fills a page early."""
    if len(word) < TRIGRAM_LENGTH:
        run_ids = find_short_word_matches(session, word, limit=MAX_RARE_WORD_MATCH_COUNT + 1)
        if len(run_ids) <= MAX_RARE_WORD_MATCH_COUNT:
            return build_id_condition(Run.id, run_ids)
    return Run.search_text.icontains(word, autoescape=True)


def find_short_word_matches(session: Session, word: str, limit: int) -> Sequence[UUID]:
    substrings = literal_column(SHORT_SUBSTRINGS_SQL, ARRAY(Text))
    matches = select(Run.id).where(substrings.contains(array([func.lower(word)])))
    # Hides the limit from the planner, which would otherwise compute the substrings of each row.
    materialized_matches = matches.cte().prefix_with("MATERIALIZED")
    return session.scalars(select(materialized_matches).limit(limit)).all()


def build_id_condition(
    column: InstrumentedAttribute[UUID] | InstrumentedAttribute[UUID | None], ids: Sequence[UUID]
) -> ColumnElement[bool]:
    return column == any_(literal(ids, ARRAY(Uuid)))
