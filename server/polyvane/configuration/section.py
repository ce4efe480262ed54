"""The base class and field types of the configuration's tables."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, ValidationInfo


class ConfigurationSection(BaseModel):
    """An unknown key is an error, so that a misspelt option never goes unnoticed."""

    model_config = ConfigDict(extra="forbid", frozen=True)


def resolve_path(path: Path, info: ValidationInfo) -> Path:
    """Resolve `path` against the directory of the configuration file being loaded."""
    base_directory: Path = info.context["base_directory"] if info.context else Path()
    return base_directory / path


def reject_control_characters(text: str) -> str:
    if any(character < " " for character in text):
        raise ValueError("must not contain control characters")
    return text


ResolvedPath = Annotated[Path, AfterValidator(resolve_path)]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=60),
    AfterValidator(reject_control_characters),
]
