"""Prepares a spreadsheet with one row a day for the stages that read labels."""

from dataclasses import replace

from app.extraction.rows import Row, create_cell
from app.extraction.vocabulary import VOCABULARY, normalise_phrase

MIN_COLUMN_COUNT = 3


def label_table_rows(rows: list[Row]) -> list[Row]:
    """Put its column heading before each value: "1 | 7 Jun" becomes "Day: 1 | Date: 7 Jun"."""
    labelled_rows = []
    heading_row = None
    for row in rows:
        if _is_day_table_heading(row):
            heading_row = row
            # The copy has no `next_row`, so that no stage reads a heading as a label above its value.
            labelled_rows.append(Row(row.page_number, row.cells))
        elif heading_row and len(row.cells) > 1 and row.dates:
            labelled_rows.append(_label_cells(row, heading_row))
        else:
            labelled_rows.append(row)
    return labelled_rows


def _is_day_table_heading(row: Row) -> bool:
    return (
        len(row.cells) >= MIN_COLUMN_COUNT
        and not any(map(str.isdigit, row.text))
        and any(
            normalise_phrase(cell.text) in VOCABULARY["labels"]["date"] and ":" not in cell.text for cell in row.cells
        )
    )


def _label_cells(row: Row, heading_row: Row) -> Row:
    cells = []
    for cell in row.cells:
        heading = max(heading_row.cells, key=cell.measure_overlap)
        label_words = [replace(cell.words[0], text=text) for text in f"{heading.text}:".split()]
        cells.append(create_cell([*label_words, *cell.words]))
    return Row(row.page_number, cells)
