"""Decides the kind of document, and divides its rows among its days."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from itertools import groupby, pairwise, takewhile

from app.extraction.dates import PrintedDate
from app.extraction.day_headings import Heading, read_headings
from app.extraction.people_tables import is_call_table_heading
from app.extraction.rows import Row
from app.extraction.schemas import DocumentKind

TITLE_ROW_COUNT = 12
# A dated document with none of these labels is a letter or an invoice.
CALL_SHEET_LABEL_KINDS = ("callSheet", "sheetNumber", "unitCall", "weakUnitCall", "wrap", "cameraWrap")
# Two dates can be a call sheet's own, and its print date or a leftover header.
MIN_UNMISTAKABLE_DAY_COUNT = 3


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
    headings = read_headings(rows)
    main_headings = list(takewhile(lambda heading: not heading.is_advance, headings))
    if _is_schedule(main_headings):
        return "schedule", _join_repeated_days(_split_schedule(headings))
    if not any(heading.day_number or heading.row.find_labels(*CALL_SHEET_LABEL_KINDS) for heading in headings):
        return "schedule", []
    main_headings = main_headings[: _find_untitled_advance_index(main_headings)]
    advance_sections = _split_schedule(headings[len(main_headings) :])
    sections = _split_call_sheets(main_headings) + [replace(section, is_advance=True) for section in advance_sections]
    return "call_sheet", _join_repeated_days(sections)


def _is_schedule(headings: list[Heading]) -> bool:
    """The title decides. Without one, a schedule lists several days and no calls of single people."""
    rows = [heading.row for heading in headings]
    if any(row.find_labels("callSheet", "sheetNumber") for row in rows[:TITLE_ROW_COUNT]):
        return False
    sections = _join_repeated_days(_split_schedule(headings))
    if len(sections) >= MIN_UNMISTAKABLE_DAY_COUNT:
        return True
    day_numbers = {section.day_number for section in sections} - {None}
    weekdays = {section.date.weekday for section in sections} - {None}
    has_title = any(label.start == 0 for row in rows[:2] for label in row.find_labels("schedule"))
    lists_days = len(day_numbers) > 1 or len(weekdays) > 1 or (has_title and len(sections) > 0)
    return lists_days and not any(map(is_call_table_heading, rows))


def _find_untitled_advance_index(headings: list[Heading]) -> int | None:
    """Under the scenes of a call sheet, a banner with a new date and further scenes is an advance day."""
    printed_dates = set()
    scene_page_number = None
    for index, (heading, next_heading) in enumerate(pairwise(headings)):
        if date := heading.date:
            is_banner = heading.is_opening and (heading.day_number or date.weekday is not None)
            is_between_scenes = heading.row.page_number == scene_page_number and next_heading.row.find_labels("scene")
            if is_banner and is_between_scenes and (date.first, date.second) not in printed_dates:
                return index
            printed_dates.add((date.first, date.second))
        elif printed_dates and heading.row.find_labels("scene"):
            scene_page_number = heading.row.page_number
    return None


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
    return sections + [section for section in _split_at_opening_banners(day_headings) if section.day_number]


def _split_at_opening_banners(headings: list[Heading]) -> list[Section]:
    sections = []
    day_rows: list[Row] = []
    print_date_rows = _find_page_header_rows(headings) | _find_bare_date_rows(headings)
    for heading in headings:
        if heading.date and heading.is_opening and heading.row not in print_date_rows:
            day_rows = []
            if not heading.is_day_off:
                sections.append(Section(heading.date, heading.row, heading.day_number, day_rows))
        day_rows.append(heading.row)
    return sections


def _find_bare_date_rows(headings: list[Heading]) -> set[Row]:
    """Where the days are numbered, a date with no number, weekday or label is the date of the document."""
    if not any(heading.date and heading.day_number for heading in headings):
        return set()
    return {
        heading.row
        for heading in headings
        if heading.date
        and heading.date.weekday is None
        and not (heading.day_number or heading.row.find_labels("date", "advance"))
    }


def _find_page_header_rows(headings: list[Heading]) -> set[Row]:
    """Return the rows whose unnumbered date stands at the same height on several pages."""
    rows_by_position = defaultdict(list)
    for heading in headings:
        if heading.date and not heading.day_number:
            cell = heading.row.get_cell(heading.date.end - 1)
            rows_by_position[cell.text, round(cell.top)].append(heading.row)
    return {row for rows in rows_by_position.values() if len(rows) > 1 for row in rows}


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
