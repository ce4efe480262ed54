"""What a store has confirmed about one subscription."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from polyvane.billing.tables import Store
from polyvane.errors import PolyvaneError


class InvalidReceiptError(PolyvaneError):
    """The receipt is malformed, forged, unknown to its store, or for another app or product."""


class StoreUnavailableError(PolyvaneError):
    """The store is off, unreachable or refuses our credentials, so the receipt cannot be judged."""


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    store: Store
    purchase_id: str
    product_id: str
    # The `billing_account_token` that the app attached to the purchase.
    account_token: UUID | None
    # The end of access. It is in the past for an expired, pending or refunded purchase.
    expires_at: datetime
    # When the store stated these values.
    verified_at: datetime
    # None when the store stated no renewal status, as in an App Store transaction on its own.
    will_renew: bool | None
    is_test: bool

    # App Store only.
    period_started_at: datetime | None = None
    is_revoked: bool = False

    # Google Play only.
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False
    refresh_at: datetime | None = None
