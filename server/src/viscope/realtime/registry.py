import asyncio
from collections.abc import Collection, Sequence
from contextlib import suppress
from functools import partial
from uuid import UUID, uuid4

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.auth.models import AuthSession
from viscope.realtime.connection import (
    AccountCredential,
    CloseCode,
    Connection,
    PairingCredential,
    Subscription,
)
from viscope.realtime.database_runner import DatabaseRunner
from viscope.realtime.presence import PresenceEntry, store_presences
from viscope.rooms.pausing import update_host_pauses

SYNCHRONIZATION_INTERVAL_S = 10.0
# Lets the joins of a whole class share a few transactions.
MIN_SYNCHRONIZATION_GAP_S = 0.1
# Each connection holds buffers. All phones of a class may share one pairing token.
MAX_CONNECTIONS_PER_CREDENTIAL = 100

logger = structlog.get_logger()


class ConnectionRegistry:
    """This process's connections, kept in step with the database by one task.

    Each pass stores their presence, notes that their hosts are connected, and closes those that
    were signed out. A pass writes the whole state, so the next one repairs a failed one.
    """

    def __init__(self, database: DatabaseRunner) -> None:
        self.connections: set[Connection] = set()
        self._database = database
        self._process_id = uuid4()
        self._is_outdated = asyncio.Event()

    def has_capacity(self, credential: AccountCredential | PairingCredential) -> bool:
        connection_count = sum(other.credential == credential for other in self.connections)
        return connection_count < MAX_CONNECTIONS_PER_CREDENTIAL

    def request_synchronization(self) -> None:
        self._is_outdated.set()

    async def run(self) -> None:
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._is_outdated.wait(), SYNCHRONIZATION_INTERVAL_S)
            self._is_outdated.clear()
            try:
                await self._synchronize_connections()
            except Exception:
                logger.exception("connection_synchronization_failed")
            await asyncio.sleep(MIN_SYNCHRONIZATION_GAP_S)

    async def _synchronize_connections(self) -> None:
        session_ids = {
            connection: connection.credential.session_id
            for connection in self.connections
            if isinstance(connection.credential, AccountCredential)
        }
        entries = [
            _describe_presence(subscription)
            for connection in self.connections
            for subscription in connection.subscriptions.values()
            if subscription.state is not None
        ]
        active_session_ids = await self._database.run(
            partial(self._store_state, entries=entries, session_ids=session_ids.values())
        )
        for connection, session_id in session_ids.items():
            if session_id not in active_session_ids:
                connection.close(CloseCode.UNAUTHORIZED)

    def _store_state(
        self, session: Session, entries: Sequence[PresenceEntry], session_ids: Collection[UUID]
    ) -> Collection[UUID]:
        """Returns those of `session_ids` that are still signed in."""
        query = select(AuthSession.id, AuthSession.user_id).where(
            AuthSession.id.in_(list(session_ids))
        )
        user_ids_by_session = dict(session.execute(query).all())
        store_presences(session, self._process_id, entries)
        update_host_pauses(session, set(user_ids_by_session.values()))
        return user_ids_by_session.keys()


def _describe_presence(subscription: Subscription) -> PresenceEntry:
    sender = subscription.connection.sender
    return PresenceEntry(
        channel_id=subscription.channel_id,
        subscription_id=subscription.id,
        user_id=sender.user_id,
        device_id=sender.device_id,
        display_name=sender.display_name,
        receives_frames=subscription.receives_frames,
    )
