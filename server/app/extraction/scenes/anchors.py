"""The printed scene numbers that the other parts of a scene are read around."""

from collections.abc import Iterator
from itertools import takewhile
from typing import NamedTuple

from app.extraction.layout import Word
from app.extraction.rows import MAX_LINE_GAP, Cell, Row, create_cell
from app.extraction.scenes.patterns import (
    FRACTION_PATTERN,
    LIST_SEPARATOR_PATTERN,
    OTHER_NUMBER_PATTERN,
    PART_PATTERN,
    SCENE_CELL_PATTERN,
    SETTING_PATTERN,
)

MAX_NUMBER_WORD_COUNT = 30


class SceneAnchor(NamedTuple):
    """The numbers of one strip or table row. `cell` holds only their words, with any label or remark."""

    numbers: list[str]
    cell: Cell
    row: Row

    @property
    def has_trailing_separator(self) -> bool:
        return self.cell.text.endswith((",", "&"))


def read_anchor(words: list[Word], row: Row) -> SceneAnchor | None:
    """Read `words` that are only scene numbers, or scene numbers and then INT or EXT."""
    number_words = list(takewhile(lambda word: not SETTING_PATTERN.match(word.text), words))
    if len(number_words) > MAX_NUMBER_WORD_COUNT:
        return None
    match = SCENE_CELL_PATTERN.fullmatch(" ".join(word.text for word in number_words))
    if not match or OTHER_NUMBER_PATTERN.fullmatch(match["numbers"]):
        return None
    return SceneAnchor(LIST_SEPARATOR_PATTERN.split(match["numbers"]), create_cell(number_words), row)


def join_wrapped_anchors(anchors: list[SceneAnchor]) -> Iterator[SceneAnchor]:
    """In a narrow column, a list wraps after a comma, and "106A pt2" before its part."""
    joined_rows = set()
    for anchor in (anchor for anchor in anchors if anchor.row not in joined_rows):
        joined_anchor = anchor
        for row, cell in anchor.row.find_cells_below(anchor.cell, MAX_LINE_GAP):
            is_wrapped = joined_anchor.has_trailing_separator or PART_PATTERN.fullmatch(cell.text)
            if not is_wrapped or not (longer_anchor := read_anchor([*joined_anchor.cell.words, *cell.words], row)):
                break
            joined_anchor = longer_anchor
            joined_rows.add(row)
        yield anchor._replace(numbers=joined_anchor.numbers)


def remove_fractions(anchors: list[SceneAnchor]) -> list[SceneAnchor]:
    """Keep "5/8" as scene 8 of episode 5 only where most other numbers are like "5/20"."""
    certain_anchors = [anchor for anchor in anchors if not FRACTION_PATTERN.fullmatch(anchor.cell.text)]
    episodic_count = sum("/" in anchor.cell.text for anchor in certain_anchors)
    return anchors if 2 * episodic_count >= len(certain_anchors) else certain_anchors
