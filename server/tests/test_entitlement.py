from datetime import date
from uuid import uuid4

import pytest

from app.subscriptions import grant_subscription, revoke_subscription
from tests.support.requests import get_error, get_used_count, post_pdf
from tests.support.servers import TODAY


def test_unknown_install_is_inactive(client):
    response = client.get("/v1/entitlement", headers={"X-Install-Id": str(uuid4())})

    assert response.json() == {
        "active": False,
        "plan": "none",
        "periodStart": None,
        "resetDate": None,
        "advancedUsed": 0,
        "advancedLimit": 10,
    }


def test_subscribed_install_reports_its_period_and_usage(client):
    post_pdf(client)

    assert client.get("/v1/entitlement").json() == {
        "active": True,
        "plan": "monthly",
        "periodStart": "2027-05-17",
        "resetDate": "2027-06-17",
        "advancedUsed": 1,
        "advancedLimit": 10,
    }


def test_entitlement_forbids_http_caching(client):
    assert client.get("/v1/entitlement").headers["Cache-Control"] == "no-store"


def test_limit_comes_from_the_environment(create_client, monkeypatch):
    monkeypatch.setenv("ADVANCED_LIMIT", "25")

    assert create_client().get("/v1/entitlement").json()["advancedLimit"] == 25


def test_missing_install_id_is_refused(client):
    del client.headers["X-Install-Id"]

    assert get_error(client.get("/v1/entitlement")) == (422, "invalid_request")


def test_malformed_install_id_is_refused(client):
    assert get_error(client.get("/v1/entitlement", headers={"X-Install-Id": "7"})) == (422, "invalid_request")


@pytest.mark.parametrize("plan", ["monthly", "annual"])
@pytest.mark.parametrize(("today", "expected_count"), [(date(2027, 6, 16), 1), (date(2027, 6, 17), 0)])
def test_usage_resets_monthly_on_both_plans(create_client, session, install_id, plan, today, expected_count):
    grant_subscription(session, install_id, plan, TODAY)
    post_pdf(create_client())

    assert get_used_count(create_client(today=today)) == expected_count


def test_granting_again_keeps_the_used_allowance(create_client, session, install_id):
    post_pdf(create_client())

    grant_subscription(session, install_id, "annual", date(2027, 5, 20))

    assert get_used_count(create_client(today=date(2027, 5, 20))) == 1


def test_subscribing_after_a_lapse_starts_a_new_period(create_client, session, install_id):
    revoke_subscription(session, install_id, date(2027, 6, 17))

    grant_subscription(session, install_id, "monthly", date(2027, 8, 3))

    assert create_client(today=date(2027, 8, 3)).get("/v1/entitlement").json()["resetDate"] == "2027-09-03"


@pytest.mark.parametrize(("today", "is_active"), [(date(2027, 6, 16), True), (date(2027, 6, 17), False)])
def test_subscription_lapses_on_its_expiry_date(create_client, session, install_id, today, is_active):
    grant_subscription(session, install_id, "monthly", TODAY, expiry_date=date(2027, 6, 17))

    assert create_client(today=today).get("/v1/entitlement").json()["active"] is is_active
