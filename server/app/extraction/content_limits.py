"""Refuses a PDF that expands to far more content than any schedule has."""

import re
import zlib
from contextlib import suppress

from app.extraction.errors import ExtractionError

MAX_INFLATED_BYTE_COUNT = 32 * 1024 * 1024
# A dense schedule page holds about 8,000 characters.
MAX_PAGE_CHARACTER_COUNT = 50_000
MAX_DOCUMENT_CHARACTER_COUNT = 1_000_000
MAX_ROW_WORD_COUNT = 1_000
# An A3 page at 600 dpi has 70 million pixels.
MAX_PAGE_PIXEL_COUNT = 100_000_000

# "/Subtype /Image" and "/Length1 5120" in the dictionaries of an image and of an embedded font
RESOURCE_DICTIONARY_PATTERN = re.compile(rb"/Subtype\s*/Image|/Length1\b")


def validate_count(name: str, count: int, max_count: int) -> None:
    if count > max_count:
        raise ExtractionError("too_much_content", f"{name}={count} exceeds max_count={max_count}")


def validate_inflated_size(pdf_bytes: bytes) -> None:
    """PDFium inflates without a limit. This refuses the usual case early, and the worker's memory cap the rest."""
    inflated_byte_count = 0
    for part in pdf_bytes.split(b"endstream"):
        header, _, data = part.partition(b"stream")
        if not RESOURCE_DICTIONARY_PATTERN.search(header.rpartition(b" obj")[2]):
            # A stream that is not deflate data is uncompressed, encrypted, otherwise encoded or damaged.
            with suppress(zlib.error):
                inflated_byte_count += len(zlib.decompressobj().decompress(data.lstrip(), MAX_INFLATED_BYTE_COUNT + 1))
            validate_count("inflated_byte_count", inflated_byte_count, MAX_INFLATED_BYTE_COUNT)
