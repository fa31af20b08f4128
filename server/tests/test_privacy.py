import sys

import pytest

from app.errors import ApiError
from app.workers.process import parse_worker_output
from tests.support import file_writes
from tests.support.pdfs import create_scanned_pdf, create_text_pdf
from tests.support.requests import get_error, post_pdf


def create_20_megabyte_pdf():
    return create_text_pdf().ljust(20 * 1024**2)


@pytest.mark.parametrize("create_pdf", [create_20_megabyte_pdf, create_scanned_pdf])
def test_neither_server_nor_worker_opens_a_file_for_writing(create_client, monkeypatch, create_pdf):
    monkeypatch.setattr(sys, "dont_write_bytecode", True)
    client = create_client(worker_module=file_writes.__name__)
    pdf_bytes = create_pdf()

    with file_writes.record_written_paths() as written_paths:
        response = post_pdf(client, pdf_bytes)

    assert response.status_code == 200
    assert written_paths == []


def test_worker_that_writes_a_file_fails(client):
    assert get_error(post_pdf(client, b"write_file")) == (500, "server_error")


def test_worker_does_not_inherit_the_database_url(client, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)

    response = post_pdf(client, b"echo_variable DATABASE_URL")

    assert response.json()["days"][0]["notes"] is None


@pytest.mark.parametrize(("behaviour", "expected_entry"), [(b"print", "200 OK"), (b"raise", "ValueError")])
def test_log_records_the_outcome_without_pdf_text_or_match_terms(start_server, behaviour, expected_entry):
    server = start_server()

    post_pdf(server.client, behaviour + b" confidential scene", matchTerms="confidential name")

    log = server.stop_and_read_log()
    assert expected_entry in log
    assert "confidential" not in log


def test_partial_result_of_a_killed_worker_is_not_logged(caplog):
    with pytest.raises(ApiError):
        parse_worker_output(-9, b'{"days": [{"notes": "confidential')

    assert caplog.messages == ["An extraction worker failed with exit_code=-9\n"]


def test_validation_error_does_not_quote_match_terms(client):
    response = post_pdf(client, matchTerms="confidential" * 200)

    assert response.json()["message"] == "matchTerms: String should have at most 2000 characters"
