"""`polyvane migrate`."""

from polyvane.cli.output import print_text
from polyvane.logs import configure_logging
from polyvane.migrations.runner import migrate_database
from polyvane.settings import DatabaseSettings, load_settings


def migrate() -> None:
    """Bring the database schema up to date."""
    configure_logging()
    migrate_database(load_settings(DatabaseSettings).database_url)
    print_text("The database schema is up to date.")
