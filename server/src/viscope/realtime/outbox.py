import asyncio
from collections import deque
from collections.abc import Hashable

MAX_QUEUED_CHARACTERS = 16 * 1024 * 1024


class OutboxOverflowError(Exception):
    """The client is too far behind on messages that must not be dropped."""


class Outbox:
    """The messages that wait for one client. Adding one never blocks the sender."""

    def __init__(self, max_queued_characters: int = MAX_QUEUED_CHARACTERS) -> None:
        self._max_queued_characters = max_queued_characters
        self._queued_characters = 0
        self._reliable_texts: deque[str] = deque()
        self._latest_texts: dict[Hashable, str] = {}
        self._has_texts = asyncio.Event()

    def put_reliable(self, text: str) -> None:
        """Queues `text` in order, ahead of all replaceable messages."""
        if self._queued_characters + len(text) > self._max_queued_characters:
            raise OutboxOverflowError(
                f"More than max_queued_characters={self._max_queued_characters} are queued"
            )
        self._queued_characters += len(text)
        self._reliable_texts.append(text)
        self._has_texts.set()

    def put_latest(self, stream_key: Hashable, text: str) -> None:
        """Queues `text` in place of an unsent message with the same `stream_key`."""
        self._latest_texts[stream_key] = text
        self._has_texts.set()

    async def get(self) -> str:
        while not self._reliable_texts and not self._latest_texts:
            self._has_texts.clear()
            await self._has_texts.wait()
        if self._reliable_texts:
            text = self._reliable_texts.popleft()
            self._queued_characters -= len(text)
            return text
        return self._latest_texts.pop(next(iter(self._latest_texts)))
