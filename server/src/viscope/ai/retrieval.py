"""Selects the runs that a question is about, from those that the caller may read."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import timedelta, timezone
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.ai.conditions import (
    DISPLAY_CODE,
    LIQUID_ID,
    Condition,
    build_named_conditions,
    build_search_condition,
)
from viscope.ai.evidence import Evidence
from viscope.ai.history import find_explanation
from viscope.ai.loading import load_runs
from viscope.ai.names import match_names
from viscope.ai.questions.parsing import Question, normalize_text, parse_question
from viscope.ai.questions.selection import RunSelection
from viscope.ai.run_finder import MAX_RUN_COUNT, RunFinder
from viscope.ai.schemas import AiQuestion, Explanation
from viscope.database import get_current_time
from viscope.rooms.access import select_readable_room_ids
from viscope.runs.access import find_readable_run, get_readable_run
from viscope.runs.models import Run

DECIMAL_COMMA = re.compile(r"(?<=\d),(?=\d)")


def find_coded_runs(
    finder: RunFinder, selection: RunSelection, displayed_ids: Mapping[str, UUID]
) -> tuple[list[UUID], list[str]]:
    """Returns the runs that are named by id or code, and the codes that name none.

    Codes are not unique, so a code in `displayed_ids` means the run that the user sees with it.
    """
    conditions = {str(run_id): Run.id == run_id for run_id in selection.run_ids}
    for code in selection.codes + selection.possible_codes:
        is_displayed = code in displayed_ids
        conditions[code] = (
            Run.id == displayed_ids[code] if is_displayed else DISPLAY_CODE.in_([code])
        )
    run_ids, missing_codes = [], []
    for code, condition in conditions.items():
        matches = finder.find_own_ids_first(condition, limit=1)
        run_ids += matches
        if not matches and code not in selection.possible_codes:
            missing_codes.append(code)
    return run_ids, missing_codes


def find_ordinal_runs(
    finder: RunFinder, selection: RunSelection, conditions: Sequence[Condition]
) -> tuple[list[UUID], list[str]]:
    """Returns the runs that are named by position, and the ordinals that name none."""
    run_ids, missing_ordinals = [], []
    if selection.latest_count:
        limit = min(selection.latest_count, MAX_RUN_COUNT)
        run_ids += finder.find_own_ids_first(*conditions, limit=limit)
    for ordinal in selection.ordinals:
        oldest_ids = finder.find_own_ids_first(*conditions, limit=ordinal, oldest_first=True)
        if len(oldest_ids) == ordinal:
            run_ids.append(oldest_ids[-1])
        elif oldest_ids:
            missing_ordinals.append(f"#{ordinal}")
    return run_ids, missing_ordinals


def find_focus(
    finder: RunFinder,
    question: Question,
    conditions: Sequence[Condition],
    origin: Run | None,
    previous: Explanation | None,
) -> tuple[list[UUID], list[str]]:
    """Returns the runs that the question singles out, and the codes that name no analysed run."""
    citations = previous.citations if previous else []
    displayed_ids = {cited.display_code.upper(): cited.run_id for cited in reversed(citations)}
    if origin:
        displayed_ids[origin.display_code.upper()] = origin.id
    elif question.refers_to_previous_run:
        origin = find_readable_run(finder.session, finder.user_id, citations[0].run_id)

    focus_ids, missing_codes = find_coded_runs(finder, question.selection, displayed_ids)
    if origin is None or question.selection.has_position:
        ordinal_ids, missing_ordinals = find_ordinal_runs(finder, question.selection, conditions)
        focus_ids += ordinal_ids
        missing_codes += missing_ordinals
    if origin and (not focus_ids or (len(focus_ids) == 1 and question.refers_to_origin)):
        if origin.analysis is None:
            missing_codes.append(origin.display_code)
        else:
            focus_ids.insert(0, origin.id)
    return focus_ids, missing_codes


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


def find_previous_answer(session: Session, user_id: UUID, body: AiQuestion) -> Explanation | None:
    """An answer without citations leaves nothing to follow up."""
    if body.previous_query_id is None:
        return None
    explanation = find_explanation(session, user_id, body.previous_query_id)
    return explanation if explanation and explanation.citations else None


def get_question_text(body: AiQuestion) -> str:
    text = normalize_text(body.question)
    return DECIMAL_COMMA.sub(".", text) if body.number_style.decimal_separator == "," else text


def retrieve_evidence(session: Session, user_id: UUID, body: AiQuestion) -> Evidence:
    room_ids = list(session.scalars(select_readable_room_ids(user_id)))
    finder = RunFinder(session, user_id, room_ids)
    origin = get_readable_run(session, user_id, body.run_id) if body.run_id else None
    previous = find_previous_answer(session, user_id, body)
    time_zone = timezone(timedelta(minutes=body.utc_offset_minutes))
    names = match_names(session, room_ids, get_question_text(body))
    question = parse_question(
        names.remaining_text,
        today=get_current_time().astimezone(time_zone).date(),
        has_names=bool(names.room_ids or names.owner_ids),
        has_origin=origin is not None,
        previous=previous,
    )

    conditions = build_named_conditions(question, names, time_zone)
    is_about_other_runs = conditions or question.asks_for_average
    if question.intent == "result" and is_about_other_runs and not question.refers_to_origin:
        # "What did I get for castor oil?" is not about the run that the user came from.
        origin = None
    matching_ids = []
    if question.search_terms:
        search_condition = build_search_condition(session, room_ids, question.search_terms)
        # Most unknown words are only phrasing, so they narrow the runs only if they match some.
        if matching_ids := finder.search_ids(*conditions, search_condition):
            conditions.append(Run.id.in_(matching_ids))
            question = replace(question, is_in_scope=True)

    focus_ids, missing_codes = find_focus(finder, question, conditions, origin, previous)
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
        unmatched_qualifier=None if matching_ids else question.qualifier,
    )
