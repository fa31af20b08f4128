import pytest

from tests.extraction.helpers import extract_call_sheet


def read_notes(body):
    return extract_call_sheet(body).days[0].notes


@pytest.mark.parametrize("body", ["Notes: Bring wet weather gear.", "UNIT NOTES\nBring wet weather\ngear."])
def test_reads_a_note(body):
    assert read_notes(body) == "Bring wet weather gear."


@pytest.mark.parametrize("contact_detail", ["07700 900123", "(505) 555-0142", "+44 20 7946 0123", "sam@example.com"])
def test_omits_a_note_line_with_a_contact_detail(contact_detail):
    assert read_notes(f"NOTES\nThe set is closed.\nAsk Sam Reed on {contact_detail}") == "The set is closed."


def test_takes_no_note_from_a_table_column():
    assert read_notes("CAST   CALL   NOTES\nAda    0700   Report to the trailer") is None


def test_omits_the_name_before_a_phone_number_that_wraps():
    assert read_notes("NOTES\nFor access to the quay ask Sam Reed\non 07700 900123") is None


def test_takes_no_note_from_the_next_box():
    assert read_notes(f"NOTES:{' ' * 60}1) Mill Road Studios") is None


def test_takes_no_note_from_the_second_half_of_a_heading():
    assert read_notes("DEPARTMENT NOTES - SPECIAL INSTRUCTIONS   VEHICLES") is None


def test_a_note_ends_at_the_next_title():
    assert read_notes("NOTES\nThe set is closed.\nCAST AND BACKGROUND") == "The set is closed."


def test_keeps_separate_notes_on_separate_lines():
    notes = "NO SMOKING ON SET\nCLOSED SHOES MUST BE WORN ON THE QUAY\n3) No drones today"

    assert read_notes(f"NOTES\n{notes}") == notes
