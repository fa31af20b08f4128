"""`POST /v1/extract` with the real worker."""

import pytest

from tests.support.pdfs import create_text_pdf
from tests.support.requests import get_error, get_used_count, post_pdf
from tests.support.servers import REAL_WORKER


def test_call_sheet_is_extracted(create_client):
    response = post_pdf(create_client(REAL_WORKER), create_text_pdf())

    [day] = response.json()["days"]
    assert (day["date"], day["unitCall"], day["myCall"], day["wrap"]) == ("2027-06-07", "07:00", "06:30", "18:00")


@pytest.mark.parametrize(
    ("pdf_bytes", "expected_code"),
    [
        pytest.param(b"", "not_pdf", id="empty"),
        pytest.param(b"Day 1, 7 June", "not_pdf", id="text"),
        pytest.param(create_text_pdf()[:40], "corrupt_pdf", id="truncated"),
        pytest.param(create_text_pdf(b"BT /F1 12 Tf 60 700 Td (Lunch menu) Tj ET"), "no_days_found", id="menu"),
    ],
)
def test_unreadable_file_is_refused_and_counts_nothing(create_client, pdf_bytes, expected_code):
    client = create_client(REAL_WORKER)

    assert get_error(post_pdf(client, pdf_bytes)) == (422, expected_code)
    assert get_used_count(client) == 0


def test_pdf_that_expands_beyond_the_memory_limit_is_refused(create_client):
    client = create_client(REAL_WORKER, worker_memory_bytes=200 * 1024**2)
    pdf_bytes = create_text_pdf(b"BT /F1 1 Tf " + b"(Day 1 Monday) Tj " * 1_000_000 + b"ET")

    assert get_error(post_pdf(client, pdf_bytes)) == (422, "too_much_content")
