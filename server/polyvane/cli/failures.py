"""The failures that commands report with a message and no traceback."""

from sqlalchemy.exc import DBAPIError

from polyvane.errors import PolyvaneError

EXPECTED_ERRORS = (PolyvaneError, DBAPIError)


def describe_error(error: Exception) -> str:
    if isinstance(error, DBAPIError):
        return f"Cannot use the database at DATABASE_URL: {str(error.orig).strip()}"
    return str(error)
