from pydantic import Field

from polyvane.api.schemas import ApiSchema
from polyvane.push.tables import Platform

PRINTABLE_ASCII_PATTERN = r"^[!-~]+$"


class DeviceRegistration(ApiSchema):
    push_token: str = Field(max_length=1024, pattern=PRINTABLE_ASCII_PATTERN)
    platform: Platform
