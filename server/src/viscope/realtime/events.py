"""Lets synchronous services publish events, which leave only if their transaction commits."""

from collections.abc import Callable
from typing import Literal
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session, sessionmaker

from viscope.realtime.bus_events import (
    AccessRevocation,
    Broadcast,
    BusEvent,
    ChannelChange,
    SignOut,
)
from viscope.runs.models import RunState
from viscope.schema import Schema

PENDING_EVENTS_KEY = "pending_bus_events"

RunChange = RunState | Literal["deleted"]


class RunChangedEvent(Schema):
    """A stored run of the room was uploaded, edited, reviewed or deleted."""

    type: Literal["run:changed"]
    channel_id: UUID
    run_id: UUID
    state: RunChange
    revision: int


def publish_run_change(
    session: Session, room_id: UUID, run_id: UUID, state: RunChange, revision: int
) -> None:
    message = RunChangedEvent(
        type="run:changed", channel_id=room_id, run_id=run_id, state=state, revision=revision
    )
    _queue_event(session, Broadcast(room_id, message.model_dump_json()))
    # The room's state includes the number of runs that await review.
    publish_channel_change(session, room_id)


def publish_channel_change(session: Session, channel_id: UUID) -> None:
    _queue_event(session, ChannelChange(channel_id))


def publish_access_revocation(session: Session, channel_id: UUID, user_id: UUID | None) -> None:
    _queue_event(session, AccessRevocation(channel_id, user_id))


def publish_sign_out(session: Session, user_id: UUID) -> None:
    _queue_event(session, SignOut(user_id))


def forward_committed_events(
    session_factory: sessionmaker[Session], publish: Callable[[BusEvent], object]
) -> Callable[[], None]:
    """Calls `publish` on the committing thread. Returns a function that ends the forwarding."""

    def publish_pending_events(session: Session) -> None:
        if not session.in_nested_transaction():
            for bus_event in session.info.pop(PENDING_EVENTS_KEY, ()):
                publish(bus_event)

    event.listen(session_factory, "after_commit", publish_pending_events)
    return lambda: event.remove(session_factory, "after_commit", publish_pending_events)


def _queue_event(session: Session, bus_event: BusEvent) -> None:
    pending_events = session.info.setdefault(PENDING_EVENTS_KEY, [])
    if bus_event not in pending_events:
        pending_events.append(bus_event)
