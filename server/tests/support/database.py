"""One migrated database per test run, emptied after each test."""

import pytest

from dev.databases import create_temporary_database
from polyvane.database import create_database_engine
from polyvane.migrations.metadata import load_metadata
from tests.support.clock import FakeClock
from tests.support.factory import Factory


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    yield shared_engine
    async with shared_engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def factory(engine, clock):
    return Factory(engine, clock)
