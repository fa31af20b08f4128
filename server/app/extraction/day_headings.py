"""Reads what a row says about a day: its date, its number, and whether it opens, closes or is no shoot day."""

import re
from dataclasses import dataclass
from itertools import islice

from app.extraction.dates import WEEKDAYS_BY_NAME, PrintedDate
from app.extraction.rows import Row
from app.extraction.vocabulary import VOCABULARY, PhraseMatch, create_alternation

# The most characters between a label and its date, as in "Script: 2nd Goldenrod 7/6/27".
MAX_DATE_LABEL_DISTANCE = 22
MAX_HEADING_ROW_DISTANCE = 2

# " # 3" in "Day # 3", ": 1" in "DAY: 1 of 5", " One" in "Day One"; not the page count in "Day 1 2/8"
DAY_NUMBER_PATTERN = re.compile(
    rf"(?P<separator>[\s:#.]*)(?:(?P<digits>\d{{1,3}})|(?P<word>{create_alternation(VOCABULARY['numberWords'])}))"
    r"(?:(?P<total>\s?of\s?\d)|\b(?![:.,]\d|/8| \d/8))",
    re.IGNORECASE | re.ASCII,
)
_ADVANCE_TITLE_WORD = create_alternation(["for", "day", "schedule", *WEEKDAYS_BY_NAME, *VOCABULARY["labels"]["scene"]])
# " notice" in "Advance notice", but not " shooting notes" or " subject to change"
SENTENCE_CONTINUATION_PATTERN = re.compile(rf" (?!shoot|subject|(?:{_ADVANCE_TITLE_WORD})\b)[a-z]", re.IGNORECASE)
# "DAY 2 " in "DAY 2 ADVANCE", "SCENES FOR " in "SCENES FOR TOMORROW"
ADVANCE_TITLE_START_PATTERN = re.compile(rf"\W*(?:(?:shoot|shooting|{_ADVANCE_TITLE_WORD})[ \d#:-]+)+", re.IGNORECASE)
# "2027"
YEAR_PATTERN = re.compile(r"20\d\d")


@dataclass
class Heading:
    row: Row
    date: PrintedDate | None
    day_number: int | None
    is_opening: bool

    @property
    def is_closing(self) -> bool:
        return bool(self.row.find_labels("dayEnd") and (self.date or self.day_number))

    @property
    def is_day_off(self) -> bool:
        return self.day_number is None and bool(self.row.find_labels("nonShootDay"))

    @property
    def is_advance(self) -> bool:
        return any(map(self._is_advance_title, self.row.find_labels("advance", "weakAdvance")))

    def _is_advance_title(self, label: PhraseMatch) -> bool:
        """`label` ends a title, or starts its row and is not the first word of a sentence."""
        text = self.row.text
        if not _is_row_start(self.row, label.start):
            return self.row.is_cell_end(label.end) and bool(ADVANCE_TITLE_START_PATTERN.fullmatch(text, 0, label.start))
        # A synopsis can start "Next day, Ada wakes".
        remainder = text[label.end :].lstrip(".," if "weakAdvance" in label.kinds else "")
        return bool(self.date or self.day_number or not SENTENCE_CONTINUATION_PATTERN.match(remainder))


def read_headings(rows: list[Row]) -> list[Heading]:
    """Return one heading for each row. A date completes an undated "Day 2" or "Advance" just above or below it."""
    headings = [_read_heading(row) for row in rows]
    for index, heading in enumerate(headings):
        if heading.date is None and not heading.is_closing and (heading.day_number or heading.is_advance):
            neighbours = [
                *headings[index + 1 : index + 1 + MAX_HEADING_ROW_DISTANCE],
                *headings[max(0, index - 1) : index],
            ]
            dated_heading = next((other for other in neighbours if other.date), None)
            if dated_heading and not dated_heading.is_day_off:
                dated_heading.day_number = dated_heading.day_number or heading.day_number
                dated_heading.is_opening = True
    return headings


def _read_heading(row: Row) -> Heading:
    """A date opens a day beside a day number, at the start of its row, or after a label."""
    date = next((date for date in row.dates if not _is_document_date(row, date)), None)
    day_number = _read_day_number(row)
    is_opening = date is not None and bool(
        day_number or _is_row_start(row, date.start) or row.find_labels("date", "advance", "nonShootDay")
    )
    return Heading(row, date and _complete_year(row, date), day_number, is_opening)


def _complete_year(row: Row, date: PrintedDate) -> PrintedDate:
    """In a narrow box the year wraps to the next line."""
    if date.year is None and row.is_cell_end(date.end):
        for _, cell in islice(row.find_cells_below(row.get_cell(date.end - 1)), 1):
            if YEAR_PATTERN.fullmatch(cell.text):
                return date._replace(year=int(cell.text))
    return date


def _is_row_start(row: Row, offset: int) -> bool:
    return not any(map(str.isalpha, row.text[:offset]))


def has_date_label(row: Row, date: PrintedDate, *kinds: str) -> bool:
    """Return whether the last label before `date` is one of `kinds`, and is close to it."""
    labels = [label for label in row.labels if 0 <= date.start - label.end <= MAX_DATE_LABEL_DISTANCE]
    return bool(labels) and not labels[-1].kinds.isdisjoint(kinds)


def _is_document_date(row: Row, date: PrintedDate) -> bool:
    is_version_date = date.weekday is None and has_date_label(row, date, "schedule")
    return is_version_date or has_date_label(row, date, "issueDate", "otherDate", "revision")


def _read_day_number(row: Row) -> int | None:
    for label in row.find_labels("dayNumber", "dayEnd") + row.find_labels("sheetNumber", "callSheet"):
        match = DAY_NUMBER_PATTERN.match(row.text, label.end)
        if not match or any(date.start < match.end() <= date.end for date in row.dates):
            continue
        # In a scene strip, "Day" alone in its cell is the time of day, and the next cell is unrelated.
        if match["separator"] != "\t" or match["total"] or "dayEnd" in label.kinds:
            return int(match["digits"] or VOCABULARY["numberWords"].index(match["word"].lower()) + 1)
    return None
