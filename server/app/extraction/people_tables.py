"""Recognises the headings of crew and cast tables, whose rows the other stages must not misread."""

from app.extraction.rows import Cell, Row
from app.extraction.vocabulary import VOCABULARY, normalise_phrase


def find_people_column_kinds(cells: list[Cell]) -> set[str]:
    phrases = {normalise_phrase(cell.text) for cell in cells}
    return {kind for kind, headings in VOCABULARY["crewColumns"].items() if not phrases.isdisjoint(headings)}


def is_call_table_heading(row: Row) -> bool:
    kinds = find_people_column_kinds(row.cells)
    return "call" in kinds and not kinds.isdisjoint(("name", "cast"))
