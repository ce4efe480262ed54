from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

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
