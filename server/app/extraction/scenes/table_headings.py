"""Recognises the column headings of a scene table."""

import re
from typing import NamedTuple

from app.extraction.people_tables import find_people_column_kinds, is_call_table_heading
from app.extraction.rows import Cell, Row, create_cell, get_nearby_rows
from app.extraction.scenes.columns import is_text
from app.extraction.scenes.patterns import SETTING_PATTERN
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher, create_alternation, normalise_phrase

MAX_HEADING_WORD_COUNT = 5
# Headings that wrap, or are centred beside one that does, are at most this many font sizes apart vertically.
MAX_HEADING_OFFSET = 1.3
# The labels of a strip are in smaller type than its INT or EXT, and on a baseline up to this many font sizes away.
MAX_LABEL_OFFSET = 0.8
# With this many headings, "Scene" starts a table whatever the others are called.
MIN_UNKNOWN_HEADING_COUNT = 3

SET_COLUMN_KINDS = {"description", "location", "dayNight"}
COLUMN_MATCHER = PhraseMatcher(VOCABULARY["sceneColumns"])

_HEADING_WORD = create_alternation([*VOCABULARY["sceneColumns"]["number"], *VOCABULARY["sceneColumns"]["pages"]])
# "Scn", "Pages"
HEADING_WORD_PATTERN = re.compile(rf"\b(?:{_HEADING_WORD})\b", re.IGNORECASE)
# "#", "No."
NUMBER_SIGN_PATTERN = re.compile(r"#|no\.?", re.IGNORECASE)
# "INT / EXT", "I/E"
SETTING_HEADING_PATTERN = re.compile(r"\b(?:int|ext|i|e)\.? ?(?:[/-]|or) ?(?:int|ext|i|e)?(?![a-z])", re.IGNORECASE)


class TableHeading(NamedTuple):
    """`number_cells` are the `cells` that can head the scene numbers, best first. `kinds` are the other columns'."""

    cells: list[Cell]
    number_cells: list[Cell]
    kinds: set[str]

    @property
    def has_script_columns(self) -> bool:
        """Tables of cast, extras and vehicles have a scene column too, but neither pages nor day and night."""
        return not self.kinds.isdisjoint(("pages", "dayNight"))


def read_table_heading(rows: list[Row], index: int) -> TableHeading | None:
    row = rows[index]
    if not HEADING_WORD_PATTERN.search(row.text) or _is_labelled_strip(rows, index):
        return None
    kinds_by_cell = {part: _find_column_kinds(part) for cell in row.cells for part in _split_headings(cell)}
    scene_cells = [cell for cell, kinds in kinds_by_cell.items() if _is_scene_heading(cell, kinds)]
    scene_cell = min(scene_cells, key=is_text, default=None)
    sign_cells = [cell for cell in row.cells[:1] if NUMBER_SIGN_PATTERN.fullmatch(cell.text)]
    if scene_cell is None:
        heading = TableHeading(list(kinds_by_cell), sign_cells, set().union(*kinds_by_cell.values()))
        return heading if sign_cells and heading.has_script_columns and "description" in heading.kinds else None
    kinds_by_cell |= _find_wrapped_headings(rows, index, scene_cell)
    other_kinds = {kind for cell, kinds in kinds_by_cell.items() if cell is not scene_cell for kind in kinds}
    # In "No. | Scene", the scene column can hold a name.
    number_cells = [scene_cell, *sign_cells] if row.cells[1:2] == [scene_cell] else [scene_cell]
    heading = TableHeading(list(kinds_by_cell), number_cells, other_kinds)
    return heading if _has_enough_columns(heading, row) and not _is_people_table(heading, row) else None


def _is_people_table(heading: TableHeading, row: Row) -> bool:
    """A call table names a person before their scenes, and a running order names the scene first."""
    first_kinds = find_people_column_kinds([cell for cell in row.cells if cell.right < heading.number_cells[0].left])
    starts_with_person = not first_kinds.isdisjoint(("name", "cast")) and not row.find_labels("date")
    return starts_with_person and is_call_table_heading(row) and not heading.has_script_columns


def _is_labelled_strip(rows: list[Row], index: int) -> bool:
    """A strip can repeat the labels "Scene" and "Pgs". Its "I/E" is beside a set name, and a heading's beside "Set"."""
    cells = rows[index].cells
    text = " ".join(row.text for row in get_nearby_rows(rows, index, cells[0], MAX_LABEL_OFFSET))
    other_text, setting_heading_count = SETTING_HEADING_PATTERN.subn("", text)
    if any(map(SETTING_PATTERN.match, other_text.split())):
        return True
    return setting_heading_count > 0 and all(SET_COLUMN_KINDS.isdisjoint(_find_column_kinds(cell)) for cell in cells)


def _is_scene_heading(cell: Cell, kinds: set[str]) -> bool:
    """A "SCENE / SET" column starts with the number, and "SET / SCENE" is only a description."""
    if "description" in kinds:
        return normalise_phrase(cell.text.partition("/")[0]) in VOCABULARY["sceneColumns"]["number"]
    return "number" in kinds


def _has_enough_columns(heading: TableHeading, row: Row) -> bool:
    """A heading with a further word, such as "Scene / Shot", needs a further column to tell it from a sentence."""
    kind_count = len(heading.kinds - {"number", "cast"})
    if is_text(heading.number_cells[0]):
        return kind_count > 1 or heading.has_script_columns
    is_heading_row = ":" not in row.text and all(map(_can_be_heading, row.cells))
    has_other_columns = "cast" in heading.kinds or len(row.cells) >= MIN_UNKNOWN_HEADING_COUNT
    return kind_count > 0 or (is_heading_row and has_other_columns)


def _can_be_heading(cell: Cell) -> bool:
    return len(cell.words) <= MAX_HEADING_WORD_COUNT and not any(map(str.isdigit, cell.text))


def _find_column_kinds(cell: Cell) -> set[str]:
    """A heading starts with the name of its column, or ends with it after one word, as in "Script Scene"."""
    matches = COLUMN_MATCHER.find_matches(cell.text) if _can_be_heading(cell) else []
    kinds = {kind for match in matches for kind in match.kinds}
    is_qualified_number = kinds == {"number"} and cell.text.count(" ") == 1
    return kinds if is_qualified_number or (matches and matches[0].start == 0) else set()


def _split_headings(cell: Cell) -> list[Cell]:
    """Narrow columns run together, as in "SCENE SET AND DESCRIPTION". "SCENE / PAGES" is one column."""
    matches = [] if any(map(str.isdigit, cell.text)) else COLUMN_MATCHER.find_matches(cell.text)
    if len(matches) > 1:
        first, second, *_ = matches
        if first.start == 0 and first.kinds != second.kinds and cell.text[first.end : second.start].lstrip(".# ") == "":
            word_count = cell.text.count(" ", 0, second.start)
            if word_count > 0:
                return [create_cell(cell.words[:word_count]), *_split_headings(create_cell(cell.words[word_count:]))]
    return [cell]


def _find_wrapped_headings(rows: list[Row], index: int, scene_cell: Cell) -> dict[Cell, set[str]]:
    return {
        cell: kinds
        for row in get_nearby_rows(rows, index, scene_cell, MAX_HEADING_OFFSET)
        if row is not rows[index] and ":" not in row.text and all(map(_can_be_heading, row.cells))
        for cell in row.cells
        if cell.measure_overlap(scene_cell) < 0 and (kinds := _find_column_kinds(cell))
    }
