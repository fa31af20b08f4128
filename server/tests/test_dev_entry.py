import socket
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from app.settings import Settings
from dev.main import create_dev_app
from dev.serve import prepare_database
from tests.support.requests import get_error

PREFLIGHT_HEADERS = {
    "Origin": "http://localhost:8081",
    "Access-Control-Request-Method": "POST",
    "Access-Control-Request-Headers": "X-Install-Id",
}


@pytest.fixture
def dev_client(database_url):
    app = create_dev_app(Settings(database_url=database_url))
    with TestClient(app, headers={"X-Install-Id": str(uuid4())}) as dev_client:
        yield dev_client


def test_development_grants_a_subscription(dev_client):
    dev_client.put("/dev/subscription", json={"plan": "annual"})

    assert dev_client.get("/v1/entitlement").json()["plan"] == "annual"


def test_development_allows_cross_origin_requests(dev_client):
    assert dev_client.options("/v1/extract", headers=PREFLIGHT_HEADERS).headers["Access-Control-Allow-Origin"] == "*"


def test_production_has_no_route_that_grants_a_subscription(client):
    assert get_error(client.put("/dev/subscription", json={"plan": "annual"})) == (404, "not_found")


def test_production_allows_no_cross_origin_requests(client):
    assert "Access-Control-Allow-Origin" not in client.options("/v1/extract", headers=PREFLIGHT_HEADERS).headers


def test_unreachable_postgresql_exits_with_instructions():
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))

        with pytest.raises(SystemExit, match="Start PostgreSQL, or set DATABASE_URL"):
            prepare_database(f"postgresql://127.0.0.1:{unused_socket.getsockname()[1]}/callslate")
