"""Finds the scene numbers that follow the word "Scene" in a list or a running order."""

import re
from collections.abc import Iterator

from app.extraction.rows import Row
from app.extraction.scenes.anchors import SceneAnchor
from app.extraction.scenes.patterns import LABELLED_SCENES_PATTERN, LIST_SEPARATOR_PATTERN, OTHER_NUMBER_PATTERN
from app.extraction.times import read_time

# The start of a cell, or "Today's " in "Today's scenes: 4, 5"
LIST_START_PATTERN = re.compile(r"(?:^|\t)(?:(?:today\S{0,2}|shoot|shooting|filming) )?$", re.IGNORECASE)


def find_mention_anchors(rows: list[Row]) -> Iterator[SceneAnchor]:
    """The label starts its cell or is anywhere in a day banner or a running order entry."""
    for row in rows:
        for match in LABELLED_SCENES_PATTERN.finditer(row.text):
            is_listed = (
                LIST_START_PATTERN.search(row.text, 0, match.start()) or row.dates or is_running_order_entry(row)
            )
            if is_listed and not OTHER_NUMBER_PATTERN.fullmatch(match["numbers"]):
                numbers = LIST_SEPARATOR_PATTERN.split(match["numbers"])
                yield SceneAnchor(numbers, row.get_span(*match.span("numbers")), row)


def is_running_order_entry(row: Row) -> bool:
    """Match "8:00 AM  Shoot Scene 4"."""
    return bool(read_time(row.text) and LABELLED_SCENES_PATTERN.search(row.text))
