"""A value together with where it was read and how far it can be trusted."""

from typing import NamedTuple

from app.extraction.contact_details import remove_contact_details
from app.extraction.rows import Cell
from app.extraction.schemas import Evidence

LOW_CONFIDENCE = 0.5
# The app reads more layouts, so a value that it does not flag outranks the server's.
LABELLED_CONFIDENCE = 0.6
MIN_RECOGNITION_CONFIDENCE = 0.85
MAX_SOURCE_TEXT_LENGTH = 120


class FieldValue(NamedTuple):
    value: str
    evidence: Evidence

    def flag(self, reason: str) -> "FieldValue":
        """Return this value at low confidence."""
        return FieldValue(self.value, self.evidence.model_copy(update={"confidence": LOW_CONFIDENCE, "reason": reason}))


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
