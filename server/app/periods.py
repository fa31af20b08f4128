"""Allowance periods: one month each on both plans, counted from the day on which the subscription started."""

from datetime import date
from typing import NamedTuple

from dateutil.relativedelta import relativedelta


class Period(NamedTuple):
    start_date: date
    reset_date: date


def get_current_period(subscription_start: date, today: date) -> Period:
    """Return the period that contains `today`. A start on the 31st resets on the last day of a shorter month."""
    elapsed = relativedelta(today, subscription_start)
    month_count = elapsed.years * 12 + elapsed.months
    return Period(
        start_date=subscription_start + relativedelta(months=month_count),
        reset_date=subscription_start + relativedelta(months=month_count + 1),
    )
