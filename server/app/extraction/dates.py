"""Finds dates as they are printed. `resolve_dates` decides their order and year."""

import re
from typing import NamedTuple

from app.extraction.vocabulary import VOCABULARY, create_alternation

CENTURY_START = 2000
MONTHS_BY_NAME = {name: month for month, names in enumerate(VOCABULARY["months"], 1) for name in names}
# The vocabulary starts the week on Sunday, and `date.weekday` on Monday.
WEEKDAYS_BY_NAME = {name: (index - 1) % 7 for index, names in enumerate(VOCABULARY["weekdays"]) for name in names}

_MONTH = rf"(?P<month>{create_alternation(MONTHS_BY_NAME)})(?![a-z])"
_DAY = rf"(?P<day>[0-3]?\d)(?![:.]?\d)(?: ?(?:{create_alternation(VOCABULARY['ordinalSuffixes'])})\b)?"
# A two-digit year needs a mark that a following time or day number would not have.
_YEAR = r"(?:(?:[\s,.]+(?=20\d\d)|[-/]| ?['\u2019])(?P<year>20\d\d|\d\d)(?![:.]?\d))?"
_WEEKDAY = rf"\b(?P<weekday>{create_alternation(WEEKDAYS_BY_NAME)})\b"

DATE_PATTERNS = [
    re.compile(pattern, re.IGNORECASE | re.ASCII)
    for pattern in (
        # "2027-06-07"
        r"\b(?P<year>20\d\d)[-/.](?P<month>[01]?\d)[-/.](?P<day>[0-3]?\d)\b",
        # "07/06/2027", "8.22.23"
        r"(?<![\d/.])(?P<first>[0-3]?\d)([-/.])(?P<second>[0-3]?\d)\2(?P<year>20\d\d|\d\d)(?![/.]?\d)",
        # "August 14th, 2018", "November 3/20"
        rf"\b{_MONTH}\.? ?{_DAY}{_YEAR}",
        # "15TH OF NOVEMBER 2025", "25-Apr-25"
        rf"(?<![\d:/]){_DAY}(?: of)?[-\s/.,]{{0,2}}{_MONTH}{_YEAR}",
        # "Mon 7/6": without its weekday this would be a scene number or a page count.
        rf"{_WEEKDAY}[\s,.]+(?P<first>[0-3]?\d)/(?P<second>[0-3]?\d)(?![\d/])",
    )
]
# "Monday, the " before a date, and " (Mon" after one
WEEKDAY_BEFORE_PATTERN = re.compile(rf"{_WEEKDAY}(?:\W+the)?\W{{0,6}}$", re.IGNORECASE | re.ASCII)
WEEKDAY_AFTER_PATTERN = re.compile(rf"\W{{1,4}}{_WEEKDAY}(?! ?(?:rise|set))", re.IGNORECASE | re.ASCII)


class PrintedDate(NamedTuple):
    """`first` is the day and `second` the month, unless `is_numeric`: then they are in printed order."""

    first: int
    second: int
    is_numeric: bool
    year: int | None = None
    weekday: int | None = None
    start: int = 0
    end: int = 0


def find_dates(text: str) -> list[PrintedDate]:
    """Return the dates in `text` from left to right. Where two spellings overlap, the earlier pattern wins."""
    dates: list[PrintedDate] = []
    for pattern in DATE_PATTERNS:
        matches = [
            match
            for match in pattern.finditer(text)
            if all(match.end() <= date.start or date.end <= match.start() for date in dates)
        ]
        # Scene "14" beside "June faces the press" is no date, so across cells one needs its year or weekday.
        dates += [
            date
            for date in map(_create_date, matches)
            if date.year or date.weekday is not None or "\t" not in text[date.start : date.end]
        ]
    return sorted(dates, key=lambda date: date.start)


def _create_date(match: re.Match[str]) -> PrintedDate:
    parts = match.groupdict()
    month = (parts.get("month") or parts["second"]).lower()
    weekday_before = WEEKDAY_BEFORE_PATTERN.search(match.string, 0, match.start())
    weekday_match = (
        match if "weekday" in parts else weekday_before or WEEKDAY_AFTER_PATTERN.match(match.string, match.end())
    )
    return PrintedDate(
        first=int(parts.get("day") or parts["first"]),
        second=MONTHS_BY_NAME.get(month) or int(month),
        is_numeric="first" in parts,
        year=CENTURY_START + int(parts["year"][-2:]) if parts.get("year") else None,
        weekday=WEEKDAYS_BY_NAME[weekday_match["weekday"].lower()] if weekday_match else None,
        start=(weekday_before or match).start(),
        end=match.end(),
    )
