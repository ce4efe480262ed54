"""Identifies the caller from the bearer token alone."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from polyvane.api.errors import ApiError
from polyvane.auth.sessions import Member, find_member
from polyvane.billing.entitlement import Tier

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def build_invalid_token_error() -> ApiError:
    return ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", "The token is invalid, expired or revoked.")


async def get_viewer(request: Request, credentials: BearerCredentials) -> Member | None:
    """Return None for a guest. An invalid token is refused, on public routes too."""
    if credentials is None:
        return None
    state = request.app.state
    async with state.autocommit_engine.connect() as connection:
        member = await find_member(connection, credentials.credentials, state.token_key, state.clock())
    if member is None:
        raise build_invalid_token_error()
    return member


Viewer = Annotated[Member | None, Depends(get_viewer)]


async def get_member(viewer: Viewer) -> Member:
    if viewer is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "sign_in_required", "This route needs a bearer token.")
    return viewer


SignedInMember = Annotated[Member, Depends(get_member)]


def get_tier(viewer: Member | None) -> Tier:
    return viewer.tier if viewer else Tier.FREE


async def require_subscriber(viewer: Viewer) -> None:
    if get_tier(viewer) is not Tier.SUBSCRIBER:
        raise ApiError(HTTPStatus.FORBIDDEN, "subscription_required", "This route is for subscribers.")
