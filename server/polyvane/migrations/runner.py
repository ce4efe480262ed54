"""Applies the migrations that ship inside the package."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from alembic.util import CommandError
from sqlalchemy.ext.asyncio import AsyncEngine

from polyvane.errors import PolyvaneError

SCRIPT_LOCATION = "polyvane:migrations"


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", SCRIPT_LOCATION)
    return config


def migrate_database(database_url: str) -> None:
    config = create_alembic_config()
    config.attributes["database_url"] = database_url
    try:
        command.upgrade(config, "head")
    except CommandError as error:
        raise PolyvaneError(f"Cannot migrate the schema, which a newer release may own: {error}") from None


async def require_current_schema(engine: AsyncEngine) -> None:
    """Raise unless the database has had every migration that this release knows."""
    async with engine.connect() as connection:
        revision = await connection.run_sync(
            lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
        )
    head_revision = ScriptDirectory.from_config(create_alembic_config()).get_current_head()
    # Revision ids are zero-padded sequence numbers. A later one is a newer release's, during a rollout.
    if (revision or "") < (head_revision or ""):
        raise PolyvaneError(
            f"The database schema has revision={revision}, expected {head_revision}. Run `polyvane migrate`."
        )
