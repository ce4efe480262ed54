from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.exc import IntegrityError

from polyvane.api.dependencies import Now, Transaction
from polyvane.api.errors import ApiError
from polyvane.auth.dependencies import SignedInMember
from polyvane.push.devices import store_device
from polyvane.push.schemas import DeviceRegistration

router = APIRouter(tags=["push"])


@router.put("/devices", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    registration: DeviceRegistration, member: SignedInMember, connection: Transaction, now: Now
) -> None:
    """Register a push token for this session. A token belongs to the last user who registered it."""
    try:
        await store_device(connection, member, registration.push_token, registration.platform, now)
    except IntegrityError:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "invalid_token", "The session was revoked during the request."
        ) from None
