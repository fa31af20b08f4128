"""Turns printed dates into calendar dates. The day and month order is decided once for the document."""

import math
from datetime import date, timedelta
from typing import NamedTuple

from app.extraction.dates import PrintedDate
from app.extraction.layout import Page

MAX_SCHEDULE_AGE = timedelta(days=60)
# A month this far before the previous day's month is in the next year.
MIN_ROLLOVER_MONTH_COUNT = 7
# Letter and Legal. A scan keeps the shape of its paper but not the size.
US_PAPER_ASPECT_RATIOS = (11 / 8.5, 14 / 8.5)
ASPECT_RATIO_TOLERANCE = 0.02


class ResolvedDate(NamedTuple):
    """`reason` says why the date is low-confidence, and is None when it is not."""

    value: date
    reason: str | None


def is_us_paper(page: Page) -> bool:
    short_side, long_side = sorted((page.width, page.height))
    return any(
        math.isclose(long_side, ratio * short_side, rel_tol=ASPECT_RATIO_TOLERANCE) for ratio in US_PAPER_ASPECT_RATIOS
    )


def resolve_dates(
    printed_dates: list[PrintedDate], today: date, prefers_month_first: bool
) -> list[ResolvedDate | None]:
    """Return one entry for each of `printed_dates`: None for a date that does not exist."""
    preferred_values = _read_dates(printed_dates, today, prefers_month_first)
    other_values = _read_dates(printed_dates, today, not prefers_month_first)
    preferred_rank, other_rank = (_rank_reading(printed_dates, values) for values in (preferred_values, other_values))
    values = other_values if other_rank > preferred_rank else preferred_values
    is_order_guessed = preferred_rank == other_rank and preferred_values != other_values
    return [
        ResolvedDate(value, _find_reason(printed_date, value, is_order_guessed)) if value else None
        for printed_date, value in zip(printed_dates, values, strict=True)
    ]


def _find_reason(printed_date: PrintedDate, value: date, is_order_guessed: bool) -> str | None:
    if printed_date.year is None:
        return "year_inferred"
    if printed_date.weekday not in (None, value.weekday()):
        return "weekday_mismatch"
    return "date_order_guessed" if is_order_guessed and printed_date.is_numeric else None


def _rank_reading(printed_dates: list[PrintedDate], values: list[date | None]) -> tuple[int, int, int]:
    """Rank by the dates that exist, then by the weekdays that agree, then by how close together the days are."""
    valid_values = [value for value in values if value]
    span_day_count = (max(valid_values) - min(valid_values)).days if valid_values else 0
    return len(valid_values), _count_weekday_matches(printed_dates, values), -span_day_count


def _count_weekday_matches(printed_dates: list[PrintedDate], values: list[date | None]) -> int:
    pairs = zip(printed_dates, values, strict=True)
    return sum(printed_date.weekday == value.weekday() for printed_date, value in pairs if value)


def _read_dates(printed_dates: list[PrintedDate], today: date, is_month_first: bool) -> list[date | None]:
    """A missing year is the one near `today` whose weekdays agree, else the first that is not long past."""

    def rank_year(values: list[date | None]) -> tuple[int, bool]:
        first_value = next(filter(None, values), date.min)
        return _count_weekday_matches(printed_dates, values), first_value >= today - MAX_SCHEDULE_AGE

    years = (today.year - 1, today.year, today.year + 1)
    return max((_read_from_year(printed_dates, year, is_month_first) for year in years), key=rank_year)


def _read_from_year(printed_dates: list[PrintedDate], year: int, is_month_first: bool) -> list[date | None]:
    values: list[date | None] = []
    previous_month = 0
    for printed_date in printed_dates:
        day, month = printed_date.first, printed_date.second
        if printed_date.is_numeric and is_month_first:
            day, month = month, day
        is_next_year = previous_month - month >= MIN_ROLLOVER_MONTH_COUNT
        try:
            value = date(printed_date.year or year + is_next_year, month, day)
        except ValueError:
            values.append(None)
        else:
            values.append(value)
            year, previous_month = value.year, month
    return values
