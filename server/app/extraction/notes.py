"""Collects the notes of a day."""

import re
from collections.abc import Iterator
from itertools import islice, pairwise
from textwrap import shorten

from app.extraction.contact_details import CONTACT_DETAIL_PATTERN
from app.extraction.rows import MAX_LABEL_TO_VALUE_GAP, MAX_LINE_GAP, Cell, Row
from app.extraction.section_titles import is_section_title
from app.extraction.vocabulary import PhraseMatch

MAX_NOTE_COUNT = 8
MAX_NOTE_LENGTH = 400
MAX_NOTE_LINE_COUNT = 6
# "HEALTH & SAFETY NOTES"
MAX_HEADING_WORD_COUNT = 4
# A row of more cells belongs to a table.
MAX_PROSE_ROW_CELL_COUNT = 3
# Shorter lines under a heading are the labels of a form.
MIN_SENTENCE_WORD_COUNT = 3
# Text more than this many font sizes right of "Notes:" belongs to the next box.
MAX_LABEL_TO_NOTE_GAP = 20

# "2) ", "- " and a bullet at the start of a line
LIST_MARKER_PATTERN = re.compile(r"(?:\d{1,2}[.)]|[-*\u2022]+) ")


def find_notes(rows: list[Row]) -> str | None:
    """Return one line for each note. A note with a contact detail is left out, since it also names a person."""
    notes = [
        shorten(note, MAX_NOTE_LENGTH, placeholder="\u2026")
        for row in rows
        for label in row.find_labels("notes")
        for note in _join_wrapped_lines(list(islice(_read_note_lines(row, label), MAX_NOTE_LINE_COUNT)))
        if not CONTACT_DETAIL_PATTERN.search(note)
    ]
    return "\n".join(islice(dict.fromkeys(notes), MAX_NOTE_COUNT)) or None


def _read_note_lines(row: Row, label: PhraseMatch) -> Iterator[Cell]:
    """Yield the text after "Notes:", or under a "Notes" heading that has its row to itself."""
    value = row.find_label_value(label)
    if value and _is_note_value(value, row.get_cell(label.start)):
        yield value
        yield from _take_prose(row, value, MAX_LINE_GAP)
    elif len(row.cells) == 1 and len(row.words) <= MAX_HEADING_WORD_COUNT and row.is_cell_end(label.end):
        yield from _take_prose(row, row.cells[0], MAX_LABEL_TO_VALUE_GAP)


def _is_note_value(value: Cell, label_cell: Cell) -> bool:
    gap = value.left - label_cell.right
    is_next_heading = gap > 0 and value.text.isupper() and len(value.words) < MIN_SENTENCE_WORD_COUNT
    return gap <= MAX_LABEL_TO_NOTE_GAP * label_cell.height and not is_next_heading and not is_section_title(value)


def _take_prose(row: Row, cell: Cell, max_gap: float) -> Iterator[Cell]:
    """Yield the lines under `cell`, up to a table, a label, a heading or the next day."""
    for line_row, line in row.find_cells_below(cell, max_gap):
        is_prose = len(line.words) >= MIN_SENTENCE_WORD_COUNT or line.text.endswith((".", "!")) or line.text.islower()
        has_label = any(word.text.endswith(":") for word in line.words[:MAX_HEADING_WORD_COUNT])
        is_table_row = len(line_row.cells) > MAX_PROSE_ROW_CELL_COUNT
        if not is_prose or has_label or is_table_row or line_row.dates or is_section_title(line):
            return
        yield line


def _join_wrapped_lines(lines: list[Cell]) -> list[str]:
    """A line continues the previous one where it starts in lower case, or its first word did not fit there."""
    notes = [line.text for line in lines[:1]]
    max_width = max((line.width for line in lines), default=0)
    for previous_line, line in pairwise(lines):
        is_previous_full = previous_line.width + line.words[0].width > max_width
        starts_note = previous_line.text.endswith((".", "!")) or LIST_MARKER_PATTERN.match(line.text)
        if line.text[0].islower() or (is_previous_full and not starts_note):
            notes[-1] += f" {line.text}"
        else:
            notes.append(line.text)
    return notes
