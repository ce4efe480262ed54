"""Turns every failure into a `{code, detail}` response."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from polyvane.api.schemas import ErrorResponse
from polyvane.database import DATABASE_OUTAGE_ERRORS

logger = structlog.get_logger(__name__)

# Python 3.13 renamed these statuses. Error codes and the OpenAPI file must not depend on its version.
STATUS_PHRASES = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "Request Entity Too Large",
    HTTPStatus.UNPROCESSABLE_ENTITY: "Unprocessable Entity",
}


class ApiError(Exception):
    """A refusal. `code` is stable for clients to branch on, and `detail` is for developers."""

    def __init__(self, status: HTTPStatus, code: str, detail: str) -> None:
        super().__init__(detail)
        self.status = status
        self.code = code
        self.detail = detail


def get_status_phrase(status: HTTPStatus) -> str:
    return STATUS_PHRASES.get(status, status.phrase)


def describe_errors(*statuses: HTTPStatus) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that documents `statuses` in the OpenAPI file."""
    return {
        status.value: {"model": ErrorResponse, "description": get_status_phrase(status)}
        for status in statuses
    }


def build_error_response(status: int, code: str, detail: str) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status == HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.detail)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        code = get_status_phrase(HTTPStatus(error.status_code)).lower().replace(" ", "_")
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(str(part) for part in problem['loc'])}: {problem['msg']}"
            for problem in error.errors()
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", detail)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette raises the error again after the response, and uvicorn logs its traceback.
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed unexpectedly."
        )

    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error=str(error))
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable."
        )

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
