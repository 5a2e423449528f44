from collections.abc import Callable, Mapping
from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.context import AppContext
from viscope.database import JsonObject, get_current_time
from viscope.jobs.models import Job

# Bounds one pass, which a shutdown has to wait for.
MAX_JOBS_PER_PASS = 50
MAX_RETRY_DELAY_SECONDS = 3600

JobHandler = Callable[[AppContext, JsonObject], None]

logger = structlog.get_logger()


def enqueue_job(session: Session, kind: str, payload: JsonObject) -> None:
    """The job commits with the caller's transaction and runs at least once."""
    session.add(Job(kind=kind, payload=payload))


def run_due_jobs(context: AppContext, handlers: Mapping[str, JobHandler]) -> None:
    for _ in range(MAX_JOBS_PER_PASS):
        with context.session_factory.begin() as session:
            job = session.scalar(
                select(Job)
                .where(Job.due_at <= get_current_time())
                .order_by(Job.due_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if job is None:
                return
            try:
                handlers[job.kind](context, job.payload)
            except Exception:
                job.failure_count += 1
                delay_seconds = min(2**job.failure_count, MAX_RETRY_DELAY_SECONDS)
                job.due_at = get_current_time() + timedelta(seconds=delay_seconds)
                logger.exception("job_failed", kind=job.kind, failure_count=job.failure_count)
            else:
                session.delete(job)
