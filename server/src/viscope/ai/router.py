from typing import Annotated

from fastapi import APIRouter, Query

from viscope.ai import history
from viscope.ai.schemas import AiQueryDetail, AiQuestion
from viscope.ai.service import answer_question
from viscope.auth.dependencies import BearerCredentials, CurrentUser
from viscope.context import Context
from viscope.dependencies import DatabaseSession
from viscope.pagination import Page, PageQuery
from viscope.path_parameters import AiQueryId

router = APIRouter(prefix="/ai", tags=["ai"])


@router.post("/ask")
async def ask_question(
    context: Context, credentials: BearerCredentials, body: AiQuestion
) -> AiQueryDetail:
    return await answer_question(context, credentials, body)


@router.get("/queries")
def list_ai_queries(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[AiQueryDetail]:
    return history.list_queries(session, user.id, query)


@router.delete("/queries", status_code=204)
def delete_ai_queries(session: DatabaseSession, user: CurrentUser) -> None:
    history.delete_queries(session, user.id)


@router.get("/queries/{aiQueryId}")
def get_ai_query(session: DatabaseSession, user: CurrentUser, query_id: AiQueryId) -> AiQueryDetail:
    query = history.get_own_query(session, user.id, query_id)
    return history.serialize_queries(session, user.id, [query])[0]


@router.delete("/queries/{aiQueryId}", status_code=204)
def delete_ai_query(session: DatabaseSession, user: CurrentUser, query_id: AiQueryId) -> None:
    session.delete(history.get_own_query(session, user.id, query_id))
