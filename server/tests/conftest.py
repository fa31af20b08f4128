from contextlib import ExitStack
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from app.settings import Settings
from app.subscriptions import grant_subscription
from dev.database import create_temporary_database
from tests.support.servers import STUB_WORKER, TODAY, create_test_app, run_server_process


@pytest.fixture(scope="session")
def engine():
    """One database serves the whole run. Tests are isolated by their install ID."""
    with create_temporary_database() as engine:
        yield engine


@pytest.fixture(scope="session")
def database_url(engine):
    return engine.url.render_as_string(hide_password=False)


@pytest.fixture
def session(engine):
    with Session(engine) as session:
        yield session


@pytest.fixture
def install_id(session):
    """An install whose monthly subscription started on TODAY."""
    install_id = uuid4()
    grant_subscription(session, install_id, "monthly", TODAY)
    return install_id


@pytest.fixture
def exit_stack():
    with ExitStack() as exit_stack:
        yield exit_stack


@pytest.fixture
def create_client(database_url, install_id, exit_stack):
    """Returns a factory of in-process clients that send `install_id`. Its keyword arguments override settings."""

    def create(worker_module=STUB_WORKER, today=TODAY, **overrides):
        app = create_test_app(Settings(**{"database_url": database_url, **overrides}), worker_module, today)
        client = TestClient(app, headers={"X-Install-Id": str(install_id)}, raise_server_exceptions=False)
        return exit_stack.enter_context(client)

    return create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def start_server(database_url, install_id, exit_stack):
    """Returns a factory of uvicorn processes with stub workers. Its keyword arguments override settings."""

    def start(**overrides):
        settings = Settings(database_url=database_url, **overrides)
        return exit_stack.enter_context(run_server_process(settings, install_id))

    return start
