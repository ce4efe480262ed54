"""The public pages that the app and the store listings link to."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from polyvane.auth.sessions import SESSION_LIFETIME
from polyvane.rendering import build_page_response, render_template

router = APIRouter(include_in_schema=False)


def render_legal_page(request: Request, template_name: str) -> HTMLResponse:
    html = render_template(
        template_name, contact_address=request.app.state.contact_address, session_days=SESSION_LIFETIME.days
    )
    return build_page_response(html)


@router.get("/terms")
async def show_terms(request: Request) -> HTMLResponse:
    return render_legal_page(request, "legal/terms.html")


@router.get("/privacy")
async def show_privacy_policy(request: Request) -> HTMLResponse:
    return render_legal_page(request, "legal/privacy.html")


@router.get("/account-deletion")
async def show_account_deletion(request: Request) -> HTMLResponse:
    return render_legal_page(request, "legal/account_deletion.html")
