MAX_MESSAGES_PER_S = 300
MAX_CHARACTERS_PER_S = 4 * 1024 * 1024
BURST_S = 2.0


class Throttle:
    """Paces the reading of one socket, so that a flooding client only delays itself."""

    def __init__(self) -> None:
        self._busy_until_s = 0.0

    def is_busy(self, now_s: float) -> bool:
        """True while the earlier messages have not used up their share of time."""
        return now_s < self._busy_until_s

    def compute_delay_s(self, character_count: int, now_s: float) -> float:
        """Accounts for one message, and returns the time to wait before handling it."""
        cost_s = 1 / MAX_MESSAGES_PER_S + character_count / MAX_CHARACTERS_PER_S
        self._busy_until_s = max(self._busy_until_s, now_s) + cost_s
        return max(0.0, self._busy_until_s - now_s - BURST_S)
