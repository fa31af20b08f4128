"""Any input ends in a result or an `ExtractionError`, never in another exception."""

import random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.extraction.errors import ExtractionError
from app.extraction.pipeline import extract_schedule
from tests.extraction.helpers import create_options, extract_text, list_fixture_names, read_fixture_pdf

MUTATION_COUNT = 20
SCAN_MUTATION_COUNT = 3
TOKENS = [
    *("CALL SHEET", "ADVANCE", "Day 1", "Day", "End of Day 2", "Date", "Month/Day", "Shooting Day", "Notes:", "SW"),
    *("Mon 7 June 2027", "31/02/27", "00/00", "06/07", "29 Feb", "Unit Call", "Wrap:", "Unit Base", "Camera", "0700"),
    *(
        "SCENE",
        "Scenes:",
        "SET",
        "CAST",
        "PAGES",
        "INT",
        "EXT. QUAY",
        "14A",
        "1, 2",
        "3/8",
        "7",
        "-",
        ":",
        "\u00b2",
        "🎬",
    ),
]
SEPARATORS = [" ", "   ", "\n"]

page_texts = st.lists(
    st.tuples(st.sampled_from(TOKENS) | st.text(max_size=4), st.sampled_from(SEPARATORS)), min_size=8
).map(lambda pairs: "".join(token + separator for token, separator in pairs))


def mutate_bytes(pdf_bytes, generator):
    mutated_bytes = bytearray(pdf_bytes)
    for _ in range(generator.randint(1, 4)):
        start = generator.randrange(len(mutated_bytes))
        mutated_bytes[start : start + generator.choice([0, 1, 1, 40])] = generator.randbytes(
            generator.choice([0, 1, 1])
        )
    return bytes(mutated_bytes)


def describe_outcome(extract, *arguments):
    try:
        return extract(*arguments).model_dump_json()
    except ExtractionError as error:
        return error.code


@pytest.mark.parametrize("name", list_fixture_names())
def test_survives_mutations_of_a_fixture(name):
    generator = random.Random(name)
    mutations = [
        mutate_bytes(read_fixture_pdf(name), generator)
        for _ in range(SCAN_MUTATION_COUNT if name == "scan" else MUTATION_COUNT)
    ]

    assert all(describe_outcome(extract_schedule, pdf_bytes, create_options()) for pdf_bytes in mutations)


@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(page_texts)
def test_survives_arbitrary_text(text):
    assert describe_outcome(extract_text, text)


def test_refuses_a_row_with_too_many_words():
    assert describe_outcome(extract_text, "7/6/27 " * 1_001) == "too_much_content"
