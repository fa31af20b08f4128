"""Reasons for which a PDF is refused."""

from typing import Literal

ExtractionErrorCode = Literal[
    "not_pdf",
    "corrupt_pdf",
    "encrypted",
    "too_many_pages",
    "too_much_content",
    "scan_too_long",
    "no_days_found",
]


class ExtractionError(Exception):
    """A refusal with a stable `code`. `message` and `details` never hold text from the PDF."""

    def __init__(self, code: ExtractionErrorCode, message: str, details: dict[str, int] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
