"""A value together with where it was read and how far it can be trusted."""

import re
from typing import NamedTuple

from app.extraction.rows import Cell
from app.extraction.schemas import Evidence

LOW_CONFIDENCE = 0.5
# The app reads more layouts, so a value that it does not flag outranks the server's.
LABELLED_CONFIDENCE = 0.6
MIN_RECOGNITION_CONFIDENCE = 0.85
MAX_SOURCE_TEXT_LENGTH = 120

# "kim@example.com", "(555) 010-4477", "+44 7700 900123", "555-0104"; not "0700 - 1800" or "0700-1800"
CONTACT_DETAIL_PATTERN = re.compile(
    r"(?<!\S)[^\s@]+@[^\s@]+\.\w+"
    r"|(?<![\d:/])\+?\(?\d(?:\)?[ .\-\u2010-\u2013]?\(?\d){8,}(?![\d:])"
    r"|\b\d{3}[-.]\d{4}\b"
)


class FieldValue(NamedTuple):
    value: str
    evidence: Evidence

    def flag(self, reason: str) -> "FieldValue":
        """Return this value at low confidence."""
        return FieldValue(self.value, self.evidence.model_copy(update={"confidence": LOW_CONFIDENCE, "reason": reason}))


def remove_contact_details(text: str) -> str:
    return " ".join(CONTACT_DETAIL_PATTERN.sub("", text).split())


def create_evidence(page_number: int, cells: list[Cell], reason: str | None = None) -> Evidence:
    """Describe a value read from `cells`. A `reason` makes it low-confidence, and so does uncertain recognition."""
    if reason is None and any(cell.confidence < MIN_RECOGNITION_CONFIDENCE for cell in cells):
        reason = "scan_uncertain"
    source_text = remove_contact_details("\t".join(cell.text for cell in dict.fromkeys(cells)))
    return Evidence(
        confidence=LOW_CONFIDENCE if reason else LABELLED_CONFIDENCE,
        reason=reason,
        page_number=page_number,
        source_text=source_text[:MAX_SOURCE_TEXT_LENGTH],
    )
