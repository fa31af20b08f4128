"""Finds the unit base of a day from its label. The app alone falls back to crew parking or a location."""

from itertools import islice, takewhile

from app.extraction.contact_details import remove_contact_details
from app.extraction.evidence import FieldValue, create_evidence
from app.extraction.labelled_times import find_unqualified_labels
from app.extraction.rows import LABEL_MATCHER, Cell, Row
from app.extraction.times import TIME_PATTERN
from app.extraction.vocabulary import PhraseMatch

MAX_ADDRESS_LINE_COUNT = 3
ADDRESS_LABEL_KINDS = {"unitBase", "crewParking", "location", "excludedPlace"}


def find_unit_base(rows: list[Row]) -> FieldValue | None:
    """An address without a colon before it is low-confidence, because only geometry ties it to the label."""
    for row, label in find_unqualified_labels(rows, "unitBase"):
        value = row.find_label_value(label)
        cells = list(takewhile(_is_address_line, [value] if value else _find_adjacent_cells(row, label)))
        if address := remove_contact_details(", ".join(cell.text.rstrip(",") for cell in cells)):
            return FieldValue(address, create_evidence(row.page_number, cells, None if value else "weak_label"))
    return None


def _find_adjacent_cells(row: Row, label: PhraseMatch) -> list[Cell]:
    """The label is a row heading where it starts a row that names no other address, and otherwise a column heading."""
    if not row.is_cell_end(label.end):
        return []
    if label.start == 0 and len(row.cells) > 1 and all(map(_is_address_line, row.cells[1:])):
        return [row.cells[1]]
    return [cell for _, cell in islice(row.find_cells_below(row.get_cell(label.start)), MAX_ADDRESS_LINE_COUNT)]


def _is_address_line(cell: Cell) -> bool:
    is_label = any(
        label.start == 0 and label.kinds & ADDRESS_LABEL_KINDS for label in LABEL_MATCHER.find_matches(cell.text)
    )
    return not is_label and not cell.text.endswith(":") and not TIME_PATTERN.fullmatch(cell.text)
