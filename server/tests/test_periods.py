from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.periods import get_current_period


@pytest.mark.parametrize(
    ("subscription_start", "today", "expected"),
    [
        ("2027-05-17", "2027-05-17", ["2027-05-17", "2027-06-17"]),
        ("2027-05-17", "2027-06-16", ["2027-05-17", "2027-06-17"]),
        ("2027-05-17", "2027-06-17", ["2027-06-17", "2027-07-17"]),
        ("2027-05-17", "2028-01-02", ["2027-12-17", "2028-01-17"]),
        ("2027-01-31", "2027-02-27", ["2027-01-31", "2027-02-28"]),
        ("2027-01-31", "2027-02-28", ["2027-02-28", "2027-03-31"]),
        ("2027-01-31", "2027-03-30", ["2027-02-28", "2027-03-31"]),
        ("2027-01-31", "2028-02-28", ["2028-01-31", "2028-02-29"]),
        ("2028-02-29", "2029-02-28", ["2029-02-28", "2029-03-29"]),
    ],
)
def test_period_runs_between_monthly_anniversaries(subscription_start, today, expected):
    period = get_current_period(date.fromisoformat(subscription_start), date.fromisoformat(today))

    assert [day.isoformat() for day in period] == expected


@settings(derandomize=True, deadline=None, max_examples=500)
@given(st.dates(date(2020, 1, 1), date(2040, 1, 1)), st.integers(0, 2000))
def test_period_contains_today(subscription_start, elapsed_days):
    today = subscription_start + timedelta(days=elapsed_days)

    period = get_current_period(subscription_start, today)

    assert period.start_date <= today < period.reset_date
