import json
from uuid import uuid4

import pytest

from app.cli import main


@pytest.fixture
def run_cli(database_url, monkeypatch, capsys):
    """Runs a command on one new install, and returns the entitlement that it prints."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    install_id = str(uuid4())

    def run(command, *options):
        main([command, install_id, *options])
        return json.loads(capsys.readouterr().out)

    return run


def test_grant_stores_a_subscription(run_cli):
    run_cli("grant", "--plan", "annual")

    assert run_cli("show")["plan"] == "annual"


def test_revoke_ends_a_subscription(run_cli):
    run_cli("grant", "--plan", "monthly")

    assert run_cli("revoke")["active"] is False


def test_revoke_fails_without_a_subscription(run_cli):
    with pytest.raises(SystemExit, match="has no active subscription"):
        run_cli("revoke")


def test_grant_refuses_a_past_expiry_date(run_cli):
    with pytest.raises(SystemExit, match="must be after today"):
        run_cli("grant", "--plan", "monthly", "--expiry-date", "2001-01-01")
