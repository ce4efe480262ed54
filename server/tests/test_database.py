from uuid import uuid4

import pytest
from psycopg import sql
from sqlalchemy import literal, select

from dev.databases import connect_to_maintenance_database, drop_database, replace_database_name
from polyvane.database import create_database_engine, parse_database_url
from polyvane.errors import PolyvaneError


@pytest.fixture
async def sql_ascii_engine(database_url):
    name = f"polyvane_temporary_{uuid4().hex[:12]}"
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'")
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(name)))
    url = replace_database_name(database_url, name)
    engine = create_database_engine(url)
    yield engine
    await engine.dispose()
    drop_database(url)


@pytest.mark.parametrize(
    "malformed_url",
    [
        "postgresql://polyvane:secret/polyvane",
        "postgresql://polyvane:top@secret@127.0.0.1/polyvane",
        "postgresql://polyvane:secret@127.0.0.1:port/polyvane",
        "postgresql://polyvane:secret@127.0.0.1/polyvane?port=abc",
    ],
)
def test_malformed_url_is_refused_without_its_password(malformed_url):
    with pytest.raises(PolyvaneError, match="DATABASE_URL") as error_info:
        parse_database_url(malformed_url)

    assert "secret" not in str(error_info.value)


async def test_connection_has_timeouts_for_a_host_that_stops_responding(engine):
    async with engine.connect() as connection:
        options = (await connection.get_raw_connection()).driver_connection.info.get_parameters()

    assert options.keys() >= {"connect_timeout", "keepalives_idle", "tcp_user_timeout"}


def test_option_in_the_url_overrides_its_default():
    url = parse_database_url("postgres://127.0.0.1/polyvane?connect_timeout=30")

    assert url.query["connect_timeout"] == "30"


async def test_sql_ascii_database_returns_korean_text(sql_ascii_engine):
    async with sql_ascii_engine.connect() as connection:
        assert await connection.scalar(select(literal("삼성전자"))) == "삼성전자"
