"""The access rule and a valid request of every operation in openapi.json.

In a request, a string such as "{runId}" stands for that entry of `SampleResources.ids`.
"""

import hashlib
from dataclasses import dataclass, field
from enum import Enum, auto
from uuid import uuid4

from tests.api.sample_resources import VIDEO
from viscope.database import JsonObject
from viscope_dev import payloads
from viscope_dev.realtime_payloads import TASK_FIELDS


class Access(Enum):
    PUBLIC = auto()
    # Acts on the caller's own data, so it succeeds for anyone and reveals nothing of others.
    CALLER = auto()
    # Names a resource, and answers 404 to a user who may not see it.
    RESOURCE = auto()
    # Like CALLER and RESOURCE, with a pairing token in place of an account's.
    PAIRED_CALLER = auto()
    PAIRED_RESOURCE = auto()


@dataclass(frozen=True)
class Rule:
    access: Access
    body: JsonObject | bytes | None = None
    query: JsonObject = field(default_factory=dict)
    # The status for the resources' owner, where the request cannot succeed.
    refusal_status: int | None = None


PUBLIC, CALLER, RESOURCE = Access.PUBLIC, Access.CALLER, Access.RESOURCE
PAIRED_CALLER, PAIRED_RESOURCE = Access.PAIRED_CALLER, Access.PAIRED_RESOURCE

CHECKSUM = {"sha256": hashlib.sha256(VIDEO).hexdigest()}
VIDEO_FILE = {"sizeBytes": len(VIDEO), "contentType": "video/mp4"}
TRACK = payloads.build_track()
DEVICE = {"deviceId": "phone"}
EDITED_RUN = payloads.build_run(
    revision=1,
    calibrationId="{calibrationId}",
    endedAt=payloads.INSTANT,
    window={"startMs": 0, "endMs": 650},
    parameterEdits=[
        {"editedAt": payloads.INSTANT, "field": "params.tempC", "previousValue": 19, "value": 20}
    ],
)
REPLAY = {
    "run": payloads.build_run(id=str(uuid4()), ownerId=None),
    "attachments": {"references": [], "views": []},
    "mesh": {"positions": [0, 0, 0, 1, 0, 0, 0, 1, 0], "indices": [0, 1, 2]},
    "batchCount": 0,
    "senderName": "Student 1",
}
ANCHOR = {"calibrationId": "{calibrationId}", "conditions": payloads.build_conditions(), **DEVICE}
RESTORE_REPORT = {
    "calibrationId": "{anchorCalibrationId}",
    "result": "needsReview",
    "confidence": 0.5,
    "reasons": ["lightingChanged"],
    "isRecalibrated": False,
    **DEVICE,
}

ROUTE_RULES: dict[str, Rule] = {
    "get_health": Rule(PUBLIC),
    "get_readiness": Rule(PUBLIC),
    # Accounts
    "request_code": Rule(PUBLIC, {"email": "a@example.com", "language": "zh"}),
    "verify_code": Rule(PUBLIC, {"email": "b@example.com", "code": "000000"}, refusal_status=401),
    "refresh_token": Rule(PUBLIC, {"refreshToken": "unknown"}, refusal_status=401),
    "sign_out": Rule(PUBLIC, {"refreshToken": "unknown"}),
    "get_user": Rule(CALLER),
    "update_user": Rule(CALLER, {"displayName": "Student 3"}),
    "delete_user": Rule(CALLER),
    "get_storage_use": Rule(CALLER),
    "export_account": Rule(CALLER),
    "list_changes": Rule(CALLER),
    # Library
    "list_presets": Rule(CALLER),
    "get_preset": Rule(RESOURCE),
    "put_preset": Rule(RESOURCE, payloads.build_preset()),
    "delete_preset": Rule(RESOURCE),
    "list_simulations": Rule(CALLER),
    "get_simulation": Rule(RESOURCE),
    "put_simulation": Rule(RESOURCE, payloads.build_simulation()),
    "delete_simulation": Rule(RESOURCE),
    "get_calibration": Rule(RESOURCE),
    "put_calibration": Rule(RESOURCE, payloads.build_calibration()),
    "delete_calibration": Rule(RESOURCE),
    # Runs
    "list_runs": Rule(CALLER, query={"taskId": "{taskId}"}),
    "get_run": Rule(RESOURCE),
    "put_run": Rule(RESOURCE, {"uploadId": str(uuid4()), "run": EDITED_RUN, "batchCount": 0}),
    "delete_run": Rule(RESOURCE),
    "put_track_batch": Rule(RESOURCE, TRACK),
    "get_track_page": Rule(RESOURCE),
    "list_points": Rule(RESOURCE),
    "list_key_events": Rule(RESOURCE),
    "get_analysis": Rule(RESOURCE),
    "review_run": Rule(RESOURCE, {"decision": "rejected", "revision": 1, "comment": "Bubbles"}),
    "review_runs": Rule(
        CALLER, {"decision": "accepted", "runs": [{"id": "{roomRunId}", "revision": 1}]}
    ),
    "submit_run": Rule(RESOURCE, {"roomId": "{roomId}", "revision": 1}),
    "get_attachments": Rule(RESOURCE),
    "put_reference": Rule(RESOURCE, payloads.build_reference()),
    "delete_reference": Rule(RESOURCE),
    "put_view": Rule(RESOURCE, payloads.build_view()),
    # Media
    "start_media_upload": Rule(
        RESOURCE, {"purpose": "video", "parentId": "{roomRunId}", **VIDEO_FILE}
    ),
    "put_media_chunk": Rule(RESOURCE, VIDEO, CHECKSUM),
    "create_media_url": Rule(RESOURCE),
    "get_media": Rule(RESOURCE),
    "get_media_headers": Rule(RESOURCE),
    # Organizations and tasks
    "list_organizations": Rule(CALLER),
    "create_organization": Rule(RESOURCE, {"kind": "class", "name": "B", "parentId": "{schoolId}"}),
    "get_organization": Rule(RESOURCE),
    "update_organization": Rule(RESOURCE, {"name": "Physics 1C"}),
    "delete_organization": Rule(RESOURCE, refusal_status=409),
    "add_organization_member": Rule(RESOURCE, {"email": "{nonMemberEmail}", "isAdmin": False}),
    "update_organization_member": Rule(RESOURCE, {"isAdmin": True}),
    "remove_organization_member": Rule(RESOURCE),
    "list_tasks": Rule(CALLER),
    "create_task": Rule(RESOURCE, {**TASK_FIELDS, "classId": "{classId}"}),
    "get_task": Rule(RESOURCE),
    "update_task": Rule(RESOURCE, TASK_FIELDS),
    "delete_task": Rule(RESOURCE, refusal_status=409),
    "create_bench_rooms": Rule(RESOURCE, {"names": ["Bench 2"]}),
    # Rooms
    "list_rooms": Rule(CALLER),
    "create_room": Rule(RESOURCE, {"name": "Bench 2", "taskId": "{taskId}"}),
    "join_room": Rule(RESOURCE, {"code": "000000", "role": "observer"}, refusal_status=404),
    "get_room": Rule(RESOURCE),
    "update_room": Rule(RESOURCE, {"name": "Bench 2", "state": "closed"}),
    "renew_join_code": Rule(RESOURCE),
    "leave_room": Rule(RESOURCE),
    "resume_room": Rule(RESOURCE),
    "hand_over_room": Rule(RESOURCE, {"userId": "{userId}"}),
    "change_room_role": Rule(RESOURCE, {"role": "observer"}),
    "remove_room_member": Rule(RESOURCE),
    "check_right_to_arm": Rule(RESOURCE, DEVICE),
    "submit_anchor": Rule(RESOURCE, ANCHOR),
    "approve_anchor_proposal": Rule(RESOURCE, {"calibrationId": "{proposedCalibrationId}"}),
    "discard_anchor_proposal": Rule(RESOURCE),
    "report_restore": Rule(RESOURCE, RESTORE_REPORT),
    "confirm_restore": Rule(RESOURCE),
    "get_restore_image": Rule(RESOURCE),
    # Explanations
    "ask_question": Rule(RESOURCE, {"question": "Why do runs differ?", "runId": "{runId}"}),
    "list_ai_queries": Rule(CALLER),
    "delete_ai_queries": Rule(CALLER),
    "get_ai_query": Rule(RESOURCE),
    "delete_ai_query": Rule(RESOURCE),
    # Workstations
    "list_workstations": Rule(CALLER),
    "create_workstation": Rule(CALLER, {"name": "Projector"}),
    "renew_pairing_token": Rule(RESOURCE),
    "delete_workstation": Rule(RESOURCE),
    "get_replay": Rule(RESOURCE),
    "get_replay_batch": Rule(RESOURCE),
    "get_pairing_status": Rule(PAIRED_CALLER),
    "create_replay": Rule(PAIRED_CALLER, REPLAY),
    "put_replay_batch": Rule(PAIRED_RESOURCE, TRACK),
    "start_replay_video_upload": Rule(PAIRED_RESOURCE, VIDEO_FILE),
    "put_replay_video_chunk": Rule(PAIRED_RESOURCE, VIDEO, CHECKSUM),
}
