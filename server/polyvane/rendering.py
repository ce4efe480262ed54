"""Renders the hosted pages and the mail from `templates/`."""

from collections.abc import Sequence
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

TEMPLATES = Environment(
    loader=PackageLoader("polyvane"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **context: object) -> str:
    return TEMPLATES.get_template(template_name).render(context)


def build_page_response(
    html: str, status: HTTPStatus = HTTPStatus.OK, *, form_targets: Sequence[str] = ("'none'",)
) -> HTMLResponse:
    """Return `html` under a policy that allows no script, no subresource and only `form_targets`."""
    policy = (
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'; "
        f"form-action {' '.join(form_targets)}"
    )
    headers = {
        "Content-Security-Policy": policy,
        "Cache-Control": "no-store",
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }
    return HTMLResponse(html, status, headers)
