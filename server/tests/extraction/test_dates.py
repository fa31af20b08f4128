import pytest

from app.extraction.dates import find_dates
from tests.extraction.helpers import A4_SIZE, LETTER_SIZE, extract_text


def read_dates(*printed_dates, **overrides):
    text = "\n".join(f"Day {number} - {printed_date}" for number, printed_date in enumerate(printed_dates, 1))
    return [(str(day.date), day.evidence["date"].reason) for day in extract_text(text, **overrides).days]


@pytest.mark.parametrize(
    "printed_date",
    [
        "Monday, 14 June, 2027",
        "14TH OF JUNE 2027",
        "June 14th, 2027",
        "June 14/27",
        "14-Jun-27",
        "14/06/2027",
        "6.14.27",
        "2027-06-14",
    ],
)
def test_reads_a_date_spelling(printed_date):
    assert read_dates(printed_date) == [("2027-06-14", None)]


def test_a_weekday_decides_the_order():
    assert read_dates("Thursday 03/04/2027") == [("2027-03-04", None)]


def test_days_that_are_close_together_decide_the_order():
    assert read_dates("06/07/2027", "06/08/2027") == [("2027-06-07", None), ("2027-06-08", None)]


@pytest.mark.parametrize(("size", "expected"), [(A4_SIZE, "2027-07-06"), (LETTER_SIZE, "2027-06-07")])
def test_flags_an_order_that_only_the_paper_size_decides(size, expected):
    assert read_dates("06/07/2027", size=size) == [(expected, "date_order_guessed")]


def test_infers_the_year_in_which_the_weekday_agrees():
    assert read_dates("Sunday 7 June") == [("2026-06-07", "year_inferred")]


def test_infers_the_next_occurrence_without_a_weekday():
    assert read_dates("7 February") == [("2028-02-07", "year_inferred")]


def test_rolls_the_year_over_in_january():
    assert [date for date, _ in read_dates("17 Dec", "4 Jan")] == ["2027-12-17", "2028-01-04"]


def test_flags_a_weekday_that_contradicts_its_date():
    assert read_dates("Friday 14 June 2027") == [("2027-06-14", "weekday_mismatch")]


def test_omits_a_date_that_does_not_exist():
    assert [date for date, _ in read_dates("30 June 2027", "31 June 2027")] == ["2027-06-30"]


def test_a_character_named_after_a_month_makes_no_date():
    assert find_dates("14\tJune faces the press") == []
