from collections.abc import Iterator
from dataclasses import dataclass, field
from uuid import UUID

from viscope.errors import InvalidInputError
from viscope.realtime.bus_events import LossyStream
from viscope.realtime.client_messages import RunPointsMessage, RunStateMessage

MAX_RETAINED_POINT_CHARACTERS = 4 * 1024 * 1024


@dataclass
class LiveStream:
    """What a phone has sent about its current run, kept for subscribers that arrive later."""

    channel_id: UUID
    mesh_text: str | None = None
    run_state: RunStateMessage | None = None
    _run_state_text: str | None = None
    _point_count: int = 0
    _point_texts: list[str] = field(default_factory=list)
    _point_characters: int = 0

    def is_current_run(self, run_id: UUID | None) -> bool:
        return self.run_state is not None and self.run_state.run_id == run_id

    def record_state(self, message: RunStateMessage, text: str) -> None:
        if not self.is_current_run(message.run_id):
            self._point_count = self._point_characters = 0
            self._point_texts.clear()
        self.run_state, self._run_state_text = message, text

    def record_points(self, message: RunPointsMessage, text: str) -> None:
        if not self.is_current_run(message.run_id):
            raise InvalidInputError(f"Send run:state for runId={message.run_id} before its points")
        if message.start_index > self._point_count:
            raise InvalidInputError(
                f"startIndex={message.start_index} leaves a gap after {self._point_count} points"
            )
        self._point_count = max(self._point_count, message.start_index + len(message.points))
        self._point_characters += len(text)
        if self._point_characters <= MAX_RETAINED_POINT_CHARACTERS:
            self._point_texts.append(text)

    def iterate_texts(self) -> Iterator[tuple[str, LossyStream | None]]:
        if self.mesh_text is not None:
            yield self.mesh_text, "mesh"
        if self._run_state_text is not None:
            yield self._run_state_text, None
        for text in self._point_texts:
            yield text, None
