"""One resource of each kind, all of them the host's, which the route tests address."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from sqlalchemy import Table, select

from tests.support.classroom import Classroom
from tests.support.workstations import create_workstation
from viscope.context import AppContext
from viscope.models import metadata
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_preset, build_reference, build_run, build_simulation

VIDEO = b"video"
# Requests change these even when they are refused.
BOOKKEEPING_TABLE_NAMES = {"rate_limit_windows"}

Snapshot = dict[Table, list[dict[str, Any]]]


@dataclass(frozen=True)
class SampleResources:
    classroom: Classroom
    pairing_token: str
    # By the name of the path parameter or body field.
    ids: dict[str, str]


def create_sample_resources(classroom: Classroom) -> SampleResources:
    host = ApiClient(classroom.client, classroom.host)
    classroom.submit_anchor(classroom.host).raise_for_status()
    proposal = classroom.submit_anchor(classroom.participant).json()["anchorProposal"]
    classroom.report_restore(classroom.observer, result="needsReview").raise_for_status()
    room = classroom.get_detail()
    [restore_state] = [state for state in room["restoreStates"] if not state["isAligned"]]

    run = host.upload_run()
    room_run = host.upload_run(build_run(roomId=classroom.id))
    upload_id, reference_id = str(uuid4()), str(uuid4())
    host.put_run(run["id"], run, 1, upload_id).raise_for_status()
    host.call("PUT", f"/runs/{run['id']}/references/{reference_id}", build_reference())

    workstation = create_workstation(host)
    replay_id = workstation.start_replay()
    workstation.put_batch(replay_id).raise_for_status()
    workstation.upload_video(replay_id, VIDEO)

    ids = {
        "aiQueryId": host.call("POST", "/ai/ask", {"question": "Why do runs differ?"})["id"],
        "anchorCalibrationId": room["anchor"]["calibration"]["id"],
        "calibrationId": host.upload_calibration(),
        "classId": classroom.class_id,
        "key": host.upload_media(run["id"], VIDEO),
        "organizationId": classroom.class_id,
        "nonMemberEmail": classroom.non_member.email,
        "presetId": host.call("PUT", f"/presets/{uuid4()}", build_preset())["id"],
        "proposedCalibrationId": proposal["calibration"]["id"],
        "referenceId": reference_id,
        "replayId": replay_id,
        "roomId": classroom.id,
        "roomRunId": room_run["id"],
        "runId": run["id"],
        "schoolId": classroom.school_id,
        "simulationId": host.call("PUT", f"/simulations/{uuid4()}", build_simulation())["id"],
        "stateId": restore_state["id"],
        "taskId": classroom.task_id,
        "uploadId": upload_id,
        "userId": str(classroom.participant.id),
        "viewId": str(uuid4()),
        "workstationId": workstation.id,
    }
    return SampleResources(classroom, workstation.pairing_token, ids)


def take_snapshot(context: AppContext) -> Snapshot:
    snapshot = {}
    with context.session_factory() as session:
        for table in metadata.sorted_tables:
            if table.name not in BOOKKEEPING_TABLE_NAMES:
                columns = [column for column in table.columns if column.computed is None]
                # A school must precede its classes.
                parents_first = [
                    key.parent.nulls_first() for key in table.foreign_keys if key.references(table)
                ]
                rows = session.execute(
                    select(*columns).order_by(*parents_first, *table.primary_key)
                )
                snapshot[table] = [dict(row) for row in rows.mappings()]
    return snapshot


def restore_snapshot(context: AppContext, snapshot: Snapshot) -> None:
    with context.session_factory.begin() as session:
        deletions = (f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables))
        session.connection().exec_driver_sql(";".join(deletions))
        for table, rows in snapshot.items():
            if rows:
                session.execute(table.insert(), rows)
