"""Finds the scene numbers under a "Scene" column heading."""

from collections.abc import Iterator
from itertools import pairwise

from app.extraction.people_tables import find_people_column_kinds
from app.extraction.rows import Cell, Row, get_nearby_rows
from app.extraction.scenes.anchors import SceneAnchor, read_anchor
from app.extraction.scenes.columns import find_column_heading, has_page_count, has_time_of_day
from app.extraction.scenes.patterns import SETTING_PATTERN
from app.extraction.scenes.strips import MAX_STRIP_OFFSET
from app.extraction.scenes.table_headings import COLUMN_MATCHER, TableHeading, read_table_heading
from app.extraction.section_titles import is_section_title
from app.extraction.times import read_time
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher, normalise_phrase

# A number is at most this many font sizes to the side of its column heading.
MAX_COLUMN_GAP = 2
MIN_PEOPLE_COLUMN_COUNT = 2
# In a row of this many headings, one word such as "Name" is enough to mark a cast table.
MIN_CAST_TABLE_COLUMN_COUNT = 4
NAME_SEPARATORS = ("-", "\u2013", "\u2014", ":")

PEOPLE_COLUMN_MATCHER = PhraseMatcher(VOCABULARY["crewColumns"])


def find_table_headings(rows: list[Row]) -> dict[int, TableHeading]:
    """Return the headings by row index."""
    return {index: heading for index in range(len(rows)) if (heading := read_table_heading(rows, index))}


def find_table_anchors(rows: list[Row], headings: dict[int, TableHeading]) -> dict[Row, SceneAnchor]:
    """Read the whole document, since one heading can serve many days."""
    anchors: list[SceneAnchor] = []
    for start, end in pairwise([*headings, len(rows)]):
        heading, body_rows = headings[start], rows[start + 1 : end]
        # After the scene table, a scene column elsewhere on the page says where cast or vehicles are needed.
        if (
            not anchors
            or heading.has_script_columns
            or _is_in_column(anchors[-1].cell, heading.number_cells[0], heading)
        ):
            columns = (list(_read_column(body_rows, column, heading)) for column in heading.number_cells)
            anchors += next(filter(None, columns), [])
    return {anchor.row: anchor for anchor in anchors}


def is_total_row(row: Row) -> bool:
    """Match "Total" and "Total pages: 6 2/8", but not the synopsis "Total darkness"."""
    return any(
        normalise_phrase(cell.words[0].text) in VOCABULARY["totalWords"]
        and (len(cell.words) == 1 or "pages" in COLUMN_MATCHER.find_kinds(cell.text))
        for cell in row.cells
    )


def _read_column(rows: list[Row], column: Cell, heading: TableHeading) -> Iterator[SceneAnchor]:
    """From a total or another part's heading to the next day, a number counts only in an unmistakable scene row."""
    is_after_total = False
    other_heading_row = None
    for index, row in enumerate(rows):
        anchor = _read_number(row, column, heading)
        if row.dates:
            is_after_total = False
            # A date can also be a remark in a cast row or, on a later page, the header of the crew list.
            if anchor is None and other_heading_row and other_heading_row.page_number == row.page_number:
                other_heading_row = None
        elif anchor is None:
            is_after_total = is_after_total or is_total_row(row)
            other_heading_row = other_heading_row or (row if _is_other_heading(row, column, heading) else None)
        if anchor:
            is_page_number = len(row.cells) == len(get_nearby_rows(rows, index, anchor.cell, MAX_STRIP_OFFSET)) == 1
            is_doubtful = is_after_total or other_heading_row or is_page_number or _is_break_time(anchor)
            if not is_doubtful or _has_script_details(row, heading):
                is_after_total = False
                yield anchor


def _is_break_time(anchor: SceneAnchor) -> bool:
    """Match "1300" in "1300  LUNCH"."""
    labels = anchor.row.find_labels("otherTime", "unitCall", "wrap")
    return any(label.start in anchor.row.cell_offsets for label in labels) and read_time(anchor.cell.text) is not None


def _has_script_details(row: Row, heading: TableHeading) -> bool:
    if has_page_count(row) or any(SETTING_PATTERN.match(cell.text) for cell in row.cells):
        return True
    pages_column = find_column_heading(heading.cells, "pages")
    has_whole_pages = pages_column is not None and any(
        cell.text.isdigit() and _is_in_column(cell, pages_column, heading) for cell in row.cells
    )
    # A row of people can also hold a lone "1" or "D", but has a call after the name.
    has_call = any(read_time(cell.text) for cell in row.cells[2:])
    return (has_whole_pages or has_time_of_day(row)) and not has_call


def _is_other_heading(row: Row, column: Cell, heading: TableHeading) -> bool:
    """Match a title, or the headings of a table of people, unless it is beside the scene table."""
    table_right = max(cell.right for cell in heading.cells)
    cells = [cell for cell in row.cells if cell.left < table_right]
    people_kinds = find_people_column_kinds(cells)
    if len(people_kinds) >= MIN_PEOPLE_COLUMN_COUNT:
        return True
    if not cells or any(character.isdigit() for cell in cells for character in cell.text):
        return False
    if is_section_title(cells[0]) and not row.find_labels("otherTime"):
        return True
    # Headings can be in words that the vocabulary lacks, or run together into one cell.
    heading_count = len(PEOPLE_COLUMN_MATCHER.find_matches(row.text))
    is_wide = max(heading_count, len(row.cells)) >= MIN_CAST_TABLE_COLUMN_COUNT
    crosses_column = any(column.measure_overlap(cell) > 0 for cell in cells)
    return crosses_column and ("cast" in people_kinds or (heading_count > 0 and is_wide))


def _read_number(row: Row, column: Cell, heading: TableHeading) -> SceneAnchor | None:
    # Under "EP SC", the scene is the second of two numbers.
    words = max(reversed(row.cells), key=column.measure_overlap).words
    anchor = read_anchor(words, row)
    # A number that fills its column runs into the description, and "4 - Kitchen" shares a column with it.
    if anchor is None and len(words) > 1 and (words[1].left > column.right or words[1].text in NAME_SEPARATORS):
        anchor = read_anchor(words[:1], row)
    return anchor if anchor and _is_in_column(anchor.cell, column, heading) else None


def _is_in_column(cell: Cell, column: Cell, heading: TableHeading) -> bool:
    is_near = column.measure_overlap(cell) >= -MAX_COLUMN_GAP * cell.height
    return is_near and max(heading.cells, key=cell.measure_overlap) is column
