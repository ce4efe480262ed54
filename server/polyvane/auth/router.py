from http import HTTPStatus

from fastapi import APIRouter, Request

from polyvane.api.dependencies import Now, Transaction
from polyvane.api.errors import ApiError, describe_errors
from polyvane.auth.authorization_codes import redeem_authorization_code
from polyvane.auth.dependencies import SignedInMember
from polyvane.auth.schemas import (
    SignInCallbackRequest,
    SignInStartRequest,
    SignInStartResponse,
    TokenResponse,
)
from polyvane.auth.services import SignIn, TokenKey
from polyvane.auth.sessions import create_session, delete_session
from polyvane.auth.sign_in_requests import SignInRequest, encode_request

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/start")
async def start_sign_in(
    body: SignInStartRequest, request: Request, services: SignIn, token_key: TokenKey, now: Now
) -> SignInStartResponse:
    """Return the URL of the hosted page, which ends by redirecting to `redirectUri` with a code."""
    if not services.redirect_uri_pattern.fullmatch(body.redirect_uri):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_redirect_uri", "redirectUri is not on the allow-list."
        )
    token = encode_request(SignInRequest(body.redirect_uri, body.state, body.code_challenge), token_key, now)
    base_url = (services.public_url or str(request.base_url)).rstrip("/")
    return SignInStartResponse(sign_in_url=f"{base_url}/auth/sign-in?request={token}")


@router.post("/callback", responses=describe_errors(HTTPStatus.UNAUTHORIZED))
async def complete_sign_in(
    body: SignInCallbackRequest, connection: Transaction, token_key: TokenKey, now: Now
) -> TokenResponse:
    """Exchange the redirect's code for a session token. The first sign-in creates the account."""
    user_id = await redeem_authorization_code(connection, body.code, body.code_verifier, now)
    if user_id is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            "invalid_code",
            "The code is unknown, used or expired, or does not match codeVerifier.",
        )
    return TokenResponse(token=await create_session(connection, user_id, token_key, now))


@router.post(
    "/signout", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(HTTPStatus.UNAUTHORIZED)
)
async def sign_out(member: SignedInMember, connection: Transaction) -> None:
    """Revoke this session, and remove its devices with their queued pushes."""
    await delete_session(connection, member.session_id)
