"""Events that reach every server process. A channel is a room or a workstation, by its id."""

from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

LossyStream = Literal["pose", "frame", "mesh"]


@dataclass(slots=True)
class Broadcast:
    """A serialised message for the subscribers of a channel, except its sender."""

    channel_id: UUID
    text: str
    sender_connection_id: str | None = None
    # When set, only this connection receives the message.
    recipient_connection_id: str | None = None
    # When set, a newer message of the same stream and sender may replace this one.
    lossy_stream: LossyStream | None = None
    kind: Literal["broadcast"] = "broadcast"


@dataclass(slots=True)
class ChannelChange:
    """The stored state of a channel changed, so its subscribers need a new snapshot."""

    channel_id: UUID
    kind: Literal["channelChange"] = "channelChange"


@dataclass(slots=True)
class AccessRevocation:
    """Suspends deliveries until access is checked again; `user_id=None` means paired phones."""

    channel_id: UUID
    user_id: UUID | None
    kind: Literal["accessRevocation"] = "accessRevocation"


@dataclass(slots=True)
class CatchUpRequest:
    """Asks the senders of a channel to repeat their current run for one connection."""

    channel_id: UUID
    connection_id: str
    user_id: UUID | None
    device_id: str
    kind: Literal["catchUpRequest"] = "catchUpRequest"


@dataclass(slots=True)
class SignOut:
    """A token of the user was revoked, so that user's connections authenticate again."""

    user_id: UUID
    kind: Literal["signOut"] = "signOut"


@dataclass(slots=True)
class Resynchronization:
    """Events may have been lost, so every process sends its state again."""

    kind: Literal["resynchronization"] = "resynchronization"


BusEvent = Annotated[
    Broadcast | ChannelChange | AccessRevocation | CatchUpRequest | SignOut | Resynchronization,
    Field(discriminator="kind"),
]
