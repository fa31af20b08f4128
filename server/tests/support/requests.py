"""Requests that many tests make."""

from contextlib import closing, contextmanager
from http.client import HTTPConnection

from tests.support.servers import TIMEOUT_SECONDS


def build_upload(client, pdf_bytes, **fields):
    files = {"file": ("schedule.pdf", pdf_bytes, "application/pdf")}
    return client.build_request("POST", "/v1/extract", data={"department": "Camera", **fields}, files=files)


def post_pdf(client, pdf_bytes=b"succeed", **fields):
    return client.send(build_upload(client, pdf_bytes, **fields))


@contextmanager
def start_upload(client, pdf_bytes, should_send_body=True):
    """Send an upload without waiting for its response, and disconnect on exit."""
    request = build_upload(client, pdf_bytes)
    with closing(HTTPConnection(request.url.host, request.url.port, timeout=TIMEOUT_SECONDS)) as connection:
        body = request.read() if should_send_body else None
        connection.request(request.method, request.url.path, body, dict(request.headers))
        yield connection


def get_used_count(client):
    return client.get("/v1/entitlement").json()["advancedUsed"]


def get_error(response):
    return response.status_code, response.json()["code"]
