"""The environment variables."""

from pathlib import Path
from typing import TypeVar

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from polyvane.errors import PolyvaneError, describe_validation_error


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    configuration_path: Path = Field(validation_alias="POLYVANE_CONFIG")


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment. An error names each variable but never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        raise PolyvaneError(f"Invalid environment:\n{describe_validation_error(error)}") from None
