"""Tells the columns of a scene apart. A lone "2" can be a cast number or a page count, so its position decides."""

import re

from app.extraction.rows import Cell, Row, create_cell
from app.extraction.scenes.patterns import (
    CAST_LIST_PATTERN,
    CAST_NUMBER_PATTERN,
    PAGE_COUNT_CELL_PATTERN,
    PAGE_COUNT_PATTERN,
    TIME_OF_DAY_PATTERN,
)
from app.extraction.vocabulary import VOCABULARY, normalise_phrase

STRIP_LABELS = [
    *VOCABULARY["timesOfDay"],
    *VOCABULARY["labels"]["scene"],
    *VOCABULARY["sceneColumns"]["number"],
    *VOCABULARY["sceneColumns"]["cast"],
]
STRIP_LABEL_WORDS = {word for label in STRIP_LABELS for word in label.split()}

# "QUAY" in "EXT. QUAY 2"
LONG_WORD_PATTERN = re.compile(r"[^\W\d_]{3,}")


def is_text(cell: Cell) -> bool:
    """Return whether `cell` holds words, and not only numbers and the labels of a strip."""
    return any(word.lower() not in STRIP_LABEL_WORDS for word in LONG_WORD_PATTERN.findall(cell.text))


def has_page_count(row: Row) -> bool:
    return any(PAGE_COUNT_CELL_PATTERN.match(cell.text) for cell in row.cells)


def has_time_of_day(row: Row) -> bool:
    return any(TIME_OF_DAY_PATTERN.fullmatch(cell.text) for cell in row.cells)


def select_first_column(cells: list[Cell]) -> list[Cell]:
    first_cell = min(cells, key=lambda cell: cell.left, default=None)
    return [cell for cell in cells if first_cell and cell.measure_overlap(first_cell) > 0]


def find_column(cells: list[Cell], value_pattern: re.Pattern[str]) -> Cell | None:
    """Return a cell of the column: the median of those that match `value_pattern`."""
    values = sorted(filter(None, (_find_value(cell, value_pattern) for cell in cells)), key=lambda cell: cell.centre)
    return values[len(values) // 2] if values else None


def find_column_heading(cells: list[Cell], kind: str) -> Cell | None:
    return next((cell for cell in cells if normalise_phrase(cell.text) in VOCABULARY["sceneColumns"][kind]), None)


def read_cast_numbers(cells: list[Cell], column: Cell | None) -> list[str]:
    list_cells = [cell for cell in cells if not is_text(cell) or CAST_LIST_PATTERN.match(cell.text)]
    lists = " ".join(text for cell in list_cells for text in CAST_LIST_PATTERN.findall(cell.text))
    return list(dict.fromkeys([*CAST_NUMBER_PATTERN.findall(lists), *_find_lone_numbers(cells, column)]))


def read_page_count(cells: list[Cell], column: Cell | None) -> str | None:
    matches = (PAGE_COUNT_PATTERN.search(cell.text) for cell in cells if not is_text(cell))
    counts = [match["count"].removeprefix("0 ") for match in matches if match]
    return next(iter(counts or _find_lone_numbers(cells, column)[-1:]), None)


def _find_value(cell: Cell, value_pattern: re.Pattern[str]) -> Cell | None:
    """The previous column can run into the value, as in "N12 1, 2"."""
    match = value_pattern.search(cell.text)
    return create_cell(cell.words[cell.text.count(" ", 0, match.start()) :]) if match and not is_text(cell) else None


def _find_lone_numbers(cells: list[Cell], column: Cell | None) -> list[str]:
    return [
        word.text
        for cell in cells
        if column and cell.measure_overlap(column) > 0 and not is_text(cell)
        for word in cell.words
        if CAST_NUMBER_PATTERN.fullmatch(word.text) and word.measure_overlap(column) > 0
    ]
