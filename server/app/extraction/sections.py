"""Decides the kind of document, and divides its rows among its days."""

from collections import Counter
from dataclasses import dataclass, field, replace
from itertools import groupby, takewhile

from app.extraction.dates import PrintedDate
from app.extraction.headings import Heading, read_heading
from app.extraction.rows import Row
from app.extraction.schemas import DocumentKind

TITLE_ROW_COUNT = 12
# A day's date and its number can be printed this many rows apart.
MAX_HEADING_ROW_DISTANCE = 2


@dataclass
class Section:
    """The rows of one day."""

    date: PrintedDate
    date_row: Row
    day_number: int | None
    rows: list[Row] = field(default_factory=list)
    is_advance: bool = False
    cast_numbers: list[str] = field(default_factory=list)


def split_sections(rows: list[Row]) -> tuple[DocumentKind, list[Section]]:
    headings = [read_heading(row) for row in rows]
    main_headings = list(takewhile(lambda heading: not heading.is_advance, headings))
    if _is_schedule(main_headings):
        return "schedule", _join_repeated_days(_split_schedule(headings))
    advance_sections = _split_schedule(headings[len(main_headings) :])
    sections = _split_call_sheets(main_headings) + [replace(section, is_advance=True) for section in advance_sections]
    return "call_sheet", _join_repeated_days(sections)


def _is_schedule(headings: list[Heading]) -> bool:
    title_rows = [heading.row for heading in headings[:TITLE_ROW_COUNT]]
    if any(row.find_labels("callSheet", "sheetNumber") for row in title_rows):
        return False
    day_count = len(_join_repeated_days(_split_schedule(headings)))
    has_schedule_title = any(row.find_labels("schedule") for row in title_rows[: MAX_HEADING_ROW_DISTANCE + 1])
    return day_count > 1 or (day_count == 1 and has_schedule_title)


def _split_schedule(headings: list[Heading]) -> list[Section]:
    if any(heading.is_closing for heading in headings):
        return _split_at_closing_banners(headings)
    return _split_at_opening_banners(headings)


def _split_at_closing_banners(headings: list[Heading]) -> list[Section]:
    """A day starts after the previous closing banner. An undated banner takes the date of the day's opening one."""
    sections = []
    day_headings: list[Heading] = []
    for heading in headings:
        day_headings.append(heading)
        if not heading.is_closing:
            continue
        openings = [other for other in reversed(day_headings) if other.is_opening and not other.is_day_off]
        banner = heading if heading.date else max(openings, key=lambda other: bool(other.day_number), default=heading)
        if banner.date:
            rows = [other.row for other in day_headings]
            sections.append(Section(banner.date, banner.row, heading.day_number or banner.day_number, rows))
        day_headings = []
    return sections


def _split_at_opening_banners(headings: list[Heading]) -> list[Section]:
    sections = []
    day_rows: list[Row] = []
    page_header_texts = _find_page_header_texts(headings)
    for index, heading in enumerate(headings):
        if (
            heading.date
            and heading.is_opening
            and heading.row.get_cell(heading.date.start).text not in page_header_texts
        ):
            day_rows = []
            if not heading.is_day_off:
                day_number = heading.day_number or _find_adjacent_day_number(headings, index)
                sections.append(Section(heading.date, heading.row, day_number, day_rows))
        day_rows.append(heading.row)
    # Where the days are numbered, a bare date above the first of them is the date of the document.
    has_title_date = any(section.day_number for section in sections) and sections[0].day_number is None
    return sections[1:] if has_title_date and sections[0].date.weekday is None else sections


def _find_page_header_texts(headings: list[Heading]) -> set[str]:
    """Return the unnumbered dates that stand at the same height on several pages."""
    cells = [
        heading.row.get_cell(heading.date.start) for heading in headings if heading.date and not heading.day_number
    ]
    return {text for (text, _), count in Counter((cell.text, round(cell.top)) for cell in cells).items() if count > 1}


def _find_adjacent_day_number(headings: list[Heading], index: int) -> int | None:
    neighbours = headings[max(0, index - MAX_HEADING_ROW_DISTANCE) : index + 2]
    return next((heading.day_number for heading in neighbours if heading.day_number and not heading.date), None)


def _split_call_sheets(headings: list[Heading]) -> list[Section]:
    """A page starts another call sheet only with a higher day number: back pages often keep an earlier header."""
    sections: list[Section] = []
    for _, group in groupby(headings, key=lambda heading: heading.row.page_number):
        page_headings = list(group)
        section = _read_call_sheet_header(page_headings)
        if section and (not sections or 0 < (sections[-1].day_number or 0) < (section.day_number or 0)):
            sections.append(section)
        if sections:
            sections[-1].rows += [heading.row for heading in page_headings]
    return sections


def _read_call_sheet_header(headings: list[Heading]) -> Section | None:
    """The day's date is the one with a weekday, then the one in the largest type."""
    day_number = next((heading.day_number for heading in headings if heading.day_number), None)
    return max(
        (Section(heading.date, heading.row, day_number) for heading in headings if heading.date),
        key=lambda section: (
            section.date.weekday is not None,
            round(section.date_row.get_cell(section.date.start).height),
        ),
        default=None,
    )


def _join_repeated_days(sections: list[Section]) -> list[Section]:
    """A day can be listed twice, as in a summary followed by the detail."""
    sections_by_day: dict[tuple[int, int, int | None], Section] = {}
    for section in sections:
        key = (section.date.first, section.date.second, section.day_number)
        sections_by_day.setdefault(key, replace(section, rows=[])).rows.extend(section.rows)
    return list(sections_by_day.values())
