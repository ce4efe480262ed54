from pydantic import Field

from polyvane.api.schemas import WITHOUT_NUL_PATTERN, ApiSchema
from polyvane.push.tables import Platform


class DeviceRegistration(ApiSchema):
    push_token: str = Field(min_length=1, max_length=1024, pattern=WITHOUT_NUL_PATTERN)
    platform: Platform
