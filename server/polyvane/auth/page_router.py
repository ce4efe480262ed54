"""The hosted sign-in page. Its forms carry the email address, so it needs no cookie and stores none."""

import math
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

import structlog
from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse

from polyvane.api.dependencies import Engine, Now
from polyvane.auth.authorization_codes import create_authorization_code
from polyvane.auth.codes import CodeCheck, parse_code, redeem_code, send_code
from polyvane.auth.identity import compute_code_hash, compute_user_id, normalize_address
from polyvane.auth.mail import MailUnavailableError, RecipientRefusedError
from polyvane.auth.mail_limits import MailLimitError
from polyvane.auth.pages import InvalidSignInLinkError, Notice, SignInPage, SignInPageRoute
from polyvane.auth.services import SignIn, TokenKey
from polyvane.auth.sign_in_requests import decode_request

logger = structlog.get_logger(__name__)

router = APIRouter(prefix="/auth", route_class=SignInPageRoute, include_in_schema=False)

INVALID_ADDRESS = Notice("invalid_address", HTTPStatus.UNPROCESSABLE_ENTITY)
INCOMPLETE_CODE = Notice("incomplete_code", HTTPStatus.UNPROCESSABLE_ENTITY)
CODE_NOTICES = {
    CodeCheck.WRONG: Notice("wrong_code", HTTPStatus.UNPROCESSABLE_ENTITY),
    CodeCheck.EXPIRED: Notice("expired_code", HTTPStatus.UNPROCESSABLE_ENTITY),
    CodeCheck.TOO_MANY_TRIES: Notice("too_many_tries", HTTPStatus.TOO_MANY_REQUESTS),
}


async def get_page(
    token_key: TokenKey, now: Now, request_token: Annotated[str, Query(alias="request")] = ""
) -> SignInPage:
    sign_in_request = decode_request(request_token, token_key, now)
    if sign_in_request is None:
        raise InvalidSignInLinkError
    return SignInPage(request_token, sign_in_request)


Page = Annotated[SignInPage, Depends(get_page)]
FormField = Annotated[str, Form()]


@router.get("/sign-in")
async def show_email_form(page: Page) -> Response:
    return page.render_email_form()


@router.post("/sign-in")
async def submit_email(
    request: Request,
    page: Page,
    services: SignIn,
    engine: Engine,
    now: Now,
    email: FormField = "",
    resend: FormField = "",
) -> Response:
    address = normalize_address(email)
    if address is None:
        return page.render_email_form(email, INVALID_ADDRESS)
    # After a failed resend the earlier code still works, so its form stays.
    render_current_form = page.render_code_form if resend else page.render_email_form
    try:
        await send_code(
            engine,
            services,
            address=address,
            client_host=request.client.host if request.client else "",
            code_challenge=page.request.code_challenge,
            now=now,
        )
    except MailLimitError as error:
        wait_minutes = math.ceil(error.retry_after.total_seconds() / 60)
        return render_current_form(
            email, Notice("too_many_mails", HTTPStatus.TOO_MANY_REQUESTS, wait_minutes)
        )
    except MailUnavailableError as error:
        logger.error("mail_unavailable", error=str(error))
        return render_current_form(email, Notice("mail_unavailable", HTTPStatus.SERVICE_UNAVAILABLE))
    except RecipientRefusedError as error:
        logger.warning("mail_recipient_refused", error=str(error))
        return page.render_email_form(email, Notice("refused_address", HTTPStatus.UNPROCESSABLE_ENTITY))
    return page.render_code_form(address, Notice("resent", HTTPStatus.OK) if resend else None)


@router.post("/verify")
async def submit_code(
    page: Page, services: SignIn, engine: Engine, now: Now, email: FormField = "", code: FormField = ""
) -> Response:
    address = normalize_address(email)
    if address is None:
        return page.render_email_form(email, INVALID_ADDRESS)
    digits = parse_code(code)
    if digits is None:
        return page.render_code_form(address, INCOMPLETE_CODE)

    code_challenge = page.request.code_challenge
    user_id = compute_user_id(services.email_hash_key, address)
    code_hash = compute_code_hash(services.email_hash_key, code_challenge, digits)
    async with engine.begin() as connection:
        check = await redeem_code(
            connection, user_id=user_id, code_challenge=code_challenge, code_hash=code_hash, now=now
        )
        if check is not CodeCheck.CORRECT:
            return page.render_code_form(address, CODE_NOTICES[check])
        authorization_code = await create_authorization_code(connection, user_id, code_challenge, now)
    query = urlencode({"code": authorization_code, "state": page.request.state})
    return RedirectResponse(f"{page.request.redirect_uri}?{query}", HTTPStatus.SEE_OTHER)
