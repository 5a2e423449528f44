from uuid import UUID

from sqlalchemy.orm import Session

from viscope.errors import ApiError, ForbiddenError, NotFoundError
from viscope.rooms.access import list_co_author_ids, may_submit_run, select_readable_room_ids
from viscope.rooms.models import Room
from viscope.runs.access import (
    get_readable_run,
    is_host,
    lock_own_run,
    lock_run_owners,
    may_review,
)
from viscope.runs.errors import InvalidStateError, RunAcceptedError, check_revision
from viscope.runs.models import Run, RunCoAuthor
from viscope.runs.notifications import announce_change
from viscope.runs.schemas import (
    BulkReview,
    BulkReviewResult,
    ReviewDecision,
    ReviewFailure,
    RunSubmission,
)
from viscope.runs.serialization import serialize_runs


def apply_review(
    session: Session, user_id: UUID, run: Run, revision: int, review: ReviewDecision
) -> None:
    """The caller holds the lock of the run's owner."""
    if not may_review(run, user_id, is_host(session, user_id, run.room_id)):
        raise ForbiddenError("Only the host may review a room's run")
    comment = review.comment or None
    is_applied = (run.state, run.review_comment) == (review.decision, comment)
    if is_applied and revision in (run.revision, run.revision - 1):
        return
    check_revision(run, revision)
    if run.state == "accepted":
        raise RunAcceptedError(run)
    if run.analysis is None:
        raise InvalidStateError(f"A run in state {run.state} has no analysis to review")
    run.state = review.decision
    run.review_comment = comment
    run.revision += 1
    announce_change(session, run)


def apply_bulk_review(session: Session, user_id: UUID, review: BulkReview) -> BulkReviewResult:
    lock_run_owners(session, [item.id for item in review.runs])
    runs = []
    failures = []
    for item in review.runs:
        try:
            run = get_readable_run(session, user_id, item.id)
            apply_review(session, user_id, run, item.revision, review)
        except ApiError as error:
            failures.append(ReviewFailure(id=item.id, code=error.code, message=error.message))
        else:
            runs.append(run)
    return BulkReviewResult(runs=serialize_runs(session, user_id, runs), failures=failures)


def submit_to_room(session: Session, user_id: UUID, run_id: UUID, submission: RunSubmission) -> Run:
    run = lock_own_run(session, user_id, run_id)
    room_id = submission.room_id
    if run.room_id == room_id:
        return run
    if room_id not in session.scalars(select_readable_room_ids(user_id)).all():
        raise NotFoundError(f"No room has id {room_id}", "roomId")
    if not may_submit_run(session, user_id, room_id):
        raise ForbiddenError("Only the host and participants may submit runs", "roomId")
    if run.room_id is not None:
        raise InvalidStateError(f"The run already belongs to room {run.room_id}")
    check_revision(run, submission.revision)

    run.room_id = room_id
    run.leading_result = session.get_one(Room, room_id).task.leading_result
    if run.analysis is not None:
        run.state = "analysed"
    run.review_comment = None
    run.revision += 1
    credit_co_authors(session, run)
    announce_change(session, run)
    return run


def credit_co_authors(session: Session, run: Run) -> None:
    if run.room_id is not None:
        user_ids = list_co_author_ids(session, run.room_id, run.owner_id)
        session.add_all(RunCoAuthor(run_id=run.id, user_id=user_id) for user_id in user_ids)
