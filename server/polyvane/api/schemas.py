"""The base class and field types of every request and response body."""

from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store or compare text that contains NUL.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"

Identifier = Annotated[str, StringConstraints(min_length=1, max_length=100, pattern=WITHOUT_NUL_PATTERN)]

# A numeric primary key, which JSON carries as text.
RowId = Annotated[str, BeforeValidator(str)]


class ApiSchema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ApiSchema):
    code: str
    detail: str
