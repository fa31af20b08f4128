import json

import pytest

from tests.support.requests import build_upload, get_error, post_pdf, start_upload

MAX_FILE_BYTES = 20 * 1024**2
PDF_PART = ("file", ("schedule.pdf", b"succeed"))


def get_worker_options(response):
    return json.loads(response.json()["days"][0]["notes"])


def test_worker_receives_the_form_fields_and_the_limits(client):
    response = post_pdf(client, b"echo_options", department="Make-up", matchTerms="2nd AC, DIT")

    assert get_worker_options(response) == {
        "department": "Make-up",
        "match_terms": ["2nd AC", "DIT"],
        "today": "2027-05-17",
        "max_page_count": 60,
        "max_scan_page_count": 30,
        "ocr_process_count": 2,
    }


@pytest.mark.parametrize(
    ("field_value", "expected_terms"),
    [("", []), (" , DIT,, ", ["DIT"]), ('"B" Cam 🎬, Zoë (.*\nO\'Neill', ['"B" Cam 🎬', "Zoë (.*\nO'Neill"])],
)
def test_match_terms_are_split_on_commas_and_otherwise_unchanged(client, field_value, expected_terms):
    response = post_pdf(client, b"echo_options", matchTerms=field_value)

    assert get_worker_options(response)["match_terms"] == expected_terms


def test_file_one_byte_over_the_limit_is_refused(client):
    assert get_error(post_pdf(client, bytes(MAX_FILE_BYTES + 1))) == (413, "file_too_large")


def test_oversized_content_length_is_refused_before_the_body_is_sent(start_server):
    with start_upload(start_server().client, bytes(2 * MAX_FILE_BYTES), should_send_body=False) as connection:
        assert connection.getresponse().status == 413


def test_oversized_body_without_a_content_length_is_refused(create_client):
    client = create_client(max_file_bytes=1000)
    request = build_upload(client, b"succeed", padding="x" * 100_000)
    del request.headers["Content-Length"]

    assert get_error(client.send(request)) == (413, "file_too_large")


@pytest.mark.parametrize(
    ("request_arguments", "expected_cause"),
    [
        ({"json": {}}, "Content-Type must be multipart/form-data"),
        ({"content": b"x", "headers": {"Content-Type": "multipart/form-data"}}, "Missing boundary"),
        ({"content": b"x", "headers": {"Content-Type": "multipart/form-data; boundary=b"}}, "Invalid multipart"),
        ({"files": [PDF_PART]}, "department: Field required"),
        ({"files": {"department": (None, "Camera")}}, "file: Field required"),
        ({"files": [PDF_PART, PDF_PART]}, "Too many files"),
        ({"files": [PDF_PART], "data": {"department": "Art", "matchTerms": ["a", "b"]}}, "field is repeated"),
        ({"files": [PDF_PART], "data": {"department": "Art", "matchTerms": "a" * 2001}}, "at most 2000 characters"),
        ({"files": [PDF_PART], "data": {"department": "Art", "terms": "DIT"}}, "terms: Extra inputs"),
    ],
)
def test_malformed_upload_is_refused_with_its_cause(client, request_arguments, expected_cause):
    response = client.post("/v1/extract", **request_arguments)

    assert get_error(response) == (422, "invalid_request")
    assert expected_cause in response.json()["message"]
