from pydantic import Field

from polyvane.api.schemas import WITHOUT_NUL_PATTERN, ApiSchema
from polyvane.billing.tables import Store


class PurchaseSubmission(ApiSchema):
    store: Store
    receipt: str = Field(
        min_length=1,
        pattern=WITHOUT_NUL_PATTERN,
        description="The App Store's signed transaction or Google Play's purchase token.",
    )


class AppStoreNotification(ApiSchema):
    signed_payload: str
