"""The parameters that request handlers share."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine


async def get_now(request: Request) -> datetime:
    now: datetime = request.app.state.clock()
    return now


async def get_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.app.state.engine
    return engine


async def get_read_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.app.state.autocommit_engine
    return engine


async def begin_transaction(request: Request) -> AsyncIterator[AsyncConnection]:
    async with request.app.state.engine.begin() as connection:
        yield connection


async def open_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    async with request.app.state.autocommit_engine.connect() as connection:
        yield connection


Now = Annotated[datetime, Depends(get_now)]

# For a handler that commits more than once, or calls another service between its queries.
Engine = Annotated[AsyncEngine, Depends(get_engine)]

# For a handler that waits for the search index, and must hold no connection meanwhile.
ReadEngine = Annotated[AsyncEngine, Depends(get_read_engine)]

# The "function" scope commits before the response is sent, so a failed commit is never reported as success.
Transaction = Annotated[AsyncConnection, Depends(begin_transaction, scope="function")]

# Saves the BEGIN and ROLLBACK round trips. List it after the viewer, whose query needs its own connection.
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
