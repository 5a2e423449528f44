from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from viscope.calibrations.schemas import CalibrationDetail
from viscope.parameters import Conditions
from viscope.realtime.fields import DeviceId, JpegBase64
from viscope.rooms.models import PauseReason, RestoreResolution, RestoreResult, Role, RoomState
from viscope.schema import Instant, Name, Schema
from viscope.tasks.schemas import TaskDescription, TaskFields

MAX_BENCH_COUNT = 100
MIN_EXACT_CONFIDENCE = 0.8

GuestRole = Literal["participant", "observer"]
RecordingBlock = Literal["observer", "closed", "paused", "noAnchor"]
RestoreReason = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{1,40}$")]


class RoomCreation(Schema):
    """Give `taskId`, or `newTask` with its class; likewise for the class and its school."""

    name: Name
    task_id: UUID | None = None
    new_task: TaskFields | None = None
    class_id: UUID | None = None
    new_class_name: Name | None = None
    school_id: UUID | None = None
    new_school_name: Name | None = None


class BenchRoomsCreation(Schema):
    names: list[Name] = Field(min_length=1, max_length=MAX_BENCH_COUNT)


class RoomUpdate(Schema):
    name: Name | None = None
    state: RoomState | None = None


class RoomJoin(Schema):
    """`role` counts only the first time. Case, spaces and hyphens in `code` are ignored."""

    code: str = Field(max_length=20)
    role: GuestRole


class RoleChange(Schema):
    role: GuestRole


class HostChange(Schema):
    user_id: UUID


class ArmRequest(Schema):
    device_id: DeviceId


class AnchorSubmission(Schema):
    calibration_id: UUID
    conditions: Conditions
    device_id: DeviceId


class AnchorApproval(Schema):
    """Names the proposal that the host saw, so that a newer one is not approved unseen."""

    calibration_id: UUID


class RestoreReport(Schema):
    """`isRecalibrated`: the user aligned the phone by hand. The host sees `liveImageBase64`."""

    device_id: DeviceId
    calibration_id: UUID
    result: RestoreResult
    confidence: float = Field(ge=0, le=1)
    reasons: list[RestoreReason] = Field(max_length=10)
    is_recalibrated: bool
    live_image_base64: JpegBase64 | None = None

    @model_validator(mode="after")
    def check_confidence(self) -> Self:
        if self.result == "exact" and self.confidence < MIN_EXACT_CONFIDENCE:
            raise ValueError(
                f"An exact result needs confidence >= {MIN_EXACT_CONFIDENCE}, got {self.confidence}"
            )
        return self


class RestoreImage(Schema):
    jpeg_base64: str | None


class UserReference(Schema):
    id: UUID
    display_name: str


class RoomMemberSummary(Schema):
    user_id: UUID
    display_name: str
    role: Role
    is_online: bool
    online_device_ids: list[str]


class SharedAnchor(Schema):
    """`conditions` describe the tube and liquid that the calibration was made with."""

    calibration: CalibrationDetail
    conditions: Conditions
    set_by: UserReference | None
    set_at: Instant


class DeviceRestoreState(Schema):
    id: UUID
    user: UserReference
    device_id: str
    calibration_id: UUID
    result: RestoreResult
    confidence: float
    reasons: list[str]
    resolution: RestoreResolution | None
    is_aligned: bool
    created_at: Instant


class RoomSummary(Schema):
    """`myRole` is null for an admin who is no member, and `host` once its account is deleted."""

    id: UUID
    name: str
    task: TaskDescription
    join_code: str
    state: RoomState
    pause_reason: PauseReason | None
    my_role: Role | None
    host: UserReference | None
    member_count: int
    online_count: int
    has_anchor: bool
    pending_review_count: int
    pending_approval_count: int = Field(
        description="Anchor proposals and restore states that wait for the host."
    )
    created_at: Instant


class RoomDetail(RoomSummary):
    """Arm needs `recordingBlock` null and this device's entry of `restoreStates` aligned."""

    members: list[RoomMemberSummary]
    removed_members: list[UserReference] = Field(description="Empty except for the host.")
    anchor: SharedAnchor | None
    anchor_proposal: SharedAnchor | None
    restore_states: list[DeviceRestoreState]
    recording_block: RecordingBlock | None
    has_frame_subscriber: bool = Field(description="Whether a workstation follows the room.")
