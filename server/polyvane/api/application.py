"""Assembles the HTTP API from its routers and the services that an entry point passes in."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from http import HTTPStatus
from importlib.metadata import version

from fastapi import Depends, FastAPI
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.middleware.gzip import GZipMiddleware

from polyvane.accounts.router import router as accounts_router
from polyvane.alerts.router import router as alerts_router
from polyvane.api.body_limit import BodyLimitMiddleware
from polyvane.api.errors import add_error_handlers, describe_errors
from polyvane.api.health import router as health_router
from polyvane.api.request_timeout import RequestTimeoutMiddleware
from polyvane.api.response_cache import ResponseCache
from polyvane.assets.router import router as assets_router
from polyvane.auth.dependencies import get_viewer
from polyvane.auth.page_router import router as sign_in_page_router
from polyvane.auth.router import router as auth_router
from polyvane.auth.services import SignInServices
from polyvane.billing.router import router as billing_router
from polyvane.billing.stores import Stores
from polyvane.clock import Clock
from polyvane.legal.router import router as legal_router
from polyvane.markets.router import router as markets_router
from polyvane.push.router import router as push_router
from polyvane.search.catalog import SearchCatalog
from polyvane.search.router import router as search_router
from polyvane.watchlist.router import router as watchlist_router


@dataclass(frozen=True)
class ApiServices:
    engine: AsyncEngine
    clock: Clock
    token_key: str = field(repr=False)
    # The configured order, which is the order of an asset's opinions.
    model_names: Sequence[str]
    sign_in: SignInServices
    stores: Stores
    # The email address that the Terms and Privacy pages give.
    contact_address: str


def create_app(services: ApiServices) -> FastAPI:
    app = FastAPI(
        title="Polyvane API",
        version=version("polyvane"),
        description="The market, asset and search routes serve guests, and also accept a bearer token.",
        responses=describe_errors(
            HTTPStatus.BAD_REQUEST,
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            HTTPStatus.UNPROCESSABLE_ENTITY,
            HTTPStatus.SERVICE_UNAVAILABLE,
        ),
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages would load their scripts from a third party.
        docs=None,
    )
    app.state.engine = services.engine
    app.state.autocommit_engine = services.engine.execution_options(isolation_level="AUTOCOMMIT")
    app.state.clock = services.clock
    app.state.token_key = services.token_key
    app.state.model_names = services.model_names
    app.state.sign_in = services.sign_in
    app.state.stores = services.stores
    app.state.contact_address = services.contact_address
    app.state.response_cache = ResponseCache()
    app.state.search_catalog = SearchCatalog()

    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestTimeoutMiddleware)
    # The default level, 9, costs a tenth of a watchlist request.
    app.add_middleware(GZipMiddleware, compresslevel=1)

    app.include_router(health_router)
    for router in (
        assets_router,
        markets_router,
        search_router,
        watchlist_router,
        alerts_router,
        push_router,
        accounts_router,
    ):
        app.include_router(
            router, dependencies=[Depends(get_viewer)], responses=describe_errors(HTTPStatus.UNAUTHORIZED)
        )
    for router in (auth_router, sign_in_page_router, billing_router, legal_router):
        app.include_router(router)
    return app
