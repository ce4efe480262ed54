import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import text

from dev.databases import create_temporary_database
from polyvane.database import create_database_engine
from polyvane.errors import PolyvaneError
from polyvane.migrations.metadata import load_metadata
from polyvane.migrations.runner import migrate_database, require_current_schema


async def test_migrations_produce_the_declared_tables(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), load_metadata()
            )
        )

    assert differences == []


async def test_unmigrated_database_is_refused_with_the_command_to_run():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        async with engine.begin() as connection:
            await connection.execute(text("DROP TABLE alembic_version"))

        with pytest.raises(PolyvaneError, match="polyvane migrate"):
            await require_current_schema(engine)
        await engine.dispose()


async def test_migrating_the_schema_of_a_newer_release_names_its_revision():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        async with engine.begin() as connection:
            await connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))
        await engine.dispose()

        with pytest.raises(PolyvaneError, match=r"newer release.*9999"):
            migrate_database(database_url)
