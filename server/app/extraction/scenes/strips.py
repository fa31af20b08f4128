"""Finds the scene numbers of strips, which have no column headings: the number is left of INT or EXT."""

import math
import re
from collections import defaultdict
from collections.abc import Callable, Iterator
from typing import NamedTuple

from app.extraction.layout import TextBox, Word
from app.extraction.rows import Cell, Row, get_nearby_rows
from app.extraction.scenes.anchors import SceneAnchor, read_anchor
from app.extraction.scenes.columns import has_page_count, has_time_of_day, is_text
from app.extraction.scenes.patterns import (
    PAGE_COUNT_CELL_PATTERN,
    PAGE_COUNT_PATTERN,
    PHONE_EXTENSION_PATTERN,
    RUNNING_ORDER_TIME_PATTERN,
    SCENE_LABEL_PATTERN,
    SETTING_PATTERN,
)

# The number of a two-line strip is at most this many font sizes above or below INT or EXT.
MAX_STRIP_OFFSET = 2
# The other values of a page count column are whole pages.
MIN_EIGHTHS_RATIO = 0.3


class Strip(NamedTuple):
    """`title` is INT or EXT, or else the set name. `candidates` are the numbers that can be the scene's."""

    title: TextBox
    rows: list[Row]
    candidates: list[SceneAnchor]


def find_strip_anchors(rows: list[Row], table_rows: set[Row]) -> dict[Row, SceneAnchor]:
    """Skip the strips in `table_rows`, whose column heading is the better guide."""
    strips = list(_find_strips(rows, table_rows, _find_setting))
    if not table_rows and not any(strip.candidates for strip in strips):
        strips = list(_find_strips(rows, table_rows, _find_set_name))
    # Alone, "2" can be a scene or a page count, and "1015" a scene or a time. The rest of its column decides.
    columns = _group_columns(strips)
    page_words = _select_column_words(columns, PAGE_COUNT_CELL_PATTERN, MIN_EIGHTHS_RATIO)
    time_words = _select_column_words(columns, RUNNING_ORDER_TIME_PATTERN, min_ratio=1)
    anchors = {anchor.row: anchor for strip in strips if (anchor := _choose_anchor(strip, page_words, time_words))}
    return {anchor.row: anchor for anchor in _find_aligned_anchors(rows, anchors)} | anchors


def _find_setting(row: Row) -> Word | None:
    """Return INT or EXT where it starts a cell, follows a number, or is in capitals in the cell after one."""
    for cell in row.cells:
        for word in cell.words:
            if SETTING_PATTERN.match(word.text.lstrip("(")) and not PHONE_EXTENSION_PATTERN.search(cell.text):
                is_first = word is cell.words[0] or read_anchor(cell.words, row)
                if is_first or (
                    word.text.isupper() and row.cells[1:2] == [cell] and read_anchor(row.cells[0].words, row)
                ):
                    return word
    return None


def _find_set_name(row: Row) -> Cell | None:
    """On a board that prints no INT or EXT, a strip is a row with a page count."""
    return next(filter(is_text, row.cells), None) if has_page_count(row) and not row.dates else None


def _find_strips(rows: list[Row], table_rows: set[Row], find_title: Callable[[Row], TextBox | None]) -> Iterator[Strip]:
    for index, row in enumerate(rows):
        if row not in table_rows and (title := find_title(row)):
            strip_rows = get_nearby_rows(rows, index, title, MAX_STRIP_OFFSET)
            if table_rows.isdisjoint(strip_rows):
                yield Strip(title, strip_rows, _find_candidates(strip_rows, row, title))


def _find_candidates(strip_rows: list[Row], title_row: Row, title: TextBox) -> list[SceneAnchor]:
    """A number right of `title` needs a label."""
    left_anchors = (read_anchor(cell.words, row) for row in strip_rows for cell in row.cells if cell.left < title.left)
    labelled_anchors = (
        read_anchor(cell.words, title_row) for cell in title_row.cells if SCENE_LABEL_PATTERN.match(cell.text)
    )
    return list(filter(None, left_anchors)) or list(filter(None, labelled_anchors))


def _group_columns(strips: list[Strip]) -> list[list[Cell]]:
    """Group the cells left of the titles that start with a digit, by horizontal overlap and by line of the strip."""
    entries = [
        (cell, round((cell.bottom - title.bottom) / title.height))
        for title, rows, _ in strips
        for row in rows
        for cell in row.cells
        if cell.right < title.left and cell.text[0].isdigit()
    ]
    # A cell near two titles belongs to the nearer one.
    line_indexes = dict(sorted(entries, key=lambda entry: -abs(entry[1])))
    columns = defaultdict(list)
    column_right = -math.inf
    for cell, line_index in sorted(line_indexes.items(), key=lambda entry: entry[0].left):
        if cell.left > column_right:
            column_right = cell.right
        columns[column_right, line_index].append(cell)
    return list(columns.values())


def _select_column_words(columns: list[list[Cell]], pattern: re.Pattern[str], min_ratio: float) -> set[Word]:
    """Return the first words of the cells of each column in which at least `min_ratio` of them match `pattern`."""
    return {
        cell.words[0]
        for column in columns
        if sum(bool(pattern.fullmatch(cell.text)) for cell in column) >= min_ratio * len(column)
        for cell in column
    }


def _choose_anchor(strip: Strip, page_words: set[Word], time_words: set[Word]) -> SceneAnchor | None:
    """Prefer a labelled number, then one that is not a page count, then the one nearest to the title."""
    title = strip.title
    labels = [
        word
        for row in strip.rows
        for word in row.words
        if abs(word.bottom - title.bottom) < title.height and SCENE_LABEL_PATTERN.fullmatch(word.text)
    ]

    def rank_anchor(anchor: SceneAnchor) -> tuple[bool, bool, int, float]:
        cell = anchor.cell
        half_line_count = round(2 * abs(cell.bottom - title.bottom) / title.height)
        is_labelled = any(_is_label_of(label, cell) for label in labels)
        is_page_count = cell.words[0] in page_words or PAGE_COUNT_PATTERN.fullmatch(cell.text)
        return is_labelled, not is_page_count, -half_line_count, cell.left

    candidates = [anchor for anchor in strip.candidates if anchor.cell.words[0] not in time_words]
    if not candidates:
        return None
    best_anchor = max(candidates, key=rank_anchor)
    # A wrapped list starts at its first line.
    return next(
        anchor
        for anchor in candidates
        if anchor is best_anchor
        or (anchor.has_trailing_separator and anchor.cell.measure_overlap(best_anchor.cell) > 0)
    )


def _is_label_of(label: Word, cell: Cell) -> bool:
    """A label is left of its number or above it. A number left of "Scenes:" is the breakdown sheet's."""
    is_same_line = abs(cell.bottom - label.bottom) < label.height / 2
    is_after = cell.right > label.right if is_same_line else cell.bottom > label.bottom
    return is_after and label.measure_overlap(cell) > -cell.height


def _find_aligned_anchors(rows: list[Row], anchors: dict[Row, SceneAnchor]) -> Iterator[SceneAnchor]:
    """A strip without INT or EXT has its number, and a page count or time of day, where the previous strip does."""
    previous_anchor = next(iter(anchors.values()), None)
    for row in rows:
        if row in anchors:
            previous_anchor = anchors[row]
        elif previous_anchor and not row.dates and _shares_field(row, previous_anchor.row):
            column = previous_anchor.cell
            cell = max(row.cells, key=column.measure_overlap)
            is_number_cell = column.measure_overlap(cell) > 0 and not PAGE_COUNT_CELL_PATTERN.fullmatch(cell.text)
            if is_number_cell and (anchor := read_anchor(cell.words, row)):
                yield anchor


def _shares_field(row: Row, other_row: Row) -> bool:
    return any(has_field(row) and has_field(other_row) for has_field in (has_page_count, has_time_of_day))
