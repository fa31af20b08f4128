"""The printed scene numbers that the other parts of a scene are read around."""

from collections.abc import Iterator
from itertools import takewhile
from typing import NamedTuple

from app.extraction.layout import Word
from app.extraction.rows import Cell, Row, create_cell
from app.extraction.scenes.patterns import (
    LABELLED_SCENES_PATTERN,
    LIST_SEPARATOR_PATTERN,
    PAGE_COUNT_PATTERN,
    SCENE_CELL_PATTERN,
    SETTING_PATTERN,
    TIME_OR_ORDINAL_PATTERN,
)

MAX_NUMBER_WORD_COUNT = 30


class SceneAnchor(NamedTuple):
    """The numbers of one strip or table row. `cell` holds only their words."""

    numbers: list[str]
    cell: Cell
    row: Row


def read_anchor(words: list[Word], row: Row) -> SceneAnchor | None:
    """Read `words` that are only scene numbers, or scene numbers and then INT or EXT."""
    number_words = list(takewhile(lambda word: not SETTING_PATTERN.match(word.text), words))
    if not 0 < len(number_words) <= MAX_NUMBER_WORD_COUNT:
        return None
    cell = create_cell(number_words)
    match = SCENE_CELL_PATTERN.fullmatch(cell.text)
    if not match or TIME_OR_ORDINAL_PATTERN.fullmatch(cell.text):
        return None
    return SceneAnchor(LIST_SEPARATOR_PATTERN.split(match["numbers"]), cell, row)


def find_labelled_anchors(rows: list[Row]) -> Iterator[SceneAnchor]:
    for row in rows:
        if match := LABELLED_SCENES_PATTERN.search(row.text):
            yield SceneAnchor(LIST_SEPARATOR_PATTERN.split(match["numbers"]), row.get_span(*match.span("numbers")), row)


def remove_page_counts(anchors: list[SceneAnchor]) -> list[SceneAnchor]:
    """Keep "5/8" as scene 8 of episode 5 only among numbers such as "5/20"."""
    certain_anchors = [anchor for anchor in anchors if not PAGE_COUNT_PATTERN.fullmatch(anchor.cell.text)]
    return anchors if any("/" in anchor.cell.text for anchor in certain_anchors) else certain_anchors


def get_nearby_rows(rows: list[Row], index: int, max_distance: int) -> list[Row]:
    nearby_rows = rows[max(0, index - max_distance) : index + max_distance + 1]
    return [row for row in nearby_rows if row.page_number == rows[index].page_number]
