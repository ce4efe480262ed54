import random
from itertools import accumulate

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.chat_server import create_chat_app
from dev.models import create_demo_models
from polyvane.configuration.models import ModelConfiguration
from polyvane.opinions.chat_model import open_chat_models
from polyvane.opinions.failures import ModelUnavailableError
from polyvane.opinions.parsing import parse_opinion
from polyvane.opinions.prompt import build_prompt
from polyvane.ratings import RATING_DIRECTIONS, Rating
from tests.analysis.scenario import build_candles
from tests.support.http_server import serve_on_loopback


def build_random_walk(seed):
    generator = random.Random(seed)
    return list(accumulate(range(59), lambda close, _: close * generator.gauss(1, 0.02), initial=100.0))


async def request_opinions(candles):
    prompt = build_prompt(candles)
    return [parse_opinion((await model.complete(prompt)).content) for model in create_demo_models()]


async def request_served_reply(model_id, prompt):
    async with serve_on_loopback(create_chat_app()) as server_url:
        configuration = ModelConfiguration(name="Model", base_url=f"{server_url}/v1", model_id=model_id)
        async with open_chat_models([configuration]) as [model]:
            return await model.complete(prompt)


@pytest.fixture(scope="module")
async def opinion_triples():
    return [await request_opinions(build_candles(build_random_walk(seed))) for seed in range(150)]


def test_each_model_uses_all_five_ratings(opinion_triples):
    ratings_by_model = [
        {opinion.rating for opinion in opinions} for opinions in zip(*opinion_triples, strict=True)
    ]
    assert ratings_by_model == [set(Rating)] * 3


def test_the_models_often_disagree(opinion_triples):
    directions = [{RATING_DIRECTIONS[opinion.rating] for opinion in triple} for triple in opinion_triples]
    assert sum(len(triple_directions) > 1 for triple_directions in directions) > len(directions) / 2


async def test_a_rationale_cites_the_numbers_of_the_prompt():
    trend_opinion, *_ = await request_opinions(build_candles([100.0] * 59 + [150.0]))
    assert trend_opinion.rationale.startswith(
        "The close of 150.00 is 48.5% above the 50-day average of 101.00."
    )


@given(st.floats(1e-9, 1e9), st.integers(50, 120))
async def test_a_flat_chart_at_any_price_is_neutral(price, candle_count):
    candles = [candle._replace(high=price, low=price) for candle in build_candles([price] * candle_count)]
    assert [opinion.rating for opinion in await request_opinions(candles)] == ["N", "N", "N"]


async def test_the_chat_server_gives_the_reply_of_the_demo_model():
    model = create_demo_models()[1]
    prompt = build_prompt(build_candles(build_random_walk(seed=1)))
    assert await request_served_reply(model.model_id, prompt) == await model.complete(prompt)


async def test_the_chat_server_answers_404_for_an_unknown_model():
    with pytest.raises(ModelUnavailableError, match="HTTP 404"):
        await request_served_reply("unknown", "prompt")
