from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from polyvane.api.schemas import ApiSchema
from polyvane.billing.entitlement import Tier
from polyvane.billing.tables import Store


class SubscriptionResponse(ApiSchema):
    store: Store
    product_id: str
    expires_at: datetime
    will_renew: bool


class AccountResponse(ApiSchema):
    id: str
    created_at: datetime
    disclaimer_accepted_at: datetime | None
    tier: Tier
    push_enabled: bool
    digest_enabled: bool
    billing_account_token: UUID = Field(description="The app attaches it to a store purchase.")
    subscription: SubscriptionResponse | None = Field(description="Null unless the tier is subscriber.")


class AccountUpdate(ApiSchema):
    """An absent or null field stays as it is."""

    disclaimer_accepted_at: AwareDatetime | None = None
    push_enabled: bool | None = None
    digest_enabled: bool | None = None

    @field_validator("disclaimer_accepted_at")
    @classmethod
    def require_plausible_year(cls, accepted_at: datetime | None) -> datetime | None:
        # Near the years 1 and 9999, a UTC offset moves the value outside the range of `datetime`.
        if accepted_at and not 1970 <= accepted_at.year <= 9000:
            raise ValueError("the year must be from 1970 to 9000")
        return accepted_at and accepted_at.astimezone(UTC)
