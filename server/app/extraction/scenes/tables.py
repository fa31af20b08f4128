"""Finds the scene numbers under a "Scene" column heading."""

from app.extraction.people_tables import find_people_column_kinds
from app.extraction.rows import Cell, Row
from app.extraction.scenes.anchors import SceneAnchor, read_anchor
from app.extraction.scenes.columns import is_text
from app.extraction.scenes.patterns import SETTING_PATTERN
from app.extraction.vocabulary import VOCABULARY, PhraseMatcher, normalise_phrase

# A number is at most this many font sizes to the side of its column heading.
MAX_COLUMN_GAP = 2
MAX_HEADING_WORD_COUNT = 5
MIN_PEOPLE_COLUMN_COUNT = 2

COLUMN_MATCHER = PhraseMatcher(VOCABULARY["sceneColumns"])


def find_table_anchors(rows: list[Row]) -> dict[Row, SceneAnchor]:
    """Read the whole document, since one heading can serve many days. A total interrupts a table until the next day."""
    anchors = {}
    heading: tuple[Row, Cell] | None = None
    is_after_total = False
    for row in rows:
        if number_heading := _find_number_heading(row):
            heading, is_after_total = (row, number_heading), False
        elif heading and _is_other_table_heading(row):
            heading = None
        elif heading:
            is_after_total = not row.dates and (is_after_total or is_total_row(row))
            if not is_after_total and (anchor := _read_number_column(row, *heading)):
                anchors[row] = anchor
    return anchors


def is_total_row(row: Row) -> bool:
    """Match "Total" and "Total pages: 6 2/8", but not the synopsis "Total darkness"."""
    return any(
        normalise_phrase(cell.words[0].text) in VOCABULARY["totalWords"]
        and (len(cell.words) == 1 or "pages" in COLUMN_MATCHER.find_kinds(cell.text))
        for cell in row.cells
    )


def _find_column_kinds(cell: Cell) -> set[str]:
    """A heading is short, has no number, and starts with the name of its column."""
    if len(cell.words) > MAX_HEADING_WORD_COUNT or any(map(str.isdigit, cell.text)):
        return set()
    matches = COLUMN_MATCHER.find_matches(cell.text)
    return {kind for match in matches for kind in match.kinds} if matches and matches[0].start == 0 else set()


def _find_number_heading(row: Row) -> Cell | None:
    """A strip can repeat the labels "Scene" and "Pgs" beside its INT or EXT, and is no heading."""
    if not row.find_labels("scene") or any(
        SETTING_PATTERN.match(word.text) and "/" not in word.text for word in row.words
    ):
        return None
    kinds_by_cell = {cell: _find_column_kinds(cell) for cell in row.cells}
    cells = [cell for cell, kinds in kinds_by_cell.items() if "number" in kinds and "description" not in kinds]
    cell = min(cells, key=is_text, default=None)
    other_kinds = {kind for other_cell, kinds in kinds_by_cell.items() if other_cell is not cell for kind in kinds}
    # A heading with a further word, such as "Scene / Shot", needs a further column to tell it from a sentence.
    min_kind_count = 2 if cell and is_text(cell) else 1
    return cell if len(other_kinds - {"number", "cast"}) >= min_kind_count else None


def _is_other_table_heading(row: Row) -> bool:
    kinds = find_people_column_kinds(row)
    return len(kinds) >= MIN_PEOPLE_COLUMN_COUNT or ("cast" in kinds and not any(map(str.isdigit, row.text)))


def _read_number_column(row: Row, heading_row: Row, heading: Cell) -> SceneAnchor | None:
    cell = max(row.cells, key=heading.measure_overlap)
    anchor = read_anchor(cell.words, row)
    # A number that fills its column runs into the description.
    if anchor is None and len(cell.words) > 1 and cell.words[1].left > heading.right:
        anchor = read_anchor(cell.words[:1], row)
    if anchor is None or heading.measure_overlap(anchor.cell) < -MAX_COLUMN_GAP * cell.height:
        return None
    return anchor if max(heading_row.cells, key=anchor.cell.measure_overlap) is heading else None
