"""Reads the description, the cast numbers and the page count that are printed around each scene number."""

import math
from collections.abc import Iterator
from itertools import groupby, pairwise
from textwrap import shorten
from typing import NamedTuple
from uuid import UUID

from app.extraction.contact_details import remove_contact_details
from app.extraction.rows import MAX_LINE_GAP, Cell, Row, create_cell
from app.extraction.scenes.anchors import SceneAnchor, find_labelled_anchors, get_nearby_rows, remove_page_counts
from app.extraction.scenes.columns import find_column, is_text, read_cast_numbers, read_page_count
from app.extraction.scenes.patterns import (
    CAST_LIST_PATTERN,
    PAGE_COUNT_PATTERN,
    SETTING_PATTERN,
)
from app.extraction.scenes.strips import find_strip_anchors
from app.extraction.scenes.tables import find_table_anchors, is_total_row
from app.extraction.schemas import Scene

# Distances are multiples of the font size, measured between baselines.
MAX_SET_NAME_RISE = 2.3
MAX_STRIP_DEPTH = 3.5
MAX_LINE_SPACING = 1.5
SAME_LINE_TOLERANCE = 0.45
MAX_ALIGNMENT_OFFSET = 1
MAX_STRIP_ROW_COUNT = 6
MAX_DESCRIPTION_LENGTH = 200


class SceneLayout(NamedTuple):
    """What the days of a document share."""

    table_anchors: dict[Row, SceneAnchor]
    cast_column: Cell | None
    pages_column: Cell | None


def read_scene_layout(rows: list[Row]) -> SceneLayout:
    return SceneLayout(
        find_table_anchors(rows),
        find_column(rows, "cast", CAST_LIST_PATTERN),
        find_column(rows, "pages", PAGE_COUNT_PATTERN),
    )


def read_scenes(rows: list[Row], layout: SceneLayout, shoot_day_id: UUID) -> list[Scene]:
    """Return the scenes of one day in printed order. A scene that is listed twice keeps its first entry."""
    anchors = _find_anchors(rows, layout.table_anchors)
    strips = list(_split_strips(rows, anchors))
    scenes: dict[str, Scene] = {}
    for anchor, strip in zip(anchors, strips, strict=True):
        for number in (number for number in anchor.numbers if number not in scenes):
            scenes[number] = Scene(
                shoot_day_id=shoot_day_id,
                number=number,
                description=_read_description(strip, anchor),
                cast_numbers=read_cast_numbers(strip, layout.cast_column),
                pages=read_page_count(strip, layout.pages_column),
            )
    return list(scenes.values())


def _find_anchors(rows: list[Row], table_anchors: dict[Row, SceneAnchor]) -> list[SceneAnchor]:
    strip_anchors = find_strip_anchors(rows, table_anchors)
    anchors = [anchor for row in rows if (anchor := table_anchors.get(row) or strip_anchors.get(row))]
    # Beside a table or strips, "Scene 92:" introduces a department's requirements, which can be for another day.
    return remove_page_counts(anchors) or list(find_labelled_anchors(rows))


def _split_strips(rows: list[Row], anchors: list[SceneAnchor]) -> Iterator[list[Cell]]:
    """Yield the cells of each scene, from its first line to the first line of the next scene on the page."""
    indexes_by_row = {row: index for index, row in enumerate(rows)}
    for _, group in groupby(anchors, key=lambda anchor: anchor.row.page_number):
        areas = [(anchor.cell, list(_list_cells(rows, indexes_by_row[anchor.row], anchor))) for anchor in group]
        tops = [_find_strip_top(cells, number_cell) for number_cell, cells in areas]
        for (number_cell, cells), (top, next_top) in zip(areas, pairwise([*tops, math.inf]), strict=True):
            bottom = min(next_top, number_cell.bottom + MAX_STRIP_DEPTH * number_cell.height)
            yield [cell for cell in cells if top <= cell.bottom < bottom]


def _list_cells(rows: list[Row], row_index: int, anchor: SceneAnchor) -> Iterator[Cell]:
    """Yield the cells around `anchor` without the number itself, down to the next day banner or total."""
    last_word = anchor.cell.words[-1]
    for row in get_nearby_rows(rows, row_index, MAX_STRIP_ROW_COUNT):
        if row.cells[0].top > anchor.cell.bottom and (row.dates or is_total_row(row)):
            return
        for cell in row.cells:
            if last_word not in cell.words:
                yield cell
            elif last_word is not cell.words[-1]:
                yield create_cell(cell.words[cell.words.index(last_word) + 1 :])


def _find_strip_top(cells: list[Cell], number_cell: Cell) -> float:
    """A strip starts at its set name, which is in capitals, and can be above a number that is centred in its row."""
    tolerance = SAME_LINE_TOLERANCE * number_cell.height
    text_cells = [
        cell
        for cell in cells
        if cell.left > number_cell.left
        and -tolerance <= number_cell.bottom - cell.bottom <= MAX_SET_NAME_RISE * cell.height
        and is_text(cell)
    ]
    set_names = [
        cell for cell in _select_first_column(text_cells) if cell.text.isupper() or SETTING_PATTERN.match(cell.text)
    ]
    top = min(cell.bottom for cell in [number_cell, *set_names[-1:]])
    # A long cast list wraps after a comma, and can start higher still.
    for cell in reversed(cells):
        if 0 < top - cell.bottom <= MAX_LINE_SPACING * cell.height and cell.text.endswith(",") and not is_text(cell):
            top = cell.bottom
    return top - tolerance


def _select_first_column(cells: list[Cell]) -> list[Cell]:
    first_cell = min(cells, key=lambda cell: cell.left, default=None)
    return [cell for cell in cells if first_cell and cell.measure_overlap(first_cell) > 0]


def _read_description(strip: list[Cell], anchor: SceneAnchor) -> str:
    """Return the setting, the set name and the synopsis, as in "INT KITCHEN - Ada burns the toast"."""
    lines: list[Cell] = []
    text_cells = [cell for cell in strip if cell.right > anchor.cell.left and is_text(cell)]
    # The description is beside the number or, in a running order, under it.
    for cell in _select_first_column([cell for cell in text_cells if cell.centre > anchor.cell.right] or text_cells):
        if lines and not _is_continuation(cell, lines[-1]):
            break
        lines.append(cell)
    settings = [cell.text for cell in strip if SETTING_PATTERN.fullmatch(cell.text)]
    title = " ".join([*settings[:1], *(line.text for line in lines[:1])])
    synopsis = " ".join(line.text for line in lines[1:])
    description = remove_contact_details(f"{title} \u2013 {synopsis}" if synopsis else title)
    return shorten(description, MAX_DESCRIPTION_LENGTH, placeholder="\u2026")


def _is_continuation(cell: Cell, previous_cell: Cell) -> bool:
    """A banner between scenes is indented, or further down, or in capitals after a synopsis that is not."""
    tolerance = MAX_ALIGNMENT_OFFSET * cell.height
    is_aligned = (
        cell.left <= previous_cell.words[:2][-1].left + tolerance
        or abs(cell.centre - previous_cell.centre) <= tolerance
    )
    is_adjacent = cell.top - previous_cell.bottom <= MAX_LINE_GAP * previous_cell.height
    return is_aligned and is_adjacent and (previous_cell.text.isupper() or not cell.text.isupper())
