"""Sends to Android devices through the HTTP v1 API of Firebase Cloud Messaging."""

import json
from datetime import datetime, timedelta
from http import HTTPStatus

import httpx2
from pydantic import BaseModel, Field, JsonValue, ValidationError

from polyvane.clock import Clock
from polyvane.configuration.push import FcmConfiguration
from polyvane.errors import PolyvaneError
from polyvane.google_oauth import GoogleApiClient, GoogleAuthError, load_service_account
from polyvane.push.messages import PushMessage
from polyvane.push.sender import PushOutcome, PushResult
from polyvane.retry_after import parse_retry_after

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The notification channel that the app creates.
ANDROID_CHANNEL_ID = "alerts"
QUOTA_RETRY_SECONDS = 60
TEMPORARY_CLIENT_ERRORS = {HTTPStatus.UNAUTHORIZED, HTTPStatus.TOO_MANY_REQUESTS}


class FieldViolation(BaseModel):
    field: str = ""


class ErrorDetail(BaseModel):
    """An entry of type `FcmError`, which has the code, or `BadRequest`, which has the violations."""

    error_code: str | None = Field(default=None, alias="errorCode")
    field_violations: list[FieldViolation] = Field(default_factory=list, alias="fieldViolations")


class ErrorStatus(BaseModel):
    status: str
    details: list[ErrorDetail] = Field(default_factory=list)


class ErrorBody(BaseModel):
    error: ErrorStatus


class FcmSender:
    def __init__(self, client: httpx2.AsyncClient, configuration: FcmConfiguration, clock: Clock) -> None:
        try:
            account = load_service_account(configuration.service_account_path)
        except PolyvaneError as error:
            raise PolyvaneError(f"push.fcm.service_account_path: {error}") from None
        self.api_client = GoogleApiClient(client, account, MESSAGING_SCOPE, clock)
        self.send_path = f"/v1/projects/{account.project_id}/messages:send"
        self.clock = clock

    async def send(self, message: PushMessage) -> PushResult:
        payload = build_payload(message, self.clock())
        try:
            response = await self.api_client.send_request("POST", self.send_path, json=payload)
        except GoogleAuthError as error:
            return PushResult(PushOutcome.DEFERRED, str(error))
        return classify_response(response)


def build_payload(message: PushMessage, now: datetime) -> JsonValue:
    remaining_seconds = max(0, int((message.expires_at - now).total_seconds()))
    return {
        "message": {
            "token": message.push_token,
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses the app's data from `body`, and identifies a message by `tag`.
            "data": {"body": json.dumps(message.data), "tag": message.collapse_id},
            "android": {
                "priority": "HIGH",
                "ttl": f"{remaining_seconds}s",
                # A repeated `tag` replaces the notification that the phone already shows.
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
            },
        }
    }


def classify_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    try:
        error = ErrorBody.model_validate_json(response.content).error
    except ValidationError:
        # A gateway's error page says nothing about this push.
        return PushResult(PushOutcome.DEFERRED, f"HTTP {response.status_code}", get_retry_after(response))
    reason = next((detail.error_code for detail in error.details if detail.error_code), error.status)
    invalid_fields = {violation.field for detail in error.details for violation in detail.field_violations}
    if reason == "UNREGISTERED" or "message.token" in invalid_fields:
        return PushResult(PushOutcome.UNREGISTERED, reason)
    if response.is_server_error or response.status_code in TEMPORARY_CLIENT_ERRORS:
        return PushResult(PushOutcome.DEFERRED, reason, get_retry_after(response))
    return PushResult(PushOutcome.REFUSED, reason)


def get_retry_after(response: httpx2.Response) -> timedelta:
    seconds = parse_retry_after(response.headers)
    default_seconds = QUOTA_RETRY_SECONDS if response.status_code == HTTPStatus.TOO_MANY_REQUESTS else 0
    return timedelta(seconds=default_seconds if seconds is None else seconds)
