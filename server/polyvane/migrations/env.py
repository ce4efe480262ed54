"""The script that Alembic runs. `polyvane.migrations.runner` and the `alembic` command both use it."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from polyvane.database import parse_database_url
from polyvane.migrations.metadata import load_metadata

# Any number that no other advisory lock uses.
MIGRATION_LOCK_ID = 7_001

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(parse_database_url(database_url), poolclass=NullPool).begin() as connection:
    # Serialises the migrations of replicas that start at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
