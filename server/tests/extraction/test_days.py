import pytest

from tests.extraction.helpers import extract_call_sheet


def read_day(body, **option_overrides):
    return extract_call_sheet(body, **option_overrides).days[0]


@pytest.mark.parametrize("body", ["Unit Call: 07:00", "7:00 AM   CREW CALL", "GENERAL CREW CALL\n     7:00A"])
def test_reads_a_time_right_of_left_of_or_below_its_label(body):
    assert read_day(body).unit_call == "07:00"


def test_prefers_the_time_below_a_label_to_that_of_the_box_beside_it():
    assert read_day("            TALENT CALL\nCREW CALL   8:00 AM\n7:00 AM").unit_call == "07:00"


def test_reads_a_range_as_the_call_and_the_wrap():
    day = read_day("HOURS: 0900 - 2100")

    assert (day.unit_call, day.wrap) == ("09:00", "21:00")


def test_prefers_the_wrap_to_the_camera_wrap():
    assert read_day("Camera Wrap 17:30   Est. Wrap 18:00").wrap == "18:00"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Camera Wrap 17:30", "camera_wrap"),
        ("Wrap 7:00", "meridiem_guessed"),
        ("Wrap 18:00\nWrap 19:00", "several_values"),
    ],
)
def test_flags_a_doubtful_wrap(body, expected):
    evidence = read_day(body).evidence["wrap"]

    assert (evidence.confidence, evidence.reason) == (0.5, expected)


def test_takes_no_unit_call_from_a_crew_table():
    assert read_day("NAME       CALL\nJun Park   7:30 AM").unit_call is None


@pytest.mark.parametrize(
    "body", ["Unit Base: Mill Road", "UNIT BASE   Mill Road", "BASECAMP    HOSPITAL\nMill Road   St Anne's"]
)
def test_reads_the_unit_base(body):
    assert read_day(body).unit_base == "Mill Road"


def test_keeps_a_phone_number_out_of_the_source_text():
    assert read_day("Unit Base: Mill Road 07700 900123").evidence["unitBase"].source_text == "Mill Road"


def test_reads_my_call_from_a_department_synonym():
    assert read_day("PRE-CALLS: LIGHTING 0720, HMU 0700", department="Make-up").my_call == "07:00"


def test_prefers_a_match_term_to_the_department():
    assert read_day("Camera 06:30\n2nd AC (B) 07:15", match_terms=["2nd AC (B)"]).my_call == "07:15"


def test_flags_a_call_from_one_role():
    assert read_day("1st AC   07:15").evidence["myCall"].confidence == 0.5


def test_takes_no_call_from_the_table_beside_a_department_heading():
    assert read_day(f"CAMERA{' ' * 60}12:00 PM   Lunch").my_call is None


def test_falls_back_to_the_unit_call():
    day = read_day("Unit Call 07:00   Camera Wrap 17:30   Camera truck 05:00")

    assert (day.my_call, day.evidence["myCall"].reason) == ("07:00", "no_department_call")
