"""Finds the scene numbers of a day: under a column heading, left of INT or EXT in a strip, or after a label."""

from collections.abc import Iterator
from functools import partial
from itertools import takewhile
from typing import NamedTuple

from app.extraction.layout import TextBox, Word
from app.extraction.rows import Cell, Row, create_cell
from app.extraction.scenes.patterns import (
    COLUMN_MATCHER,
    LABELLED_SCENES_PATTERN,
    LIST_SEPARATOR_PATTERN,
    PAGE_COUNT_PATTERN,
    SCENE_CELL_PATTERN,
    SCENE_LABEL_PATTERN,
    SETTING_PATTERN,
    TIME_OR_ORDINAL_PATTERN,
)
from app.extraction.vocabulary import VOCABULARY, normalise_phrase

# The number of a two-line strip is at most this many font sizes, and this many rows, above or below INT or EXT.
MAX_STRIP_OFFSET = 1.7
MAX_STRIP_ROW_DISTANCE = 3
# A number is at most this many font sizes to the side of its column heading.
MAX_COLUMN_GAP = 2
MAX_NUMBER_WORD_COUNT = 8
MIN_TABLE_HEADING_COUNT = 2
OTHER_TABLE_HEADINGS = {"id", *(phrase for phrases in VOCABULARY["crewColumns"].values() for phrase in phrases)}


class SceneAnchor(NamedTuple):
    """The printed numbers of one strip or table row. `row_index` refers to the day's rows."""

    numbers: list[str]
    cell: Cell
    row_index: int


def find_anchors(rows: list[Row]) -> list[SceneAnchor]:
    table_anchors = list(_find_table_anchors(rows))
    anchors = {anchor.row_index: anchor for anchor in [*_find_strip_anchors(rows, table_anchors), *table_anchors]}
    # Beside a table or strips, "Scene 92:" introduces a department's requirements, which can be for another day.
    return [anchors[index] for index in sorted(anchors)] or list(_find_labelled_anchors(rows))


def get_nearby_indexes(rows: list[Row], index: int, max_distance: int) -> list[int]:
    indexes = range(max(0, index - max_distance), min(len(rows), index + max_distance + 1))
    return [other_index for other_index in indexes if rows[other_index].page_number == rows[index].page_number]


def is_total_row(row: Row) -> bool:
    return any(normalise_phrase(cell.words[0].text) in VOCABULARY["totalWords"] for cell in row.cells)


def _read_anchor(cell: Cell, row_index: int) -> SceneAnchor | None:
    """Read a cell that holds only scene numbers, or scene numbers and then INT or EXT."""
    words = list(takewhile(lambda word: not SETTING_PATTERN.match(word.text), cell.words))
    if not 0 < len(words) <= MAX_NUMBER_WORD_COUNT:
        return None
    number_cell = create_cell(words)
    match = SCENE_CELL_PATTERN.fullmatch(number_cell.text)
    if not match or TIME_OR_ORDINAL_PATTERN.fullmatch(number_cell.text):
        return None
    return SceneAnchor(LIST_SEPARATOR_PATTERN.split(match["numbers"]), number_cell, row_index)


def _find_table_anchors(rows: list[Row]) -> Iterator[SceneAnchor]:
    """A scene table runs until the heading of another table."""
    headings: list[Cell] = []
    number_heading = None
    for index, row in enumerate(rows):
        if heading := _find_number_heading(row):
            headings, number_heading = row.cells, heading
        elif number_heading and _is_table_end(row):
            number_heading = None
        elif number_heading and (anchor := _read_anchor(max(row.cells, key=number_heading.measure_overlap), index)):
            is_near = number_heading.measure_overlap(anchor.cell) > -MAX_COLUMN_GAP * anchor.cell.height
            if is_near and max(headings, key=anchor.cell.measure_overlap) is number_heading:
                yield anchor


def _find_number_heading(row: Row) -> Cell | None:
    heading = next((word for word in row.words if SCENE_LABEL_PATTERN.fullmatch(word.text)), None)
    if heading is None or any(map(str.isdigit, row.text)):
        return None
    cell = next(cell for cell in row.cells if heading in cell.words)
    other_kinds = {kind for other in row.cells if other is not cell for kind in COLUMN_MATCHER.find_kinds(other.text)}
    is_number_column = COLUMN_MATCHER.find_kinds(cell.text) == {"number"} and len(cell.words) <= 3
    return cell if is_number_column and other_kinds & {"description", "pages", "dayNight"} else None


def _is_table_end(row: Row) -> bool:
    heading_count = sum(normalise_phrase(cell.text) in OTHER_TABLE_HEADINGS for cell in row.cells)
    return heading_count >= MIN_TABLE_HEADING_COUNT or is_total_row(row)


def _find_strip_anchors(rows: list[Row], table_anchors: list[SceneAnchor]) -> list[SceneAnchor]:
    table_words = {anchor.cell.words[0] for anchor in table_anchors}
    anchors = []
    for index, row in enumerate(rows):
        if setting := _find_setting(row, index):
            candidates = list(_find_strip_candidates(rows, index, setting))
            if candidates and all(candidate.cell.words[0] not in table_words for candidate in candidates):
                anchors.append(max(candidates, key=partial(_rank_strip_candidate, rows, setting)))
    return [*_find_aligned_anchors(rows, anchors), *anchors]


def _find_setting(row: Row, row_index: int) -> Word | None:
    """Return INT or EXT where it starts a cell or follows a scene number, and not in a sentence or a phone number."""
    for cell in row.cells:
        for word in cell.words:
            if SETTING_PATTERN.match(word.text) and (word is cell.words[0] or _read_anchor(cell, row_index)):
                return word
    return None


def _find_strip_candidates(rows: list[Row], index: int, setting: TextBox) -> Iterator[SceneAnchor]:
    for row_index in get_nearby_indexes(rows, index, MAX_STRIP_ROW_DISTANCE):
        for cell in rows[row_index].cells:
            is_level = abs(cell.bottom - setting.bottom) <= MAX_STRIP_OFFSET * max(cell.height, setting.height)
            if is_level and cell.left < setting.left and (anchor := _read_anchor(cell, row_index)):
                yield anchor


def _rank_strip_candidate(rows: list[Row], setting: TextBox, anchor: SceneAnchor) -> tuple[bool, bool, int, float]:
    """Prefer a labelled number, then one that is not a page count, then the one nearest to INT or EXT."""
    cell = anchor.cell
    is_labelled = any(
        SCENE_LABEL_PATTERN.fullmatch(word.text)
        and word.measure_overlap(cell) > -cell.height
        and -cell.height / 2 <= cell.bottom - word.bottom <= MAX_STRIP_OFFSET * word.height
        and abs(word.bottom - setting.bottom) < setting.height
        for row_index in get_nearby_indexes(rows, anchor.row_index, MAX_STRIP_ROW_DISTANCE)
        for word in rows[row_index].words
    )
    half_line_count = round(2 * abs(cell.bottom - setting.bottom) / setting.height)
    return is_labelled, not PAGE_COUNT_PATTERN.fullmatch(cell.text), -half_line_count, cell.left


def _find_aligned_anchors(rows: list[Row], strip_anchors: list[SceneAnchor]) -> Iterator[SceneAnchor]:
    """A strip without INT or EXT still has a page count, and its number in the same column as the others."""
    if not strip_anchors:
        return
    column = strip_anchors[0].cell
    for index, row in enumerate(rows):
        cell = max(row.cells, key=column.measure_overlap)
        has_page_count = any(PAGE_COUNT_PATTERN.match(other.text) for other in row.cells if other is not cell)
        if has_page_count and column.measure_overlap(cell) > 0 and (anchor := _read_anchor(cell, index)):
            yield anchor


def _find_labelled_anchors(rows: list[Row]) -> Iterator[SceneAnchor]:
    for index, row in enumerate(rows):
        if match := LABELLED_SCENES_PATTERN.search(row.text):
            yield SceneAnchor(
                LIST_SEPARATOR_PATTERN.split(match["numbers"]), row.get_span(*match.span("numbers")), index
            )
