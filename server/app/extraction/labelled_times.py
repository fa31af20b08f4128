"""Finds the unit call and the wrap of a day from their labels."""

from collections.abc import Iterator
from itertools import islice

from app.extraction.evidence import FieldValue, create_evidence
from app.extraction.people_tables import is_call_table_heading
from app.extraction.rows import Cell, Row
from app.extraction.times import SEPARATOR_PATTERN, PrintedTime, read_range_end, read_time
from app.extraction.vocabulary import PhraseMatch


def find_unit_call(rows: list[Row]) -> FieldValue | None:
    return (
        _choose_value(_find_labelled_times(rows, "unitCall"))
        or _choose_value([start for start, _ in _find_hours(rows)])
        or _choose_value(_find_labelled_times(rows, "weakUnitCall", "weak_label"))
    )


def find_wrap(rows: list[Row]) -> FieldValue | None:
    return (
        _choose_value(_find_labelled_times(rows, "wrap"))
        or _choose_value([end for _, end in _find_hours(rows)])
        or _choose_value(_find_labelled_times(rows, "cameraWrap", "camera_wrap"))
    )


def find_unqualified_labels(rows: list[Row], kind: str) -> Iterator[tuple[Row, PhraseMatch]]:
    """Yield the labels of `kind` that no word qualifies: "Wrap", but not "Office wrap"."""
    for row in rows:
        for label in row.find_labels(kind):
            if not row.has_word_before(label.start):
                yield row, label


def _choose_value(values: list[FieldValue]) -> FieldValue | None:
    if len({value.value for value in values}) > 1:
        return values[0].flag("several_values")
    return values[0] if values else None


def _find_labelled_times(rows: list[Row], kind: str, reason: str | None = None) -> list[FieldValue]:
    values = []
    for row, label in find_unqualified_labels(rows, kind):
        if result := _find_label_time(row, label):
            time, cell = result
            values.append(create_time_value(time, row, [row.get_cell(label.start), cell], reason))
    return values


def _find_label_time(row: Row, label: PhraseMatch) -> tuple[PrintedTime, Cell] | None:
    """A time is below its label in a box, else right of it, else left of it in a timeline."""
    label_cell = row.get_cell(label.start)
    is_label_alone = bool(SEPARATOR_PATTERN.fullmatch(row.text[label.end :].partition("\t")[0]))
    # Under "Call" or "Wrap" in a table of people is one person's time.
    if is_label_alone and not is_call_table_heading(row):
        for _, cell in islice(row.find_cells_below(label_cell), 1):
            if time := _read_leading_time(cell):
                return time, cell
    if time := read_time(row.text, label.end):
        return time, row.get_cell(time.start)
    if is_label_alone and row.cells[1:2] == [label_cell] and (time := _read_leading_time(row.cells[0])):
        return time, row.cells[0]
    return None


def _read_leading_time(cell: Cell) -> PrintedTime | None:
    """Read a cell that holds only a time, or a time and a location, as in "7:00 AM @ Stage 2"."""
    time = read_time(cell.text)
    return time if time and time.end >= len(cell.text.partition("@")[0].rstrip(" .*")) else None


def _find_hours(rows: list[Row]) -> Iterator[tuple[FieldValue, FieldValue]]:
    """Yield the start and the end of each range such as "HOURS: 0900 - 2100" or "0800-1800 CWD"."""
    for row, label in find_unqualified_labels(rows, "hours"):
        start = read_time(row.text, label.end) or read_time(row.text)
        if start and (end := read_range_end(row.text, start)):
            cells = [row.get_cell(label.start), row.get_cell(end.start)]
            yield create_time_value(start, row, cells), create_time_value(end, row, cells)


def create_time_value(time: PrintedTime, row: Row, cells: list[Cell], reason: str | None = None) -> FieldValue:
    reason = reason or ("meridiem_guessed" if time.is_ambiguous else None)
    return FieldValue(time.value, create_evidence(row.page_number, cells, reason))
