from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import Annotated

import structlog
from fastapi import APIRouter, Depends, Request

from polyvane.accounts.router import load_account
from polyvane.accounts.schemas import AccountResponse
from polyvane.accounts.tables import User
from polyvane.api.dependencies import Engine, Now
from polyvane.api.errors import ApiError, describe_errors
from polyvane.auth.dependencies import SignedInMember, build_invalid_token_error
from polyvane.billing.purchase import InvalidReceiptError, StoreUnavailableError
from polyvane.billing.queries import lock_user, store_purchase
from polyvane.billing.renewals import try_acknowledge_purchase
from polyvane.billing.schemas import AppStoreNotification, PurchaseSubmission
from polyvane.billing.stores import Stores

logger = structlog.get_logger(__name__)

router = APIRouter(prefix="/billing", tags=["billing"])


async def get_stores(request: Request) -> Stores:
    stores: Stores = request.app.state.stores
    return stores


ConfiguredStores = Annotated[Stores, Depends(get_stores)]


@contextmanager
def convert_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidReceiptError as error:
        logger.warning("receipt_refused", error=str(error))
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_receipt", str(error)) from None
    except StoreUnavailableError as error:
        logger.error("store_unavailable", error=str(error))
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", str(error)) from None


@router.post("/purchases", responses=describe_errors(HTTPStatus.UNAUTHORIZED, HTTPStatus.CONFLICT))
async def submit_purchase(
    submission: PurchaseSubmission, member: SignedInMember, stores: ConfiguredStores, engine: Engine, now: Now
) -> AccountResponse:
    """Verify a receipt with its store and return the account. An expired or pending one grants nothing."""
    with convert_store_errors():
        purchase = await stores.verify_receipt(submission.store, submission.receipt)
    async with engine.begin() as connection:
        if await lock_user(connection, User.id == member.user_id) is None:
            raise build_invalid_token_error()
        if await store_purchase(connection, purchase, member.user_id) != member.user_id:
            raise ApiError(
                HTTPStatus.CONFLICT,
                "receipt_owned_by_another_account",
                "The purchase belongs to another account.",
            )
        account = await load_account(connection, member.user_id, now)
    if purchase.needs_acknowledgement:
        await try_acknowledge_purchase(stores.get_play_store(), purchase)
    return account


@router.post("/app-store/notifications", status_code=HTTPStatus.NO_CONTENT)
async def receive_app_store_notification(
    notification: AppStoreNotification, stores: ConfiguredStores, engine: Engine
) -> None:
    """Apply an App Store server notification (version 2). A repeated or outdated one changes nothing."""
    with convert_store_errors():
        purchase = stores.get_app_store().verify_notification(notification.signed_payload)
    if purchase is not None:
        async with engine.begin() as connection:
            await store_purchase(connection, purchase)
