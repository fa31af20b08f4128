"""Converts every exception to the one documented error body."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from app.errors import STATUS_BY_CODE, ApiError, ErrorCode
from app.schemas import ErrorDetails, ErrorResponse

logger = logging.getLogger(__name__)

RETRY_AFTER_SECONDS = 15
SERVICE_UNAVAILABLE_STATUS = 503
CLIENT_CLOSED_REQUEST_STATUS = 499
ROUTING_CODE_BY_STATUS: dict[int, ErrorCode] = {404: "not_found", 405: "method_not_allowed"}


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    responses: dict[int | str, dict[str, Any]] = {}
    for status in sorted({STATUS_BY_CODE[code] for code in codes}):
        description = ", ".join(f"`{code}`" for code in codes if STATUS_BY_CODE[code] == status)
        responses[status] = {"model": ErrorResponse, "description": description}
        if status == SERVICE_UNAVAILABLE_STATUS:
            responses[status]["headers"] = {"Retry-After": {"required": True, "schema": {"type": "integer"}}}
    return responses


def create_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> Response:
    body = ErrorResponse(code=error.code, message=str(error), details=ErrorDetails.model_validate(error.details))
    content = body.model_dump(mode="json", by_alias=True, exclude_none=True)
    response = JSONResponse(content, STATUS_BY_CODE[error.code], headers)
    if response.status_code == SERVICE_UNAVAILABLE_STATUS:
        response.headers["Retry-After"] = str(RETRY_AFTER_SECONDS)
    return response


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return create_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    message = "; ".join(f"{problem['loc'][-1]}: {problem['msg']}" for problem in error.errors())
    return create_error_response(ApiError("invalid_request", message))


async def handle_routing_error(request: Request, error: HTTPException) -> Response:
    code = ROUTING_CODE_BY_STATUS.get(error.status_code, "invalid_request")
    return create_error_response(ApiError(code, error.detail), error.headers)


async def handle_database_error(request: Request, error: Exception) -> Response:
    logger.error("PostgreSQL is unavailable: %s", error)
    return create_error_response(ApiError("database_unavailable", "The database is unavailable"))


async def handle_disconnect(request: Request, error: ClientDisconnect) -> Response:
    return Response(status_code=CLIENT_CLOSED_REQUEST_STATUS)


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    return create_error_response(ApiError("server_error", "The server failed unexpectedly"))


EXCEPTION_HANDLERS: dict[int | type[Exception], Any] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_routing_error,
    OperationalError: handle_database_error,
    PoolTimeoutError: handle_database_error,
    ClientDisconnect: handle_disconnect,
    Exception: handle_unexpected_error,
}
