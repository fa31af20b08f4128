"""Divides the cells of a day among its scenes."""

import math
from collections.abc import Iterator
from itertools import groupby, pairwise

from app.extraction.rows import Cell, Row, create_cell, get_nearby_rows
from app.extraction.scenes.anchors import SceneAnchor
from app.extraction.scenes.columns import is_text, select_first_column
from app.extraction.scenes.patterns import SETTING_PATTERN
from app.extraction.scenes.tables import is_total_row

# Distances are multiples of the font size. Vertical ones are measured between baselines.
MAX_AREA_OFFSET = 3.5
MAX_SET_NAME_OFFSET = 3
MAX_SET_NAME_INDENT = 8
MAX_LINE_SPACING = 1.5
SAME_LINE_TOLERANCE = 0.45


def split_scene_areas(rows: list[Row], anchors: list[SceneAnchor], heading_rows: set[Row]) -> Iterator[list[Cell]]:
    """Yield the cells of each scene, from its first line to the first line of the next scene on the page."""
    indexes_by_row = {row: index for index, row in enumerate(rows)}
    for _, group in groupby(anchors, key=lambda anchor: anchor.row.page_number):
        areas = [(anchor.cell, _list_cells(rows, indexes_by_row[anchor.row], anchor, heading_rows)) for anchor in group]
        previous_baselines = [-math.inf, *(number_cell.bottom for number_cell, _ in areas[:-1])]
        tops = [_find_area_top(*area, baseline) for area, baseline in zip(areas, previous_baselines, strict=True)]
        for (_, cells), (top, next_top) in zip(areas, pairwise([*tops, math.inf]), strict=True):
            yield [cell for cell in cells if top <= cell.bottom < next_top]


def _list_cells(rows: list[Row], row_index: int, anchor: SceneAnchor, heading_rows: set[Row]) -> list[Cell]:
    """Return the cells around `anchor` without the number itself, up to any heading, day banner or total."""
    cells: list[Cell] = []
    last_word = anchor.cell.words[-1]
    for row in get_nearby_rows(rows, row_index, anchor.cell, MAX_AREA_OFFSET):
        if row.cells[0].top > anchor.cell.bottom and (row in heading_rows or row.dates or is_total_row(row)):
            break
        if row in heading_rows:
            cells.clear()
            continue
        for cell in row.cells:
            if last_word not in cell.words:
                cells.append(cell)
            elif last_word is not cell.words[-1]:
                cells.append(create_cell(cell.words[cell.words.index(last_word) + 1 :]))
    return cells


def _find_area_top(number_cell: Cell, cells: list[Cell], previous_baseline: float) -> float:
    """A scene starts at its set name, which can be above a number that is centred in its row."""
    tolerance = SAME_LINE_TOLERANCE * number_cell.height
    text_cells = [
        cell
        for cell in cells
        if cell.left > number_cell.left
        and cell.bottom > previous_baseline + tolerance
        and -tolerance <= number_cell.bottom - cell.bottom <= MAX_SET_NAME_OFFSET * cell.height
        and is_text(cell)
    ]
    lines = select_first_column(text_cells)
    set_names = [line for line in lines if _is_set_name(line, lines[-1])]
    top = min(cell.bottom for cell in [number_cell, *set_names[-1:]])
    # A long cast list wraps after a comma, and can start higher still.
    for cell in reversed(cells):
        if 0 < top - cell.bottom <= MAX_LINE_SPACING * cell.height and cell.text.endswith(",") and not is_text(cell):
            top = cell.bottom
    return top - tolerance


def _is_set_name(line: Cell, lowest_line: Cell) -> bool:
    """A set name is in capitals. So is a banner between scenes, but that is centred on the page."""
    indent = min(line.left - lowest_line.left, abs(line.centre - lowest_line.centre))
    return bool(SETTING_PATTERN.match(line.text)) or (
        line.text.isupper() and indent <= MAX_SET_NAME_INDENT * line.height
    )
