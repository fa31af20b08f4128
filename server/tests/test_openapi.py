import json

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from app.clock import get_today
from dev.write_openapi import OPENAPI_PATH
from tests.support.requests import get_error

# An install without a subscription gets 402 before its body is read, whether that body is valid or not.
CHECK_CONFIG = {
    "positive_data_acceptance": {"expected-statuses": [200, 402]},
    "negative_data_rejection": {"expected-statuses": [402, 405, 422]},
}

config = schemathesis.Config.from_dict({"seed": 1, "checks": CHECK_CONFIG})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)
seeded_settings = settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))


@pytest.fixture
def app(create_client):
    return create_client(advanced_limit=10_000).app


@schema.parametrize()
@seeded_settings
def test_generated_requests_get_documented_responses(case, app):
    case.call_and_validate(app=app)


@schema.include(path="/v1/extract").parametrize()
@seeded_settings
def test_generated_uploads_of_a_subscriber_get_documented_responses(case, app, install_id):
    # The valid header makes some of the deliberately invalid requests valid.
    case.call_and_validate(
        app=app,
        headers={"X-Install-Id": str(install_id)},
        excluded_checks=[schemathesis.checks.negative_data_rejection],
    )


def test_committed_document_matches_the_application(client):
    assert json.loads(OPENAPI_PATH.read_text()) == client.get("/openapi.json").json()


def test_wrong_method_has_the_error_shape(client):
    assert get_error(client.get("/v1/extract")) == (405, "method_not_allowed")


def test_unexpected_exception_has_the_error_shape(client):
    client.app.dependency_overrides[get_today] = lambda: 1 / 0

    assert get_error(client.get("/v1/entitlement")) == (500, "server_error")
