import json
import socket
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from dev.database import connect_to_maintenance_database, quote_database_name
from tests.support.requests import get_error, get_used_count, post_pdf, start_upload


@contextmanager
def simulate_outage(engine):
    """Drop and refuse connections to the test database. Other databases on its server are unaffected."""
    alter_statement = f"ALTER DATABASE {quote_database_name(engine)} ALLOW_CONNECTIONS"
    terminate_query = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name AND usename = user"
    )
    engine.dispose()
    with connect_to_maintenance_database(engine) as connection:
        connection.exec_driver_sql(f"{alter_statement} false")
        try:
            connection.execute(terminate_query, {"name": engine.url.database})
            yield
        finally:
            connection.exec_driver_sql(f"{alter_statement} true")


@pytest.mark.parametrize(("method", "path"), [("GET", "/health"), ("GET", "/v1/entitlement"), ("POST", "/v1/extract")])
def test_outage_is_reported_as_unavailable(client, engine, method, path):
    with simulate_outage(engine):
        assert get_error(client.request(method, path)) == (503, "database_unavailable")


def extract_during_outage(server, engine):
    """Return the response body of an extraction that starts before the outage."""
    with start_upload(server.client, b"hang") as connection:
        _, sleep_process = server.wait_for_hanging_worker()
        with simulate_outage(engine):
            sleep_process.kill()  # The worker continues, and succeeds.
            return json.load(connection.getresponse())


def test_outage_during_an_extraction_is_reported_as_unavailable(start_server, engine):
    assert extract_during_outage(start_server(), engine)["code"] == "database_unavailable"


def test_outage_during_an_extraction_counts_nothing(start_server, engine):
    server = start_server()

    extract_during_outage(server, engine)

    assert get_used_count(server.client) == 0


def test_first_request_after_an_outage_succeeds(client, engine):
    client.get("/health")
    with simulate_outage(engine):
        pass

    assert client.get("/health").json() == {"status": "ok"}


def test_database_that_never_answers_is_reported_as_unavailable(create_client):
    with socket.create_server(("127.0.0.1", 0)) as silent_listener:
        client = create_client(database_url=f"postgresql://127.0.0.1:{silent_listener.getsockname()[1]}/callslate")

        assert get_error(client.get("/v1/entitlement")) == (503, "database_unavailable")


def test_extraction_holds_no_database_connection(client, monkeypatch):
    async def report_connection_count(upload, today):
        return b"%d" % client.app.state.engine.pool.checkedout()

    monkeypatch.setattr(client.app.state.worker_pool, "run_extraction", report_connection_count)

    assert post_pdf(client).json() == 0
