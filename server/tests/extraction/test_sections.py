import pytest

from app.extraction.errors import ExtractionError
from tests.extraction.helpers import extract_call_sheet, extract_text, list_scene_numbers


def list_scenes_by_day(result):
    return {day.day_number: list_scene_numbers(result, day) for day in result.days}


def test_a_closing_banner_on_the_next_page_dates_the_scenes_above_it():
    result = extract_text("4   INT   HALL", "End of Day 1 -- 7 June 2027\n9   EXT   YARD\nEnd of Day 2 -- 8 June 2027")

    assert list_scenes_by_day(result) == {1: ["4"], 2: ["9"]}


def test_a_date_under_its_day_number_opens_the_day():
    result = extract_text("DAY 1\nMon 7 June 2027\n4   INT   HALL\nDAY 2\nTue 8 June 2027\n9   EXT   YARD")

    assert list_scenes_by_day(result) == {1: ["4"], 2: ["9"]}


def test_one_scene_heading_serves_every_day_under_it():
    result = extract_text("SC   SET\nDay 1 - 7 June 2027\n4    Hall\n     Total   3/8\nDay 2 - 8 June 2027\n9    Yard")

    assert list_scenes_by_day(result) == {1: ["4"], 2: ["9"]}


def test_a_spreadsheet_row_without_a_date_belongs_to_the_day_above():
    result = extract_text(
        "Day   Date        Scene   Set\n1     14/6/2027   4       Hall\n                  5       Attic\n"
        "2     15/6/2027   9       Yard"
    )

    assert list_scenes_by_day(result) == {1: ["4", "5"], 2: ["9"]}


def test_an_advance_day_has_its_own_scenes():
    result = extract_call_sheet(
        "4   INT   HALL\nADVANCE SCHEDULE - DAY 2\nCrew Call 10:00 - Tue 8.6.27\n9   EXT   YARD"
    )

    assert list_scenes_by_day(result) == {1: ["4"], 2: ["9"]}


def test_each_call_sheet_of_a_pack_has_its_own_scenes():
    result = extract_text(
        "CALL SHEET   Day 1   Mon 7 June 2027\n4   INT   HALL", "CALL SHEET   Day 2   Tue 8 June 2027\n9   EXT   YARD"
    )

    assert list_scenes_by_day(result) == {1: ["4"], 2: ["9"]}


def test_a_dated_letter_has_no_days():
    with pytest.raises(ExtractionError) as error:
        extract_text("Monday 7 June 2027\nThank you for your order.")

    assert error.value.code == "no_days_found"
