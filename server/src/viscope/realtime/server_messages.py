"""What the server sends."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from viscope.realtime.client_messages import (
    FrameMessage,
    MeshMessage,
    PoseMessage,
    RunPointsMessage,
    RunStateMessage,
)
from viscope.realtime.events import RunChangedEvent
from viscope.rooms.models import PauseReason
from viscope.rooms.schemas import RoomDetail, RoomMemberSummary, SharedAnchor
from viscope.schema import NumericSchema
from viscope.workstations.schemas import PairingStatus, WorkstationDetail


class Sender(NumericSchema):
    """`userId` is null for a paired phone."""

    user_id: UUID | None
    device_id: str
    display_name: str


class ReadyEvent(NumericSchema):
    type: Literal["ready"] = "ready"
    heartbeat_interval_ms: int


class PingEvent(NumericSchema):
    type: Literal["ping"] = "ping"


class ChannelEvent(NumericSchema):
    channel_id: UUID


class ChannelStateEvent(ChannelEvent):
    is_snapshot: bool = Field(
        description="True after a join or a possible loss of events, false after a change."
    )


class RoomStateEvent(ChannelStateEvent):
    type: Literal["room:state"] = "room:state"
    room: RoomDetail


class WorkstationStateEvent(ChannelStateEvent):
    type: Literal["workstation:state"] = "workstation:state"
    workstation: WorkstationDetail


class PairingStateEvent(ChannelStateEvent):
    type: Literal["pairing:state"] = "pairing:state"
    pairing: PairingStatus


class MemberJoinEvent(ChannelEvent):
    type: Literal["member:join"] = "member:join"
    member: RoomMemberSummary


class MemberLeaveEvent(ChannelEvent):
    type: Literal["member:leave"] = "member:leave"
    user_id: UUID


class AnchorSetEvent(ChannelEvent):
    type: Literal["anchor:set"] = "anchor:set"
    anchor: SharedAnchor


class HostLeftEvent(ChannelEvent):
    type: Literal["host:left"] = "host:left"
    reason: PauseReason


class PoseEvent(PoseMessage):
    sender: Sender


class FrameEvent(FrameMessage):
    sender: Sender


class FrameReceivedEvent(ChannelEvent):
    """Acknowledges one `frame` to its sender, which paces its frames by these."""

    type: Literal["frame:received"] = "frame:received"


class MeshEvent(MeshMessage):
    sender: Sender


class RunStateEvent(RunStateMessage):
    sender: Sender


class RunPointsEvent(RunPointsMessage):
    sender: Sender


class RoleErrorEvent(ChannelEvent):
    """`code` is that of the REST API; `not_found` means that the client is not in the channel."""

    type: Literal["error:role"] = "error:role"
    refused_type: str
    code: str
    message: str


class MessageErrorEvent(NumericSchema):
    """A malformed message was ignored; the connection stays open."""

    type: Literal["error:message"] = "error:message"
    code: str
    message: str


ServerMessage = Annotated[
    ReadyEvent
    | PingEvent
    | RoomStateEvent
    | WorkstationStateEvent
    | PairingStateEvent
    | MemberJoinEvent
    | MemberLeaveEvent
    | AnchorSetEvent
    | HostLeftEvent
    | RunChangedEvent
    | PoseEvent
    | FrameEvent
    | FrameReceivedEvent
    | MeshEvent
    | RunStateEvent
    | RunPointsEvent
    | RoleErrorEvent
    | MessageErrorEvent,
    Field(discriminator="type"),
]
