"""Identifies the caller from the bearer token alone."""

from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from polyvane.api.errors import ApiError
from polyvane.auth.sessions import Member, find_member
from polyvane.billing.entitlement import Tier

read_credentials = HTTPBearer(auto_error=False)

# A parameter of this type makes the OpenAPI file declare the token as required. `get_viewer` verifies it.
RequiredToken = Annotated[HTTPAuthorizationCredentials | None, Depends(read_credentials)]


def build_invalid_token_error() -> ApiError:
    return ApiError(HTTPStatus.UNAUTHORIZED, "invalid_token", "The token is invalid, expired or revoked.")


async def get_viewer(request: Request) -> Member | None:
    """Return None for a guest. An invalid token is refused, on public routes too."""
    credentials = await read_credentials(request)
    if credentials is None:
        return None
    state = request.app.state
    async with state.autocommit_engine.connect() as connection:
        member = await find_member(connection, credentials.credentials, state.token_key, state.clock())
    if member is None:
        raise build_invalid_token_error()
    return member


Viewer = Annotated[Member | None, Depends(get_viewer)]


async def get_member(viewer: Viewer, _token: RequiredToken) -> Member:
    if viewer is None:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "sign_in_required", "This route needs a bearer token.")
    return viewer


SignedInMember = Annotated[Member, Depends(get_member)]


def get_tier(viewer: Member | None) -> Tier:
    return viewer.tier if viewer else Tier.FREE


async def require_subscriber(viewer: Viewer, _token: RequiredToken) -> None:
    if get_tier(viewer) is not Tier.SUBSCRIBER:
        raise ApiError(HTTPStatus.FORBIDDEN, "subscription_required", "This route is for subscribers.")
