"""The invented PDFs that the app's extractor is tested on too."""

from functools import cache

import pytest

from app.extraction.errors import ExtractionError
from app.extraction.pipeline import extract_schedule
from tests.extraction.helpers import create_options, list_fixture_names, read_fixture_expectation, read_fixture_pdf

DOCUMENT_KEYS = {"kind", "colour", "colourName", "issueDate"}
DAY_KEYS = {
    "date",
    "dayNumber",
    "block",
    "unit",
    "isAdvance",
    "unitCall",
    "wrap",
    "notes",
    "sceneNumbers",
    "castNumbers",
}

for_each_fixture = pytest.mark.parametrize("name", list_fixture_names())


@cache
def extract_fixture(name):
    options = read_fixture_expectation(name)["options"]
    result = extract_schedule(
        read_fixture_pdf(name),
        create_options(department=options["department"], match_terms=options["matchTerms"], today=options["today"]),
    )
    body = result.model_dump(mode="json", by_alias=True)
    for day in body["days"]:
        day["sceneNumbers"] = [scene["number"] for scene in body["scenes"] if scene["shootDayId"] == day["id"]]
    return body


def pair_days(name):
    return zip(extract_fixture(name)["days"], read_fixture_expectation(name)["days"], strict=True)


def select_keys(mapping, keys):
    return {key: mapping[key] for key in keys if key in mapping}


@for_each_fixture
def test_reads_the_document_fields(name):
    expected = select_keys(read_fixture_expectation(name), DOCUMENT_KEYS)

    assert select_keys(extract_fixture(name), expected) == expected


@for_each_fixture
def test_reads_the_days(name):
    keys = DAY_KEYS if read_fixture_expectation(name).get("hasCrewTable") else DAY_KEYS | {"myCall"}

    for day, expected_day in pair_days(name):
        assert select_keys(day, keys & expected_day.keys()) == select_keys(expected_day, keys)


@for_each_fixture
def test_states_no_wrong_unit_base(name):
    """The base is None where the app falls back to crew parking or a location."""
    wrong_bases = [
        day["unitBase"]
        for day, expected_day in pair_days(name)
        if "unitBase" in expected_day and day["unitBase"] not in (expected_day["unitBase"], None)
    ]

    assert wrong_bases == []


@for_each_fixture
def test_is_not_confident_of_a_doubtful_field(name):
    unflagged_fields = [
        field
        for day, expected_day in pair_days(name)
        for field, evidence in select_keys(day["evidence"], expected_day.get("lowConfidenceFields", [])).items()
        if evidence["confidence"] > 0.5
    ]

    assert unflagged_fields == []


@pytest.mark.parametrize("name", list_fixture_names("unreadable/*.pdf"))
def test_refuses_an_unreadable_file(name):
    with pytest.raises(ExtractionError) as error:
        extract_schedule(read_fixture_pdf(name), create_options())

    assert error.value.code == read_fixture_expectation(name)["error"]
