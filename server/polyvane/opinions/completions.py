"""Reads the response of a chat-completions server, in the variants that servers send."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from polyvane.opinions.failures import TransientModelError, classify_failure

# Larger token counts are invalid, and their sum could overflow the column.
MAX_TOKEN_COUNT = 10_000_000
TRANSIENT_FINISH_REASONS = ("error", "aborted", "insufficient_system_resource")


@dataclass(frozen=True)
class ChatReply:
    content: str
    prompt_token_count: int | None = None
    completion_token_count: int | None = None
    # Why `content` is not a complete answer, when the server says so.
    defect: str | None = None


def decode_document(body: bytes) -> dict[str, Any]:
    """Return the JSON object in `body`, or an empty one. Some servers wrap an error in an array."""
    try:
        document = json.loads(body)
    except (ValueError, RecursionError):
        return {}
    match document:
        case dict(fields) | [dict(fields), *_]:
            return fields
    return {}


def read_content(content: Any) -> str:
    if isinstance(content, list):
        parts = (part for part in content if isinstance(part, dict) and part.get("type") == "text")
        return "".join(part["text"] for part in parts if isinstance(part.get("text"), str))
    return content if isinstance(content, str) else ""


def read_token_count(usage: Any, key: str) -> int | None:
    token_count = usage.get(key) if isinstance(usage, dict) else None
    return token_count if type(token_count) is int and 0 <= token_count <= MAX_TOKEN_COUNT else None


def find_defect(message: dict[str, Any], finish_reason: str) -> str | None:
    if message.get("refusal"):
        return "the model refused"
    if finish_reason == "length":
        return "the output token limit truncated the content"
    if finish_reason.startswith("content_filter"):
        return "the server's content filter blocked the content"
    return None


def read_status_code(status_code: int, error: Any) -> int:
    """Return the status of a failure. A gateway answers 200 and puts the real status in `error.code`."""
    code = str(error.get("code")) if isinstance(error, dict) else ""
    return int(code) if status_code == 200 and len(code) == 3 and code.isdecimal() else status_code


def read_completion(
    status_code: int, headers: Mapping[str, str], body: bytes, api_key: str | None
) -> ChatReply:
    """Return the reply in a response, or raise its `ModelCallError`, whose message omits `api_key`."""
    document = decode_document(body)
    error = document.get("error")
    if error or status_code != 200:
        raise classify_failure(read_status_code(status_code, error), headers, error or document, api_key)
    match document.get("choices"):
        case [{"message": dict(message)} as choice, *_]:
            finish_reason = str(choice.get("finish_reason"))
        case _:
            raise TransientModelError("HTTP 200 without choices[0].message")
    if finish_reason in TRANSIENT_FINISH_REASONS:
        raise TransientModelError(f"HTTP 200 with finish_reason={finish_reason}")
    return ChatReply(
        content=read_content(message.get("content")),
        prompt_token_count=read_token_count(document.get("usage"), "prompt_tokens"),
        completion_token_count=read_token_count(document.get("usage"), "completion_tokens"),
        defect=find_defect(message, finish_reason),
    )
