import asyncio
from dataclasses import dataclass, field
from enum import IntEnum
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel

from viscope.realtime.bus_events import Broadcast
from viscope.realtime.live_stream import LiveStream
from viscope.realtime.outbox import Outbox, OutboxOverflowError
from viscope.realtime.server_messages import Sender
from viscope.rooms.schemas import RoomDetail
from viscope.workstations.schemas import PairingStatus, WorkstationDetail

SubscriptionKind = Literal["room", "workstation", "pairing"]
ChannelState = RoomDetail | WorkstationDetail | PairingStatus


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    TIMED_OUT = 4408
    TOO_SLOW = 4429


@dataclass(frozen=True)
class AccountCredential:
    session_id: UUID


@dataclass(frozen=True)
class PairingCredential:
    workstation_id: UUID
    token_hash: str


class Connection:
    """An authenticated client. It is used on the event loop only."""

    def __init__(self, sender: Sender, credential: AccountCredential | PairingCredential) -> None:
        # A string, because comparing and hashing a `UUID` runs Python code for every message.
        self.id = uuid4().hex
        self.sender = sender
        self.sender_json = sender.model_dump_json()
        self.credential = credential
        self.outbox = Outbox()
        self.subscriptions: dict[UUID, Subscription] = {}
        # A phone films one bench, so only the channel that it last streamed to is retained.
        self.live_stream: LiveStream | None = None
        self.unanswered_ping_count = 0
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def send(self, message: BaseModel) -> None:
        self.send_text(message.model_dump_json())

    def send_text(self, text: str) -> None:
        try:
            self.outbox.put_reliable(text)
        except OutboxOverflowError:
            self.close(CloseCode.TOO_SLOW)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


@dataclass(eq=False)
class Subscription:
    connection: Connection
    channel_id: UUID
    kind: SubscriptionKind
    receives_poses: bool
    receives_frames: bool
    id: UUID = field(default_factory=uuid4)
    # What the client last received; null until it is admitted.
    state: ChannelState | None = None
    # False until access is verified against a channel state of at least `required_version`.
    is_verified: bool = False
    required_version: int = 0
    needs_snapshot: bool = True

    def deliver_broadcast(self, broadcast: Broadcast) -> None:
        stream = broadcast.lossy_stream
        if not self.is_verified or self.kind == "pairing":
            return
        if stream is None:
            self.connection.send_text(broadcast.text)
        elif self.receives_poses if stream == "pose" else self.receives_frames:
            stream_key = (stream, broadcast.sender_connection_id)
            self.connection.outbox.put_latest(stream_key, broadcast.text)
