"""Stands in for the App Store: it accepts the receipts that `dev/billing.fake.ts` issues."""

import re
from datetime import timedelta

from polyvane.billing.purchase import InvalidReceiptError, VerifiedPurchase
from polyvane.billing.tables import Store
from polyvane.clock import Clock

RECEIPT_PATTERN = re.compile(r"demo:(?P<product_id>[^:]+):(?P<purchase_id>.{1,200})")
PRODUCT_PERIODS = {
    "polyvane.plus.monthly": timedelta(days=30),
    "polyvane.plus.yearly": timedelta(days=365),
}


class DemoAppStore:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    def verify_transaction(self, signed_transaction: str) -> VerifiedPurchase:
        """Grant one period of the product, counted from now."""
        match = RECEIPT_PATTERN.fullmatch(signed_transaction)
        if match is None or match["product_id"] not in PRODUCT_PERIODS:
            raise InvalidReceiptError("The receipt is not demo:<productId>:<purchaseId> of a known product.")
        now = self._clock()
        return VerifiedPurchase(
            store=Store.APP_STORE,
            purchase_id=match["purchase_id"],
            product_id=match["product_id"],
            account_token=None,
            expires_at=now + PRODUCT_PERIODS[match["product_id"]],
            verified_at=now,
            will_renew=True,
            is_test=True,
        )

    def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        raise InvalidReceiptError("The demo store sends no notifications.")
