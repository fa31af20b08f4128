"""The API's error codes and their HTTP statuses."""

from collections.abc import Mapping
from typing import Literal, get_args

from app.extraction.errors import ExtractionErrorCode

ErrorCode = Literal[
    ExtractionErrorCode,
    "subscription_required",
    "not_found",
    "method_not_allowed",
    "file_too_large",
    "invalid_request",
    "allowance_used",
    "server_error",
    "server_busy",
    "database_unavailable",
    "timeout",
]

STATUS_BY_CODE: dict[ErrorCode, int] = {
    **dict.fromkeys(get_args(ExtractionErrorCode), 422),
    "subscription_required": 402,
    "not_found": 404,
    "method_not_allowed": 405,
    "file_too_large": 413,
    "invalid_request": 422,
    "allowance_used": 429,
    "server_error": 500,
    "server_busy": 503,
    "database_unavailable": 503,
    "timeout": 504,
}


class ApiError(Exception):
    """A failure that is reported to the client. `message` and `details` never hold PDF text or match terms."""

    def __init__(self, code: ErrorCode, message: str, details: Mapping[str, object] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.details = details or {}
