"""Answers a question in two short transactions, so that a slow model holds no connection."""

from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy.orm import Session

from viscope.ai.engine.answers import write_explanation
from viscope.ai.evidence import Evidence
from viscope.ai.history import save_query
from viscope.ai.language_model.completion import request_explanation
from viscope.ai.retrieval import retrieve_evidence
from viscope.ai.schemas import AiQueryDetail, AiQuestion, Explanation
from viscope.auth.dependencies import BearerCredentials, get_current_user
from viscope.context import AppContext
from viscope.dependencies import open_session
from viscope.rate_limits.service import RateLimit

QUESTION_LIMIT = RateLimit("ai-question", max_count=60, window=timedelta(minutes=10))

open_transaction = asynccontextmanager(open_session)


def explain_with_engine(
    context: AppContext, session: Session, credentials: BearerCredentials, body: AiQuestion
) -> tuple[UUID, Evidence, Explanation]:
    user = get_current_user(context, session, credentials)
    context.rate_limiter.consume(QUESTION_LIMIT, str(user.id))
    context.data_quota.check_write(session, user.id, len(body.question.encode()))
    evidence = retrieve_evidence(session, user.id, body)
    return user.id, evidence, write_explanation(evidence, body.language, body.number_style)


async def answer_question(
    context: AppContext, credentials: BearerCredentials, body: AiQuestion
) -> AiQueryDetail:
    async with open_transaction(context) as session:
        user_id, evidence, explanation = await to_thread.run_sync(
            explain_with_engine, context, session, credentials, body
        )
    source_run_ids = {citation.run_id for citation in explanation.citations}

    model_explanation = await request_explanation(context.settings, body, evidence, explanation)
    if model_explanation is not None:
        explanation = model_explanation
        source_run_ids.update(run.id for run in evidence.runs)

    async with open_transaction(context) as session:
        return await to_thread.run_sync(
            save_query, session, user_id, body.question, explanation, source_run_ids
        )
