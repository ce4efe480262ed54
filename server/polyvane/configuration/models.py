"""The `[[models]]` entries."""

from pydantic import Field, HttpUrl, JsonValue

from polyvane.configuration.section import ConfigurationSection, DisplayName


class ModelConfiguration(ConfigurationSection):
    name: DisplayName
    base_url: HttpUrl
    model_id: str = Field(min_length=1)
    api_key_env: str | None = None
    max_concurrency: int = Field(default=16, ge=1, le=1000)
    timeout_seconds: float = Field(default=120, gt=0)
    extra_body: dict[str, JsonValue] = Field(default_factory=dict)
