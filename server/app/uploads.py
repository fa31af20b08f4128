"""Reads the multipart body of an extraction request into memory.

FastAPI's `File` and `Form` parameters do not fit here: they read the body before any check can refuse the request,
and they spool a file of more than 1 MB to disk.
"""

from collections.abc import AsyncGenerator
from dataclasses import dataclass

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser

from app.errors import ApiError
from app.schemas import ExtractionForm

MULTIPART_MEDIA_TYPE = "multipart/form-data"
MAX_FORM_OVERHEAD_BYTES = 64 * 1024

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {MULTIPART_MEDIA_TYPE: {"schema": ExtractionForm.model_json_schema()}},
}


@dataclass(frozen=True, repr=False)
class Upload:
    pdf_bytes: bytes
    department: str
    match_terms: list[str]


def validate_file_size(byte_count: int, max_file_bytes: int) -> None:
    if byte_count > max_file_bytes:
        raise ApiError("file_too_large", f"The file exceeds max_file_bytes={max_file_bytes}")


async def stream_limited_body(request: Request, max_file_bytes: int) -> AsyncGenerator[bytes, None]:
    """Yield the body's chunks, and stop as soon as its declared or received length is too large."""
    declared_byte_count = int(request.headers.get("Content-Length", 0))
    validate_file_size(declared_byte_count - MAX_FORM_OVERHEAD_BYTES, max_file_bytes)
    received_byte_count = 0
    async for chunk in request.stream():
        received_byte_count += len(chunk)
        validate_file_size(received_byte_count - MAX_FORM_OVERHEAD_BYTES, max_file_bytes)
        yield chunk


async def parse_multipart_body(request: Request, max_file_bytes: int) -> FormData:
    if not request.headers.get("Content-Type", "").lower().startswith(MULTIPART_MEDIA_TYPE):
        raise ApiError("invalid_request", f"Content-Type must be {MULTIPART_MEDIA_TYPE}")
    parser = MultiPartParser(request.headers, stream_limited_body(request, max_file_bytes), max_files=1)
    parser.spool_max_size = max_file_bytes + MAX_FORM_OVERHEAD_BYTES
    try:
        return await parser.parse()
    except MultiPartException as error:
        raise ApiError("invalid_request", error.message) from None


async def read_upload(request: Request, max_file_bytes: int) -> Upload:
    form_data = await parse_multipart_body(request, max_file_bytes)
    try:
        if len(form_data.multi_items()) > len(form_data):
            raise ApiError("invalid_request", "A form field is repeated; send matchTerms as one comma-separated value")
        form = ExtractionForm.model_validate(dict(form_data))
        pdf_bytes = await form.file.read()
    except ValidationError as error:
        raise RequestValidationError(error.errors(include_input=False)) from None
    finally:
        await form_data.close()
    validate_file_size(len(pdf_bytes), max_file_bytes)
    match_terms = [term.strip() for term in form.match_terms.split(",") if term.strip()]
    return Upload(pdf_bytes, form.department, match_terms)
