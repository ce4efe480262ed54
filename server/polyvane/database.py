"""The SQLAlchemy engine and the declarative base of every table."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import ARRAY, URL, BindParameter, DateTime, Double, Enum, MetaData, Text, literal, make_url
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from polyvane.errors import PolyvaneError

# The database is unreachable or refuses work, or no pooled connection became free. A retry can succeed.
DATABASE_OUTAGE_ERRORS = (sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError)

# libpq options, which the URL's own override.
DEFAULT_CONNECTION_OPTIONS = {
    # psycopg would return bytes from a SQL_ASCII database, which `initdb` creates in the C locale.
    "client_encoding": "utf8",
    "connect_timeout": "5",
    # A connection to a host that stopped responding fails after a minute, not after 2 hours.
    "keepalives_idle": "30",
    "keepalives_interval": "10",
    "tcp_user_timeout": "60000",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def bind_text_array(values: Iterable[str]) -> BindParameter[Sequence[str]]:
    """Bind `values` as one parameter. `in_` binds one each, and a statement can have only 65,535."""
    return literal(list(values), ARRAY(Text))


def parse_database_url(database_url: str) -> URL:
    """Parse a `postgresql://` or `postgres://` URL, with its libpq options intact."""
    try:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        # Validates the `host` and `port` options.
        url.get_dialect()().create_connect_args(url)
    except (sqlalchemy_errors.ArgumentError, ValueError):
        url = None
    # The parser's and the resolver's errors would quote the part of a password that they took for an address.
    if url is None or "@" in (url.host or ""):
        raise PolyvaneError(
            "DATABASE_URL must have the form postgresql://user:password@host:port/database, "
            "with special characters in the password percent-encoded"
        )
    return url.set(query={**DEFAULT_CONNECTION_OPTIONS, **url.query})


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=20,
        # An overflow connection would be opened and closed again on every burst of requests.
        max_overflow=0,
        # Replaces the connections that a database restart closed.
        pool_pre_ping=True,
        # Error messages reach the logs, and parameters include push tokens and account ids.
        hide_parameters=True,
    )
