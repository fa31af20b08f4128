from tests.extraction.helpers import extract_text

HEADER = """
Month/Day      06/04   06/05   06/07
Day of Week     Fri     Sat     Mon
Shooting Day     1               2
"""


def list_cast_by_date(*page_texts):
    return {str(day.date): day.cast_numbers for day in extract_text(*page_texts).days}


def test_a_column_without_a_day_number_is_a_day_off():
    assert list(list_cast_by_date(f"{HEADER}1. Ada           SW              WF")) == ["2027-06-04", "2027-06-07"]


def test_a_cast_member_on_hold_does_not_work():
    cast_by_date = list_cast_by_date(f"{HEADER}1. Ada           SW              H\n2. Ben                           SW")

    assert cast_by_date == {"2027-06-04": ["1"], "2027-06-07": ["2"]}


def test_joins_columns_that_repeat_on_the_next_page():
    cast_by_date = list_cast_by_date(f"{HEADER}1. Ada           SW              WF", f"{HEADER}55. Nurse       SWF")

    assert cast_by_date == {"2027-06-04": ["1", "55"], "2027-06-07": ["1"]}


def test_without_day_numbers_a_shoot_day_is_one_on_which_someone_works():
    cast_by_date = list_cast_by_date("Cast     4 Jun   5 Jun   7 Jun\n1. Ada    SW       H      WF")

    assert list(cast_by_date) == ["2027-06-04", "2027-06-07"]
