import asyncio
from contextlib import asynccontextmanager

import pytest

from polyvane.markets.revisions import RevisionReader


class PausingEngine:
    """Holds back the result of each query until `resume_event` is set."""

    def __init__(self, engine):
        self.engine = engine
        self.query_count = 0
        self.pause_event = asyncio.Event()
        self.resume_event = asyncio.Event()

    @asynccontextmanager
    async def connect(self):
        self.query_count += 1
        async with self.engine.connect() as connection:
            yield connection
        self.pause_event.set()
        await self.resume_event.wait()


@pytest.fixture
def reader():
    return RevisionReader()


@pytest.fixture
def pausing_engine(engine):
    return PausingEngine(engine)


@pytest.fixture
async def first_call(reader, pausing_engine):
    """A call whose query has run and not yet returned."""
    task = asyncio.create_task(reader.load_revision(pausing_engine))
    await pausing_engine.pause_event.wait()
    return task


async def start_calls(reader, engine, call_count):
    tasks = [asyncio.create_task(reader.load_revision(engine)) for _ in range(call_count)]
    await asyncio.sleep(0)
    return tasks


async def test_call_during_a_query_sees_a_commit_that_the_query_missed(
    reader, pausing_engine, first_call, factory
):
    await factory.create_market(revision=7)
    [second_call] = await start_calls(reader, pausing_engine, 1)

    pausing_engine.resume_event.set()

    assert [await first_call, await second_call] == [0, 7]


async def test_calls_during_a_query_share_the_next_one(reader, pausing_engine, first_call):
    later_calls = await start_calls(reader, pausing_engine, 10)

    pausing_engine.resume_event.set()
    await asyncio.gather(first_call, *later_calls)

    assert pausing_engine.query_count == 2


async def test_cancelled_call_does_not_fail_the_next(reader, pausing_engine, first_call):
    [second_call] = await start_calls(reader, pausing_engine, 1)

    first_call.cancel()
    pausing_engine.resume_event.set()

    assert await second_call == 0
