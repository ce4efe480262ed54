import asyncio

import pytest
from structlog.testing import capture_logs
from tenacity import RetryCallState

from polyvane.opinions.caller import ModelCaller, calculate_retry_delay
from polyvane.opinions.completions import ChatReply
from polyvane.opinions.failures import ModelCallError, ModelUnavailableError, TransientModelError
from tests.opinions.stand_ins import ScriptedModel, build_content

VALID = build_content()
OVERLOADED = TransientModelError("HTTP 503", retry_after_seconds=0)
REFUSED = ModelCallError("HTTP 400")


async def request_opinions(model, count, prompt="prompt"):
    caller = ModelCaller(model)
    return await asyncio.gather(*(caller.request_opinion(prompt) for _ in range(count)))


def get_retry_delay(error, attempt_number):
    retry_state = RetryCallState(None, None, (), {})
    retry_state.attempt_number = attempt_number
    retry_state.set_exception((type(error), error, None))
    return calculate_retry_delay(retry_state)


@pytest.mark.parametrize("first_outcome", ["No JSON here.", "", ChatReply(VALID, defect="the model refused")])
async def test_an_unusable_reply_is_retried(first_outcome):
    model = ScriptedModel(first_outcome, build_content("SBE"))
    [result] = await request_opinions(model, 1)
    assert (result.opinion.rating, model.call_count) == ("SBE", 2)


async def test_a_second_unusable_reply_fails_the_opinion():
    [result] = await request_opinions(ScriptedModel("", "", VALID), 1)
    assert (result.opinion, result.failure_reason) == (None, "Unusable reply: the content is empty")


async def test_token_counts_include_the_unusable_reply():
    [result] = await request_opinions(ScriptedModel(ChatReply("", 100, 7), ChatReply(VALID, 100, 20)), 1)
    assert (result.prompt_token_count, result.completion_token_count) == (200, 27)


async def test_transport_retries_do_not_use_up_the_parse_retry():
    [result] = await request_opinions(ScriptedModel(*[OVERLOADED] * 3, "", *[OVERLOADED] * 3, VALID), 1)
    assert result.opinion.rating == "B"


async def test_a_transient_failure_gets_four_attempts():
    model = ScriptedModel(OVERLOADED)
    [result] = await request_opinions(model, 1)
    assert (result.failure_reason, model.call_count) == ("HTTP 503", 4)


@pytest.mark.parametrize("error", [REFUSED, TransientModelError("HTTP 429", retry_after_seconds=121)])
async def test_a_refused_request_or_a_long_retry_after_is_not_retried(error):
    model = ScriptedModel(error)
    await request_opinions(model, 1)
    assert model.call_count == 1


@pytest.mark.parametrize(("attempt_number", "min_delay"), [(1, 1), (2, 2), (3, 4)])
def test_the_backoff_doubles_and_has_jitter(attempt_number, min_delay):
    assert min_delay <= get_retry_delay(TransientModelError("HTTP 500"), attempt_number) <= min_delay + 1


def test_retry_after_replaces_the_backoff():
    assert get_retry_delay(TransientModelError("HTTP 429", retry_after_seconds=30), attempt_number=1) == 30


async def test_an_unavailable_model_gets_no_more_calls():
    model = ScriptedModel(ModelUnavailableError("HTTP 404"))
    results = await request_opinions(model, 5)
    assert (results[-1].failure_reason, model.call_count) == ("Disabled for this run after HTTP 404", 1)


async def test_disabling_a_model_also_ends_its_pending_retries():
    model = ScriptedModel(OVERLOADED, ModelUnavailableError("HTTP 401"), VALID, max_concurrency=2)
    await request_opinions(model, 2)
    assert model.call_count == 2


async def test_ten_consecutive_failures_disable_a_model():
    model = ScriptedModel(REFUSED)
    await request_opinions(model, 15)
    assert model.call_count == 10


async def test_an_ok_opinion_resets_the_failure_count():
    results = await request_opinions(ScriptedModel(*[REFUSED] * 9, VALID, *[REFUSED] * 9, VALID), 20)
    assert results[-1].opinion.rating == "B"


async def test_calls_in_flight_reach_but_never_exceed_the_concurrency_limit():
    finished_count = 0
    in_flight_counts = []

    async def count_calls_in_flight(prompt):
        nonlocal finished_count
        in_flight_counts.append(model.call_count - finished_count)
        await asyncio.sleep(0)
        finished_count += 1
        return VALID

    model = ScriptedModel(count_calls_in_flight, max_concurrency=3)
    await request_opinions(model, 12)
    assert max(in_flight_counts) == 3


async def test_implausibly_few_prompt_tokens_log_one_warning():
    with capture_logs() as logs:
        await request_opinions(ScriptedModel(ChatReply(VALID, prompt_token_count=2050)), 3, prompt="1" * 7000)
    assert [log["event"] for log in logs] == ["prompt_probably_truncated"]
