"""The steps that the watchlist, alert and push tests share."""

import asyncio
from datetime import timedelta

from sqlalchemy import select, text, update

from polyvane.accounts.tables import User
from polyvane.alerts.publishing import create_run_alerts
from polyvane.alerts.tables import AlertRecord
from polyvane.push.delivery import deliver_due_pushes
from polyvane.push.sender import PushOutcome, PushResult
from polyvane.push.tables import Platform
from polyvane.watchlist.tables import WatchItem
from tests.support.clock import TRADING_DATE

AI_OPINIONS = {"SB": 80, "B": 40, "N": 0, "BE": -34, "SBE": -80}


class RecordingSender:
    """Answers every push with `result`, and records the attempts and the accepted messages."""

    def __init__(self, result=None):
        self.result = result or PushResult(PushOutcome.ACCEPTED)
        self.attempts = []
        self.messages = []

    async def send(self, message):
        await asyncio.sleep(0)
        self.attempts.append(message)
        if self.result.outcome is PushOutcome.ACCEPTED:
            self.messages.append(message)
        return self.result


class Scenario:
    """`day` counts from TRADING_DATE, and ratings are their codes."""

    def __init__(self, factory, client):
        self.factory = factory
        self.client = client
        self.engine = factory.engine
        self.clock = factory.clock

    async def create_assets(self, count):
        return [await self.factory.create_asset(f"T{index}") for index in range(count)]

    async def create_watcher(self, asset_id, user_id="user-1", baseline="B", **item_values):
        """Return the headers of a user who watches `asset_id` and has the device `<user_id>-token`."""
        headers = await self.factory.sign_in(user_id)
        await self.register_device(headers, f"{user_id}-token")
        await self.factory.create_watch_item(asset_id, user_id, last_notified_rating=baseline, **item_values)
        return headers

    async def register_device(self, headers, push_token, platform="ios"):
        body = {"pushToken": push_token, "platform": platform}
        (await self.client.put("/devices", json=body, headers=headers)).raise_for_status()

    async def update_user(self, user_id="user-1", **values):
        await self.factory.execute(update(User).where(User.id == user_id).values(**values))

    async def put_watchlist(self, headers, asset_ids, version=0, muted_ids=()):
        items = [{"assetId": asset_id, "alertOn": asset_id not in muted_ids} for asset_id in asset_ids]
        return await self.client.put("/watchlist", json={"version": version, "items": items}, headers=headers)

    async def create_run(self, day=0, market_id="US"):
        return await self.factory.create_run(market_id, TRADING_DATE + timedelta(days=day))

    async def publish(self, ratings, day=0, market_id="US", include_digest=True):
        """Publish `ratings` (asset id to rating) and their alerts in one transaction."""
        run_id = await self.create_run(day, market_id)
        async with self.engine.begin() as connection:
            await self.publish_on(connection, run_id, ratings, day, include_digest)

    async def publish_on(self, connection, run_id, ratings, day=0, include_digest=True):
        date = TRADING_DATE + timedelta(days=day)
        for asset_id, rating in ratings.items():
            await connection.execute(
                self.factory.build_analysis_insert(asset_id, run_id, AI_OPINIONS[rating], date)
            )
        await create_run_alerts(
            connection,
            run_id=run_id,
            asset_ids=list(ratings),
            include_digest=include_digest,
            now=self.clock(),
        )

    async def deliver(self, sender=None):
        """Deliver the due iOS pushes, and return the messages that `sender` has accepted."""
        sender = sender or RecordingSender()
        await deliver_due_pushes(self.engine, {Platform.IOS: sender}, self.clock)
        return sender.messages

    async def list_changes(self, user_id="user-1"):
        """Return the user's direction records as (asset id, from, to), oldest first."""
        statement = (
            select(AlertRecord.asset_id, AlertRecord.from_rating, AlertRecord.to_rating)
            .where(AlertRecord.user_id == user_id, AlertRecord.kind == "direction_change")
            .order_by(AlertRecord.id)
        )
        return [tuple(row) for row in await self.factory.execute(statement)]

    async def get_baseline(self, asset_id, user_id="user-1"):
        statement = select(WatchItem.last_notified_rating).filter_by(user_id=user_id, asset_id=asset_id)
        return (await self.factory.execute(statement)).scalar_one()

    async def start_blocked(self, coroutine):
        """Start `coroutine`, and return its task once it waits for a database lock."""
        task = asyncio.create_task(coroutine)
        select_is_blocked = text(
            "SELECT EXISTS (SELECT FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock')"
        )
        while not (await self.factory.execute(select_is_blocked)).scalar_one():
            assert not task.done(), "The task finished without waiting for a lock"
        return task
