"""Selects the runs that a question is about, from those that the caller may read."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import timedelta, timezone
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from viscope.ai.conditions import (
    DISPLAY_CODE,
    LIQUID_ID,
    Condition,
    build_named_conditions,
    build_search_condition,
)
from viscope.ai.evidence import Evidence
from viscope.ai.loading import load_runs
from viscope.ai.names import match_names
from viscope.ai.questions.parsing import Question, normalize_text, parse_question
from viscope.ai.schemas import AiQuestion
from viscope.database import get_current_time
from viscope.rooms.access import select_readable_room_ids
from viscope.runs.access import get_readable_run
from viscope.runs.models import Run

MAX_RUN_COUNT = 40
MAX_SEARCH_MATCH_COUNT = 500


@dataclass(frozen=True)
class RunFinder:
    """Every query of retrieval starts from `select_runs`, which applies the access rule."""

    session: Session
    user_id: UUID
    readable_room_ids: list[UUID]

    def select_runs(self, *conditions: Condition) -> Select[UUID]:
        # With the room ids as values, the planner knows how much of the table the caller can read.
        is_readable = (Run.owner_id == self.user_id) | Run.room_id.in_(self.readable_room_ids)
        return select(Run.id).where(is_readable, Run.analysis.is_not(None), *conditions)

    def find_ids(
        self, *conditions: Condition, limit: int = MAX_RUN_COUNT + 1, oldest_first: bool = False
    ) -> list[UUID]:
        order = Run.started_at if oldest_first else Run.started_at.desc()
        statement = self.select_runs(*conditions).order_by(order).limit(limit)
        return list(self.session.scalars(statement))

    def search_ids(self, *conditions: Condition) -> list[UUID]:
        """Sorts after matching. In date order, a rare word would cost a scan of every run."""
        statement = self.select_runs(*conditions).add_columns(Run.started_at)
        matches = statement.cte().prefix_with("MATERIALIZED")
        latest = select(matches.c.id).order_by(matches.c.started_at.desc())
        return list(self.session.scalars(latest.limit(MAX_SEARCH_MATCH_COUNT)))

    def find_own_ids_first(
        self, *conditions: Condition, limit: int, oldest_first: bool = False
    ) -> list[UUID]:
        """A teacher without runs of their own means the class's by "my runs"."""
        is_own = Run.owner_id == self.user_id
        own_ids = self.find_ids(is_own, *conditions, limit=limit, oldest_first=oldest_first)
        return own_ids or self.find_ids(*conditions, limit=limit, oldest_first=oldest_first)


def find_coded_runs(finder: RunFinder, question: Question) -> tuple[list[UUID], list[str]]:
    """Returns the runs that the question names by id or code, and the codes that name none."""
    conditions = {str(run_id): Run.id == run_id for run_id in question.run_ids}
    conditions |= {
        code: DISPLAY_CODE.in_([code]) for code in question.codes + question.possible_codes
    }
    run_ids, missing_codes = [], []
    for code, condition in conditions.items():
        matches = finder.find_own_ids_first(condition, limit=1)
        run_ids += matches
        if not matches and code not in question.possible_codes:
            missing_codes.append(code)
    return run_ids, missing_codes


def find_ordinal_runs(
    finder: RunFinder, question: Question, conditions: Sequence[Condition]
) -> list[UUID]:
    run_ids = []
    if question.latest_count:
        run_ids += finder.find_own_ids_first(
            *conditions, limit=min(question.latest_count, MAX_RUN_COUNT)
        )
    if question.includes_earliest:
        run_ids += finder.find_own_ids_first(*conditions, limit=1, oldest_first=True)
    return run_ids


def find_scope(finder: RunFinder, question: Question, *conditions: Condition) -> list[UUID]:
    if question.is_limited_to_own_runs:
        return finder.find_own_ids_first(*conditions, limit=MAX_RUN_COUNT + 1)
    return finder.find_ids(*conditions)


def find_peers(finder: RunFinder, question: Question, run_id: UUID) -> list[UUID]:
    """The closest set of runs that holds another run to compare with."""
    liquid_id, room_id = finder.session.execute(
        select(LIQUID_ID, Run.room_id).where(Run.id == run_id)
    ).one()
    same_liquid: Condition = LIQUID_ID.in_([liquid_id]) if liquid_id else LIQUID_ID.is_(None)
    scopes = [[same_liquid], []]
    if room_id is not None:
        scopes.insert(0, [same_liquid, Run.room_id == room_id])
    if question.is_limited_to_own_runs:
        scopes.insert(0, [same_liquid, Run.owner_id == finder.user_id])
    candidates = (finder.find_ids(*conditions) for conditions in scopes)
    return next((run_ids for run_ids in candidates if len(run_ids) > 1), [])


def retrieve_evidence(session: Session, user_id: UUID, body: AiQuestion) -> Evidence:
    room_ids = list(session.scalars(select_readable_room_ids(user_id)))
    finder = RunFinder(session, user_id, room_ids)
    origin = get_readable_run(session, user_id, body.run_id) if body.run_id else None
    time_zone = timezone(timedelta(minutes=body.utc_offset_minutes))
    names = match_names(session, room_ids, normalize_text(body.question))
    question = parse_question(
        names.remaining_text,
        today=get_current_time().astimezone(time_zone).date(),
        has_names=bool(names.room_ids or names.owner_ids),
        has_origin=origin is not None,
    )

    conditions = build_named_conditions(question, names, time_zone)
    if question.intent == "result" and conditions and not question.refers_to_origin:
        # "What did I get for castor oil?" is not about the run that the user came from.
        origin = None
    if question.search_terms:
        search_condition = build_search_condition(session, room_ids, question.search_terms)
        # Most unknown words are only phrasing, so they narrow the runs only if they match some.
        if matching_ids := finder.search_ids(*conditions, search_condition):
            conditions.append(Run.id.in_(matching_ids))
            question = replace(question, is_in_scope=True)

    focus_ids, missing_codes = find_coded_runs(finder, question)
    if origin is None or question.names_position:
        focus_ids += find_ordinal_runs(finder, question, conditions)
    if origin and (not focus_ids or (len(focus_ids) == 1 and question.refers_to_origin)):
        if origin.analysis is None:
            missing_codes.append(origin.display_code)
        else:
            focus_ids.insert(0, origin.id)

    run_ids = find_scope(finder, question, *conditions)
    if conditions and len(run_ids) == 1:
        # "The run at 30 °C" singles one run out rather than limiting the comparison to it.
        focus_ids, conditions = focus_ids + run_ids, []
    if focus_ids and not conditions:
        run_ids = find_peers(finder, question, focus_ids[0])

    focus_ids = list(dict.fromkeys(focus_ids))
    runs = load_runs(session, [*focus_ids, *run_ids[:MAX_RUN_COUNT]])
    return Evidence(
        question=question,
        runs=list(runs.values()),
        focus_runs=[runs[run_id] for run_id in focus_ids if run_id in runs],
        missing_codes=missing_codes,
        is_filtered=bool(conditions),
        is_truncated=len(run_ids) > MAX_RUN_COUNT,
    )
