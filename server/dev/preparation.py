"""Creates and migrates the dev database, and keeps demo candles apart from real ones."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, drop_database
from polyvane.errors import PolyvaneError
from polyvane.migrations.runner import migrate_database

DEMO_COMMENT = "Holds Polyvane's demo markets"


def holds_demo_markets(database_url: str) -> bool:
    with psycopg.connect(database_url) as connection:
        comment_row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = current_database()"
        ).fetchone()
    return comment_row == (DEMO_COMMENT,)


def claim_for_demo_markets(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        database_name = connection.info.dbname
        if connection.execute("SELECT 1 FROM assets LIMIT 1").fetchone():
            raise PolyvaneError(
                f"The database {database_name} holds real markets, which the demo ones would overwrite. "
                f"Set POLYVANE_CONFIG, name another database in DATABASE_URL, or run: dropdb {database_name}"
            )
        connection.execute(
            sql.SQL("COMMENT ON DATABASE {} IS {}").format(sql.Identifier(database_name), DEMO_COMMENT)
        )


def prepare_database(database_url: str, *, uses_demo_markets: bool) -> None:
    try:
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        raise PolyvaneError(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}\n{str(error).strip()}\n"
            "Start PostgreSQL 15 or later, or set DATABASE_URL in .env to a role that may create databases."
        ) from None

    is_demo_database = holds_demo_markets(database_url)
    if is_demo_database and not uses_demo_markets:
        print("Replacing the demo database, because POLYVANE_CONFIG defines its own markets.")
        drop_database(database_url)
        create_database_if_missing(database_url)
    migrate_database(database_url)
    if uses_demo_markets and not is_demo_database:
        claim_for_demo_markets(database_url)
