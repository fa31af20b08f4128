"""Assembles the scenes of a day from their numbers and the cells around them."""

from typing import NamedTuple
from uuid import UUID

from app.extraction.rows import Cell, Row
from app.extraction.scenes.anchors import SceneAnchor, join_wrapped_anchors, remove_fractions
from app.extraction.scenes.areas import split_scene_areas
from app.extraction.scenes.columns import (
    find_column,
    find_column_heading,
    has_page_count,
    read_cast_numbers,
    read_page_count,
)
from app.extraction.scenes.descriptions import read_description
from app.extraction.scenes.mentions import find_mention_anchors, is_running_order_entry
from app.extraction.scenes.patterns import CAST_LIST_PATTERN, PAGE_COUNT_PATTERN
from app.extraction.scenes.strips import find_strip_anchors
from app.extraction.scenes.tables import MAX_COLUMN_GAP, find_table_anchors, find_table_headings
from app.extraction.schemas import Scene


class SceneLayout(NamedTuple):
    """What the days of a document share. `table_rows` are the keys of `anchors` that are under a heading."""

    anchors: dict[Row, SceneAnchor]
    table_rows: set[Row]
    heading_rows: set[Row]
    cast_column: Cell | None
    pages_column: Cell | None


def read_scene_layout(rows: list[Row]) -> SceneLayout:
    headings = find_table_headings(rows)
    table_anchors = find_table_anchors(rows, headings)
    anchors_by_row = find_strip_anchors(rows, set(table_anchors)) | table_anchors
    anchors = join_wrapped_anchors([anchors_by_row[row] for row in rows if row in anchors_by_row])
    cells = [cell for row in rows for cell in row.cells]
    return SceneLayout(
        anchors={anchor.row: anchor for anchor in remove_fractions(list(anchors))},
        table_rows=set(table_anchors),
        heading_rows={rows[index] for index in headings},
        cast_column=find_column(cells, CAST_LIST_PATTERN) or find_column_heading(cells, "cast"),
        pages_column=find_column(cells, PAGE_COUNT_PATTERN) or find_column_heading(cells, "pages"),
    )


def read_scenes(rows: list[Row], layout: SceneLayout, shoot_day_id: UUID) -> list[Scene]:
    """Return the scenes of one day in printed order. A scene that is listed twice keeps its first entry."""
    anchors = _select_anchors(rows, layout)
    areas = list(split_scene_areas(rows, anchors, layout.heading_rows))
    # The table of an advance day can have other column widths than the main day's.
    day_cells = [cell for cells in areas for cell in cells]
    cast_column = find_column(day_cells, CAST_LIST_PATTERN) or layout.cast_column
    pages_column = find_column(day_cells, PAGE_COUNT_PATTERN) or layout.pages_column
    scenes: dict[str, Scene] = {}
    for anchor, cells in zip(anchors, areas, strict=True):
        for number in (number for number in anchor.numbers if number not in scenes):
            scenes[number] = Scene(
                shoot_day_id=shoot_day_id,
                number=number,
                description=read_description(cells, anchor.cell),
                cast_numbers=read_cast_numbers(cells, cast_column),
                pages=read_page_count(cells, pages_column),
            )
    return list(scenes.values())


def _select_anchors(rows: list[Row], layout: SceneLayout) -> list[SceneAnchor]:
    """Beside a table or strips, "Scene 92" introduces a department's requirements, which can be for another day."""
    anchors = []
    column = None
    for anchor in filter(None, map(layout.anchors.get, rows)):
        column = anchor.cell if anchor.row in layout.table_rows else column
        is_aligned = column is None or column.measure_overlap(anchor.cell) >= -MAX_COLUMN_GAP * column.height
        if is_aligned or has_page_count(anchor.row):
            anchors.append(anchor)
    if all(is_running_order_entry(anchor.row) for anchor in anchors):
        return list(find_mention_anchors(rows))
    return anchors
