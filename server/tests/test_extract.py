"""`POST /v1/extract` with the real worker."""

import pytest

from tests.support.pdfs import create_text_pdf
from tests.support.requests import get_error, get_used_count, post_pdf
from tests.support.servers import REAL_WORKER

UNREADABLE_FILES = {
    "empty": b"",
    "text": b"Day 1, 7 June",
    "truncated": create_text_pdf()[:40],
    "menu": create_text_pdf(b"BT /F1 12 Tf 60 700 Td (Lunch menu) Tj ET"),
}


def test_call_sheet_is_extracted(create_client):
    response = post_pdf(create_client(REAL_WORKER), create_text_pdf())

    [day] = response.json()["days"]
    assert (day["date"], day["unitCall"], day["myCall"], day["wrap"]) == ("2027-06-07", "07:00", "06:30", "18:00")


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [("empty", "not_pdf"), ("text", "not_pdf"), ("truncated", "corrupt_pdf"), ("menu", "no_days_found")],
)
def test_unreadable_file_is_refused(create_client, name, expected_code):
    assert get_error(post_pdf(create_client(REAL_WORKER), UNREADABLE_FILES[name])) == (422, expected_code)


@pytest.mark.parametrize("name", UNREADABLE_FILES)
def test_unreadable_file_counts_nothing(create_client, name):
    client = create_client(REAL_WORKER)

    post_pdf(client, UNREADABLE_FILES[name])

    assert get_used_count(client) == 0


def test_pdf_that_expands_beyond_the_memory_limit_is_refused(create_client):
    client = create_client(REAL_WORKER, worker_memory_bytes=200 * 1024**2)
    pdf_bytes = create_text_pdf(b"BT /F1 1 Tf " + b"(Day 1 Monday) Tj " * 1_000_000 + b"ET")

    assert get_error(post_pdf(client, pdf_bytes)) == (422, "too_much_content")
