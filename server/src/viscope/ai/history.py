"""Stored explanations. Access to their runs is checked again on every read."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from viscope.ai.models import AiQuery
from viscope.ai.schemas import AiQueryDetail, Explanation
from viscope.errors import NotFoundError
from viscope.pagination import Page, PageQuery, SortOrder
from viscope.runs.access import build_readable_condition
from viscope.runs.models import Run

NEWEST_FIRST = SortOrder(AiQuery.created_at, AiQuery.id, is_descending=True)


def save_query(
    session: Session,
    user_id: UUID,
    question: str,
    explanation: Explanation,
    source_run_ids: Collection[UUID],
) -> AiQueryDetail:
    query = AiQuery(
        user_id=user_id,
        question=question,
        explanation=explanation.model_dump(mode="json"),
        source_run_ids=list(source_run_ids),
    )
    session.add(query)
    session.flush()
    return serialize_queries(session, user_id, [query])[0]


def serialize_query(query: AiQuery, readable_run_ids: set[UUID]) -> AiQueryDetail:
    is_readable = readable_run_ids.issuperset(query.source_run_ids)
    explanation = Explanation.model_validate(query.explanation) if is_readable else None
    return AiQueryDetail(
        id=query.id,
        user_id=query.user_id,
        question=query.question,
        answer=explanation.get_plain_text() if explanation else "",
        cited_run_ids=[cited.run_id for cited in explanation.citations] if explanation else [],
        explanation=explanation,
        created_at=query.created_at,
    )


def serialize_queries(
    session: Session, user_id: UUID, queries: Sequence[AiQuery]
) -> list[AiQueryDetail]:
    run_ids = list({run_id for query in queries for run_id in query.source_run_ids})
    statement = select(Run.id).where(
        Run.id == any_(literal(run_ids, ARRAY(Uuid))), build_readable_condition(user_id)
    )
    readable_run_ids = set(session.scalars(statement))
    return [serialize_query(query, readable_run_ids) for query in queries]


def list_queries(session: Session, user_id: UUID, page: PageQuery) -> Page[AiQueryDetail]:
    statement = select(AiQuery).where(AiQuery.user_id == user_id)
    queries = session.scalars(NEWEST_FIRST.select_page(statement, page)).all()
    return Page(
        items=serialize_queries(session, user_id, queries[: page.limit]),
        next_cursor=NEWEST_FIRST.get_next_cursor(queries, page),
    )


def export_queries(session: Session, user_id: UUID) -> list[AiQueryDetail]:
    statement = select(AiQuery).where(AiQuery.user_id == user_id).order_by(AiQuery.created_at)
    return serialize_queries(session, user_id, session.scalars(statement).all())


def get_own_query(session: Session, user_id: UUID, query_id: UUID) -> AiQuery:
    query = session.get(AiQuery, query_id)
    if query is None or query.user_id != user_id:
        raise NotFoundError(f"No AI query has id {query_id}")
    return query


def find_explanation(session: Session, user_id: UUID, query_id: UUID) -> Explanation | None:
    """None for a query that is deleted, withheld or another user's."""
    query = session.get(AiQuery, query_id)
    if query is None or query.user_id != user_id:
        return None
    return serialize_queries(session, user_id, [query])[0].explanation


def delete_queries(session: Session, user_id: UUID) -> None:
    session.execute(delete(AiQuery).where(AiQuery.user_id == user_id))
