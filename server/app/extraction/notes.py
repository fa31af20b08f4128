"""Collects the notes of a day."""

from collections.abc import Iterator
from itertools import islice
from textwrap import shorten

from app.extraction.contact_details import CONTACT_DETAIL_PATTERN
from app.extraction.rows import MAX_LABEL_TO_VALUE_GAP, MAX_LINE_GAP, Cell, Row
from app.extraction.vocabulary import PhraseMatch

MAX_NOTE_COUNT = 4
MAX_NOTE_LENGTH = 400
MAX_NOTE_LINE_COUNT = 6
# "HEALTH & SAFETY NOTES"
MAX_HEADING_WORD_COUNT = 4
# A row of more cells belongs to a table.
MAX_PROSE_ROW_CELL_COUNT = 3
# Shorter lines under a heading are the labels of a form.
MIN_SENTENCE_WORD_COUNT = 3


def find_notes(rows: list[Row]) -> str | None:
    """Return one line for each note. A printed line with a contact detail is left out, since it also names a person."""
    notes = []
    for row in rows:
        for label in row.find_labels("notes"):
            lines = islice(_read_note_lines(row, label), MAX_NOTE_LINE_COUNT)
            if note := " ".join(line for line in lines if not CONTACT_DETAIL_PATTERN.search(line)):
                notes.append(shorten(note, MAX_NOTE_LENGTH, placeholder="\u2026"))
    return "\n".join(islice(dict.fromkeys(notes), MAX_NOTE_COUNT)) or None


def _read_note_lines(row: Row, label: PhraseMatch) -> Iterator[str]:
    """Yield the text after "Notes:", or under a "Notes" heading that has its row to itself."""
    value = row.find_label_value(label)
    if value and not (row.is_cell_end(label.end) and _is_heading(value)):
        yield value.text
        yield from _take_prose(row, value, MAX_LINE_GAP)
    elif len(row.cells) == 1 and len(row.words) <= MAX_HEADING_WORD_COUNT and row.is_cell_end(label.end):
        yield from _take_prose(row, row.cells[0], MAX_LABEL_TO_VALUE_GAP)


def _is_heading(cell: Cell) -> bool:
    return cell.text.isupper() and len(cell.words) < MIN_SENTENCE_WORD_COUNT


def _take_prose(row: Row, cell: Cell, max_gap: float) -> Iterator[str]:
    """Yield the lines under `cell`, up to a table, a label, a heading or the next day."""
    for line_row, line in row.find_cells_below(cell, max_gap):
        is_sentence = len(line.words) >= MIN_SENTENCE_WORD_COUNT or line.text.endswith((".", "!"))
        has_label = any(word.text.endswith(":") for word in line.words[:MIN_SENTENCE_WORD_COUNT])
        if not is_sentence or has_label or line_row.dates or len(line_row.cells) > MAX_PROSE_ROW_CELL_COUNT:
            return
        yield line.text
