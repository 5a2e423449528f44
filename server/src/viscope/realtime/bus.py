from collections.abc import Callable
from typing import Protocol

from viscope.realtime.bus_events import BusEvent

EventHandler = Callable[[BusEvent], None]


class EventBus(Protocol):
    """Delivers each event to the handler of every process, the publishing one included."""

    def publish(self, event: BusEvent) -> None:
        """Never blocks. Must be called on the event loop."""

    async def run(self) -> None:
        """Exchanges events with the other processes, if any, until cancelled."""


class InProcessBus:
    def __init__(self, handle_event: EventHandler) -> None:
        self._handle_event = handle_event

    def publish(self, event: BusEvent) -> None:
        self._handle_event(event)

    async def run(self) -> None:
        """Returns at once: a single process has no peers."""
