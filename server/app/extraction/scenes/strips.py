"""Finds the scene numbers of strips, which have no column headings: the number is left of INT or EXT."""

import re
from collections.abc import Iterator

from app.extraction.layout import Word
from app.extraction.rows import Cell, Row
from app.extraction.scenes.anchors import SceneAnchor, get_nearby_rows, read_anchor
from app.extraction.scenes.patterns import PAGE_COUNT_PATTERN, SCENE_LABEL_PATTERN, SETTING_PATTERN

# The number of a two-line strip is at most this many font sizes, and this many rows, above or below INT or EXT.
MAX_STRIP_OFFSET = 2
MAX_STRIP_ROW_DISTANCE = 3

# "0900" and "1430" in a running order
RUNNING_ORDER_TIME_PATTERN = re.compile(r"[0-2]\d[0-5][05]")


def find_strip_anchors(rows: list[Row], table_anchors: dict[Row, SceneAnchor]) -> dict[Row, SceneAnchor]:
    """Skip the strips that are rows of a scene table, whose heading is the better guide."""
    anchors = []
    for index, row in enumerate(rows):
        if setting := _find_setting(row):
            strip_rows = [
                other_row
                for other_row in get_nearby_rows(rows, index, MAX_STRIP_ROW_DISTANCE)
                if abs(other_row.cells[0].bottom - setting.bottom) <= MAX_STRIP_OFFSET * setting.height
            ]
            if table_anchors.keys().isdisjoint(strip_rows) and (anchor := _choose_anchor(strip_rows, setting)):
                anchors.append(anchor)
    aligned_anchors = list(_find_aligned_anchors(rows, anchors[0].cell)) if anchors else []
    return {anchor.row: anchor for anchor in [*aligned_anchors, *anchors]}


def _find_setting(row: Row) -> Word | None:
    """Return INT or EXT where it starts a cell or follows a scene number, and not in a sentence or a phone number."""
    for cell in row.cells:
        for word in cell.words:
            if SETTING_PATTERN.match(word.text) and (word is cell.words[0] or read_anchor(cell.words, row)):
                return word
    return None


def _choose_anchor(strip_rows: list[Row], setting: Word) -> SceneAnchor | None:
    """Prefer a labelled number, then one that is not a page count, then the one nearest to INT or EXT."""
    labels = [
        word
        for row in strip_rows
        for word in row.words
        if abs(word.bottom - setting.bottom) < setting.height and SCENE_LABEL_PATTERN.fullmatch(word.text)
    ]

    def rank_anchor(anchor: SceneAnchor) -> tuple[bool, bool, int, float]:
        cell = anchor.cell
        half_line_count = round(2 * abs(cell.bottom - setting.bottom) / setting.height)
        is_labelled = any(_is_label_of(label, cell) for label in labels)
        return is_labelled, not PAGE_COUNT_PATTERN.fullmatch(cell.text), -half_line_count, cell.left

    candidates = (
        read_anchor(cell.words, row)
        for row in strip_rows
        for cell in row.cells
        if cell.left < setting.left and not RUNNING_ORDER_TIME_PATTERN.fullmatch(cell.text)
    )
    return max(filter(None, candidates), key=rank_anchor, default=None)


def _is_label_of(label: Word, cell: Cell) -> bool:
    """A label is left of its number or above it. A number left of "Scenes:" is the breakdown sheet's."""
    is_same_line = abs(cell.bottom - label.bottom) < label.height / 2
    is_after = cell.right > label.right if is_same_line else cell.bottom > label.bottom
    return is_after and label.measure_overlap(cell) > -cell.height


def _find_aligned_anchors(rows: list[Row], column: Cell) -> Iterator[SceneAnchor]:
    """A strip without INT or EXT still has a page count, and its number in the same column as the others."""
    for row in rows:
        cell = max(row.cells, key=column.measure_overlap)
        has_page_count = any(PAGE_COUNT_PATTERN.match(other.text) for other in row.cells if other is not cell)
        if has_page_count and column.measure_overlap(cell) > 0 and (anchor := read_anchor(cell.words, row)):
            yield anchor
