"""Drives random runs and edits through the API and PostgreSQL, beside a plain model of the direction rule."""

import random
from collections import Counter
from dataclasses import dataclass, field

import pytest
from sqlalchemy import delete

from polyvane.billing.tables import Subscription

DIRECTIONS = {"SB": 1, "B": 1, "N": 0, "BE": -1, "SBE": -1}
ASSET_COUNT = 7
STEP_COUNT = 40


@dataclass
class Model:
    watched_ids: list = field(default_factory=list)
    muted_ids: set = field(default_factory=set)
    is_subscriber: bool = True
    push_enabled: bool = True
    baselines: dict = field(default_factory=dict)
    # The day and rating of each asset's latest analysis.
    analyses: dict = field(default_factory=dict)
    day: int = 0
    records: list = field(default_factory=list)
    push_count: int = 0

    def get_recent_rating(self, asset_id):
        day, rating = self.analyses.get(asset_id, (self.day, None))
        return rating if self.day - day <= 14 else None

    def set_watchlist(self, asset_ids):
        for asset_id in set(asset_ids) - set(self.watched_ids):
            self.baselines[asset_id] = self.get_recent_rating(asset_id)
        self.watched_ids = asset_ids

    def publish(self, ratings):
        for position, asset_id in enumerate(self.watched_ids):
            if asset_id in ratings:
                self.follow_rating(position, asset_id, ratings[asset_id])
        self.analyses |= {asset_id: (self.day, rating) for asset_id, rating in ratings.items()}

    def follow_rating(self, position, asset_id, rating):
        baseline = self.baselines[asset_id]
        if baseline is None or self.get_recent_rating(asset_id) is None:
            self.baselines[asset_id] = rating
        elif DIRECTIONS[baseline] != DIRECTIONS[rating]:
            self.baselines[asset_id] = rating
            if asset_id not in self.muted_ids and (self.is_subscriber or position < 5):
                self.records.append((asset_id, baseline, rating))
                self.push_count += self.push_enabled


class Driver:
    """Applies each step to both the server and the model."""

    def __init__(self, scenario, headers, asset_ids, seed):
        self.scenario = scenario
        self.headers = headers
        self.asset_ids = asset_ids
        self.random = random.Random(seed)
        self.model = Model()
        self.version = 0
        self.backfill_day = 0
        self.pushes = []

    def draw_ratings(self):
        analysed_ids = self.random.sample(self.asset_ids, self.random.randint(3, ASSET_COUNT))
        return {asset_id: self.random.choice(list(DIRECTIONS)) for asset_id in analysed_ids}

    async def run_next_day(self):
        self.model.day += self.random.choice([1, 1, 1, 3, 7, 14])
        ratings = self.draw_ratings()
        self.model.publish(ratings)
        await self.scenario.publish(ratings, self.model.day)
        self.pushes += await self.scenario.deliver()

    async def backfill_earlier_day(self):
        self.backfill_day -= 1
        await self.scenario.publish(dict.fromkeys(self.model.analyses, "SB"), self.backfill_day)

    async def edit_watchlist(self):
        candidate_ids = self.asset_ids if self.model.is_subscriber else self.model.watched_ids
        item_count = max(0, len(candidate_ids) - self.random.choice([0, 0, 1]))
        self.model.set_watchlist(self.random.sample(candidate_ids, item_count))
        self.model.muted_ids = set(self.random.sample(self.asset_ids, 2))
        response = await self.scenario.put_watchlist(
            self.headers, self.model.watched_ids, self.version, self.model.muted_ids
        )
        self.version = response.raise_for_status().json()["version"]

    async def toggle_master_switch(self):
        self.model.push_enabled = not self.model.push_enabled
        await self.scenario.update_user(push_enabled=self.model.push_enabled)

    async def toggle_subscription(self):
        self.model.is_subscriber = not self.model.is_subscriber
        if self.model.is_subscriber:
            await self.scenario.factory.create_subscription()
        else:
            await self.scenario.factory.execute(delete(Subscription))

    async def apply_random_step(self):
        weights_by_step = {
            self.run_next_day: 6,
            self.edit_watchlist: 3,
            self.backfill_earlier_day: 1,
            self.toggle_master_switch: 1,
            self.toggle_subscription: 1,
        }
        [step] = self.random.choices(list(weights_by_step), list(weights_by_step.values()))
        await step()


@pytest.mark.parametrize("seed", range(5))
async def test_every_direction_change_is_reported_exactly_once(scenario, factory, seed):
    headers = await factory.sign_in_subscriber()
    await scenario.register_device(headers, "token")
    driver = Driver(scenario, headers, await scenario.create_assets(ASSET_COUNT), seed)
    await driver.edit_watchlist()

    for _ in range(STEP_COUNT):
        await driver.apply_random_step()

    assert driver.model.records
    assert Counter(await scenario.list_changes()) == Counter(driver.model.records)
    assert len({push.collapse_id for push in driver.pushes}) == len(driver.pushes) == driver.model.push_count
