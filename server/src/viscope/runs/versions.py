"""The rules for a version of a run that its owner uploads.

draft → recording → recorded ⇄ analysed → accepted or rejected. A phone passes through these
states offline, so a version may skip ahead. A rejected run can be corrected; acceptance is final.
"""

from uuid import UUID

from sqlalchemy.orm import Session

from viscope.calibrations.models import Calibration
from viscope.calibrations.service import find_readable_calibration
from viscope.errors import ForbiddenError, InvalidInputError
from viscope.rooms.access import may_submit_run
from viscope.runs.access import is_host
from viscope.runs.errors import InvalidStateError, RunAcceptedError, check_revision
from viscope.runs.models import Run, RunState
from viscope.runs.review import credit_co_authors
from viscope.runs.schemas import RunInput

RECORDING_STAGES: dict[RunState, int] = {
    "draft": 0,
    "recording": 1,
    "recorded": 2,
    "analysed": 2,
    "accepted": 2,
    "rejected": 2,
}
REVIEWED_STATES = ("accepted", "rejected")
SERVER_FIELD_NAMES = {"room_id", "calibration_id", "revision", "review_comment"}
UNFROZEN_FIELD_NAMES = {"notes", "leading_result", "video"}


def get_target_room_id(
    session: Session, owner_id: UUID, run: Run | None, version: RunInput
) -> UUID | None:
    """A new run that its room refuses becomes a solo run, so that it is never lost."""
    if run is not None:
        return run.room_id
    if version.room_id is not None and may_submit_run(session, owner_id, version.room_id):
        return version.room_id
    return None


def get_target_calibration_id(session: Session, owner_id: UUID, version: RunInput) -> UUID | None:
    """A room's anchor may have become unreadable since Arm; the run then loses only the link."""
    if version.calibration_id is None:
        return None
    calibration = find_readable_calibration(session, owner_id, version.calibration_id)
    return None if calibration is None else calibration.id


def check_version(
    session: Session, owner_id: UUID, run: Run | None, version: RunInput, has_track: bool
) -> None:
    if run is not None:
        check_revision(run, version.revision)
        check_transition(run, version, has_track)

    if version.state in REVIEWED_STATES and (run is None or run.state != version.state):
        room_id = get_target_room_id(session, owner_id, run, version)
        if room_id is not None and not is_host(session, owner_id, room_id):
            raise ForbiddenError("Only the host may review a room's run", "run.state")

    calibration_id = version.calibration_id
    if calibration_id is not None and session.get(Calibration, calibration_id) is None:
        raise InvalidInputError(f"No calibration has id {calibration_id}", "run.calibrationId")


def check_transition(run: Run, version: RunInput, has_track: bool) -> None:
    if RECORDING_STAGES[version.state] < RECORDING_STAGES[run.state]:
        raise InvalidStateError(f"state cannot go from {run.state} to {version.state}", "run.state")
    if run.state == "accepted":
        excluded_names = SERVER_FIELD_NAMES | UNFROZEN_FIELD_NAMES
        frozen_fields = RunInput.model_validate(run).model_dump(exclude=excluded_names)
        if has_track or version.model_dump(exclude=excluded_names) != frozen_fields:
            raise RunAcceptedError(run)


def apply_version(session: Session, run: Run, version: RunInput) -> None:
    is_new = run.revision == 0
    if is_new:
        run.room_id = get_target_room_id(session, run.owner_id, None, version)
    if run.state != "accepted" and run.calibration_id != version.calibration_id:
        run.calibration_id = get_target_calibration_id(session, run.owner_id, version)
    if run.state != version.state:
        run.review_comment = version.review_comment if version.state in REVIEWED_STATES else None
    for name, value in version.dump_columns().items():
        # Another device may not know yet that the run has a video.
        is_video_omitted = name == "video" and value is None
        if name not in SERVER_FIELD_NAMES and not is_video_omitted:
            setattr(run, name, value)
    run.revision += 1
    session.add(run)
    if is_new:
        session.flush()
        credit_co_authors(session, run)
