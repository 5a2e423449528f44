"""What a client sends. `channelId` is the id of a joined room, or of the paired workstation."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, NonNegativeInt, TypeAdapter, model_validator

from viscope.geometry import CameraSample, ScaleMarks, Size
from viscope.parameters import Conditions
from viscope.realtime.fields import DeviceId, JpegBase64
from viscope.runs.track_schemas import KeyEvents, TrackPoint
from viscope.schema import Count, NumericSchema, Schema

MAX_MESSAGE_LENGTH = 4 * 1024 * 1024
MAX_POINTS_PER_MESSAGE = 500
MAX_MESH_VERTEX_COUNT = 30_000
MAX_MESH_TRIANGLE_COUNT = 60_000

CaptureStatus = Literal["idle", "armed", "tracking", "lost", "done"]


class AuthMessage(Schema):
    type: Literal["auth"]
    token: str = Field(max_length=2_000)
    device_id: DeviceId


class PairingAuthMessage(Schema):
    """Authenticates a phone without an account, and joins the workstation's channel."""

    type: Literal["auth:pairing"]
    pairing_token: str = Field(max_length=100)
    device_id: DeviceId
    display_name: str = Field(max_length=100)


class PongMessage(NumericSchema):
    type: Literal["pong"]


class RoomJoinMessage(NumericSchema):
    """`receivesFrames` also selects meshes. Joining again changes the selection."""

    type: Literal["room:join"]
    channel_id: UUID
    receives_poses: bool
    receives_frames: bool


class RoomLeaveMessage(NumericSchema):
    """Ends the subscription to a room or workstation, not the membership."""

    type: Literal["room:leave"]
    channel_id: UUID


class WorkstationJoinMessage(NumericSchema):
    type: Literal["workstation:join"]
    channel_id: UUID


class PoseMessage(CameraSample):
    """`pose` maps the camera to the anchor frame."""

    type: Literal["pose"]
    channel_id: UUID
    image_size: Size


class FrameMessage(NumericSchema):
    type: Literal["frame"]
    channel_id: UUID
    t_ms: float
    jpeg_base64: JpegBase64


class TriangleMesh(NumericSchema):
    positions: list[float] = Field(max_length=3 * MAX_MESH_VERTEX_COUNT, fail_fast=True)
    indices: list[NonNegativeInt] = Field(max_length=3 * MAX_MESH_TRIANGLE_COUNT, fail_fast=True)

    @model_validator(mode="after")
    def check_triples(self) -> Self:
        if len(self.positions) % 3 or len(self.indices) % 3:
            raise ValueError("positions and indices must consist of triples")
        if max(self.indices, default=-1) >= len(self.positions) // 3:
            raise ValueError(f"indices must be below the vertex count {len(self.positions) // 3}")
        return self


class MeshMessage(NumericSchema):
    type: Literal["mesh"]
    channel_id: UUID
    mesh: TriangleMesh


class RunStateMessage(NumericSchema):
    """`events` are all so far. `followedRunId` marks a further view of another phone's drop."""

    type: Literal["run:state"]
    channel_id: UUID
    run_id: UUID | None
    status: CaptureStatus
    conditions: Conditions
    scale_marks: ScaleMarks | None
    events: KeyEvents
    followed_run_id: UUID | None

    @model_validator(mode="after")
    def check_run_id(self) -> Self:
        if (self.run_id is None) != (self.status == "idle"):
            raise ValueError(f"runId must be null exactly while idle, got status {self.status}")
        return self


class RunPointsMessage(NumericSchema):
    """`points` take the indexes from `startIndex` on, so receiving them twice is harmless."""

    type: Literal["run:points"]
    channel_id: UUID
    run_id: UUID
    start_index: Count
    points: list[TrackPoint] = Field(
        min_length=1, max_length=MAX_POINTS_PER_MESSAGE, fail_fast=True
    )


StreamMessage = PoseMessage | FrameMessage | MeshMessage | RunStateMessage | RunPointsMessage

ClientMessage = Annotated[
    AuthMessage
    | PairingAuthMessage
    | PongMessage
    | RoomJoinMessage
    | RoomLeaveMessage
    | WorkstationJoinMessage
    | StreamMessage,
    Field(discriminator="type"),
]

client_message_adapter: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)
