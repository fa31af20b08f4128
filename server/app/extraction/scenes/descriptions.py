"""Reads the setting, the set name and the synopsis of a scene."""

from textwrap import shorten

from app.extraction.contact_details import remove_contact_details
from app.extraction.rows import MAX_LINE_GAP, Cell
from app.extraction.scenes.columns import is_text, select_first_column
from app.extraction.scenes.patterns import SETTING_PATTERN

# Aligned lines start, or are centred, at most this many font sizes apart.
MAX_ALIGNMENT_OFFSET = 1
MAX_DESCRIPTION_LENGTH = 200
LEADING_SEPARATORS = "-\u2013\u2014: "


def read_description(cells: list[Cell], number_cell: Cell) -> str:
    """Return text such as "INT KITCHEN - Ada burns the toast"."""
    lines: list[Cell] = []
    settings = [cell for cell in cells if SETTING_PATTERN.fullmatch(cell.text)]
    text_cells = [cell for cell in cells if cell.right > number_cell.left and cell not in settings and is_text(cell)]
    # The description is beside the number or, in a running order, under it.
    for cell in select_first_column([cell for cell in text_cells if cell.centre > number_cell.right] or text_cells):
        if lines and not _is_continuation(cell, lines[-1], number_cell):
            break
        lines.append(cell)
    title = " ".join(cell.text.lstrip(LEADING_SEPARATORS) for cell in [*settings[:1], *lines[:1]])
    synopsis = " ".join(_read_synopsis_line(line, lines[0], number_cell) for line in lines[1:]).strip()
    description = remove_contact_details(f"{title} \u2013 {synopsis}" if synopsis else title)
    return shorten(description, MAX_DESCRIPTION_LENGTH, placeholder="\u2026")


def _is_continuation(cell: Cell, previous_cell: Cell, number_cell: Cell) -> bool:
    """A banner between scenes is indented, or further down, or in capitals after a synopsis that is not."""
    tolerance = MAX_ALIGNMENT_OFFSET * cell.height
    is_aligned = (
        cell.left <= previous_cell.words[:2][-1].left + tolerance
        or abs(cell.centre - previous_cell.centre) <= tolerance
    )
    # In a tall row, the number is centred between the set name and the synopsis.
    is_adjacent = cell.top - max(previous_cell.bottom, number_cell.bottom) <= MAX_LINE_GAP * previous_cell.height
    return is_aligned and is_adjacent and (previous_cell.text.isupper() or not cell.text.isupper())


def _read_synopsis_line(line: Cell, title: Cell, number_cell: Cell) -> str:
    """Omit the fields under the number and the setting, where they run into the synopsis."""
    set_name = next((word for word in title.words if not SETTING_PATTERN.fullmatch(word.text)), title)
    has_other_fields = line.left < number_cell.right < title.left
    return " ".join(word.text for word in line.words if not has_other_fields or word.centre > set_name.left)
