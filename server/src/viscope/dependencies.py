from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from viscope.context import Context


async def open_session(context: Context) -> AsyncIterator[Session]:
    # Requests queue here, on the event loop. If they waited for a pooled connection instead,
    # they would occupy the worker threads that the connections' holders need in order to finish.
    async with (
        context.session_semaphore,
        contextmanager_in_threadpool(context.session_factory.begin()) as session,
    ):
        yield session


async def read_body(request: Request) -> bytes:
    return await request.body()


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
# Must be a route's first dependency, so that a slow sender holds no database connection.
RequestBody = Annotated[bytes, Depends(read_body)]
