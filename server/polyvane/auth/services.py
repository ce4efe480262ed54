"""What an entry point supplies for sign-in."""

import re
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from polyvane.auth.mail import Mailer

APP_REDIRECT_URI_PATTERN = re.compile(re.escape("polyvane://auth/callback"))


@dataclass(frozen=True)
class SignInServices:
    mailer: Mailer
    email_hash_key: str = field(repr=False)
    # The base of the sign-in page's URL. None takes it from each request.
    public_url: str | None
    # The allow-list: a redirect URI must match it in full.
    redirect_uri_pattern: re.Pattern[str] = APP_REDIRECT_URI_PATTERN


async def get_sign_in_services(request: Request) -> SignInServices:
    services: SignInServices = request.app.state.sign_in
    return services


async def get_token_key(request: Request) -> str:
    token_key: str = request.app.state.token_key
    return token_key


SignIn = Annotated[SignInServices, Depends(get_sign_in_services)]
TokenKey = Annotated[str, Depends(get_token_key)]
