"""The `[[models]]` entries."""

import json

from pydantic import Field, HttpUrl, JsonValue, field_validator

from polyvane.configuration.section import ConfigurationSection, DisplayName

RESERVED_BODY_KEYS = ("model", "messages", "stream")


class ModelConfiguration(ConfigurationSection):
    name: DisplayName
    base_url: HttpUrl
    model_id: str = Field(min_length=1)
    # The pattern refuses a key that was pasted in place of its variable's name, before a message quotes it.
    api_key_env: str | None = Field(default=None, pattern=r"^[A-Z_][A-Z0-9_]*$")
    max_concurrency: int = Field(default=16, ge=1, le=1000)
    timeout_seconds: float = Field(default=120, gt=0, allow_inf_nan=False)
    extra_body: dict[str, JsonValue] = Field(default_factory=dict)

    @field_validator("extra_body")
    @classmethod
    def reject_reserved_keys(cls, extra_body: dict[str, JsonValue]) -> dict[str, JsonValue]:
        for key in RESERVED_BODY_KEYS:
            if key in extra_body:
                raise ValueError(f"the key {key!r} is reserved and cannot be set")
        return extra_body

    @field_validator("extra_body")
    @classmethod
    def require_finite_numbers(cls, extra_body: dict[str, JsonValue]) -> dict[str, JsonValue]:
        # TOML has `inf` and `nan`, and JSON has neither. The ValueError becomes a validation error.
        json.dumps(extra_body, allow_nan=False)
        return extra_body
