"""Collects the notes of a day."""

from collections.abc import Iterator
from itertools import islice, takewhile
from textwrap import shorten

from app.extraction.dates import find_dates
from app.extraction.evidence import CONTACT_DETAIL_PATTERN
from app.extraction.labels import LABEL_PUNCTUATION
from app.extraction.rows import MAX_LINE_GAP, Cell, Row
from app.extraction.vocabulary import PhraseMatch

MAX_NOTES_LENGTH = 600
MAX_NOTE_LINE_COUNT = 6
# "HEALTH & SAFETY NOTES"
MAX_HEADING_WORD_COUNT = 4
# In a row of more cells, "Notes" heads a column about single scenes or people.
MAX_HEADING_ROW_CELL_COUNT = 2
# Shorter lines under a heading are the labels of a form.
MIN_SENTENCE_WORD_COUNT = 3


def find_notes(rows: list[Row]) -> str | None:
    """Return one line for each note. A printed line with a contact detail is left out, since it also names a person."""
    notes = []
    for row in rows:
        for label in row.find_labels("notes"):
            lines = islice(_read_note_lines(row, label), MAX_NOTE_LINE_COUNT)
            note = " ".join(line for line in lines if not CONTACT_DETAIL_PATTERN.search(line))
            notes.append(shorten(note, MAX_NOTES_LENGTH, placeholder="\u2026"))
    return "\n".join(dict.fromkeys(filter(None, notes))) or None


def _read_note_lines(row: Row, label: PhraseMatch) -> Iterator[str]:
    cell = row.get_cell(label.start)
    remainder = row.get_cell_text_after(label.end).strip()
    text_after = row.text[label.end :].lstrip(LABEL_PUNCTUATION)
    if remainder and remainder[0] not in LABEL_PUNCTUATION:
        return
    if remainder and text_after:
        value_cell = row.get_cell(len(row.text) - len(text_after))
        if not value_cell.text.endswith(":"):
            yield text_after.partition("\t")[0]
            yield from _take_prose(row.find_cells_below(value_cell, MAX_LINE_GAP))
    elif len(cell.words) <= MAX_HEADING_WORD_COUNT and len(row.cells) <= MAX_HEADING_ROW_CELL_COUNT:
        yield from _take_prose(row.find_cells_below(cell))


def _take_prose(cells: Iterator[Cell]) -> Iterator[str]:
    return (cell.text for cell in takewhile(_is_prose, cells))


def _is_prose(cell: Cell) -> bool:
    is_sentence = len(cell.words) >= MIN_SENTENCE_WORD_COUNT or cell.text.endswith((".", "!"))
    starts_with_label = any(word.text.endswith(":") for word in cell.words[:MIN_SENTENCE_WORD_COUNT])
    return is_sentence and not starts_with_label and not find_dates(cell.text)
