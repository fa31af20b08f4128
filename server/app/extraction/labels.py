"""Finds the unit call, the wrap and the unit base of a day from their labels."""

from collections.abc import Iterator
from itertools import islice, takewhile

from app.extraction.evidence import FieldValue, create_evidence, remove_contact_details
from app.extraction.rows import LABEL_MATCHER, Cell, Row
from app.extraction.times import PrintedTime, read_range_end, read_time
from app.extraction.vocabulary import PhraseMatch

MAX_ADDRESS_LINE_COUNT = 3
LABEL_PUNCTUATION = " \t:-@\u2013\u2014"
PLACE_LABEL_KINDS = {"unitBase", "crewParking", "location", "excludedPlace"}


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


def find_unit_base(rows: list[Row]) -> FieldValue | None:
    for row, label in find_leading_labels(rows, "unitBase"):
        lines = list(islice(takewhile(_is_address_line, read_label_text(row, label)), MAX_ADDRESS_LINE_COUNT))
        if address := remove_contact_details(", ".join(line.rstrip(",") for line in lines)):
            return FieldValue(address, create_evidence(row.page_number, [row.get_cell(label.start)]))
    return None


def find_leading_labels(rows: list[Row], kind: str) -> Iterator[tuple[Row, PhraseMatch]]:
    """Yield the labels of `kind` that no word qualifies: "Wrap", but not "Office wrap"."""
    for row in rows:
        for label in row.find_labels(kind):
            if not row.has_word_before(label.start):
                yield row, label


def read_label_text(row: Row, label: PhraseMatch) -> Iterator[str]:
    """Yield the lines of text that `label` introduces: in its cell, in the next cell after a colon, or below it."""
    remainder = row.get_cell_text_after(label.end)
    text_after = row.text[label.end :].lstrip(LABEL_PUNCTUATION).partition("\t")[0]
    if remainder and remainder.strip()[0] not in LABEL_PUNCTUATION:
        return
    if remainder and text_after and not text_after.endswith(":"):
        yield text_after
    else:
        lines = (cell.text for cell in row.find_cells_below(row.get_cell(label.start)))
        yield from takewhile(lambda line: not line.endswith(":"), lines)


def _is_address_line(line: str) -> bool:
    return not any(label.start == 0 and label.kinds & PLACE_LABEL_KINDS for label in LABEL_MATCHER.find_matches(line))


def _choose_value(values: list[FieldValue]) -> FieldValue | None:
    if len({value.value for value in values}) > 1:
        return values[0].flag("several_values")
    return values[0] if values else None


def _find_labelled_times(rows: list[Row], kind: str, reason: str | None = None) -> list[FieldValue]:
    values = []
    for row, label in find_leading_labels(rows, kind):
        if result := _find_label_time(row, label):
            time, cell = result
            values.append(create_time_value(time, row, [row.get_cell(label.start), cell], reason))
    return values


def _find_label_time(row: Row, label: PhraseMatch) -> tuple[PrintedTime, Cell] | None:
    """A time is right of its label, left of it in a timeline, or below it."""
    if time := read_time(row.text, label.end):
        return time, row.get_cell(time.start)
    if any(map(str.isalnum, row.get_cell_text_after(label.end).lower().removeprefix(" time"))):
        return None
    label_cell = row.get_cell(label.start)
    timeline_cells = row.cells[:1] if row.cells[1:2] == [label_cell] else []
    for cell in [*timeline_cells, *islice(row.find_cells_below(label_cell), 1)]:
        if (time := read_time(cell.text)) and time.end >= len(cell.text.rstrip(".*")):
            return time, cell
    return None


def _find_hours(rows: list[Row]) -> Iterator[tuple[FieldValue, FieldValue]]:
    """Yield the start and the end of each range such as "HOURS: 0900 - 2100"."""
    for row, label in find_leading_labels(rows, "hours"):
        if (start := read_time(row.text, label.end)) and (end := read_range_end(row.text, start)):
            cells = [row.get_cell(label.start), row.get_cell(end.start)]
            yield create_time_value(start, row, cells), create_time_value(end, row, cells)


def create_time_value(time: PrintedTime, row: Row, cells: list[Cell], reason: str | None = None) -> FieldValue:
    reason = reason or ("meridiem_guessed" if time.is_ambiguous else None)
    return FieldValue(time.value, create_evidence(row.page_number, cells, reason))
