from collections.abc import Callable

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.orm import Session

from viscope.auth.codes import purge_expired_codes
from viscope.auth.tokens import purge_expired_sessions
from viscope.context import AppContext
from viscope.jobs.service import JobHandler, run_due_jobs
from viscope.media.service import DELETE_CHUNKS_JOB, delete_stored_chunks, purge_abandoned_media
from viscope.rate_limits.service import purge_expired_windows
from viscope.runs.uploads import purge_abandoned_uploads
from viscope.workstations.replays import purge_expired_replays

PURGE_INTERVAL_SECONDS = 600

JOB_HANDLERS: dict[str, JobHandler] = {DELETE_CHUNKS_JOB: delete_stored_chunks}

# Every process runs these, so each must be idempotent.
PURGE_TASKS: list[Callable[[Session], None]] = [
    purge_abandoned_media,
    purge_abandoned_uploads,
    purge_expired_codes,
    purge_expired_sessions,
    purge_expired_windows,
    purge_expired_replays,
]


def run_purge_tasks(context: AppContext) -> None:
    for task in PURGE_TASKS:
        with context.session_factory.begin() as session:
            task(session)


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        run_due_jobs,
        "interval",
        [context, JOB_HANDLERS],
        seconds=context.settings.job_interval_seconds,
    )
    scheduler.add_job(run_purge_tasks, "interval", [context], seconds=PURGE_INTERVAL_SECONDS)
    return scheduler
