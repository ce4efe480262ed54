"""Renders the hosted sign-in page in each of its states."""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from urllib.parse import urlsplit

import structlog
from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute

from polyvane.auth.codes import CODE_LENGTH, CODE_LIFETIME
from polyvane.auth.sign_in_requests import SignInRequest
from polyvane.database import DATABASE_OUTAGE_ERRORS
from polyvane.rendering import build_page_response, render_template

logger = structlog.get_logger(__name__)


class InvalidSignInLinkError(Exception):
    """The page's request token is missing, forged or expired."""


@dataclass(frozen=True)
class Notice:
    """An outcome to show. `name` selects its text in `sign_in/notice.html`."""

    name: str
    status: HTTPStatus
    wait_minutes: int = 0


@dataclass(frozen=True)
class SignInPage:
    request_token: str
    request: SignInRequest

    def render_email_form(self, email: str = "", notice: Notice | None = None) -> HTMLResponse:
        return self._render("sign_in/email.html", email, notice)

    def render_code_form(self, email: str, notice: Notice | None = None) -> HTMLResponse:
        return self._render("sign_in/code.html", email, notice)

    def _render(self, template_name: str, email: str, notice: Notice | None) -> HTMLResponse:
        html = render_template(
            template_name,
            request_token=self.request_token,
            email=email,
            notice=notice,
            code_length=CODE_LENGTH,
            lifetime_minutes=CODE_LIFETIME.seconds // 60,
        )
        # Browsers apply `form-action` to the redirect that follows a POST as well.
        redirect_scheme = f"{urlsplit(self.request.redirect_uri).scheme}:"
        status = notice.status if notice else HTTPStatus.OK
        return build_page_response(html, status, form_targets=["'self'", redirect_scheme])


def render_unavailable_page() -> HTMLResponse:
    return build_page_response(render_template("sign_in/unavailable.html"), HTTPStatus.SERVICE_UNAVAILABLE)


class SignInPageRoute(APIRoute):
    """Answers a failure with a page, because a person reads the response and not the app."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_or_render_error(request: Request) -> Response:
            try:
                return await handle_request(request)
            except InvalidSignInLinkError:
                return build_page_response(render_template("sign_in/expired.html"), HTTPStatus.BAD_REQUEST)
            except DATABASE_OUTAGE_ERRORS as error:
                logger.error("database_unavailable", error=str(error))
                return render_unavailable_page()

        return handle_request_or_render_error
