"""The base class of the JSON objects that the stores send."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class StorePayload(BaseModel):
    """Unknown fields are ignored. A datetime is read from epoch milliseconds or from RFC 3339 text."""

    model_config = ConfigDict(alias_generator=to_camel, val_temporal_unit="milliseconds")
