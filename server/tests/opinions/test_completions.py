import json
from datetime import timedelta
from email.utils import format_datetime

import pytest

from polyvane.opinions.completions import ChatReply, read_completion
from polyvane.opinions.failures import ModelCallError, ModelUnavailableError, TransientModelError

API_KEY = "sk-secret-0123456789"


def read_response(document, status_code=200, headers=None):
    return read_completion(status_code, headers or {}, json.dumps(document).encode(), API_KEY)


def read_choice(message, **choice_values):
    return read_response({"choices": [{"message": message, **choice_values}]})


def catch_failure(status_code, document=None, headers=None):
    with pytest.raises(ModelCallError) as raised:
        read_response(document, status_code, headers)
    return raised.value


def test_a_reply_has_the_content_and_the_token_usage():
    usage = {"prompt_tokens": 3200, "completion_tokens": 45}
    reply = read_response({"choices": [{"message": {"content": "text"}}], "usage": usage})
    assert reply == ChatReply("text", 3200, 45)


@pytest.mark.parametrize("usage", [None, [], {"prompt_tokens": "9"}, {"prompt_tokens": 2**31}])
def test_invalid_usage_is_ignored(usage):
    assert read_response({"choices": [{"message": {}}], "usage": usage}).prompt_token_count is None


def test_list_content_keeps_only_its_text_parts():
    parts = [
        {"type": "thinking", "text": "draft"},
        {"type": "text", "text": "a"},
        {"type": "text", "text": "b"},
    ]
    assert read_choice({"content": parts}).content == "ab"


def test_reasoning_is_never_read_as_the_content():
    assert read_choice({"content": None, "reasoning_content": "draft"}).content == ""


@pytest.mark.parametrize(
    ("message", "finish_reason", "expected"),
    [
        ({"content": "text"}, "length", "truncated"),
        ({"content": None}, "content_filter: PROHIBITED_CONTENT", "filter"),
        ({"refusal": "No."}, "stop", "refused"),
    ],
)
def test_an_incomplete_answer_has_a_defect(message, finish_reason, expected):
    assert expected in read_choice(message, finish_reason=finish_reason).defect


@pytest.mark.parametrize(
    ("status_code", "document"),
    [
        *((status_code, None) for status_code in (408, 409, 429, 500, 503, 529)),
        (429, [{"error": {"message": "Quota exceeded", "details": [{"quotaId": "RequestsPerMinute"}]}}]),
        (200, {"error": {"code": 502}}),
        (200, {"error": "upstream failure"}),
        (200, {"choices": []}),
        (200, {"choices": [{"finish_reason": "stop"}]}),
        (200, {"choices": [{"message": {"content": "a"}, "finish_reason": "aborted"}]}),
        (200, "<html>"),
    ],
)
def test_a_failure_is_transient(status_code, document):
    assert type(catch_failure(status_code, document)) is TransientModelError


@pytest.mark.parametrize(
    ("status_code", "document"),
    [
        *((status_code, None) for status_code in (401, 402, 403, 404)),
        (429, {"error": {"type": "insufficient_quota"}}),
        (429, {"error": {"message": "Quota exhausted"}}),
        (429, {"error": {"details": {"error_code": "enforced_spend_limit_reached"}}}),
        (429, [{"error": {"details": [{"quotaId": "RequestsPerDayPerProject"}]}}]),
        (200, {"error": {"code": 401}}),
    ],
)
def test_a_failure_makes_the_model_unavailable(status_code, document):
    assert type(catch_failure(status_code, document)) is ModelUnavailableError


@pytest.mark.parametrize("status_code", [301, 400, 422])
def test_a_refused_request_fails_only_that_call(status_code):
    assert type(catch_failure(status_code)) is ModelCallError


def test_a_402_with_retry_after_is_transient():
    assert type(catch_failure(402, headers={"retry-after": "5"})) is TransientModelError


@pytest.mark.parametrize(
    ("headers", "expected"),
    [
        ({"retry-after": "7"}, 7),
        ({"retry-after": "7", "retry-after-ms": "250"}, 0.25),
        ({"retry-after": "Wed, 21 Oct 2015 07:28:00 GMT"}, 0),
        ({"retry-after": "soon"}, None),
        ({"retry-after": "-1"}, None),
    ],
)
def test_the_retry_delay_comes_from_the_headers(headers, expected):
    assert catch_failure(429, headers=headers).retry_after_seconds == expected


def test_retry_after_can_be_a_future_date(clock, monkeypatch):
    monkeypatch.setattr("polyvane.retry_after.get_utc_now", clock)
    headers = {"retry-after": format_datetime(clock() + timedelta(seconds=100), usegmt=True)}
    assert catch_failure(503, headers=headers).retry_after_seconds == 100


def test_the_retry_delay_can_come_from_the_error_details():
    assert catch_failure(429, [{"error": {"details": [{"retryDelay": "17s"}]}}]).retry_after_seconds == 17


def test_a_failure_names_the_status_and_the_message_without_the_key_or_escapes():
    failure = catch_failure(400, {"error": {"message": f"Bad\x1b field for {API_KEY}"}})
    assert str(failure) == "HTTP 400: Bad field for [API key]"


def test_a_401_omits_the_message_because_it_can_quote_part_of_the_key():
    assert "6789" not in str(catch_failure(401, {"error": {"message": "Incorrect key sk-***6789"}}))
