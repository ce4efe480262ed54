"""A started sign-in. It travels through the pages as a signed token, so starting one stores nothing."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt

from polyvane.auth.sessions import load_signing_key

REQUEST_LIFETIME = timedelta(hours=1)
# Keeps request tokens and session tokens apart, although one key signs both.
AUDIENCE = "sign-in"


@dataclass(frozen=True)
class SignInRequest:
    redirect_uri: str
    state: str
    code_challenge: str


def encode_request(request: SignInRequest, token_key: str, now: datetime) -> str:
    claims = {
        "aud": AUDIENCE,
        "exp": now + REQUEST_LIFETIME,
        "redirect_uri": request.redirect_uri,
        "state": request.state,
        "code_challenge": request.code_challenge,
    }
    return jwt.encode(claims, load_signing_key(token_key))


def decode_request(token: str, token_key: str, now: datetime) -> SignInRequest | None:
    """Return None when `token` is malformed, forged or expired."""
    try:
        # The expiry is checked against `now`; PyJWT would use the system clock.
        claims = jwt.decode(
            token, load_signing_key(token_key), audience=AUDIENCE, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        return None
    if claims["exp"] <= now.timestamp():
        return None
    return SignInRequest(claims["redirect_uri"], claims["state"], claims["code_challenge"])
