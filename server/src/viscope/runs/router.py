from typing import Annotated

from fastapi import APIRouter, Query, Response

from viscope.auth.dependencies import CurrentUser
from viscope.dependencies import DatabaseSession, RequestBody
from viscope.pagination import Page
from viscope.path_parameters import BatchIndex, ReferenceId, RunId, UploadId, ViewId
from viscope.quotas.dependencies import DATA_QUOTA, DELETION_RATE_LIMIT
from viscope.runs import attachments, review, tracks, uploads
from viscope.runs.access import get_readable_run, lock_readable_run
from viscope.runs.analysis_schemas import Analysis
from viscope.runs.archive import RunQuery, search_runs
from viscope.runs.attachment_schemas import ReferenceResultInput, RunAttachments, RunViewInput
from viscope.runs.batch_body import BATCH_BODY_OPENAPI, validate_batch
from viscope.runs.deletion import remove_run
from viscope.runs.schemas import (
    BulkReview,
    BulkReviewResult,
    RunDetail,
    RunReview,
    RunSubmission,
    RunUpload,
    RunUploadStatus,
)
from viscope.runs.serialization import serialize_run
from viscope.runs.track_schemas import KeyEvent, RunTrackPage, TrackPoint

router = APIRouter(tags=["runs"])


@router.get("/runs")
def list_runs(
    session: DatabaseSession, user: CurrentUser, query: Annotated[RunQuery, Query()]
) -> Page[RunDetail]:
    return search_runs(session, user.id, query)


@router.get("/runs/{runId}")
def get_run(session: DatabaseSession, user: CurrentUser, run_id: RunId) -> RunDetail:
    return serialize_run(session, user.id, get_readable_run(session, user.id, run_id))


@router.put("/runs/{runId}", dependencies=[DATA_QUOTA])
def put_run(
    session: DatabaseSession, user: CurrentUser, run_id: RunId, body: RunUpload
) -> RunUploadStatus:
    """Starts or resumes the upload of a version, which takes effect once its track is whole."""
    return uploads.start_upload(session, user.id, run_id, body)


@router.put(
    "/runs/{runId}/uploads/{uploadId}/batches/{batchIndex}",
    openapi_extra=BATCH_BODY_OPENAPI,
    dependencies=[DATA_QUOTA],
)
def put_track_batch(
    body: RequestBody,
    session: DatabaseSession,
    user: CurrentUser,
    run_id: RunId,
    upload_id: UploadId,
    batch_index: BatchIndex,
) -> RunUploadStatus:
    return uploads.store_batch(
        session, user.id, run_id, upload_id, batch_index, validate_batch(body)
    )


@router.delete("/runs/{runId}", status_code=204, dependencies=[DELETION_RATE_LIMIT])
def delete_run(
    session: DatabaseSession, user: CurrentUser, run_id: RunId, revision: int | None = None
) -> None:
    """Refused with 409 if the run was accepted after `revision`."""
    remove_run(session, user.id, run_id, revision)


@router.get("/runs/{runId}/track", response_model_exclude_unset=True)
def get_track_page(
    session: DatabaseSession,
    user: CurrentUser,
    run_id: RunId,
    batch_index: Annotated[int, Query(alias="batchIndex", ge=0)] = 0,
) -> RunTrackPage:
    return tracks.read_track_page(session, get_readable_run(session, user.id, run_id), batch_index)


@router.get("/runs/{runId}/points")
def list_points(session: DatabaseSession, user: CurrentUser, run_id: RunId) -> list[TrackPoint]:
    return tracks.read_points(session, get_readable_run(session, user.id, run_id))


@router.get("/runs/{runId}/events")
def list_key_events(session: DatabaseSession, user: CurrentUser, run_id: RunId) -> list[KeyEvent]:
    run = get_readable_run(session, user.id, run_id)
    return [KeyEvent.model_validate(event) for event in run.events]


@router.get("/runs/{runId}/analysis")
def get_analysis(session: DatabaseSession, user: CurrentUser, run_id: RunId) -> Analysis | None:
    analysis = get_readable_run(session, user.id, run_id).analysis
    return None if analysis is None else Analysis.model_validate(analysis)


@router.post("/runs/{runId}/review")
def review_run(
    session: DatabaseSession, user: CurrentUser, run_id: RunId, body: RunReview
) -> RunDetail:
    run = lock_readable_run(session, user.id, run_id)
    review.apply_review(session, user.id, run, body.revision, body)
    return serialize_run(session, user.id, run)


@router.post("/reviews")
def review_runs(session: DatabaseSession, user: CurrentUser, body: BulkReview) -> BulkReviewResult:
    """Applies one decision to several runs; a run that fails does not stop the others."""
    return review.apply_bulk_review(session, user.id, body)


@router.post("/runs/{runId}/submit")
def submit_run(
    session: DatabaseSession, user: CurrentUser, run_id: RunId, body: RunSubmission
) -> RunDetail:
    """Moves a solo run into a room, which clears its owner's own review."""
    return serialize_run(session, user.id, review.submit_to_room(session, user.id, run_id, body))


@router.get("/runs/{runId}/attachments", response_model=RunAttachments)
def get_attachments(session: DatabaseSession, user: CurrentUser, run_id: RunId) -> Response:
    run = get_readable_run(session, user.id, run_id)
    return Response(attachments.dump_attachments(session, run.id), media_type="application/json")


@router.put("/runs/{runId}/references/{referenceId}", status_code=204, dependencies=[DATA_QUOTA])
def put_reference(
    session: DatabaseSession,
    user: CurrentUser,
    run_id: RunId,
    reference_id: ReferenceId,
    body: ReferenceResultInput,
) -> None:
    attachments.save_reference(session, user.id, run_id, reference_id, body)


@router.delete("/runs/{runId}/references/{referenceId}", status_code=204)
def delete_reference(
    session: DatabaseSession, user: CurrentUser, run_id: RunId, reference_id: ReferenceId
) -> None:
    attachments.remove_reference(session, user.id, run_id, reference_id)


@router.put("/runs/{runId}/views/{viewId}", status_code=204, dependencies=[DATA_QUOTA])
def put_view(
    session: DatabaseSession, user: CurrentUser, run_id: RunId, view_id: ViewId, body: RunViewInput
) -> None:
    attachments.save_view(session, user.id, run_id, view_id, body)
