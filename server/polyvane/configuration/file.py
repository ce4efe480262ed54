"""The TOML file that `POLYVANE_CONFIG` names."""

import tomllib
from collections import Counter
from collections.abc import Iterable
from pathlib import Path
from typing import TypeVar

from pydantic import Field, ValidationError, field_validator

from polyvane.configuration.billing import BillingConfiguration
from polyvane.configuration.markets import MarketConfiguration
from polyvane.configuration.models import ModelConfiguration
from polyvane.configuration.push import PushConfiguration
from polyvane.configuration.section import ConfigurationSection
from polyvane.errors import PolyvaneError, describe_validation_error


def require_unique(key: str, values: Iterable[str]) -> None:
    for value, count in Counter(values).items():
        if count > 1:
            raise ValueError(f"{key}={value!r} appears {count} times and must be unique")


class Configuration(ConfigurationSection):
    models: list[ModelConfiguration] = Field(min_length=2)
    markets: list[MarketConfiguration] = Field(min_length=1)
    push: PushConfiguration = PushConfiguration()
    billing: BillingConfiguration = BillingConfiguration()

    @field_validator("models")
    @classmethod
    def require_unique_model_names(cls, models: list[ModelConfiguration]) -> list[ModelConfiguration]:
        require_unique("name", (model.name for model in models))
        return models

    @field_validator("markets")
    @classmethod
    def require_unique_market_ids(cls, markets: list[MarketConfiguration]) -> list[MarketConfiguration]:
        require_unique("id", (market.id for market in markets))
        return markets

    def get_market(self, market_id: str) -> MarketConfiguration:
        for market in self.markets:
            if market.id == market_id:
                return market
        configured_ids = ", ".join(market.id for market in self.markets)
        raise PolyvaneError(f"Unknown market_id={market_id!r}; the configuration has: {configured_ids}")


SchemaType = TypeVar("SchemaType", bound=ConfigurationSection)


def load_configuration_file(path: Path, schema: type[SchemaType]) -> SchemaType:
    """Parse and validate the file at `path`. Relative paths in it resolve against its directory."""
    try:
        document = tomllib.loads(path.read_text(encoding="utf-8-sig"))
        return schema.model_validate(document, context={"base_directory": path.resolve().parent})
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise PolyvaneError(f"Cannot read the configuration file {path}: {error}") from None
    except ValidationError as error:
        raise PolyvaneError(f"Invalid configuration in {path}:\n{describe_validation_error(error)}") from None


def load_configuration(path: Path) -> Configuration:
    return load_configuration_file(path, Configuration)
