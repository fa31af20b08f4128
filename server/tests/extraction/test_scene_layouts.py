"""Invented layouts. A case has the `body` of a call sheet or the `text` of a schedule, and its scene numbers."""

import tomllib
from pathlib import Path

import pytest

from tests.extraction.helpers import extract_call_sheet, extract_text, list_scene_numbers

LAYOUTS_DIRECTORY = Path(__file__).with_name("scene_layouts")


def load_cases(pattern):
    return [
        pytest.param(case, id=name)
        for path in sorted(LAYOUTS_DIRECTORY.glob(pattern))
        for name, case in tomllib.loads(path.read_text()).items()
    ]


@pytest.mark.parametrize("case", load_cases("call_sheet_*.toml"))
def test_reads_the_scene_numbers_of_a_call_sheet(case):
    result = extract_call_sheet(case["body"])

    assert list_scene_numbers(result, result.days[0]) == case["expected"]


@pytest.mark.parametrize("case", load_cases("schedule_*.toml"))
def test_reads_the_scene_numbers_of_a_schedule(case):
    result = extract_text(case["text"])

    assert [list_scene_numbers(result, day) for day in result.days] == case["expected"]
