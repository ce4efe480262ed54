"""Classifies a failed model call: retry it, fail the opinion, or stop calling the model."""

import json
import re
from collections.abc import Mapping
from typing import Any

from polyvane.opinions.text import clean_text
from polyvane.retry_after import parse_retry_after

MAX_MESSAGE_LENGTH = 200
TRANSIENT_STATUS_CODES = {408, 409, 429}
UNAVAILABLE_STATUS_CODES = {401, 402, 403, 404}

# Vendors report an exhausted quota under different keys. The word "quota" alone is not enough, because
# some use it for a per-minute rate limit too.
EXHAUSTED_QUOTA_PATTERN = re.compile(
    r"insufficient_quota|quota[ _]exhausted|credit.balance|spend_limit|usage.limit|PerDay", re.IGNORECASE
)
RETRY_DELAY_PATTERN = re.compile(r'"retryDelay": "([0-9]+(?:\.[0-9]+)?)s"')


class ModelCallError(Exception):
    """A call failed, and repeating it would not help. The message is safe to store and to log."""


class TransientModelError(ModelCallError):
    """The same call may succeed later."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ModelUnavailableError(ModelCallError):
    """Every further call of this run would fail too."""


def describe_failure(status_code: int, error: Any, api_key: str | None) -> str:
    if status_code == 401:
        # The server's own message often quotes a part of the key.
        return "HTTP 401: the server refused the API key"
    message = error.get("message") if isinstance(error, dict) else error
    if not isinstance(message, str):
        return f"HTTP {status_code}"
    redacted_message = message.replace(api_key, "[API key]") if api_key else message
    return f"HTTP {status_code}: {clean_text(redacted_message, MAX_MESSAGE_LENGTH)}"


def classify_failure(
    status_code: int, headers: Mapping[str, str], error: Any, api_key: str | None
) -> ModelCallError:
    """Return the exception for a response with `status_code`, whose decoded `error` value may be None."""
    message = describe_failure(status_code, error, api_key)
    error_text = json.dumps(error)
    retry_after_seconds = parse_retry_after(headers)
    if status_code == 402 and retry_after_seconds is not None:
        return TransientModelError(message, retry_after_seconds)
    if status_code in UNAVAILABLE_STATUS_CODES:
        return ModelUnavailableError(message)
    if status_code < 500 and EXHAUSTED_QUOTA_PATTERN.search(error_text):
        return ModelUnavailableError(f"Quota exhausted ({message})")
    # An error that arrives with HTTP 200 and no status of its own is an upstream failure.
    if status_code in TRANSIENT_STATUS_CODES or status_code >= 500 or status_code == 200:
        if retry_after_seconds is None and (match := RETRY_DELAY_PATTERN.search(error_text)):
            retry_after_seconds = float(match[1])
        return TransientModelError(message, retry_after_seconds)
    return ModelCallError(message)
