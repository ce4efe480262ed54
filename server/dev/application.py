"""The real API with the stand-ins passed in, plus the routes behind the app's dev menu."""

import asyncio
import re
from collections.abc import Sequence
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, FastAPI
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.middleware.cors import CORSMiddleware

from dev.accounts import DEMO_USER_IDS, create_demo_account
from dev.environment import DevEnvironment
from dev.history import run_next_trading_day
from dev.mail import ConsoleMailer
from dev.push import InMemoryPushSender
from dev.store import DemoAppStore
from polyvane.alerts.tables import AlertRecord
from polyvane.api.application import ApiServices, create_app
from polyvane.api.errors import ApiError
from polyvane.auth.dependencies import Viewer
from polyvane.auth.services import SignInServices
from polyvane.auth.sessions import Member, create_session
from polyvane.billing.entitlement import Tier
from polyvane.billing.stores import Stores
from polyvane.clock import get_utc_now
from polyvane.push.delivery import deliver_due_pushes
from polyvane.push.tables import Platform

TOKEN_KEY = "development-only-token-key-0123456789"
EMAIL_HASH_KEY = "development-only-email-hash-key-01234"
# A development build, Expo Go and the browser preview.
REDIRECT_URI_PATTERN = re.compile(r"(polyvane://|exp://[\w.:-]+/--/|http://[\w.:-]+/)auth/callback")


def create_dev_services(
    engine: AsyncEngine, model_names: Sequence[str], mailer: ConsoleMailer
) -> ApiServices:
    return ApiServices(
        engine=engine,
        clock=get_utc_now,
        token_key=TOKEN_KEY,
        model_names=model_names,
        sign_in=SignInServices(
            mailer, EMAIL_HASH_KEY, public_url=None, redirect_uri_pattern=REDIRECT_URI_PATTERN
        ),
        stores=Stores(app_store=DemoAppStore(get_utc_now)),
        contact_address="support@example.com",
    )


async def count_alerts(engine: AsyncEngine, viewer: Member | None) -> int:
    if viewer is None:
        return 0
    statement = select(func.count()).where(AlertRecord.user_id == viewer.user_id)
    async with engine.connect() as connection:
        return (await connection.execute(statement)).scalar_one()


def create_dev_router(environment: DevEnvironment, mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev")
    engine = environment.engine
    push_sender = InMemoryPushSender()
    next_day_lock = asyncio.Lock()

    @router.post("/sign-in")
    async def sign_in(tier: Annotated[Tier, Body(embed=True)]) -> dict[str, str]:
        async with engine.begin() as connection:
            await create_demo_account(connection, tier, get_utc_now())
            return {"token": await create_session(connection, DEMO_USER_IDS[tier], TOKEN_KEY, get_utc_now())}

    @router.post("/next-trading-day")
    async def advance_trading_day(viewer: Viewer) -> dict[str, int]:
        """Run one more day in every market, and return how many alerts it gave the caller."""
        async with next_day_lock:
            earlier_alert_count = await count_alerts(engine, viewer)
            await run_next_trading_day(environment)
            return {"alertCount": await count_alerts(engine, viewer) - earlier_alert_count}

    @router.post("/pushes/drain")
    async def drain_pushes(
        push_token: Annotated[str, Body(embed=True, alias="pushToken")],
    ) -> list[dict[str, object]]:
        await deliver_due_pushes(engine, dict.fromkeys(Platform, push_sender), get_utc_now)
        return [
            {"title": message.title, "body": message.body, "data": message.data}
            for message in push_sender.pop_messages(push_token)
        ]

    @router.get("/mail")
    async def get_mailed_code(address: str) -> dict[str, str]:
        code = mailer.find_newest_code(address)
        if code is None:
            raise ApiError(HTTPStatus.NOT_FOUND, "no_mail", f"No code was mailed to address={address!r}.")
        return {"code": code}

    return router


def create_dev_app(environment: DevEnvironment) -> FastAPI:
    mailer = ConsoleMailer()
    model_names = [model.name for model in environment.models]
    app = create_app(create_dev_services(environment.engine, model_names, mailer))
    app.include_router(create_dev_router(environment, mailer))
    # The browser preview has Metro's origin.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
