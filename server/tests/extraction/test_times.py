import pytest

from app.extraction.times import read_time


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("07:00", "07:00"),
        ("0700", "07:00"),
        ("07.00hrs", "07:00"),
        ("7A", "07:00"),
        ("730am", "07:30"),
        ("7:30 p.m.", "19:30"),
        ("12:00:00 PM", "12:00"),
        ("12:30A", "00:30"),
        ("12 NOON", "12:00"),
        ("3:00:pm", "15:00"),
        ("3;30pm", "15:30"),
        (": approx. 19:00", "19:00"),
    ],
)
def test_reads_a_time_spelling(text, expected):
    assert read_time(text).value == expected


@pytest.mark.parametrize("text", ["6", "110", "4 5/8", "25:00", "07:75", "2 Assistants", "07700 900123"])
def test_reads_no_time_in_another_number(text):
    assert read_time(text) is None
