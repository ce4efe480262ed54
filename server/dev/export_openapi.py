"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.application import create_dev_services
from dev.databases import DEFAULT_DATABASE_URL
from dev.mail import ConsoleMailer
from polyvane.api.application import create_app
from polyvane.database import create_database_engine

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    # An engine connects only on its first query, so this needs no database.
    services = create_dev_services(create_database_engine(DEFAULT_DATABASE_URL), [], ConsoleMailer())
    OPENAPI_PATH.write_text(json.dumps(create_app(services).openapi(), indent=2) + "\n")


if __name__ == "__main__":
    export_openapi()
