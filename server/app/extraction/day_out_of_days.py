"""Reads Day Out of Days grids: days are columns, cast members are rows, and the columns repeat over pages."""

import re

from app.extraction.dates import WEEKDAYS_BY_NAME, PrintedDate
from app.extraction.layout import TextBox
from app.extraction.rows import Row
from app.extraction.sections import Section
from app.extraction.vocabulary import VOCABULARY, normalise_phrase

WORK_CODES = {code.upper() for code in VOCABULARY["dayOutOfDays"]["workCodes"]}
DAY_NUMBER_LABELS = {*VOCABULARY["dayOutOfDays"]["dayNumberRows"], *VOCABULARY["labels"]["dayNumber"]}
# Without a label, fewer dates in a row do not make a grid.
MIN_UNLABELLED_COLUMN_COUNT = 3
# The weekday and day number rows are at most this far above or below the date row.
MAX_HEADER_ROW_DISTANCE = 2
# A value belongs to a column when its centre is this many font sizes or fewer outside the date's box.
MAX_COLUMN_OFFSET = 0.3

# "04/06"
SHORT_DATE_PATTERN = re.compile(r"(?<!\S)([0-3]?\d)[/.-]([0-3]?\d)(?!\S)", re.ASCII)
# "12" in "12. Nurse"
CAST_NUMBER_PATTERN = re.compile(r"(\d{1,3}[A-Za-z]?)[.)\s]")

Column = tuple[TextBox, Section]


def split_grid_sections(rows: list[Row]) -> list[Section]:
    """Return one section for each shoot day, with its cast numbers. The list is empty when `rows` hold no grid."""
    sections: dict[tuple[int, int], Section] = {}
    columns: list[Column] = []
    for index, row in enumerate(rows):
        if dates := _find_column_dates(row):
            header_rows = rows[max(0, index - MAX_HEADER_ROW_DISTANCE) : index + MAX_HEADER_ROW_DISTANCE + 1]
            columns = [
                (box, sections.setdefault((section.date.first, section.date.second), section))
                for box, section in (_read_column(date, row, header_rows) for date in dates)
            ]
        else:
            _add_working_row(row, columns)
    if not any(section.rows for section in sections.values()):
        return []
    is_numbered = any(section.day_number for section in sections.values())
    return [
        Section(section.date, section.date_row, section.day_number, cast_numbers=_read_cast_numbers(section.rows))
        for section in sections.values()
        if (section.day_number if is_numbered else section.rows)
    ]


def _find_column_dates(row: Row) -> list[PrintedDate]:
    dates = [
        PrintedDate(int(match[1]), int(match[2]), is_numeric=True, start=match.start(), end=match.end())
        for match in SHORT_DATE_PATTERN.finditer(row.text)
    ] or row.dates
    is_labelled = normalise_phrase(row.cells[0].text) in VOCABULARY["dayOutOfDays"]["dateRows"]
    return dates if is_labelled or len(dates) >= MIN_UNLABELLED_COLUMN_COUNT else []


def _read_column(date: PrintedDate, date_row: Row, header_rows: list[Row]) -> Column:
    box = date_row.get_span(date.start, date.end)
    day_number = None
    for row in header_rows:
        text = _read_value(row, box)
        if text.lower() in WEEKDAYS_BY_NAME:
            date = date._replace(weekday=WEEKDAYS_BY_NAME[text.lower()])
        elif text.isdecimal() and normalise_phrase(row.cells[0].text) in DAY_NUMBER_LABELS:
            day_number = int(text)
    return box, Section(date, date_row, day_number)


def _read_value(row: Row, column_box: TextBox) -> str:
    margin = MAX_COLUMN_OFFSET * column_box.height
    words = (word for word in row.words if column_box.left - margin <= word.centre <= column_box.right + margin)
    return next((word.text for word in words), "")


def _add_working_row(row: Row, columns: list[Column]) -> None:
    for box, section in columns:
        if _read_value(row, box).upper() in WORK_CODES:
            section.rows.append(row)


def _read_cast_numbers(rows: list[Row]) -> list[str]:
    return list(dict.fromkeys(match[1] for row in rows if (match := CAST_NUMBER_PATTERN.match(row.text))))
